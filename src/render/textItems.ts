import { type TextNode } from '../document/node';
import { isPaintOpaque } from '../document/paint';
import { createBounds } from '../geometry/bounds';
import { type PathGeometry } from '../geometry/path';
import { type Skia } from '../services/skia';
import { getGlyphRunOutline } from '../text/glyphOutlines';
import { type InlineEmoji, type TextLayout } from '../text/textLayout';
import { createArtworkItems, createGroupItem } from './displayItems';
import { type DisplayItem, type GlyphRunItem, type GroupItem } from './displayList';
import { resolvePaint, resolveStroke } from './displayPaint';
import { clipToOutside, createOutlineItem } from './pathItems';
import { uniteGlyphRuns } from './skia/glyphUnion';

const itemsByEmoji = new WeakMap<InlineEmoji, GroupItem>();

/** Returns the outline, then the glyph runs, then the inline emoji. */
export function buildTextItems(node: TextNode, layout: TextLayout, skia: Skia): DisplayItem[] {
  const fill = resolvePaint(node.fill, layout.bounds);
  const runItems = layout.runs.map((run): GlyphRunItem => ({
    type: 'glyphRun',
    run,
    fill,
    bounds: layout.inkBounds,
  }));
  return [
    ...buildOutlineItems(node, layout, skia),
    ...runItems,
    ...layout.emoji.map(buildEmojiItem),
  ];
}

function buildEmojiItem(emoji: InlineEmoji): GroupItem {
  const { artwork, size, matrix } = emoji;
  const item =
    itemsByEmoji.get(emoji) ??
    createGroupItem(createArtworkItems(artwork, createBounds({ width: size, height: size })), {
      matrix,
    });
  itemsByEmoji.set(emoji, item);
  return item;
}

/**
 * Strokes the glyphs at twice the outline width. An opaque fill hides the inner half and the lines
 * where contours overlap. Under any other fill, the stroke is clipped to the outside of the glyphs.
 */
function buildOutlineItems(node: TextNode, layout: TextLayout, skia: Skia): DisplayItem[] {
  const stroke = resolveStroke(node.stroke, layout.bounds);
  if (!stroke) return [];
  const { runs, inkBounds } = layout;
  const geometry: PathGeometry = {
    subpaths: runs.flatMap(getGlyphRunOutline),
    fillRule: 'nonzero',
  };
  const item = { ...createOutlineItem(geometry, inkBounds, stroke), glyphRuns: runs };
  return [isPaintOpaque(node.fill) ? item : clipToOutside(item, uniteGlyphRuns(skia, runs))];
}
