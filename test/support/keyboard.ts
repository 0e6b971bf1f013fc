import { jest } from '@jest/globals';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

/** Sets the keyboard state that later renders read. A `height` of 0 hides the keyboard. */
export function setKeyboardHeight(height: number): void {
  const state = { ...KeyboardController.state(), isVisible: height > 0, height };
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(state) as never);
}
