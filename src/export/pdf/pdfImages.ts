import { BLACK, createSolidPaint, WHITE, type Shadow } from '../../document/paint';
import { createBounds, type Bounds } from '../../geometry/bounds';
import { createRectSubpaths } from '../../geometry/primitives';
import { clampNumber } from '../../geometry/scalar';
import {
  downscaleSize,
  getImageSize,
  premultiplyImage,
  rasterizeDrawing,
  resampleImage,
} from '../../images/rasterImage';
import { createGroupItem } from '../../render/displayItems';
import { type GroupItem, type ImageItem } from '../../render/displayList';
import { drawItems } from '../../render/skia/drawItems';
import { fitCanvas } from '../../render/skia/fitCanvas';
import { createSkiaColor } from '../../render/skia/skiaPaint';
import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type Skia,
  type SkImage,
} from '../../services/skia';
import {
  getVisibleRegion,
  isImageOpaque,
  rasterizeImageRegion,
  type ImageRegion,
} from '../vector/imageRegion';
import { type VectorResources } from '../vector/vectorResources';
import { clipBounds } from '../vector/visibleBounds';
import { type ContentStream } from './ContentStream';
import { addJpegImage, addLosslessImage, drawImageObject } from './imageObjects';
import { applyCompositing, applyPaintColor } from './pdfPaint';

// prettier-ignore
const ALPHA_TO_GRAY_MATRIX = [
  0, 0, 0, 1, 0,
  0, 0, 0, 1, 0,
  0, 0, 0, 1, 0,
  0, 0, 0, 0, 1,
];
// prettier-ignore
const VISIBLE_TO_OPAQUE_MATRIX = [
  1, 0, 0, 0, 0,
  0, 1, 0, 0, 0,
  0, 0, 1, 0, 0,
  0, 0, 0, 255, 0,
];
const EDGE_COLOR_SCALE = 1 / 16;

/** A blur has no detail finer than its radius, so a wide one needs few pixels. */
const SHADOW_PIXELS_PER_BLUR_RADIUS = 16;
const MIN_SHADOW_RESOLUTION_RATIO = 1 / 3;
const MAX_SHADOW_PIXEL_COUNT = 4e6;

export function drawImage(
  stream: ContentStream,
  item: ImageItem,
  visibleBounds: Bounds,
  resources: VectorResources,
): void {
  const region = getVisibleRegion(item, visibleBounds, resources);
  if (!region) return;
  const drawPixels = (form: ContentStream) =>
    rasterizeImageRegion(item, region, resources, (image) => {
      if (isImageOpaque(item, resources.imageSource)) {
        drawImageObject(form, addJpegImage(form.file, image), region.bounds);
      } else {
        drawTransparentImage(form, image, region.bounds, resources.skia);
      }
    });
  stream.drawObject(
    stream.file.getOrCreateObject({ item, region }, () =>
      stream.createForm(region.bounds, undefined, drawPixels),
    ),
  );
}

/** A PDF image has no alpha channel, so the colors are drawn through a second image as a mask. */
function drawTransparentImage(
  stream: ContentStream,
  image: SkImage,
  bounds: Bounds,
  skia: Skia,
): void {
  const size = getImageSize(image);
  const addFilteredImage = (layers: SkImage[], colorMatrix: number[]) =>
    rasterizeDrawing(
      skia,
      size,
      (canvas) => drawFilteredLayers(canvas, layers, createBounds(size), colorMatrix, skia),
      (filteredImage) => addLosslessImage(stream.file, filteredImage, skia),
    );

  // Transparent pixels are black, which a viewer would blend into the edges as a dark fringe. A
  // coarse copy beneath the image gives them the color of their neighbors.
  const coarseSize = downscaleSize(size, EDGE_COLOR_SCALE);
  const edgeColors = premultiplyImage(skia, resampleImage(skia, image, coarseSize));
  try {
    const alphaImage = addFilteredImage([image], ALPHA_TO_GRAY_MATRIX);
    const colorImage = addFilteredImage([edgeColors, image], VISIBLE_TO_OPAQUE_MATRIX);
    stream.applySoftMask(bounds, (mask) => drawImageObject(mask, alphaImage, bounds));
    drawImageObject(stream, colorImage, bounds);
  } finally {
    edgeColors.dispose();
  }
}

function drawFilteredLayers(
  canvas: SkCanvas,
  layers: readonly SkImage[],
  targetRect: Bounds,
  colorMatrix: number[],
  skia: Skia,
): void {
  const colorFilter = skia.ColorFilter.MakeMatrix(colorMatrix);
  const paint = skia.Paint();
  paint.setColorFilter(colorFilter);
  for (const layer of layers) {
    const rect = createBounds(getImageSize(layer));
    canvas.drawImageRectOptions(layer, rect, targetRect, FilterMode.Linear, MipmapMode.None, paint);
  }
  paint.dispose();
  colorFilter.dispose();
}

/** Fills the shadow's color through a bitmap of its coverage. The content itself stays vector. */
export function drawRasterShadow(
  stream: ContentStream,
  { children, clip, localBounds }: GroupItem,
  shadow: Shadow,
  visibleBounds: Bounds,
  resources: VectorResources,
): void {
  const bounds = clipBounds(localBounds, visibleBounds);
  if (!bounds) return;
  const { skia, maxImageScale } = resources;
  const region = getShadowRegion(bounds, shadow.blur, maxImageScale);

  const drawCoverage = (canvas: SkCanvas) => {
    canvas.clear(createSkiaColor(BLACK));
    fitCanvas(canvas, region.bounds, region.sizePx);
    beginShadowLayer(canvas, shadow, skia);
    drawItems(canvas, [createGroupItem(children, { clip })], resources);
    canvas.restore();
  };
  const coverageImage = rasterizeDrawing(skia, region.sizePx, drawCoverage, (image) =>
    addJpegImage(stream.file, image),
  );

  stream.drawInSavedState(() => {
    stream.applySoftMask(bounds, (mask) => drawImageObject(mask, coverageImage, bounds));
    applyCompositing(stream, shadow.alpha);
    applyPaintColor(stream, createSolidPaint(shadow.color), 'fill');
    stream.fillPath({ subpaths: createRectSubpaths(bounds), fillRule: 'nonzero' });
  });
}

function getShadowRegion(bounds: Bounds, blur: number, maxImageScale: number): ImageRegion {
  const minScale = maxImageScale * MIN_SHADOW_RESOLUTION_RATIO;
  const scale = Math.min(
    clampNumber(SHADOW_PIXELS_PER_BLUR_RADIUS / blur, minScale, maxImageScale),
    Math.sqrt(MAX_SHADOW_PIXEL_COUNT / (bounds.width * bounds.height)),
  );
  const width = Math.ceil(bounds.width * scale);
  const height = Math.ceil(bounds.height * scale);
  return { bounds, sizePx: { width, height } };
}

/** Starts a layer of which only the shadow is composited, in white. */
function beginShadowLayer(canvas: SkCanvas, { offsetX, offsetY, blur }: Shadow, skia: Skia): void {
  const sigma = blur / 2;
  const white = createSkiaColor(WHITE);
  const filter = skia.ImageFilter.MakeDropShadowOnly(offsetX, offsetY, sigma, sigma, white);
  const paint = skia.Paint();
  paint.setImageFilter(filter);
  canvas.saveLayer(paint);
  paint.dispose();
  filter.dispose();
}
