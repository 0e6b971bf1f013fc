import { useRef, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { KeyboardController } from 'react-native-keyboard-controller';

import { SPACING } from '../../theme/tokens';

interface PanelScrollViewProps {
  topInset?: number;
  /** Pads the content instead of clipping it, so that a cut-off row shows that there is more. */
  bottomInset?: number;
  onContentHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** The scrolling content of a sheet or of a docked panel. */
export function PanelScrollView({
  topInset = 0,
  bottomInset = 0,
  onContentHeightChange,
  children,
}: PanelScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // A panel shrinks above the keyboard, which can push the focused field out of view.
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
      contentContainerStyle={{ paddingBottom: bottomInset }}
      onLayout={revealFocusedField}
      onContentSizeChange={(_width, height) => onContentHeightChange?.(height)}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, { paddingTop: topInset }]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
