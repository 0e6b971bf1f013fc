import { type NodeId } from '../../document/node';
import { clampNumber } from '../../geometry/scalar';
import { type LayerRow } from './layerRows';

/** The pointer drops into a group within this distance of the center of its row, in rows. */
const GROUP_DROP_DISTANCE = 0.25;

export interface DragPosition {
  /** The pointer's distance from the top of the first row, in rows. */
  rowOffset: number;
  /** Selects among the depths that are possible below the last child of a group. */
  depth: number;
}

export interface LayerDrop {
  /** The row of the receiving group, or null for the page. */
  parent: LayerRow | null;
  /** The insertion index among the children of `parent`, back to front. */
  siblingIndex: number;
  /** A line at the top edge of the row at `rowIndex`, or an outline around that row. */
  indicator: { type: 'line' | 'outline'; rowIndex: number; depth: number };
}

/** Returns null where the drop would put a dragged group inside itself. */
export function resolveLayerDrop(
  rows: readonly LayerRow[],
  draggedIds: ReadonlySet<NodeId>,
  position: DragPosition,
): LayerDrop | null {
  const drop = resolveGroupDrop(rows, position) ?? resolveGapDrop(rows, position);
  return isRowWithin(drop.parent, draggedIds) ? null : drop;
}

/** Returns whether the row's node or one of its ancestors is in `nodeIds`. */
export function isRowWithin(row: LayerRow | null, nodeIds: ReadonlySet<NodeId>): boolean {
  return row !== null && (nodeIds.has(row.node.id) || isRowWithin(row.parent, nodeIds));
}

function resolveGroupDrop(
  rows: readonly LayerRow[],
  { rowOffset }: DragPosition,
): LayerDrop | null {
  const rowIndex = Math.floor(rowOffset);
  const row = rows[rowIndex];
  const centerDistance = Math.abs(rowOffset - (rowIndex + 0.5));
  if (row?.node.type !== 'group' || centerDistance > GROUP_DROP_DISTANCE) return null;
  return {
    parent: row,
    siblingIndex: row.node.childIds.length,
    indicator: { type: 'outline', rowIndex, depth: row.depth },
  };
}

function resolveGapDrop(rows: readonly LayerRow[], position: DragPosition): LayerDrop {
  const rowIndex = clampNumber(Math.round(position.rowOffset), 0, rows.length);
  const rowBelow = rows[rowIndex];
  const maxDepth = Math.max(position.depth, rowBelow?.depth ?? 0);
  let rowAbove = rows[rowIndex - 1];
  while (rowAbove?.parent && rowAbove.depth > maxDepth) rowAbove = rowAbove.parent;

  // Above the frontmost child of a page or group, the only adjacent sibling is the row below.
  const isFrontmost = !rowAbove || rowBelow?.parent === rowAbove;
  const sibling = isFrontmost ? rowBelow : rowAbove;
  return {
    parent: sibling?.parent ?? null,
    siblingIndex: (sibling?.siblingIndex ?? 0) + (isFrontmost ? 1 : 0),
    indicator: { type: 'line', rowIndex, depth: sibling?.depth ?? 0 },
  };
}
