import { type Bitmap } from '../bitmap';
import { BLANK_LABEL, type Palette } from '../colors/palette';
import { type Task } from '../task';
import { resolveBlend } from './blendResolution';
import { RUNS_PER_CHUNK, type Runs } from './runs';

const BLENDS_PER_CHUNK = 512;
const MAX_BAND_WIDTH_PX = 2;

/**
 * An antialiased pixel between two colors can be nearest to a third, which would be traced as a
 * halo. This gives each such pixel the nearer of the two labels, in place.
 */
export function* removeEdgeBlends(
  bitmap: Bitmap,
  labels: Uint8Array,
  runs: Runs,
  palette: Palette,
): Task<void> {
  const colorCount = palette.colors.length - (palette.isWhiteBlank ? 0 : 1);
  if (colorCount < 3) return;
  const source = { ...bitmap, labels: labels.slice(), palette };
  let blendCount = 0;
  for (let run = 0; run < runs.count; run++) {
    if (run % RUNS_PER_CHUNK === 0) yield;
    const start = runs.starts[run] ?? 0;
    const end = runs.starts[run + 1] ?? 0;
    if (runs.labels[run] === BLANK_LABEL || !isThinBand(source.labels, start, end, bitmap.width))
      continue;
    for (let index = start; index < end; index++) {
      labels[index] = resolveBlend(source, index);
      if (++blendCount % BLENDS_PER_CHUNK === 0) yield;
    }
  }
}

function isThinBand(labels: Uint8Array, start: number, end: number, bitmapWidth: number): boolean {
  if (end - start <= MAX_BAND_WIDTH_PX) return true;
  const middle = (start + end) >> 1;
  const label = labels[middle];
  for (let offset = bitmapWidth; offset <= MAX_BAND_WIDTH_PX * bitmapWidth; offset += bitmapWidth) {
    if (labels[middle - offset] !== label && labels[middle + offset] !== label) return true;
  }
  return false;
}
