import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { type ColorName } from '../theme/themes';
import { INTERFACE_FONT_FAMILIES, MAX_FONT_SCALE, TYPE_SCALE } from '../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE_SCALE;
  /** Overrides the variant's weight. */
  weight?: keyof typeof INTERFACE_FONT_FAMILIES;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Uses figures of equal width, so that a changing value does not shift. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  tabular,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        TYPE_SCALE[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: INTERFACE_FONT_FAMILIES[weight] },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
