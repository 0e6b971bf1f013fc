import { colord } from 'colord';

import { formatColor, getContrastRatio } from '../../src/document/color';
import { type Design } from '../../src/document/design';
import { type TextNode } from '../../src/document/node';
import { listPaintColors } from '../../src/document/nodeColors';
import { type Color } from '../../src/document/paint';
import { sampleTextBackdrops } from '../../src/editor/color/textBackdrops';
import { type RenderResources } from '../../src/render/resources';

/** Returns, for each visible text, the lowest contrast ratio of any of its glyphs. */
export function measureTextContrasts(design: Design, resources: RenderResources) {
  return [...sampleTextBackdrops(design, resources)].map(([nodeId, backdrop]) => {
    const text = design.nodes[nodeId] as TextNode;
    const { drawnSize } = resources.textEngine.layoutText(text);
    const ratio = Math.min(...backdrop.map((color) => getTextContrast(text, color)));
    return { content: text.content, drawnSize, ratio };
  });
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
