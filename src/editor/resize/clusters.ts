import { type LeafNode } from '../../document/node';
import { getLeafNodes, getPageMatrix } from '../../document/tree';
import { uniteBounds, type Bounds } from '../../geometry/bounds';
import { transformSubpaths, type Subpath } from '../../geometry/path';
import { getSubpathsBounds } from '../../geometry/pathBounds';
import { clampNumber } from '../../geometry/scalar';
import { getGlyphRunOutline } from '../../text/glyphOutlines';
import { findRoot, uniteSets } from '../../trace/regions/unionFind';
import { getCrossAxis, getInterval, type Growth, type Interval } from './growth';
import { createPart, type LayoutContext, type Part } from './parts';
import { getPageOutline } from './reshapeNode';

/** Overlap is tested on a grid, so that the cost grows with the number of parts, not of pairs. */
const CELLS_PER_SIDE = 128;
const NO_OWNER = -1;

/** Parts that overlap or touch, directly or through each other. */
export interface Cluster {
  parts: Part[];
  bounds: Bounds;
}

export function findClusters(parts: readonly Part[], context: LayoutContext): Cluster[] {
  const parents = Int32Array.from(parts.keys());
  const cellOwners = new Int32Array(CELLS_PER_SIDE ** 2).fill(NO_OWNER);
  parts.forEach((part, index) => {
    for (const bounds of getShapeBounds(part, context)) {
      visitCells(bounds, context.growth, (cellIndex) => {
        const owner = cellOwners[cellIndex] ?? NO_OWNER;
        if (owner !== NO_OWNER && owner !== index) uniteSets(parents, owner, index);
        cellOwners[cellIndex] = index;
      });
    }
  });
  const partLists = parts.map((): Part[] => []);
  parts.forEach((part, index) => partLists[findRoot(parents, index)]?.push(part));
  return partLists
    .filter((members) => members.length > 0)
    .map((members) => ({
      parts: members,
      bounds: uniteBounds(members.map(({ bounds }) => bounds)),
    }));
}

/** Returns the bounds of each leaf and subpath, because scattered artwork has mostly empty bounds. */
function getShapeBounds({ node }: Part, context: LayoutContext): Bounds[] {
  return getLeafNodes(context.design, [node.id]).flatMap((leaf) => {
    const subpaths = getScatteredSubpaths(leaf, context);
    return (
      subpaths?.map((subpath) => getSubpathsBounds([subpath])) ?? createPart(leaf, context).bounds
    );
  });
}

/** Returns the page-space subpaths of a compound path or of curved text, and otherwise null. */
function getScatteredSubpaths(
  leaf: LeafNode,
  { design, textEngine }: LayoutContext,
): Subpath[] | null {
  if (leaf.type === 'path' && leaf.subpaths.length > 1) return getPageOutline(design, leaf);
  if (leaf.type !== 'text' || leaf.curveAngle === 0) return null;
  const outlines = textEngine.layoutText(leaf).runs.flatMap(getGlyphRunOutline);
  return transformSubpaths(outlines, getPageMatrix(design, leaf.id));
}

function visitCells(bounds: Bounds, growth: Growth, visitCell: (cellIndex: number) => void): void {
  const rows = getCellRange(getInterval(bounds, growth.axis), growth.length);
  const columns = getCellRange(getInterval(bounds, getCrossAxis(growth.axis)), growth.crossLength);
  for (let row = rows.first; row <= rows.last; row += 1) {
    for (let column = columns.first; column <= columns.last; column += 1) {
      visitCell(row * CELLS_PER_SIDE + column);
    }
  }
}

function getCellRange({ start, end }: Interval, pageLength: number) {
  const getIndex = (position: number) =>
    clampNumber(Math.floor((position / pageLength) * CELLS_PER_SIDE), 0, CELLS_PER_SIDE - 1);
  return { first: getIndex(start), last: getIndex(end) };
}
