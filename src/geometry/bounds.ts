import { type Matrix } from './matrix';
import { type Axis, type Point } from './point';

export interface Size {
  width: number;
  height: number;
}

export interface Bounds extends Point, Size {}

export const EMPTY_BOUNDS: Bounds = { x: 0, y: 0, width: 0, height: 0 };

/** Returns bounds of `size` with the top left corner at the origin. */
export function createBounds({ width, height }: Size): Bounds {
  return { x: 0, y: 0, width, height };
}

export function getAxisLength({ width, height }: Size, axis: Axis): number {
  return axis === 'x' ? width : height;
}

export function getBoundsCenter(bounds: Bounds): Point {
  return { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 };
}

/** Returns the corners clockwise from the top left. */
export function getBoundsCorners({ x, y, width, height }: Bounds): [Point, Point, Point, Point] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/** Returns the smallest bounds that contain every entry, or `EMPTY_BOUNDS` for an empty list. */
export function uniteBounds(boundsList: readonly Bounds[]): Bounds {
  if (boundsList.length === 0) return EMPTY_BOUNDS;
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y, width, height } of boundsList) {
    if (x < left) left = x;
    if (y < top) top = y;
    if (x + width > right) right = x + width;
    if (y + height > bottom) bottom = y + height;
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function getPointsBounds(points: readonly Point[]): Bounds {
  return uniteBounds(points.map(({ x, y }) => ({ x, y, width: 0, height: 0 })));
}

/** Returns the axis-aligned bounds of the transformed rectangle. */
export function transformBounds(bounds: Bounds, { a, b, c, d, e, f }: Matrix): Bounds {
  const { x, y, width, height } = bounds;
  return {
    x: a * x + c * y + e + Math.min(0, a * width) + Math.min(0, c * height),
    y: b * x + d * y + f + Math.min(0, b * width) + Math.min(0, d * height),
    width: Math.abs(a * width) + Math.abs(c * height),
    height: Math.abs(b * width) + Math.abs(d * height),
  };
}

/** Moves every edge outward by `margin`, or inward when it is negative. */
export function expandBounds(bounds: Bounds, margin: number): Bounds {
  return {
    x: bounds.x - margin,
    y: bounds.y - margin,
    width: bounds.width + 2 * margin,
    height: bounds.height + 2 * margin,
  };
}

export function containsPoint(bounds: Bounds, point: Point): boolean {
  return (
    point.x >= bounds.x &&
    point.x <= bounds.x + bounds.width &&
    point.y >= bounds.y &&
    point.y <= bounds.y + bounds.height
  );
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    containsPoint(outer, inner) &&
    containsPoint(outer, { x: inner.x + inner.width, y: inner.y + inner.height })
  );
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}

/** Returns the matrix that maps `source` onto `target`. An axis of length zero is not scaled. */
export function createStretchMatrix(source: Bounds, target: Bounds): Matrix {
  const scaleX = source.width === 0 ? 1 : target.width / source.width;
  const scaleY = source.height === 0 ? 1 : target.height / source.height;
  return {
    a: scaleX,
    b: 0,
    c: 0,
    d: scaleY,
    e: target.x - source.x * scaleX,
    f: target.y - source.y * scaleY,
  };
}

/** Scales `size` uniformly and centers it on `target`, like CSS `object-fit`. */
export function fitSize(size: Size, target: Bounds, mode: 'contain' | 'cover'): Bounds {
  const selectScale = mode === 'contain' ? Math.min : Math.max;
  const scale = selectScale(target.width / size.width, target.height / size.height);
  const width = size.width * scale;
  const height = size.height * scale;
  return {
    x: target.x + (target.width - width) / 2,
    y: target.y + (target.height - height) / 2,
    width,
    height,
  };
}
