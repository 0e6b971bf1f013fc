import Spline from 'lucide-react-native/icons/spline';

import { convertSelectionToPaths, getConvertibleLeaves } from '../../../editor/path/pathConversion';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useRetryableTask } from '../../../ui/hooks/useRetryableTask';
import { useDialog } from '../../../ui/overlays/useDialog';

/** Returns the action that converts the selection to paths after the user confirms. */
export function useConvertToPath() {
  const editor = useEditor();
  const { document, selection } = editor;
  const runTask = useRetryableTask();
  const dialog = useDialog();
  const getLeaves = () => getConvertibleLeaves(document.design, selection.unlockedNodeIds);

  async function confirmAndConvert(): Promise<void> {
    const hasText = getLeaves().some((leaf) => leaf.type === 'text');
    const isConfirmed = await dialog.confirmAction({
      title: 'Convert to path?',
      message: hasText
        ? 'The letters become shapes with points, and the text is no longer editable. You can undo this.'
        : 'It becomes a path with points that you can move. You can undo this.',
      confirmLabel: 'Convert',
    });
    if (isConfirmed) await runTask(() => convertSelectionToPaths(editor));
  }

  return {
    label: 'Convert to path',
    icon: Spline,
    onPress: () => void confirmAndConvert(),
    isAvailable: () => getLeaves().length > 0,
  };
}
