import { type Draft } from 'immer';

import { type Design } from '../../document/design';
import { type DesignNode, type GroupNode, type NodeId } from '../../document/node';
import { NODE_DEFAULTS } from '../../document/nodeData';
import { transformNode } from '../../document/nodeTransform';
import { type Shadow } from '../../document/paint';
import { convertToMatrix } from '../../document/transform';
import {
  getNode,
  getPageMatrix,
  getParent,
  getParentMatrix,
  sortInPaintOrder,
} from '../../document/tree';
import {
  IDENTITY_MATRIX,
  invertMatrix,
  multiplyMatrices,
  transformVector,
} from '../../geometry/matrix';
import { getBaseDesign } from './command';
import { rewriteSiblingLists, type Container } from './siblings';

/** An insertion index in a container's sibling list, counted before any node is removed from it. */
export interface TreePosition extends Container {
  index: number;
}

/** Creates the group `groupId` at the index of the frontmost node. No node moves on the page. */
export function groupNodes(
  draft: Draft<Design>,
  nodeIds: readonly NodeId[],
  groupId: NodeId,
): void {
  const design = getBaseDesign(draft);
  const childIds = sortInPaintOrder(design, nodeIds);
  const frontmostId = childIds.at(-1);
  if (frontmostId === undefined) return;
  const groupedIds = new Set(childIds);
  rewriteSiblingLists(draft, design, (siblingIds) =>
    siblingIds.map((id) => (id === frontmostId ? groupId : id)).filter((id) => !groupedIds.has(id)),
  );
  rebaseTransforms(draft, childIds, getParent(design, frontmostId)?.id ?? null);
  draft.nodes[groupId] = { ...NODE_DEFAULTS, type: 'group', id: groupId, childIds };
}

/** Replaces each group among the nodes with its children, and returns the resulting ids. */
export function ungroupNodes(draft: Draft<Design>, nodeIds: readonly NodeId[]): NodeId[] {
  const design = getBaseDesign(draft);
  const groups = nodeIds.map((id) => getNode(design, id)).filter((node) => node.type === 'group');
  const childIdsByGroupId = new Map(groups.map(({ id, childIds }) => [id, childIds]));
  const expandGroups = (ids: readonly NodeId[]) =>
    ids.flatMap((id) => childIdsByGroupId.get(id) ?? id);
  rewriteSiblingLists(draft, design, expandGroups);
  for (const group of groups) {
    for (const childId of group.childIds) {
      Object.assign(getNode(draft, childId), getInheritedFields(getNode(design, childId), group));
    }
    delete draft.nodes[group.id];
  }
  return expandGroups(nodeIds);
}

/** Moves the nodes to `target` in the layer tree. No node moves on the page. */
export function reparentNodes(
  draft: Draft<Design>,
  nodeIds: readonly NodeId[],
  target: TreePosition,
): void {
  const design = getBaseDesign(draft);
  const movedIds = new Set(sortInPaintOrder(design, nodeIds));
  const omitMovedIds = (ids: NodeId[]) => ids.filter((id) => !movedIds.has(id));
  rewriteSiblingLists(draft, design, (siblingIds, { pageId, groupId }) => {
    if (pageId !== target.pageId || groupId !== target.groupId) return omitMovedIds(siblingIds);
    return [
      ...omitMovedIds(siblingIds.slice(0, target.index)),
      ...movedIds,
      ...omitMovedIds(siblingIds.slice(target.index)),
    ];
  });
  rebaseTransforms(draft, nodeIds, target.groupId);
}

/** Expresses the transform of each node in the local space of `parentId`, or of the page. */
function rebaseTransforms(
  draft: Draft<Design>,
  nodeIds: readonly NodeId[],
  parentId: NodeId | null,
): void {
  const design = getBaseDesign(draft);
  const pageToParent = parentId ? invertMatrix(getPageMatrix(design, parentId)) : IDENTITY_MATRIX;
  for (const nodeId of nodeIds) {
    if ((getParent(design, nodeId)?.id ?? null) === parentId) continue;
    const matrix = multiplyMatrices(pageToParent, getParentMatrix(design, nodeId));
    getNode(draft, nodeId).transform = transformNode(
      getNode(design, nodeId),
      matrix,
    ).node.transform;
  }
}

/** Returns the fields that keep a child looking as it did inside `group`, as far as they can. */
function getInheritedFields(child: DesignNode, group: GroupNode): Partial<DesignNode> {
  return {
    transform: transformNode(child, convertToMatrix(group.transform)).node.transform,
    opacity: child.opacity * group.opacity,
    blendMode: child.blendMode === 'normal' ? group.blendMode : child.blendMode,
    shadow: child.shadow ?? (group.shadow && convertShadowToChildSpace(group.shadow, child)),
    locked: child.locked || group.locked,
    hidden: child.hidden || group.hidden,
  };
}

function convertShadowToChildSpace(shadow: Shadow, child: DesignNode): Shadow {
  const groupToChild = invertMatrix(convertToMatrix(child.transform));
  const { x, y } = transformVector({ x: shadow.offsetX, y: shadow.offsetY }, groupToChild);
  return { ...shadow, offsetX: x, offsetY: y };
}
