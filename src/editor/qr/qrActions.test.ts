import { createTestEditor } from '../../../test/support/createTestEditor';
import { PALETTES } from '../../catalog/palettes';
import { findQrColorProblem } from '../../document/qrColors';
import { InvalidDesignError } from '../../document/validation';
import { applyPalette } from '../color/applyPalette';
import { updateNodes, updateNodesOfType } from '../commands/nodes';
import { replaceDesignColors, setMainColor } from '../commands/style';
import { setFrameLength } from '../frame/frameCommands';
import { findLowContrastQrNode, insertQrCode, setQrContent } from './qrActions';

/** The code spans 325 to 675 px on both axes. */
async function createEditorWithCode(fields = {}) {
  const editor = createTestEditor();
  const nodeId = await insertQrCode(editor, { kind: 'link', value: 'https://example.com' });
  const runCommand = (command) => editor.document.runTransaction('Edit', command);
  runCommand((draft) => updateNodesOfType(draft, [nodeId], 'qr', fields));
  return { editor, nodeId, runCommand };
}

test('a tap on the quiet zone selects the code', async () => {
  const { editor, nodeId } = await createEditorWithCode();
  editor.selection.clearSelection();

  editor.tapPointer({ x: 330, y: 500 });

  expect(editor.selection.nodeIds).toEqual([nodeId]);
});

test('a double tap opens the content for editing', async () => {
  const { editor } = await createEditorWithCode();

  editor.doubleTapPointer({ x: 500, y: 500 });

  expect(editor.panels.openPanelId).toBe('qrContent');
});

test('a code stays square when only the width of its group is set', async () => {
  const { editor, nodeId, runCommand } = await createEditorWithCode();
  const groupId = editor.addGroup([nodeId, editor.addRect({ x: 400, y: 400 })]);
  const resize = { axis: 'x', length: 700, keepsAspectRatio: false };

  runCommand((draft) => setFrameLength(draft, [groupId], resize, editor.resources.textEngine));

  expect(editor.getNode(nodeId)).toMatchObject({ width: 700, height: 700 });
});

test('content over the byte limit is rejected', async () => {
  const { editor, nodeId } = await createEditorWithCode();

  setQrContent(editor, nodeId, { kind: 'text', value: 'a'.repeat(1001) });

  expect(editor.rejectedEdits).toEqual([expect.any(InvalidDesignError)]);
});

test('replacing a design color recolors the code', async () => {
  const { editor, nodeId, runCommand } = await createEditorWithCode();

  runCommand((draft) => replaceDesignColors(draft, new Map([['#FFFFFF', '#FFEEAA']])));

  expect(editor.getNode(nodeId).backgroundColor).toBe('#FFEEAA');
});

test('a picked color goes to the modules', async () => {
  const { editor, nodeId, runCommand } = await createEditorWithCode();

  runCommand((draft) => setMainColor(draft, [nodeId], '#112266'));

  expect(editor.getNode(nodeId).moduleColor).toBe('#112266');
});

test.each([
  ['#000000', '#FFFFFF', null],
  ['#AAAAAA', '#FFFFFF', 'lowContrast'],
  ['#FFFFFF', '#000000', 'inverted'],
])('modules of %s on %s have the problem %s', async (moduleColor, backgroundColor, problem) => {
  const { editor, nodeId } = await createEditorWithCode({ moduleColor, backgroundColor });

  expect(findQrColorProblem(editor.document.design, editor.getNode(nodeId))).toBe(problem);
});

test('a code in a faint group has low contrast', async () => {
  const { editor, nodeId, runCommand } = await createEditorWithCode();
  const groupId = editor.addGroup([nodeId, editor.addRect()]);

  runCommand((draft) => updateNodes(draft, [groupId], { opacity: 0.3 }));

  expect(findLowContrastQrNode(editor).id).toBe(nodeId);
});

test.each([...PALETTES, { name: 'Narrow', colors: ['#777777', '#999999'] }])(
  'the $name palette leaves a code scannable',
  async (palette) => {
    const colors = { moduleColor: '#000000', backgroundColor: '#757575' };
    const { editor, nodeId } = await createEditorWithCode(colors);

    applyPalette(editor, palette);

    expect(findQrColorProblem(editor.document.design, editor.getNode(nodeId))).toBeNull();
  },
);
