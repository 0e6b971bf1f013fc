import { LAYOUT_WIDTH } from '../../catalog/templates/template';
import { type TextPreset } from '../../catalog/text/textPresets';
import { type LeafData } from '../../document/nodeData';
import { transformNode } from '../../document/nodeTransform';
import { getPixelsPerTypographicUnit, type PageSize } from '../../document/pageSize';
import { MAX_TEXT_SIZE, MIN_TEXT_SIZE } from '../../document/textProps';
import { createScale } from '../../geometry/matrix';
import { clampNumber } from '../../geometry/scalar';
import { insertNodeAtCenter } from '../actions/insertion';
import { type Editor } from '../editor';
import { chooseReadableVariant, sampleInsertionBackdrop } from './readableColors';

type TextData = LeafData<'text'>;

/** Adds the preset at a size and in colors that suit the page, and opens it for typing. */
export async function addText(editor: Editor, preset: TextPreset): Promise<void> {
  const text = chooseReadableVariant(preset, sampleInsertionBackdrop(editor));
  const nodeId = await insertNodeAtCenter(
    editor,
    'Add text',
    scaleToPage(text, editor.document.design),
  );
  if (nodeId) editor.panels.openPanel('textContent');
}

function scaleToPage(text: TextData, pageSize: PageSize): TextData {
  const { widthPx, heightPx } = pageSize;
  // On a wide page the side of a square of equal area keeps the text from filling the height.
  const pageScale = Math.min(widthPx, Math.sqrt(widthPx * heightPx)) / LAYOUT_WIDTH;
  const pixelsPerUnit = getPixelsPerTypographicUnit(pageSize);
  const displayedSize = Math.round((text.size * pageScale) / pixelsPerUnit);
  const size = clampNumber(displayedSize, MIN_TEXT_SIZE, MAX_TEXT_SIZE) * pixelsPerUnit;
  return { ...transformNode(text, createScale(size / text.size, size / text.size)).node, size };
}
