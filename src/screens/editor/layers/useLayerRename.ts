import { MAX_NAME_LENGTH, type DesignNode } from '../../../document/node';
import { renameLayer } from '../../../editor/layers/layerActions';
import { getLayerName } from '../../../editor/layers/layerName';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useDialog } from '../../../ui/overlays/useDialog';

/** Returns a function that asks for a node's name. An empty name restores the automatic one. */
export function useLayerRename(): (node: DesignNode) => Promise<void> {
  const editor = useEditor();
  const dialog = useDialog();
  return async (node) => {
    const name = await dialog.promptText({
      title: 'Rename layer',
      label: 'Layer name',
      initialValue: getLayerName(node),
      confirmLabel: 'Rename',
      validate: (text) =>
        text.length > MAX_NAME_LENGTH ? `Use at most ${MAX_NAME_LENGTH} characters.` : null,
    });
    if (name !== null) renameLayer(editor, node, name);
  };
}
