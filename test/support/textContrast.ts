import { colord } from 'colord';

import { formatColor, getContrastRatio } from '../../src/document/color';
import { getFirstPage, type Design } from '../../src/document/design';
import { type NodeOfType } from '../../src/document/node';
import { listPaintColors } from '../../src/document/nodeColors';
import { type Color } from '../../src/document/paint';
import { getPageMatrix } from '../../src/document/tree';
import { applyCommands } from '../../src/editor/commands/command';
import { updateNodes } from '../../src/editor/commands/nodes';
import { transformPoint } from '../../src/geometry/matrix';
import { type Point } from '../../src/geometry/point';
import { buildDisplayList } from '../../src/render/buildDisplayList';
import { getPageItems } from '../../src/render/displayList';
import { type RenderResources } from '../../src/render/resources';
import { drawItems } from '../../src/render/skia/drawItems';
import { getGlyphMatrix } from '../../src/text/glyphOutlines';
import { getPixel, rasterize } from './pixels';

const RASTER_WIDTH_PX = 250;
/** Roughly the middle of a lowercase letter, from its origin on the baseline. */
const GLYPH_CENTER_EM = { x: 0.2, y: -0.3 };

type TextNode = NodeOfType<'text'>;

/** Returns one point for each glyph cluster of `text`, in page space. */
export function getGlyphCenters(
  design: Design,
  text: TextNode,
  textEngine: RenderResources['textEngine'],
): Point[] {
  const { runs, drawnSize } = textEngine.layoutText(text);
  const pageMatrix = getPageMatrix(design, text.id);
  return runs
    .flatMap((run) => run.clusters)
    .map((cluster) => transformPoint(GLYPH_CENTER_EM, getGlyphMatrix(cluster, drawnSize)))
    .map((localPoint) => transformPoint(localPoint, pageMatrix));
}

/** Returns, for each text of a one-page design, the lowest contrast ratio of any of its glyphs. */
export function measureTextContrasts(design: Design, resources: RenderResources) {
  const { textEngine } = resources;
  const texts = Object.values(design.nodes).filter((node) => node.type === 'text');
  const textIds = texts.map(({ id }) => id);
  const designWithoutText = applyCommands(design, (draft) =>
    updateNodes(draft, textIds, { hidden: true }),
  );
  const readBackdrop = createColorReader(designWithoutText, resources);
  return texts.map((text) => {
    const backdrops = new Set(getGlyphCenters(design, text, textEngine).map(readBackdrop));
    const ratio = Math.min(...[...backdrops].map((backdrop) => getTextContrast(text, backdrop)));
    return { content: text.content, drawnSize: textEngine.layoutText(text).drawnSize, ratio };
  });
}

function createColorReader(design: Design, resources: RenderResources) {
  const scale = RASTER_WIDTH_PX / design.widthPx;
  const items = getPageItems(buildDisplayList(design, getFirstPage(design).id, resources));
  const image = rasterize(RASTER_WIDTH_PX, Math.ceil(design.heightPx * scale), (canvas) => {
    canvas.scale(scale, scale);
    drawItems(canvas, items, resources);
  });
  return ({ x, y }: Point): Color => {
    const [r = 0, g = 0, b = 0] = getPixel(image, Math.floor(x * scale), Math.floor(y * scale));
    return formatColor({ r, g, b });
  };
}

/** The better of the fill and the outline counts, and the worst stop of a gradient. */
function getTextContrast({ fill, stroke, blendMode }: TextNode, backdrop: Color): number {
  const ratios = [fill, stroke.paint]
    .filter(({ kind }) => kind !== 'none')
    .map((paint) => {
      const drawnColors = listPaintColors(paint).map((color) =>
        blendMode === 'multiply' ? multiplyColors(color, backdrop) : color,
      );
      return Math.min(...drawnColors.map((color) => getContrastRatio(color, backdrop)));
    });
  return Math.max(...ratios);
}

function multiplyColors(source: Color, backdrop: Color): Color {
  const sourceRgb = colord(source).toRgb();
  const { r, g, b } = colord(backdrop).toRgb();
  return formatColor({
    r: (sourceRgb.r * r) / 255,
    g: (sourceRgb.g * g) / 255,
    b: (sourceRgb.b * b) / 255,
  });
}
