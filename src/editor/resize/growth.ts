import { type Bounds } from '../../geometry/bounds';
import { type Axis, type Point } from '../../geometry/point';

/** Absorbs the rounding of a page size to whole px. */
const EDGE_TOLERANCE_PX = 1;

/** A page that has been scaled to fit the new page, and must still grow along one axis to fill it. */
export interface Growth {
  axis: Axis;
  /** The scaled page's length along `axis`. */
  length: number;
  /** What the new page adds to `length`. */
  extraLength: number;
  /** The length of both pages along the other axis. */
  crossLength: number;
}

export interface Interval {
  start: number;
  end: number;
}

/** Returns how far a position on the scaled page moves along the growth axis. */
export type GetOffset = (position: number) => number;

export function getCrossAxis(axis: Axis): Axis {
  return axis === 'x' ? 'y' : 'x';
}

export function getInterval(bounds: Bounds, axis: Axis): Interval {
  const start = bounds[axis];
  return { start, end: start + (axis === 'x' ? bounds.width : bounds.height) };
}

export function getLength({ start, end }: Interval): number {
  return end - start;
}

export function getMidpoint({ start, end }: Interval): number {
  return (start + end) / 2;
}

export function createAxisPoint(axis: Axis, position: number, crossPosition = 0): Point {
  return axis === 'x' ? { x: position, y: crossPosition } : { x: crossPosition, y: position };
}

/** Returns -1 at or before the start of a page of `pageLength`, 1 at or past its end, and else 0. */
export function getPageSide(position: number, pageLength: number): -1 | 0 | 1 {
  if (position <= EDGE_TOLERANCE_PX) return -1;
  return position >= pageLength - EDGE_TOLERANCE_PX ? 1 : 0;
}

export function reachesEdge({ start, end }: Interval, pageLength: number): boolean {
  return getPageSide(start, pageLength) !== getPageSide(end, pageLength);
}

export function spansPage({ start, end }: Interval, pageLength: number): boolean {
  return getPageSide(start, pageLength) === -1 && getPageSide(end, pageLength) === 1;
}
