import { FULL_CROP_RECT } from '../../document/photo';
import {
  createStretchMatrix,
  transformBounds,
  type Bounds,
  type Size,
} from '../../geometry/bounds';
import { createScale } from '../../geometry/matrix';
import { roundNumber } from '../../geometry/scalar';
import { type ImageSource } from '../../images/imageSource';
import { downscaleSize, premultiplyImage, renderImage } from '../../images/rasterImage';
import { type ImageItem } from '../../render/displayList';
import { drawItems, type DrawResources } from '../../render/skia/drawItems';
import { fitCanvas } from '../../render/skia/fitCanvas';
import { AlphaType, type SkCanvas, type SkImage } from '../../services/skia';
import { type VectorResources } from './vectorResources';
import { clipBounds } from './visibleBounds';

/** A rectangle of local space and the size of the bitmap that a vector file stores for it. */
export interface ImageRegion {
  bounds: Bounds;
  sizePx: Size;
}

/** True for a stored JPEG. Other images are embedded without loss, because they may be logos. */
export function isImageOpaque({ imageId }: ImageItem, imageSource: ImageSource): boolean {
  return imageSource.getImage(imageId)?.getImageInfo().alphaType === AlphaType.Opaque;
}

/** Returns the part of the image that is inside both its crop and `visibleBounds`. */
export function getVisibleRegion(
  item: ImageItem,
  visibleBounds: Bounds,
  { imageSource, maxImageScale }: VectorResources,
): ImageRegion | null {
  const image = imageSource.getImage(item.imageId);
  const clippedBounds = clipBounds(item.bounds, visibleBounds);
  if (!image || !clippedBounds) return null;
  const cropRectPx = transformBounds(item.sourceRect, createScale(image.width(), image.height()));
  // Whole source pixels are copied exactly, where a fractional offset would blur them.
  const regionPx = roundBoundsOutward(
    transformBounds(clippedBounds, createStretchMatrix(item.bounds, cropRectPx)),
  );
  const bounds = transformBounds(regionPx, createStretchMatrix(cropRectPx, item.bounds));
  return {
    bounds,
    sizePx: downscaleSize(regionPx, (maxImageScale * bounds.width) / regionPx.width),
  };
}

/** Passes the region's pixels, with the item's adjustments applied, to `readImage`. */
export function rasterizeImageRegion<Result>(
  item: ImageItem,
  region: ImageRegion,
  resources: DrawResources,
  readImage: (image: SkImage) => Result,
): Result {
  // The region may exceed the crop by part of a pixel, which must not be left transparent.
  const bounds = transformBounds(FULL_CROP_RECT, createStretchMatrix(item.sourceRect, item.bounds));
  const drawContent = (canvas: SkCanvas) => {
    fitCanvas(canvas, region.bounds, region.sizePx);
    drawItems(canvas, [{ ...item, sourceRect: FULL_CROP_RECT, bounds }], resources);
  };
  const { skia } = resources;
  const image = premultiplyImage(skia, renderImage(skia, region.sizePx, drawContent));
  try {
    return readImage(image);
  } finally {
    image.dispose();
  }
}

/** Ignores rounding error, which would add an empty row or column at the edge of the image. */
function roundBoundsOutward(bounds: Bounds): Bounds {
  const x = Math.floor(roundNumber(bounds.x, 3));
  const y = Math.floor(roundNumber(bounds.y, 3));
  const right = Math.ceil(roundNumber(bounds.x + bounds.width, 3));
  const bottom = Math.ceil(roundNumber(bounds.y + bounds.height, 3));
  return { x, y, width: Math.max(1, right - x), height: Math.max(1, bottom - y) };
}
