import { type Draft } from 'immer';

import { getPage, type Design, type PageId } from '../../document/design';
import { type GenerateId } from '../../document/id';
import { type DesignNode, type NodeId, type NodeOfType, type NodeType } from '../../document/node';
import { extractNodeData, instantiateNode, type NodeData } from '../../document/nodeData';
import { getNode, getSubtreeNodes } from '../../document/tree';
import { getBaseDesign } from './command';
import { rewriteSiblingLists } from './siblings';

type SharedFields = Pick<
  DesignNode,
  'name' | 'opacity' | 'blendMode' | 'shadow' | 'locked' | 'hidden'
>;

/** Adds the nodes in front of everything on the page and returns their ids. */
export function insertNodes(
  draft: Draft<Design>,
  pageId: PageId,
  dataList: readonly NodeData[],
  generateId: GenerateId,
): NodeId[] {
  const { rootLayerIds } = getPage(getBaseDesign(draft), pageId);
  const nodeIds = dataList.map((data) => instantiateNode(draft.nodes, data, generateId));
  getPage(draft, pageId).rootLayerIds = [...rootLayerIds, ...nodeIds];
  return nodeIds;
}

export function deleteNodes(draft: Draft<Design>, nodeIds: readonly NodeId[]): void {
  const design = getBaseDesign(draft);
  const deletedIds = new Set(nodeIds);
  rewriteSiblingLists(draft, design, (siblingIds) =>
    siblingIds.filter((id) => !deletedIds.has(id)),
  );
  for (const { id } of getSubtreeNodes(design, nodeIds)) delete draft.nodes[id];
}

/** Adds the copies directly in front of the frontmost of their originals and returns their ids. */
export function duplicateNodes(
  draft: Draft<Design>,
  nodeIds: readonly NodeId[],
  generateId: GenerateId,
): NodeId[] {
  const design = getBaseDesign(draft);
  const sourceIds = new Set(nodeIds);
  const copyIdLists: NodeId[][] = [];
  rewriteSiblingLists(draft, design, (siblingIds) => {
    const sourceSiblingIds = siblingIds.filter((id) => sourceIds.has(id));
    const frontmostId = sourceSiblingIds.at(-1);
    if (frontmostId === undefined) return siblingIds;
    const copyIds = sourceSiblingIds.map((id) =>
      instantiateNode(draft.nodes, extractNodeData(design, id), generateId),
    );
    copyIdLists.push(copyIds);
    return siblingIds.flatMap((id) => (id === frontmostId ? [id, ...copyIds] : id));
  });
  return copyIdLists.flat();
}

/** Replaces the node's content and descendants. Its id and its index among its siblings stay. */
export function replaceNode(
  draft: Draft<Design>,
  nodeId: NodeId,
  data: NodeData,
  generateId: GenerateId,
): void {
  for (const { id } of getSubtreeNodes(getBaseDesign(draft), [nodeId])) delete draft.nodes[id];
  instantiateNode(draft.nodes, data, generateId, nodeId);
}

/** Sets fields that every node type has. */
export function updateNodes(
  draft: Draft<Design>,
  nodeIds: readonly NodeId[],
  fields: Partial<SharedFields>,
): void {
  for (const nodeId of nodeIds) Object.assign(getNode(draft, nodeId), fields);
}

/** Sets fields on those of the nodes that have `type`. */
export function updateNodesOfType<Type extends NodeType>(
  draft: Draft<Design>,
  nodeIds: readonly NodeId[],
  type: Type,
  fields: Partial<Omit<NodeOfType<Type>, 'id' | 'type'>>,
): void {
  const design = getBaseDesign(draft);
  for (const nodeId of nodeIds) {
    if (getNode(design, nodeId).type === type) Object.assign(getNode(draft, nodeId), fields);
  }
}
