import { PADDING_PX, type Bitmap } from '../bitmap';
import { BLANK_COLOR, BLANK_LABEL, type Palette } from '../colors/palette';
import { getSquaredDistance, unpackPixel } from '../colors/rgb';
import { processInChunks, type Task } from '../task';
import { type Runs } from './runs';

const RUNS_PER_CHUNK = 256;
/** How far from a blended pixel the pure color on each side may be. */
const MAX_BLEND_REACH_PX = 3;
/** Compression noise moves a blend this far from the line between its two colors. */
const BLEND_TOLERANCE = 12;

interface LabeledBitmap extends Bitmap {
  labels: Uint8Array;
  palette: Palette;
}

/**
 * An antialiased pixel between two colors can be nearest to a third, which would be traced as a
 * halo. This gives each such pixel beside a flat color the nearer of the two labels, in place.
 */
export function* removeEdgeBlends(
  bitmap: Bitmap,
  labels: Uint8Array,
  runs: Runs,
  palette: Palette,
): Task<void> {
  const usedColors = palette.isWhiteBlank ? palette.colors : palette.colors.slice(1);
  if (usedColors.length < 3 || !usedColors.some(({ isFlat }) => isFlat)) return;
  const isFlat = palette.colors.map((color) => color.isFlat);
  const source = { ...bitmap, labels: labels.slice(), palette };

  function isThinBand(index: number, step: number): boolean {
    const before = source.labels[index - PADDING_PX * step] ?? 0;
    const after = source.labels[index + PADDING_PX * step] ?? 0;
    if (!isFlat[before] && !isFlat[after]) return false;
    return before !== source.labels[index] && after !== source.labels[index];
  }

  yield* processInChunks(runs.count, RUNS_PER_CHUNK, (startRun, endRun) => {
    for (let run = startRun; run < endRun; run++) {
      if (runs.labels[run] === BLANK_LABEL) continue;
      const start = runs.starts[run] ?? 0;
      const end = runs.starts[run + 1] ?? 0;
      const middle = (start + end) >> 1;
      if (!isThinBand(middle, 1) && !isThinBand(middle, bitmap.width)) continue;
      for (let index = start; index < end; index++) labels[index] = resolveBlend(source, index);
    }
  });
}

/** Returns the label of the nearer pure color if the pixel is a blend, and else its own label. */
function resolveBlend(source: LabeledBitmap, index: number): number {
  const { pixels, labels, width } = source;
  const { colors, squaredDistances } = source.palette;
  const label = labels[index] ?? 0;
  const horizontalContrast =
    squaredDistances[labels[index - 1] ?? 0]?.[labels[index + 1] ?? 0] ?? 0;
  const verticalContrast =
    squaredDistances[labels[index - width] ?? 0]?.[labels[index + width] ?? 0] ?? 0;
  const step = horizontalContrast >= verticalContrast ? 1 : width;
  const firstLabel = findPureLabel(source, index, -step);
  const secondLabel = findPureLabel(source, index, step);
  if (firstLabel === secondLabel || firstLabel === label || secondLabel === label) return label;

  const color = unpackPixel(pixels[index] ?? 0);
  const squaredLength = squaredDistances[firstLabel]?.[secondLabel] ?? 0;
  const firstDistance = getSquaredDistance(color, colors[firstLabel] ?? BLANK_COLOR);
  const secondDistance = getSquaredDistance(color, colors[secondLabel] ?? BLANK_COLOR);
  const blendRatio = 0.5 + (firstDistance - secondDistance) / (2 * squaredLength);
  if (blendRatio <= 0 || blendRatio >= 1) return label;
  const blendError = firstDistance - blendRatio * blendRatio * squaredLength;
  const ownError = getSquaredDistance(color, colors[label] ?? BLANK_COLOR);
  if (blendError > ownError + BLEND_TOLERANCE * BLEND_TOLERANCE) return label;
  return blendRatio < 0.5 ? firstLabel : secondLabel;
}

/** Steps away from the pixel for as long as the colors move away from its own. */
function findPureLabel(
  { pixels, labels, palette }: LabeledBitmap,
  index: number,
  step: number,
): number {
  let pureLabel = labels[index] ?? 0;
  const distances = palette.squaredDistances[pureLabel] ?? [];
  for (let reach = 1; reach <= MAX_BLEND_REACH_PX; reach++) {
    const neighborIndex = index + reach * step;
    const label = labels[neighborIndex] ?? 0;
    const isTransparent = (pixels[neighborIndex] ?? 0) >= 0;
    if (isTransparent || (distances[label] ?? 0) < (distances[pureLabel] ?? 0)) break;
    pureLabel = label;
  }
  return pureLabel;
}
