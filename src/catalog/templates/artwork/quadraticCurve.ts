import { interpolatePoints } from '../../../geometry/point';
import { convertToDegrees } from '../../../geometry/scalar';

export type QuadraticCurve = readonly [
  startX: number,
  startY: number,
  controlX: number,
  controlY: number,
  endX: number,
  endY: number,
];

export function drawQuadraticCurve([startX, startY, ...coordinates]: QuadraticCurve): string {
  return `M${startX} ${startY}Q${coordinates.join(' ')}`;
}

/** Returns the point at parameter `ratio`, with the rotation that turns "up" along the tangent. */
export function getCurvePlacement(curve: QuadraticCurve, ratio: number) {
  const [startX, startY, controlX, controlY, endX, endY] = curve;
  const control = { x: controlX, y: controlY };
  const tangentStart = interpolatePoints({ x: startX, y: startY }, control, ratio);
  const tangentEnd = interpolatePoints(control, { x: endX, y: endY }, ratio);
  const rotation = convertToDegrees(
    Math.atan2(tangentEnd.x - tangentStart.x, tangentStart.y - tangentEnd.y),
  );
  return { ...interpolatePoints(tangentStart, tangentEnd, ratio), rotation };
}
