import { type UnprintableValue } from '../../merge/loadMerge';
import { Notice } from '../../ui/components/Notice';
import { describeMissingCharacters } from '../editor/text/describeMissingCharacters';
import { shortenLabel } from './labels';
import { type RecordSelectionProps } from './RecordTable';

/** Names the previewed row, or the next row, that has characters that no font has. */
export function UnprintableNotice({
  values,
  recordIndex,
  onSelectRecord,
}: RecordSelectionProps & { values: readonly UnprintableValue[] }) {
  const nextValue = values.find((value) => value.recordIndex > recordIndex) ?? values[0];
  if (!nextValue) return null;

  const previewedValue = values.find((value) => value.recordIndex === recordIndex);
  const namedValue = previewedValue ?? nextValue;
  const rowCount = new Set(values.map((value) => value.recordIndex)).size;
  const summary = rowCount > 1 ? ` ${rowCount} rows have characters like this.` : '';
  const action = {
    label: previewedValue ? 'Next' : 'Show',
    onPress: () => onSelectRecord(nextValue.recordIndex),
  };
  return (
    <Notice
      tone="warning"
      title={`Row ${namedValue.recordIndex + 1}: ${shortenLabel(namedValue.value)}`}
      message={describeMissingCharacters(namedValue.characters) + summary}
      action={nextValue.recordIndex === recordIndex ? undefined : action}
    />
  );
}
