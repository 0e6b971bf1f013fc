import { createTestEditor } from '../../../test/support/createTestEditor';
import { createSolidPaint } from '../../document/paint';
import { createTranslation } from '../../geometry/matrix';
import { updateNodes, updateNodesOfType } from '../commands/nodes';
import { setFill } from '../commands/style';

function createEditorWithRect(options) {
  const editor = createTestEditor(options);
  const nodeId = editor.addRect();
  const createRenameCommand = (name) => (draft) => updateNodes(draft, [nodeId], { name });
  const getLabels = () => editor.document.history.entries.map(({ label }) => label);
  return { ...editor, nodeId, createRenameCommand, getLabels };
}

test('a patch holds only the fields that changed', () => {
  const { document, nodeId, createRenameCommand } = createEditorWithRect();

  document.runTransaction('Rename', createRenameCommand('Sky'));

  expect(document.history.entries[1].patch).toEqual({
    pages: {},
    nodes: { [nodeId]: { before: { name: '' }, after: { name: 'Sky' } } },
  });
});

test('an edit that changes nothing keeps the redo entries', () => {
  const { document, createRenameCommand } = createEditorWithRect();
  document.runTransaction('Rename', createRenameCommand('Sky'));
  document.undo();

  document.runTransaction('Rename', createRenameCommand(''));

  expect(document.canRedo).toBe(true);
});

test('a new edit after an undo clears redo', () => {
  const { document, createRenameCommand, getLabels } = createEditorWithRect();
  document.runTransaction('First', createRenameCommand('Sky'));
  document.undo();

  document.runTransaction('Second', createRenameCommand('Sea'));

  expect(getLabels()).toEqual(['Add', 'Second']);
});

test('the oldest entry is dropped at the undo limit', () => {
  const { document, createRenameCommand, getLabels } = createEditorWithRect({ undoLimit: 2 });

  document.runTransaction('First', createRenameCommand('Sky'));
  document.runTransaction('Second', createRenameCommand('Sea'));

  expect(getLabels()).toEqual(['First', 'Second']);
});

test('one undo restores the color after a drag with 60 move events', () => {
  const { document, nodeId, getNode } = createEditorWithRect();
  const transaction = document.beginTransaction('Fill', [nodeId]);
  for (let blue = 10; blue < 70; blue += 1) {
    transaction.update((draft) => setFill(draft, [nodeId], createSolidPaint(`#FF00${blue}`)));
  }
  transaction.commit();

  document.undo();

  expect(getNode(nodeId).fill.color).toBe('#000000');
});

test('an aborted transaction leaves the design as it was', () => {
  const { document, nodeId } = createEditorWithRect();
  const startingDesign = document.design;
  const transaction = document.beginTransaction('Move', [nodeId]);
  transaction.updateMatrix(createTranslation({ x: 50, y: 0 }));

  transaction.abort();

  expect(document.liveDesign).toBe(startingDesign);
});

test('a preview holds only the edited nodes', () => {
  const { document, nodeId, addRect, createRenameCommand } = createEditorWithRect();
  addRect();

  document.beginTransaction('Rename', [nodeId]).update(createRenameCommand('Sky'));

  expect(Object.keys(document.preview.subdesign.nodes)).toEqual([nodeId]);
});

test('an undo during a gesture ends that gesture', () => {
  const { document, nodeId, addRect, getNodeBounds } = createEditorWithRect();
  addRect();
  const transaction = document.beginTransaction('Move', [nodeId]);

  document.undo();
  transaction.updateMatrix(createTranslation({ x: 50, y: 0 }));
  transaction.commit();

  expect(getNodeBounds(nodeId).x).toBe(0);
});

test('consecutive edits with the same key are one undo step', () => {
  const { document, nodeId, getNode, createRenameCommand } = createEditorWithRect();
  document.runCoalescingTransaction('name', 'Rename', createRenameCommand('S'));
  document.runCoalescingTransaction('name', 'Rename', createRenameCommand('Sk'));

  document.undo();

  expect(getNode(nodeId).name).toBe('');
});

test('another edit ends the coalescing', () => {
  const { document, addRect, createRenameCommand, getLabels } = createEditorWithRect();
  document.runCoalescingTransaction('name', 'Rename', createRenameCommand('S'));
  addRect();

  document.runCoalescingTransaction('name', 'Rename', createRenameCommand('Sk'));

  expect(getLabels()).toEqual(['Add', 'Rename', 'Add', 'Rename']);
});

test('an edit that would make the design unreadable is rejected', () => {
  const { document, nodeId, getNode, rejectedEdits } = createEditorWithRect();

  document.runTransaction('Resize', (draft) =>
    updateNodesOfType(draft, [nodeId], 'rect', { width: NaN }),
  );

  expect(getNode(nodeId).width).toBe(100);
  expect(rejectedEdits).toMatchObject([{ name: 'InvalidDesignError' }]);
});

test('text over 20,000 characters is rejected with the name of the limit', async () => {
  const { document, addText, rejectedEdits } = createTestEditor();
  const nodeId = await addText();

  document.runTransaction('Type', (draft) =>
    updateNodesOfType(draft, [nodeId], 'text', { content: 'a'.repeat(20_001) }),
  );

  expect(rejectedEdits).toMatchObject([{ limitName: 'textLength' }]);
});
