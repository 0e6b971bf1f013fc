import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Profiler } from 'react';
import { BackHandler, Platform, processColor, StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { getPage } from '../../src/document/design';
import { IMAGE_DEFAULTS } from '../../src/document/nodeData';
import { createSolidPaint, NO_PAINT } from '../../src/document/paint';
import { insertAndSelectNodes } from '../../src/editor/actions/insertion';
import * as displayListModule from '../../src/render/buildDisplayList';
import { drawOverlayItem } from '../../src/screens/editor/canvas/drawing/drawOverlay';
import { drawRulers } from '../../src/screens/editor/canvas/drawing/drawRulers';
import { recordLayer } from '../../src/screens/editor/canvas/drawing/painter';
import * as canvasModule from '../../src/screens/editor/canvas/EditorCanvas';
import { replacePicture } from '../../src/screens/editor/canvas/usePictureSlot';
import { connectCanvas } from '../support/connectCanvas';
import { createTestEditor } from '../support/createTestEditor';
import { layoutText } from '../support/layoutText';
import { pressControl } from '../support/pressControl';
import { flushUpdates, navigateTo, renderEditor } from '../support/renderApp';
import { trackSkiaObjects } from '../support/trackSkiaObjects';
import { listUnsafeCaptures } from '../support/workletCaptures';

const RED = [255, 0, 0, 255];
const WHITE = [255, 255, 255, 255];
const GUIDE = [0, 184, 217, 255];
const NODE_CENTER = { x: 200, y: 200 };
const EMPTY_POINT = { x: 800, y: 800 };
/** A page of 1000 px fits this canvas at zoom 0.4. */
const CANVAS_SIZE = { width: 450, height: 650 };

async function openCanvas(nodeFields = {}) {
  const source = createTestEditor();
  const fill = createSolidPaint('#FF0000');
  const nodeId = source.addRect({ x: 100, y: 100, width: 200, height: 200, fill, ...nodeFields });
  const rendered = await renderEditor(source.document.design);
  const canvas = await connectCanvas(rendered.editor, CANVAS_SIZE);
  return { ...rendered, canvas, getNode: () => rendered.editor.document.design.nodes[nodeId] };
}

function getZoomLabel() {
  return screen.getByTestId('zoom-label', { includeHiddenElements: true }).props.jestAnimatedProps
    .value.text;
}

test('Undo draws a moved object where it was', async () => {
  const { canvas } = await openCanvas();
  canvas.dragPointer({ from: NODE_CENTER, to: EMPTY_POINT });

  await pressControl('Undo');

  expect([NODE_CENTER, EMPTY_POINT].map(canvas.readPixel)).toEqual([RED, WHITE]);
});

test('a guide dragged from the ruler is drawn across the page', async () => {
  const { canvas } = await openCanvas();

  canvas.dragPointer({ from: { x: -70, y: 500 }, to: { x: 700, y: 500 } });

  expect(canvas.readPixel({ x: 700, y: 900 })).toEqual(GUIDE);
});

test('a long press on an object opens its menu', async () => {
  const { canvas } = await openCanvas();

  canvas.longPressPointer(NODE_CENTER);

  expect(screen.getByText('To front')).toBeOnTheScreen();
});

test('artwork is clipped to the page', async () => {
  const { canvas } = await openCanvas({ y: -100 });

  expect(canvas.readPixel({ x: 200, y: 50 })).toEqual(RED);
  expect(canvas.readPixel({ x: 200, y: -50 })).toEqual([231, 231, 236, 255]);
});

test('a background of none shows a checkerboard that artwork does not blend with', async () => {
  const { canvas, editor } = await openCanvas({ blendMode: 'difference' });

  act(() => {
    editor.document.runTransaction('Background', (draft) => {
      getPage(draft, editor.selection.pageId).background.paint = NO_PAINT;
    });
  });

  expect(canvas.readPixel({ x: 10, y: 10 })).toEqual(WHITE);
  expect(canvas.readPixel({ x: 30, y: 10 })).toEqual([222, 222, 229, 255]);
  expect(canvas.readPixel(NODE_CENTER)).toEqual(RED);
});

test('a first line that fits by 0.5 px keeps its last word', async () => {
  const source = createTestEditor();
  const width = (await layoutText('Fresh bread', { size: 100 })).bounds.width + 0.5;
  await source.addText({ content: 'Fresh bread daily', size: 100, sizing: 'wrap', width });
  await source.addText({ content: 'Fresh bread\ndaily', size: 100, y: 500 });
  const { editor } = await renderEditor(source.document.design);

  const canvas = await connectCanvas(editor, CANVAS_SIZE);

  const readLastWord = (y) =>
    Array.from({ length: 20 }, (_, index) => canvas.readPixel({ x: 320 + 10 * index, y })[0]);
  expect(readLastWord(70)).toEqual(readLastWord(570));
  expect(Math.min(...readLastWord(70))).toBeLessThan(128);
});

test('an empty image frame shows a label at its center', async () => {
  const { canvas, editor } = await openCanvas();
  const frame = { ...IMAGE_DEFAULTS, width: 1000, height: 1000, fill: createSolidPaint('#FF0000') };

  act(() => void insertAndSelectNodes(editor, 'Add', [frame]));

  expect([470, 400].map((y) => canvas.readPixel({ x: 500, y }))).toEqual([WHITE, RED]);
});

test('the quick actions hide while the camera moves and return beside the selection', async () => {
  const { canvas } = await openCanvas();
  canvas.tapPointer(NODE_CENTER);
  const bar = screen.getByTestId('canvas-quick-actions');
  fireEvent(bar, 'layout', { nativeEvent: { layout: { width: 100, height: 44 } } });

  canvas.beginDrag({ from: EMPTY_POINT, to: { x: 900, y: 800 } });
  const transformDuringPan = getAnimatedStyle(bar).transform;
  canvas.releasePointer();

  expect(transformDuringPan).toEqual([{ translateX: -1000 }, { translateY: -1000 }]);
  expect(getAnimatedStyle(bar).transform).toEqual([{ translateX: 104 }, { translateY: 110 }]);
});

describe('the zoom pill', () => {
  test('shows the zoom after a pinch', async () => {
    const { canvas } = await openCanvas();

    canvas.pinchFingers({ center: NODE_CENTER, scale: 3 });

    expect(getZoomLabel()).toBe('120%');
  });

  test('fits the page', async () => {
    const { canvas } = await openCanvas();
    canvas.pinchFingers({ center: NODE_CENTER, scale: 3 });

    await pressControl('Fit page');
    await flushUpdates(300);

    expect(getZoomLabel()).toBe('40%');
  });

  test('offers zooming without a pinch', async () => {
    await openCanvas();

    await pressControl('Fit page');
    await pressControl('Zoom in');
    await flushUpdates(300);

    expect(getZoomLabel()).toBe('80%');
  });
});

test('pan and pinch cause no React render and no display list work', async () => {
  const { EditorCanvas } = canvasModule;
  const onRender = jest.fn();
  jest.spyOn(canvasModule, 'EditorCanvas').mockImplementation((props) => (
    <Profiler id="canvas" onRender={onRender}>
      <EditorCanvas {...props} />
    </Profiler>
  ));
  const { canvas, editor } = await openCanvas();
  canvas.tapPointer(NODE_CENTER);
  const renderCountBefore = onRender.mock.calls.length;
  const buildDisplayList = jest.spyOn(displayListModule, 'buildDisplayList');
  const drawPage = jest.spyOn(editor.artworkRenderer, 'drawPage');

  canvas.dragPointer({ from: EMPTY_POINT, to: { x: 900, y: 900 } });
  canvas.pinchFingers({ center: NODE_CENTER, scale: 2 });

  expect(editor.viewport.camera).toEqual({ x: -6, y: 94, zoom: 0.8 });
  expect(renderCountBefore).toBeGreaterThan(0);
  expect(onRender).toHaveBeenCalledTimes(renderCountBefore);
  expect(buildDisplayList).not.toHaveBeenCalled();
  expect(drawPage).not.toHaveBeenCalled();
});

test('closing the editor disposes every picture that the canvas recorded', async () => {
  const { editor: firstEditor, openEditor } = await openCanvas();
  const closeEditor = async () => {
    act(() => router.back());
    await flushUpdates(1000);
  };
  await closeEditor();
  const skiaObjects = trackSkiaObjects();
  const { editor } = await openEditor(firstEditor.document.design.id);
  const canvas = await connectCanvas(editor);
  canvas.dragPointer({ from: NODE_CENTER, to: EMPTY_POINT });

  await closeEditor();

  // The native view owns the pictures that Skia's own Canvas hands to it.
  const viewPictureCount = jest.mocked(SkiaViewApi.setJsiProperty).mock.calls.length;
  const livePictures = skiaObjects.listLiveObjects().filter((name) => name.startsWith('Picture'));
  expect(livePictures).toHaveLength(viewPictureCount);
});

test('worklets capture only worklets, plain data and the two callbacks that they schedule', async () => {
  await openCanvas();

  const unsafeCaptures = listUnsafeCaptures({
    touches: getByGestureTestId('canvas touches').handlers,
    longPress: getByGestureTestId('canvas long press').handlers,
    drawOverlayItem,
    drawRulers,
    recordLayer,
    replacePicture,
  });

  expect(unsafeCaptures).toEqual(['receiveMessage', 'handleLongPress']);
});

describe('a view over the canvas has a background, without which Android ignores it', () => {
  // Android sets no background for a missing color or for 0, which is `transparent`.
  const hasBackground = (view) =>
    Boolean(processColor(StyleSheet.flatten(view.props.style).backgroundColor));

  test('the zoom button', async () => {
    await openCanvas();

    expect(hasBackground(screen.getByRole('button', { name: 'Fit page' }))).toBe(true);
  });

  test('the backdrop of a menu', async () => {
    const { canvas } = await openCanvas();

    canvas.longPressPointer(NODE_CENTER);

    expect(hasBackground(screen.getByTestId('backdrop'))).toBe(true);
  });
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    /** Returns a function that calls the listeners, newest first, until one consumes the press. */
    function mockBackButton() {
      const listeners = new Set();
      jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      });
      return async () => {
        act(() => void [...listeners].reverse().some((listener) => listener()));
        await flushUpdates(1000);
      };
    }

    test('closes the menu, then the sheet, then the tool, then the screen', async () => {
      const pressBack = mockBackButton();
      const { canvas, editor, getPathname } = await openCanvas();
      canvas.longPressPointer(NODE_CENTER);
      act(() => {
        editor.tools.activateTool('pen');
        editor.panels.openPanel('layers');
      });
      const states = [];

      for (let pressCount = 0; pressCount < 4; pressCount++) {
        await pressBack();
        const hasMenu = screen.queryAllByRole('menuitem').length > 0;
        states.push([hasMenu, editor.panels.openPanelId, editor.tools.activeToolId, getPathname()]);
      }

      const editorPath = `/editor/${editor.document.design.id}`;
      expect(states).toEqual([
        [false, 'layers', 'pen', editorPath],
        [false, null, 'pen', editorPath],
        [false, null, 'select', editorPath],
        [false, null, 'select', '/'],
      ]);
    });

    test('leaves Settings and keeps the sheet of the editor beneath it', async () => {
      const pressBack = mockBackButton();
      const { editor, getPathname } = await openCanvas();
      act(() => editor.panels.openPanel('layers'));
      await navigateTo('/settings');

      await pressBack();

      expect(getPathname()).toBe(`/editor/${editor.document.design.id}`);
      expect(editor.panels.openPanelId).toBe('layers');
    });
  });
}
