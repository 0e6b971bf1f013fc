import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const TONE_ICONS = {
  info: { icon: Info, color: 'accent' },
  warning: { icon: TriangleAlert, color: 'danger' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

interface NoticeProps {
  tone?: keyof typeof TONE_ICONS;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone = 'info', title, message, action }: NoticeProps) {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  return (
    <View
      style={[styles.notice, hasLargeText && styles.wrapping, tone === 'error' && styles.error]}
    >
      <Icon {...TONE_ICONS[tone]} size={18} />
      <View
        accessible
        role={tone === 'info' ? undefined : 'alert'}
        aria-live="polite"
        style={styles.text}
      >
        {title !== undefined && (
          <Text variant="label" weight="semibold">
            {title}
          </Text>
        )}
        <Text variant="caption" color={title === undefined ? 'text' : 'textMuted'}>
          {message}
        </Text>
      </View>
      {action && (
        <Button
          {...action}
          variant="ghost"
          size="compact"
          style={hasLargeText ? styles.actionBelow : styles.action}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  error: { borderColor: colors.danger, backgroundColor: colors.surface },
  text: { flex: 1, gap: 2, padding: SPACING.md },
  action: { maxWidth: '40%' },
  wrapping: { flexWrap: 'wrap' },
  actionBelow: { width: '100%' },
}));
