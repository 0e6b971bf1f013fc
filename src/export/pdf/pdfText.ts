import { createScale, createTranslation, multiplyMatrices } from '../../geometry/matrix';
import { getDistance } from '../../geometry/point';
import { roundNumber } from '../../geometry/scalar';
import { type DisplayPaint, type GlyphRunItem } from '../../render/displayList';
import { getGlyphMatrix, getGlyphRunOutline } from '../../text/glyphOutlines';
import { type GlyphRun, type PositionedGlyph } from '../../text/textLayout';
import { formatMatrix, formatNumber } from '../vector/numberFormat';
import { type ContentStream } from './ContentStream';
import { type EncodedGlyph } from './PdfFile';
import { applyPaintAlpha, applyPaintColor, hasTransparency } from './pdfPaint';

type TextGlyph = PositionedGlyph & EncodedGlyph;

const MISSING_GLYPH_ID = 0;
const UNITS_PER_EM = 1000;
/** Viewers extract a wider gap between letters as a space. In thousandths of the font size. */
const MAX_LETTER_GAP = 80;
const INVISIBLE_RENDERING_MODE = 3;
/** The y axis of a glyph points up, and that of local space points down. */
const GLYPH_FLIP = createScale(1, -1);

export function drawGlyphRun(stream: ContentStream, { run, fill, bounds }: GlyphRunItem): void {
  stream.drawInSavedState(() => {
    if (!fill) {
      showInvisibleText(stream, run);
    } else if (hasTransparency(fill)) {
      // Each glyph is composited separately, so without a group their overlaps would be darker.
      applyPaintAlpha(stream, fill, bounds);
      stream.drawIsolatedGroup(bounds, (groupStream) => fillGlyphs(groupStream, run, fill));
    } else {
      fillGlyphs(stream, run, fill);
    }
  });
}

function fillGlyphs(stream: ContentStream, run: GlyphRun, fill: DisplayPaint): void {
  const fillOutlines = (glyphs: PositionedGlyph[]) =>
    stream.fillPath({ subpaths: getGlyphRunOutline({ ...run, glyphs }), fillRule: 'nonzero' });
  const textGlyphs = run.glyphs
    .filter(isTextGlyph)
    .map((glyph) => ({ ...glyph, ...stream.file.encodeGlyph(run.face, glyph) }));

  applyPaintColor(stream, fill, 'fill');
  if (isExtractable(run, textGlyphs)) {
    showGlyphs(stream, run, textGlyphs);
    fillOutlines(run.glyphs.filter((glyph) => !isTextGlyph(glyph)));
  } else {
    // Many viewers ignore ActualText, but all of them extract invisible characters.
    fillOutlines(run.glyphs);
    showInvisibleText(stream, run);
  }
}

/** Viewers hide the box of a missing character, and extract garbage for a glyph without text. */
function isTextGlyph({ glyphId, text }: PositionedGlyph): boolean {
  return glyphId !== MISSING_GLYPH_ID && text !== '';
}

/** False for a reordered Devanagari vowel, an Arabic ligature, or a mark that leaves the baseline. */
function isExtractable(run: GlyphRun, glyphs: TextGlyph[]): boolean {
  const extractedText = glyphs.map(({ mappedText }) => mappedText).join('');
  return extractedText === getVisualCharacters(run).join('') && !/\p{M}/u.test(extractedText);
}

/** Viewers read characters from left to right, then reverse those of a right-to-left script. */
function getVisualCharacters({ text, direction }: GlyphRun): string[] {
  return direction === 'ltr' ? Array.from(text) : Array.from(text).reverse();
}

function showGlyphs(stream: ContentStream, run: GlyphRun, glyphs: TextGlyph[]): void {
  if (glyphs.length === 0) return;
  const operators = formatGlyphs(glyphs, run.size);
  const hasFalseBreaks = run.direction === 'ltr' && !isContiguous(glyphs, run.size);
  addTextObject(stream, run, hasFalseBreaks ? wrapInActualText(operators, run.text) : operators);
}

/** Writes one unshaped glyph per character, stretched over the run, for selection and search. */
function showInvisibleText(stream: ContentStream, run: GlyphRun): void {
  const [first, last] = [run.clusters.at(0), run.clusters.at(-1)];
  const glyphs = getVisualCharacters(run)
    .map((character) => stream.file.encodeCharacter(run.face, character))
    .filter(({ code }) => code !== MISSING_GLYPH_ID);
  const widthEm = glyphs.reduce((sum, glyph) => sum + glyph.advanceWidth, 0) / UNITS_PER_EM;
  if (!first || !last || widthEm === 0) return;
  const stretch = (getDistance(first, last) + last.width) / (widthEm * run.size);
  const matrix = multiplyMatrices(createTranslation(first), createScale(stretch, -1));
  const codes = glyphs.map(({ code }) => formatHex(code)).join('');
  const operators = `${INVISIBLE_RENDERING_MODE} Tr ${formatMatrix(matrix)} Tm <${codes}> Tj`;
  addTextObject(stream, run, operators);
}

function addTextObject(stream: ContentStream, { face, size }: GlyphRun, operators: string): void {
  const fontName = stream.addResource('Font', stream.file.getFontReference(face));
  stream.addOperator(`BT ${fontName} ${formatNumber(size)} Tf\n${operators}\nET`);
}

function isContiguous(glyphs: TextGlyph[], size: number): boolean {
  return glyphs.every((glyph, index) => {
    const previous = glyphs[index - 1];
    if (!previous) return true;
    return sharesBaseline(previous, glyph) && getGap(previous, glyph, size) < MAX_LETTER_GAP;
  });
}

/** Returns one `TJ` array for each sequence of glyphs on a common baseline. */
function formatGlyphs(glyphs: TextGlyph[], size: number): string {
  const parts = glyphs.map((glyph, index) => {
    const previous = glyphs[index - 1];
    const code = `<${formatHex(glyph.code)}>`;
    if (previous && sharesBaseline(previous, glyph)) {
      const adjustment = roundNumber(-getGap(previous, glyph, size), 2);
      return adjustment === 0 ? code : `${adjustment}${code}`;
    }
    const textMatrix = multiplyMatrices(getGlyphMatrix(glyph, 1), GLYPH_FLIP);
    return `${previous ? '] TJ\n' : ''}${formatMatrix(textMatrix)} Tm [${code}`;
  });
  return `${parts.join('').replaceAll('><', '')}] TJ`;
}

function sharesBaseline(first: TextGlyph, second: TextGlyph): boolean {
  return first.y === second.y && first.rotation === 0 && second.rotation === 0;
}

/** Returns the distance from the end of the first glyph's advance to the second glyph. */
function getGap(first: TextGlyph, second: TextGlyph, size: number): number {
  return ((second.x - first.x) / size) * UNITS_PER_EM - first.advanceWidth;
}

function wrapInActualText(operators: string, text: string): string {
  const utf16 = text.split('').map((codeUnit) => formatHex(codeUnit.charCodeAt(0)));
  return `/Span <</ActualText <feff${utf16.join('')}>>> BDC\n${operators}\nEMC`;
}

function formatHex(value: number): string {
  return value.toString(16).padStart(4, '0');
}
