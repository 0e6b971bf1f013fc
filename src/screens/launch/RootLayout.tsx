import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppContext } from '../../ui/contexts/AppContext';
import { INTERFACE_FONTS } from '../../ui/theme/interfaceFonts';
import { UiProvider } from '../../ui/UiProvider';
import { AppErrorBoundary } from './AppErrorBoundary';
import { RootNavigator } from './RootNavigator';
import { StorageErrorScreen } from './StorageErrorScreen';
import { useLaunch } from './useLaunch';

/** expo-router renders this inside its own `SafeAreaProvider`. */
export function RootLayout() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <LaunchSequence />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const LaunchSequence = observer(function LaunchSequence() {
  const { launch, openStorage } = useLaunch();
  // If Inter fails to load, the system font takes its place.
  const [areFontsLoaded, fontError] = useFonts(INTERFACE_FONTS);
  const isLoading = launch.status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (launch.status === 'failed') {
    return (
      <UiProvider themeName={null}>
        <StorageErrorScreen error={launch.error} onRetry={openStorage} />
      </UiProvider>
    );
  }
  const { app } = launch;
  return (
    <AppContext value={app}>
      <AppErrorBoundary app={app}>
        <UiProvider themeName={app.settings.value.theme}>
          <RootNavigator />
        </UiProvider>
      </AppErrorBoundary>
    </AppContext>
  );
});
