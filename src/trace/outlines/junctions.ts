import { type Task } from '../task';
import { getDirection, getPoint, type EdgePoint } from './edgePoint';

const POINTS_PER_CHUNK = 4096;
const MIN_EDGE_POINT_COUNT = 6;
/** The last point before a junction mixes three colors, so the edge is extended from this far. */
const ANCHOR_OFFSET = 1;
const EXTENSION_PX = 2;

/** Ends each sharp edge that passes beneath a later layer with a corner just inside it, in place. */
export function* markJunctions(points: EdgePoint[]): Task<void> {
  let wasHidden = getPoint(points, -1).kind === 'hidden';
  for (let index = 0; index < points.length; index++) {
    const isHidden = points[index]?.kind === 'hidden';
    if (isHidden && !wasHidden) extendEdge(points, index - 1, -1);
    if (wasHidden && !isHidden) extendEdge(points, index, 1);
    wasHidden = isHidden;
    if (index % POINTS_PER_CHUNK === POINTS_PER_CHUNK - 1) yield;
  }
}

/** The edge ends at `endIndex`, and its other points follow in steps of `step`. */
function extendEdge(points: EdgePoint[], endIndex: number, step: 1 | -1): void {
  for (let offset = ANCHOR_OFFSET; offset < MIN_EDGE_POINT_COUNT; offset++) {
    if (getPoint(points, endIndex + offset * step).kind !== 'sharp') return;
  }
  const anchor = getPoint(points, endIndex + ANCHOR_OFFSET * step);
  const direction = getDirection(
    getPoint(points, endIndex + (MIN_EDGE_POINT_COUNT - 1) * step),
    anchor,
  );
  const end = getPoint(points, endIndex);
  end.x = anchor.x + EXTENSION_PX * direction.x;
  end.y = anchor.y + EXTENSION_PX * direction.y;
  end.kind = 'corner';
}
