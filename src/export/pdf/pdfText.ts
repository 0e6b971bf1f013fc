import { createScale, multiplyMatrices } from '../../geometry/matrix';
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
      stream.addOperator(`${INVISIBLE_RENDERING_MODE} Tr`);
      showText(stream, run);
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
  applyPaintColor(stream, fill, 'fill');
  showText(stream, run);
  const glyphs = run.glyphs.filter((glyph) => !isTextGlyph(glyph));
  stream.fillPath({ subpaths: getGlyphRunOutline({ ...run, glyphs }), fillRule: 'nonzero' });
}

/**
 * The box of a missing character, and a glyph that is only part of a character, are drawn as paths.
 * As text, viewers would hide the first and extract a stray character for the second.
 */
function isTextGlyph({ glyphId, text }: PositionedGlyph): boolean {
  return glyphId !== MISSING_GLYPH_ID && text !== '';
}

function showText(stream: ContentStream, run: GlyphRun): void {
  const { face, size } = run;
  const glyphs = run.glyphs
    .filter(isTextGlyph)
    .map((glyph) => ({ ...glyph, ...stream.file.encodeGlyph(face, glyph) }));
  if (glyphs.length === 0) return;
  const fontName = stream.addResource('Font', stream.file.getFontReference(face));
  stream.addOperator(`BT ${fontName} ${formatNumber(size)} Tf`);
  stream.addOperator(formatRun(run, glyphs));
  stream.addOperator('ET');
}

/** Adds replacement text where the font's glyph-to-text map would not give the user's text. */
function formatRun({ direction, size, text }: GlyphRun, glyphs: TextGlyph[]): string {
  if (direction === 'ltr') {
    const operators = formatGlyphs(glyphs, size);
    return isExtractedAs(glyphs, size, text) ? operators : wrapInActualText(operators, text);
  }
  // Viewers reverse right-to-left text after they apply replacements, so each covers one glyph.
  if (glyphs.every((glyph) => glyph.mappedText === glyph.text)) return formatGlyphs(glyphs, size);
  return glyphs
    .map((glyph) => wrapInActualText(formatGlyphs([glyph], size), glyph.text))
    .join('\n');
}

function isExtractedAs(glyphs: TextGlyph[], size: number, text: string): boolean {
  const isContiguous = glyphs.every((glyph, index) => {
    const previous = glyphs[index - 1];
    if (!previous) return true;
    return sharesBaseline(previous, glyph) && getGap(previous, glyph, size) < MAX_LETTER_GAP;
  });
  return isContiguous && glyphs.map(({ mappedText }) => mappedText).join('') === text;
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
