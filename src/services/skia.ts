// The package's root module imports React Native. This entry has only types and enums, so modules
// that receive the Skia API as a parameter also run in plain Node.
import { type Skia as SkiaApi } from '@shopify/react-native-skia/lib/module/skia/types';

export * from '@shopify/react-native-skia/lib/module/skia/types';

/** `Recorder` is internal to the package, and the two entries declare it incompatibly. */
export type Skia = Omit<SkiaApi, 'Recorder'>;
