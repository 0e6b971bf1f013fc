import { fireEvent, screen } from '@testing-library/react-native';

import { QR_DEFAULTS } from '../../src/document/nodeData';
import { getNodes } from '../support/editorFixtures';
import { createDesignWithNodes } from '../support/outputs';
import { pressControl, pressControls } from '../support/pressControl';
import { renderEditor } from '../support/renderApp';
import { typeText } from '../support/viewEvents';

const CODE = {
  ...QR_DEFAULTS,
  width: 100,
  height: 100,
  content: { kind: 'link', value: 'https://example.com' },
};

async function openForm() {
  const view = await renderEditor(createDesignWithNodes([]));
  await pressControls('Image', 'QR code');
  return view;
}

test('adds a Wi-Fi code from the Image panel', async () => {
  const { editor } = await openForm();
  await pressControl('Wi-Fi', 'radio');

  await typeText('Network name', 'Little Fig ');
  await typeText('Password', 'espresso');
  await pressControl('Add QR code');

  expect(getNodes(editor)).toMatchObject([
    { content: { kind: 'wifi', value: 'Little Fig', password: 'espresso' } },
  ]);
});

test('keeps an invalid link in its field, with the reason', async () => {
  await openForm();

  await typeText('Web address', 'example. com');
  await pressControl('Add QR code');

  expect(screen.getByText("A link can't contain spaces.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue('example. com')).toBeOnTheScreen();
});

test('adds the typed link when the panel is closed with Done', async () => {
  const { editor } = await openForm();

  await typeText('Web address', 'example.com');
  await pressControl('Done');

  expect(getNodes(editor)).toMatchObject([{ content: { value: 'https://example.com' } }]);
});

test('says why nothing was added when the panel is closed with an invalid link', async () => {
  await openForm();

  await typeText('Web address', 'example. com');
  await pressControl('Done');

  expect(screen.getByText("QR code not saved. A link can't contain spaces.")).toBeOnTheScreen();
});

test('edits the content later', async () => {
  const { editor } = await renderEditor(createDesignWithNodes([CODE]));
  await pressControls('Select all', 'Content');

  fireEvent.changeText(screen.getByDisplayValue('https://example.com'), 'example.com/new');
  await pressControl('Update QR code');

  expect(getNodes(editor)).toMatchObject([{ content: { value: 'https://example.com/new' } }]);
});

test('warns about low contrast until the color is fixed', async () => {
  await renderEditor(createDesignWithNodes([{ ...CODE, moduleColor: '#DDDDDD' }]));
  await pressControl('Fix');
  expect(screen.getByText(/too little contrast/i)).toBeOnTheScreen();

  await pressControls('Color #000000', 'Done');

  expect(screen.queryByText(/too little contrast/i)).toBeNull();
});
