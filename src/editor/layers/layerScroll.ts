import { clampNumber } from '../../geometry/scalar';

/** A drag scrolls the list when the pointer is within this many rows of an edge, or past it. */
const EDGE_ZONE_ROWS = 0.75;
const EDGE_ROWS_PER_SECOND = 7;
const MAX_ROWS_PER_SECOND = 60;

/** The visible part of the list. Both values are in rows and may be fractional. */
export interface VisibleRange {
  start: number;
  length: number;
}

/** Returns rows per second, negative upward. `pointerOffset` is in rows from the top edge. */
export function getAutoScrollVelocity(pointerOffset: number, { length }: VisibleRange): number {
  const nearestStillOffset = clampNumber(pointerOffset, EDGE_ZONE_ROWS, length - EDGE_ZONE_ROWS);
  const zoneRatio = (pointerOffset - nearestStillOffset) / EDGE_ZONE_ROWS;
  return (
    Math.sign(zoneRatio) * Math.min(EDGE_ROWS_PER_SECOND * zoneRatio ** 2, MAX_ROWS_PER_SECOND)
  );
}

/** Returns the range start that centers the first of the rows, or null when one is visible. */
export function getRevealingStart(
  rowIndexes: readonly number[],
  { start, length }: VisibleRange,
): number | null {
  const rowCenters = rowIndexes.map((rowIndex) => rowIndex + 0.5);
  const [firstCenter] = rowCenters;
  const isVisible = rowCenters.some((center) => center > start && center < start + length);
  return firstCenter === undefined || isVisible ? null : firstCenter - length / 2;
}
