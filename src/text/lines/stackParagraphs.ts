import { type TextProps } from '../../document/textProps';
import { uniteBounds } from '../../geometry/bounds';
import { getTextBox } from '../textBox';
import { type TextLayout } from '../textLayout';
import { collectRuns } from './collectRuns';
import { curveLines } from './curveLines';
import { type Paragraph } from './Paragraph';

/** Below this, the arc's radius is so large that its arithmetic loses precision. */
const MIN_CURVE_DEGREES = 0.01;

/** Positions the paragraphs one below the other. `baselineOffset` is that of the text's own face. */
export function stackParagraphs(
  paragraphs: readonly Paragraph[],
  text: TextProps,
  baselineOffset: number,
): Omit<TextLayout, 'isComplete'> {
  const lineCount = paragraphs.reduce((count, { lines }) => count + lines.length, 0);
  const longestLineEm = paragraphs.reduce((max, { width }) => Math.max(max, width), 0);
  const box = getTextBox(text, lineCount, longestLineEm);
  const { drawnSize } = box;

  let lineIndex = 0;
  const positions = paragraphs.map((paragraph) => {
    const y = box.top + ((lineIndex + 0.5) * text.lineHeight + baselineOffset) * drawnSize;
    lineIndex += paragraph.lines.length;
    return { paragraph, y };
  });
  const isCurved = Math.abs(text.curveAngle) >= MIN_CURVE_DEGREES && longestLineEm > 0;
  const curve = isCurved
    ? curveLines(
        positions.flatMap(({ paragraph, y }) => paragraph.alignLines(text, box, y)),
        text,
        drawnSize,
        baselineOffset,
      )
    : null;
  const lines = curve
    ? curve.lines.map((line) => collectRuns(line, drawnSize))
    : positions.flatMap(({ paragraph, y }) => paragraph.getContent(text, box, y));

  const bounds = curve?.bounds ?? box.bounds;
  const lineInkBounds = lines.flatMap(({ inkBounds }) => inkBounds ?? []);
  return {
    bounds,
    inkBounds: lineInkBounds.length > 0 ? uniteBounds(lineInkBounds) : bounds,
    runs: lines.flatMap(({ runs }) => runs),
    emoji: lines.flatMap(({ emoji }) => emoji),
    lineCount,
    drawnSize,
    missingCharacters: [
      ...new Set(paragraphs.flatMap(({ missingCharacters }) => missingCharacters)),
    ],
  };
}
