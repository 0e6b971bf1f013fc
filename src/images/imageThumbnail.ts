import { type ImageId } from '../document/photo';
import { type Skia } from '../services/skia';
import { openStoredImage, type ImageStore } from './imageStore';
import { downscaleSize, getImageSize, resampleImage } from './rasterImage';

/** Returns a reduced copy of a stored image as the data URI of a PNG. */
export async function renderImageThumbnail(
  skia: Skia,
  imageStore: ImageStore,
  imageId: ImageId,
  longestSidePx: number,
): Promise<string> {
  const image = await openStoredImage(skia, imageStore, imageId);
  try {
    const size = getImageSize(image);
    const scale = longestSidePx / Math.max(size.width, size.height);
    const thumbnail = resampleImage(skia, image, downscaleSize(size, scale));
    const base64 = thumbnail.encodeToBase64();
    thumbnail.dispose();
    return `data:image/png;base64,${base64}`;
  } finally {
    image.dispose();
  }
}
