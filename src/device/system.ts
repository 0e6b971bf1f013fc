import { getRandomValues } from 'expo-crypto';
import { Linking, AppState as NativeAppState } from 'react-native';
import { v4 as createUuid } from 'uuid';

import {
  type AppState,
  type Clock,
  type SystemSettings,
  type UncaughtErrors,
} from '../services/services';

const UUID_BYTE_COUNT = 16;

export const appState: AppState = {
  addBackgroundListener(listener) {
    // iOS reports only `inactive` before the user quits the app from the app switcher.
    const subscription = NativeAppState.addEventListener('change', (state) => {
      if (state !== 'active') listener();
    });
    return () => subscription.remove();
  },
};

export const uncaughtErrors: UncaughtErrors = {
  addListener(listener) {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
      if (isFatal) listener(error);
      // Reported as fatal, the error would end the process before the open design is saved.
      defaultHandler(error, false);
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  },
};

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
};

export const clock: Clock = {
  getNow: () => new Date(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

/** Hermes has no `crypto.getRandomValues`, so the random bytes are passed in. */
export function generateId(): string {
  return createUuid({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}
