import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useStableCallback } from './useStableCallback';

/** Consumes Android's back button while `isEnabled`. The handler that was enabled last wins. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useStableCallback(onBack);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, handleBack]);
}
