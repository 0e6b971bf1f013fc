import { imageDimensionsFromData } from 'image-dimensions';

import { assertWithinLimit } from '../document/limits';
import { FULL_CROP_RECT, type Photo } from '../document/photo';
import { type Size } from '../geometry/bounds';
import { StorageFullError } from '../services/errors';
import { type ExternalFile, type Services } from '../services/services';
import { AlphaType, ColorType, ImageFormat, type SkImage } from '../services/skia';
import { convertToSrgb } from './colorConversion';
import { UnreadableImageError } from './errors';
import { type ImageStore } from './ImageStore';
import { downscaleSize, getImageSize, openEncodedImage } from './rasterImage';
import { isTruncated } from './truncation';

const MAX_STORED_SIDE_PX = 6000;
const JPEG_QUALITY = 92;
/** Screenshots and artwork stay lossless. A larger opaque PNG is stored as a photo. */
const MAX_OPAQUE_PNG_PIXEL_COUNT = 6_000_000;

type DecodeServices = Pick<Services, 'skia' | 'imageConverter'>;

interface DecodedImage {
  /** Upright, in sRGB and at most `MAX_STORED_SIDE_PX` a side. The caller disposes it. */
  image: SkImage;
  storageFormat: ImageFormat;
}

/**
 * Stores the pixels of `file` without any of its metadata, such as the location. Rejects with
 * `UnreadableImageError`, `LimitExceededError` or `StorageFullError`.
 */
export async function importImage(
  file: ExternalFile,
  services: DecodeServices,
  imageStore: ImageStore,
): Promise<Photo> {
  const { image, storageFormat } = await decodeImageFile(file, services);
  try {
    const imageId = await imageStore.writeImage(image.encodeToBytes(storageFormat, JPEG_QUALITY));
    return { imageId, widthPx: image.width(), heightPx: image.height(), cropRect: FULL_CROP_RECT };
  } finally {
    image.dispose();
  }
}

/** Rejects with `UnreadableImageError` or, before any pixel is decoded, `LimitExceededError`. */
export async function decodeImageFile(
  file: ExternalFile,
  services: DecodeServices,
): Promise<DecodedImage> {
  assertWithinLimit('imageFileMegabytes', file.byteCount / 1e6);
  const bytes = await runReadStep(file, () => file.readBytes());
  const header = await runReadStep(file, () => imageDimensionsFromData(bytes));
  assertMegapixels(header);
  if (isTruncated(bytes, header.type))
    throw new UnreadableImageError(`file ${file.name} is truncated`);

  const { skia, imageConverter } = services;
  const encodedImage = await runReadStep(
    file,
    async () =>
      openEncodedImage(skia, bytes) ??
      openEncodedImage(skia, await imageConverter.convertImage(bytes)),
  );
  let rasterImage: SkImage | undefined;
  try {
    // Skia applies the EXIF orientation, so its size can differ from the header's.
    const fullSize = getImageSize(encodedImage);
    assertMegapixels(fullSize);
    const size = downscaleSize(
      fullSize,
      MAX_STORED_SIDE_PX / Math.max(fullSize.width, fullSize.height),
    );
    const { alphaType, colorType } = encodedImage.getImageInfo();
    const isArtwork =
      ['png', 'gif'].includes(header.type) &&
      size.width * size.height <= MAX_OPAQUE_PNG_PIXEL_COUNT;
    // A color photo outgrows Skia's decode cache, and would be decoded again for each tile.
    if (colorType !== ColorType.Gray_8) {
      rasterImage = await runReadStep(file, () => encodedImage.makeNonTextureImage());
    }
    return {
      image: convertToSrgb(skia, rasterImage ?? encodedImage, size),
      storageFormat:
        alphaType === AlphaType.Opaque && !isArtwork ? ImageFormat.JPEG : ImageFormat.PNG,
    };
  } finally {
    rasterImage?.dispose();
    encodedImage.dispose();
  }
}

function assertMegapixels({ width, height }: Size): void {
  assertWithinLimit('imageMegapixels', (width * height) / 1e6);
}

/** The decoders report a damaged file by throwing or by returning nothing. */
async function runReadStep<Result>(
  { name }: ExternalFile,
  step: () => Promise<Result | null> | Result | null | undefined,
): Promise<Result> {
  let cause: unknown;
  try {
    const result = await step();
    if (result) return result;
  } catch (error) {
    if (error instanceof StorageFullError) throw error;
    cause = error;
  }
  throw new UnreadableImageError(`file ${name} is not a readable image`, { cause });
}
