import { type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useBackHandler } from '../hooks/useBackHandler';
import { FIXED_COLORS } from '../theme/tokens';

const FADE_DURATION_MS = 150;

interface ModalLayerProps {
  isDimmed?: boolean;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  onBackdropPress: () => void;
  children: ReactNode;
}

/** Covers the window, and keeps touches and screen reader focus away from what lies beneath. */
export function ModalLayer({ isDimmed, onDismiss, onBackdropPress, children }: ModalLayerProps) {
  useBackHandler(true, onDismiss, { isModal: true });

  return (
    <Animated.View
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      style={[StyleSheet.absoluteFill, isDimmed && styles.dimmed]}
    >
      <Pressable
        accessible={false}
        importantForAccessibility="no"
        testID="backdrop"
        onPress={onBackdropPress}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dimmed: { backgroundColor: FIXED_COLORS.scrim },
  backdrop: { backgroundColor: FIXED_COLORS.touchBarrier },
});
