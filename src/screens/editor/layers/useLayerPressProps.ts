import { type PressableProps } from 'react-native';

import { reorderSelection } from '../../../editor/actions/arrangement';
import { type ReorderDirection } from '../../../editor/commands/ordering';
import { moveLayerOutOfGroup, selectLayer } from '../../../editor/layers/layerActions';
import { type LayerRow } from '../../../editor/layers/layerRows';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { type MenuAnchor } from '../../../ui/overlays/menuPosition';
import { getPressAnchor } from '../../../ui/overlays/useMenu';
import { useContextMenu } from '../selection/useContextMenu';
import { useLayerRename } from './useLayerRename';

/** Returns a row's tap and long press handlers, and the screen reader's alternatives to dragging. */
export function useLayerPressProps(row: LayerRow) {
  const editor = useEditor();
  const showContextMenu = useContextMenu();
  const promptRename = useLayerRename();
  const { selection } = editor;
  const { node } = row;

  const ensureSelected = () => {
    if (!selection.nodeIds.includes(node.id)) selection.selectNodes([node.id]);
  };
  const showMenu = (anchor: MenuAnchor | null) => {
    ensureSelected();
    editor.haptics.playFeedback('longPress');
    showContextMenu(anchor);
  };
  const reorderLayer = (direction: ReorderDirection) => {
    ensureSelected();
    reorderSelection(editor, direction);
  };

  const actions = [
    { name: 'forward', label: 'Bring forward', handler: () => reorderLayer('forward') },
    { name: 'backward', label: 'Send backward', handler: () => reorderLayer('backward') },
    {
      name: 'toggle',
      label: 'Add to or remove from selection',
      handler: () => selection.toggleNode(node.id),
    },
    { name: 'rename', label: 'Rename', handler: () => void promptRename(node) },
    { name: 'menu', label: 'More actions', handler: () => showMenu(null) },
  ];
  if (row.parent) {
    actions.push({
      name: 'outdent',
      label: 'Move out of group',
      handler: () => moveLayerOutOfGroup(editor, row),
    });
  }

  return {
    onPress: () => selectLayer(editor, node.id),
    onLongPress: (event) => showMenu(getPressAnchor(event)),
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.handler(),
  } satisfies PressableProps;
}
