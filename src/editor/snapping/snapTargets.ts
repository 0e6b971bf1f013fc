import { getPage } from '../../document/design';
import { getPageRect } from '../../document/pageSize';
import { type Bounds } from '../../geometry/bounds';
import { type Axis, type Point } from '../../geometry/point';
import { getPageBounds } from '../../render/nodeBounds';
import { type Editor } from '../editor';
import { getTopLevelNodeIds } from '../input/hitTest';

/** Page-space coordinates on each axis, in ascending order. */
export type SnapTargets = Record<Axis, Float64Array>;

export interface SnapTargetOptions {
  /** The nodes or the guide being dragged, which must not snap to themselves. */
  excludedIds?: readonly string[];
  /** Further targets, such as the other points of a path. */
  extraPoints?: readonly Point[];
}

/**
 * `pageTargets` has the guides and the page's edges and center. `allTargets` adds the edges and
 * centers of the visible nodes.
 */
export function collectSnapTargets(
  editor: Editor,
  { excludedIds = [], extraPoints = [] }: SnapTargetOptions,
): { pageTargets: SnapTargets; allTargets: SnapTargets } {
  const { design } = editor.document;
  const excludedIdSet = new Set(excludedIds);
  const xTargets: number[] = [];
  const yTargets: number[] = [];
  const addBounds = ({ x, y, width, height }: Bounds) => {
    xTargets.push(x, x + width / 2, x + width);
    yTargets.push(y, y + height / 2, y + height);
  };
  const sortTargets = () => ({
    x: new Float64Array(xTargets).sort(),
    y: new Float64Array(yTargets).sort(),
  });

  addBounds(getPageRect(design));
  for (const { id, axis, position } of getPage(design, editor.selection.pageId).guides) {
    if (!excludedIdSet.has(id)) (axis === 'v' ? xTargets : yTargets).push(position);
  }
  const pageTargets = sortTargets();

  for (const { x, y } of extraPoints) addBounds({ x, y, width: 0, height: 0 });
  for (const id of getTopLevelNodeIds(editor)) {
    if (!excludedIdSet.has(id)) addBounds(getPageBounds(design, id, editor.resources.textEngine));
  }
  return { pageTargets, allTargets: sortTargets() };
}

/** Returns the entry of `sortedTargets` that is nearest to `position`, by binary search. */
export function findNearestTarget(sortedTargets: Float64Array, position: number): number {
  let lowIndex = 0;
  let highIndex = sortedTargets.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((sortedTargets[middleIndex] ?? Infinity) < position) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  const lowerTarget = sortedTargets[lowIndex - 1] ?? -Infinity;
  const upperTarget = sortedTargets[lowIndex] ?? Infinity;
  return position - lowerTarget <= upperTarget - position ? lowerTarget : upperTarget;
}
