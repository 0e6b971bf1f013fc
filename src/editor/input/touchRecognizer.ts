import { type Point } from '../../geometry/point';
import { convertToPagePoint, followTouches, type Camera } from '../camera/camera';
import { type ToolPointerEvent } from '../tools/tool';

// The recognizer runs on the UI thread, so that a pan or pinch never waits for JavaScript. Each
// worklet is declared before its callers.

export const DRAG_THRESHOLD_SCREEN_PX = 6;

/** What a one-finger drag does. It is `pending` until the tool has answered the pointer down. */
export type GestureMode = 'pending' | 'pan' | 'drag' | 'snappingDrag' | 'immediateDrag' | 'none';

/** A finger, in screen space. */
export interface Touch extends Point {
  id: number;
}

export type TouchState =
  | { phase: 'idle' }
  | { phase: 'pressed'; startTouch: Touch; touch: Touch }
  | { phase: 'dragging'; touch: Touch }
  /** A pan or pinch. */
  | { phase: 'navigating'; touches: Touch[] }
  /** The gesture is over, and the remaining fingers are ignored. */
  | { phase: 'finished' };

export type TouchMessage =
  | { type: 'pointerDown' | 'pointerMove' | 'pointerUp'; event: ToolPointerEvent }
  | { type: 'pointerCancel' | 'navigationStart' }
  | { type: 'navigationEnd'; camera: Camera };

export interface TouchContext {
  gestureMode: GestureMode;
  camera: Camera;
  fitZoom: number;
  timestampMs: number;
  setCamera: (camera: Camera) => void;
  sendMessage: (message: TouchMessage) => void;
}

type StateOfPhase<Phase> = Extract<TouchState, { phase: Phase }>;

function createEvent({ x, y }: Touch, touchCount: number, context: TouchContext): ToolPointerEvent {
  'worklet';
  return {
    point: convertToPagePoint({ x, y }, context.camera),
    screenPoint: { x, y },
    zoom: context.camera.zoom,
    isSnappingDisabled: touchCount > 1,
    timestampMs: context.timestampMs,
  };
}

function startNavigation(touches: Touch[], context: TouchContext): StateOfPhase<'navigating'> {
  'worklet';
  context.sendMessage({ type: 'navigationStart' });
  return { phase: 'navigating', touches };
}

function updateNavigation(
  state: StateOfPhase<'navigating'>,
  touches: Touch[],
  context: TouchContext,
): TouchState {
  'worklet';
  if (touches.length === 0) {
    context.sendMessage({ type: 'navigationEnd', camera: context.camera });
    return { phase: 'idle' };
  }
  // Adding or lifting a finger shifts the center of the touches, which must not move the camera.
  if (touches.length === state.touches.length) {
    context.setCamera(followTouches(context.camera, state.touches, touches, context.fitZoom));
  }
  return { phase: 'navigating', touches };
}

function releasePointer(touch: Touch, touches: Touch[], context: TouchContext): TouchState {
  'worklet';
  context.sendMessage({ type: 'pointerUp', event: createEvent(touch, 1, context) });
  return { phase: touches.length === 0 ? 'idle' : 'finished' };
}

function updateDrag(previousTouch: Touch, touches: Touch[], context: TouchContext): TouchState {
  'worklet';
  const touch = touches.find(({ id }) => id === previousTouch.id);
  if (!touch) return releasePointer(previousTouch, touches, context);
  if (touches.length > 1 && context.gestureMode !== 'snappingDrag') {
    return startNavigation(touches, context);
  }
  // Two fingers never lift at the same instant. Snapping resumes only with the next movement, so
  // that the node does not jump when the second finger happens to lift first.
  const hasMoved = touch.x !== previousTouch.x || touch.y !== previousTouch.y;
  if (hasMoved || touches.length > 1) {
    const event = createEvent(touch, touches.length, context);
    context.sendMessage({ type: 'pointerMove', event });
  }
  return { phase: 'dragging', touch };
}

function isPastDragThreshold(startTouch: Touch, touch: Touch): boolean {
  'worklet';
  return Math.hypot(touch.x - startTouch.x, touch.y - startTouch.y) > DRAG_THRESHOLD_SCREEN_PX;
}

function updatePress(
  state: StateOfPhase<'pressed'>,
  touches: Touch[],
  context: TouchContext,
): TouchState {
  'worklet';
  const { startTouch } = state;
  const { gestureMode } = context;
  const touch = touches[0];
  if (gestureMode === 'none') return { phase: touch ? 'finished' : 'idle' };
  if (touches.length > 1) return startNavigation(touches, context);
  if (!touch) {
    // A flick can end before the tool has answered. It is still a drag and not a tap.
    if (isPastDragThreshold(startTouch, state.touch))
      updateDrag(startTouch, [state.touch], context);
    return releasePointer(state.touch, touches, context);
  }
  const isDrag = gestureMode === 'immediateDrag' || isPastDragThreshold(startTouch, touch);
  if (!isDrag || gestureMode === 'pending') return { phase: 'pressed', startTouch, touch };
  return gestureMode === 'pan'
    ? updateNavigation(startNavigation([startTouch], context), touches, context)
    : updateDrag(startTouch, touches, context);
}

/** Returns the next state, given all the fingers that are now down. */
export function updateTouches(
  state: TouchState,
  touches: Touch[],
  context: TouchContext,
): TouchState {
  'worklet';
  switch (state.phase) {
    case 'idle': {
      const touch = touches[0];
      if (!touch) return state;
      if (touches.length > 1) return startNavigation(touches, context);
      context.sendMessage({ type: 'pointerDown', event: createEvent(touch, 1, context) });
      return { phase: 'pressed', startTouch: touch, touch };
    }
    case 'pressed':
      return updatePress(state, touches, context);
    case 'dragging':
      return updateDrag(state.touch, touches, context);
    case 'navigating':
      return updateNavigation(state, touches, context);
    case 'finished':
      return touches.length === 0 ? { phase: 'idle' } : state;
  }
}

/** Ends the gesture without an edit, because the system has taken the touches. */
export function cancelTouches(state: TouchState, context: TouchContext): TouchState {
  'worklet';
  if (state.phase === 'navigating') return updateNavigation(state, [], context);
  if (state.phase !== 'idle') context.sendMessage({ type: 'pointerCancel' });
  return { phase: 'idle' };
}
