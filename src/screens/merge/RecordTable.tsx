import { memo } from 'react';
import { ScrollView, View } from 'react-native';

import { type MergeTable } from '../../merge/mergeTable';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { useStableCallback } from '../../ui/hooks/useStableCallback';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { SPACING, TOUCH_TARGET_SIZE } from '../../ui/theme/tokens';
import { Pager } from '../export/Pager';
import { getColumnLabels } from './labels';

/** A longer list is shown in parts, so that the number of views is bounded. */
const PART_ROW_COUNT = 50;
const MIN_COLUMN_WIDTH = 136;

export interface RecordSelectionProps {
  /** The record in the preview. */
  recordIndex: number;
  onSelectRecord: (recordIndex: number) => void;
}

export function RecordTable({
  table: { columnNames, records },
  recordIndex,
  onSelectRecord,
}: RecordSelectionProps & { table: MergeTable }) {
  const styles = useStyles();
  const selectRecord = useStableCallback(onSelectRecord);
  const partCount = Math.ceil(records.length / PART_ROW_COUNT);
  const partIndex = Math.floor(recordIndex / PART_ROW_COUNT);
  const startIndex = partIndex * PART_ROW_COUNT;

  return (
    <Card>
      {partCount > 1 && (
        <Pager
          noun="Part"
          index={partIndex}
          count={partCount}
          onChange={(index) => onSelectRecord(index * PART_ROW_COUNT)}
        />
      )}
      <ScrollView horizontal bounces={false} contentContainerStyle={styles.table}>
        <View style={[styles.row, styles.header]}>
          <View style={styles.number} />
          {getColumnLabels(columnNames).map((label, index) => (
            <Text
              key={index}
              variant="caption"
              weight="semibold"
              color="textMuted"
              numberOfLines={1}
              style={styles.cell}
            >
              {label}
            </Text>
          ))}
        </View>
        {records.slice(startIndex, startIndex + PART_ROW_COUNT).map((record, offset) => (
          <RecordRow
            key={offset}
            record={record}
            index={startIndex + offset}
            isSelected={startIndex + offset === recordIndex}
            onSelect={selectRecord}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

interface RecordRowProps {
  record: readonly string[];
  index: number;
  isSelected: boolean;
  onSelect: (recordIndex: number) => void;
}

const RecordRow = memo(function RecordRow({ record, index, isSelected, onSelect }: RecordRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={`Row ${index + 1}, ${record.filter(Boolean).join(', ')}`}
      selected={isSelected}
      onPress={() => onSelect(index)}
      style={[styles.row, styles.record, isSelected && styles.selected]}
    >
      <Text
        variant="caption"
        color={isSelected ? 'accent' : 'textMuted'}
        align="center"
        tabular
        style={styles.number}
      >
        {index + 1}
      </Text>
      {record.map((cell, columnIndex) => (
        <Text key={columnIndex} numberOfLines={1} style={styles.cell}>
          {cell}
        </Text>
      ))}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  table: { flexGrow: 1, flexDirection: 'column' },
  row: { flexDirection: 'row', alignItems: 'center' },
  header: { paddingVertical: SPACING.sm, backgroundColor: colors.surfaceMuted },
  record: { minHeight: TOUCH_TARGET_SIZE, borderTopWidth: 1, borderTopColor: colors.border },
  selected: { backgroundColor: colors.accentMuted },
  number: { width: 48 },
  // A right-to-left name stays under its column's label.
  cell: { flexGrow: 1, width: MIN_COLUMN_WIDTH, paddingRight: SPACING.sm, textAlign: 'left' },
}));
