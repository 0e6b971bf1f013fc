import { StyleSheet } from 'react-native';

import { SegmentedControl } from '../../ui/components/inputs/SegmentedControl';
import { ListRow } from '../../ui/components/ListRow';

interface NumberChoiceRowProps<Value> {
  label: string;
  values: readonly Value[];
  suffix?: string;
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function NumberChoiceRow<Value extends number>({
  values,
  suffix = '',
  ...controlProps
}: NumberChoiceRowProps<Value>) {
  const options = values.map((value) => ({ value, label: `${value}${suffix}` }));
  return (
    <ListRow
      label={controlProps.label}
      disabled={controlProps.disabled}
      trailing={<SegmentedControl {...controlProps} options={options} style={styles.control} />}
    />
  );
}

const styles = StyleSheet.create({ control: { width: 208 } });
