import { type ReactNode, type Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { commitTypedText } from '../hooks/useCommitOnPress';
import { FIXED_COLORS, STATE_OPACITY } from '../theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPressIn'> {
  /** The name that a screen reader speaks. */
  label: string;
  selected?: boolean;
  checked?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed look, which lowers the opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of every pressable: a role, a label, its state, and pressed and disabled looks. */
export function Touchable({
  label,
  role = 'button',
  selected,
  checked,
  disabled,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      aria-selected={selected}
      aria-checked={checked}
      disabled={disabled}
      onPressIn={commitTypedText}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && pressedStyle,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { backgroundColor: FIXED_COLORS.touchBarrier },
  pressed: { opacity: STATE_OPACITY.pressed },
  disabled: { opacity: STATE_OPACITY.disabled },
});
