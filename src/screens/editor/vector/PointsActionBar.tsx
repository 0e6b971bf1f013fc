import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import {
  nudgeSelectedPoints,
  setPointsPosition,
  setSelectedPointKind,
} from '../../../editor/tools/points/pointActions';
import { Button } from '../../../ui/components/Button';
import { Chip, CHIP_HEIGHT, ChipRow } from '../../../ui/components/Chip';
import { IconButton } from '../../../ui/components/IconButton';
import { SegmentedControl } from '../../../ui/components/inputs/SegmentedControl';
import { SelectButton } from '../../../ui/components/inputs/SelectButton';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';
import { useLayout } from '../../../ui/theme/useLayout';
import { LengthField } from '../arrange/LengthField';
import { NudgeButtons } from '../arrange/NudgeButtons';
import { ActionTiles } from './ActionTiles';
import { getPointButtons } from './pointButtons';
import { useConvertToPath } from './useConvertToPath';

const KIND_OPTIONS = [
  { value: 'corner', label: 'Corner' },
  { value: 'smooth', label: 'Smooth' },
  { value: 'symmetric', label: 'Symmetric' },
] as const;

/** On a phone this is one row, like the chips that it replaces, so that the page stays still. */
export const PointsActionBar = observer(function PointsActionBar() {
  const { tools } = useEditor();
  const { isTablet } = useLayout();
  const { isAvailable: canConvert, ...convertAction } = useConvertToPath();
  const { pointSelection } = tools.getTool('points');

  return (
    <View style={styles.row}>
      <View style={styles.controls}>
        {pointSelection.node ? (
          <PointControls />
        ) : (
          <Button {...convertAction} variant="secondary" size="compact" disabled={!canConvert()} />
        )}
      </View>
      {!isTablet && (
        <IconButton
          label="Done"
          icon={Check}
          variant="accent"
          onPress={() => tools.activateTool('select')}
        />
      )}
    </View>
  );
});

const PointControls = observer(function PointControls() {
  const { isTablet } = useLayout();
  const editor = useEditor();
  const { pointSelection } = editor.tools.getTool('points');
  const { node, indexes, points } = pointSelection;
  const [firstPoint] = points;
  const actions = getPointButtons(pointSelection);
  const hasOneKind = firstPoint && points.every(({ kind }) => kind === firstPoint.kind);
  const kindProps = {
    label: 'Point type',
    options: KIND_OPTIONS,
    value: hasOneKind ? firstPoint.kind : null,
    disabled: !firstPoint,
    onChange: (kind: (typeof KIND_OPTIONS)[number]['value']) =>
      setSelectedPointKind(pointSelection, kind),
  };
  const nudgeButtons = (
    <NudgeButtons
      disabled={!firstPoint}
      onNudge={(offset) => nudgeSelectedPoints(pointSelection, offset)}
    />
  );

  if (!isTablet) {
    return (
      <ChipRow style={styles.chipRow} contentContainerStyle={[styles.row, styles.chips]}>
        {firstPoint && <SelectButton {...kindProps} style={styles.kindChip} />}
        {actions
          .filter(({ disabled }) => !disabled)
          .map((action) => (
            <Chip key={action.label} {...action} />
          ))}
        {firstPoint && nudgeButtons}
      </ChipRow>
    );
  }

  return (
    <>
      <SegmentedControl {...kindProps} />
      {node && firstPoint && (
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
      <ActionTiles actions={actions} />
      {nudgeButtons}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  controls: { flex: 1, gap: SPACING.sm },
  chipRow: { marginLeft: -SPACING.lg },
  chips: { alignItems: 'center', minHeight: TOUCH_TARGET_SIZE, paddingLeft: SPACING.lg },
  kindChip: { minHeight: CHIP_HEIGHT, borderRadius: RADIUS.pill },
});
