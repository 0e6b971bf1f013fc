import { getBoundsCenter, getBoundsCorners, type Bounds, type Size } from './bounds';
import { createCornerPoint, type Subpath } from './path';
import { stretchSubpaths } from './pathBounds';
import { type Point } from './point';
import { SubpathBuilder } from './SubpathBuilder';

/** Handle length, as a fraction of the radius, of the cubic that approximates a quarter circle. */
const KAPPA = 0.5522847498307936;

export function createPolygonSubpaths(vertices: readonly Point[]): Subpath[] {
  return [{ closed: true, points: vertices.map(createCornerPoint) }];
}

/** `cornerRadius` is limited to half of the shorter side. */
export function createRectSubpaths(bounds: Bounds, cornerRadius = 0): Subpath[] {
  const radius = Math.min(cornerRadius, bounds.width / 2, bounds.height / 2);
  if (radius <= 0) return createPolygonSubpaths(getBoundsCorners(bounds));
  const { x: left, y: top } = bounds;
  const right = left + bounds.width;
  const bottom = top + bounds.height;
  const inset = radius * (1 - KAPPA);
  const hasHorizontalEdges = bounds.width > 2 * radius;
  const hasVerticalEdges = bounds.height > 2 * radius;
  const builder = new SubpathBuilder();
  builder.moveTo(left + radius, top);
  if (hasHorizontalEdges) builder.lineTo(right - radius, top);
  builder.cubicTo(right - inset, top, right, top + inset, right, top + radius);
  if (hasVerticalEdges) builder.lineTo(right, bottom - radius);
  builder.cubicTo(right, bottom - inset, right - inset, bottom, right - radius, bottom);
  if (hasHorizontalEdges) builder.lineTo(left + radius, bottom);
  builder.cubicTo(left + inset, bottom, left, bottom - inset, left, bottom - radius);
  if (hasVerticalEdges) builder.lineTo(left, top + radius);
  builder.cubicTo(left, top + inset, left + inset, top, left + radius, top);
  builder.close();
  return builder.getSubpaths();
}

export function createEllipseSubpaths(bounds: Bounds): Subpath[] {
  const { x: left, y: top } = bounds;
  const right = left + bounds.width;
  const bottom = top + bounds.height;
  const { x, y } = getBoundsCenter(bounds);
  const handleX = (bounds.width / 2) * KAPPA;
  const handleY = (bounds.height / 2) * KAPPA;
  const builder = new SubpathBuilder();
  builder.moveTo(x, top);
  builder.cubicTo(x + handleX, top, right, y - handleY, right, y);
  builder.cubicTo(right, y + handleY, x + handleX, bottom, x, bottom);
  builder.cubicTo(x - handleX, bottom, left, y + handleY, left, y);
  builder.cubicTo(left, y - handleY, x - handleX, top, x, top);
  builder.close();
  return builder.getSubpaths();
}

/** Returns a regular polygon with a vertex at the top, stretched to fill `size`. */
export function createRegularPolygonSubpaths(size: Size, sideCount: number): Subpath[] {
  return createRadialSubpaths(size, new Array<number>(sideCount).fill(1));
}

/** Returns a star with a tip at the top, stretched to fill `size`. */
export function createStarSubpaths(
  size: Size,
  pointCount: number,
  innerRadiusRatio: number,
): Subpath[] {
  const radii = Array.from({ length: pointCount }, () => [1, innerRadiusRatio]).flat();
  return createRadialSubpaths(size, radii);
}

function createRadialSubpaths(size: Size, radii: readonly number[]): Subpath[] {
  return stretchSubpaths(createPolygonSubpaths(getRadialVertices(radii)), size);
}

/** Returns one vertex per radius, at equal angles around the origin, clockwise from the top. */
export function getRadialVertices(radii: readonly number[]): Point[] {
  return radii.map((radius, index) => {
    const radians = (2 * Math.PI * index) / radii.length;
    return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
  });
}
