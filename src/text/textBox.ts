import { type TextProps } from '../document/textProps';
import { type Bounds } from '../geometry/bounds';

/** Keeps empty text selectable. */
const MIN_WIDTH_EM = 0.2;
const PARAGRAPH_SEPARATOR_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** Control characters other than the tab. They have no appearance, and XML cannot hold them. */
const CONTROL_PATTERN = /[^\t -~\u00A0-\uFFFD]/g;

const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;
/** The ideographic space and the blanks that social media posts use. No bundled font has them. */
const BLANK_PATTERN = /[\u2800\u3000\u3164]/g;

/** The share of a line's free width that goes to its left. */
export const ALIGNMENT_RATIOS: Record<TextProps['align'], number> = {
  left: 0,
  justify: 0,
  center: 0.5,
  right: 1,
};

/** Where the lines of a text go, in px in its local space. */
export interface TextBox {
  bounds: Bounds;
  drawnSize: number;
  /** The top of the first line. It is below the top of `bounds` when the text has shrunk. */
  top: number;
}

/** Returns the paragraphs as they are drawn: in the text's case and in normalization form C. */
export function splitParagraphs({ content, uppercase }: TextProps): string[] {
  return (uppercase ? content.toUpperCase() : content)
    .replace(LONE_SURROGATE_PATTERN, '\uFFFD')
    .replace(BLANK_PATTERN, ' ')
    .normalize('NFC')
    .split(PARAGRAPH_SEPARATOR_PATTERN)
    .map((paragraph) => paragraph.replace(CONTROL_PATTERN, ''));
}

export function getTextBox(text: TextProps, lineCount: number, longestLineEm: number): TextBox {
  const { size, sizing } = text;
  const contentWidth = longestLineEm * size;
  const width = Math.max(sizing === 'auto' ? contentWidth : text.width, MIN_WIDTH_EM * size);
  const height = lineCount * text.lineHeight * size;
  const x = sizing === 'auto' ? (text.width - width) * ALIGNMENT_RATIOS[text.align] : 0;
  const scale = sizing === 'shrink' && contentWidth > width ? width / contentWidth : 1;
  return {
    // Adding 0 turns -0 into 0.
    bounds: { x: x + 0, y: 0, width, height },
    drawnSize: size * scale,
    top: (height * (1 - scale)) / 2,
  };
}
