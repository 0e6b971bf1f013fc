import { observer } from 'mobx-react-lite';

import { hasOutsideStroke } from '../../../document/node';
import { isStrokeVisible, type Paint } from '../../../document/paint';
import { updateStroke } from '../../../editor/commands/style';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { LengthSlider } from '../controls/LengthSlider';
import { mapLiveEdit, useLiveEdit } from '../controls/useLiveEdit';
import { LineStyleControls } from './LineStyleControls';
import { PaintEditor } from './PaintEditor';

const MAX_STROKE_WIDTH = 200;

export const StrokePanel = observer(function StrokePanel() {
  const node = useEditor().selection.firstUnlockedNode;
  const edit = useLiveEdit('Stroke', updateStroke);
  if (!node || node.type === 'group') return null;
  const { stroke } = node;
  return (
    <>
      <LengthSlider
        label="Width"
        lengthPx={stroke.width}
        min={0}
        max={MAX_STROKE_WIDTH}
        edit={mapLiveEdit(edit, (width: number) => ({ width }))}
      />
      <PaintEditor paint={stroke.paint} edit={mapLiveEdit(edit, (paint: Paint) => ({ paint }))} />
      {!hasOutsideStroke(node) && isStrokeVisible(stroke) && (
        <LineStyleControls stroke={stroke} onChange={edit.onChange} />
      )}
    </>
  );
});
