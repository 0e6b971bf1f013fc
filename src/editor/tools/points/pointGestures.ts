import { type PathNode } from '../../../document/node';
import { containsPoint, getPointsBounds } from '../../../geometry/bounds';
import { type Subpath } from '../../../geometry/path';
import { addPoints, subtractPoints, type Point } from '../../../geometry/point';
import { type Editor } from '../../editor';
import { setPageSubpaths } from '../../path/pageSubpaths';
import {
  getPointKey,
  listPathPoints,
  moveHandle,
  movePoints,
  type HandleSide,
  type PointIndex,
} from '../../path/pointEditing';
import { Snapper } from '../../snapping/Snapper';
import { formatLengths } from '../overlay';
import { type Drag } from '../tool';
import { type PointSelection } from './PointSelection';
import { createSelectedPointsOverlay } from './pointsOverlay';

/** With more targets than this, every position would snap. */
const MAX_SNAP_POINT_COUNT = 24;

/** A path point, or one of its handles when `side` is set. */
export interface DragTarget {
  index: PointIndex;
  point: Point;
  side?: HandleSide;
}

/** Moves a handle, or all selected points together with the one under the finger. */
export function startPointDrag(
  editor: Editor,
  pointSelection: PointSelection,
  node: PathNode,
  target: DragTarget,
  pressPoint: Point,
): Drag {
  const { document } = editor;
  const { subpaths, indexes } = pointSelection;
  const movedKeys = new Set(target.side ? [] : indexes.map(getPointKey));
  const fixedPoints = pointSelection.pointsInView
    .filter(({ index }) => !movedKeys.has(getPointKey(index)))
    .map(({ point }) => point);
  const extraPoints = fixedPoints.length > MAX_SNAP_POINT_COUNT ? [] : fixedPoints;
  const snapper = new Snapper(editor, { excludedIds: [node.id], extraPoints });
  const transaction = document.beginTransaction(target.side ? 'Move handle' : 'Move points', [
    node.id,
  ]);
  const moveTarget = (position: Point): Subpath[] =>
    target.side
      ? moveHandle(subpaths, target.index, target.side, position)
      : movePoints(subpaths, indexes, subtractPoints(position, target.point));

  return {
    update(event) {
      const position = snapper.snapPoint(
        addPoints(target.point, subtractPoints(event.point, pressPoint)),
        event,
      );
      const movedSubpaths = moveTarget(position);
      transaction.update((draft) => setPageSubpaths(draft, node, movedSubpaths));
      return [
        ...snapper.snapLines,
        ...createSelectedPointsOverlay(movedSubpaths, indexes),
        {
          kind: 'badge',
          point: event.point,
          text: formatLengths([position.x, position.y], ', ', document.design),
        },
      ];
    },
    commit: transaction.commit,
    cancel: transaction.abort,
  };
}

export function startPointMarquee(pointSelection: PointSelection, startPoint: Point): Drag {
  let bounds = getPointsBounds([startPoint]);
  return {
    update({ point }) {
      bounds = getPointsBounds([startPoint, point]);
      return [{ kind: 'marquee', bounds }];
    },
    commit() {
      const selectedKeys = new Set(pointSelection.indexes.map(getPointKey));
      const entries = listPathPoints(pointSelection.subpaths).filter(
        ({ index, point }) => selectedKeys.has(getPointKey(index)) || containsPoint(bounds, point),
      );
      pointSelection.selectPoints(entries.map(({ index }) => index));
    },
  };
}
