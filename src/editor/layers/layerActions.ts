import { type DesignNode, type NodeId } from '../../document/node';
import { reparentNodes } from '../commands/grouping';
import { updateNodes } from '../commands/nodes';
import { type Editor } from '../editor';
import { getLayerName } from './layerName';
import { type LayerRow } from './layerRows';

export function selectLayer({ selection }: Editor, nodeId: NodeId): void {
  if (selection.isMultiSelecting) selection.toggleNode(nodeId);
  else selection.selectNodes([nodeId]);
}

/** Confirming the displayed name changes nothing, so that a text layer keeps following its text. */
export function renameLayer({ document }: Editor, node: DesignNode, name: string): void {
  if (name === getLayerName(node)) return;
  document.runTransaction('Rename layer', (draft) => updateNodes(draft, [node.id], { name }));
}

export function moveLayers(
  { document, selection }: Editor,
  nodeIds: readonly NodeId[],
  { parent, siblingIndex }: Pick<LayerRow, 'parent' | 'siblingIndex'>,
): void {
  const target = {
    pageId: selection.pageId,
    groupId: parent?.node.id ?? null,
    index: siblingIndex,
  };
  document.runTransaction('Reorder', (draft) => reparentNodes(draft, nodeIds, target));
}

/** Moves the row's node directly in front of its group. */
export function moveLayerOutOfGroup(editor: Editor, { node, parent }: LayerRow): void {
  if (!parent) return;
  moveLayers(editor, [node.id], { parent: parent.parent, siblingIndex: parent.siblingIndex + 1 });
}
