import { getContrastRatio, interpolateColors } from '../../document/color';
import { WHITE, type Color } from '../../document/paint';
import { getInsertionPoint } from '../actions/insertion';
import { type Editor } from '../editor';
import { readArtworkColor } from '../scene/artwork';

/** In order of preference. Every backdrop has enough contrast with at least one color of a list. */
export const FILL_COLORS: readonly Color[] = ['#6C4CF1', '#FFC94A', '#1B1B2F', WHITE];
export const STROKE_COLORS: readonly Color[] = ['#1B1B2F', WHITE];
/** The WCAG minimum for graphics is 3. */
const MIN_CONTRAST_RATIO = 4;

/** Returns the first candidate that contrasts with the artwork at `pagePoint`. */
export function chooseVisibleColor(
  editor: Editor,
  candidates: readonly Color[],
  pagePoint = getInsertionPoint(editor),
): Color {
  const sample = readArtworkColor(editor, pagePoint);
  const backdrop = sample ? interpolateColors(WHITE, sample.color, sample.alpha) : WHITE;
  return (
    candidates.find((color) => getContrastRatio(color, backdrop) >= MIN_CONTRAST_RATIO) ?? WHITE
  );
}
