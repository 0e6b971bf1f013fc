import { createTestEditor } from '../../../test/support/createTestEditor';
import { setNodesLocked } from '../actions/arrangement';

test('a node that an undo removes leaves the selection', () => {
  const editor = createTestEditor();
  editor.selection.selectNodes([editor.addRect()]);

  editor.document.undo();

  expect(editor.selection.nodeIds).toEqual([]);
});

test('selecting a group deselects its descendants', () => {
  const editor = createTestEditor();
  const childId = editor.addRect();
  const groupId = editor.addGroup([childId, editor.addRect()]);

  editor.selection.selectNodes([childId, groupId]);

  expect(editor.selection.nodeIds).toEqual([groupId]);
});

test('a node in a locked group is not editable', () => {
  const editor = createTestEditor();
  const childId = editor.addRect();
  setNodesLocked(editor, [editor.addGroup([childId])], true);

  editor.selection.selectNodes([childId]);

  expect(editor.selection.unlockedNodeIds).toEqual([]);
});
