import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestEditor } from '../support/createTestEditor';
import { pressControl } from '../support/pressControl';
import { flushUpdates, renderEditor } from '../support/renderApp';
import { layOutView, performAccessibilityAction } from '../support/viewEvents';

/** The rows are Sun, Group (with Near hill and Far hill inside) and the locked Sky. */
function createLandscape() {
  const editor = createTestEditor();
  editor.addRect({ name: 'Sky', locked: true });
  editor.addGroup([editor.addRect({ name: 'Far hill' }), editor.addRect({ name: 'Near hill' })]);
  editor.addRect({ name: 'Sun' });
  return editor.document.design;
}

async function openLayers(design = createLandscape()) {
  const view = await renderEditor(design);
  await pressControl('Layers');
  return view;
}

/** `fromY` and `toY` are in points from the top of the list, whose rows are 48 points high. */
async function dragGrip(fromY, toY, finalState = State.END) {
  await layOutView('layer-list', { width: 390, height: 300 });
  act(() =>
    fireGestureHandler(getByGestureTestId('layer-drag'), [
      { state: State.BEGAN, y: fromY },
      { state: State.ACTIVE, y: fromY },
      { y: toY, translationX: 0 },
      { state: finalState },
    ]),
  );
  await flushUpdates();
}

function getRootNames({ document: { design } }) {
  return design.pages[0].rootLayerIds.map((id) => design.nodes[id].name || 'Group').reverse();
}

test('a blank page says how to get a layer', async () => {
  await openLayers(createTestEditor().document.design);

  expect(screen.getByText('No layers yet')).toBeOnTheScreen();
});

test('the children of a hidden and locked group show both states', async () => {
  await openLayers();
  await pressControl('Hide Group');
  await pressControl('Lock Group');

  await pressControl('Unfold Group');

  expect(screen.getByLabelText('Show Far hill')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unlock Far hill')).toBeOnTheScreen();
});

test('selecting a node inside a folded group reveals its row', async () => {
  const { editor } = await openLayers();
  const { id } = Object.values(editor.document.design.nodes).find(
    ({ name }) => name === 'Far hill',
  );

  act(() => editor.selection.selectNodes([id]));
  await flushUpdates();

  expect(screen.getByLabelText('Far hill layer')).toBeSelected();
});

test('taps select several layers in multi-select', async () => {
  const { editor } = await openLayers();

  await pressControl('Select several layers');
  await pressControl('Sun layer', 'checkbox');
  await pressControl('Sky layer', 'checkbox');

  expect(editor.selection.nodes.map(({ name }) => name)).toEqual(['Sun', 'Sky']);
});

test('renames the selected layer', async () => {
  await openLayers();
  await pressControl('Sun layer');

  await pressControl('Rename layer');
  fireEvent.changeText(screen.getByDisplayValue('Sun'), ' Moon ');
  await pressControl('Rename');

  expect(screen.getByLabelText('Moon layer')).toBeOnTheScreen();
});

test('dragging a grip reorders the layers', async () => {
  const { editor } = await openLayers();

  await dragGrip(24, 96);

  expect(getRootNames(editor)).toEqual(['Group', 'Sun', 'Sky']);
});

test('a drag that the system cancels reorders nothing', async () => {
  const { editor } = await openLayers();

  await dragGrip(24, 96, State.CANCELLED);

  expect(getRootNames(editor)).toEqual(['Sun', 'Group', 'Sky']);
});

test('a screen reader reorders a layer without dragging', async () => {
  const { editor } = await openLayers();

  await performAccessibilityAction('Sun layer', 'backward');

  expect(getRootNames(editor)).toEqual(['Group', 'Sun', 'Sky']);
});
