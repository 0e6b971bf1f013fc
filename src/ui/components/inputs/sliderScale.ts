import { clampNumber, roundNumber } from '../../../geometry/scalar';

export interface SliderRange {
  min: number;
  max: number;
  step: number;
  /** `logarithmic` gives the low end of a wide range most of the track. */
  scale: 'linear' | 'logarithmic';
}

/** On a logarithmic track, the value changes this many times faster at the end than at the start. */
const LOGARITHMIC_BASE = 100;
const ACCESSIBILITY_STEP_FRACTION = 0.05;

/** Returns the position of `value` on the track, from 0 to 1. */
export function convertValueToFraction(value: number, { min, max, scale }: SliderRange): number {
  const ratio = max > min ? clampNumber((value - min) / (max - min), 0, 1) : 0;
  if (scale === 'linear') return ratio;
  return Math.log1p(ratio * (LOGARITHMIC_BASE - 1)) / Math.log(LOGARITHMIC_BASE);
}

/** Returns the multiple of `step` at a position on the track, clamped to the range. */
export function convertFractionToValue(fraction: number, range: SliderRange): number {
  const { min, max, scale } = range;
  const ratio =
    scale === 'linear' ? fraction : (LOGARITHMIC_BASE ** fraction - 1) / (LOGARITHMIC_BASE - 1);
  return snapToStep(min + ratio * (max - min), range);
}

/** Moves `value` a twentieth of the track, and at least one step, for a screen reader. */
export function adjustValue(value: number, direction: 1 | -1, range: SliderRange): number {
  const fraction = convertValueToFraction(value, range) + direction * ACCESSIBILITY_STEP_FRACTION;
  const distance = Math.abs(convertFractionToValue(fraction, range) - value);
  return snapToStep(value + direction * Math.max(distance, range.step), range);
}

export function countDecimals(step: number): number {
  return String(step).split('.')[1]?.length ?? 0;
}

function snapToStep(value: number, { min, max, step }: SliderRange): number {
  return clampNumber(roundNumber(Math.round(value / step) * step, countDecimals(step)), min, max);
}
