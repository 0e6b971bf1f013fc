import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BringToFront from 'lucide-react-native/icons/bring-to-front';
import SendToBack from 'lucide-react-native/icons/send-to-back';

import { reorderSelection } from '../../../editor/actions/arrangement';
import { type Editor } from '../../../editor/editor';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useStableCallback } from '../../../ui/hooks/useStableCallback';
import { type MenuAnchor } from '../../../ui/overlays/menuPosition';
import { type MenuSection } from '../../../ui/overlays/MenuSectionRows';
import { useMenu } from '../../../ui/overlays/useMenu';
import { useConvertToPath } from '../vector/useConvertToPath';
import { getSelectionActions } from './selectionActions';

const REORDER_ITEMS = [
  { label: 'To front', icon: BringToFront, direction: 'front' },
  { label: 'Forward', icon: ArrowUp, direction: 'forward' },
  { label: 'Backward', icon: ArrowDown, direction: 'backward' },
  { label: 'To back', icon: SendToBack, direction: 'back' },
] as const;

/** Returns the function that opens the menu for whatever is selected when it is called. */
export function useContextMenu(): (anchor: MenuAnchor | null) => void {
  const editor = useEditor();
  const menu = useMenu();
  const { isAvailable: canConvert, ...convertAction } = useConvertToPath();
  return useStableCallback((anchor: MenuAnchor | null) => {
    const convertItem = { ...convertAction, disabled: !canConvert() };
    menu.showMenu({ anchor, sections: getMenuSections(editor, convertItem) });
  });
}

function getMenuSections(editor: Editor, convertItem: MenuSection['items'][number]): MenuSection[] {
  const actions = getSelectionActions(editor);
  if (editor.selection.nodeIds.length === 0) {
    return [{ items: [actions.paste, actions.selectAll, actions.selectMore] }];
  }
  const reorderItems = REORDER_ITEMS.map(({ label, icon, direction }) => ({
    label,
    icon,
    onPress: () => reorderSelection(editor, direction),
  }));
  const listItems = [
    actions.selectMore,
    actions.group,
    actions.ungroup,
    convertItem,
    actions.toggleLocked,
    actions.toggleHidden,
    actions.delete,
  ];
  return [
    { layout: 'icons', items: [actions.copy, actions.paste, actions.duplicate] },
    { layout: 'icons', items: reorderItems },
    { items: listItems.filter(({ disabled }) => !disabled) },
  ];
}
