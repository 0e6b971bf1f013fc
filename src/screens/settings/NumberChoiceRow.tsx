import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../ui/components/inputs/SegmentedControl';
import { Text } from '../../ui/components/Text';
import { SPACING } from '../../ui/theme/tokens';
import { useLayout } from '../../ui/theme/useLayout';

const CONTROL_WIDTH = 208;

interface NumberChoiceRowProps<Value> {
  label: string;
  values: readonly Value[];
  suffix?: string;
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** The control grows with the system text size, and then wraps below its label. */
export function NumberChoiceRow<Value extends number>({
  values,
  suffix = '',
  ...controlProps
}: NumberChoiceRowProps<Value>) {
  const { fontScale } = useLayout();
  const options = values.map((value) => ({ value, label: `${value}${suffix}` }));
  return (
    <View style={styles.row}>
      <Text color={controlProps.disabled ? 'textMuted' : 'text'}>{controlProps.label}</Text>
      <SegmentedControl
        {...controlProps}
        options={options}
        style={[styles.control, { width: CONTROL_WIDTH * fontScale }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingVertical: 2,
  },
  control: { minWidth: CONTROL_WIDTH, maxWidth: '100%' },
});
