import { createBounds, type Bounds, type Size } from '../geometry/bounds';
import {
  FilterMode,
  TileMode,
  type SkCanvas,
  type Skia,
  type SkImage,
  type SkPicture,
} from '../services/skia';
import { drawScaledImage, renderImage } from './rasterImage';

/** Skia lowers the resolution of a picture shader beyond 2048 × 2048 pixels. */
const TILE_SIZE_PX = 2000;

/**
 * Returns `image` scaled to `size`, with its color profile converted to sRGB.
 *
 * On phones a surface has no color space, so drawing an image on it copies Display P3 values
 * unconverted. A picture shader renders into an sRGB buffer of its own first, which converts them.
 */
export function convertToSrgb(skia: Skia, image: SkImage, size: Size): SkImage {
  return renderImage(skia, size, (canvas) => {
    for (let y = 0; y < size.height; y += TILE_SIZE_PX) {
      for (let x = 0; x < size.width; x += TILE_SIZE_PX) {
        const width = Math.min(TILE_SIZE_PX, size.width - x);
        const height = Math.min(TILE_SIZE_PX, size.height - y);
        const tile = { x, y, width, height };
        const picture = recordTile(skia, image, size, tile);
        drawThroughShader(skia, canvas, picture, tile);
        picture.dispose();
      }
    }
  });
}

function recordTile(skia: Skia, image: SkImage, size: Size, tile: Bounds): SkPicture {
  const recorder = skia.PictureRecorder();
  const canvas = recorder.beginRecording(createBounds(tile));
  canvas.translate(-tile.x, -tile.y);
  drawScaledImage(canvas, image, size);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

function drawThroughShader(skia: Skia, canvas: SkCanvas, picture: SkPicture, tile: Bounds): void {
  const shader = picture.makeShader(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest);
  const paint = skia.Paint();
  paint.setShader(shader);
  canvas.save();
  canvas.translate(tile.x, tile.y);
  canvas.drawRect(createBounds(tile), paint);
  canvas.restore();
  paint.dispose();
  shader.dispose();
}
