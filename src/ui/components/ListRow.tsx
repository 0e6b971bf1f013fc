import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { SPACING, STATE_OPACITY, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  description?: string;
  icon?: IconComponent;
  value?: string;
  /** A control or a swatch, drawn before `value`. */
  trailing?: ReactNode;
  onPress?: (event: GestureResponderEvent) => void;
  disabled?: boolean;
}

export function ListRow({
  label,
  description,
  icon,
  value,
  trailing,
  onPress,
  disabled,
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon icon={icon} />}
      <View
        style={[styles.labels, icon && styles.afterIcon, disabled && !onPress && styles.disabled]}
      >
        <Text>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {trailing}
      {value !== undefined && (
        <Text color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={label}
      aria-valuetext={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
  labels: { flex: 1, paddingVertical: 6 },
  afterIcon: { marginLeft: SPACING.xs },
  value: { maxWidth: '50%' },
  disabled: { opacity: STATE_OPACITY.disabled },
});
