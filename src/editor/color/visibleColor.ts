import { getContrastRatio, interpolateColors } from '../../document/color';
import { BLACK, WHITE, type Color } from '../../document/paint';
import { type Point } from '../../geometry/point';
import { type Editor } from '../editor';
import { readArtworkColor } from '../scene/artwork';

/** In order of preference. Every backdrop has enough contrast with at least one color of a list. */
export const FILL_COLORS: readonly Color[] = ['#6C4CF1', '#FFC94A', '#1B1B2F', WHITE];
export const STROKE_COLORS: readonly Color[] = ['#1B1B2F', WHITE];
/** The WCAG minimum for graphics is 3. */
const MIN_CONTRAST_RATIO = 4;

/** Returns the first of the candidates that stands out at all `pagePoints`, or else the closest. */
export function chooseVisibleColor(
  editor: Editor,
  candidates: readonly Color[],
  pagePoints: readonly Point[],
): Color {
  const backdrops = pagePoints.map((pagePoint) => readBackdropColor(editor, pagePoint));
  const getLeastContrast = (color: Color) =>
    Math.min(MIN_CONTRAST_RATIO, ...backdrops.map((backdrop) => getContrastRatio(color, backdrop)));
  return candidates.reduce((best, color) =>
    getLeastContrast(color) > getLeastContrast(best) ? color : best,
  );
}

/** Returns the color of the artwork as it appears on white paper. */
export function readBackdropColor(editor: Editor, pagePoint: Point): Color {
  const sample = readArtworkColor(editor, pagePoint);
  return sample ? interpolateColors(WHITE, sample.color, sample.alpha) : WHITE;
}

/** True when white has more contrast than black against the least favorable color of `backdrop`. */
export function isDarkBackdrop(backdrop: readonly Color[]): boolean {
  return getMinContrast(WHITE, backdrop) > getMinContrast(BLACK, backdrop);
}

export function getMinContrast(foreground: Color, backdrop: readonly Color[]): number {
  return Math.min(...backdrop.map((color) => getContrastRatio(foreground, color)));
}
