import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { SPACING } from '../theme/tokens';
import { useFocusedFieldReveal } from '../useFocusedFieldReveal';

interface SheetScrollViewProps {
  /** Pads the content instead of clipping it, so that a cut-off row shows that there is more. */
  bottomInset: number;
  onContentHeightChange: (height: number) => void;
  children: ReactNode;
}

export function SheetScrollView({
  bottomInset,
  onContentHeightChange,
  children,
}: SheetScrollViewProps) {
  const { scrollViewRef, contentRef, revealFocusedField } = useFocusedFieldReveal();
  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset }}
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
