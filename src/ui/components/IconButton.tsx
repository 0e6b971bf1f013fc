import { type GestureResponderEvent, type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { type ColorName } from '../theme/themes';
import { RADIUS, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_DEFAULTS = {
  plain: { color: 'text', iconSize: 22 },
  muted: { color: 'text', iconSize: 18 },
  accent: { color: 'onAccent', iconSize: 20 },
} as const;

interface IconButtonProps {
  label: string;
  icon: IconComponent;
  onPress: (event: GestureResponderEvent) => void;
  variant?: keyof typeof VARIANT_DEFAULTS;
  color?: ColorName;
  iconSize?: number;
  selected?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  variant = 'plain',
  color = VARIANT_DEFAULTS[variant].color,
  iconSize = VARIANT_DEFAULTS[variant].iconSize,
  selected,
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      selected={selected}
      style={[styles.center, styles.target, style]}
    >
      <View style={[styles.center, styles[variant], selected && styles.selected]}>
        <Icon icon={icon} size={iconSize} color={selected ? 'accent' : color} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  center: { alignItems: 'center', justifyContent: 'center' },
  target: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  plain: { width: 38, height: 36, borderRadius: RADIUS.control },
  muted: { width: 34, height: 34, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  accent: {
    width: TOUCH_TARGET_SIZE,
    height: 36,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accent,
  },
  selected: { backgroundColor: colors.accentMuted },
}));
