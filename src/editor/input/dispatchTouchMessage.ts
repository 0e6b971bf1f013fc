import { type Editor } from '../editor';
import { type GestureMode, type TouchMessage } from './touchRecognizer';

/** Applies a message of the touch recognizer. A pointer down is answered through `setGestureMode`. */
export function dispatchTouchMessage(
  { pointer, viewport }: Editor,
  message: TouchMessage,
  setGestureMode: (gestureMode: GestureMode) => void,
): void {
  switch (message.type) {
    case 'pointerDown':
      return setGestureMode(pointer.handlePointerDown(message.event));
    case 'pointerMove':
      return pointer.handlePointerMove(message.event);
    case 'pointerUp':
      return pointer.handlePointerUp(message.event);
    case 'pointerCancel':
      return pointer.cancelPointer();
    case 'navigationStart':
      pointer.cancelPointer();
      return viewport.beginNavigation();
    case 'navigationEnd':
      return viewport.endNavigation(message.camera);
  }
}
