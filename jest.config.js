const ESBUILD_TRANSFORMER = '<rootDir>/test/jest/esbuildTransformer.js';
const SCRIPT_PATTERN = '\\.(m?js|tsx?)$';

// These packages ship Flow, JSX or worklets, which need the Babel preset that Metro uses.
const REACT_NATIVE_PACKAGE_PATTERN =
  'node_modules/(@?react-native|@?expo|standard-navigation|@gorhom|@shopify/(?!react-native-skia/lib))';

function createBabelTransformer(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  // Metro compiles `import()` itself, so the preset leaves it in place.
  const plugins = ['@babel/plugin-transform-dynamic-import'];
  return ['babel-jest', { presets: ['expo/internal/babel-preset'], plugins, caller }];
}

const nodeProject = {
  displayName: 'node',
  // Resolves each package to the build that Metro bundles for phones.
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
  testMatch: ['**/*.test.ts'],
  transform: { [SCRIPT_PATTERN]: ESBUILD_TRANSFORMER },
  transformIgnorePatterns: ['/canvaskit-wasm/', '/sql\\.js/'],
  setupFiles: ['<rootDir>/test/jest/setupSkia.js'],
  setupFilesAfterEnv: ['<rootDir>/test/jest/failOnConsole.js'],
};

function createPlatformProject(platform) {
  const babelTransformer = createBabelTransformer(platform);
  return {
    ...nodeProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '^(@shopify/react-native-skia|@gorhom/bottom-sheet)$': '$1/src',
    },
    transform: {
      [`${REACT_NATIVE_PACKAGE_PATTERN}.*${SCRIPT_PATTERN}`]: babelTransformer,
      [`node_modules/.*${SCRIPT_PATTERN}`]: ESBUILD_TRANSFORMER,
      [SCRIPT_PATTERN]: babelTransformer,
      '/assets/.*(?<!\\.json)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', ...nodeProject.setupFiles],
    setupFilesAfterEnv: [
      '<rootDir>/test/jest/setupNativeModules.js',
      ...nodeProject.setupFilesAfterEnv,
    ],
  };
}

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  testTimeout: 120_000,
};
