import { Asset } from 'expo-asset';

import { type AssetLoader } from '../services/services';
import { BUNDLED_ASSETS } from './bundledAssets';

export function createAssetLoader(readUri: (uri: string) => Promise<Uint8Array>): AssetLoader {
  return {
    async loadAsset(assetPath) {
      const assetModule = BUNDLED_ASSETS[assetPath];
      if (assetModule === undefined) throw new RangeError(`assetPath ${assetPath} is not bundled`);
      // In a release build this uses no network: Android copies the file out of the APK.
      const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
      if (localUri === null) throw new Error(`asset ${assetPath} has no local URI`);
      return readUri(localUri);
    },
  };
}
