import { type NodeId } from '../../../document/node';
import { type Editor } from '../../editor';

/** `path` is the tapped node followed by its descendants under the finger, or empty for a miss. */
export function handleTap(editor: Editor, path: readonly NodeId[], isDoubleTap: boolean): void {
  const { selection, panels, tools } = editor;
  const [nodeId, childId] = path;
  const selectedNode = selection.singleNode;
  if (nodeId === undefined) return selection.clearSelection();
  if (selection.isMultiSelecting) return selection.toggleNode(nodeId);
  if (selectedNode?.id !== nodeId) return selection.selectNodes([nodeId]);
  if (selectedNode.type === 'text') return panels.openPanel('textContent');
  if (!isDoubleTap) return;
  if (selectedNode.type === 'qr') return panels.openPanel('qrContent');
  if (childId === undefined) tools.activateToolForNode(selectedNode);
  else selection.selectNodes([childId]);
}
