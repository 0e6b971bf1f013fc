import { observer } from 'mobx-react-lite';

import { updateNodes } from '../../../editor/commands/nodes';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useLiveEdit } from '../controls/useLiveEdit';
import { CompositingControls } from './CompositingControls';

export const OpacityPanel = observer(function OpacityPanel() {
  const node = useEditor().selection.firstUnlockedNode;
  const edit = useLiveEdit('Opacity and blend mode', updateNodes);
  return node && <CompositingControls value={node} edit={edit} />;
});
