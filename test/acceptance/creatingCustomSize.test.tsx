import { pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';
import { typeText } from '../support/viewEvents';

test('a custom size of 210 × 297 mm at 300 dpi creates a 2480 × 3508 px page', async () => {
  const { app, getPathname } = await renderApp();
  await pressControl('New');
  await pressControl('Blank', 'radio');

  await pressControl('mm', 'radio');
  await typeText('Width', '210');
  await typeText('Height', '297');
  await typeText('DPI', '300');
  await pressControl('Create');

  const { design } = await app.library.loadDesign(getPathname().replace('/editor/', ''));
  expect(design).toMatchObject({ widthPx: 2480, heightPx: 3508 });
});
