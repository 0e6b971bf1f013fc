import Spline from 'lucide-react-native/icons/spline';

import { convertNodesToPaths, getConvertibleLeaves } from '../../../editor/path/pathConversion';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useDialog } from '../../../ui/overlays/useDialog';

/** Returns the action that converts the selection to paths after the user confirms. */
export function useConvertToPath() {
  const { document, selection, resources, generateId } = useEditor();
  const dialog = useDialog();
  const getLeaves = () => getConvertibleLeaves(document.design, selection.unlockedNodeIds);

  async function confirmAndConvert(): Promise<void> {
    const textNodes = getLeaves().filter((leaf) => leaf.type === 'text');
    const isConfirmed = await dialog.confirmAction({
      title: 'Convert to path?',
      message:
        textNodes.length > 0
          ? 'The letters become shapes with points, and the text is no longer editable. You can undo this.'
          : 'It becomes a path with points that you can move. You can undo this.',
      confirmLabel: 'Convert',
    });
    if (!isConfirmed) return;
    await resources.textEngine.loadTexts(textNodes);
    document.runTransaction('Convert to path', (draft) =>
      convertNodesToPaths(draft, selection.unlockedNodeIds, resources, generateId),
    );
  }

  return {
    label: 'Convert to path',
    icon: Spline,
    onPress: () => void confirmAndConvert(),
    isAvailable: () => getLeaves().length > 0,
  };
}
