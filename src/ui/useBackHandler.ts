import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useStableCallback } from './useStableCallback';

/**
 * Consumes Android's back button while `isEnabled`, unless another screen covers the caller's.
 * The handler that was enabled last wins.
 */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const navigation = use(NavigationContext);
  const handleBack = useStableCallback(() => {
    if (navigation && !navigation.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBack);
    return () => subscription.remove();
  }, [isEnabled, handleBack]);
}
