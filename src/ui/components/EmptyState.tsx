import { type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  illustration?: ReactNode;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps) {
  const styles = useStyles();
  const { isShort } = useLayout();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {illustration}
      {icon && !isShort && (
        <View style={styles.badge}>
          <Icon icon={icon} size={26} color="accent" />
        </View>
      )}
      <Text role="heading" variant={illustration ? 'subtitle' : 'heading'} align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  badge: {
    marginBottom: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentMuted,
  },
  message: { maxWidth: 300 },
  actions: { gap: SPACING.xs, minWidth: 236, marginTop: SPACING.lg },
}));
