import { graphemeSegments } from 'unicode-segmenter/grapheme';

import { uniteBounds, type Bounds } from '../../geometry/bounds';
import { ARABIC_PATTERN } from '../fonts/fontFallback';
import { type OpenTypeFace, type ShapedGlyph } from '../fonts/OpenTypeFace';
import { mirrorCharacters } from './bidi';
import { createGapCluster, getDirection, type Cluster } from './cluster';
import { DEVANAGARI_PATTERN, type TextItem } from './itemizeWord';

/** A 1 em square with side bearings, centered on the height of capital letters. */
const EMOJI_BOUNDS_EM: Bounds = { x: 0.06, y: -0.86, width: 1, height: 1 };
const EMOJI_ADVANCE_EM = 1.12;
/** No font maps this noncharacter, so it shapes to the `.notdef` box. */
const UNMAPPED_CHARACTER = '\uFDD0';

/** Returns the item's clusters in logical order. */
export function shapeItem(item: TextItem, level: number, hasLetterSpacing: boolean): Cluster[] {
  const { text } = item;
  switch (item.kind) {
    case 'glyphs':
      return shapeGlyphs(text, item.face, level, hasLetterSpacing);
    case 'missing': {
      const boxGlyphs = item.face.shapeText(UNMAPPED_CHARACTER, 'ltr', false);
      const glyphs = boxGlyphs.map((glyph) => ({ ...glyph, text }));
      return [{ ...createGlyphCluster(text, glyphs, item.face, level, false), isMissing: true }];
    }
    case 'emoji': {
      const cluster = createGapCluster(EMOJI_ADVANCE_EM, level);
      return [{ ...cluster, text, artwork: item.artwork, inkBounds: EMOJI_BOUNDS_EM }];
    }
    case 'pending':
      return [createGapCluster(EMOJI_ADVANCE_EM, level)];
  }
}

function shapeGlyphs(
  text: string,
  face: OpenTypeFace,
  level: number,
  hasLetterSpacing: boolean,
): Cluster[] {
  const isRtl = getDirection(level) === 'rtl';
  const isJoined = ARABIC_PATTERN.test(text) || DEVANAGARI_PATTERN.test(text);
  const hasLigatures = isJoined || !hasLetterSpacing;
  const logicalGlyphs = isRtl
    ? face.shapeText(mirrorCharacters(text), 'rtl', hasLigatures).reverse()
    : face.shapeText(text, 'ltr', hasLigatures);
  const groups = groupByGrapheme(logicalGlyphs, text);
  return groups.map(({ startIndex, glyphs }, index) => {
    const clusterText = text.slice(startIndex, groups[index + 1]?.startIndex);
    return createGlyphCluster(
      clusterText,
      isRtl ? glyphs.reverse() : glyphs,
      face,
      level,
      isJoined,
    );
  });
}

/** Starts a group wherever the preceding glyphs stand for a whole number of graphemes. */
function groupByGrapheme(logicalGlyphs: readonly ShapedGlyph[], text: string) {
  const graphemeIndexes = new Set(Array.from(graphemeSegments(text), ({ index }) => index));
  const groups: { startIndex: number; glyphs: ShapedGlyph[] }[] = [];
  let textIndex = 0;
  for (const glyph of logicalGlyphs) {
    const lastGroup = groups.at(-1);
    const startsGrapheme = glyph.text !== '' && graphemeIndexes.has(textIndex);
    if (lastGroup && (!startsGrapheme || glyph.advance === 0)) lastGroup.glyphs.push(glyph);
    else groups.push({ startIndex: textIndex, glyphs: [glyph] });
    textIndex += glyph.text.length;
  }
  return groups;
}

function createGlyphCluster(
  text: string,
  visualGlyphs: readonly ShapedGlyph[],
  face: OpenTypeFace,
  level: number,
  isJoined: boolean,
): Cluster {
  const glyphBounds: Bounds[] = [];
  let advance = 0;
  const glyphs = visualGlyphs.map((glyph) => {
    const x = advance + glyph.offsetX;
    const y = glyph.offsetY;
    const { inkBounds } = glyph;
    if (inkBounds) glyphBounds.push({ ...inkBounds, x: inkBounds.x + x, y: inkBounds.y + y });
    advance += glyph.advance;
    return { glyphId: glyph.glyphId, text: glyph.text, x, y };
  });
  return {
    text,
    advance,
    shapedAdvance: advance,
    level,
    face,
    glyphs,
    artwork: null,
    inkBounds: glyphBounds.length > 0 ? uniteBounds(glyphBounds) : null,
    isWhitespace: text.trim() === '',
    isJoined,
    isMissing: false,
  };
}
