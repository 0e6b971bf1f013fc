import { interpolatePoints, type Point } from './point';

/** The start point, the two control points and the end point of a Bézier curve. */
export type Cubic = [Point, Point, Point, Point];

/** Returns the parts before and after the curve parameter `t`, by de Casteljau's algorithm. */
export function splitCubic([p0, p1, p2, p3]: Cubic, t: number): [Cubic, Cubic] {
  const p01 = interpolatePoints(p0, p1, t);
  const p12 = interpolatePoints(p1, p2, t);
  const p23 = interpolatePoints(p2, p3, t);
  const p012 = interpolatePoints(p01, p12, t);
  const p123 = interpolatePoints(p12, p23, t);
  const splitPoint = interpolatePoints(p012, p123, t);
  return [
    [p0, p01, p012, splitPoint],
    [splitPoint, p123, p23, p3],
  ];
}
