import { Bezier } from 'bezier-js';

import { containsPoint, expandBounds, getPointsBounds } from '../../geometry/bounds';
import { splitCubic, type Cubic } from '../../geometry/cubic';
import {
  createCornerPoint,
  createSegment,
  getSegments,
  type PathPoint,
  type Segment,
  type Subpath,
} from '../../geometry/path';
import { getDistance, type Point } from '../../geometry/point';
import { type PointIndex } from './pointEditing';

const COINCIDENT_DISTANCE_PX = 1e-3;

/** A position on the segment that starts at a point, with the curve parameter `t` from 0 to 1. */
export interface SegmentPosition extends PointIndex {
  t: number;
}

export function findNearestSegmentPosition(
  subpaths: readonly Subpath[],
  point: Point,
  tolerance: number,
): SegmentPosition | null {
  let nearestPosition: SegmentPosition | null = null;
  let nearestDistance = tolerance;
  subpaths.forEach((subpath, subpathIndex) => {
    getSegments(subpath).forEach((segment, pointIndex) => {
      const controlPoints = getControlPoints(segment);
      if (!containsPoint(expandBounds(getPointsBounds(controlPoints), tolerance), point)) return;
      const projection = new Bezier(controlPoints).project(point);
      const distance = getDistance(projection, point);
      if (distance > nearestDistance) return;
      nearestDistance = distance;
      nearestPosition = { subpathIndex, pointIndex, t: projection.t ?? 0 };
    });
  });
  return nearestPosition;
}

/** Inserts a point after `pointIndex` without changing the curve. */
export function splitSegment(
  subpaths: readonly Subpath[],
  { subpathIndex, pointIndex, t }: SegmentPosition,
): Subpath[] {
  return mapSubpath(subpaths, subpathIndex, (subpath) => {
    const points = [...subpath.points];
    const endIndex = (pointIndex + 1) % points.length;
    const startPoint = points[pointIndex];
    const endPoint = points[endIndex];
    if (!startPoint || !endPoint) return subpath;
    const [newStartPoint, middlePoint, newEndPoint] = splitBetweenPoints(startPoint, endPoint, t);
    points[pointIndex] = newStartPoint;
    points[endIndex] =
      endIndex === pointIndex ? { ...newStartPoint, inHandle: newEndPoint.inHandle } : newEndPoint;
    points.splice(pointIndex + 1, 0, middlePoint);
    return { ...subpath, points };
  });
}

/** Cuts the subpath at the point, which becomes both of its ends. The curve stays as it is. */
export function openSubpath(
  subpaths: readonly Subpath[],
  { subpathIndex, pointIndex }: PointIndex,
): Subpath[] {
  return mapSubpath(subpaths, subpathIndex, (subpath) => {
    const { points } = subpath;
    const cutPoint = points[pointIndex];
    if (!cutPoint) return subpath;
    return {
      closed: false,
      points: [
        { ...cutPoint, inHandle: null, kind: 'corner' },
        ...points.slice(pointIndex + 1),
        ...points.slice(0, pointIndex),
        { ...cutPoint, outHandle: null, kind: 'corner' },
      ],
    };
  });
}

/** Joins the ends with a segment, or merges them when they coincide. */
export function closeSubpath(subpaths: readonly Subpath[], subpathIndex: number): Subpath[] {
  return mapSubpath(subpaths, subpathIndex, ({ points }) => {
    const [firstPoint, ...middlePoints] = points;
    const lastPoint = middlePoints.pop();
    if (!firstPoint || !lastPoint || getDistance(firstPoint, lastPoint) > COINCIDENT_DISTANCE_PX) {
      return { closed: true, points };
    }
    return {
      closed: true,
      points: [{ ...firstPoint, inHandle: lastPoint.inHandle, kind: 'corner' }, ...middlePoints],
    };
  });
}

export function reversePoints(points: readonly PathPoint[]): PathPoint[] {
  return points
    .map((point) => ({ ...point, inHandle: point.outHandle, outHandle: point.inHandle }))
    .reverse();
}

export function mapSubpath(
  subpaths: readonly Subpath[],
  subpathIndex: number,
  updateSubpath: (subpath: Subpath) => Subpath,
): Subpath[] {
  return subpaths.map((subpath, index) =>
    index === subpathIndex ? updateSubpath(subpath) : subpath,
  );
}

function splitBetweenPoints(
  start: PathPoint,
  end: PathPoint,
  t: number,
): [PathPoint, PathPoint, PathPoint] {
  const segment = createSegment(start, end);
  const [left, right] = splitCubic(getControlPoints(segment), t);
  const middle = createCornerPoint(right[0]);
  if (segment.isStraight) return [start, middle, end];
  // One handle of each end gets shorter, so a symmetric end becomes smooth.
  const getEndKind = ({ kind }: PathPoint) => (kind === 'symmetric' ? 'smooth' : kind);
  return [
    { ...start, outHandle: start.outHandle && left[1], kind: getEndKind(start) },
    { ...middle, inHandle: left[2], outHandle: right[1], kind: 'smooth' },
    { ...end, inHandle: end.inHandle && right[2], kind: getEndKind(end) },
  ];
}

/** Returns copies, because bezier-js writes to the points that it is given. */
function getControlPoints({ start, startControl, endControl, end }: Segment): Cubic {
  const copyPoint = ({ x, y }: Point) => ({ x, y });
  return [copyPoint(start), copyPoint(startControl), copyPoint(endControl), copyPoint(end)];
}
