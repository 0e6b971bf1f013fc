import { createTestEditor } from '../../../test/support/createTestEditor';
import { convertToScreenPoint } from '../camera/camera';
import {
  cancelTouches,
  updateTouches,
  type GestureMode,
  type TouchContext,
  type TouchMessage,
  type TouchState,
} from './touchRecognizer';

function createRecognizer(gestureMode: GestureMode) {
  const messages: TouchMessage[] = [];
  let state: TouchState = { phase: 'idle' };
  const context: TouchContext = {
    gestureMode,
    camera: { x: 0, y: 0, zoom: 1 },
    fitZoom: 1,
    timestampMs: 0,
    setCamera: (camera) => (context.camera = camera),
    sendMessage: (message) => messages.push(message),
  };
  return {
    context,
    getMessageTypes: () => messages.map(({ type }) => type),
    cancelTouches: () => (state = cancelTouches(state, context)),
    /** Each frame has the x coordinate of every finger that is down, by id. */
    playFrames(...frames: Record<number, number>[]) {
      for (const frame of frames) {
        const touches = Object.entries(frame).map(([id, x]) => ({ id: Number(id), x, y: 0 }));
        state = updateTouches(state, touches, context);
      }
    },
  };
}

test('treats a movement within the drag threshold as a tap', () => {
  const recognizer = createRecognizer('drag');

  recognizer.playFrames([100], [106], []);

  expect(recognizer.getMessageTypes()).toEqual(['pointerDown', 'pointerUp']);
});

test('holds the camera still until the tool has answered the pointer down', () => {
  const recognizer = createRecognizer('pending');

  recognizer.playFrames([100], [150]);

  expect(recognizer.context.camera.x).toBe(0);
});

test('pans by the whole distance once a late response arrives', () => {
  const recognizer = createRecognizer('pending');
  recognizer.playFrames([100], [150]);

  recognizer.context.gestureMode = 'pan';
  recognizer.playFrames([160]);

  expect(recognizer.context.camera.x).toBe(60);
});

test('reports a flick that ends before the response as a drag', () => {
  const recognizer = createRecognizer('pending');

  recognizer.playFrames([100], [150], []);

  expect(recognizer.getMessageTypes()).toEqual(['pointerDown', 'pointerMove', 'pointerUp']);
});

test('continues a pinch as a pan, without a jump, when one finger lifts', () => {
  const recognizer = createRecognizer('pan');

  recognizer.playFrames([100, 300], { 1: 300 }, { 1: 310 });

  expect(recognizer.context.camera).toEqual({ x: 10, y: 0, zoom: 1 });
});

test('keeps the zoom when both fingers report the same point', () => {
  const recognizer = createRecognizer('pan');

  recognizer.playFrames([100, 100], [90, 110]);

  expect(recognizer.context.camera).toEqual({ x: 0, y: 0, zoom: 1 });
});

test('ignores the second finger after the dragging finger has lifted', () => {
  const recognizer = createRecognizer('snappingDrag');

  recognizer.playFrames([100], [150], [150, 300], { 1: 300 }, { 1: 400 }, []);

  expect(recognizer.getMessageTypes().slice(2)).toEqual(['pointerMove', 'pointerUp']);
  expect(recognizer.context.camera.x).toBe(0);
});

test('sends no move when only the second finger lifts, so the node does not snap on release', () => {
  const recognizer = createRecognizer('snappingDrag');

  recognizer.playFrames([100], [150], [150, 300], [150], []);

  expect(recognizer.getMessageTypes().slice(2)).toEqual(['pointerMove', 'pointerUp']);
});

test('starts a pinch during a drag that does not snap', () => {
  const recognizer = createRecognizer('drag');

  recognizer.playFrames([100], [150], [150, 300]);

  expect(recognizer.getMessageTypes().at(-1)).toBe('navigationStart');
});

test('reports the smallest movement of an immediate drag', () => {
  const recognizer = createRecognizer('immediateDrag');

  recognizer.playFrames([100], [101]);

  expect(recognizer.getMessageTypes()).toEqual(['pointerDown', 'pointerMove']);
});

test('ignores the finger after a long press', () => {
  const recognizer = createRecognizer('none');

  recognizer.playFrames([100], [200], []);

  expect(recognizer.getMessageTypes()).toEqual(['pointerDown']);
});

test('cancels a drag when the system takes the touch', () => {
  const recognizer = createRecognizer('drag');
  recognizer.playFrames([100], [150]);

  recognizer.cancelTouches();

  expect(recognizer.getMessageTypes().at(-1)).toBe('pointerCancel');
});

describe('with an editor', () => {
  test.each([
    ['inside', 500],
    ['outside', -100],
  ])('pans from empty space %s the page', (_location, x) => {
    const editor = createTestEditor();

    editor.dragPointer({ from: { x, y: 500 }, to: { x: x + 30, y: 460 } });

    expect(editor.viewport.camera).toEqual({ x: 230, y: 160, zoom: 1 });
  });

  test('keeps the page point between the fingers fixed during a pinch', () => {
    const editor = createTestEditor();
    const center = { x: 300, y: 400 };

    editor.pinchFingers({ center, scale: 3 });

    expect(editor.viewport.zoom).toBe(3);
    expect(convertToScreenPoint(center, editor.viewport.camera)).toEqual({ x: 500, y: 600 });
  });

  test.each([
    { scale: 1000, expectedZoom: 64 },
    { scale: 0.001, expectedZoom: 0.05 },
  ])('stops a pinch at zoom $expectedZoom', ({ scale, expectedZoom }) => {
    const editor = createTestEditor();

    editor.pinchFingers({ center: { x: 500, y: 500 }, scale });

    expect(editor.viewport.zoom).toBe(expectedZoom);
  });

  test('zooms without an edit when a second finger lands 40 ms after one on a node', () => {
    const editor = createTestEditor();
    editor.addRect({ x: 300, y: 300 });
    const { design } = editor.document;

    editor.pressPointer({ x: 350, y: 350 });
    editor.pressSecondFinger(40);
    editor.movePointer({ x: 270, y: 270 });
    editor.releasePointer();

    expect(editor.viewport.zoom).toBe(2);
    expect(editor.document.design).toBe(design);
    expect(editor.selection.nodeIds).toEqual([]);
  });
});
