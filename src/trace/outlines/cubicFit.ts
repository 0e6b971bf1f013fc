import { ORIGIN, type Point } from '../../geometry/point';
import { getDirection, getPoint, type EdgePoint } from './edgePoint';

/** A longer range that one cubic fits is smooth, so some of its points describe it. */
const MAX_UNTHINNED_COUNT = 17;
const THINNED_STEP = 2;
/** Repeating a fit divides its error by about this factor at best. */
const MAX_REFIT_IMPROVEMENT = 1.7;
/** Pulls the handles toward the chord, which keeps a fit through very few points determined. */
const REGULARIZATION_WEIGHT = 0.01;
/** Handle lengths relative to the arc length. */
const MIN_HANDLE_RATIO = 0.08;
const MAX_HANDLE_RATIO = 0.75;

/** Points to fit. A tangent is a unit vector in the direction of travel, or null at a corner. */
export interface CurveRange {
  startIndex: number;
  endIndex: number;
  startTangent: Point | null;
  endTangent: Point | null;
}

/** Offsets from the two end points to their control points. */
interface Handles {
  startHandle: Point;
  endHandle: Point;
}

export interface CubicFit extends Handles {
  /** The greatest distance from a point to the curve, relative to the point's tolerance. */
  error: number;
}

/** A point relative to the start of the curve, and the curve parameter `t` that is nearest to it. */
interface Sample extends Point {
  t: number;
  tolerancePx: number;
}

interface SampleSet {
  samples: Sample[];
  /** From the start of the curve to its end. */
  chord: Point;
  arcLength: number;
}

/** Fits one cubic to the range by least squares (Schneider's method). */
export function fitCubic(
  points: readonly EdgePoint[],
  range: CurveRange,
  maxRefitCount: number,
): CubicFit {
  const step = range.endIndex - range.startIndex > MAX_UNTHINNED_COUNT ? THINNED_STEP : 1;
  const { samples, chord, arcLength } = collectSamples(points, range, step);
  for (let refitCount = maxRefitCount; ; refitCount--) {
    const fit = projectSamples(samples, chord, solveHandles(samples, chord, arcLength, range));
    const isRecoverable = fit.error > 1 && fit.error <= MAX_REFIT_IMPROVEMENT ** refitCount;
    if (!isRecoverable) return fit;
  }
}

function collectSamples(
  points: readonly EdgePoint[],
  { startIndex, endIndex }: CurveRange,
  step: number,
): SampleSet {
  const { x: startX, y: startY } = getPoint(points, startIndex);
  const end = getPoint(points, endIndex);
  const chord = { x: end.x - startX, y: end.y - startY };
  const samples: Sample[] = [];
  let arcLength = 0;
  let x = 0;
  let y = 0;
  for (
    let index = startIndex + step, point = points[index];
    point && index < endIndex;
    point = points[(index += step)]
  ) {
    const stepX = point.x - startX - x;
    const stepY = point.y - startY - y;
    x += stepX;
    y += stepY;
    arcLength += Math.sqrt(stepX * stepX + stepY * stepY);
    samples.push({ x, y, t: arcLength, tolerancePx: point.tolerancePx });
  }
  arcLength = arcLength + Math.hypot(chord.x - x, chord.y - y) || 1;
  for (let index = 0, sample = samples[0]; sample; sample = samples[++index]) sample.t /= arcLength;
  return { samples, chord, arcLength };
}

function solveHandles(
  samples: readonly Sample[],
  chord: Point,
  arcLength: number,
  range: CurveRange,
): Handles {
  const { x: chordX, y: chordY } = chord;
  // The normal equations are [c11 c12; c12 c22] × [startHandle; endHandle] = [first; second].
  let c11 = REGULARIZATION_WEIGHT;
  let c12 = 0;
  let c22 = REGULARIZATION_WEIGHT;
  let firstX = (REGULARIZATION_WEIGHT * chordX) / 3;
  let firstY = (REGULARIZATION_WEIGHT * chordY) / 3;
  let secondX = -firstX;
  let secondY = -firstY;
  for (let index = 0, sample = samples[0]; sample; sample = samples[++index]) {
    const { t } = sample;
    const weightSum = 3 * t * (1 - t);
    const secondWeight = weightSum * t;
    const firstWeight = weightSum - secondWeight;
    const chordWeight = secondWeight + t * t * t;
    const residualX = sample.x - chordWeight * chordX;
    const residualY = sample.y - chordWeight * chordY;
    c11 += firstWeight * firstWeight;
    c12 += firstWeight * secondWeight;
    c22 += secondWeight * secondWeight;
    firstX += firstWeight * residualX;
    firstY += firstWeight * residualY;
    secondX += secondWeight * residualX;
    secondY += secondWeight * residualY;
  }

  // A corner takes its tangent from the unconstrained solution.
  const start =
    range.startTangent ??
    getDirection(ORIGIN, { x: c22 * firstX - c12 * secondX, y: c22 * firstY - c12 * secondY });
  const end =
    range.endTangent ??
    getDirection(ORIGIN, { x: c12 * firstX - c11 * secondX, y: c12 * firstY - c11 * secondY });
  const coupling = -c12 * (start.x * end.x + start.y * end.y);
  const first = firstX * start.x + firstY * start.y;
  const second = -(secondX * end.x + secondY * end.y);
  const determinant = c11 * c22 - coupling * coupling;
  const startLength = limitHandleLength((c22 * first - coupling * second) / determinant, arcLength);
  const endLength = limitHandleLength((c11 * second - coupling * first) / determinant, arcLength);
  return {
    startHandle: { x: startLength * start.x, y: startLength * start.y },
    endHandle: { x: -endLength * end.x, y: -endLength * end.y },
  };
}

function limitHandleLength(length: number, arcLength: number): number {
  if (length > MAX_HANDLE_RATIO * arcLength) return MAX_HANDLE_RATIO * arcLength;
  return length > MIN_HANDLE_RATIO * arcLength ? length : MIN_HANDLE_RATIO * arcLength;
}

/** Moves each sample's `t` one Newton step toward its nearest curve point, and measures the fit. */
function projectSamples(
  samples: readonly Sample[],
  chord: Point,
  { startHandle, endHandle }: Handles,
): CubicFit {
  // The curve is ((a × t + b) × t + c) × t.
  const cx = 3 * startHandle.x;
  const cy = 3 * startHandle.y;
  const bx = 3 * (chord.x + endHandle.x) - 2 * cx;
  const by = 3 * (chord.y + endHandle.y) - 2 * cy;
  const ax = chord.x - bx - cx;
  const ay = chord.y - by - cy;
  let maxSquaredError = 0;
  for (let index = 0, sample = samples[0]; sample; sample = samples[++index]) {
    const { x, y, tolerancePx } = sample;
    let { t } = sample;
    const quadraticX = (ax * t + bx) * t;
    const quadraticY = (ay * t + by) * t;
    const velocityX = 3 * quadraticX - bx * t + cx;
    const velocityY = 3 * quadraticY - by * t + cy;
    const lag = (x - (quadraticX + cx) * t) * velocityX + (y - (quadraticY + cy) * t) * velocityY;
    t += lag / (velocityX * velocityX + velocityY * velocityY || 1);
    if (t < 0) t = 0;
    else if (t > 1) t = 1;
    sample.t = t;
    const errorX = ((ax * t + bx) * t + cx) * t - x;
    const errorY = ((ay * t + by) * t + cy) * t - y;
    const squaredError = (errorX * errorX + errorY * errorY) / (tolerancePx * tolerancePx);
    if (squaredError > maxSquaredError) maxSquaredError = squaredError;
  }
  return { startHandle, endHandle, error: Math.sqrt(maxSquaredError) };
}
