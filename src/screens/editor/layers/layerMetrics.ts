import { SPACING, TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';

/** Every row has this height, so a position in the list is a row index without any measuring. */
export const ROW_HEIGHT = 48;
export const ROW_MARGIN = SPACING.sm;
export const GRIP_COLUMN_WIDTH = TOUCH_TARGET_SIZE;
export const INDENT_WIDTH = 18;
/** Deeper rows are indented no further, so that their names stay readable. */
const MAX_INDENTED_DEPTH = 4;

export function getIndentation(depth: number): number {
  return Math.min(depth, MAX_INDENTED_DEPTH) * INDENT_WIDTH;
}
