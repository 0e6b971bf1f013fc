import { formatColor } from '../../document/color';
import { type Design, type Page } from '../../document/design';
import { type NodeId } from '../../document/node';
import { getPageRect } from '../../document/pageSize';
import { WHITE, type Color } from '../../document/paint';
import { getPageMatrix, getVisibleLeafNodes } from '../../document/tree';
import { getBoundsCenter, transformBounds } from '../../geometry/bounds';
import { clampNumber } from '../../geometry/scalar';
import { rasterizeDrawing, readImagePixels } from '../../images/rasterImage';
import { buildDisplayList } from '../../render/buildDisplayList';
import { getPageItems } from '../../render/displayList';
import { type RenderResources } from '../../render/resources';
import { drawItems } from '../../render/skia/drawItems';
import { fitCanvas } from '../../render/skia/fitCanvas';
import { createSkiaColor } from '../../render/skia/skiaPaint';
import { type SkCanvas } from '../../services/skia';
import { applyCommands } from '../commands/command';
import { updateNodes } from '../commands/nodes';

const RASTER_SIDE_PX = 256;

/** Returns the color that is drawn beneath the center of each visible text node. */
export function sampleTextBackdrops(
  design: Design,
  resources: RenderResources,
): Map<NodeId, Color> {
  return new Map(design.pages.flatMap((page) => samplePageBackdrops(design, page, resources)));
}

function samplePageBackdrops(
  design: Design,
  page: Page,
  resources: RenderResources,
): [NodeId, Color][] {
  const textNodes = getVisibleLeafNodes(design, page.rootLayerIds).filter(
    (node) => node.type === 'text',
  );
  if (textNodes.length === 0) return [];
  const textIds = textNodes.map(({ id }) => id);
  const designWithoutText = applyCommands(design, (draft) =>
    updateNodes(draft, textIds, { hidden: true }),
  );
  const pixels = rasterizePage(designWithoutText, page, resources);
  const getPixelIndex = (ratio: number) =>
    clampNumber(Math.floor(ratio * RASTER_SIDE_PX), 0, RASTER_SIDE_PX - 1);
  return textNodes.map((node) => {
    const { inkBounds } = resources.textEngine.layoutText(node);
    const { x, y } = getBoundsCenter(transformBounds(inkBounds, getPageMatrix(design, node.id)));
    const offset =
      4 * (getPixelIndex(y / design.heightPx) * RASTER_SIDE_PX + getPixelIndex(x / design.widthPx));
    const [r = 0, g = 0, b = 0] = pixels.subarray(offset, offset + 3);
    return [node.id, formatColor({ r, g, b })];
  });
}

/** Returns the RGBA pixels of the page on white, stretched to a square. */
function rasterizePage(design: Design, page: Page, resources: RenderResources): Uint8Array {
  const sizePx = { width: RASTER_SIDE_PX, height: RASTER_SIDE_PX };
  const drawPage = (canvas: SkCanvas) => {
    canvas.clear(createSkiaColor(WHITE));
    fitCanvas(canvas, getPageRect(design), sizePx);
    drawItems(canvas, getPageItems(buildDisplayList(design, page.id, resources)), resources);
  };
  return rasterizeDrawing(resources.skia, sizePx, drawPage, readImagePixels).rgbaBytes;
}
