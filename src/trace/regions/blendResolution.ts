import { clampNumber } from '../../geometry/scalar';
import { type Bitmap } from '../bitmap';
import { BLANK_COLOR, BLANK_LABEL, type Palette } from '../colors/palette';
import { getSquaredDistance, unpackPixel, type Rgb } from '../colors/rgb';

/** How far from a blended pixel the pure color on each side may be. */
const MAX_BLEND_DISTANCE_PX = 3;
/** Compression noise moves a blend 12 levels from the line between its two colors. */
const BLEND_SQUARED_TOLERANCE = 12 ** 2;
/** A line that straddles two pixels covers less than half of each, and must not break there. */
const MIN_LINE_PEAK_RATIO = 0.3;

interface LabeledBitmap extends Bitmap {
  labels: Uint8Array;
  palette: Palette;
}

/** The mix of two palette colors that is nearest to a color. */
interface Blend {
  /** The share of the second color, from 0 to 1. */
  ratio: number;
  squaredError: number;
}

/** Returns the label of the nearer pure color if the pixel is a blend, and else its own label. */
export function resolveBlend(source: LabeledBitmap, index: number): number {
  const { labels, width } = source;
  const isHorizontal = getContrast(source, index, 1) >= getContrast(source, index, width);
  const acrossStep = isHorizontal ? 1 : width;
  const alongStep = isHorizontal ? width : 1;
  return (
    resolveLineBlend(source, index, acrossStep) ??
    resolveEdgeBlend(source, index, acrossStep) ??
    resolveLineBlend(source, index, alongStep) ??
    labels[index] ??
    0
  );
}

function getContrast({ labels, palette }: LabeledBitmap, index: number, step: number): number {
  return palette.squaredDistances[labels[index - step] ?? 0]?.[labels[index + step] ?? 0] ?? 0;
}

/** Returns null unless the pixel is a blend of two different colors on either side of it. */
function resolveEdgeBlend(source: LabeledBitmap, index: number, step: number): number | null {
  const label = source.labels[index];
  const firstLabel = findPureLabel(source, index, -step);
  const secondLabel = findPureLabel(source, index, step);
  if (firstLabel === secondLabel || firstLabel === label || secondLabel === label) return null;
  const ratio = findBlendRatio(source, index, firstLabel, secondLabel);
  if (ratio === null) return null;
  return ratio < 0.5 ? firstLabel : secondLabel;
}

/**
 * A thin line has no pixel of its pure color, so that color is inferred from its strongest pixel.
 * Returns null unless the pixel is on a line with one background on both sides.
 */
function resolveLineBlend(source: LabeledBitmap, index: number, step: number): number | null {
  const { pixels, labels, palette } = source;
  const startIndex = findBackgroundIndex(source, index, -step);
  const endIndex = findBackgroundIndex(source, index, step);
  const backgroundLabel = labels[startIndex] ?? 0;
  if (startIndex === index || backgroundLabel !== labels[endIndex]) return null;

  const background = palette.colors[backgroundLabel] ?? BLANK_COLOR;
  let peakIndex = index;
  let peakContrast = 0;
  for (let lineIndex = startIndex + step; lineIndex < endIndex; lineIndex += step) {
    const contrast = getSquaredDistance(unpackPixel(pixels[lineIndex] ?? 0), background);
    if (contrast <= peakContrast) continue;
    peakIndex = lineIndex;
    peakContrast = contrast;
  }
  const lineLabel = findLineLabel(source, peakIndex, backgroundLabel);
  const ratio = findBlendRatio(source, index, backgroundLabel, lineLabel);
  if (ratio === null) return null;
  const minRatio = index === peakIndex ? MIN_LINE_PEAK_RATIO : 0.5;
  return ratio >= minRatio ? lineLabel : backgroundLabel;
}

/** Returns the label whose blend with the background matches the peak, preferring its own. */
function findLineLabel(
  { pixels, labels, palette }: LabeledBitmap,
  peakIndex: number,
  backgroundLabel: number,
): number {
  const peak = unpackPixel(pixels[peakIndex] ?? 0);
  const peakLabel = labels[peakIndex] ?? 0;
  let lineLabel = peakLabel;
  let minError =
    fitBlend(peak, backgroundLabel, peakLabel, palette).squaredError - BLEND_SQUARED_TOLERANCE;
  for (let label = BLANK_LABEL + 1; label < palette.colors.length && minError > 0; label++) {
    const { squaredError } = fitBlend(peak, backgroundLabel, label, palette);
    if (squaredError >= minError) continue;
    lineLabel = label;
    minError = squaredError;
  }
  return lineLabel;
}

/** Returns null if the pixel's own label matches it better than any blend of the two labels. */
function findBlendRatio(
  { pixels, labels, palette }: LabeledBitmap,
  index: number,
  firstLabel: number,
  secondLabel: number,
): number | null {
  const color = unpackPixel(pixels[index] ?? 0);
  const { ratio, squaredError } = fitBlend(color, firstLabel, secondLabel, palette);
  const ownError = getSquaredDistance(color, palette.colors[labels[index] ?? 0] ?? BLANK_COLOR);
  return squaredError <= ownError + BLEND_SQUARED_TOLERANCE ? ratio : null;
}

function fitBlend(color: Rgb, firstLabel: number, secondLabel: number, palette: Palette): Blend {
  const { colors, squaredDistances } = palette;
  const squaredLength = squaredDistances[firstLabel]?.[secondLabel] || 1;
  const firstError = getSquaredDistance(color, colors[firstLabel] ?? BLANK_COLOR);
  const secondError = getSquaredDistance(color, colors[secondLabel] ?? BLANK_COLOR);
  const projection = 0.5 + (firstError - secondError) / (2 * squaredLength);
  const ratio = clampNumber(projection, 0, 1);
  return { ratio, squaredError: firstError - ratio * (2 * projection - ratio) * squaredLength };
}

/** Returns the nearest pixel of the most common color within range, which can be `index`. */
function findBackgroundIndex(
  { pixels, labels, palette: { colors } }: LabeledBitmap,
  index: number,
  step: number,
): number {
  let backgroundIndex = index;
  let maxSampleCount = 0;
  for (let stepCount = 0; stepCount <= MAX_BLEND_DISTANCE_PX; stepCount++) {
    const neighborIndex = index + stepCount * step;
    if ((pixels[neighborIndex] ?? 0) >= 0) break;
    const sampleCount = colors[labels[neighborIndex] ?? 0]?.sampleCount ?? 0;
    if (sampleCount <= maxSampleCount) continue;
    backgroundIndex = neighborIndex;
    maxSampleCount = sampleCount;
  }
  return backgroundIndex;
}

/** Steps away from the pixel for as long as the colors move away from its own. */
function findPureLabel(
  { pixels, labels, palette }: LabeledBitmap,
  index: number,
  step: number,
): number {
  let pureLabel = labels[index] ?? 0;
  const distances = palette.squaredDistances[pureLabel] ?? [];
  for (let stepCount = 1; stepCount <= MAX_BLEND_DISTANCE_PX; stepCount++) {
    const neighborIndex = index + stepCount * step;
    const label = labels[neighborIndex] ?? 0;
    const isTransparent = (pixels[neighborIndex] ?? 0) >= 0;
    if (isTransparent || (distances[label] ?? 0) < (distances[pureLabel] ?? 0)) break;
    pureLabel = label;
  }
  return pureLabel;
}
