import { observer } from 'mobx-react-lite';

import { setFill } from '../../../editor/commands/style';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useLiveEdit } from '../controls/useLiveEdit';
import { OpacityPanel } from './OpacityPanel';
import { PaintEditor } from './PaintEditor';

export const FillPanel = observer(function FillPanel() {
  const node = useEditor().selection.firstUnlockedNode;
  const edit = useLiveEdit('Fill', setFill);
  if (!node || node.type === 'group') return null;
  return (
    <>
      <PaintEditor paint={node.fill} edit={edit} />
      <OpacityPanel />
    </>
  );
});
