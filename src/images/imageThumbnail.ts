import { type ImageId } from '../document/photo';
import { type Skia } from '../services/skia';
import { openStoredImage, type ImageStore } from './ImageStore';
import {
  downscaleSize,
  drawScaledImage,
  encodePngDataUri,
  getImageSize,
  rasterizeDrawing,
} from './rasterImage';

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
    const thumbnailSize = downscaleSize(size, scale);
    return rasterizeDrawing(
      skia,
      thumbnailSize,
      (canvas) => drawScaledImage(canvas, image, thumbnailSize),
      encodePngDataUri,
    );
  } finally {
    image.dispose();
  }
}
