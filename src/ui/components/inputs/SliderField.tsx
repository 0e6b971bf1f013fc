import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../theme/useLayout';
import { FieldError } from './FieldError';
import { FieldRow } from './FieldRow';
import { Slider, type SliderProps } from './Slider';
import { countDecimals } from './sliderScale';
import { TextField } from './TextField';
import { useNumberInput } from './useNumberInput';

const NUMBER_WIDTH = 68;

interface SliderFieldProps extends SliderProps {
  /** The precision of a typed number. The default is the precision of `step`. */
  decimalCount?: number;
}

/** A label, a slider and a number that can be typed. A typed number is one complete change. */
export function SliderField({ decimalCount, style, ...sliderProps }: SliderFieldProps) {
  const { label, value, min, max, step = 1, unit, disabled } = sliderProps;
  const { fontScale } = useLayout();
  const { inputProps, error } = useNumberInput({
    value,
    min,
    max,
    unit,
    decimalCount: decimalCount ?? countDecimals(step),
    onChange(typedValue) {
      sliderProps.onChangeStart?.();
      sliderProps.onChange(typedValue);
      sliderProps.onChangeEnd?.(typedValue);
    },
  });

  return (
    <View style={style}>
      <FieldRow label={label} disabled={disabled}>
        <Slider {...sliderProps} style={styles.slider} />
        <TextField
          {...inputProps}
          label={`${label} value`}
          isLabelHidden
          variant="compactNumber"
          isInvalid={error !== null}
          editable={!disabled}
          containerStyle={{ width: NUMBER_WIDTH * fontScale }}
        />
      </FieldRow>
      {error !== null && <FieldError message={error} align="right" />}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1 },
});
