import { type NodeId } from '../../document/node';
import { getLeafData, type NodeData } from '../../document/nodeData';
import { transformNodeData } from '../../document/nodeTransform';
import { getPageRect } from '../../document/pageSize';
import { containsPoint, getBoundsCenter } from '../../geometry/bounds';
import { createTranslation } from '../../geometry/matrix';
import { subtractPoints, type Point } from '../../geometry/point';
import { getNodeDataBounds } from '../../render/nodeBounds';
import { insertNodes } from '../commands/nodes';
import { type Editor } from '../editor';

/** Returns the center of the uncovered viewport, or the page center when that is off the page. */
export function getInsertionPoint({ document, viewport }: Editor): Point {
  const pageRect = getPageRect(document.design);
  const viewportCenter = getBoundsCenter(viewport.uncoveredPageBounds ?? pageRect);
  return containsPoint(pageRect, viewportCenter) ? viewportCenter : getBoundsCenter(pageRect);
}

/** Adds the nodes at their own positions and selects them. Returns no ids when the edit is rejected. */
export function insertAndSelectNodes(
  editor: Editor,
  label: string,
  dataList: readonly NodeData[],
): NodeId[] {
  const { document, selection, generateId } = editor;
  let nodeIds: NodeId[] = [];
  const isAccepted = document.runTransaction(label, (draft) => {
    nodeIds = insertNodes(draft, selection.pageId, dataList, generateId);
  });
  if (!isAccepted) return [];
  selection.setMultiSelecting(false);
  selection.selectNodes(nodeIds);
  return nodeIds;
}

/** Centers the node on the insertion point and selects it. Resolves to null when it is rejected. */
export async function insertNodeAtCenter(
  editor: Editor,
  label: string,
  data: NodeData,
): Promise<NodeId | null> {
  const { textEngine } = editor.resources;
  await textEngine.loadTexts(getLeafData([data]).filter((leaf) => leaf.type === 'text'));
  const center = getBoundsCenter(getNodeDataBounds(data, textEngine));
  const translation = createTranslation(subtractPoints(getInsertionPoint(editor), center));
  const [nodeId] = insertAndSelectNodes(editor, label, [transformNodeData(data, translation)]);
  return nodeId ?? null;
}
