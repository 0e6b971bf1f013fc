import { type TextNode } from '../document/node';
import { isPaintOpaque } from '../document/paint';
import { createBounds, expandBounds } from '../geometry/bounds';
import { type PathGeometry } from '../geometry/path';
import { createRectSubpaths } from '../geometry/primitives';
import { type Skia } from '../services/skia';
import { getGlyphRunOutline } from '../text/glyphOutlines';
import { type InlineEmoji, type TextLayout } from '../text/textLayout';
import { createArtworkItems, createGroupItem, createPathItem } from './displayItems';
import {
  type DisplayItem,
  type DisplayStroke,
  type GlyphRunItem,
  type GroupItem,
} from './displayList';
import { resolvePaint, resolveStroke } from './displayPaint';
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
  // A miter at a corner inside a letter would stick out of the outline.
  const doubledStroke: DisplayStroke = { ...stroke, width: stroke.width * 2, lineJoin: 'round' };
  const item = { ...createPathItem(geometry, inkBounds, null, doubledStroke), glyphRuns: runs };
  if (isPaintOpaque(node.fill)) return [item];
  const frame = createRectSubpaths(expandBounds(item.bounds, layout.drawnSize));
  const subpaths = [...frame, ...uniteGlyphRuns(skia, runs)];
  return [createGroupItem([item], { clip: { subpaths, fillRule: 'evenodd' } })];
}
