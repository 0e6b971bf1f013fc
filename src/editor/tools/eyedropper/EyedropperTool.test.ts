import { createTestEditor } from '../../../../test/support/createTestEditor';
import { createSolidPaint } from '../../../document/paint';

function startPicking() {
  const editor = createTestEditor();
  editor.addRect({ fill: createSolidPaint('#00FFFF') });
  editor.addRect({ x: 50, fill: createSolidPaint('#FFFF00'), blendMode: 'multiply' });
  const pickedColors = [];
  editor.tools.getTool('eyedropper').requestColor((color) => pickedColors.push(color));
  return { editor, pickedColors };
}

test('the blended color under the finger is picked on release', () => {
  const { editor, pickedColors } = startPicking();

  editor.dragPointer({ from: { x: 10, y: 10 }, to: { x: 75, y: 50 } });

  expect(pickedColors).toEqual(['#00FF00']);
});

test('the loupe shows the color while the finger is down', () => {
  const { editor } = startPicking();

  editor.pressPointer({ x: 10, y: 10 });

  expect(editor.getOverlayItems('loupe')).toMatchObject([{ color: '#00FFFF' }]);
});

test('a release outside the page picks nothing', () => {
  const { editor, pickedColors } = startPicking();

  editor.dragPointer({ from: { x: 10, y: 10 }, to: { x: -50, y: 50 } });

  expect(pickedColors).toEqual([]);
});

test('a pick returns to the select tool', () => {
  const { editor } = startPicking();

  editor.tapPointer({ x: 10, y: 10 });

  expect(editor.tools.activeToolId).toBe('select');
});
