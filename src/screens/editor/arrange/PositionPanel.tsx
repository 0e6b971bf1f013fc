import Link2 from 'lucide-react-native/icons/link-2';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { nudgeSelection } from '../../../editor/actions/arrangement';
import { getFrameBounds, getNodesFrame } from '../../../editor/frame/frame';
import {
  setFrameLength,
  setFramePosition,
  setFrameRotation,
} from '../../../editor/frame/frameCommands';
import { MIN_FRAME_LENGTH_PX } from '../../../editor/frame/resizeLimits';
import { type Axis, type Point } from '../../../geometry/point';
import { IconButton } from '../../../ui/components/IconButton';
import { NumberField } from '../../../ui/components/inputs/NumberField';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { SPACING } from '../../../ui/theme/tokens';
import { useLiveEdit } from '../controls/useLiveEdit';
import { ButtonGroup } from './ButtonGroup';
import { getFlipActions } from './flipActions';
import { LengthField } from './LengthField';
import { NudgeButtons } from './NudgeButtons';

export const PositionPanel = observer(function PositionPanel() {
  const editor = useEditor();
  const { textEngine } = editor.resources;
  const [keepsAspectRatio, setKeepsAspectRatio] = useState(true);
  const frame = getNodesFrame(editor.document.design, editor.selection.unlockedNodeIds, textEngine);
  const bounds = getFrameBounds(frame);

  const { onChange: setPosition } = useLiveEdit<Partial<Point>>(
    'Move',
    (draft, nodeIds, position) => setFramePosition(draft, nodeIds, position, textEngine),
  );
  const { onChange: setLength } = useLiveEdit<{ axis: Axis; length: number }>(
    'Resize',
    (draft, nodeIds, value) =>
      setFrameLength(draft, nodeIds, { ...value, keepsAspectRatio }, textEngine),
  );
  const { onChange: setRotation } = useLiveEdit<number>('Rotate', (draft, nodeIds, degrees) =>
    setFrameRotation(draft, nodeIds, degrees, textEngine),
  );

  return (
    <>
      <View style={styles.row}>
        <LengthField
          label="Width"
          lengthPx={frame.width}
          minPx={MIN_FRAME_LENGTH_PX}
          disabled={frame.width === 0}
          onChange={(length) => setLength({ axis: 'x', length })}
        />
        <IconButton
          label="Keep proportions"
          icon={keepsAspectRatio ? Link2 : Link2Off}
          iconSize={20}
          selected={keepsAspectRatio}
          onPress={() => setKeepsAspectRatio(!keepsAspectRatio)}
          style={styles.link}
        />
        <LengthField
          label="Height"
          lengthPx={frame.height}
          minPx={MIN_FRAME_LENGTH_PX}
          disabled={frame.height === 0}
          onChange={(length) => setLength({ axis: 'y', length })}
        />
      </View>
      <View style={styles.row}>
        <LengthField label="X" lengthPx={bounds.x} onChange={(x) => setPosition({ x })} />
        <LengthField label="Y" lengthPx={bounds.y} onChange={(y) => setPosition({ y })} />
        <NumberField
          label="Angle"
          value={frame.rotation}
          min={-360}
          max={360}
          decimalCount={1}
          unit="°"
          onChange={setRotation}
          style={styles.field}
        />
      </View>
      <View style={styles.row}>
        <NudgeButtons onNudge={(offset) => nudgeSelection(editor, offset)} />
        <ButtonGroup buttons={getFlipActions(editor)} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  field: { flex: 1 },
  link: { marginTop: SPACING.xs },
});
