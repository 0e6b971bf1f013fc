import { createTestEditor, type TestEditor } from '../../../../test/support/createTestEditor';
import { createRotation, transformPoint } from '../../../geometry/matrix';
import { addPoints } from '../../../geometry/point';
import { flipSelection } from '../../actions/arrangement';
import { getSelectionFrame } from '../../frame/frame';

function createEditorWithSelection() {
  const editor = createTestEditor();
  editor.selection.selectNodes([editor.addRect({ x: 200, y: 250, width: 200, height: 100 })]);
  return editor;
}

function beginRotation(editor: TestEditor, degrees: number) {
  const [{ point, screenOffset }] = editor.getOverlayItems('button');
  const from = addPoints(point, screenOffset);
  const to = transformPoint(from, createRotation(degrees, getSelectionFrame(editor).center));
  editor.beginDrag({ from, to });
}

test.each([
  { degrees: 30.3, expectedRotation: 30 },
  { degrees: 42, expectedRotation: 45 },
  { degrees: -88, expectedRotation: 270 },
])('turns $degrees° into $expectedRotation° about the center', ({ degrees, expectedRotation }) => {
  const editor = createEditorWithSelection();

  beginRotation(editor, degrees);
  editor.releasePointer();

  expect(getSelectionFrame(editor)).toMatchObject({
    center: { x: expect.closeTo(300), y: expect.closeTo(300) },
    rotation: expectedRotation,
  });
});

test('shows the angle and plays a haptic on a 45° step', () => {
  const editor = createEditorWithSelection();

  beginRotation(editor, 47);

  expect(editor.getOverlayItems('badge')).toMatchObject([{ text: '45°' }]);
  expect(editor.haptics.events).toEqual(['snap']);
});

test('does not snap while a second finger is down', () => {
  const editor = createEditorWithSelection();

  beginRotation(editor, 43);
  editor.pressSecondFinger();
  editor.releasePointer();

  expect(getSelectionFrame(editor).rotation).toBe(43);
});

test.each(['x', 'y'])('turns a node flipped on %s with the finger', (axis) => {
  const editor = createEditorWithSelection();
  flipSelection(editor, axis);

  beginRotation(editor, 30);
  editor.releasePointer();

  expect(getSelectionFrame(editor).rotation).toBe(30);
});

test('turns several nodes about their common center', () => {
  const editor = createTestEditor();
  const leftId = editor.addRect({ x: 100, y: 250 });
  editor.selection.selectNodes([leftId, editor.addRect({ x: 400, y: 250 })]);

  beginRotation(editor, 90);
  editor.releasePointer();

  expect(editor.getNodeBounds(leftId)).toMatchObject({
    x: expect.closeTo(250),
    y: expect.closeTo(100),
  });
});
