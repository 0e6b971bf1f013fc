import { type Size } from '../../geometry/bounds';
import { ImageFormat, type SkCanvas, type Skia, type SkImage } from '../../services/skia';

export type RasterFormat = 'png' | 'jpg' | 'webp';

const SKIA_IMAGE_FORMATS: Record<RasterFormat, ImageFormat> = {
  png: ImageFormat.PNG,
  jpg: ImageFormat.JPEG,
  webp: ImageFormat.WEBP,
};

export const DEFAULT_QUALITY = 90;

/** The device has too little memory for the pixels of an image or for its encoded bytes. */
export class AllocationError extends Error {
  constructor({ width, height }: Size) {
    super(`cannot allocate an image of ${width} × ${height} px`);
    this.name = 'AllocationError';
  }
}

/**
 * Draws onto a transparent surface and passes its pixels to `readImage`. The surface is released
 * before the function returns, so a sequence of calls holds one surface at a time.
 */
export function rasterizeDrawing<Result>(
  skia: Skia,
  sizePx: Size,
  drawContent: (canvas: SkCanvas) => void,
  readImage: (image: SkImage) => Result,
): Result {
  // MakeOffscreen would be limited to the GPU's texture size.
  const surface = skia.Surface.Make(sizePx.width, sizePx.height);
  if (!surface) throw new AllocationError(sizePx);
  let image: SkImage | null = null;
  try {
    drawContent(surface.getCanvas());
    image = surface.makeImageSnapshot();
    return readImage(image);
  } finally {
    image?.dispose();
    surface.dispose();
  }
}

/** `quality` is 1 to 100. PNG ignores it, and WebP is lossless at 100. */
export function encodeImage(
  image: SkImage,
  format: RasterFormat,
  quality = DEFAULT_QUALITY,
): Uint8Array {
  // The native encoders return null on failure, although the declared type excludes it.
  const bytes: Uint8Array | null = image.encodeToBytes(SKIA_IMAGE_FORMATS[format], quality);
  if (!bytes) throw new AllocationError({ width: image.width(), height: image.height() });
  return bytes;
}
