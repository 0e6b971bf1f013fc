import { convertToPaint, type PaintInput } from '../../src/catalog/templates/paintBuilder';
import {
  createBlankDesign,
  createPage,
  getFirstPage,
  WHITE_BACKGROUND,
  type Design,
} from '../../src/document/design';
import { instantiateNode, type NodeData } from '../../src/document/nodeData';
import { createPageSize, type PageSizeInput } from '../../src/document/pageSize';
import { FULL_CROP_RECT, type Photo } from '../../src/document/photo';
import { createSingleDesignSequence } from '../../src/export/designSequence';
import { type PrintOptions } from '../../src/export/imposition/layOutSheets';
import { writePdf } from '../../src/export/pdf/writePdf';
import { getScaledSize } from '../../src/export/raster/rasterSize';
import { renderPageImage } from '../../src/export/raster/renderPageImage';
import { writeSvg } from '../../src/export/svg/writeSvg';
import { type Size } from '../../src/geometry/bounds';
import { ImageCache } from '../../src/images/ImageCache';
import { ImageStore } from '../../src/images/ImageStore';
import { createRgbaImage, resampleImage } from '../../src/images/rasterImage';
import { AlphaType, type SkCanvas } from '../../src/services/skia';
import { createTextEngine } from '../../src/text/createTextEngine';
import { createFakeServices, createSequentialIds } from '../fakes/createFakeServices';
import { encodeDrawing } from './imageFiles';
import { decodeImage, readRgbaImage, type RgbaImage } from './pixels';
import { renderPdfPage, renderSvg } from './viewers';

export const OUTPUTS = ['png', 'jpg', 'webp', 'svg', 'svg with live text', 'pdf'] as const;

interface DesignOptions {
  size?: PageSizeInput;
  background?: PaintInput;
}

const services = createFakeServices();
export const exportImageStore = new ImageStore(services);

/** Shared by the tests of a file, so that each font is parsed once. */
export const exportResources = {
  skia: services.skia,
  codec: services.codec,
  textEngine: createTextEngine(services.assetLoader),
  imageSource: new ImageCache(services.skia, exportImageStore, 'export'),
};

/** Returns a design with one page for each list of nodes. Pages are 200 px square by default. */
export function createDesignWithPages(
  nodeLists: readonly NodeData[][],
  { size = { width: 200, height: 200, unit: 'px' }, background = '#FFFFFF' }: DesignOptions = {},
): Design {
  const generateId = createSequentialIds('node');
  const design = createBlankDesign('Test', createPageSize(size), { generateId, now: new Date(0) });
  const pageBackground = { ...WHITE_BACKGROUND, paint: convertToPaint(background) };
  const pages = nodeLists.map((nodes, index) => ({
    ...createPage(`page-${index + 1}`, pageBackground),
    rootLayerIds: nodes.map((data) => instantiateNode(design.nodes, data, generateId)),
  }));
  return { ...design, pages };
}

export function createDesignWithNodes(nodes: NodeData[], options?: DesignOptions): Design {
  return createDesignWithPages([nodes], options);
}

export async function storePhoto(
  format: 'png' | 'jpg',
  size: Size,
  drawContent: (canvas: SkCanvas) => void,
): Promise<Photo> {
  const imageId = await exportImageStore.writeImage(encodeDrawing(format, size, drawContent));
  return { imageId, widthPx: size.width, heightPx: size.height, cropRect: FULL_CROP_RECT };
}

export function exportPdf(design: Design, options: PrintOptions = {}): Promise<Uint8Array> {
  return writePdf(createSingleDesignSequence(design), options, exportResources);
}

export function exportSvg(design: Design, { keepsLiveText = false } = {}): Promise<Uint8Array> {
  return writeSvg(design, getFirstPage(design).id, { keepsLiveText }, exportResources);
}

/** Exports the first page and returns the pixels that a viewer shows. */
export async function renderOutput(
  design: Design,
  output: (typeof OUTPUTS)[number],
  sizePx = getScaledSize(design, 1),
): Promise<RgbaImage> {
  switch (output) {
    case 'pdf':
      return renderSupersampledPdf(await exportPdf(design), sizePx);
    case 'svg':
      return renderSvg(await exportSvg(design), sizePx);
    case 'svg with live text':
      return renderSvg(await exportSvg(design, { keepsLiveText: true }), sizePx);
    default: {
      const options = { format: output, sizePx, quality: 100 };
      const pageId = getFirstPage(design).id;
      return decodeImage(await renderPageImage(design, pageId, options, exportResources));
    }
  }
}

/** PDFium snaps baselines and rectangles to whole pixels. Rendering at twice the size halves that. */
async function renderSupersampledPdf(bytes: Uint8Array, size: Size): Promise<RgbaImage> {
  const { skia } = services;
  const doubledSize = { width: 2 * size.width, height: 2 * size.height };
  const { pixels } = await renderPdfPage(bytes, doubledSize);
  const image = createRgbaImage(skia, { ...doubledSize, rgbaBytes: pixels }, AlphaType.Opaque);
  const halvedImage = resampleImage(skia, image, size);
  const result = readRgbaImage(halvedImage);
  halvedImage.dispose();
  image.dispose();
  return result;
}
