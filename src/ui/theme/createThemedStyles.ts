import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeContext';
import { type Theme, type ThemeColors } from './themes';

/** Returns a hook for the styles of the current theme. Each theme's styles are created once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: ThemeColors, scheme: Theme['scheme']) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles =
      stylesByTheme.get(theme) ?? StyleSheet.create(defineStyles(theme.colors, theme.scheme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
