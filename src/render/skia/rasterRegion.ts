import { createBounds, createStretchMatrix, type Bounds, type Size } from '../../geometry/bounds';
import { invertMatrix, multiplyMatrices, type Matrix } from '../../geometry/matrix';
import { renderImage } from '../../images/rasterImage';
import { type SkCanvas, type Skia } from '../../services/skia';
import { convertToSkiaMatrix } from './skiaPath';

/** The visible part of the page, aligned to the pixels of the screen. */
export interface RasterRegion {
  pageBounds: Bounds;
  /** In device pixels. */
  size: Size;
}

/**
 * Draws `drawContent` as one image of `region`, which replays in constant time. `canvas` and
 * `drawContent` are in a local space that `localToPage` maps to page space.
 */
export function drawRasterized(
  canvas: SkCanvas,
  skia: Skia,
  region: RasterRegion,
  localToPage: Matrix,
  drawContent: (canvas: SkCanvas) => void,
): void {
  const pageToImage = createStretchMatrix(region.pageBounds, createBounds(region.size));
  const localToImage = multiplyMatrices(pageToImage, localToPage);
  const image = renderImage(skia, region.size, (imageCanvas) => {
    imageCanvas.concat(convertToSkiaMatrix(localToImage));
    drawContent(imageCanvas);
  });
  canvas.save();
  canvas.concat(convertToSkiaMatrix(invertMatrix(localToImage)));
  canvas.drawImage(image, 0, 0);
  canvas.restore();
  image.dispose();
}
