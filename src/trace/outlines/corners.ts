import { getDistance, type Point } from '../../geometry/point';
import { convertToRadians } from '../../geometry/scalar';
import { type Task } from '../task';
import { getDirection, getPoint, type EdgePoint } from './edgePoint';

const POINTS_PER_CHUNK = 1024;
const CORNERS_PER_CHUNK = 128;
/** Antialiasing rounds a corner, so its arms are straight only from this many points away. */
const ARM_START = 2;
const ARM_END = 5;
const MIN_POINT_COUNT = 10;
/** The cosines of the least turn that can be a corner. */
const CORNER_COSINE = Math.cos(convertToRadians(22));
const ALIASED_CORNER_COSINE = Math.cos(convertToRadians(40));
/** A turn this tight is a corner even where the outline keeps turning after it. */
const CERTAIN_CORNER_RADIANS = convertToRadians(62);
const CERTAIN_ALIASED_CORNER_RADIANS = convertToRadians(70);
/** The share of the turn between the arms that is at the corner itself. On a circle it is 0.29. */
const MIN_TURN_CONCENTRATION = 0.58;
const MAX_CORNER_SHIFT_PX = 2.5;

/** Returns the outline with its corners marked and moved to where their two edges meet. */
export function* detectCorners(points: EdgePoint[]): Task<EdgePoint[]> {
  const { length } = points;
  if (length < MIN_POINT_COUNT) return points;
  const cornerIndexes = yield* findCornerIndexes(points);
  if (cornerIndexes.length === 0) return points;
  const result: (EdgePoint | null)[] = points.slice();
  for (const [order, index] of cornerIndexes.entries()) {
    const gapBefore = (index - (cornerIndexes.at(order - 1) ?? 0) + length) % length || length;
    const gapAfter =
      ((cornerIndexes[order + 1] ?? cornerIndexes[0] ?? 0) - index + length) % length || length;
    const point = getPoint(points, index);
    const vertex = findVertex(points, index, gapBefore, gapAfter);
    const { x, y } = vertex ?? point;
    result[index] = { x, y, tolerancePx: point.tolerancePx, kind: 'corner', isAliased: false };
    // The two neighbors lie on the rounding that the vertex replaces.
    if (vertex) result[(index + 1) % length] = result[(index + length - 1) % length] = null;
    if (order % CORNERS_PER_CHUNK === CORNERS_PER_CHUNK - 1) yield;
  }
  return result.filter((point) => point !== null);
}

function* findCornerIndexes(points: readonly EdgePoint[]): Task<number[]> {
  const { length } = points;
  const cosines: number[] = new Array<number>(length).fill(1);
  const candidates: number[] = [];
  for (let index = 0; index < length; index++) {
    if (index % POINTS_PER_CHUNK === POINTS_PER_CHUNK - 1) yield;
    const before = points[(index + length - ARM_START) % length];
    if (before?.kind !== 'sharp') continue;
    const point = points[index];
    const after = points[(index + ARM_START) % length];
    if (!point || after?.kind !== 'sharp') continue;
    const cosine = getTurnCosine(before, point, point, after);
    cosines[index] = cosine;
    const maxCosine = before.isAliased && after.isAliased ? ALIASED_CORNER_COSINE : CORNER_COSINE;
    if (cosine < maxCosine) candidates.push(index);
  }
  const cornerIndexes: number[] = [];
  for (let order = 0; order < candidates.length; order++) {
    if (order % POINTS_PER_CHUNK === POINTS_PER_CHUNK - 1) yield;
    const index = candidates[order] ?? 0;
    if (isTightestTurn(cosines, index) && isCorner(points, index, cosines[index] ?? 1))
      cornerIndexes.push(index);
  }
  return cornerIndexes;
}

function isTightestTurn(cosines: readonly number[], index: number): boolean {
  const { length } = cosines;
  const cosine = cosines[index] ?? 1;
  for (let offset = 1; offset <= ARM_START; offset++) {
    if ((cosines[(index + length - offset) % length] ?? 1) <= cosine) return false;
    if ((cosines[(index + offset) % length] ?? 1) < cosine) return false;
  }
  return true;
}

function isCorner(points: readonly EdgePoint[], index: number, turnCosine: number): boolean {
  for (let offset = -1; offset <= 1; offset++) {
    if (getPoint(points, index + offset).kind === 'corner') return false;
  }
  const turn = Math.acos(Math.max(-1, turnCosine));
  const { isAliased } = getPoint(points, index);
  if (turn >= (isAliased ? CERTAIN_ALIASED_CORNER_RADIANS : CERTAIN_CORNER_RADIANS)) return true;
  const armCosine = getTurnCosine(
    getPoint(points, index - ARM_END),
    getPoint(points, index - ARM_START),
    getPoint(points, index + ARM_START),
    getPoint(points, index + ARM_END),
  );
  return armCosine < CORNER_COSINE && turn >= MIN_TURN_CONCENTRATION * Math.acos(armCosine);
}

/** Intersects the corner's arms, each cut short of the next corner. Returns null if they miss it. */
function findVertex(
  points: readonly EdgePoint[],
  index: number,
  gapBefore: number,
  gapAfter: number,
): Point | null {
  const endBefore = Math.min(ARM_END, Math.max(2, gapBefore - ARM_START));
  const endAfter = Math.min(ARM_END, Math.max(2, gapAfter - ARM_START));
  const before = getPoint(points, index - Math.min(ARM_START, endBefore - 1));
  const after = getPoint(points, index + Math.min(ARM_START, endAfter - 1));
  const incoming = getDirection(getPoint(points, index - endBefore), before);
  const outgoing = getDirection(after, getPoint(points, index + endAfter));
  const distance =
    ((after.x - before.x) * outgoing.y - (after.y - before.y) * outgoing.x) /
    (incoming.x * outgoing.y - incoming.y * outgoing.x);
  const vertex = { x: before.x + distance * incoming.x, y: before.y + distance * incoming.y };
  return distance > 0 && getDistance(vertex, getPoint(points, index)) <= MAX_CORNER_SHIFT_PX
    ? vertex
    : null;
}

function getTurnCosine(
  firstStart: Point,
  firstEnd: Point,
  secondStart: Point,
  secondEnd: Point,
): number {
  const firstX = firstEnd.x - firstStart.x;
  const firstY = firstEnd.y - firstStart.y;
  const secondX = secondEnd.x - secondStart.x;
  const secondY = secondEnd.y - secondStart.y;
  const squaredLengths =
    (firstX * firstX + firstY * firstY) * (secondX * secondX + secondY * secondY);
  return (firstX * secondX + firstY * secondY) / Math.sqrt(squaredLengths);
}
