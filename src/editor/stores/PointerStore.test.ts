import { createTestEditor } from '../../../test/support/createTestEditor';
import { addPage, showPage } from '../pages/pageActions';

test('a drag from the handle of a node that was undone during the press changes nothing', () => {
  const editor = createTestEditor();
  editor.selection.selectNodes([editor.addRect()]);
  editor.pressPointer({ x: 100, y: 100 });
  editor.document.undo();

  editor.movePointer({ x: 300, y: 300 });
  editor.releasePointer();

  expect(editor.document.design.nodes).toEqual({});
});

test('an undo ends the drag in progress', () => {
  const editor = createTestEditor();
  editor.addRect();
  editor.beginDrag({ from: { x: 50, y: 50 }, to: { x: 250, y: 50 } });

  editor.document.undo();

  expect(editor.pointer.isDragging).toBe(false);
});

test('showing another page reverts the drag in progress', () => {
  const editor = createTestEditor();
  const firstPageId = editor.selection.pageId;
  addPage(editor);
  const nodeId = editor.addRect();
  editor.beginDrag({ from: { x: 50, y: 50 }, to: { x: 250, y: 50 } });

  showPage(editor, firstPageId);
  editor.releasePointer();

  expect(editor.getNodeBounds(nodeId).x).toBe(0);
});
