import { formatColor } from '../../document/color';
import { type Design, type Page } from '../../document/design';
import { type NodeId, type TextNode } from '../../document/node';
import { getPageRect } from '../../document/pageSize';
import { WHITE, type Color } from '../../document/paint';
import { getPageMatrix, getVisibleLeafNodes } from '../../document/tree';
import { transformPoint } from '../../geometry/matrix';
import { type Point } from '../../geometry/point';
import { clampNumber } from '../../geometry/scalar';
import { rasterizeDrawing, readImagePixels } from '../../images/rasterImage';
import { buildDisplayList } from '../../render/buildDisplayList';
import { getPageItems } from '../../render/displayList';
import { type RenderResources } from '../../render/resources';
import { drawItems } from '../../render/skia/drawItems';
import { fitCanvas } from '../../render/skia/fitCanvas';
import { createSkiaColor } from '../../render/skia/skiaPaint';
import { type SkCanvas } from '../../services/skia';
import { getGlyphMatrix } from '../../text/glyphOutlines';
import { type TextEngine } from '../../text/textLayout';
import { applyCommands } from '../commands/command';
import { updateNodes } from '../commands/nodes';

const RASTER_SIDE_PX = 256;
/** Roughly the middle of a lowercase letter, from its origin on the baseline. */
const GLYPH_CENTER_EM = { x: 0.2, y: -0.3 };

/** Returns the distinct colors that are drawn beneath the glyphs of each visible text node. */
export function sampleTextBackdrops(
  design: Design,
  resources: RenderResources,
): Map<NodeId, Color[]> {
  return new Map(design.pages.flatMap((page) => samplePageBackdrops(design, page, resources)));
}

function samplePageBackdrops(
  design: Design,
  page: Page,
  resources: RenderResources,
): [NodeId, Color[]][] {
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
  const readColor = ({ x, y }: Point) => {
    const offset =
      4 * (getPixelIndex(y / design.heightPx) * RASTER_SIDE_PX + getPixelIndex(x / design.widthPx));
    const [r = 0, g = 0, b = 0] = pixels.subarray(offset, offset + 3);
    return formatColor({ r, g, b });
  };
  return textNodes.map((node) => {
    const colors = getGlyphCenters(design, node, resources.textEngine).map(readColor);
    return [node.id, [...new Set(colors)]];
  });
}

/** Returns one point for each glyph cluster of `node`, in page space. */
export function getGlyphCenters(design: Design, node: TextNode, textEngine: TextEngine): Point[] {
  const { runs, drawnSize } = textEngine.layoutText(node);
  const pageMatrix = getPageMatrix(design, node.id);
  return runs
    .flatMap((run) => run.clusters)
    .map((cluster) => transformPoint(GLYPH_CENTER_EM, getGlyphMatrix(cluster, drawnSize)))
    .map((localPoint) => transformPoint(localPoint, pageMatrix));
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
