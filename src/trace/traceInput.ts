import { FULL_CROP_RECT } from '../document/photo';
import { transformBounds, type Bounds } from '../geometry/bounds';
import { createScale } from '../geometry/matrix';
import { downscaleSize, drawScaledImage, renderImage } from '../images/rasterImage';
import { type Skia, type SkImage } from '../services/skia';

const MAX_TRACE_SIDE_PX = 1024;

/**
 * Returns `cropRect`, given in fractions of `image`, at a size to trace and filtered by
 * `colorMatrix`. The caller disposes it.
 */
export function createTraceInput(
  skia: Skia,
  image: SkImage,
  cropRect: Bounds = FULL_CROP_RECT,
  colorMatrix: number[] | null = null,
): SkImage {
  const exactRect = transformBounds(cropRect, createScale(image.width(), image.height()));
  // A crop between pixels would blur every edge.
  const sourceRect = {
    x: Math.round(exactRect.x),
    y: Math.round(exactRect.y),
    ...downscaleSize(exactRect, 1),
  };
  const scale = MAX_TRACE_SIDE_PX / Math.max(sourceRect.width, sourceRect.height);
  const size = downscaleSize(sourceRect, scale);
  return renderImage(skia, size, (canvas) => {
    const colorFilter = colorMatrix && skia.ColorFilter.MakeMatrix(colorMatrix);
    const paint = skia.Paint();
    paint.setAntiAlias(false);
    paint.setColorFilter(colorFilter);
    drawScaledImage(canvas, image, size, sourceRect, paint);
    paint.dispose();
    colorFilter?.dispose();
  });
}
