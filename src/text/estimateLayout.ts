import { type TextProps } from '../document/textProps';
import { getTextBox, splitParagraphs } from './textBox';
import { type TextLayout } from './textLayout';

const AVERAGE_ADVANCE_EM = 0.55;

/** Returns an empty layout of about the right size, for text whose font is not loaded. */
export function estimateLayout(text: TextProps): TextLayout {
  const paragraphs = splitParagraphs(text);
  const maxLength = paragraphs.reduce((max, { length }) => Math.max(max, length), 0);
  const { bounds, drawnSize } = getTextBox(text, paragraphs.length, maxLength * AVERAGE_ADVANCE_EM);
  return {
    bounds,
    inkBounds: bounds,
    runs: [],
    emoji: [],
    lineCount: paragraphs.length,
    drawnSize,
    missingCharacters: [],
    isComplete: false,
  };
}
