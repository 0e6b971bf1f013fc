import { createBounds, createStretchMatrix, type Bounds, type Size } from '../geometry/bounds';
import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  TileMode,
  type SkCanvas,
  type Skia,
  type SkImage,
  type SkPaint,
} from '../services/skia';
import { AllocationError } from './errors';

/** On the CPU, which draws every export, one mipmap level is several times faster than two. */
const MIPMAP_MODE = MipmapMode.Nearest;

export interface ImagePixels extends Size {
  /** Rows from the top, with unpremultiplied alpha. */
  rgbaBytes: Uint8Array;
}

/**
 * Reads only the file's header; Skia decodes the pixels when the image is first drawn. Returns null
 * for a format that Skia does not support.
 */
export function openEncodedImage(skia: Skia, bytes: Uint8Array): SkImage | null {
  // Native Skia reads the whole underlying buffer, whatever part of it `bytes` views.
  const isWholeBuffer = bytes.byteLength === bytes.buffer.byteLength;
  const data = skia.Data.fromBytes(isWholeBuffer ? bytes : new Uint8Array(bytes));
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Returns `size` times `scale` in whole pixels. A `scale` above 1 counts as 1. */
export function downscaleSize({ width, height }: Size, scale: number): Size {
  const factor = Math.min(1, scale);
  return {
    width: Math.max(1, Math.round(width * factor)),
    height: Math.max(1, Math.round(height * factor)),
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
  const image = renderImage(skia, sizePx, drawContent);
  try {
    return readImage(image);
  } finally {
    image.dispose();
  }
}

/** Returns a copy of `sourceRect`, in pixels, scaled to `size`. The caller disposes the copy. */
export function resampleImage(
  skia: Skia,
  image: SkImage,
  size: Size,
  sourceRect?: Bounds,
): SkImage {
  return renderImage(skia, size, (canvas) => drawScaledImage(canvas, image, size, sourceRect));
}

/** Maps `sourceRect` onto `size`. */
export function drawScaledImage(
  canvas: SkCanvas,
  image: SkImage,
  size: Size,
  sourceRect: Bounds = createBounds(getImageSize(image)),
  // Native Skia accepts null for no paint, and throws on undefined.
  paint: SkPaint | null = null,
): void {
  canvas.scale(size.width / sourceRect.width, size.height / sourceRect.height);
  canvas.drawImageOptions(
    image,
    -sourceRect.x,
    -sourceRect.y,
    FilterMode.Linear,
    MIPMAP_MODE,
    paint,
  );
}

/**
 * Draws `sourceRect`, in pixels, onto `targetRect`, and leaves the image as the shader of `paint`.
 * Skia's `drawImageRectOptions` ignores mipmaps, so a reduced photo would alias.
 */
export function drawImageRegion(
  canvas: SkCanvas,
  image: SkImage,
  sourceRect: Bounds,
  targetRect: Bounds,
  paint: SkPaint,
): void {
  const {
    a: scaleX,
    d: scaleY,
    e: offsetX,
    f: offsetY,
  } = createStretchMatrix(sourceRect, targetRect);
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MIPMAP_MODE,
  );
  paint.setShader(shader);
  shader.dispose();
  canvas.save();
  canvas.translate(offsetX, offsetY);
  canvas.scale(scaleX, scaleY);
  canvas.drawRect(sourceRect, paint);
  canvas.restore();
}

export function encodePngDataUri(image: SkImage): string {
  return `data:image/png;base64,${image.encodeToBase64()}`;
}

export function readImagePixels(image: SkImage): ImagePixels {
  const size = getImageSize(image);
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const rgbaBytes = image.readPixels(0, 0, { ...size, ...format });
  if (!rgbaBytes) throw new AllocationError(size);
  return {
    ...size,
    rgbaBytes: new Uint8Array(rgbaBytes.buffer, rgbaBytes.byteOffset, rgbaBytes.byteLength),
  };
}

/**
 * Returns `image` with premultiplied alpha, and disposes it if that takes a copy. CanvasKit produces
 * unpremultiplied images, whose transparent edges get a dark fringe when they are scaled.
 */
export function premultiplyImage(skia: Skia, image: SkImage): SkImage {
  if (image.getImageInfo().alphaType !== AlphaType.Unpremul) return image;
  const size = getImageSize(image);
  const info = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const pixels = image.readPixels(0, 0, info);
  image.dispose();
  if (!pixels) throw new AllocationError(size);
  return createRgbaImage(
    skia,
    { ...size, rgbaBytes: new Uint8Array(pixels.buffer) },
    AlphaType.Premul,
  );
}

/** `alphaType` says how to interpret the bytes. The caller disposes the image. */
export function createRgbaImage(
  skia: Skia,
  { width, height, rgbaBytes }: ImagePixels,
  alphaType: AlphaType,
): SkImage {
  const data = skia.Data.fromBytes(rgbaBytes);
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType };
  const image = skia.Image.MakeImage(info, data, rgbaBytes.length / height);
  data.dispose();
  if (!image) throw new AllocationError({ width, height });
  return image;
}
