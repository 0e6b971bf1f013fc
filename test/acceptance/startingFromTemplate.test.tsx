import { screen } from '@testing-library/react-native';

import { connectCanvas } from '../support/connectCanvas';
import { decodeImage, getPixel } from '../support/pixels';
import { pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';

/** The color in the bottom left corner of the Golden Hour template. */
const FRONT_HILL_COLOR = [27, 11, 54, 255];

test('choosing a template shows it in the editor', async () => {
  const { app } = await renderApp();

  await pressControl('New');
  await pressControl('Golden Hour');
  await screen.findByRole('button', { name: 'Undo' });

  const { editor } = app.sessions.getSession(app.library.summaries[0].id);
  const { design } = editor.document;
  const canvas = await connectCanvas(editor);
  expect(design.templateId).toBe('golden-hour');
  expect(canvas.readPixel({ x: 30, y: design.heightPx - 30 })).toEqual(FRONT_HILL_COLOR);
});

test("closing a template's editor adds its thumbnail to Home", async () => {
  const { services } = await renderApp();
  await pressControl('New');
  await pressControl('Golden Hour');
  await screen.findByRole('button', { name: 'Undo' });

  await pressControl('Back');

  const { source } = (await screen.findByTestId('design-thumbnail')).props;
  const thumbnail = decodeImage(await services.fileSystem.readUri(source.uri));
  expect(getPixel(thumbnail, 2, thumbnail.height - 2)).toEqual(FRONT_HILL_COLOR);
});
