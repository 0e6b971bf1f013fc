import { type Bitmap } from '../bitmap';
import { MIN_COLOR_COUNT } from '../settings';
import { processInChunks, type Task } from '../task';
import { getBrightness, unpackPixel, type Rgb } from './rgb';
import { SAMPLES_PER_CHUNK, samplePixels, type PixelSamples } from './samples';

/** Keeps the top five bits of each color channel. */
const BIN_MASK = 0xf8f8f8;
const SCAN_SPACING_PX = 4;
const MAX_ARTWORK_BIN_COUNT = 400;
const MIN_ARTWORK_NOISELESS_RATIO = 0.6;
const MAX_ARTWORK_SOFT_EDGE_RATIO = 0.4;

/** A color with fewer samples is a stray pixel. */
export const MIN_COLOR_SAMPLE_COUNT = 3;

/** The mean of `sampleCount` similar pixels. */
export interface ColorBin extends Rgb {
  sampleCount: number;
  /** The sum over all samples of the brightness step to a neighboring pixel. */
  gradientSum: number;
}

export interface ImageTraits {
  /** True for digital artwork, and false for a photo or a scan. */
  isArtwork: boolean;
  /** True when colors meet at sharp edges, as in artwork and in any two-color trace. */
  isFlat: boolean;
}

interface Histogram extends ImageTraits {
  bins: ColorBin[];
}

/** The blends along the edges between flat colors are no colors of their own, and are left out. */
export function* buildHistogram(bitmap: Bitmap, colorCount: number): Task<Histogram> {
  const samples = yield* samplePixels(bitmap);
  const bins = new Map<number, ColorBin>();
  yield* addSamples(bins, bitmap, samples.interiorIndexes);
  const isArtwork = isDigitalArtwork(samples, bins.size);
  const isFlat = isArtwork || colorCount === MIN_COLOR_COUNT;
  if (isArtwork) yield* addMissedColors(bins, bitmap);
  if (!isFlat) yield* addSamples(bins, bitmap, samples.edgeIndexes);
  return { bins: [...bins.values()], isArtwork, isFlat };
}

/** Unlike a photo or a scan, digital artwork has few colors, no noise and sharp edges. */
function isDigitalArtwork(samples: PixelSamples, binCount: number): boolean {
  return (
    binCount <= MAX_ARTWORK_BIN_COUNT &&
    samples.noiselessCount >= MIN_ARTWORK_NOISELESS_RATIO * samples.interiorIndexes.length &&
    samples.softEdgeCount <= MAX_ARTWORK_SOFT_EDGE_RATIO * samples.edgeIndexes.length
  );
}

/** Finds the small solid marks, such as a colored dot in a logo, that fell between the samples. */
function* addMissedColors(bins: Map<number, ColorBin>, { pixels, width }: Bitmap): Task<void> {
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
          gradientSum: 0,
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

function addSamples(
  bins: Map<number, ColorBin>,
  bitmap: Bitmap,
  indexes: readonly number[],
): Task<void> {
  return processInChunks(indexes.length, SAMPLES_PER_CHUNK, (startIndex, endIndex) =>
    indexes.slice(startIndex, endIndex).forEach((index) => addSample(bins, bitmap, index)),
  );
}

function addSample(bins: Map<number, ColorBin>, { pixels, width }: Bitmap, index: number): void {
  const pixel = pixels[index] ?? 0;
  let bin = bins.get(pixel & BIN_MASK);
  if (!bin) {
    bin = { r: 0, g: 0, b: 0, sampleCount: 0, gradientSum: 0 };
    bins.set(pixel & BIN_MASK, bin);
  }
  const sampleCount = ++bin.sampleCount;
  bin.r += ((pixel & 255) - bin.r) / sampleCount;
  bin.g += (((pixel >> 8) & 255) - bin.g) / sampleCount;
  bin.b += (((pixel >> 16) & 255) - bin.b) / sampleCount;
  const neighbor = pixels[index + (index % 2 === 0 ? 1 : width)] ?? 0;
  if (neighbor < 0) bin.gradientSum += Math.abs(getBrightness(neighbor) - getBrightness(pixel));
}
