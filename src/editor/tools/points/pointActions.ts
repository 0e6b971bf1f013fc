import { type NodeId } from '../../../document/node';
import { type PathPointKind } from '../../../geometry/path';
import { subtractPoints, type Point } from '../../../geometry/point';
import { type Editor } from '../../editor';
import { getPageSubpaths, setPageSubpaths } from '../../path/pageSubpaths';
import {
  deletePoints,
  getPathPoint,
  movePoints,
  removeHandles,
  setPointKind,
  type PointIndex,
} from '../../path/pointEditing';
import { closeSubpath, openSubpath } from '../../path/subpathEditing';
import { PointSelection } from './PointSelection';

const FIRST_POINT_INDEX: PointIndex = { subpathIndex: 0, pointIndex: 0 };

export function nudgeSelectedPoints(selection: PointSelection, offset: Point): void {
  selection.commitSubpaths(
    'Move points',
    movePoints(selection.subpaths, selection.indexes, offset),
  );
}

export function setSelectedPointKind(selection: PointSelection, kind: PathPointKind): void {
  selection.commitSubpaths('Point type', setPointKind(selection.subpaths, selection.indexes, kind));
}

export function removeSelectedHandles(selection: PointSelection): void {
  selection.commitSubpaths('Remove handles', removeHandles(selection.subpaths, selection.indexes));
}

export function deleteSelectedPoints(selection: PointSelection): void {
  selection.commitSubpaths(
    'Delete points',
    deletePoints(selection.subpaths, selection.indexes),
    [],
  );
}

/** Refers to the subpath of the first selected point, or to the first subpath without a selection. */
export function isSelectedSubpathClosed({ subpaths, indexes }: PointSelection): boolean {
  const [index = FIRST_POINT_INDEX] = indexes;
  return subpaths[index.subpathIndex]?.closed ?? false;
}

export function toggleSelectedSubpathClosed(selection: PointSelection): void {
  const { subpaths, indexes } = selection;
  const [index = FIRST_POINT_INDEX] = indexes;
  if (isSelectedSubpathClosed(selection)) {
    const cutIndex = { ...index, pointIndex: 0 };
    selection.commitSubpaths('Open path', openSubpath(subpaths, index), [cutIndex]);
  } else {
    selection.commitSubpaths('Close path', closeSubpath(subpaths, index.subpathIndex));
  }
}

/**
 * Moves the points together until the first has the coordinates in `position`. It takes `nodeId`
 * and `indexes` because a number field may commit its text after the selection has changed.
 */
export function setPointsPosition(
  { document }: Editor,
  nodeId: NodeId,
  indexes: readonly PointIndex[],
  position: Partial<Point>,
): void {
  const node = document.design.nodes[nodeId];
  if (node?.type !== 'path') return;
  const subpaths = getPageSubpaths(document.design, node);
  const point = indexes[0] && getPathPoint(subpaths, indexes[0]);
  if (!point) return;

  const offset = subtractPoints({ ...point, ...position }, point);
  document.runTransaction('Move points', (draft) =>
    setPageSubpaths(draft, node, movePoints(subpaths, indexes, offset)),
  );
}
