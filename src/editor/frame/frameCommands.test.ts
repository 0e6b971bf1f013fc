import { createTestEditor } from '../../../test/support/createTestEditor';
import { getFrameCorners, getSelectionFrame } from './frame';
import { setFrameLength, setFramePosition, setFrameRotation } from './frameCommands';

function createEditorWithRect(rotation = 0) {
  const editor = createTestEditor();
  const nodeId = editor.addRect({ x: 300, y: 100, width: 200, height: 100, rotation });
  editor.selection.selectNodes([nodeId]);
  return { editor, nodeId };
}

function runCommand({ document, selection, resources }, command, value) {
  document.runTransaction('Edit', (draft) =>
    command(draft, selection.nodeIds, value, resources.textEngine),
  );
}

test('setFramePosition moves the bounds of a rotated node on one axis', () => {
  const { editor, nodeId } = createEditorWithRect(90);

  runCommand(editor, setFramePosition, { x: 40 });

  expect(editor.getNodeBounds(nodeId)).toMatchObject({ x: expect.closeTo(40), y: 100 });
});

test.each([
  { keepsAspectRatio: false, expectedHeight: 100 },
  { keepsAspectRatio: true, expectedHeight: 150 },
])(
  'setFrameLength keeps the top left corner of a rotated node: keepsAspectRatio $keepsAspectRatio',
  ({ keepsAspectRatio, expectedHeight }) => {
    const { editor } = createEditorWithRect(30);

    runCommand(editor, setFrameLength, { axis: 'x', length: 300, keepsAspectRatio });

    const frame = getSelectionFrame(editor);
    expect([frame.width, frame.height]).toEqual([
      expect.closeTo(300),
      expect.closeTo(expectedHeight),
    ]);
    expect(getFrameCorners(frame)[0]).toEqual({ x: expect.closeTo(300), y: expect.closeTo(100) });
  },
);

test('setFrameLength sets the height of text by scaling its size', async () => {
  const editor = createTestEditor();
  const textId = await editor.addText({ size: 50, lineHeight: 1 });
  editor.selection.selectNodes([textId]);

  runCommand(editor, setFrameLength, { axis: 'y', length: 80, keepsAspectRatio: false });

  expect(editor.getNode(textId).size).toBeCloseTo(80);
});

test('setFrameRotation sets an absolute angle', () => {
  const { editor } = createEditorWithRect(90);

  runCommand(editor, setFrameRotation, -20);

  expect(getSelectionFrame(editor).rotation).toBe(340);
});

test('getSelectionFrame follows a drag before it commits', () => {
  const { editor } = createEditorWithRect();

  editor.beginDrag({ from: { x: 400, y: 150 }, to: { x: 700, y: 250 } });

  expect(getSelectionFrame(editor).center).toEqual({ x: 700, y: 250 });
});

test('setFrameLength limits the other side when it keeps the aspect ratio', () => {
  const editor = createTestEditor();
  editor.selection.selectNodes([editor.addRect({ width: 500, height: 0.01 })]);

  runCommand(editor, setFrameLength, { axis: 'y', length: 300, keepsAspectRatio: true });

  expect(getSelectionFrame(editor).width).toBe(100_000);
});

test('a group around a line that was turned by 180° has a height of exactly 0', () => {
  const editor = createTestEditor();
  const lineId = editor.addRect({ x: 600, width: 500, height: 0, rotation: 180 });

  editor.selection.selectNodes([editor.addGroup([lineId])]);

  expect(getSelectionFrame(editor).height).toBe(0);
});

test('setFrameLength sets the height of a group of text', async () => {
  const editor = createTestEditor();
  editor.selection.selectNodes([editor.addGroup([await editor.addText()])]);

  runCommand(editor, setFrameLength, { axis: 'y', length: 90, keepsAspectRatio: false });

  expect(getSelectionFrame(editor).height).toBeCloseTo(90);
});
