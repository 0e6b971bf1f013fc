import { useRef } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createSolidPaint, type GradientStop } from '../../../document/paint';
import { clampNumber } from '../../../geometry/scalar';
import { useStableCallback } from '../../../ui/hooks/useStableCallback';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { ELEVATION, FIXED_COLORS, RADIUS, TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';
import { PaintDot } from '../color/PaintPreview';
import { type LiveEdit } from '../controls/useLiveEdit';

export const STOP_THUMB_SIZE = 36;
const HIT_SLOP = (TOUCH_TARGET_SIZE - STOP_THUMB_SIZE) / 2;
const DRAG_THRESHOLD = 3;
const OFFSET_STEPS: Record<string, number> = { increment: 0.05, decrement: -0.05 };
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }, { name: 'increment' }, { name: 'decrement' }];

interface GradientStopThumbProps {
  label: string;
  stop: GradientStop;
  /** The distance between the thumb's positions at offsets 0 and 1. */
  travelWidth: number;
  isSelected: boolean;
  onSelect: () => void;
  offsetEdit: LiveEdit<number>;
}

export function GradientStopThumb({
  label,
  stop,
  travelWidth,
  isSelected,
  onSelect,
  offsetEdit,
}: GradientStopThumbProps) {
  const styles = useStyles();
  const startOffsetRef = useRef(0);

  const startDrag = useStableCallback(() => {
    startOffsetRef.current = stop.offset;
    onSelect();
    offsetEdit.onChangeStart();
  });
  const updateDrag = useStableCallback(({ translationX }: { translationX: number }) => {
    offsetEdit.onChange(clampNumber(startOffsetRef.current + translationX / travelWidth, 0, 1));
  });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    onSelect();
    const step = OFFSET_STEPS[nativeEvent.actionName];
    if (step) offsetEdit.onChange(clampNumber(stop.offset + step, 0, 1));
  }

  const pan = Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(startDrag)
    .onUpdate(updateDrag)
    .onEnd(offsetEdit.onChangeEnd);
  const tap = Gesture.Tap().runOnJS(true).onStart(onSelect);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-selected={isSelected}
        aria-valuetext={`${stop.color} at ${Math.round(stop.offset * 100)}%`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        hitSlop={HIT_SLOP}
        style={[styles.thumb, isSelected && styles.selected, { left: stop.offset * travelWidth }]}
      >
        <PaintDot paint={createSolidPaint(stop.color, stop.alpha)} size={STOP_THUMB_SIZE - 10} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumb: {
    ...ELEVATION.low,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: STOP_THUMB_SIZE,
    height: STOP_THUMB_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: FIXED_COLORS.hairline,
    backgroundColor: FIXED_COLORS.thumb,
  },
  selected: { zIndex: 1, borderWidth: 3, borderColor: colors.accent },
}));
