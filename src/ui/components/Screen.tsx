import { type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { useLayout } from '../theme/useLayout';

/** Clears the top and side insets. Content scrolls under the bottom inset and pads for it. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useLayout().insets;
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
