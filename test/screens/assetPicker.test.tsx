import { fireEvent, screen, within } from '@testing-library/react-native';

import { createTestEditor } from '../support/createTestEditor';
import { pressControl } from '../support/pressControl';
import { flushUpdates, renderEditor } from '../support/renderApp';

async function openPicker(toolLabel) {
  const view = await renderEditor(createTestEditor().document.design);
  await pressControl(toolLabel);
  return view;
}

async function typeQuery(query) {
  fireEvent.changeText(screen.getByPlaceholderText(/^Search \d+/), query);
  await flushUpdates();
}

test.each([
  ['Shape', 'Triangle', 'polygon'],
  ['Icon', 'Phone', 'icon'],
  ['Emoji', 'Grinning face', 'emoji'],
])('the %s tool inserts and selects %s', async (toolLabel, name, type) => {
  const { editor } = await openPicker(toolLabel);

  await pressControl(`Add ${name}`);

  expect(editor.selection.singleNode).toMatchObject({ name, type });
  expect(screen.queryByPlaceholderText(/^Search \d+/)).toBeNull();
});

test('lists an inserted asset first, under Recent, even when the disk is full', async () => {
  const { services } = await openPicker('Shape');
  services.disk.isFull = true;

  await pressControl('Add Heart');
  await pressControl('Shape');

  expect(screen.getByText('Recent')).toBeOnTheScreen();
  expect(within(screen.getByTestId('asset-grid')).getAllByRole('button')[0]).toHaveAccessibleName(
    'Add Heart',
  );
});

test('shows only the assets that match a tag', async () => {
  await openPicker('Shape');

  await typeQuery(' Bunnies ');

  expect(within(screen.getByTestId('asset-grid')).getByRole('button')).toHaveAccessibleName(
    'Add Rabbit',
  );
});

test('leads from a search with no match to the matches in another tab', async () => {
  await openPicker('Shape');
  await typeQuery('pizza');

  await pressControl('See 1 in Emoji');

  expect(screen.getByPlaceholderText('Search 238 emoji')).toHaveDisplayValue('pizza');
  expect(screen.getByLabelText('Add Pizza')).toBeOnTheScreen();
});

test('suggests other words when no tab has a match', async () => {
  await openPicker('Icon');

  await typeQuery('xylophone');

  expect(screen.getByText('No icons for “xylophone”')).toBeOnTheScreen();
  expect(screen.getByText('Try a simpler word, like “phone” or “food”.')).toBeOnTheScreen();
});
