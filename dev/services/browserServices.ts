import { Skia } from '@shopify/react-native-skia';

import { createAssetLoader } from '../../src/device/assetLoader';
import { appState, clock, generateId } from '../../src/device/system';
import { type Services } from '../../src/services/services';
import { isSimulated, simulation, waitWhileSimulated } from '../simulations/conditions';
import { codec } from './codec';
import { fileSystem } from './fileSystem';
import { mediaLibrary, printer, share } from './outputs';
import { filePicker, imageConverter, imagePicker } from './pickers';
import { keyValueStore, openDatabase } from './storage';

export const browserServices: Services = {
  skia: Skia,
  openDatabase,
  keyValueStore,
  fileSystem,
  filePicker,
  imagePicker,
  imageConverter,
  mediaLibrary,
  share,
  printer,
  appState,
  clock: {
    ...clock,
    startTimer: (callback, delayMs) =>
      clock.startTimer(() => void waitWhileSimulated('timersStalled').then(callback), delayMs),
  },
  generateId,
  codec,
  assetLoader: createAssetLoader(async (uri) => (await fetch(uri)).bytes()),
  uncaughtErrors: {
    addListener(listener) {
      const handleEvent = ({ error }: ErrorEvent) => error && listener(error);
      window.addEventListener('error', handleEvent);
      return () => window.removeEventListener('error', handleEvent);
    },
  },
  haptics: { playFeedback: (event) => console.debug(`haptic feedback: ${event}`) },
  systemSettings: {
    // Acts as a user who grants every permission and returns to the app.
    async openAppSettings() {
      for (const condition of simulation) {
        if (condition.endsWith('Denied')) simulation.delete(condition);
      }
    },
  },
  purchases: {
    isPaidTierAvailable: isSimulated('paidTier'),
    hasProPurchase: async () => isSimulated('pro'),
  },
};
