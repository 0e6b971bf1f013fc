import { type FontId } from '../../document/textProps';
import {
  type BundledFontId,
  type FaceDescriptor,
  type FontStyle,
  resolveFace,
} from './fontCatalog';

const REGULAR_STYLE = { weight: 400, italic: false };

/** Its `.notdef` glyph is a plain box. That of some other fonts is empty. */
export const MISSING_GLYPH_FACE = resolveFace({ fontId: 'noto-sans', ...REGULAR_STYLE });

export const ARABIC_PATTERN =
  /[\u0600-\u06FF\u0750-\u077F\u0890-\u08FF\uFB50-\uFDFF\uFE70-\uFEFC\u{1EE00}-\u{1EEFF}]/u;

/** Amiri's calligraphic Arabic suits these fonts. The others prefer Rubik's. */
const CALLIGRAPHIC_FONT_IDS: readonly FontId[] = ['playfair-display', 'bitter', 'great-vibes'];

/** The characters that each font supplies to the others, so that a lookup loads no unused font. */
const FALLBACK_RANGES: readonly [BundledFontId, RegExp][] = [
  ['noto-sans', /[ -\u052F\u0900-\u097F\u10FB\u1AB0-\u1ACE\u1C80-\u1C88\u1D00-\u2189\u2212\u25CC]/],
  ['noto-sans', /[\u2C60-\u2C7F\u2DE0-\u2E5D\uA640-\uA7FF\uA8FF\uA92E\uAB30-\uAB6B\uFB00-\uFB06]/],
  ['noto-sans', /[\uFE20-\uFE2F\uFFFC\uFFFD\u{10780}-\u{107BA}\u{1DF00}-\u{1DF1E}]/u],
  ['rubik', /[\u0590-\u05FF\uFB1D-\uFB4F]/],
  ['ibm-plex-mono', /[\u0E3F\u21A9-\u21C6\u2500-\u259F\u2713\u274C\u2B0E-\u2B11]/],
  ['bitter', /[\u21A8\u221F\u2229\u2261\u2302\u2310\u2320\u2321]/],
  ['amiri', /\u2213/],
  ['baloo-2', /\uA8FB/],
  ['montserrat', /[\u2190-\u2199\u2202-\u2265\u24B6\u24D0\u25A0-\u25CA\u27E8\u27E9\uA7CB-\uA7DC]/],
  // Inter's hearts and other pictographs are left out, because those are drawn as emoji.
  ['inter', /[\u20DB-\u20DE\u20E8\u2160-\u2186\u21B4-\u21EA\u2236\u2295-\u2298\u2303-\u2318]/],
  ['inter', /[\u2325-\u23CE\u2423-\u24C1\u24C3-\u24EA\u25A2\u25BA-\u25EF\u2605\u2606\u263C]/],
  ['inter', /[\u2661\u2717\u2756\u2780-\u2788\u27EF-\u27FA\u2913\u2A38\u2B12\u2B13\u2B24]/],
  ['inter', /[\u{1F12F}-\u{1F16B}\u{1F850}\u{1F852}]/u],
];

/** Returns the faces to try, in order, when the face of `style` lacks a character of `text`. */
export function listFallbackFaces(text: string, style: FontStyle): FaceDescriptor[] {
  const fontIds = listFallbackFonts(text, style.fontId);
  // Some characters are only in a font's regular face.
  return [style, REGULAR_STYLE].flatMap(({ weight, italic }) =>
    fontIds.map((fontId) => resolveFace({ fontId, weight, italic })),
  );
}

function listFallbackFonts(text: string, fontId: FontId): BundledFontId[] {
  if (ARABIC_PATTERN.test(text)) {
    return CALLIGRAPHIC_FONT_IDS.includes(fontId) ? ['amiri'] : ['rubik', 'amiri'];
  }
  const ranges = FALLBACK_RANGES.filter(([, pattern]) => pattern.test(text));
  return ranges.map(([fallbackFontId]) => fallbackFontId);
}
