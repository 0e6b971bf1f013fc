import { splitCubic, type Cubic } from './cubic';
import { getSegments, type PathGeometry } from './path';
import { type Point } from './point';
import { clampNumber } from './scalar';

/** A curve counts as straight when its controls are within this fraction of `maxDistance`. */
const FLATNESS_RATIO = 0.02;
const MAX_SUBDIVISION_DEPTH = 16;

interface PathProximity {
  /** Whether a fill of the path covers the point. */
  isInside: boolean;
  /** The distance to the nearest segment. Above `maxDistance` it is only approximate. */
  distance: number;
}

export function measurePathProximity(
  { subpaths, fillRule }: PathGeometry,
  point: Point,
  maxDistance: number,
): PathProximity {
  let windingNumber = 0;
  let distance = Infinity;
  const visitCubic = (cubic: Cubic, depth: number) => {
    if (depth < MAX_SUBDIVISION_DEPTH && needsSubdivision(cubic, point, maxDistance)) {
      for (const half of splitCubic(cubic, 0.5)) visitCubic(half, depth + 1);
      return;
    }
    windingNumber += getCrossingDirection(point, cubic[0], cubic[3]);
    distance = Math.min(distance, getLineDistance(point, cubic[0], cubic[3]));
  };
  for (const subpath of subpaths) {
    for (const { start, startControl, endControl, end } of getSegments(subpath)) {
      visitCubic([start, startControl, endControl, end], 0);
    }
    // A fill closes an open subpath with a straight line.
    const firstPoint = subpath.points[0];
    const lastPoint = subpath.points.at(-1);
    if (!subpath.closed && firstPoint && lastPoint) {
      windingNumber += getCrossingDirection(point, lastPoint, firstPoint);
    }
  }
  const isInside = fillRule === 'evenodd' ? windingNumber % 2 !== 0 : windingNumber !== 0;
  return { isInside, distance };
}

/** A curve that is flat, or far from `point`, gives the same result as its chord. */
function needsSubdivision([p0, p1, p2, p3]: Cubic, point: Point, maxDistance: number): boolean {
  const isNearOnAxis = (axis: 'x' | 'y') =>
    point[axis] >= Math.min(p0[axis], p1[axis], p2[axis], p3[axis]) - maxDistance &&
    point[axis] <= Math.max(p0[axis], p1[axis], p2[axis], p3[axis]) + maxDistance;
  if (!isNearOnAxis('x') || !isNearOnAxis('y')) return false;
  const deviation = Math.max(getLineDistance(p1, p0, p3), getLineDistance(p2, p0, p3));
  return deviation > maxDistance * FLATNESS_RATIO;
}

/** Returns 1 or -1 when the line crosses the ray from `point` to the right, and otherwise 0. */
function getCrossingDirection(point: Point, start: Point, end: Point): number {
  if (start.y <= point.y === end.y <= point.y) return 0;
  const crossingX = start.x + ((point.y - start.y) / (end.y - start.y)) * (end.x - start.x);
  return crossingX > point.x ? Math.sign(end.y - start.y) : 0;
}

function getLineDistance(point: Point, start: Point, end: Point): number {
  const lineX = end.x - start.x;
  const lineY = end.y - start.y;
  const offsetX = point.x - start.x;
  const offsetY = point.y - start.y;
  const squaredLength = lineX * lineX + lineY * lineY;
  const ratio =
    squaredLength === 0
      ? 0
      : clampNumber((offsetX * lineX + offsetY * lineY) / squaredLength, 0, 1);
  return Math.hypot(offsetX - ratio * lineX, offsetY - ratio * lineY);
}
