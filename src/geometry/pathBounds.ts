import { createBounds, createStretchMatrix, EMPTY_BOUNDS, type Bounds, type Size } from './bounds';
import { getSegments, transformSubpaths, type Segment, type Subpath } from './path';

interface Interval {
  min: number;
  max: number;
}

const EPSILON = 1e-9;

/** Returns the bounds of the curves themselves, which handles may exceed. */
export function getSubpathsBounds(subpaths: readonly Subpath[]): Bounds {
  const horizontal = { min: Infinity, max: -Infinity };
  const vertical = { min: Infinity, max: -Infinity };
  for (const subpath of subpaths) {
    for (const point of subpath.points) {
      includeValue(horizontal, point.x);
      includeValue(vertical, point.y);
    }
    for (const segment of getSegments(subpath)) {
      includeExtrema(horizontal, segment, 'x');
      includeExtrema(vertical, segment, 'y');
    }
  }
  if (horizontal.min === Infinity) return EMPTY_BOUNDS;
  return {
    x: horizontal.min,
    y: vertical.min,
    width: getIntervalLength(horizontal),
    height: getIntervalLength(vertical),
  };
}

/** Moves and scales `subpaths` so that their bounds start at the origin and have `size`. */
export function stretchSubpaths(subpaths: Subpath[], size: Size): Subpath[] {
  const matrix = createStretchMatrix(getSubpathsBounds(subpaths), createBounds(size));
  const isIdentity = Math.hypot(matrix.a - 1, matrix.d - 1, matrix.e, matrix.f) < EPSILON;
  return isIdentity ? subpaths : transformSubpaths(subpaths, matrix);
}

/** Treats rounding error as zero, so that stretching a straight line never magnifies it. */
function getIntervalLength({ min, max }: Interval): number {
  return max - min < EPSILON ? 0 : max - min;
}

function includeValue(interval: Interval, value: number): void {
  if (value < interval.min) interval.min = value;
  if (value > interval.max) interval.max = value;
}

function includeExtrema(interval: Interval, segment: Segment, axis: 'x' | 'y'): void {
  const p1 = segment.startControl[axis];
  const p2 = segment.endControl[axis];
  if (p1 >= interval.min && p1 <= interval.max && p2 >= interval.min && p2 <= interval.max) return;
  const p0 = segment.start[axis];
  const p3 = segment.end[axis];
  const derivativeRoots = solveQuadratic(p3 - p0 + 3 * (p1 - p2), 2 * (p0 - 2 * p1 + p2), p1 - p0);
  for (const t of derivativeRoots) {
    if (!(t > 0 && t < 1)) continue;
    const u = 1 - t;
    includeValue(interval, u * u * u * p0 + 3 * u * t * (u * p1 + t * p2) + t * t * t * p3);
  }
}

function solveQuadratic(a: number, b: number, c: number): number[] {
  if (Math.abs(a) < EPSILON) return b === 0 ? [] : [-c / b];
  const discriminant = b * b - 4 * a * c;
  if (discriminant < 0) return [];
  const root = Math.sqrt(discriminant);
  return [(-b + root) / (2 * a), (-b - root) / (2 * a)];
}
