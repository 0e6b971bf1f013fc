import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { getPageIndex } from '../../../document/design';
import { type Editor } from '../../../editor/editor';
import {
  deleteCurrentPage,
  duplicateCurrentPage,
  moveCurrentPage,
} from '../../../editor/pages/pageActions';
import { type MenuSection } from '../../../ui/overlays/MenuSectionRows';

/** Returns the current page's menu. Its moves are the screen reader's alternative to dragging. */
export function getPageMenuSections(editor: Editor): MenuSection[] {
  const { design } = editor.document;
  const pageIndex = getPageIndex(design, editor.selection.pageId);
  const lastIndex = design.pages.length - 1;
  const moves = [
    { label: 'To start', icon: ArrowLeftToLine, index: 0 },
    { label: 'Earlier', icon: ArrowLeft, index: Math.max(0, pageIndex - 1) },
    { label: 'Later', icon: ArrowRight, index: Math.min(lastIndex, pageIndex + 1) },
    { label: 'To end', icon: ArrowRightToLine, index: lastIndex },
  ];
  return [
    {
      layout: 'icons',
      items: moves.map(({ label, icon, index }) => ({
        label,
        icon,
        disabled: index === pageIndex,
        onPress: () => moveCurrentPage(editor, index),
      })),
    },
    {
      items: [
        { label: 'Duplicate page', icon: CopyPlus, onPress: () => duplicateCurrentPage(editor) },
        {
          label: 'Delete page',
          icon: Trash2,
          isDestructive: true,
          disabled: lastIndex === 0,
          onPress: () => deleteCurrentPage(editor),
        },
      ],
    },
  ];
}
