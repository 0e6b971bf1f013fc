import { clampNumber } from '../../geometry/scalar';
import { type Bitmap } from '../bitmap';
import { processInChunks, type Task } from '../task';
import { getBrightness } from './rgb';

export const SAMPLES_PER_CHUNK = 2000;

const PIXELS_PER_SAMPLE = 64;
const MIN_SAMPLE_COUNT = 2000;
const MAX_SAMPLE_COUNT = 10_000;
/** Multiples of the golden ratio spread evenly and never align with a pattern in the image. */
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;
const MAX_GRADIENT_BRIGHTNESS_STEP = 3;
const MIN_EDGE_BRIGHTNESS_STEP = 90;
/** A soft edge keeps changing by this share of its step beyond both neighbors of a pixel. */
const MIN_SOFT_EDGE_SLOPE = 0.08;

/** Opaque pixels from all over an image. */
export interface PixelSamples {
  interiorIndexes: number[];
  /** The interior pixels of a solid fill or a smooth gradient. */
  noiselessCount: number;
  /** The pixels that are strictly between two very different neighbors. */
  edgeIndexes: number[];
  /** The edge pixels on a transition that is wider than antialiasing makes it. */
  softEdgeCount: number;
}

export function* samplePixels({ pixels, width }: Bitmap): Task<PixelSamples> {
  const samples: PixelSamples = {
    interiorIndexes: [],
    noiselessCount: 0,
    edgeIndexes: [],
    softEdgeCount: 0,
  };
  const sampleCount = clampNumber(
    Math.floor(pixels.length / PIXELS_PER_SAMPLE),
    MIN_SAMPLE_COUNT,
    MAX_SAMPLE_COUNT,
  );
  yield* processInChunks(sampleCount, SAMPLES_PER_CHUNK, (startIndex, endIndex) => {
    for (let sampleIndex = startIndex; sampleIndex < endIndex; sampleIndex++) {
      const index = Math.floor(sampleIndex * GOLDEN_RATIO * pixels.length) % pixels.length;
      const pixel = pixels[index] ?? 0;
      if (pixel >= 0) continue;
      const edgeKind = getEdgeKind(pixels, index, 1) ?? getEdgeKind(pixels, index, width);
      (edgeKind ? samples.edgeIndexes : samples.interiorIndexes).push(index);
      if (edgeKind === 'soft') samples.softEdgeCount++;
      if (!edgeKind && isNoiseless(pixel, pixels[index + 1] ?? 0)) samples.noiselessCount++;
    }
  });
  return samples;
}

function isNoiseless(pixel: number, neighbor: number): boolean {
  return (
    pixel === neighbor ||
    Math.abs(getBrightness(pixel) - getBrightness(neighbor)) <= MAX_GRADIENT_BRIGHTNESS_STEP
  );
}

/** Compares the pixel with its neighbors `step` away. Returns null if it is not on an edge. */
function getEdgeKind(pixels: Int32Array, index: number, step: number): 'sharp' | 'soft' | null {
  const pixel = pixels[index] ?? 0;
  const previousPixel = pixels[index - step] ?? 0;
  const nextPixel = pixels[index + step] ?? 0;
  if (previousPixel === pixel || previousPixel >= 0 || nextPixel >= 0) return null;
  const previous = getBrightness(previousPixel);
  const next = getBrightness(nextPixel);
  if (Math.abs(next - previous) < MIN_EDGE_BRIGHTNESS_STEP) return null;
  const current = getBrightness(pixel);
  if ((current - previous) * (next - current) <= 0) return null;
  const slopeBefore = (previous - getBrightness(pixels[index - 2 * step] ?? 0)) / (next - previous);
  const slopeAfter = (getBrightness(pixels[index + 2 * step] ?? 0) - next) / (next - previous);
  return Math.min(slopeBefore, slopeAfter) >= MIN_SOFT_EDGE_SLOPE ? 'soft' : 'sharp';
}
