import { type ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const APP_ID = 'com.posterflyerdesign.app';
const DESIGN_TYPE_ID = `${APP_ID}.design`;
const DESIGN_TYPE_NAME = 'Design file';

// A development build loads its JavaScript from Metro. No other build can reach a network.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APP_ID,
  supportsTablet: true,
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    NSCameraUsageDescription: 'Take a photo to add to your design or to trace into shapes.',
    NSPhotoLibraryUsageDescription: 'Choose a photo to add to your design or to trace into shapes.',
    NSPhotoLibraryAddUsageDescription: 'Save the images that you export to your photos.',
    // By default a restored device gets the designs but not the brand kit or the entitlement.
    RCTAsyncStorageExcludeFromBackup: false,
    // The app then receives a copy, which it can read without a security-scoped URL.
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: DESIGN_TYPE_NAME,
        CFBundleTypeRole: 'Editor',
        LSHandlerRank: 'Owner',
        LSItemContentTypes: [DESIGN_TYPE_ID],
      },
    ],
    UTExportedTypeDeclarations: [
      {
        UTTypeIdentifier: DESIGN_TYPE_ID,
        UTTypeDescription: DESIGN_TYPE_NAME,
        UTTypeConformsTo: ['public.data', 'public.content'],
        UTTypeTagSpecification: { 'public.filename-extension': ['design'] },
      },
    ],
  },
};

const android: ExpoConfig['android'] = {
  package: APP_ID,
  // Automatic backup would upload the user's designs.
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/icon/adaptive-foreground.png',
    backgroundImage: './assets/icon/adaptive-background.png',
    monochromeImage: './assets/icon/adaptive-monochrome.png',
  },
  permissions: ['android.permission.CAMERA'],
  blockedPermissions: [
    ...(isDevelopmentBuild ? [] : ['android.permission.INTERNET']),
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.READ_MEDIA_AUDIO',
    'android.permission.READ_MEDIA_IMAGES',
    'android.permission.READ_MEDIA_VIDEO',
    'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  ],
  // A content URI rarely holds the file name, and providers give `.design` this generic type.
  intentFilters: [
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      data: [{ scheme: 'content', mimeType: 'application/octet-stream' }],
    },
  ],
};

/** The CAMERA permission implies these features, which would exclude tablets with no camera. */
const withOptionalCamera: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    manifestConfig.modResults.manifest['uses-feature'] = [
      'android.hardware.camera',
      'android.hardware.camera.autofocus',
    ].map((name) => ({ $: { 'android:name': name, 'android:required': 'false' } }));
    return manifestConfig;
  });

const withApplicationAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$, {
      // The interface is in English. A right-to-left system language would swap `left` and `right`
      // in styles but not in touches, which reverses sliders and misplaces menus.
      'android:supportsRtl': 'false',
      // Files of up to 200 MB are read through the Java heap.
      'android:largeHeap': 'true',
    });
    return manifestConfig;
  });

const appConfig: ExpoConfig = {
  name: 'Poster Flyer Design',
  slug: 'poster-flyer-design',
  scheme: 'posterflyerdesign',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon/icon.png',
  ios,
  android,
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-media-library', { granularPermissions: [] }],
    [
      'expo-splash-screen',
      {
        image: './assets/icon/splash.png',
        imageWidth: 200,
        backgroundColor: '#F7F7F9',
        dark: { image: './assets/icon/splash.png', backgroundColor: '#111114' },
      },
    ],
  ],
};

export default withApplicationAttributes(withOptionalCamera(appConfig));
