import { type FontId } from '../../document/textProps';
import { type Bounds } from '../../geometry/bounds';
import fontLabels from './fontLabels.generated.json';

/** The outline of a font's name in that font, so that a picker shows it without loading the font. */
export interface FontLabel {
  pathData: string;
  /** Every label has the same height. */
  viewBox: Bounds;
}

export const FONT_LABELS: Record<FontId, FontLabel> = fontLabels;
