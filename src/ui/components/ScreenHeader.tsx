import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

const NAVIGATION_BUTTONS = {
  back: { label: 'Back', icon: ChevronLeft },
  close: { label: 'Close', icon: X },
};

interface ScreenHeaderProps {
  title: string;
  navigation: keyof typeof NAVIGATION_BUTTONS;
  onNavigate?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  navigation,
  onNavigate = leaveScreen,
  trailing,
}: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton {...NAVIGATION_BUTTONS[navigation]} onPress={() => onNavigate()} />
      </View>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

/** A screen that a link opened has nothing beneath it, and leads to Home. */
function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  side: { flex: 1, flexDirection: 'row', minWidth: TOUCH_TARGET_SIZE },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
