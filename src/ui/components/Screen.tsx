import { type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { useLayout } from '../theme/useLayout';

/** Clears the top and side insets. Content scrolls under the bottom inset and pads for it. */
export function Screen({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const { top, left, right } = useLayout().insets;
  return (
    <View
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }, style]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
