import { FULL_CROP_RECT } from '../document/photo';
import { transformBounds, type Bounds } from '../geometry/bounds';
import { createScale } from '../geometry/matrix';
import { downscaleSize, resampleImage } from '../images/rasterImage';
import { type Skia, type SkImage } from '../services/skia';

const MAX_TRACE_SIDE_PX = 1024;

/** Returns `cropRect`, given in fractions of `image`, at a size to trace. The caller disposes it. */
export function createTraceInput(
  skia: Skia,
  image: SkImage,
  cropRect: Bounds = FULL_CROP_RECT,
): SkImage {
  const exactRect = transformBounds(cropRect, createScale(image.width(), image.height()));
  // A crop between pixels would blur every edge.
  const sourceRect = {
    x: Math.round(exactRect.x),
    y: Math.round(exactRect.y),
    ...downscaleSize(exactRect, 1),
  };
  const scale = MAX_TRACE_SIDE_PX / Math.max(sourceRect.width, sourceRect.height);
  return resampleImage(skia, image, downscaleSize(sourceRect, scale), sourceRect);
}
