import { type Bitmap } from '../bitmap';
import { processInChunks, type Task } from '../task';
import { BLANK_LABEL, type Palette } from './palette';
import { findNearestColor, unpackPixel } from './rgb';

const PIXELS_PER_CHUNK = 8192;

/** Returns the index of the nearest palette color for each pixel. */
export function* labelPixels({ pixels }: Bitmap, palette: Palette): Task<Uint8Array> {
  const labels = new Uint8Array(pixels.length).fill(BLANK_LABEL);
  // Keyed by the top six bits of each channel. An entry is the label plus 1, or 0 until needed.
  const lookupTable = new Uint8Array(1 << 22);
  yield* processInChunks(pixels.length, PIXELS_PER_CHUNK, (startIndex, endIndex) =>
    labelRange(pixels, labels, lookupTable, palette, startIndex, endIndex),
  );
  return labels;
}

function labelRange(
  pixels: Int32Array,
  labels: Uint8Array,
  lookupTable: Uint8Array,
  { colors, isWhiteBlank }: Palette,
  startIndex: number,
  endIndex: number,
): void {
  const firstLabel = isWhiteBlank ? BLANK_LABEL : BLANK_LABEL + 1;
  let previousPixel;
  let label = BLANK_LABEL;
  for (let index = startIndex; index < endIndex; index++) {
    const pixel = pixels[index] ?? 0;
    if (pixel !== previousPixel) {
      if (pixel >= 0) continue;
      previousPixel = pixel;
      label =
        (lookupTable[(pixel >> 2) & 0x3f3f3f] ||=
          findNearestColor(unpackPixel(pixel), colors, firstLabel) + 1) - 1;
    }
    labels[index] = label;
  }
}
