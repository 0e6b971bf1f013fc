import { observer } from 'mobx-react-lite';

import { useEditor } from '../../../ui/contexts/EditorContext';
import { ToolButtons } from '../bars/ToolButtons';

export const PenActionBar = observer(function PenActionBar() {
  const pen = useEditor().tools.getTool('pen');
  return (
    <ToolButtons
      action={{ label: 'Close shape', disabled: !pen.canClosePath, onPress: () => pen.closePath() }}
    />
  );
});
