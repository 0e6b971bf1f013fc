import { FULL_CROP_RECT } from '../document/photo';
import { transformBounds, type Bounds } from '../geometry/bounds';
import { createScale } from '../geometry/matrix';
import {
  downscaleSize,
  readImagePixels,
  resampleImage,
  type ImagePixels,
} from '../images/rasterImage';
import { type Skia, type SkImage } from '../services/skia';
import { MAX_TRACE_SIDE_PX } from './settings';

/** Returns the pixels of `cropRect`, in fractions of the image, at most `MAX_TRACE_SIDE_PX` a side. */
export function readTraceInput(
  skia: Skia,
  image: SkImage,
  cropRect: Bounds = FULL_CROP_RECT,
): ImagePixels {
  const sourceRect = transformBounds(cropRect, createScale(image.width(), image.height()));
  const scale = MAX_TRACE_SIDE_PX / Math.max(sourceRect.width, sourceRect.height);
  const scaledImage = resampleImage(skia, image, downscaleSize(sourceRect, scale), sourceRect);
  try {
    return readImagePixels(scaledImage);
  } finally {
    scaledImage.dispose();
  }
}
