import { type NodeId } from '../../document/node';
import { NODE_DEFAULTS } from '../../document/nodeData';
import { containsBounds } from '../../geometry/bounds';
import { type Subpath } from '../../geometry/path';
import { getSubpathsBounds } from '../../geometry/pathBounds';
import { measurePathProximity } from '../../geometry/pathDistance';
import { getNodeGeometry } from '../../render/nodeGeometry';
import { getPathPaintBounds } from '../../render/pathItems';
import { ungroupNodes } from '../commands/grouping';
import { replaceNode } from '../commands/nodes';
import { type Editor } from '../editor';
import { createGroupData, createPathData } from './pathNodeData';

const CONTAINMENT_PRECISION_PX = 1;

/**
 * Splits the selected path into one path for each separate shape, with that shape's holes. A path
 * that is a single shape splits into its subpaths.
 */
export function breakApartSelection({ document, selection, generateId }: Editor): void {
  const node = selection.firstUnlockedNode;
  if (node?.type !== 'path') return;
  const { subpaths, fillRule } = getNodeGeometry(node);
  const shapes = groupNestedSubpaths(subpaths);
  const parts = shapes.length > 1 ? shapes : subpaths.map((subpath) => [subpath]);
  const partStyle = { ...node, ...NODE_DEFAULTS };
  const children = parts.map((partSubpaths) =>
    createPathData(partStyle, { subpaths: partSubpaths, fillRule }, getPathPaintBounds(node)),
  );

  let partIds: NodeId[] = [];
  const isAccepted = document.runTransaction(
    'Break apart',
    (draft) => replaceNode(draft, node.id, createGroupData(node, children), generateId),
    (draft) => {
      partIds = ungroupNodes(draft, [node.id]);
    },
  );
  if (isAccepted) selection.selectNodes(partIds);
}

/** Groups each outermost subpath with the subpaths inside it. */
function groupNestedSubpaths(subpaths: readonly Subpath[]): Subpath[][] {
  const entries = subpaths.map((subpath) => ({
    subpath,
    bounds: getSubpathsBounds([subpath]),
    members: [subpath],
  }));
  // Swept from left to right, a subpath comes after any subpath that encloses it.
  const sortedEntries = [...entries].sort(
    (first, second) => first.bounds.x - second.bounds.x || second.bounds.width - first.bounds.width,
  );
  const outerEntries = new Set(entries);
  let candidates: typeof entries = [];
  for (const entry of sortedEntries) {
    candidates = candidates.filter(({ bounds }) => bounds.x + bounds.width >= entry.bounds.x);
    const container = candidates.find(
      ({ subpath, bounds }) =>
        containsBounds(bounds, entry.bounds) && enclosesSubpath(subpath, entry.subpath),
    );
    if (container) {
      container.members.push(entry.subpath);
      outerEntries.delete(entry);
    } else {
      candidates.push(entry);
    }
  }
  return [...outerEntries].map(({ members }) => members);
}

function enclosesSubpath(outer: Subpath, { points: [firstPoint] }: Subpath): boolean {
  if (!outer.closed || !firstPoint) return false;
  return measurePathProximity(
    { subpaths: [outer], fillRule: 'nonzero' },
    firstPoint,
    CONTAINMENT_PRECISION_PX,
  ).isInside;
}
