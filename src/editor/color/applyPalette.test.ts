import { createTestEditor } from '../../../test/support/createTestEditor';
import { PALETTES } from '../../catalog/palettes';
import { createStroke } from '../../catalog/templates/paintBuilder';
import { getContrastRatio } from '../../document/color';
import { createSolidPaint } from '../../document/paint';
import { applyPalette } from './applyPalette';

/** The label has a contrast of 4.7 against the button, between two colors of middle lightness. */
async function createButtonDesign() {
  const editor = createTestEditor();
  const buttonId = editor.addRect({ width: 400, height: 200, fill: createSolidPaint('#1F4FB0') });
  const labelId = await editor.addText({ x: 50, y: 50, fill: createSolidPaint('#FFC24B') });
  return { editor, buttonId, labelId };
}

test.each(PALETTES)('the $name palette keeps a label readable on its button', async (palette) => {
  const { editor, buttonId, labelId } = await createButtonDesign();

  applyPalette(editor, palette);

  const ratio = getContrastRatio(
    editor.getNode(labelId).fill.color,
    editor.getNode(buttonId).fill.color,
  );
  expect(ratio).toBeGreaterThanOrEqual(4.5);
});

test('a white page takes the lightest color of the palette', async () => {
  const { editor } = await createButtonDesign();

  applyPalette(editor, { name: 'Test', colors: ['#102030', '#C04020', '#FFF4E4'] });

  expect(editor.getPage().background.paint.color).toBe('#FFF4E4');
});

test('a palette is one undo step', async () => {
  const { editor } = await createButtonDesign();
  const startingDesign = editor.document.design;
  applyPalette(editor, PALETTES[0]);

  editor.document.undo();

  expect(editor.document.design).toEqual(startingDesign);
});

test('a palette gives the same colors whichever palettes were tried before it', async () => {
  const { editor } = await createButtonDesign();
  applyPalette(editor, PALETTES[0]);
  const expectedDesign = editor.document.design;

  for (const palette of [...PALETTES].reverse()) applyPalette(editor, palette);

  expect(editor.document.design).toEqual(expectedDesign);
});

test('light text in a dark outline stays light when its backdrop gets lighter', async () => {
  const editor = createTestEditor();
  editor.addRect({ width: 400, height: 200, fill: createSolidPaint('#E05090') });
  const textId = await editor.addText({
    x: 50,
    y: 50,
    fill: createSolidPaint('#FFFFFF'),
    stroke: createStroke('#000000', 4),
  });

  applyPalette(editor, { name: 'Test', colors: ['#101010', '#FF9040', '#FFF4E4'] });

  expect(editor.getNode(textId).fill.color).toBe('#FFF4E4');
});
