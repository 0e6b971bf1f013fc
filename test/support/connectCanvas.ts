import { jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { type GestureTouchEvent, type ManualGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { convertToScreenPoint } from '../../src/editor/camera/camera';
import { type Editor } from '../../src/editor/editor';
import { type Touch } from '../../src/editor/input/touchRecognizer';
import { type Point } from '../../src/geometry/point';
import { type SkPicture } from '../../src/services/skia';
import { getPixel, rasterize } from './pixels';
import { flushUpdates } from './renderApp';
import { createTouchDriver } from './touchDriver';

/** Long enough for an event to reach the editor and for its result to reach the canvas. */
const SETTLE_DURATION_MS = 50;
const STATE_MANAGER = { handlerTag: 0, begin() {}, activate() {}, fail() {}, end() {} };

/**
 * Lays out the rendered editor's canvas, which draws nothing until then. Returns touch gestures
 * that go through its gesture handlers, and a reader of its pixels. All points are in page space.
 */
export async function connectCanvas(editor: Editor, size = { width: 390, height: 600 }) {
  const setViewProperty = jest.spyOn(globalThis.SkiaViewApi, 'setJsiProperty').mockClear();
  fireEvent(screen.getByTestId('editor-canvas'), 'layout', { nativeEvent: { layout: size } });
  await flushUpdates(SETTLE_DURATION_MS);

  let previousTouches: Touch[] = [];
  const driver = createTouchDriver({
    getCamera: () => editor.viewport.camera,
    advanceTime: (durationMs) => jest.setSystemTime(Date.now() + durationMs),
    setTouches(touches) {
      act(() => {
        fireTouchEvents(previousTouches, touches);
        jest.runAllTicks();
        jest.advanceTimersByTime(SETTLE_DURATION_MS);
      });
      previousTouches = touches;
    },
  });
  return {
    ...driver,
    longPressPointer(point: Point) {
      const { x, y } = convertToScreenPoint(point, editor.viewport.camera);
      driver.pressPointer(point);
      act(() => {
        fireGestureHandler(getByGestureTestId('canvas long press'), [
          { absoluteX: x, absoluteY: y },
        ]);
        jest.runAllTicks();
      });
      driver.releasePointer();
    },
    /** Returns `[red, green, blue, alpha]` of what the user sees, overlay included. */
    readPixel(point: Point) {
      act(() => jest.advanceTimersByTime(SETTLE_DURATION_MS));
      const picture = setViewProperty.mock.lastCall?.[2] as SkPicture;
      const { x, y } = convertToScreenPoint(point, editor.viewport.camera);
      const image = rasterize(1, 1, (canvas) => {
        canvas.translate(0.5 - x, 0.5 - y);
        canvas.drawPicture(picture);
      });
      return getPixel(image, 0, 0);
    },
  };
}

/** The gesture library's Jest utilities cannot fire touch events, so this calls the handlers. */
function fireTouchEvents(previousTouches: Touch[], touches: Touch[]): void {
  const { handlers } = getByGestureTestId('canvas touches') as ManualGesture;
  const includesTouch = (list: Touch[], { id }: Touch) => list.some((touch) => touch.id === id);
  const changes = [
    [handlers.onTouchesUp, previousTouches.filter((touch) => !includesTouch(touches, touch))],
    [handlers.onTouchesMove, touches.filter((touch) => includesTouch(previousTouches, touch))],
    [handlers.onTouchesDown, touches.filter((touch) => !includesTouch(previousTouches, touch))],
  ] as const;
  for (const [handler, changedTouches] of changes) {
    const event = { changedTouches, numberOfTouches: touches.length } as GestureTouchEvent;
    if (changedTouches.length > 0) handler?.(event, STATE_MANAGER);
  }
}
