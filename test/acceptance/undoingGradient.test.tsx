import { renderRects } from '../support/editorFixtures';
import { pressControl, pressControls } from '../support/pressControl';

test('three undos return a star with a three-stop gradient to its solid fill', async () => {
  const { editor } = await renderRects();
  await pressControl('Shape');
  await pressControl('Add Star');
  await pressControl('Fill');
  await pressControl('Linear', 'radio');
  await pressControl('Add stop');
  await pressControl('Color #FFFFFF');
  const gradient = editor.selection.singleNode.fill;

  await pressControls('Undo', 'Undo', 'Undo');

  expect(gradient.kind).toBe('linear');
  expect(gradient.stops).toMatchObject([{ offset: 0 }, { offset: 1 }, { color: '#FFFFFF' }]);
  expect(editor.selection.singleNode.fill).toEqual({ kind: 'solid', color: '#6C4CF1', alpha: 1 });
});
