import Layers from 'lucide-react-native/icons/layers';
import { observer } from 'mobx-react-lite';

import { getPage } from '../../../document/design';
import { EmptyState } from '../../../ui/components/EmptyState';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { LayerList } from './LayerList';

export const LayersPanel = observer(function LayersPanel() {
  const { document, selection } = useEditor();
  const page = getPage(document.design, selection.pageId);
  if (page.rootLayerIds.length > 0) return <LayerList key={page.id} />;
  return (
    <EmptyState
      icon={Layers}
      title="No layers yet"
      message="Add a shape, some text or a photo, and it appears here."
    />
  );
});
