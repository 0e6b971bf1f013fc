import { createTestEditor } from '../../../test/support/createTestEditor';

test('changing the tool reverts a drag in progress', () => {
  const editor = createTestEditor();
  const nodeId = editor.addRect();
  editor.beginDrag({ from: { x: 50, y: 50 }, to: { x: 250, y: 50 } });

  editor.tools.activateTool('pen');
  editor.releasePointer();

  expect(editor.getNodeBounds(nodeId).x).toBe(0);
});

test('a double tap on a node that no tool edits keeps the select tool', () => {
  const editor = createTestEditor();
  editor.addRect();

  editor.doubleTapPointer({ x: 50, y: 50 });

  expect(editor.tools.activeToolId).toBe('select');
});

test('the rulers create guides with any tool', () => {
  const editor = createTestEditor();
  editor.tools.activateTool('pen');

  editor.dragPointer({ from: { x: 100, y: -190 }, to: { x: 100, y: 300 } });

  expect(editor.getPage().guides).toHaveLength(1);
});
