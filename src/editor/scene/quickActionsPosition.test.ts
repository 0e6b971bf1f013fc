import { createTestEditor } from '../../../test/support/createTestEditor';
import { getQuickActionsPosition } from './quickActionsPosition';

const BAR_SIZE = { width: 180, height: 44 };

/** The test editor shows the page origin at (200, 200) on the screen. */
function createEditorWithSelection(position) {
  const editor = createTestEditor();
  editor.selection.selectNodes([editor.addRect(position)]);
  return editor;
}

test('centers the bar above the selection', () => {
  const editor = createEditorWithSelection({ x: 100, y: 100 });

  expect(getQuickActionsPosition(editor, BAR_SIZE)).toEqual({ x: 260, y: 236 });
});

test('moves the bar below the rotate handle, clear of the rulers, in the top left corner', () => {
  const editor = createEditorWithSelection({ x: -180, y: -180 });

  expect(getQuickActionsPosition(editor, BAR_SIZE)).toEqual({ x: 26, y: 176 });
});

test('hides the bar during a drag', () => {
  const editor = createEditorWithSelection({ x: 100, y: 100 });

  editor.beginDrag({ from: { x: 150, y: 150 }, to: { x: 250, y: 250 } });

  expect(getQuickActionsPosition(editor, BAR_SIZE)).toBeNull();
});

test('hides the bar when the selection is out of view', () => {
  const editor = createEditorWithSelection({ x: 5000, y: 100 });

  expect(getQuickActionsPosition(editor, BAR_SIZE)).toBeNull();
});
