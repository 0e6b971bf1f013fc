import { type Bitmap } from '../bitmap';
import { BLANK_COLOR, BLANK_LABEL, type Palette } from '../colors/palette';
import { type Rgb } from '../colors/rgb';
import { processInChunks, type Task } from '../task';
import { type Runs } from './runs';

const RUNS_PER_CHUNK = 256;
const MAX_BAND_WIDTH_PX = 2;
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
 * halo. This gives each such pixel of artwork the nearer of the two labels, in place.
 */
export function* removeEdgeBlends(
  bitmap: Bitmap,
  labels: Uint8Array,
  runs: Runs,
  palette: Palette,
): Task<void> {
  const colorCount = palette.colors.length - (palette.isWhiteBlank ? 0 : 1);
  if (!palette.isArtwork || colorCount < 3) return;
  const source = { ...bitmap, labels: labels.slice(), palette };
  const verticalReach = MAX_BAND_WIDTH_PX * bitmap.width;
  yield* processInChunks(runs.count, RUNS_PER_CHUNK, (startRun, endRun) => {
    for (let run = startRun; run < endRun; run++) {
      const label = runs.labels[run];
      if (label === BLANK_LABEL) continue;
      const start = runs.starts[run] ?? 0;
      const end = runs.starts[run + 1] ?? 0;
      const middle = (start + end) >> 1;
      const isThinBand =
        end - start <= MAX_BAND_WIDTH_PX ||
        (source.labels[middle - verticalReach] !== label &&
          source.labels[middle + verticalReach] !== label) ||
        (source.labels[middle - bitmap.width] !== label &&
          source.labels[middle + bitmap.width] !== label);
      if (!isThinBand) continue;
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

  const pixel = pixels[index] ?? 0;
  const squaredLength = squaredDistances[firstLabel]?.[secondLabel] ?? 0;
  const firstDistance = getSquaredError(pixel, colors[firstLabel]);
  const blendRatio =
    0.5 + (firstDistance - getSquaredError(pixel, colors[secondLabel])) / (2 * squaredLength);
  if (blendRatio <= 0 || blendRatio >= 1) return label;
  const blendError = firstDistance - blendRatio * blendRatio * squaredLength;
  if (blendError > getSquaredError(pixel, colors[label]) + BLEND_TOLERANCE * BLEND_TOLERANCE)
    return label;
  return blendRatio < 0.5 ? firstLabel : secondLabel;
}

function getSquaredError(pixel: number, color: Rgb = BLANK_COLOR): number {
  const r = (pixel & 255) - color.r;
  const g = ((pixel >> 8) & 255) - color.g;
  const b = ((pixel >> 16) & 255) - color.b;
  return r * r + g * g + b * b;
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
