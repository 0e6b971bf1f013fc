import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type MergeList } from '../../document/mergeList';
import { HEADER_SEARCH_ROW_COUNT } from '../../merge/list/headerRow';
import { DELIMITERS, formatListText, type ListText } from '../../merge/list/listText';
import {
  changeHeaderRow,
  importList,
  type ImportedList,
  type MergeTarget,
} from '../../merge/mergeLists';
import { getPrintedTable } from '../../merge/mergeTable';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { IconButton } from '../../ui/components/IconButton';
import { SelectButton } from '../../ui/components/inputs/SelectButton';
import { ListRow } from '../../ui/components/ListRow';
import { type ChoiceProps } from '../../ui/components/option';
import { Section } from '../../ui/components/Section';
import { useDialog } from '../../ui/overlays/useDialog';
import { SPACING } from '../../ui/theme/tokens';
import { InfoNote } from '../export/options/InfoNote';
import { describeListError } from './describeListError';
import { shortenLabel } from './labels';
import { RecordTable, type RecordSelectionProps } from './RecordTable';

const MAX_NAMED_ROW_COUNT = 5;
const DELIMITER_LABELS = {
  '\t': 'Split at tabs',
  ';': 'Split at semicolons',
  ',': 'Split at commas',
};

export interface ListProps {
  list: MergeList;
  /** Null for a list that was imported before the screen opened. */
  source: ListText | null;
  target: MergeTarget;
  onChange: (list: MergeList | null) => void;
  onImport: (imported: ImportedList) => void;
  onEdit: () => void;
}

/** The table, and the choices that determine how it was read. */
export function ListSection({
  list,
  source,
  target,
  onChange,
  onImport,
  onEdit,
  ...recordProps
}: ListProps & RecordSelectionProps) {
  const dialog = useDialog();
  const table = useMemo(() => getPrintedTable(list), [list]);
  const { text, delimiter } = useMemo(
    () => source ?? formatListText(list.rows),
    [source, list.rows],
  );
  const delimiterOptions = DELIMITERS.filter((value) => text.includes(value)).map((value) => ({
    value,
    label: DELIMITER_LABELS[value],
  }));
  const headerOptions = list.rows
    .slice(0, Math.min(HEADER_SEARCH_ROW_COUNT, list.rows.length - 1))
    .map((row, index) => ({ value: index, label: getRowLabel(row) }));

  function runChange(changeList: () => void) {
    try {
      changeList();
    } catch (error) {
      void dialog.showMessage(describeListError(error));
    }
  }

  async function removeList() {
    const isConfirmed = await dialog.confirmAction({
      title: 'Remove this list?',
      message: 'The design stays as it is.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) onChange(null);
  }

  return (
    <Section
      title={`List · ${formatRowCount(table.records.length)}`}
      trailing={
        <View style={styles.actions}>
          <Button label="Edit list" icon={Pencil} variant="ghost" size="compact" onPress={onEdit} />
          <IconButton
            label="Remove list"
            icon={Trash2}
            iconSize={18}
            color="textMuted"
            onPress={() => void removeList()}
          />
        </View>
      }
    >
      <Card divided>
        <SelectRow
          label="Header row"
          options={[{ value: null, label: 'No header' }, ...headerOptions]}
          value={list.headerRowIndex}
          onChange={(index) => runChange(() => onChange(changeHeaderRow(list, index, target)))}
        />
        {delimiterOptions.length > 0 && (
          <SelectRow
            label="Columns"
            options={[{ value: null, label: 'Keep lines whole' }, ...delimiterOptions]}
            value={delimiter}
            onChange={(value) => runChange(() => onImport(importList(text, target, value)))}
          />
        )}
      </Card>
      {table.omittedRows.length > 0 && (
        <InfoNote>{describeOmittedRows(table.omittedRows)}</InfoNote>
      )}
      <RecordTable table={table} {...recordProps} />
    </Section>
  );
}

function getRowLabel(row: string[]): string {
  return shortenLabel(row.filter(Boolean).join(', '));
}

function describeOmittedRows(rows: string[][]): string {
  const labels = rows.slice(0, MAX_NAMED_ROW_COUNT).map((row) => `“${getRowLabel(row)}”`);
  const remainder = rows.length > labels.length ? ` and ${rows.length - labels.length} more` : '';
  return `Left out as a title, a blank or a total: ${labels.join(', ')}${remainder}.`;
}

function formatRowCount(count: number): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? 'row' : 'rows'}`;
}

function SelectRow<Value>(props: ChoiceProps<Value> & { label: string }) {
  return (
    <ListRow label={props.label} trailing={<SelectButton {...props} style={styles.select} />} />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginVertical: -SPACING.sm },
  select: { width: '58%' },
});
