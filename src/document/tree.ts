import { isDraft } from 'immer';

import { IDENTITY_MATRIX, multiplyMatrices, type Matrix } from '../geometry/matrix';
import { type Design, type Page } from './design';
import {
  type DesignNode,
  type GroupNode,
  type LeafNode,
  type NodeId,
  type NodeRecord,
} from './node';
import { convertToMatrix } from './transform';

const parentIndexes = new WeakMap<NodeRecord, Map<NodeId, GroupNode>>();

export function getNode(design: Design, nodeId: NodeId): DesignNode {
  const node = design.nodes[nodeId];
  if (!node) throw new RangeError(`nodeId ${nodeId} is not in design ${design.id}`);
  return node;
}

/**
 * Returns the group that contains the node, or null for a root node. The lookup is cached by the
 * identity of `design.nodes`, so a command passes its base design instead of its draft.
 */
export function getParent(design: Design, nodeId: NodeId): GroupNode | null {
  const parentIndex = parentIndexes.get(design.nodes) ?? buildParentIndex(design.nodes);
  return parentIndex.get(nodeId) ?? null;
}

function buildParentIndex(nodes: NodeRecord): Map<NodeId, GroupNode> {
  if (isDraft(nodes)) throw new TypeError('design must be immutable, received an immer draft');
  const parentIndex = new Map<NodeId, GroupNode>();
  for (const node of Object.values(nodes)) {
    if (node.type !== 'group') continue;
    for (const childId of node.childIds) parentIndex.set(childId, node);
  }
  parentIndexes.set(nodes, parentIndex);
  return parentIndex;
}

/** Returns the groups that contain the node, innermost first. */
export function getAncestors(design: Design, nodeId: NodeId): GroupNode[] {
  const parent = getParent(design, nodeId);
  return parent ? [parent, ...getAncestors(design, parent.id)] : [];
}

export function getRootId(design: Design, nodeId: NodeId): NodeId {
  const parent = getParent(design, nodeId);
  return parent ? getRootId(design, parent.id) : nodeId;
}

export function getNodePage(design: Design, nodeId: NodeId): Page {
  const rootId = getRootId(design, nodeId);
  const page = design.pages.find(({ rootLayerIds }) => rootLayerIds.includes(rootId));
  if (!page) throw new RangeError(`nodeId ${nodeId} is on no page of design ${design.id}`);
  return page;
}

/** Returns the nodes and their descendants in paint order, each group before its children. */
export function getSubtreeNodes(design: Design, nodeIds: readonly NodeId[]): DesignNode[] {
  const nodes: DesignNode[] = [];
  const visitNode = (nodeId: NodeId) => {
    const node = getNode(design, nodeId);
    nodes.push(node);
    if (node.type === 'group') node.childIds.forEach(visitNode);
  };
  nodeIds.forEach(visitNode);
  return nodes;
}

/** Returns `nodeIds` back to front. */
export function sortInPaintOrder(design: Design, nodeIds: readonly NodeId[]): NodeId[] {
  const includedIds = new Set(nodeIds);
  const rootIds = design.pages.flatMap(({ rootLayerIds }) => rootLayerIds);
  return getSubtreeNodes(design, rootIds)
    .map(({ id }) => id)
    .filter((id) => includedIds.has(id));
}

export function getLeafNodes(design: Design, nodeIds: readonly NodeId[]): LeafNode[] {
  return getSubtreeNodes(design, nodeIds).filter((node) => node.type !== 'group');
}

/** Returns the leaves that are drawn, in paint order. */
export function getVisibleLeafNodes(design: Design, nodeIds: readonly NodeId[]): LeafNode[] {
  const leaves: LeafNode[] = [];
  const visitNode = (nodeId: NodeId) => {
    const node = getNode(design, nodeId);
    if (node.hidden) return;
    if (node.type === 'group') node.childIds.forEach(visitNode);
    else leaves.push(node);
  };
  nodeIds.forEach(visitNode);
  return leaves;
}

/** Includes a lock inherited from a group. */
export function isNodeLocked(design: Design, nodeId: NodeId): boolean {
  return (
    getNode(design, nodeId).locked || getAncestors(design, nodeId).some(({ locked }) => locked)
  );
}

/** Includes hiding inherited from a group. */
export function isNodeHidden(design: Design, nodeId: NodeId): boolean {
  return (
    getNode(design, nodeId).hidden || getAncestors(design, nodeId).some(({ hidden }) => hidden)
  );
}

/** Returns the matrix from the local space of the node's parent to page space. */
export function getParentMatrix(design: Design, nodeId: NodeId): Matrix {
  const parent = getParent(design, nodeId);
  return parent ? getPageMatrix(design, parent.id) : IDENTITY_MATRIX;
}

/** Returns the matrix from the node's local space to page space. */
export function getPageMatrix(design: Design, nodeId: NodeId): Matrix {
  const matrix = convertToMatrix(getNode(design, nodeId).transform);
  const parent = getParent(design, nodeId);
  return parent ? multiplyMatrices(getPageMatrix(design, parent.id), matrix) : matrix;
}
