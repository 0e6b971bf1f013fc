import { StyleSheet } from 'react-native';

import { type ChoiceProps } from '../option';
import { FieldRow } from './FieldRow';
import { SegmentedControl } from './SegmentedControl';

/** A segmented control with a visible label that lines up with those of sliders. */
export function SegmentedField<Value>(
  props: ChoiceProps<Value> & { label: string; disabled?: boolean },
) {
  return (
    <FieldRow label={props.label} disabled={props.disabled}>
      <SegmentedControl {...props} style={styles.control} />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1 },
});
