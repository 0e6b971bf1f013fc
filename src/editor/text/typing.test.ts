import { createTestEditor } from '../../../test/support/createTestEditor';
import { finishTyping, typeText } from './typing';

const LONG_HEADING = 'A heading that is far too long for one line of this page';

test('undoes consecutive keystrokes in one step', async () => {
  const editor = createTestEditor();
  const nodeId = await editor.addText({ content: 'Old' });
  for (const content of ['N', 'Ne', 'New']) typeText(editor, nodeId, content);

  editor.document.undo();

  expect(editor.getNode(nodeId).content).toBe('Old');
});

test('starts a new undo step after typing has finished', async () => {
  const editor = createTestEditor();
  const nodeId = await editor.addText();
  typeText(editor, nodeId, 'First');
  finishTyping(editor, nodeId);
  typeText(editor, nodeId, 'Second');

  editor.document.undo();

  expect(editor.getNode(nodeId).content).toBe('First');
});

test('shows no transform handles over the text while it is typed', async () => {
  const editor = createTestEditor();
  editor.selection.selectNodes([await editor.addText()]);

  editor.panels.openPanel('textContent');

  expect(editor.getOverlayItems('handle')).toEqual([]);
});

test('deletes text that is left blank', async () => {
  const editor = createTestEditor();
  const nodeId = await editor.addText();
  typeText(editor, nodeId, ' \n');

  finishTyping(editor, nodeId);

  expect(editor.getPage().rootLayerIds).toEqual([]);
});

test('restores text that was left blank with one undo', async () => {
  const editor = createTestEditor();
  const nodeId = await editor.addText({ content: 'Old' });
  typeText(editor, nodeId, '');
  finishTyping(editor, nodeId);

  editor.document.undo();

  expect(editor.getNode(nodeId).content).toBe('Old');
});

test.each([
  ['left', 400, 540],
  ['center', 60, 680],
  ['right', 60, 340],
])('wraps %s-aligned text when it reaches the page margin', async (align, x, width) => {
  const editor = createTestEditor();
  const nodeId = await editor.addText({ x: 400, align });

  typeText(editor, nodeId, LONG_HEADING);

  expect(editor.getNode(nodeId)).toMatchObject({ sizing: 'wrap', width, transform: { x } });
});

test('does not wrap text that already ran past the page edge', async () => {
  const editor = createTestEditor();
  const nodeId = await editor.addText({ content: LONG_HEADING });

  typeText(editor, nodeId, `${LONG_HEADING}!`);

  expect(editor.getNode(nodeId).sizing).toBe('auto');
});

test('a keystroke that arrives after an undo removed the text changes nothing', async () => {
  const editor = createTestEditor();
  const textId = await editor.addText();
  editor.document.undo();

  typeText(editor, textId, 'Late');

  expect(editor.document.design.nodes).toEqual({});
});
