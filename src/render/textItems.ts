import { type TextNode } from '../document/node';
import { createBounds } from '../geometry/bounds';
import { getGlyphRunOutline } from '../text/glyphOutlines';
import { type TextLayout } from '../text/textLayout';
import { createArtworkItems, createGroupItem, createPathItem } from './displayItems';
import { type DisplayItem, type GlyphRunItem } from './displayList';
import { resolvePaint, resolveStroke } from './displayPaint';

/** Returns the outline, then the glyph runs, then the inline emoji. */
export function buildTextItems(node: TextNode, layout: TextLayout): DisplayItem[] {
  const fill = resolvePaint(node.fill, layout.bounds);
  const runItems = layout.runs.map((run): GlyphRunItem => ({
    type: 'glyphRun',
    run,
    fill,
    bounds: layout.inkBounds,
  }));
  const emojiItems = layout.emoji.map(({ artwork, size, matrix }) =>
    createGroupItem(createArtworkItems(artwork, createBounds({ width: size, height: size })), {
      matrix,
    }),
  );
  return [...buildOutlineItems(node, layout), ...runItems, ...emojiItems];
}

/** Strokes the glyphs at twice the outline width. The fill covers the inner half. */
function buildOutlineItems(node: TextNode, layout: TextLayout): DisplayItem[] {
  const stroke = resolveStroke(node.stroke, layout.bounds);
  if (!stroke) return [];
  const subpaths = layout.runs.flatMap(getGlyphRunOutline);
  const doubledStroke = { ...stroke, width: stroke.width * 2 };
  return [createPathItem({ subpaths, fillRule: 'nonzero' }, layout.inkBounds, null, doubledStroke)];
}
