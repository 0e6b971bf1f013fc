import { isEmojiPresentation, isExtendedPictographic } from 'unicode-segmenter/emoji';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { type Artwork } from '../../document/artwork';
import { type FaceDescriptor, type FontStyle, resolveFace } from '../fonts/fontCatalog';
import { ARABIC_PATTERN, listFallbackFaces, MISSING_GLYPH_FACE } from '../fonts/fontFallback';
import { type OpenTypeFace } from '../fonts/OpenTypeFace';
import { type AssetRequest, type TextAssets } from '../TextAssets';

/** A part of a word that has one script and one source of glyphs. */
export type TextItem = { text: string } & (
  | { kind: 'glyphs' | 'missing'; face: OpenTypeFace }
  | { kind: 'emoji'; artwork: Artwork }
  | { kind: 'pending'; request: AssetRequest }
);

export const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;

/** Fonts that lack a script often have a few of its letters, so these fall back a word at a time. */
const WHOLE_WORD_SCRIPT_PATTERNS = [
  ARABIC_PATTERN,
  DEVANAGARI_PATTERN,
  /[\u0370-\u03FF\u1F00-\u1FFF]/, // Greek
  /[\u0400-\u052F]/, // Cyrillic
  /[\u0590-\u05FF]/, // Hebrew
];

/** Variation selectors and joiners, which affect shaping and need no glyph. */
const IGNORABLE_PATTERN = /[\uFE00-\uFE0F]|\u034F|\u200C|\u200D/;
/** The emoji variation selector, the keycap and the skin tones. */
const EMOJI_MODIFIER_PATTERN = /\uFE0F|\u20E3|[\u{1F3FB}-\u{1F3FF}]/u;
const TEXT_VARIATION_SELECTOR = '\uFE0E';
const JOIN_CONTROL_PATTERN = /\u200C|\u200D/;

export function itemizeWord(word: string, style: FontStyle, assets: TextAssets): TextItem[] {
  return splitByScript(word).flatMap(({ scriptIndex, graphemes }) => {
    const wholeItem = scriptIndex >= 0 && findFontItem(graphemes.join(''), style, assets);
    if (wholeItem) return [wholeItem];
    return mergeItems(graphemes.flatMap((grapheme) => itemizeGrapheme(grapheme, style, assets)));
  });
}

function splitByScript(word: string) {
  const scriptRuns: { scriptIndex: number; graphemes: string[] }[] = [];
  for (const grapheme of splitGraphemes(word)) {
    const scriptIndex = WHOLE_WORD_SCRIPT_PATTERNS.findIndex((pattern) => pattern.test(grapheme));
    const lastRun = scriptRuns.at(-1);
    if (lastRun?.scriptIndex === scriptIndex) lastRun.graphemes.push(grapheme);
    else scriptRuns.push({ scriptIndex, graphemes: [grapheme] });
  }
  return scriptRuns;
}

function itemizeGrapheme(grapheme: string, style: FontStyle, assets: TextAssets): TextItem[] {
  const codePoint = grapheme.codePointAt(0) ?? 0;
  const prefersEmoji =
    EMOJI_MODIFIER_PATTERN.test(grapheme) ||
    (isEmojiPresentation(codePoint) && !grapheme.includes(TEXT_VARIATION_SELECTOR));
  const item =
    (prefersEmoji ? findEmojiItem(grapheme, assets) : null) ??
    findFontItem(grapheme, style, assets) ??
    (isExtendedPictographic(codePoint) ? findEmojiItem(grapheme, assets) : null);
  if (item) return [item];
  // A joined sequence that is newer than the artwork is drawn as its components.
  const components = grapheme.split(JOIN_CONTROL_PATTERN);
  if (components.length === 1) return [createMissingItem(grapheme, assets)];
  return components
    .filter((component) => component !== '')
    .flatMap((component) => itemizeGrapheme(component, style, assets));
}

function findEmojiItem(grapheme: string, assets: TextAssets): TextItem | null {
  const artwork = assets.getEmoji(grapheme);
  if (artwork === undefined) {
    return { kind: 'pending', text: grapheme, request: { kind: 'emoji', grapheme } };
  }
  return artwork && { kind: 'emoji', text: grapheme, artwork };
}

function findFontItem(text: string, style: FontStyle, assets: TextAssets): TextItem | null {
  const characters = Array.from(text).filter((character) => !IGNORABLE_PATTERN.test(character));
  const tryFace = (descriptor: FaceDescriptor): TextItem | null => {
    const face = assets.getFace(descriptor);
    if (!face) return { kind: 'pending', text, request: { kind: 'face', descriptor } };
    const hasCharacters = characters.every((character) => face.hasCharacter(character));
    return hasCharacters ? { kind: 'glyphs', text, face } : null;
  };
  const ownItem = tryFace(resolveFace(style));
  if (ownItem) return ownItem;
  for (const descriptor of listFallbackFaces(text, style)) {
    const item = tryFace(descriptor);
    if (item) return item;
  }
  return null;
}

function createMissingItem(text: string, assets: TextAssets): TextItem {
  const descriptor = MISSING_GLYPH_FACE;
  const face = assets.getFace(descriptor);
  return face
    ? { kind: 'missing', text, face }
    : { kind: 'pending', text, request: { kind: 'face', descriptor } };
}

/** Joins neighbors of one face, so that they are kerned and form ligatures. */
function mergeItems(items: readonly TextItem[]): TextItem[] {
  const mergedItems: TextItem[] = [];
  for (const item of items) {
    const lastItem = mergedItems.at(-1);
    if (lastItem?.kind === 'glyphs' && item.kind === 'glyphs' && lastItem.face === item.face) {
      lastItem.text += item.text;
    } else {
      mergedItems.push(item);
    }
  }
  return mergedItems;
}
