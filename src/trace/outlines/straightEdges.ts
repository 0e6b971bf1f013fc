import { type Task } from '../task';
import { getDirection, getPoint, type EdgePoint } from './edgePoint';

const PROBES_PER_CHUNK = 1024;
/** A point is flat when it lies on the chord between the points this far before and after it. */
const PROBE_RADIUS = 5;
const PROBE_STEP = 2;
const MAX_FLAT_DEVIATION_PX = 0.16;
const MIN_EDGE_POINT_COUNT = 12;
const MIN_ALIASED_EDGE_POINT_COUNT = 24;
/** A flat range that bulges like a smaller circle is part of a curve. */
const MIN_STRAIGHT_RADIUS_PX = 1500;
/** A line is accepted less readily than a curve, because a flattened arc is easy to see. */
const LINE_TOLERANCE_RATIO = 0.7;

interface IndexRange {
  startIndex: number;
  endIndex: number;
}

/** Tells whether every point in the range is within tolerance of the line between its ends. */
export function isStraight(
  points: readonly EdgePoint[],
  startIndex: number,
  endIndex: number,
): boolean {
  const start = getPoint(points, startIndex);
  const end = getPoint(points, endIndex);
  const { x: directionX, y: directionY } = getDirection(start, end);
  const length = (end.x - start.x) * directionX + (end.y - start.y) * directionY;
  if (length === 0) return endIndex - startIndex < 2;
  for (
    let index = startIndex + 1, point = points[index];
    point && index < endIndex;
    point = points[++index]
  ) {
    const x = point.x - start.x;
    const y = point.y - start.y;
    const tolerance = point.tolerancePx * (point.kind === 'hidden' ? 1 : LINE_TOLERANCE_RATIO);
    const deviation = x * directionY - y * directionX;
    if (deviation > tolerance || deviation < -tolerance) return false;
    const distance = x * directionX + y * directionY;
    if (distance < -tolerance || distance > length + tolerance) return false;
  }
  return true;
}

/** Finds the straight parts of a range with no corner, such as the stems of a U. */
export function* findStraightEdges(
  points: readonly EdgePoint[],
  startIndex: number,
  endIndex: number,
): Task<IndexRange[]> {
  const edges: IndexRange[] = [];
  const firstProbe = startIndex + PROBE_RADIUS;
  const lastProbe = endIndex - PROBE_RADIUS;
  let flatStart = firstProbe;
  for (let probe = firstProbe; probe <= lastProbe + PROBE_STEP; probe += PROBE_STEP) {
    if (probe % (PROBES_PER_CHUNK * PROBE_STEP) < PROBE_STEP) yield;
    if (probe <= lastProbe && isPointFlat(points, probe)) continue;
    if (probe > flatStart) {
      // The outermost probes reach a little into the adjoining curves.
      const edgeStart = flatStart === firstProbe ? startIndex : flatStart - PROBE_STEP + 1;
      const edgeEnd = probe > lastProbe ? endIndex : probe - 1;
      if (isStraightEdge(points, edgeStart, edgeEnd))
        edges.push({ startIndex: edgeStart, endIndex: edgeEnd });
    }
    flatStart = probe + PROBE_STEP;
  }
  return edges;
}

function isPointFlat(points: readonly EdgePoint[], index: number): boolean {
  const point = points[index];
  const before = points[index - PROBE_RADIUS];
  const after = points[index + PROBE_RADIUS];
  if (point?.kind !== 'sharp' || !before || !after) return false;
  const chordX = after.x - before.x;
  const chordY = after.y - before.y;
  const cross = (point.x - before.x) * chordY - (point.y - before.y) * chordX;
  return (
    cross * cross <
    MAX_FLAT_DEVIATION_PX * MAX_FLAT_DEVIATION_PX * (chordX * chordX + chordY * chordY)
  );
}

function isStraightEdge(
  points: readonly EdgePoint[],
  startIndex: number,
  endIndex: number,
): boolean {
  const pointCount = endIndex - startIndex;
  // A level edge can look aliased in any image, so the curve that follows it is tested.
  const { isAliased } = getPoint(points, endIndex + PROBE_RADIUS + PROBE_STEP);
  const minPointCount = isAliased ? MIN_ALIASED_EDGE_POINT_COUNT : MIN_EDGE_POINT_COUNT;
  if (pointCount < minPointCount || !isStraight(points, startIndex, endIndex)) return false;
  const start = getPoint(points, startIndex);
  const direction = getDirection(start, getPoint(points, endIndex));
  const bulgeArea = points
    .slice(startIndex, endIndex)
    .reduce((sum, { x, y }) => sum + (x - start.x) * direction.y - (y - start.y) * direction.x, 0);
  // The area between an arc and its chord is length³ / (12 × radius).
  return pointCount ** 3 >= 12 * MIN_STRAIGHT_RADIUS_PX * Math.abs(bulgeArea);
}
