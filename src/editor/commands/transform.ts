import { type Draft } from 'immer';

import { type Design } from '../../document/design';
import { type NodeId } from '../../document/node';
import { transformNode } from '../../document/nodeTransform';
import { getNode, getPageMatrix, getParent } from '../../document/tree';
import {
  createTranslation,
  invertMatrix,
  multiplyMatrices,
  type Matrix,
} from '../../geometry/matrix';
import { type Point } from '../../geometry/point';
import { getBaseDesign } from './command';

/**
 * Moves, rotates, flips or resizes the nodes by a page-space `matrix`. A non-uniform scale must be
 * parallel to the axes of every node and descendant.
 */
export function transformNodes(
  draft: Draft<Design>,
  nodeIds: readonly NodeId[],
  matrix: Matrix,
): void {
  const design = getBaseDesign(draft);
  const { nodes } = draft;
  const transformSubtree = (nodeId: NodeId, parentSpaceMatrix: Matrix) => {
    const { node, childMatrix } = transformNode(getNode(design, nodeId), parentSpaceMatrix);
    // immer searches an assigned object for drafts, down to each path point, unless it is frozen.
    nodes[nodeId] = Object.freeze(node);
    if (node.type !== 'group' || !childMatrix) return;
    for (const childId of node.childIds) transformSubtree(childId, childMatrix);
  };
  for (const nodeId of nodeIds)
    transformSubtree(nodeId, convertToParentSpace(design, nodeId, matrix));
}

export function moveNodes(draft: Draft<Design>, nodeIds: readonly NodeId[], offset: Point): void {
  transformNodes(draft, nodeIds, createTranslation(offset));
}

/** Expresses a page-space `matrix` in the local space of the node's parent. */
function convertToParentSpace(design: Design, nodeId: NodeId, matrix: Matrix): Matrix {
  const parent = getParent(design, nodeId);
  if (!parent) return matrix;
  const parentMatrix = getPageMatrix(design, parent.id);
  return multiplyMatrices(invertMatrix(parentMatrix), multiplyMatrices(matrix, parentMatrix));
}
