import { type Point } from '../../geometry/point';

/** A sample of an outline, in the pixels of the source image. */
export interface EdgePoint extends Point {
  /** How far from this point the fitted curve may pass. */
  tolerancePx: number;
  /** A hidden point lies beneath a later layer. The tangent may break only at a corner. */
  kind: 'sharp' | 'blurred' | 'hidden' | 'corner';
  /** True on an edge without antialiasing, whose pixel steps are neither corners nor lines. */
  isAliased: boolean;
}

/** Returns the point at `index`, which wraps around the closed outline. */
export function getPoint(points: readonly EdgePoint[], index: number): EdgePoint {
  const { length } = points;
  const point = points[index >= 0 && index < length ? index : ((index % length) + length) % length];
  if (!point) throw new RangeError(`index ${index} is not in an outline of ${length} points`);
  return point;
}

/** Returns the unit vector from `start` to `end`, or the zero vector when they coincide. */
export function getDirection(start: Point, end: Point): Point {
  const x = end.x - start.x;
  const y = end.y - start.y;
  const length = Math.sqrt(x * x + y * y) || 1;
  return { x: x / length, y: y / length };
}
