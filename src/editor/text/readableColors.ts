import { PLAIN_COLOR_VARIANTS, type TextPreset } from '../../catalog/text/textPresets';
import { getContrastRatio } from '../../document/color';
import { listPaintColors } from '../../document/nodeColors';
import { type LeafData } from '../../document/nodeData';
import { type Color, type Paint } from '../../document/paint';
import { clampNumber } from '../../geometry/scalar';
import { getInsertionPoint } from '../actions/insertion';
import { readBackdropColor } from '../color/visibleColor';
import { type Editor } from '../editor';

type TextData = LeafData<'text'>;

/** The WCAG minimum for large text. */
const MIN_CONTRAST_RATIO = 3;
/** Offsets from the insertion point, in page widths. */
const BACKDROP_SAMPLE_OFFSETS = [-0.15, 0, 0.15];

/** Returns the colors, on white paper, that new text will be drawn over. */
export function sampleInsertionBackdrop(editor: Editor): Color[] {
  const { widthPx } = editor.document.design;
  const center = getInsertionPoint(editor);
  return BACKDROP_SAMPLE_OFFSETS.map((offset) => {
    const x = clampNumber(center.x + offset * widthPx, 0, widthPx - 1);
    return readBackdropColor(editor, { x, y: center.y });
  });
}

/** Returns the variant with the most contrast, or plain text when none of them is readable. */
export function chooseReadableVariant(preset: TextPreset, backdrop: readonly Color[]): TextData {
  const chooseVariant = (variants: TextPreset['colorVariants']) =>
    variants
      .map((colors): TextData => ({ ...preset.text, ...colors }))
      .reduce((best, text) =>
        getTextContrast(text, backdrop) > getTextContrast(best, backdrop) ? text : best,
      );
  const styledText = chooseVariant(preset.colorVariants);
  return getTextContrast(styledText, backdrop) >= MIN_CONTRAST_RATIO
    ? styledText
    : chooseVariant([...preset.colorVariants, ...PLAIN_COLOR_VARIANTS]);
}

/** On each backdrop color, either the fill or the outline may provide the contrast. */
function getTextContrast({ fill, stroke }: TextData, backdrop: readonly Color[]): number {
  return Math.min(
    ...backdrop.map((color) =>
      Math.max(getPaintContrast(fill, color), getPaintContrast(stroke.paint, color)),
    ),
  );
}

function getPaintContrast(paint: Paint, backdropColor: Color): number {
  if (paint.kind === 'none') return 1;
  return Math.min(...listPaintColors(paint).map((color) => getContrastRatio(color, backdropColor)));
}
