import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestEditor } from '../support/createTestEditor';
import { getNodes } from '../support/editorFixtures';
import { encodeDisc, encodePixelPng } from '../support/imageFiles';
import { pressControl, pressControls } from '../support/pressControl';
import { renderEditor } from '../support/renderApp';
import { layOutView, performAccessibilityAction } from '../support/viewEvents';

let view;

async function openEditor(design = createTestEditor().document.design) {
  view = await renderEditor(design);
}

async function addPhoto() {
  await openEditor();
  view.services.imagePicker.queueFile('disc.png', encodeDisc('white'));
  await pressControls('Image', 'Library');
}

/** The image fills a square from 16 to 316 pt. */
async function layOutWorkspace() {
  await layOutView('trace-workspace', { width: 332, height: 332 });
}

async function openTraceCrop(bytes = encodeDisc('white')) {
  await openEditor();
  view.services.imagePicker.queueFile('disc.png', bytes);
  await pressControls('Image', 'Trace', 'Library');
  await layOutWorkspace();
}

function getPathColors() {
  return getNodes(view.editor).flatMap((node) => (node.type === 'path' ? node.fill.color : []));
}

test('a denied camera permission offers the system settings', async () => {
  await openEditor();
  view.services.permissions.denyPermission('camera');

  await pressControls('Image', 'Camera', 'Open settings');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(view.services.systemSettings.openCount).toBe(1);
});

describe('adding a photo', () => {
  test('selects it and closes the panel', async () => {
    await addPhoto();

    expect(view.editor.selection.singleNode.photo.widthPx).toBe(100);
    expect(screen.queryByLabelText('Library')).toBeNull();
  });

  test('changes nothing when the picker is cancelled', async () => {
    await openEditor();

    await pressControls('Image', 'Library');

    expect(getNodes(view.editor)).toEqual([]);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('disables the other sources while one is loading', async () => {
    await openEditor();
    jest.spyOn(view.services.imagePicker, 'pickImage').mockReturnValue(new Promise(() => {}));

    await pressControls('Image', 'Library');

    expect(screen.getByLabelText('Library')).toBeBusy();
    expect(screen.getByLabelText('Camera')).toBeDisabled();
  });

  test.each([
    ["Can't read this image", Buffer.from('not an image')],
    ['The limit is 65 megapixels.', encodePixelPng([0, 0, 0], { width: 9000, height: 9000 })],
  ])('explains a refused file with "%s"', async (expectedText, bytes) => {
    await openEditor();
    view.services.filePicker.queueFile('photo.png', bytes);

    await pressControls('Image', 'Files');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getNodes(view.editor)).toEqual([]);
  });
});

describe('a selected photo', () => {
  test('keeps its size when it is replaced', async () => {
    await addPhoto();
    view.services.imagePicker.queueFile('pixel.png', encodePixelPng([0, 0, 0]));

    await pressControls('Replace', 'Camera');

    expect(getNodes(view.editor)).toMatchObject([{ width: 700, photo: { widthPx: 1 } }]);
  });

  test('is zoomed in the crop bar', async () => {
    await addPhoto();
    await pressControl('Crop');

    await performAccessibilityAction('Zoom', 'increment');
    await pressControl('Done');

    expect(getNodes(view.editor)[0].photo.cropRect.width).toBeLessThan(1);
    expect(view.editor.tools.activeToolId).toBe('select');
  });

  test('is brightened and reset', async () => {
    await addPhoto();
    await pressControl('Adjust');

    await performAccessibilityAction('Brightness', 'increment');
    expect(getNodes(view.editor)[0].adjustments.brightness).toBeGreaterThan(0);

    await pressControl('Reset');
    expect(getNodes(view.editor)[0].adjustments.brightness).toBe(0);
  });

  test('is traced without a picker', async () => {
    await addPhoto();

    await pressControls('Trace', 'Next', 'Accept');

    expect(getPathColors()).toEqual(['#FFFFFF', '#FF0000']);
  });
});

test('a shape takes a photo, and offers "Add photo" again once it is removed', async () => {
  const source = createTestEditor();
  const nodeId = source.addRect();
  await openEditor(source.document.design);
  act(() => view.editor.selection.selectNodes([nodeId]));
  view.services.imagePicker.queueFile('disc.png', encodeDisc('white'));

  await pressControls('Add photo', 'Library', 'Remove photo');

  expect(getNodes(view.editor)).toMatchObject([{ id: nodeId, type: 'image', photo: null }]);
  expect(screen.getByLabelText('Add photo')).toBeOnTheScreen();
});

describe('Trace', () => {
  test('Accept inserts a group of paths as one undo step and returns to the editor', async () => {
    await openTraceCrop();

    await pressControls('Next', 'Accept');

    expect(view.getPathname()).toMatch(/^\/editor\//);
    expect(view.editor.selection.singleNode.childIds).toHaveLength(2);
    expect(view.editor.document.history.entries).toHaveLength(1);
  });

  test('Cancel inserts nothing and stores no image', async () => {
    await openTraceCrop();

    await pressControls('Next', 'Cancel');

    expect(getNodes(view.editor)).toEqual([]);
    expect(await view.app.imageStore.listImageIds()).toEqual([]);
  });

  test('Ignore white leaves out the background', async () => {
    await openTraceCrop();

    await pressControl('Next');
    await pressControl('Ignore white', 'switch');
    await pressControl('Accept');

    expect(getPathColors()).toEqual(['#FF0000']);
  });

  test('only the cropped part is traced', async () => {
    await openTraceCrop();

    act(() =>
      fireGestureHandler(getByGestureTestId('trace crop'), [
        { state: State.BEGAN, x: 316, y: 166 },
        { state: State.ACTIVE, x: 316, y: 166 },
        { x: 60, y: 166 },
        { state: State.END },
      ]),
    );
    await pressControls('Next', 'Accept');

    expect(getPathColors()).toEqual(['#FFFFFF']);
  });

  test('the preview compares the trace with the original', async () => {
    await openTraceCrop();
    await pressControl('Next');
    await layOutWorkspace();

    await performAccessibilityAction('Compare with the original', 'increment');

    expect(screen.getByText('Traced · 2 shapes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Compare with the original')).toHaveAccessibilityValue({
      text: '40% original',
    });
  });

  test('a result with no paths shows "Nothing to trace" and cannot be accepted', async () => {
    await openTraceCrop(encodePixelPng([255, 255, 255]));

    await pressControl('Next');
    await pressControl('Ignore white', 'switch');
    await layOutWorkspace();

    expect(screen.getByText('Nothing to trace')).toBeOnTheScreen();
    expect(screen.getByLabelText('Accept')).toBeDisabled();
  });

  test('a crop that cannot be allocated shows "Not enough memory"', async () => {
    await openTraceCrop();
    jest.spyOn(view.services.skia.Surface, 'Make').mockReturnValueOnce(null);

    await pressControl('Next');

    expect(screen.getByText('Not enough memory')).toBeOnTheScreen();
  });

  test('a trace in progress is stopped and started again', async () => {
    await openTraceCrop();
    // The trace waits at its first pause.
    jest.spyOn(view.services.clock, 'startTimer').mockReturnValueOnce(() => {});
    await pressControl('Next');
    await layOutWorkspace();
    expect(screen.getByLabelText('Tracing')).toBeOnTheScreen();

    await pressControl('Stop');
    expect(screen.getByLabelText('Accept')).toBeDisabled();

    await pressControl('Trace again');
    expect(screen.getByLabelText('Accept')).toBeEnabled();
  });
});
