import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeContext';
import { type ThemeColors } from './themes';

/** Returns a hook for the styles of the current theme. Each theme's styles are created once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByColors = new Map<ThemeColors, Styles>();

  function getStyles(colors: ThemeColors): Styles {
    const styles = stylesByColors.get(colors) ?? StyleSheet.create(defineStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
