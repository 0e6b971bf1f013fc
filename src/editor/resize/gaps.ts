import { clampNumber } from '../../geometry/scalar';
import { getLength, getPageSide, type GetOffset, type Growth, type Interval } from './growth';

/** Content closer than this fraction of the page reads as one block, so that gap does not grow. */
const BLOCK_GAP_RATIO = 0.02;
/** While a margin can take the rest, an inner gap gains at most this multiple of its length. */
const MAX_INNER_GROWTH = 2.5;
/** Added to each margin's weight, as a fraction of the page, so that narrow margins grow evenly. */
const BASE_MARGIN_WEIGHT = 0.1;

/** Returns the parts of a page of `pageLength` that none of `intervals` covers, in order. */
export function findGaps(intervals: readonly Interval[], pageLength: number): Interval[] {
  const gaps: Interval[] = [];
  let start = 0;
  const sortedIntervals = [...intervals, { start: pageLength, end: Infinity }].sort(
    (first, second) => first.start - second.start,
  );
  for (const interval of sortedIntervals) {
    if (interval.start > start) gaps.push({ start, end: interval.start });
    start = Math.max(start, interval.end);
  }
  return gaps.filter(
    (gap) => isMargin(gap, pageLength) || getLength(gap) > BLOCK_GAP_RATIO * pageLength,
  );
}

/**
 * Shares the extra length among `gaps`. The offset is constant between two gaps, so content that
 * overlaps moves together. With no gap, the content is centered.
 */
export function widenGaps(gaps: readonly Interval[], growth: Growth): GetOffset {
  const { length, extraLength } = growth;
  const getAddedLength = shareExtraLength(gaps, growth);
  return (position) => {
    const side = getPageSide(position, length);
    if (side !== 0) return side === 1 ? extraLength : 0;
    if (gaps.length === 0) return extraLength / 2;
    return sumValues(gaps, (gap) => {
      const passedRatio = clampNumber((position - gap.start) / getLength(gap), 0, 1);
      return passedRatio * getAddedLength(gap);
    });
  };
}

function sumValues<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function shareExtraLength(
  gaps: readonly Interval[],
  { length, extraLength }: Growth,
): (gap: Interval) => number {
  const getWeight = (gap: Interval) =>
    getLength(gap) + (isMargin(gap, length) ? BASE_MARGIN_WEIGHT * length : 0);
  const margins = gaps.filter((gap) => isMargin(gap, length));
  const marginWeight = sumValues(margins, getWeight);
  const totalWeight = sumValues(gaps, getWeight);
  const innerGrowth = Math.min(
    extraLength / totalWeight,
    margins.length === 2 ? MAX_INNER_GROWTH : Infinity,
  );
  const marginGrowth = (extraLength - innerGrowth * (totalWeight - marginWeight)) / marginWeight;
  return (gap) => getWeight(gap) * (isMargin(gap, length) ? marginGrowth : innerGrowth);
}

function isMargin({ start, end }: Interval, pageLength: number): boolean {
  return start === 0 || end === pageLength;
}
