import { fireEvent, screen } from '@testing-library/react-native';

import { decodeImage, getPixel } from '../support/pixels';
import { pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';

test('a fresh install shows the empty Home, and New opens New Design', async () => {
  await renderApp();
  expect(screen.getByText('No designs yet')).toBeOnTheScreen();

  await pressControl('New');

  expect(screen.getByRole('heading', { name: 'New design' })).toBeOnTheScreen();
});

test('choosing a template opens it in the editor', async () => {
  const { app } = await renderApp();

  await pressControl('New');
  await pressControl('Golden Hour');
  await screen.findByRole('button', { name: 'Undo' });

  const { design } = app.sessions.getSession(app.library.summaries[0].id).editor.document;
  expect(design.templateId).toBe('golden-hour');
  expect(Object.values(design.nodes)).toContainEqual(expect.objectContaining({ name: 'Sun' }));
});

test("closing a template's editor adds its thumbnail to Home", async () => {
  const { services } = await renderApp();
  await pressControl('New');
  await pressControl('Golden Hour');
  await screen.findByRole('button', { name: 'Undo' });

  await pressControl('Back');

  const { source } = (await screen.findByTestId('design-thumbnail')).props;
  const thumbnail = decodeImage(await services.fileSystem.readUri(source.uri));
  const frontHillColor = [27, 11, 54, 255];
  expect(getPixel(thumbnail, 2, thumbnail.height - 2)).toEqual(frontHillColor);
});

test('a custom size of 210 × 297 mm at 300 dpi creates a 2480 × 3508 px page', async () => {
  const { app, getPathname } = await renderApp();
  await pressControl('New');
  await pressControl('Blank', 'radio');

  await pressControl('mm', 'radio');
  fireEvent.changeText(screen.getByLabelText('Width'), '210');
  fireEvent.changeText(screen.getByLabelText('Height'), '297');
  fireEvent.changeText(screen.getByLabelText('DPI'), '300');
  await pressControl('Create');

  const { design } = await app.library.loadDesign(getPathname().replace('/editor/', ''));
  expect(design).toMatchObject({ widthPx: 2480, heightPx: 3508 });
});
