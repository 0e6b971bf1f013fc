import { createTranslation } from '../../geometry/matrix';
import {
  createCornerPoint,
  transformPathPoint,
  type PathPoint,
  type PathPointKind,
  type Subpath,
} from '../../geometry/path';
import {
  addPoints,
  getDistance,
  scalePoint,
  subtractPoints,
  type Point,
} from '../../geometry/point';

/** The length of a new handle, as a fraction of the distance to the neighboring point. */
const HANDLE_LENGTH_RATIO = 1 / 3;

export const HANDLE_SIDES = ['inHandle', 'outHandle'] as const;
export type HandleSide = (typeof HANDLE_SIDES)[number];

export interface PointIndex {
  subpathIndex: number;
  pointIndex: number;
}

export interface IndexedPoint {
  index: PointIndex;
  point: PathPoint;
}

export function getPathPoint(
  subpaths: readonly Subpath[],
  index: PointIndex,
): PathPoint | undefined {
  return subpaths[index.subpathIndex]?.points[index.pointIndex];
}

export function listPathPoints(subpaths: readonly Subpath[]): IndexedPoint[] {
  return subpaths.flatMap(({ points }, subpathIndex) =>
    points.map((point, pointIndex) => ({ index: { subpathIndex, pointIndex }, point })),
  );
}

/** Returns a value that is equal for equal indexes, for use in a set. */
export function getPointKey({ subpathIndex, pointIndex }: PointIndex): string {
  return `${subpathIndex}:${pointIndex}`;
}

export function movePoints(
  subpaths: readonly Subpath[],
  indexes: readonly PointIndex[],
  offset: Point,
): Subpath[] {
  const translation = createTranslation(offset);
  return mapPoints(subpaths, indexes, (point) => transformPathPoint(point, translation));
}

/** The opposite handle follows as far as the point's kind requires. */
export function moveHandle(
  subpaths: readonly Subpath[],
  index: PointIndex,
  side: HandleSide,
  position: Point,
): Subpath[] {
  return mapPoints(subpaths, [index], (point) => {
    const oppositeSide = side === 'inHandle' ? 'outHandle' : 'inHandle';
    const oppositeHandle = point[oppositeSide];
    const length = getDistance(point, position);
    if (point.kind === 'corner' || !oppositeHandle || length === 0)
      return { ...point, [side]: position };
    const oppositeLength = point.kind === 'symmetric' ? length : getDistance(point, oppositeHandle);
    const oppositeOffset = scalePoint(subtractPoints(point, position), oppositeLength / length);
    return { ...point, [side]: position, [oppositeSide]: addPoints(point, oppositeOffset) };
  });
}

/** A corner keeps its handles. The other kinds get two collinear handles. */
export function setPointKind(
  subpaths: readonly Subpath[],
  indexes: readonly PointIndex[],
  kind: PathPointKind,
): Subpath[] {
  return mapPoints(subpaths, indexes, (point, previousPoint, nextPoint) => {
    if (kind === 'corner') return { ...point, kind };
    const getHandleOffset = (handle: Point | null, neighbor: Point) =>
      handle
        ? subtractPoints(handle, point)
        : scalePoint(subtractPoints(neighbor, point), HANDLE_LENGTH_RATIO);
    const inOffset = getHandleOffset(point.inHandle, previousPoint);
    const outOffset = getHandleOffset(point.outHandle, nextPoint);
    const radians = Math.atan2(outOffset.y - inOffset.y, outOffset.x - inOffset.x);
    const getHandle = (length: number) =>
      addPoints(point, { x: length * Math.cos(radians), y: length * Math.sin(radians) });
    const inLength = Math.hypot(inOffset.x, inOffset.y);
    const outLength = Math.hypot(outOffset.x, outOffset.y);
    // An end point has no neighbor on one side, so that handle takes the other one's length.
    const sharedLength =
      inLength > 0 && outLength > 0 ? (inLength + outLength) / 2 : inLength + outLength;
    return {
      ...point,
      kind,
      inHandle: getHandle(-(kind === 'smooth' && inLength > 0 ? inLength : sharedLength)),
      outHandle: getHandle(kind === 'smooth' && outLength > 0 ? outLength : sharedLength),
    };
  });
}

export function removeHandles(
  subpaths: readonly Subpath[],
  indexes: readonly PointIndex[],
): Subpath[] {
  return mapPoints(subpaths, indexes, createCornerPoint);
}

/** A subpath that is left with fewer than two points is deleted too. */
export function deletePoints(
  subpaths: readonly Subpath[],
  indexes: readonly PointIndex[],
): Subpath[] {
  const deletedKeys = new Set(indexes.map(getPointKey));
  return subpaths
    .map(({ closed, points }, subpathIndex) => ({
      closed,
      points: points.filter(
        (_point, pointIndex) => !deletedKeys.has(getPointKey({ subpathIndex, pointIndex })),
      ),
    }))
    .filter(({ points }) => points.length > 1);
}

/** At the end of an open subpath, a point is its own neighbor. */
function mapPoints(
  subpaths: readonly Subpath[],
  indexes: readonly PointIndex[],
  mapPoint: (point: PathPoint, previousPoint: PathPoint, nextPoint: PathPoint) => PathPoint,
): Subpath[] {
  const result = subpaths.map(({ closed, points }) => ({ closed, points: [...points] }));
  for (const { subpathIndex, pointIndex } of indexes) {
    const source = subpaths[subpathIndex];
    const target = result[subpathIndex];
    const point = source?.points[pointIndex];
    if (!source || !target || !point) continue;
    const { closed, points } = source;
    const getNeighbor = (index: number) =>
      (closed ? points.at(index % points.length) : points[index]) ?? point;
    target.points[pointIndex] = mapPoint(
      point,
      getNeighbor(pointIndex - 1),
      getNeighbor(pointIndex + 1),
    );
  }
  return result;
}
