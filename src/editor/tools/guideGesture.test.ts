import { createTestEditor } from '../../../test/support/createTestEditor';

/** The page coordinate that the test editor shows beneath a ruler. */
const RULER = -190;

function createEditorWithGuide() {
  const editor = createTestEditor();
  editor.dragPointer({ from: { x: 100, y: RULER }, to: { x: 100, y: 300 } });
  return editor;
}

test('drags a horizontal guide from the top ruler', () => {
  const editor = createEditorWithGuide();

  expect(editor.getPage().guides).toMatchObject([{ axis: 'h', position: 300 }]);
});

test('drags a vertical guide from the left ruler and snaps it to the page center', () => {
  const editor = createTestEditor();

  editor.dragPointer({ from: { x: RULER, y: 100 }, to: { x: 496, y: 100 } });

  expect(editor.getPage().guides).toMatchObject([{ axis: 'v', position: 500 }]);
});

test('shows the guide and its position during the drag', () => {
  const editor = createTestEditor();

  editor.beginDrag({ from: { x: 100, y: RULER }, to: { x: 100, y: 300 } });

  expect(editor.getOverlayItems('guide')).toMatchObject([{ axis: 'h', position: 300 }]);
  expect(editor.getOverlayItems('badge')).toMatchObject([{ text: '300 px' }]);
});

test('moves a guide by the distance dragged, wherever it was pressed', () => {
  const editor = createEditorWithGuide();

  editor.dragPointer({ from: { x: 700, y: 308 }, to: { x: 700, y: 312 } });

  expect(editor.getPage().guides).toMatchObject([{ position: 304 }]);
});

test('deletes a guide that is dragged back onto its ruler', () => {
  const editor = createEditorWithGuide();

  editor.dragPointer({ from: { x: 700, y: 300 }, to: { x: 700, y: RULER } });

  expect(editor.getPage().guides).toEqual([]);
});

test('undoes a guide in one step', () => {
  const editor = createEditorWithGuide();

  editor.document.undo();

  expect(editor.getPage().guides).toEqual([]);
});

test('adds no history entry for a drag that stays on the ruler', () => {
  const editor = createTestEditor();

  editor.dragPointer({ from: { x: 100, y: RULER }, to: { x: 400, y: RULER } });

  expect(editor.document.canUndo).toBe(false);
});

test('adds a guide at the ruler mark under a double tap', () => {
  const editor = createTestEditor();

  editor.doubleTapPointer({ x: 250, y: RULER });

  expect(editor.getPage().guides).toMatchObject([{ axis: 'v', position: 250 }]);
});

test('moves the selected node and not the guide that crosses it', () => {
  const editor = createEditorWithGuide();
  const nodeId = editor.addRect({ x: 100, y: 250 });
  editor.tapPointer({ x: 150, y: 300 });

  editor.dragPointer({ from: { x: 150, y: 300 }, to: { x: 150, y: 700 } });

  expect(editor.getNodeBounds(nodeId).y).toBe(650);
  expect(editor.getPage().guides).toMatchObject([{ position: 300 }]);
});
