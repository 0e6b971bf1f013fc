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
export function computeMeanError(
  actual: RgbaImage,
  expected: RgbaImage,
  region = { x: 0, y: 0, width: expected.width, height: expected.height },
): number {
  const { width, height } = expected;
  if (actual.width !== width || actual.height !== height) {
    throw new RangeError(
      `actual is ${actual.width} × ${actual.height}, expected is ${width} × ${height}`,
    );
  }
  const left = Math.max(0, Math.floor(region.x));
  const top = Math.max(0, Math.floor(region.y));
  const right = Math.min(width, Math.ceil(region.x + region.width));
  const bottom = Math.min(height, Math.ceil(region.y + region.height));
  // A global lookup in Jest's sandbox costs more than the rest of the loop body.
  const { abs } = Math;
  let errorSum = 0;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const offset = (y * width + x) * 4;
      for (let channel = 0; channel < 3; channel++) {
        errorSum += abs(
          blendOverWhite(actual.pixels, offset, channel) -
            blendOverWhite(expected.pixels, offset, channel),
        );
      }
    }
  }
  return errorSum / ((right - left) * (bottom - top) * 3 * 255);
}

function blendOverWhite(pixels: Uint8Array, offset: number, channel: number): number {
  const alpha = (pixels[offset + 3] ?? 0) / 255;
  return (pixels[offset + channel] ?? 0) * alpha + 255 * (1 - alpha);
}
