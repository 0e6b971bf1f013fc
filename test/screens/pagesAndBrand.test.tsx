import { act, fireEvent, screen } from '@testing-library/react-native';

import { QR_DEFAULTS } from '../../src/document/nodeData';
import { storeTwoColorPhoto } from '../export/fixtures';
import { createDesignWithPages, exportImageStore } from '../support/outputs';
import { pressControl } from '../support/pressControl';
import { navigateTo, renderApp, renderEditor } from '../support/renderApp';
import { createRectData } from '../support/testSession';

const CODE = {
  ...QR_DEFAULTS,
  width: 100,
  height: 100,
  content: { kind: 'link', value: 'https://example.com' },
};

const openPages = (...nodeLists) => renderEditor(createDesignWithPages(nodeLists));
const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const getNodes = ({ document }) => Object.values(document.design.nodes);
const getPageIds = ({ document }) => document.design.pages.map(({ id }) => id);

async function pressButtons(...labels) {
  for (const label of labels) await pressControl(label);
}

describe('the page strip', () => {
  async function openStrip(pageCount) {
    const view = await openPages(...Array.from({ length: pageCount }, () => []));
    await pressControl(pageCount === 1 ? 'Pages' : `Pages 1/${pageCount}`);
    return view;
  }

  test('adds a page, and the chip shows its number after the strip folds', async () => {
    await openStrip(1);

    await pressButtons('Add page', 'Fold Pages');

    expect(screen.getByRole('button', { name: 'Pages 2/2' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add page' })).toBeNull();
  });

  test('reorders through the menu, with no gesture', async () => {
    const { editor } = await openStrip(3);

    await pressControl('Page 1');
    await pressControl('Later', 'menuitem');

    expect(getPageIds(editor)).toEqual(['page-2', 'page-1', 'page-3']);
  });

  test('reorders with a long press and a drag', async () => {
    const { editor } = await openStrip(3);
    const getListProps = () => screen.getByTestId('page-list').props;

    fireEvent(screen.getByLabelText('Page 1'), 'longPress', { nativeEvent: { pageX: 50 } });
    act(() => getListProps().onResponderMove({ nativeEvent: { pageX: 200 } }));
    act(() => getListProps().onResponderRelease());

    expect(getPageIds(editor)).toEqual(['page-2', 'page-3', 'page-1']);
  });

  test('cannot delete the only page', async () => {
    await openStrip(1);

    await pressControl('Page 1');

    expect(screen.getByRole('menuitem', { name: 'Delete page' })).toBeDisabled();
  });

  test('shows a deleted page again on Undo', async () => {
    await openStrip(2);
    await pressButtons('Page 2', 'Page 2');
    await pressControl('Delete page', 'menuitem');

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: 'Page 2' })).toBeSelected();
  });

  test('mounts only the first tiles of 200', async () => {
    await openStrip(200);

    expect(screen.getAllByLabelText(/^Page \d+$/)).toHaveLength(10);
  });

  test('names the limit at 200 pages', async () => {
    await openStrip(200);

    await pressControl('Add page');

    expect(screen.getByText('A design can have up to 200 pages.')).toBeOnTheScreen();
  });
});

describe('the size panel', () => {
  test('resizes this design', async () => {
    const { editor } = await openPages([]);

    await pressButtons('Resize', 'Story, 1080 × 1920');

    expect(editor.document.design).toMatchObject({ widthPx: 1080, heightPx: 1920 });
  });

  test('opens a resized copy and keeps the original', async () => {
    const { app } = await openPages([]);
    await pressControl('Resize');

    await pressControl('Resize a copy', 'radio');
    await pressControl('Story, 1080 × 1920');

    const heights = app.library.summaries.map(({ name, size }) => [name, size.heightPx]);
    expect(Object.fromEntries(heights)).toEqual({ Test: 200, 'Test copy': 1920 });
    expect(await screen.findByRole('button', { name: 'Rename Test copy' })).toBeOnTheScreen();
  });

  test('explains a copy that does not fit on the disk', async () => {
    const { services } = await openPages([]);
    await pressControl('Resize');
    await pressControl('Resize a copy', 'radio');
    services.disk.isFull = true;

    await pressControl('Story, 1080 × 1920');

    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
  });
});

describe('QR codes', () => {
  async function openForm() {
    const view = await openPages([]);
    await pressButtons('Image', 'QR code');
    return view;
  }

  test('adds a Wi-Fi code from the Image panel', async () => {
    const { editor } = await openForm();
    await pressControl('Wi-Fi', 'radio');

    typeText('Network name', 'Little Fig ');
    typeText('Password', 'espresso');
    await pressControl('Add QR code');

    expect(getNodes(editor)).toMatchObject([
      { content: { kind: 'wifi', value: 'Little Fig', password: 'espresso' } },
    ]);
  });

  test('keeps an invalid link in its field, with the reason', async () => {
    await openForm();

    typeText('Web address', 'example. com');
    await pressControl('Add QR code');

    expect(screen.getByText("A link can't contain spaces.")).toBeOnTheScreen();
    expect(screen.getByDisplayValue('example. com')).toBeOnTheScreen();
  });

  test('adds the typed link when the panel is closed with Done', async () => {
    const { editor } = await openForm();

    typeText('Web address', 'example.com');
    await pressControl('Done');

    expect(getNodes(editor)).toMatchObject([{ content: { value: 'https://example.com' } }]);
  });

  test('says why nothing was added when the panel is closed with an invalid link', async () => {
    await openForm();

    typeText('Web address', 'example. com');
    await pressControl('Done');

    expect(screen.getByText("QR code not saved. A link can't contain spaces.")).toBeOnTheScreen();
  });

  test('edits the content later', async () => {
    const { editor } = await openPages([CODE]);
    await pressButtons('Select all', 'Content');

    fireEvent.changeText(screen.getByDisplayValue('https://example.com'), 'example.com/new');
    await pressControl('Update QR code');

    expect(getNodes(editor)).toMatchObject([{ content: { value: 'https://example.com/new' } }]);
  });

  test('warns about low contrast until the color is fixed', async () => {
    await openPages([{ ...CODE, moduleColor: '#DDDDDD' }]);
    await pressControl('Fix');
    expect(screen.getByText(/too little contrast/i)).toBeOnTheScreen();

    await pressButtons('Color #000000', 'Done');

    expect(screen.queryByText(/too little contrast/i)).toBeNull();
  });
});

describe('My brand', () => {
  async function openBrandScreen() {
    const view = await renderApp({ url: '/settings' });
    await pressControl('My brand');
    return view;
  }

  async function addColor(text) {
    await pressControl('Add color');
    typeText('Hex color', text);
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

    await pressControl('Color #1F6F50');
    await pressControl('Remove color', 'menuitem');

    expect(app.preferences.value.brandColors).toEqual([]);
  });

  test('removes a logo', async () => {
    const { app, services } = await openBrandScreen();
    await addLogo(services);

    await pressControl('Logo 1');
    await pressControl('Remove logo', 'menuitem');

    expect(app.preferences.value.brandLogos).toEqual([]);
  });

  test("saves the current color from the editor's color picker", async () => {
    const { app } = await openPages([createRectData('#AB1234')]);

    await pressButtons('Select all', 'Fill', 'Custom color', 'Save to My brand');

    expect(app.preferences.value.brandColors).toEqual(['#AB1234']);
  });

  test('inserts a logo from the Image panel with one tap', async () => {
    const { editor, services } = await openPages([]);
    await navigateTo('/brand');
    await addLogo(services);
    await pressButtons('Back', 'Image');

    await pressControl('Logo 1');

    expect(editor.selection.singleNode).toMatchObject({ type: 'image', width: 60 });
  });
});
