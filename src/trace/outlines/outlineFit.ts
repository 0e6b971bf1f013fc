import { type PathPoint, type Subpath } from '../../geometry/path';
import { type Point } from '../../geometry/point';
import { type Task } from '../task';
import { fitCubic, type CubicFit, type CurveRange } from './cubicFit';
import { getDirection, getPoint, type EdgePoint } from './edgePoint';
import { findStraightEdges, isStraight } from './straightEdges';

const FITS_PER_CHUNK = 16;
/** Points on a sharp edge are one pixel apart, so their tangent is measured over several. */
const SHARP_TANGENT_REACH = 3;
const ALIASED_TANGENT_REACH = 8;

/** Fits lines and cubics to a closed outline. */
export function* fitOutline(outline: readonly EdgePoint[]): Task<Subpath> {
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
    yield* appendSection(pathPoints, points, {
      startIndex,
      endIndex,
      startTangent: seamTangent,
      endTangent: seamTangent,
    });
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
    yield* appendCurves(pathPoints, points, {
      startIndex,
      endIndex: edge.startIndex,
      startTangent,
      endTangent: direction,
    });
    pathPoints.push(createPathPoint(edgeEnd));
    startIndex = edge.endIndex;
    startTangent = direction;
  }
  yield* appendCurves(pathPoints, points, { startIndex, endIndex, startTangent, endTangent });
}

/** Splits the range at its worst point until a cubic fits each part. */
function* appendCurves(
  pathPoints: PathPoint[],
  points: readonly EdgePoint[],
  fullRange: CurveRange,
): Task<void> {
  if (fullRange.startIndex === fullRange.endIndex) return;
  const pendingRanges = [fullRange];
  for (let range = pendingRanges.pop(), fitCount = 1; range; range = pendingRanges.pop()) {
    const { startIndex, endIndex, startTangent, endTangent } = range;
    const fit = fitCubic(points, range);
    const isWholeOutline = endIndex - startIndex === points.length && points.length > 1;
    if (fit.error <= 1 && !isWholeOutline) {
      appendCubic(pathPoints, getPoint(points, endIndex), fit, startTangent !== null);
    } else {
      const index = fit.worstIndex;
      const tangent = getTangent(points, index, Math.min(index - startIndex, endIndex - index));
      pendingRanges.push(
        { startIndex: index, endIndex, startTangent: tangent, endTangent },
        { startIndex, endIndex: index, startTangent, endTangent: tangent },
      );
    }
    if (fitCount++ % FITS_PER_CHUNK === 0) yield;
  }
}

/** Returns null for a hidden point, where a corner is invisible and saves segments. */
function getTangent(points: readonly EdgePoint[], index: number, maxReach: number): Point | null {
  const { kind, isAliased } = getPoint(points, index);
  if (kind === 'hidden') return null;
  const sharpReach = isAliased ? ALIASED_TANGENT_REACH : SHARP_TANGENT_REACH;
  const reach = kind === 'sharp' ? Math.min(sharpReach, maxReach) : 1;
  return getDirection(getPoint(points, index - reach), getPoint(points, index + reach));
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
