import ListChecks from 'lucide-react-native/icons/list-checks';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { observer } from 'mobx-react-lite';

import { getPage } from '../../../document/design';
import { IconButton } from '../../../ui/components/IconButton';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { getSelectionActions } from '../selection/selectionActions';
import { useLayerRename } from './useLayerRename';

export const LayersHeaderActions = observer(function LayersHeaderActions() {
  const editor = useEditor();
  const promptRename = useLayerRename();
  const { document, selection } = editor;
  const { singleNode, isMultiSelecting } = selection;
  if (getPage(document.design, selection.pageId).rootLayerIds.length === 0) return null;

  return (
    <>
      {singleNode && (
        <IconButton
          label="Rename layer"
          icon={PencilLine}
          iconSize={20}
          onPress={() => void promptRename(singleNode)}
        />
      )}
      {selection.nodeIds.length > 1 && (
        <IconButton {...getSelectionActions(editor).group} label="Group layers" iconSize={20} />
      )}
      <IconButton
        label="Select several layers"
        icon={ListChecks}
        iconSize={20}
        selected={isMultiSelecting}
        onPress={() => selection.setMultiSelecting(!isMultiSelecting)}
      />
    </>
  );
});
