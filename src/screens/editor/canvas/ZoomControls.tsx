import Maximize from 'lucide-react-native/icons/maximize';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { TextInput, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { type Camera } from '../../../editor/camera/camera';
import { Icon } from '../../../ui/components/Icon';
import { IconButton } from '../../../ui/components/IconButton';
import { Touchable } from '../../../ui/components/Touchable';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import {
  ELEVATION,
  INTERFACE_FONT_FAMILIES,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
  TYPE_SCALE,
} from '../../../ui/theme/tokens';

const ZOOM_STEP_FACTOR = 2;
const STEPPER_TIMEOUT_MS = 4000;
const PILL_HEIGHT = 32;
const DIGIT_WIDTH = 8.5;
const PERCENT_SIGN_WIDTH = 14;

// The text of an input, unlike that of a Text, can change on the UI thread without a render.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** Shows the zoom. Pressing it fits the page, and briefly offers buttons that zoom without a pinch. */
export function ZoomControls({ camera }: { camera: SharedValue<Camera> }) {
  const { viewport } = useEditor();
  const styles = useStyles();
  const [recentPressCount, setRecentPressCount] = useState(0);
  const countPress = () => setRecentPressCount((count) => count + 1);

  useEffect(() => {
    if (recentPressCount === 0) return;
    const timer = setTimeout(() => setRecentPressCount(0), STEPPER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [recentPressCount]);

  const digits = useDerivedValue(() => `${Math.max(1, Math.round(camera.get().zoom * 100))}`);
  const labelProps = useAnimatedProps(() => ({
    text: `${digits.get()}%`,
    defaultValue: `${digits.get()}%`,
  }));
  const labelStyle = useAnimatedStyle(() => ({
    width: digits.get().length * DIGIT_WIDTH + PERCENT_SIGN_WIDTH,
  }));

  return (
    <View style={styles.row}>
      {recentPressCount > 0 && <ZoomStepper onStep={countPress} />}
      <Touchable
        label="Fit page"
        style={styles.target}
        onPress={() => {
          viewport.setCamera(viewport.fitCamera);
          countPress();
        }}
      >
        <View style={[styles.pill, styles.fitPill]} aria-hidden>
          <Icon icon={Maximize} size={14} />
          <AnimatedTextInput
            testID="zoom-label"
            readOnly
            tabIndex={-1}
            allowFontScaling={false}
            animatedProps={labelProps}
            style={[styles.label, labelStyle]}
          />
        </View>
      </Touchable>
    </View>
  );
}

const ZoomStepper = observer(function ZoomStepper({ onStep }: { onStep: () => void }) {
  const { viewport } = useEditor();
  const styles = useStyles();
  const getStepProps = (factor: number) => ({
    iconSize: 18,
    disabled: !viewport.canMultiplyZoom(factor),
    onPress: () => {
      viewport.multiplyZoom(factor);
      onStep();
    },
  });
  return (
    <View style={styles.stepper}>
      <View style={[styles.pill, styles.stepperPill]} />
      <IconButton label="Zoom out" icon={Minus} {...getStepProps(1 / ZOOM_STEP_FACTOR)} />
      <IconButton label="Zoom in" icon={Plus} {...getStepProps(ZOOM_STEP_FACTOR)} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md - (TOUCH_TARGET_SIZE - PILL_HEIGHT) / 2,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  target: { height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    ...ELEVATION.medium,
    height: PILL_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
  fitPill: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACING.md },
  label: {
    fontFamily: INTERFACE_FONT_FAMILIES.medium,
    fontSize: TYPE_SCALE.caption.fontSize,
    fontVariant: ['tabular-nums'],
    color: colors.text,
    textAlign: 'center',
    padding: 0,
  },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  stepperPill: { position: 'absolute', left: 0, right: 0 },
}));
