import { useKeyboardState } from 'react-native-keyboard-controller';

/** Returns the height that the keyboard covers at the bottom of the window. */
export function useKeyboardHeight(): number {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}
