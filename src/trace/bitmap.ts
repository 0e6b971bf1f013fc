import { type ImagePixels } from '../images/rasterImage';

/** Wide enough that no stage needs a bounds check when it reads the neighbors of a pixel. */
export const PADDING_PX = 2;

/** An image inside a transparent margin of `PADDING_PX`, which `width` and `height` include. */
export interface Bitmap {
  width: number;
  height: number;
  /** Each pixel is 0xAABBGGRR, so it is negative exactly when it is at least half opaque. */
  pixels: Int32Array;
}

export function isPadding({ width, height }: Bitmap, index: number): boolean {
  const column = index % width;
  const row = (index - column) / width;
  return Math.min(column, row, width - 1 - column, height - 1 - row) < PADDING_PX;
}

export function createBitmap(image: ImagePixels): Bitmap {
  const width = image.width + 2 * PADDING_PX;
  const height = image.height + 2 * PADDING_PX;
  const bytes = new Uint8Array(4 * width * height);
  const rowByteCount = 4 * image.width;
  for (let y = 0; y < image.height; y++) {
    const row = image.rgbaBytes.subarray(y * rowByteCount, (y + 1) * rowByteCount);
    bytes.set(row, 4 * ((y + PADDING_PX) * width + PADDING_PX));
  }
  return { width, height, pixels: new Int32Array(bytes.buffer) };
}
