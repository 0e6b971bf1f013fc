import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Group from 'lucide-react-native/icons/group';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import SquareDashedMousePointer from 'lucide-react-native/icons/square-dashed-mouse-pointer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Ungroup from 'lucide-react-native/icons/ungroup';

import { getPage } from '../../../document/design';
import { isNodeHidden } from '../../../document/tree';
import {
  deleteSelection,
  groupSelection,
  selectAllNodes,
  setNodesHidden,
  setNodesLocked,
  ungroupSelection,
} from '../../../editor/actions/arrangement';
import {
  copySelection,
  duplicateSelection,
  pasteClipboard,
} from '../../../editor/actions/clipboard';
import { type Editor } from '../../../editor/editor';
import { type IconComponent } from '../../../ui/components/Icon';

interface SelectionAction {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  disabled: boolean;
}

/** Returns the actions that the context menu, the quick actions and the chips share. */
export function getSelectionActions(editor: Editor) {
  const { document, selection, clipboard } = editor;
  const { design } = document;
  const { nodeIds, unlockedNodeIds } = selection;
  const hasLockedNode = unlockedNodeIds.length < nodeIds.length;
  const hasHiddenNode = nodeIds.some((nodeId) => isNodeHidden(design, nodeId));
  const isPageEmpty = getPage(design, selection.pageId).rootLayerIds.length === 0;
  const hasGroup = unlockedNodeIds.some((nodeId) => design.nodes[nodeId]?.type === 'group');
  const createAction = (
    label: string,
    icon: IconComponent,
    runAction: (target: Editor) => void,
    isEnabled = true,
  ): SelectionAction => ({ label, icon, onPress: () => runAction(editor), disabled: !isEnabled });

  return {
    copy: createAction('Copy', Copy, copySelection),
    paste: createAction('Paste', ClipboardPaste, pasteClipboard, clipboard.content !== null),
    duplicate: createAction('Duplicate', CopyPlus, duplicateSelection),
    delete: {
      ...createAction('Delete', Trash2, deleteSelection, unlockedNodeIds.length > 0),
      isDestructive: true,
    },
    selectAll: createAction('Select all', SquareDashed, selectAllNodes, !isPageEmpty),
    selectMore: createAction(
      'Select more',
      SquareDashedMousePointer,
      () => selection.setMultiSelecting(true),
      !selection.isMultiSelecting,
    ),
    group: createAction('Group', Group, groupSelection, unlockedNodeIds.length > 1),
    ungroup: createAction('Ungroup', Ungroup, ungroupSelection, hasGroup),
    toggleLocked: hasLockedNode
      ? createAction('Unlock', LockOpen, () => setNodesLocked(editor, nodeIds, false))
      : createAction('Lock', Lock, () => setNodesLocked(editor, nodeIds, true)),
    toggleHidden: hasHiddenNode
      ? createAction('Show', Eye, () => setNodesHidden(editor, nodeIds, false))
      : createAction('Hide', EyeOff, () => setNodesHidden(editor, nodeIds, true)),
  };
}
