import { type ReactNode, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { KeyboardController } from 'react-native-keyboard-controller';

import { SPACING } from '../theme/tokens';

interface SheetScrollViewProps {
  onContentHeightChange: (height: number) => void;
  children: ReactNode;
}

export function SheetScrollView({ onContentHeightChange, children }: SheetScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  /** The sheet shrinks above the keyboard, which can push the focused field out of view. */
  function revealFocusedField() {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - SPACING.xxl), animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      onContentSizeChange={(_width, height) => onContentHeightChange(height)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
