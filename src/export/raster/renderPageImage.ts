import { type Design, type PageId } from '../../document/design';
import { WHITE } from '../../document/paint';
import { type Size } from '../../geometry/bounds';
import { rasterizeDrawing } from '../../images/rasterImage';
import { getPageItems } from '../../render/displayList';
import { type RenderResources } from '../../render/resources';
import { drawItems } from '../../render/skia/drawItems';
import { createSkiaColor } from '../../render/skia/skiaPaint';
import { BlendMode, type SkCanvas } from '../../services/skia';
import { loadDisplayList } from '../designSequence';
import { addDensity } from './density';
import { encodeImage, type RasterFormat } from './encodeImage';

export interface PageImageOptions {
  format: RasterFormat;
  sizePx: Size;
  /** Omits the page background and the white beneath it. JPG has no alpha and ignores it. */
  isTransparent?: boolean;
  quality?: number;
}

/** Loads what the page needs and returns its image file. Rejects with `AllocationError`. */
export async function renderPageImage(
  design: Design,
  pageId: PageId,
  { format, sizePx, isTransparent = false, quality }: PageImageOptions,
  resources: RenderResources,
): Promise<Uint8Array> {
  const displayList = await loadDisplayList({ design, pageId }, resources);
  const scaleX = sizePx.width / design.widthPx;

  const drawPage = (canvas: SkCanvas) => {
    canvas.scale(scaleX, sizePx.height / design.heightPx);
    if (isTransparent && format !== 'jpg') {
      drawItems(canvas, displayList.items, resources);
      return;
    }
    drawItems(canvas, getPageItems(displayList), resources);
    // A background includes white. Without one, white goes beneath afterwards, so that blend modes
    // act as they do in a transparent export.
    if (!displayList.background) canvas.drawColor(createSkiaColor(WHITE), BlendMode.DstOver);
  };

  const bytes = rasterizeDrawing(resources.skia, sizePx, drawPage, (image) =>
    encodeImage(image, format, quality),
  );
  return addDensity(bytes, format, design.dpi * scaleX);
}
