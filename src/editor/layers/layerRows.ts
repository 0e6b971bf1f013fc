import { getPage, type Design, type PageId } from '../../document/design';
import { type DesignNode, type NodeId } from '../../document/node';
import { getNode } from '../../document/tree';

export interface LayerRow {
  node: DesignNode;
  /** The row of the containing group, or null for a root node. */
  parent: LayerRow | null;
  depth: number;
  /** The index in the back-to-front list of siblings. */
  siblingIndex: number;
  isExpanded: boolean;
  /** Includes a lock inherited from a group. */
  isLocked: boolean;
  /** Includes hiding inherited from a group. */
  isHidden: boolean;
}

/** Returns a page's rows front to back, each expanded group followed by its children. */
export function flattenLayers(
  design: Design,
  pageId: PageId,
  expandedGroupIds: ReadonlySet<NodeId>,
): LayerRow[] {
  const rows: LayerRow[] = [];
  const appendRows = (siblingIds: readonly NodeId[], parent: LayerRow | null) => {
    [...siblingIds].reverse().forEach((nodeId, reversedIndex) => {
      const node = getNode(design, nodeId);
      const row: LayerRow = {
        node,
        parent,
        depth: parent ? parent.depth + 1 : 0,
        siblingIndex: siblingIds.length - 1 - reversedIndex,
        isExpanded: node.type === 'group' && expandedGroupIds.has(nodeId),
        isLocked: node.locked || (parent?.isLocked ?? false),
        isHidden: node.hidden || (parent?.isHidden ?? false),
      };
      rows.push(row);
      if (node.type === 'group' && row.isExpanded) appendRows(node.childIds, row);
    });
  };
  appendRows(getPage(design, pageId).rootLayerIds, null);
  return rows;
}
