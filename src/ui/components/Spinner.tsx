import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';
import { Text } from './Text';

/** A labelled activity indicator at the center of the available space. */
export function Spinner({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.spinner}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text variant="label" color="textMuted" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
