import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { type Services } from '../../../services/services';
import { useApp } from '../../../ui/contexts/AppContext';
import { type CanvasFonts } from './drawing/painter';

const FONT_ASSET_PATH = 'node_modules/@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
const RULER_FONT_SIZE = 8.5;
const LABEL_FONT_SIZE = 12;

/** Every canvas shares one pair of fonts, which lives as long as the app. */
let loadedFonts: CanvasFonts | null = null;

/** Returns the fonts of the rulers and badges, which are null until they have loaded. */
export function useCanvasFonts(): SharedValue<CanvasFonts | null> {
  const { services } = useApp();
  const fonts = useSharedValue(loadedFonts);
  useEffect(() => {
    if (loadedFonts) return;
    // The canvas works without labels, and the next canvas tries again.
    loadFonts(services).then(
      (result) => fonts.set(result),
      () => fonts.set(null),
    );
  }, [services, fonts]);
  return fonts;
}

async function loadFonts({ skia, assetLoader }: Services): Promise<CanvasFonts> {
  const bytes = await assetLoader.loadAsset(FONT_ASSET_PATH);
  const data = skia.Data.fromBytes(bytes);
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data);
  data.dispose();
  if (!typeface) throw new Error(`${FONT_ASSET_PATH} is not a readable font`);
  loadedFonts = {
    ruler: skia.Font(typeface, RULER_FONT_SIZE),
    label: skia.Font(typeface, LABEL_FONT_SIZE),
  };
  // Otherwise each advance is rounded to a whole px, which spaces small digits unevenly.
  for (const font of Object.values(loadedFonts)) font.setLinearMetrics(true);
  return loadedFonts;
}
