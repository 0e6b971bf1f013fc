const TRANSFORMER = '<rootDir>/test/jest/transformer.js';
const SCRIPT_PATTERN = '\\.(m?js|tsx?)$';

// A global lookup in Jest's sandbox calls into C++. Jest passes these to each module as arguments.
const FREQUENT_GLOBALS = [
  'Array',
  'Error',
  'Float32Array',
  'Infinity',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Reflect',
  'Set',
  'String',
  'Uint8Array',
  'WeakMap',
];

const nodeProject = {
  // The id names the transform cache. By default it is a hash of the checkout's path.
  id: 'poster-flyer-design-node',
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  // Resolves each package to the build that Metro bundles for phones.
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
  transform: { [SCRIPT_PATTERN]: [TRANSFORMER, {}] },
  sandboxInjectedGlobals: FREQUENT_GLOBALS,
  transformIgnorePatterns: ['/canvaskit-wasm/', '/sql\\.js/'],
  clearMocks: true,
  restoreMocks: true,
  setupFiles: ['<rootDir>/test/jest/setupSkia.js'],
  setupFilesAfterEnv: ['<rootDir>/test/jest/failOnConsole.js'],
};

function createPlatformProject(platform) {
  return {
    ...nodeProject,
    id: `poster-flyer-design-${platform}`,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '^(@shopify/react-native-skia|@gorhom/bottom-sheet)$': '$1/src',
      '^reanimated-color-picker$': 'reanimated-color-picker/lib/src',
      '^lucide-react-native/icons/': '<rootDir>/test/jest/iconStub.js',
    },
    transform: { [SCRIPT_PATTERN]: [TRANSFORMER, { platform }] },
    setupFiles: ['react-native-gesture-handler/jestSetup', ...nodeProject.setupFiles],
    setupFilesAfterEnv: [
      '<rootDir>/test/jest/setupNativeModules.js',
      ...nodeProject.setupFilesAfterEnv,
    ],
  };
}

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  filter: '<rootDir>/test/jest/filterTestFiles.js',
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  // Restarts a worker after a combined file, which leaves over 1 GB allocated.
  workerIdleMemoryLimit: '200MB',
  // With a cold cache, the first screen test also compiles React Native.
  testTimeout: 180_000,
};
