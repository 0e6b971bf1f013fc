import { execFileSync } from 'node:child_process';

/** Returns the native files that a build of `variant` would generate. */
function introspectConfig(variant) {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1' }, encoding: 'utf8' },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  return { manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

function getPermissionNames(manifest, { isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

const { manifest, infoPlist } = introspectConfig('production');

describe('release Android manifest', () => {
  test('requests only the permissions that the app uses', () => {
    expect(getPermissionNames(manifest, { isRemoved: false })).toEqual([
      'CAMERA',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('removes the INTERNET permission that libraries declare', () => {
    expect(getPermissionNames(manifest, { isRemoved: true })).toContain('INTERNET');
  });

  test('requests storage permissions only before Android 13', () => {
    const maxSdkVersions = manifest['uses-permission']
      .filter(({ $ }) => $['android:name'].endsWith('_EXTERNAL_STORAGE'))
      .map(({ $ }) => $['android:maxSdkVersion']);

    expect(maxSdkVersions).toEqual(['32', '32']);
  });

  test('does not require a camera', () => {
    expect(manifest['uses-feature']).toContainEqual({
      $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
    });
  });

  test('disables cloud backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('keeps the layout left to right in every system language', () => {
    expect(manifest.application[0].$['android:supportsRtl']).toBe('false');
  });

  test('requests the large Java heap that reading a large file needs', () => {
    expect(manifest.application[0].$['android:largeHeap']).toBe('true');
  });

  test('opens content URIs of an unknown file type', () => {
    const intentFilters = manifest.application[0].activity[0]['intent-filter'];

    expect(intentFilters.flatMap(({ data = [] }) => data)).toContainEqual({
      $: { 'android:scheme': 'content', 'android:mimeType': 'application/octet-stream' },
    });
  });
});

test('the development Android manifest keeps INTERNET for Metro', () => {
  const development = introspectConfig('development');

  expect(getPermissionNames(development.manifest, { isRemoved: false })).toContain('INTERNET');
});

test('turns off the Reanimated feature that resets an open sheet after a stall', () => {
  const { staticFeatureFlags } = require('../package.json').reanimated;

  expect(staticFeatureFlags.FORCE_REACT_RENDER_FOR_SETTLED_ANIMATIONS).toBe(false);
});

describe('release Info.plist', () => {
  test.each([
    ['NSCameraUsageDescription', /^Take a photo/],
    ['NSPhotoLibraryUsageDescription', /^Choose a photo/],
    ['NSPhotoLibraryAddUsageDescription', /^Save the images/],
  ])("has the app's own text for %s", (key, expected) => {
    expect(infoPlist[key]).toMatch(expected);
  });

  test('does not ask for the microphone', () => {
    expect(infoPlist.NSMicrophoneUsageDescription).toBeUndefined();
  });

  test('keeps the settings, brand kit and entitlement in device backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('opens the type that it declares for the .design extension', () => {
    const [declaration] = infoPlist.UTExportedTypeDeclarations;

    expect(declaration.UTTypeTagSpecification['public.filename-extension']).toEqual(['design']);
    expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([
      declaration.UTTypeIdentifier,
    ]);
  });

  test('supports split view on iPad, which needs every orientation', () => {
    expect(infoPlist.UIRequiresFullScreen).toBe(false);
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });
});
