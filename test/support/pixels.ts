import { type Bounds, createBounds } from '../../src/geometry/bounds';
import { clampNumber } from '../../src/geometry/scalar';
import { openEncodedImage, rasterizeDrawing, readImagePixels } from '../../src/images/rasterImage';
import { type SkCanvas, type SkImage } from '../../src/services/skia';
import { getSkia } from './skia';

/** Unpremultiplied RGBA, four bytes a pixel, in row-major order. */
export interface RgbaImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

export function readRgbaImage(image: SkImage): RgbaImage {
  const { rgbaBytes, ...size } = readImagePixels(image);
  return { ...size, pixels: rgbaBytes };
}

/** Decodes a PNG, JPEG, WebP or GIF file. */
export function decodeImage(bytes: Uint8Array): RgbaImage {
  const image = openEncodedImage(getSkia(), bytes);
  if (!image) throw new Error(`${bytes.length} bytes are not a supported image`);
  const rgbaImage = readRgbaImage(image);
  image.dispose();
  return rgbaImage;
}

/** Returns what `draw` paints on a transparent surface. */
export function rasterize(
  width: number,
  height: number,
  draw: (canvas: SkCanvas) => void,
): RgbaImage {
  return rasterizeDrawing(getSkia(), { width, height }, draw, readRgbaImage);
}

/** Returns `[red, green, blue, alpha]`, each from 0 to 255. */
export function getPixel({ width, height, pixels }: RgbaImage, x: number, y: number): number[] {
  if (x < 0 || x >= width || y < 0 || y >= height) {
    throw new RangeError(`(${x}, ${y}) is outside the ${width} × ${height} image`);
  }
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [...pixels.subarray(offset, offset + 4)];
}

/** Returns the mean absolute RGB difference of the two images over white, from 0 to 1. */
export function computeMeanError(actual: RgbaImage, expected: RgbaImage, region?: Bounds): number {
  return compareImages(actual, expected).getMeanError(region);
}

/** Compares each pixel once, for the mean errors of many regions. */
export function compareImages(actual: RgbaImage, expected: RgbaImage) {
  const { width, height } = expected;
  if (actual.width !== width || actual.height !== height) {
    throw new RangeError(
      `actual is ${actual.width} × ${actual.height}, expected is ${width} × ${height}`,
    );
  }
  const prefixSums = computeErrorPrefixSums(actual.pixels, expected.pixels);
  return {
    getMeanError(region: Bounds = createBounds(expected)): number {
      const left = clampNumber(Math.floor(region.x), 0, width);
      const top = clampNumber(Math.floor(region.y), 0, height);
      const right = clampNumber(Math.ceil(region.x + region.width), 0, width);
      const bottom = clampNumber(Math.ceil(region.y + region.height), 0, height);
      let errorSum = 0;
      for (let y = top; y < bottom; y++) {
        errorSum += (prefixSums[y * width + right] ?? 0) - (prefixSums[y * width + left] ?? 0);
      }
      return errorSum / ((right - left) * (bottom - top) * 3 * 255);
    },
  };
}

/** Entry N is the total channel difference of the first N pixels. */
function computeErrorPrefixSums(actual: Uint8Array, expected: Uint8Array): Float64Array {
  const pixelCount = expected.length / 4;
  const prefixSums = new Float64Array(pixelCount + 1);
  let errorSum = 0;
  for (let index = 0; index < pixelCount; index++) {
    for (let channel = 0; channel < 3; channel++) {
      errorSum += Math.abs(
        blendOverWhite(actual, index * 4, channel) - blendOverWhite(expected, index * 4, channel),
      );
    }
    prefixSums[index + 1] = errorSum;
  }
  return prefixSums;
}

function blendOverWhite(pixels: Uint8Array, offset: number, channel: number): number {
  const value = pixels[offset + channel] ?? 0;
  const alpha = pixels[offset + 3] ?? 0;
  return alpha === 255 ? value : 255 - ((255 - value) * alpha) / 255;
}
