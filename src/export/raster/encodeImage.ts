import { AllocationError } from '../../images/errors';
import { getImageSize } from '../../images/rasterImage';
import { ImageFormat, type SkImage } from '../../services/skia';

export type RasterFormat = 'png' | 'jpg' | 'webp';

const SKIA_IMAGE_FORMATS: Record<RasterFormat, ImageFormat> = {
  png: ImageFormat.PNG,
  jpg: ImageFormat.JPEG,
  webp: ImageFormat.WEBP,
};

export const RASTER_MIME_TYPES: Record<RasterFormat, string> = {
  png: 'image/png',
  jpg: 'image/jpeg',
  webp: 'image/webp',
};

export const DEFAULT_QUALITY = 90;

/** `quality` is 1 to 100. PNG ignores it, and WebP is lossless at 100. */
export function encodeImage(
  image: SkImage,
  format: RasterFormat,
  quality = DEFAULT_QUALITY,
): Uint8Array {
  // The native encoders return null on failure, although the declared type excludes it.
  const bytes: Uint8Array | null = image.encodeToBytes(SKIA_IMAGE_FORMATS[format], quality);
  if (!bytes) throw new AllocationError(getImageSize(image));
  return bytes;
}
