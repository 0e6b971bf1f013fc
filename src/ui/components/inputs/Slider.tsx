import { useEffect, useMemo, useRef, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { roundNumber } from '../../../geometry/scalar';
import { createAdjustableProps } from '../../adjustableProps';
import { useStableCallback } from '../../hooks/useStableCallback';
import { createThemedStyles } from '../../theme/createThemedStyles';
import {
  ELEVATION,
  FIXED_COLORS,
  RADIUS,
  STATE_OPACITY,
  TOUCH_TARGET_SIZE,
} from '../../theme/tokens';
import {
  adjustValue,
  convertFractionToValue,
  convertValueToFraction,
  countDecimals,
  type SliderRange,
} from './sliderScale';

const THUMB_SIZE = 24;
const DRAG_THRESHOLD = 4;
/** A finger that first moves this far vertically scrolls the enclosing view instead. */
const SCROLL_THRESHOLD = 10;

export interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  scale?: SliderRange['scale'];
  unit?: string;
  disabled?: boolean;
  /** Each call is followed by exactly one `onChangeEnd`, also when the slider unmounts. */
  onChangeStart?: () => void;
  onChange: (value: number) => void;
  onChangeEnd?: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function Slider(props: SliderProps) {
  const { label, value, min, max, step = 1, scale = 'linear', unit = '', disabled, style } = props;
  const styles = useStyles();
  const range = { min, max, step, scale };
  const [width, setWidth] = useState(0);
  const { activeValue, updateValue, endChange } = useSliderChange(props);

  const moveThumb = useStableCallback(({ x }: { x: number }) => {
    const fraction = (x - THUMB_SIZE / 2) / Math.max(1, width - THUMB_SIZE);
    updateValue(convertFractionToValue(fraction, range));
  });

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId(`${label} slider`)
      .enabled(!disabled)
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
      .onStart(moveThumb)
      .onUpdate(moveThumb)
      .onEnd(endChange);
    const tap = Gesture.Tap()
      .enabled(!disabled)
      .runOnJS(true)
      .maxDistance(SCROLL_THRESHOLD)
      .onStart(moveThumb)
      .onEnd(endChange);
    return Gesture.Race(pan, tap);
  }, [label, disabled, moveThumb, endChange]);

  function stepValue(direction: 1 | -1) {
    if (disabled) return;
    updateValue(adjustValue(value, direction, range));
    endChange();
  }

  const valueText = `${roundNumber(value, countDecimals(step))}${unit}`;
  const percent = convertValueToFraction(activeValue ?? value, range) * 100;
  // A range that includes negative values fills outward from zero.
  const originPercent = min < 0 ? convertValueToFraction(0, range) * 100 : 0;
  const fillStyle = {
    left: `${Math.min(percent, originPercent)}%`,
    width: `${Math.abs(percent - originPercent)}%`,
  } as const;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...createAdjustableProps(label, valueText, stepValue)}
        aria-disabled={disabled}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.slider, disabled && styles.disabled, style]}
      >
        <View style={styles.track}>
          <View style={[styles.fill, fillStyle]} />
        </View>
        <View style={styles.thumbRange}>
          <View
            style={[
              styles.thumb,
              activeValue !== null && styles.activeThumb,
              { left: `${percent}%` },
            ]}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

/** Brackets each run of value updates with one start call and one end call. */
function useSliderChange({ onChangeStart, onChange, onChangeEnd }: SliderProps) {
  // Gesture events arrive faster than renders, so the ref decides and the state only displays.
  const activeValueRef = useRef<number | null>(null);
  const [activeValue, setActiveValue] = useState<number | null>(null);

  function updateValue(value: number) {
    if (activeValueRef.current === value) return;
    if (activeValueRef.current === null) onChangeStart?.();
    activeValueRef.current = value;
    setActiveValue(value);
    onChange(value);
  }

  const endChange = useStableCallback(() => {
    const value = activeValueRef.current;
    if (value === null) return;
    activeValueRef.current = null;
    setActiveValue(null);
    onChangeEnd?.(value);
  });
  useEffect(() => endChange, [endChange]);

  return { activeValue, updateValue, endChange };
}

const useStyles = createThemedStyles((colors) => ({
  slider: { justifyContent: 'center', height: TOUCH_TARGET_SIZE },
  disabled: { opacity: STATE_OPACITY.disabled },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.border },
  fill: { height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  thumbRange: { position: 'absolute', left: 0, right: THUMB_SIZE },
  activeThumb: { transform: [{ scale: 1.2 }] },
  thumb: {
    ...ELEVATION.low,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: FIXED_COLORS.hairline,
    backgroundColor: FIXED_COLORS.thumb,
  },
}));
