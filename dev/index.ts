import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { Asset } from 'expo-asset';

async function startPreview(): Promise<void> {
  const canvasKitAsset = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm'));
  await LoadSkiaWeb({ locateFile: () => canvasKitAsset.uri });
  // Skia's root module reads CanvasKit when it is evaluated, so the app loads only now.
  require('./registerPreview');
}

void startPreview();
