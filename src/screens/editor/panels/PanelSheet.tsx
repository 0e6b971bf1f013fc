import { observer } from 'mobx-react-lite';

import { Sheet } from '../../../ui/components/panels/Sheet';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useOpenPanel } from './useOpenPanel';

interface PanelSheetProps {
  onCoveredHeightChange: (height: number) => void;
}

export const PanelSheet = observer(function PanelSheet({ onCoveredHeightChange }: PanelSheetProps) {
  const { panels } = useEditor();
  const panel = useOpenPanel();
  if (!panel) return null;
  return (
    <Sheet
      title={panel.title}
      tabs={panel.tabs}
      headerActions={panel.headerActions}
      scrollable={!panel.isVirtualized}
      onClose={() => panels.closePanel()}
      onCoveredHeightChange={onCoveredHeightChange}
    >
      {panel.content}
    </Sheet>
  );
});
