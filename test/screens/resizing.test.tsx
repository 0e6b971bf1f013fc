import { screen } from '@testing-library/react-native';

import { createDesignWithNodes } from '../support/outputs';
import { pressControl, pressControls } from '../support/pressControl';
import { renderEditor } from '../support/renderApp';

test('resizes this design', async () => {
  const { editor } = await renderEditor(createDesignWithNodes([]));

  await pressControls('Resize', 'Story, 1080 × 1920');

  expect(editor.document.design).toMatchObject({ widthPx: 1080, heightPx: 1920 });
});

test('opens a resized copy and keeps the original', async () => {
  const { app } = await renderEditor(createDesignWithNodes([]));
  await pressControl('Resize');

  await pressControl('Resize a copy', 'radio');
  await pressControl('Story, 1080 × 1920');

  const heights = app.library.summaries.map(({ name, size }) => [name, size.heightPx]);
  expect(Object.fromEntries(heights)).toEqual({ Test: 200, 'Test copy': 1920 });
  expect(await screen.findByRole('button', { name: 'Rename Test copy' })).toBeOnTheScreen();
});

test('explains a copy that does not fit on the disk', async () => {
  const { services } = await renderEditor(createDesignWithNodes([]));
  await pressControl('Resize');
  await pressControl('Resize a copy', 'radio');
  services.disk.isFull = true;

  await pressControl('Story, 1080 × 1920');

  expect(screen.getByText('Not enough space')).toBeOnTheScreen();
});
