// The package's root module imports React Native. This entry has only types and enums, so modules
// that receive the Skia API as a parameter also run in plain Node.
export * from '@shopify/react-native-skia/lib/module/skia/types';
