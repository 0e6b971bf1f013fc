import { createBounds, createStretchMatrix, type Bounds, type Size } from '../../geometry/bounds';
import { type SkCanvas } from '../../services/skia';
import { convertToSkiaMatrix } from './skiaPath';

/** Transforms `canvas` so that `bounds` fills a surface of `sizePx`. */
export function fitCanvas(canvas: SkCanvas, bounds: Bounds, sizePx: Size): void {
  canvas.concat(convertToSkiaMatrix(createStretchMatrix(bounds, createBounds(sizePx))));
}
