import { type Design } from './design';
import { type NodeId, type NodeRecord } from './node';
import { getRootId, getSubtreeNodes } from './tree';

/**
 * Returns `design` without the root nodes that contain none of `nodeIds`. Editing the result costs
 * the same however many other nodes the design has.
 */
export function extractSubdesign(design: Design, nodeIds: readonly NodeId[]): Design {
  const rootIds = new Set(nodeIds.map((nodeId) => getRootId(design, nodeId)));
  const nodes: NodeRecord = {};
  for (const node of getSubtreeNodes(design, [...rootIds])) nodes[node.id] = node;
  const pages = design.pages.map((page) => ({
    ...page,
    rootLayerIds: page.rootLayerIds.filter((nodeId) => rootIds.has(nodeId)),
  }));
  return { ...design, pages, nodes };
}
