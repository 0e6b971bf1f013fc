import {
  ActivityIndicator,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';
import { type ColorName } from '../theme/themes';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'danger' | 'secondaryDanger';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  ghost: 'accent',
  danger: 'onAccent',
  secondaryDanger: 'danger',
};

interface ButtonProps {
  label: string;
  onPress: (event: GestureResponderEvent) => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconComponent;
  /** Shows a spinner instead of the icon and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  busy,
  disabled,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  const isCompact = size === 'compact';

  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {busy && <ActivityIndicator color={colors[color]} />}
      {!busy && icon && <Icon icon={icon} size={isCompact ? 18 : 20} color={color} />}
      <Text
        variant={isCompact ? 'label' : 'body'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  regular: { minHeight: 50, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.card },
  compact: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceMuted },
  ghost: {},
  danger: { backgroundColor: colors.danger },
  secondaryDanger: { backgroundColor: colors.surfaceMuted },
  label: { flexShrink: 1 },
}));
