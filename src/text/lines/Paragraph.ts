import { type TextProps } from '../../document/textProps';
import { type TextBox } from '../textBox';
import { alignLine, type PositionedCluster } from './alignLine';
import { collectRuns, type LineContent } from './collectRuns';
import { type Line } from './composeLines';

/** The lines of one paragraph. It keeps its glyph runs for as long as it stays in one position. */
export class Paragraph {
  /** The width of the longest line in em. */
  readonly width: number;
  readonly missingCharacters: string[];
  private lastContent: { key: string; lines: LineContent[] } | null = null;

  constructor(readonly lines: readonly Line[]) {
    this.width = lines.reduce((max, { width }) => Math.max(max, width), 0);
    this.missingCharacters = lines.flatMap(({ clusters }) =>
      clusters.filter(({ isMissing }) => isMissing).map(({ text }) => text),
    );
  }

  alignLines(text: TextProps, box: TextBox, firstBaselineY: number): PositionedCluster[][] {
    const linePitch = text.lineHeight * box.drawnSize;
    return this.lines.map((line, index) =>
      alignLine(line, text, box, firstBaselineY + index * linePitch),
    );
  }

  getContent(text: TextProps, box: TextBox, firstBaselineY: number): LineContent[] {
    const { bounds, drawnSize } = box;
    const key = [
      text.align,
      text.lineHeight,
      bounds.x,
      bounds.width,
      drawnSize,
      firstBaselineY,
    ].join();
    if (this.lastContent?.key !== key) {
      const lines = this.alignLines(text, box, firstBaselineY);
      this.lastContent = { key, lines: lines.map((line) => collectRuns(line, drawnSize)) };
    }
    return this.lastContent.lines;
  }
}
