import { type Point } from '../../geometry/point';
import { fitCubic, type CubicFit, type CurveRange } from './cubicFit';
import { getDirection, getPoint, type EdgePoint } from './edgePoint';
import { type FitSettings } from './fitSettings';

/** The typical number of points that one cubic spans, at which the search starts. */
const INITIAL_SHARP_SPAN = 12;
const INITIAL_BLURRED_SPAN = 5;
/** The search ends when it could lengthen the span by less than this share. */
const MIN_SPAN_GAIN_RATIO = 0.1;
/** Points on a sharp edge are one pixel apart, so their tangent is measured over several. */
const SHARP_TANGENT_RADIUS = 3;
const ALIASED_TANGENT_RADIUS = 8;

interface Curve {
  range: CurveRange;
  fit: CubicFit;
}

/**
 * Returns a cubic from the start of `range` that spans nearly as many points as their tolerances
 * allow. It doubles the span until a fit fails, and then bisects.
 */
export function findLongestCurve(
  points: readonly EdgePoint[],
  range: CurveRange,
  { minSpanGain, maxRefitCount }: FitSettings,
): Curve {
  const rangeSpan = range.endIndex - range.startIndex;
  // A cubic that spans a whole outline would enclose no area.
  const maxSpan = rangeSpan === points.length ? Math.ceil(rangeSpan / 2) : rangeSpan;
  const isSharp = points[range.startIndex + 1]?.kind === 'sharp';
  let span = Math.min(maxSpan, isSharp ? INITIAL_SHARP_SPAN : INITIAL_BLURRED_SPAN);
  let failedSpan = Infinity;
  let curve = fitSpan(points, range, span, maxRefitCount);
  while (curve.fit.error > 1) {
    failedSpan = span;
    span = Math.ceil(span / 2);
    curve = fitSpan(points, range, span, maxRefitCount);
  }
  while (span < maxSpan) {
    // The error of a fit grows with about the square of its span.
    const estimatedSpan = Math.min(failedSpan - 1, span / Math.sqrt(curve.fit.error));
    const minGain = Math.max(minSpanGain, MIN_SPAN_GAIN_RATIO * span);
    if (estimatedSpan < Math.min(maxSpan, span + minGain)) break;
    const nextSpan = Math.min(maxSpan, 2 * span, Math.floor((span + failedSpan) / 2));
    const nextCurve = fitSpan(points, range, nextSpan, maxRefitCount);
    if (nextCurve.fit.error > 1) {
      failedSpan = nextSpan;
    } else {
      span = nextSpan;
      curve = nextCurve;
    }
  }
  return curve;
}

function fitSpan(
  points: readonly EdgePoint[],
  fullRange: CurveRange,
  span: number,
  maxRefitCount: number,
): Curve {
  const { startIndex, startTangent } = fullRange;
  const endIndex = startIndex + span;
  const remainingSpan = fullRange.endIndex - endIndex;
  const endTangent =
    remainingSpan === 0
      ? fullRange.endTangent
      : getTangent(points, endIndex, Math.min(span, remainingSpan));
  const range = { startIndex, endIndex, startTangent, endTangent };
  return { range, fit: fitCubic(points, range, maxRefitCount) };
}

/** Returns null for a hidden point, where a corner is invisible and saves segments. */
export function getTangent(
  points: readonly EdgePoint[],
  index: number,
  maxRadius: number,
): Point | null {
  const { kind, isAliased } = getPoint(points, index);
  if (kind === 'hidden') return null;
  const sharpRadius = isAliased ? ALIASED_TANGENT_RADIUS : SHARP_TANGENT_RADIUS;
  const radius = kind === 'sharp' ? Math.min(sharpRadius, maxRadius) : 1;
  return getDirection(getPoint(points, index - radius), getPoint(points, index + radius));
}
