import { useRef } from 'react';
import { TextInput, type View } from 'react-native';
import { type ScrollView } from 'react-native-gesture-handler';
import { KeyboardController } from 'react-native-keyboard-controller';

import { SPACING } from './theme/tokens';

/**
 * A panel shrinks above the keyboard, which can push the focused field out of view. Call
 * `revealFocusedField` from the `onLayout` of its scroll view.
 */
export function useFocusedFieldReveal() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedField() {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - SPACING.xxl), animated: false });
    });
  }

  return { scrollViewRef, contentRef, revealFocusedField };
}
