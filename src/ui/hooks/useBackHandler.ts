import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { OverlayContext } from '../overlays/OverlayContext';
import { useStableCallback } from './useStableCallback';

/**
 * Consumes Android's back button while `isEnabled`, unless another screen covers the caller's.
 * The handler that was enabled last wins, and only a modal one runs while a dialog or menu is open.
 */
export function useBackHandler(
  isEnabled: boolean,
  onBack: () => void,
  { isModal = false } = {},
): void {
  const overlays = use(OverlayContext);
  const navigation = use(NavigationContext);
  const handleBack = useStableCallback(() => {
    if (navigation && !navigation.isFocused()) return false;
    // A rotation remounts the open panel, which enables its handler after that of a dialog above it.
    if (!isModal && (overlays?.dialog || overlays?.menu)) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBack);
    return () => subscription.remove();
  }, [isEnabled, handleBack]);
}
