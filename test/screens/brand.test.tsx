import { storeTwoColorPhoto } from '../export/fixtures';
import { exportImageStore, createDesignWithNodes } from '../support/outputs';
import { chooseMenuItem, pressControl, pressControls } from '../support/pressControl';
import { navigateTo, renderApp, renderEditor } from '../support/renderApp';
import { createRectData } from '../support/testSession';
import { typeText } from '../support/viewEvents';

async function openBrandScreen() {
  const view = await renderApp({ url: '/settings' });
  await pressControl('My brand');
  return view;
}

async function addColor(text) {
  await pressControl('Add color');
  await typeText('Hex color', text);
  await pressControl('Save color');
}

async function addLogo({ filePicker }) {
  const { imageId } = await storeTwoColorPhoto();
  filePicker.queueFile('logo.jpg', await exportImageStore.readImage(imageId));
  await pressControl('Files');
}

test('keeps a color, a font and a logo after a relaunch', async () => {
  const view = await openBrandScreen();
  await addColor('1f6f50');
  await pressControl('Body font');
  await pressControl('Bitter', 'radio');
  await addLogo(view.services);

  const { app } = await view.relaunch();

  const [imageId] = await app.imageStore.listImageIds();
  expect(app.preferences.value).toMatchObject({
    brandColors: ['#1F6F50'],
    brandBodyFontId: 'bitter',
    brandLogos: [{ imageId }],
  });
});

test('removes a color', async () => {
  const { app } = await openBrandScreen();
  await addColor('1f6f50');

  await chooseMenuItem('Color #1F6F50', 'Remove color');

  expect(app.preferences.value.brandColors).toEqual([]);
});

test('removes a logo', async () => {
  const { app, services } = await openBrandScreen();
  await addLogo(services);

  await chooseMenuItem('Logo 1', 'Remove logo');

  expect(app.preferences.value.brandLogos).toEqual([]);
});

test("saves the current color from the editor's color picker", async () => {
  const { app } = await renderEditor(createDesignWithNodes([createRectData('#AB1234')]));

  await pressControls('Select all', 'Fill', 'Custom color', 'Save to My brand');

  expect(app.preferences.value.brandColors).toEqual(['#AB1234']);
});

test('inserts a logo from the Image panel with one tap', async () => {
  const { editor, services } = await renderEditor(createDesignWithNodes([]));
  await navigateTo('/brand');
  await addLogo(services);
  await pressControls('Back', 'Image');

  await pressControl('Logo 1');

  expect(editor.selection.singleNode).toMatchObject({ type: 'image', width: 60 });
});
