import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import {
  nudgeSelectedPoints,
  setPointsPosition,
  setSelectedPointKind,
} from '../../../editor/tools/points/pointActions';
import { Button } from '../../../ui/components/Button';
import { IconButton } from '../../../ui/components/IconButton';
import { SegmentedControl } from '../../../ui/components/inputs/SegmentedControl';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { SPACING } from '../../../ui/theme/tokens';
import { useLayout } from '../../../ui/theme/useLayout';
import { LengthField } from '../arrange/LengthField';
import { NudgeButtons } from '../arrange/NudgeButtons';
import { PointButtons } from './PointButtons';
import { useConvertToPath } from './useConvertToPath';

const KIND_OPTIONS = [
  { value: 'corner', label: 'Corner' },
  { value: 'smooth', label: 'Smooth' },
  { value: 'symmetric', label: 'Symmetric' },
] as const;

export const PointsActionBar = observer(function PointsActionBar() {
  const editor = useEditor();
  const { tools } = editor;
  const { isTablet } = useLayout();
  const { isAvailable: canConvert, ...convertAction } = useConvertToPath();
  const { pointSelection } = tools.getTool('points');
  const { node, indexes, points } = pointSelection;
  const [firstPoint] = points;
  const doneButton = !isTablet && (
    <IconButton
      label="Done"
      icon={Check}
      variant="accent"
      onPress={() => tools.activateTool('select')}
    />
  );

  if (!node) {
    return (
      <View style={styles.row}>
        <Button
          {...convertAction}
          variant="secondary"
          size="compact"
          disabled={!canConvert()}
          style={styles.fill}
        />
        {doneButton}
      </View>
    );
  }
  return (
    <View style={styles.rows}>
      <View style={styles.row}>
        <SegmentedControl
          label="Point type"
          options={KIND_OPTIONS}
          value={
            points.every(({ kind }) => kind === firstPoint?.kind)
              ? (firstPoint?.kind ?? null)
              : null
          }
          disabled={!firstPoint}
          onChange={(kind) => setSelectedPointKind(pointSelection, kind)}
          style={styles.fill}
        />
        {doneButton}
      </View>
      {isTablet && firstPoint && (
        <View style={styles.row}>
          <LengthField
            label="X"
            lengthPx={firstPoint.x}
            onChange={(x) => setPointsPosition(editor, node.id, indexes, { x })}
          />
          <LengthField
            label="Y"
            lengthPx={firstPoint.y}
            onChange={(y) => setPointsPosition(editor, node.id, indexes, { y })}
          />
        </View>
      )}
      <View style={isTablet ? styles.rows : styles.row}>
        <PointButtons pointSelection={pointSelection} />
        <NudgeButtons
          disabled={!firstPoint}
          onNudge={(offset) => nudgeSelectedPoints(pointSelection, offset)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  fill: { flex: 1 },
});
