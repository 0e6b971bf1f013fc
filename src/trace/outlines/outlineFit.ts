import { type PathPoint, type Subpath } from '../../geometry/path';
import { type Point } from '../../geometry/point';
import { type Task } from '../task';
import { type CubicFit, type CurveRange } from './cubicFit';
import { getDirection, getPoint, type EdgePoint } from './edgePoint';
import { type FitSettings } from './fitSettings';
import { findLongestCurve, getTangent } from './longestCurve';
import { findStraightEdges, isStraight } from './straightEdges';

const POINTS_PER_CHUNK = 256;

/** Fits lines and cubics to a closed outline. */
export function* fitOutline(outline: readonly EdgePoint[], settings: FitSettings): Task<Subpath> {
  const firstCornerIndex = Math.max(0, outline.findIndex(isCorner));
  const points = outline.slice(firstCornerIndex).concat(outline.slice(0, firstCornerIndex));
  const firstPoint = getPoint(points, 0);
  const seamTangent = isCorner(firstPoint)
    ? null
    : getTangent(points, 0, Math.ceil(points.length / 8));
  const pathPoints = [createPathPoint(firstPoint)];
  let startIndex = 0;
  for (let endIndex = 1; endIndex <= points.length; endIndex++) {
    if (endIndex < points.length && points[endIndex]?.kind !== 'corner') continue;
    const section = { startIndex, endIndex, startTangent: seamTangent, endTangent: seamTangent };
    yield* appendSection(pathPoints, points, section, settings);
    if (crossesChunkBoundary(startIndex, endIndex)) yield;
    startIndex = endIndex;
  }
  return closeSubpath(pathPoints);
}

function isCorner({ kind }: EdgePoint): boolean {
  return kind === 'corner';
}

/** Appends the part between two corners: its straight edges, joined smoothly by curves. */
function* appendSection(
  pathPoints: PathPoint[],
  points: readonly EdgePoint[],
  section: CurveRange,
  settings: FitSettings,
): Task<void> {
  let { startIndex, startTangent } = section;
  const { endIndex, endTangent } = section;
  if (isStraight(points, startIndex, endIndex)) {
    pathPoints.push(createPathPoint(getPoint(points, endIndex)));
    return;
  }
  for (const edge of yield* findStraightEdges(points, startIndex, endIndex)) {
    const edgeEnd = getPoint(points, edge.endIndex);
    const direction = getDirection(getPoint(points, edge.startIndex), edgeEnd);
    const range = { startIndex, endIndex: edge.startIndex, startTangent, endTangent: direction };
    yield* appendCurves(pathPoints, points, range, settings);
    pathPoints.push(createPathPoint(edgeEnd));
    startIndex = edge.endIndex;
    startTangent = direction;
  }
  const lastRange = { startIndex, endIndex, startTangent, endTangent };
  yield* appendCurves(pathPoints, points, lastRange, settings);
}

function* appendCurves(
  pathPoints: PathPoint[],
  points: readonly EdgePoint[],
  { startIndex, endIndex, startTangent, endTangent }: CurveRange,
  settings: FitSettings,
): Task<void> {
  while (startIndex < endIndex) {
    const remainingRange = { startIndex, endIndex, startTangent, endTangent };
    const { range, fit } = findLongestCurve(points, remainingRange, settings);
    appendCubic(pathPoints, getPoint(points, range.endIndex), fit, startTangent !== null);
    if (crossesChunkBoundary(startIndex, range.endIndex)) yield;
    startIndex = range.endIndex;
    startTangent = range.endTangent;
  }
}

function crossesChunkBoundary(startIndex: number, endIndex: number): boolean {
  return Math.floor(endIndex / POINTS_PER_CHUNK) > Math.floor(startIndex / POINTS_PER_CHUNK);
}

function appendCubic(
  pathPoints: PathPoint[],
  end: Point,
  fit: CubicFit,
  isStartSmooth: boolean,
): void {
  const startPoint = pathPoints[pathPoints.length - 1];
  if (startPoint) {
    startPoint.outHandle = createHandle(startPoint, fit.startHandle);
    if (isStartSmooth) startPoint.kind = 'smooth';
  }
  const endPoint = createPathPoint(end);
  endPoint.inHandle = createHandle(endPoint, fit.endHandle);
  pathPoints.push(endPoint);
}

/** Merges the last point into the first, which it repeats. */
function closeSubpath(points: PathPoint[]): Subpath {
  const lastPoint = points.pop();
  if (points[0] && lastPoint) points[0].inHandle = lastPoint.inHandle;
  for (const point of points) if (!point.inHandle) point.kind = 'corner';
  return { closed: true, points };
}

function createPathPoint({ x, y }: Point): PathPoint {
  return {
    x: roundCoordinate(x),
    y: roundCoordinate(y),
    inHandle: null,
    outHandle: null,
    kind: 'corner',
  };
}

function createHandle(anchor: Point, offset: Point): Point {
  return { x: roundCoordinate(anchor.x + offset.x), y: roundCoordinate(anchor.y + offset.y) };
}

/** Two decimals keep a saved trace small. */
function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100 + 0;
}
