import { expandBounds, intersectsBounds, uniteBounds, type Bounds } from '../../geometry/bounds';
import { createRectSubpaths } from '../../geometry/primitives';
import {
  isIsolatedGroup,
  type DisplayItem,
  type GroupItem,
  type PathItem,
} from '../../render/displayList';
import { createSharpShadowItem } from '../vector/sharpShadow';
import { type VectorResources } from '../vector/vectorResources';
import { getLocalVisibleBounds } from '../vector/visibleBounds';
import { clampBlendColors } from './clampBlendColors';
import { type ContentStream } from './ContentStream';
import { drawImage, drawRasterShadow } from './pdfImages';
import { applyCompositing, applyLineStyle, applyPaintAlpha, applyPaintColor } from './pdfPaint';
import { drawGlyphRun } from './pdfText';
import { splitIntoRuns, type RepeatedItems } from './repeatedItems';

export interface PdfContext {
  resources: VectorResources;
  /** In the space of the items that are being drawn. */
  visibleBounds: Bounds;
  /** Null where nothing needs to be shared: in a single copy, or inside a shared form. */
  repeatedItems: RepeatedItems | null;
}

/** Each run of repeated siblings is written once, as a form that every page refers to. */
export function drawPdfItems(
  stream: ContentStream,
  items: readonly DisplayItem[],
  context: PdfContext,
): void {
  const { visibleBounds, repeatedItems } = context;
  if (!repeatedItems) {
    for (const item of items) drawItem(stream, item, context);
    return;
  }
  for (const { items: runItems, itemIds } of splitIntoRuns(items, repeatedItems)) {
    if (itemIds.length === 0) {
      for (const item of runItems) drawItem(stream, item, context);
      continue;
    }
    const createSharedForm = () =>
      stream.createForm(uniteBounds(runItems.map(({ bounds }) => bounds)), undefined, (form) =>
        drawPdfItems(form, runItems, { ...context, repeatedItems: null }),
      );
    stream.drawObject(stream.file.getOrCreateObject({ itemIds, visibleBounds }, createSharedForm));
  }
}

/** Keeps the items' blend modes from acting on what is beneath them. */
export function drawIsolatedItems(
  stream: ContentStream,
  items: readonly DisplayItem[],
  context: PdfContext,
): void {
  // A printer may rasterize a transparency group, so one is made only where it has an effect.
  if (items.some(hasBlendMode)) {
    stream.drawIsolatedGroup(context.visibleBounds, (group) => drawPdfItems(group, items, context));
  } else {
    drawPdfItems(stream, items, context);
  }
}

function hasBlendMode(item: DisplayItem): boolean {
  return item.type === 'group' && (item.blendMode !== 'normal' || item.children.some(hasBlendMode));
}

function drawItem(stream: ContentStream, item: DisplayItem, context: PdfContext): void {
  if (!intersectsBounds(item.bounds, context.visibleBounds)) return;
  switch (item.type) {
    case 'group':
      return drawGroup(stream, clampBlendColors(item), context);
    case 'path':
      return drawPath(stream, item);
    case 'glyphRun':
      return drawGlyphRun(stream, item);
    case 'image':
      return drawImage(stream, item, context.visibleBounds, context.resources);
  }
}

function drawGroup(stream: ContentStream, group: GroupItem, parentContext: PdfContext): void {
  const visibleBounds = getLocalVisibleBounds(group, parentContext.visibleBounds);
  const context = { ...parentContext, visibleBounds };
  const drawContent = (target: ContentStream) => {
    drawShadow(target, group, context);
    if (group.clip) target.clipToPath(group.clip);
    if (group.shadow) drawIsolatedItems(target, group.children, context);
    else drawPdfItems(target, group.children, context);
  };
  stream.drawInSavedState(() => {
    stream.applyMatrix(group.matrix);
    applyCompositing(stream, group.opacity, group.blendMode);
    if (isIsolatedGroup(group)) stream.drawIsolatedGroup(group.localBounds, drawContent);
    else drawContent(stream);
  });
}

function drawShadow(stream: ContentStream, group: GroupItem, context: PdfContext): void {
  if (!group.shadow) return;
  const shadowItem = createSharpShadowItem(group, context.resources.imageSource);
  if (shadowItem) drawItem(stream, shadowItem, context);
  else drawRasterShadow(stream, group, group.shadow, context.visibleBounds, context.resources);
}

function drawPath(stream: ContentStream, { geometry, fill, stroke, bounds }: PathItem): void {
  if (geometry.subpaths.length === 0) return;
  if (fill) {
    stream.drawInSavedState(() => {
      applyPaintAlpha(stream, fill, bounds);
      applyPaintColor(stream, fill, 'fill');
      stream.fillPath(geometry);
    });
  }
  if (stroke) {
    stream.drawInSavedState(() => {
      applyPaintAlpha(stream, stroke.paint, bounds);
      applyPaintColor(stream, stroke.paint, 'stroke');
      applyLineStyle(stream, stroke);
      if (stroke.paint.kind !== 'solid') addHiddenFrame(stream, bounds, stroke.width);
      stream.addPath(geometry.subpaths);
      stream.addOperator('S');
    });
  }
}

/**
 * Poppler cuts a rotated gradient stroke off at the bounds of its path. A rectangle that lies
 * outside the clip widens those bounds and paints nothing.
 */
function addHiddenFrame(stream: ContentStream, bounds: Bounds, strokeWidth: number): void {
  const clipSubpaths = createRectSubpaths(expandBounds(bounds, strokeWidth));
  stream.clipToPath({ subpaths: clipSubpaths, fillRule: 'nonzero' });
  const frameMargin = 2 * strokeWidth + Math.max(bounds.width, bounds.height);
  stream.addPath(createRectSubpaths(expandBounds(bounds, frameMargin)));
}
