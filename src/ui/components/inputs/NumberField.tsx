import { type StyleProp, type ViewStyle } from 'react-native';

import { TextField } from './TextField';
import { useNumberInput } from './useNumberInput';

interface NumberFieldProps {
  label: string;
  value: number;
  min: number;
  max: number;
  decimalCount?: number;
  unit?: string;
  onChange: (value: number) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function NumberField({
  label,
  decimalCount = 2,
  disabled,
  style,
  ...options
}: NumberFieldProps) {
  const { inputProps, error } = useNumberInput({ ...options, decimalCount });
  return (
    <TextField
      {...inputProps}
      label={label}
      variant="number"
      error={error}
      editable={!disabled}
      containerStyle={style}
    />
  );
}
