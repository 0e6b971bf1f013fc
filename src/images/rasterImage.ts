import { createBounds, type Bounds, type Size } from '../geometry/bounds';
import { FilterMode, MipmapMode, type SkCanvas, type Skia, type SkImage } from '../services/skia';
import { AllocationError } from './errors';

/**
 * Reads only the file's header; Skia decodes the pixels when the image is first drawn. Returns null
 * for a format that Skia does not support.
 */
export function openEncodedImage(skia: Skia, bytes: Uint8Array): SkImage | null {
  const data = skia.Data.fromBytes(bytes);
  return skia.Image.MakeImageFromEncoded(data);
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Returns `size` times `scale` in whole pixels. A `scale` above 1 leaves the size unchanged. */
export function downscaleSize({ width, height }: Size, scale: number): Size {
  if (scale >= 1) return { width, height };
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Returns what `draw` paints on a transparent surface. The caller disposes the image. */
export function renderImage(skia: Skia, size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) throw new AllocationError(size);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color('transparent'));
    draw(canvas);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Returns a copy of `sourceRect`, in pixels, scaled to `size`. The caller disposes the copy. */
export function resampleImage(
  skia: Skia,
  image: SkImage,
  size: Size,
  sourceRect: Bounds = createBounds(getImageSize(image)),
): SkImage {
  return renderImage(skia, size, (canvas) => {
    const targetRect = createBounds(size);
    canvas.drawImageRectOptions(
      image,
      sourceRect,
      targetRect,
      FilterMode.Linear,
      MipmapMode.Nearest,
    );
  });
}
