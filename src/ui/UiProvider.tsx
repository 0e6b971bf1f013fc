import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { type ThemeId } from '../storage/records/settings';
import { Dialog } from './overlays/Dialog';
import { Menu } from './overlays/Menu';
import { OverlayContext } from './overlays/OverlayContext';
import { OverlayStore } from './overlays/OverlayStore';
import { Toast } from './overlays/Toast';
import { ThemeContext } from './theme/ThemeContext';
import { THEMES } from './theme/themes';

interface UiProviderProps {
  /** Null follows the system's light or dark appearance. */
  themeName: ThemeId | null;
  children: ReactNode;
}

/**
 * Provides the theme and hosts dialogs, menus and toasts. They are views above `children` rather
 * than native modals, because iOS drops a picker or share sheet that opens while a modal closes.
 */
export const UiProvider = observer(function UiProvider({ themeName, children }: UiProviderProps) {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[themeName ?? systemThemeName];
  const [overlays] = useState(() => new OverlayStore());
  const { dialog, menu, toast } = overlays;

  return (
    <ThemeContext value={theme}>
      <OverlayContext value={overlays}>
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        <View style={[styles.fill, { backgroundColor: theme.colors.background }]}>
          <View
            style={styles.fill}
            collapsable={false}
            importantForAccessibility={dialog || menu ? 'no-hide-descendants' : 'auto'}
          >
            {children}
          </View>
          {toast && <Toast key={toast.id} request={toast} onClose={overlays.closeToast} />}
          {menu && <Menu key={menu.id} request={menu} onClose={overlays.closeMenu} />}
          {dialog && <Dialog key={dialog.id} request={dialog} onClose={overlays.closeDialog} />}
        </View>
      </OverlayContext>
    </ThemeContext>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
