import { useEffect, useMemo } from 'react';
import { Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Camera } from '../../../editor/camera/camera';
import { type Editor } from '../../../editor/editor';
import { dispatchTouchMessage } from '../../../editor/input/dispatchTouchMessage';
import {
  cancelTouches,
  DRAG_THRESHOLD_SCREEN_PX,
  updateTouches,
  type GestureMode,
  type Touch,
  type TouchContext,
  type TouchMessage,
  type TouchState,
} from '../../../editor/input/touchRecognizer';
import { type Point } from '../../../geometry/point';
import { useStableCallback } from '../../../ui/hooks/useStableCallback';
import { useObservedValue } from './useObservedValue';

const LONG_PRESS_DURATION_MS = 450;

/** The tool's response to a pointer down. The id keeps a late response from steering the next press. */
interface PressResponse {
  pressId: number;
  gestureMode: GestureMode;
}

interface TouchValues {
  camera: SharedValue<Camera>;
  fitZoom: SharedValue<number>;
  touches: SharedValue<Touch[]>;
  state: SharedValue<TouchState>;
  pressId: SharedValue<number>;
  response: SharedValue<PressResponse>;
}

/** Pans and pinches on the UI thread, and sends every other touch to the editor. */
export function useCanvasGesture(
  editor: Editor,
  camera: SharedValue<Camera>,
  onLongPress: (windowPoint: Point) => void,
) {
  const fitZoom = useObservedValue(editor, getFitZoom);
  const touches = useSharedValue<Touch[]>([]);
  const state = useSharedValue<TouchState>({ phase: 'idle' });
  const pressId = useSharedValue(0);
  const response = useSharedValue<PressResponse>({ pressId: 0, gestureMode: 'pending' });

  const handleLongPress = useStableCallback((windowPoint: Point, longPressId: number) => {
    if (!editor.pointer.handleLongPress()) return;
    response.set({ pressId: longPressId, gestureMode: 'none' });
    onLongPress(windowPoint);
  });

  useEffect(() => () => editor.pointer.cancelPointer(), [editor]);

  return useMemo(() => {
    const values = { camera, fitZoom, touches, state, pressId, response };
    const longPress = Gesture.LongPress()
      .withTestId('canvas long press')
      .minDuration(LONG_PRESS_DURATION_MS)
      .maxDistance(DRAG_THRESHOLD_SCREEN_PX)
      .onStart(({ absoluteX, absoluteY }) => {
        'worklet';
        scheduleOnRN(handleLongPress, { x: absoluteX, y: absoluteY }, pressId.get());
      });
    const touchGesture = createTouchGesture(values, createMessageReceiver(editor, response));
    return Gesture.Simultaneous(touchGesture, longPress);
  }, [editor, camera, fitZoom, touches, state, pressId, response, handleLongPress]);
}

function createTouchGesture(
  { camera, fitZoom, touches, state, pressId, response }: TouchValues,
  receiveMessage: (message: TouchMessage, pressId: number) => void,
) {
  const createContext = (): TouchContext => {
    'worklet';
    return {
      gestureMode:
        response.get().pressId === pressId.get() ? response.get().gestureMode : 'pending',
      camera: camera.get(),
      fitZoom: fitZoom.get(),
      timestampMs: Date.now(),
      setCamera: (nextCamera) => camera.set(nextCamera),
      sendMessage: (message) => scheduleOnRN(receiveMessage, message, pressId.get()),
    };
  };
  // `allTouches` still lists a finger that has just lifted, so the list is kept from the changes.
  const applyChanges = ({ changedTouches }: GestureTouchEvent, areDown: boolean) => {
    'worklet';
    const nextTouches = touches
      .get()
      .filter((touch) => changedTouches.every(({ id }) => id !== touch.id))
      .concat(areDown ? changedTouches : []);
    touches.set(nextTouches);
    state.set(updateTouches(state.get(), nextTouches, createContext()));
  };
  const cancelGesture = () => {
    'worklet';
    touches.set([]);
    state.set(cancelTouches(state.get(), createContext()));
  };
  return Gesture.Manual()
    .withTestId('canvas touches')
    .onTouchesDown((event, manager) => {
      'worklet';
      const isFirstTouch = event.numberOfTouches === event.changedTouches.length;
      if (isFirstTouch) {
        // Drops any finger whose lift was never reported, which would turn every drag into a pinch.
        cancelGesture();
        pressId.set(pressId.get() + 1);
      }
      applyChanges(event, true);
      if (isFirstTouch) manager.activate();
    })
    .onTouchesMove((event) => {
      'worklet';
      if (touches.get().length > 0) applyChanges(event, true);
    })
    .onTouchesUp((event, manager) => {
      'worklet';
      applyChanges(event, false);
      if (touches.get().length === 0) manager.end();
    })
    .onTouchesCancelled(cancelGesture);
}

/** Handles at most one move per frame, so that a slow frame never builds up a backlog of moves. */
function createMessageReceiver(editor: Editor, response: SharedValue<PressResponse>) {
  let dispatchPendingMove: (() => void) | null = null;
  const flushPendingMove = () => {
    const dispatchMove = dispatchPendingMove;
    dispatchPendingMove = null;
    dispatchMove?.();
  };
  return (message: TouchMessage, pressId: number) => {
    const dispatchMessage = () =>
      dispatchTouchMessage(editor, message, (gestureMode) =>
        response.set({ pressId, gestureMode }),
      );
    if (message.type === 'pointerMove') {
      if (!dispatchPendingMove) requestAnimationFrame(flushPendingMove);
      dispatchPendingMove = dispatchMessage;
    } else {
      flushPendingMove();
      dispatchMessage();
    }
  };
}

function getFitZoom({ viewport }: Editor): number {
  return viewport.fitCamera.zoom;
}
