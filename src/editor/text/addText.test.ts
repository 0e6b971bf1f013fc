import { createTestEditor } from '../../../test/support/createTestEditor';
import { BODY_PRESET, HEADING_PRESET, STYLED_PRESETS } from '../../catalog/text/textPresets';
import { createPageSize, getPageRect } from '../../document/pageSize';
import { createSolidPaint } from '../../document/paint';
import { containsBounds } from '../../geometry/bounds';
import { addText } from './addText';

function createEditorWithBackdrop(color) {
  const editor = createTestEditor();
  editor.addRect({ width: 1000, height: 1000, fill: createSolidPaint(color) });
  return editor;
}

test('selects the new text and opens it for typing', async () => {
  const editor = createTestEditor();

  await addText(editor, HEADING_PRESET);

  expect(editor.selection.singleNode).toMatchObject({ content: 'Add a heading', sizing: 'auto' });
  expect(editor.panels.openPanelId).toBe('textContent');
});

test.each([
  [{ width: 2000, height: 3000, unit: 'px' }, 176],
  [{ width: 4000, height: 250, unit: 'px' }, 88],
  [{ width: 16, height: 16, unit: 'px' }, 4],
  [{ width: 20000, height: 20000, unit: 'px' }, 999],
  [{ width: 8.5, height: 11, unit: 'in' }, 225],
])('sizes a heading for the page %j', async (pageSize, expectedSize) => {
  const editor = createTestEditor({ size: createPageSize(pageSize) });

  await addText(editor, HEADING_PRESET);

  expect(editor.selection.singleNode.size).toBeCloseTo(expectedSize);
});

test.each([
  ['#FFF3D6', '#17161D'],
  ['#10123A', '#FFFFFF'],
])('adds text over %s in %s', async (backdropColor, expectedColor) => {
  const editor = createEditorWithBackdrop(backdropColor);

  await addText(editor, BODY_PRESET);

  expect(editor.selection.singleNode.fill.color).toBe(expectedColor);
});

test('uses a plain color when neither variant of a style is readable', async () => {
  const editor = createEditorWithBackdrop('#4CAF7A');

  await addText(
    editor,
    STYLED_PRESETS.find(({ name }) => name === 'Arch'),
  );

  expect(editor.selection.singleNode.fill.color).toBe('#17161D');
});

test.each(STYLED_PRESETS)('fits the $name style on a story page', async (preset) => {
  const editor = createTestEditor({ widthPx: 1080, heightPx: 1920 });

  await addText(editor, preset);

  const bounds = editor.getNodeBounds(editor.selection.singleNode.id);
  expect(containsBounds(getPageRect(editor.document.design), bounds)).toBe(true);
});
