import { act, fireEvent, screen } from '@testing-library/react-native';

import { getNodes, renderRects, renderSelectedRects } from '../support/editorFixtures';
import { pressControl } from '../support/pressControl';
import { enterValue, typeText } from '../support/viewEvents';

test('a disabled distribute control says how many objects it needs', async () => {
  await renderSelectedRects({}, { x: 200 });

  await pressControl('Align');

  expect(screen.getByLabelText('Distribute horizontally')).toBeDisabled();
  expect(screen.getByText('Needs 3 or more objects')).toBeOnTheScreen();
});

test('a position can be typed with a decimal comma', async () => {
  const { editor } = await renderSelectedRects({});
  await pressControl('Position');

  await enterValue('X', '120,5');

  expect(editor.selection.singleNode.transform.x).toBe(120.5);
});

test('a value typed for one object stays with it when another is selected', async () => {
  const { editor, nodeIds } = await renderRects({}, { x: 500 });
  act(() => editor.selection.selectNodes([nodeIds[0]]));
  await pressControl('Position');
  fireEvent(screen.getByLabelText('X'), 'focus');
  await typeText('X', '70');

  act(() => editor.selection.selectNodes([nodeIds[1]]));

  expect(getNodes(editor).map(({ transform }) => transform.x)).toEqual([70, 500]);
});

test('a sheet closes when its object is deselected', async () => {
  const { editor } = await renderSelectedRects({});
  await pressControl('Fill');

  act(() => editor.selection.clearSelection());

  expect(editor.panels.openPanelId).toBeNull();
});
