import { clampNumber } from '../../geometry/scalar';
import { type Bitmap } from '../bitmap';
import { processInChunks, type Task } from '../task';
import { getBrightness, unpackPixel, type Rgb } from './rgb';

const PIXELS_PER_SAMPLE = 64;
const MIN_SAMPLE_COUNT = 2000;
const MAX_SAMPLE_COUNT = 10_000;
const SAMPLES_PER_CHUNK = 2000;
/** Multiples of the golden ratio spread evenly and never align with a pattern in the image. */
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;
/** Keeps the top five bits of each color channel. */
const BIN_MASK = 0xf8f8f8;
const MIN_EDGE_BRIGHTNESS_STEP = 90;
const SCAN_SPACING_PX = 4;

export const MAX_ARTWORK_BIN_COUNT = 250;
/** A color with fewer samples is a stray pixel. */
export const MIN_COLOR_SAMPLE_COUNT = 3;

/** The mean of `sampleCount` similar pixels. */
export interface ColorBin extends Rgb {
  sampleCount: number;
  /** The samples that equal the pixel to their right, as in artwork and unlike in a photo. */
  noiselessCount: number;
}

/** Samples the opaque pixels. It skips antialiased edges, whose blends are no color of the image. */
export function* sampleHistogram({ pixels, width }: Bitmap): Task<ColorBin[]> {
  const bins = new Map<number, ColorBin>();
  const sampleCount = clampNumber(
    Math.floor(pixels.length / PIXELS_PER_SAMPLE),
    MIN_SAMPLE_COUNT,
    MAX_SAMPLE_COUNT,
  );
  yield* processInChunks(sampleCount, SAMPLES_PER_CHUNK, (startIndex, endIndex) => {
    for (let sampleIndex = startIndex; sampleIndex < endIndex; sampleIndex++) {
      const index = Math.floor(sampleIndex * GOLDEN_RATIO * pixels.length) % pixels.length;
      const pixel = pixels[index] ?? 0;
      if (pixel >= 0 || isOnEdge(pixels, index, 1) || isOnEdge(pixels, index, width)) continue;
      addSample(bins, pixel, pixel === pixels[index + 1]);
    }
  });
  if (bins.size <= MAX_ARTWORK_BIN_COUNT) yield* addMissedColors(bins, pixels, width);
  return [...bins.values()];
}

/** Finds the small solid marks, such as a colored dot in a logo, that fell between the samples. */
function* addMissedColors(
  bins: Map<number, ColorBin>,
  pixels: Int32Array,
  width: number,
): Task<void> {
  for (let rowStart = 0; rowStart < pixels.length; rowStart += SCAN_SPACING_PX * width) {
    let previousKey;
    for (let index = rowStart; index < rowStart + width; index += SCAN_SPACING_PX) {
      const pixel = pixels[index] ?? 0;
      const key = pixel & BIN_MASK;
      if (key === previousKey || pixel >= 0) continue;
      if ((bins.get(key)?.sampleCount ?? 0) >= MIN_COLOR_SAMPLE_COUNT) {
        previousKey = key;
      } else if (isSolid(pixels, index, width)) {
        bins.set(key, {
          ...unpackPixel(pixel),
          sampleCount: MIN_COLOR_SAMPLE_COUNT,
          noiselessCount: MIN_COLOR_SAMPLE_COUNT,
        });
      }
    }
    yield;
  }
}

function isSolid(pixels: Int32Array, index: number, width: number): boolean {
  const key = (pixels[index] ?? 0) & BIN_MASK;
  return [-1, 1, -width, width].every(
    (offset) => ((pixels[index + offset] ?? 0) & BIN_MASK) === key,
  );
}

/** Tells whether the pixel is strictly between two very different neighbors, `step` away. */
function isOnEdge(pixels: Int32Array, index: number, step: number): boolean {
  const pixel = pixels[index] ?? 0;
  const previousPixel = pixels[index - step] ?? 0;
  const nextPixel = pixels[index + step] ?? 0;
  if (previousPixel === pixel || previousPixel >= 0 || nextPixel >= 0) return false;
  const previous = getBrightness(previousPixel);
  const next = getBrightness(nextPixel);
  if (Math.abs(next - previous) < MIN_EDGE_BRIGHTNESS_STEP) return false;
  const current = getBrightness(pixel);
  return (current - previous) * (next - current) > 0;
}

function addSample(bins: Map<number, ColorBin>, pixel: number, isNoiseless: boolean): void {
  let bin = bins.get(pixel & BIN_MASK);
  if (!bin) {
    bin = { r: 0, g: 0, b: 0, sampleCount: 0, noiselessCount: 0 };
    bins.set(pixel & BIN_MASK, bin);
  }
  if (isNoiseless) bin.noiselessCount++;
  const sampleCount = ++bin.sampleCount;
  bin.r += ((pixel & 255) - bin.r) / sampleCount;
  bin.g += (((pixel >> 8) & 255) - bin.g) / sampleCount;
  bin.b += (((pixel >> 16) & 255) - bin.b) / sampleCount;
}
