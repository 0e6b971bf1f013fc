import { transformBounds } from '../../geometry/bounds';
import { createScale } from '../../geometry/matrix';
import { drawImageRegion } from '../../images/rasterImage';
import { ClipOp, type SkCanvas, type Skia, type SkPaint, type SkPath } from '../../services/skia';
import {
  isIsolatedGroup,
  type DisplayItem,
  type GlyphRunItem,
  type GroupItem,
  type ImageItem,
  type PathItem,
} from '../displayList';
import { type RenderResources } from '../resources';
import { combineGlyphRunPaths, getGlyphRunPath } from './glyphPaths';
import { createFillPaint, createLayerPaint, createStrokePaint } from './skiaPaint';
import { convertToSkiaMatrix, createSkiaPath } from './skiaPath';

export type DrawResources = Pick<RenderResources, 'skia' | 'imageSource'>;

export function drawItems(
  canvas: SkCanvas,
  items: readonly DisplayItem[],
  resources: DrawResources,
): void {
  for (const item of items) {
    switch (item.type) {
      case 'group':
        drawInGroup(canvas, item, resources.skia, () =>
          drawItems(canvas, item.children, resources),
        );
        break;
      case 'path':
        drawPathItem(canvas, item, resources.skia);
        break;
      case 'glyphRun':
        drawGlyphRunItem(canvas, item, resources.skia);
        break;
      case 'image':
        drawImageItem(canvas, item, resources);
        break;
    }
  }
}

/** Calls `drawContent` under the group's matrix, clip and compositing. */
export function drawInGroup(
  canvas: SkCanvas,
  group: GroupItem,
  skia: Skia,
  drawContent: () => void,
): void {
  const saveCount = canvas.save();
  canvas.concat(convertToSkiaMatrix(group.matrix));
  if (isIsolatedGroup(group)) {
    const layerPaint = createLayerPaint(skia, group);
    // The native saveLayer reads freed memory when its bounds are a plain object and not an SkRect.
    const { x, y, width, height } = group.localBounds;
    const layerRect = skia.XYWHRect(x, y, width, height);
    canvas.saveLayer(layerPaint, layerRect);
    layerRect.dispose();
    layerPaint.dispose();
  }
  if (group.clip) {
    const clipPath = createSkiaPath(skia, group.clip);
    canvas.clipPath(clipPath, ClipOp.Intersect, true);
    clipPath.dispose();
  }
  drawContent();
  canvas.restoreToCount(saveCount);
}

function drawPathItem(canvas: SkCanvas, item: PathItem, skia: Skia): void {
  const { geometry, glyphRuns, fill, stroke } = item;
  const path = glyphRuns ? combineGlyphRunPaths(skia, glyphRuns) : createSkiaPath(skia, geometry);
  if (fill) drawPathAndDisposePaint(canvas, path, createFillPaint(skia, fill));
  if (stroke) drawPathAndDisposePaint(canvas, path, createStrokePaint(skia, stroke));
  path.dispose();
}

/** Fills a run as one path, so that overlapping glyphs of translucent text do not darken. */
function drawGlyphRunItem(canvas: SkCanvas, { run, fill }: GlyphRunItem, skia: Skia): void {
  if (!fill) return;
  drawPathAndDisposePaint(canvas, getGlyphRunPath(skia, run), createFillPaint(skia, fill));
}

function drawPathAndDisposePaint(canvas: SkCanvas, path: SkPath, paint: SkPaint): void {
  canvas.drawPath(path, paint);
  paint.dispose();
}

function drawImageItem(canvas: SkCanvas, item: ImageItem, resources: DrawResources): void {
  const image = resources.imageSource.getImage(item.imageId);
  if (!image) return;
  const paint = resources.skia.Paint();
  if (item.colorMatrix) {
    const colorFilter = resources.skia.ColorFilter.MakeMatrix(item.colorMatrix);
    paint.setColorFilter(colorFilter);
    colorFilter.dispose();
  }
  const sourceRectPx = transformBounds(item.sourceRect, createScale(image.width(), image.height()));
  drawImageRegion(canvas, image, sourceRectPx, item.bounds, paint);
  paint.dispose();
}
