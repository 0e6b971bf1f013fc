import { Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';

import { type Purchases, type Services } from '../services/services';
import { createAssetLoader } from './assetLoader';
import { codec } from './storage/codec';
import { openDatabase } from './storage/database';
import { filePicker } from './input/filePicker';
import { fileSystem } from './storage/fileSystem';
import { haptics } from './haptics';
import { imageConverter } from './input/imageConverter';
import { imagePicker } from './input/imagePicker';
import { keyValueStore } from './storage/keyValueStore';
import { mediaLibrary } from './output/mediaLibrary';
import { printer } from './output/printer';
import { share } from './output/share';
import { appState, clock, generateId, systemSettings, uncaughtErrors } from './system';

/** This release sells nothing. */
const purchases: Purchases = { isPaidTierAvailable: false, hasProPurchase: async () => false };

export const deviceServices: Services = {
  skia: Skia,
  appState,
  assetLoader: createAssetLoader((uri) => new File(uri).bytes()),
  clock,
  codec,
  filePicker,
  fileSystem,
  generateId,
  haptics,
  imageConverter,
  imagePicker,
  keyValueStore,
  mediaLibrary,
  openDatabase,
  printer,
  purchases,
  share,
  systemSettings,
  uncaughtErrors,
};
