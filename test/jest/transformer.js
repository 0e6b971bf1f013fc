const { transformSync, version: esbuildVersion } = require('esbuild');
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { basename, relative } = require('node:path');

const FLOW_PACKAGE_PATTERN = /node_modules\/(@?react-native|jest-expo)\//;
const ANIMATION_PACKAGE_PATTERN =
  /node_modules\/(@gorhom|reanimated-|react-native-(reanimated|worklets|gesture))/;
const WORKLET_PATTERN = /['"]worklet['"]|(useAnimated\w+|useDerivedValue|OnUI)[(<]/;
// The preset inlines these variables and hoists these calls.
const PRESET_FEATURE_PATTERN = /process\.env\.EXPO_|jest\.mock\(|@flow/;

const TOOLCHAIN_VERSIONS = [
  readFileSync(__filename, 'utf8'),
  esbuildVersion,
  require('expo/package.json').version,
  require('react-native-worklets/package.json').version,
];

function isDependency(filePath) {
  return filePath.includes('node_modules');
}

function needsBabel(source, filePath) {
  return (
    !isDependency(filePath) ||
    FLOW_PACKAGE_PATTERN.test(filePath) ||
    PRESET_FEATURE_PATTERN.test(source) ||
    (ANIMATION_PACKAGE_PATTERN.test(filePath) && WORKLET_PATTERN.test(source))
  );
}

function transformWithEsbuild(source, filePath) {
  const { code, map } = transformSync(source, {
    loader: /\.(tsx?)$/.exec(filePath)?.[1] ?? 'jsx',
    jsx: 'automatic',
    // As in Metro, a dependency's class field with no initializer only declares a type.
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: !isDependency(filePath) } },
    format: 'cjs',
    target: 'node20',
    supported: { 'dynamic-import': false },
    // Where `jest` is defined, Skia calls that CanvasKit lacks return a mock instead of throwing.
    define: filePath.includes('react-native-skia/lib') ? { jest: 'undefined' } : {},
    ...(!isDependency(filePath) && { sourcefile: basename(filePath), sourcemap: true }),
  });
  return { code, map: map || undefined };
}

/** Uses esbuild, which is far faster than Babel, except for the React Native code of `platform`. */
function createTransformer({ platform }) {
  const babelTransformer =
    platform &&
    require('babel-jest').createTransformer({
      presets: [require.resolve('expo/internal/babel-preset')],
      // Metro compiles `import()` itself, so the preset leaves it in place.
      plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
      caller: { name: 'metro', bundler: 'metro', platform },
    });

  return {
    // Jest's default key holds absolute paths, so every checkout would compile React Native again.
    getCacheKey(source, filePath, { config, instrument }) {
      const inputs = [TOOLCHAIN_VERSIONS, relative(config.rootDir, filePath), instrument, source];
      return createHash('sha1').update(inputs.join('\0')).digest('hex');
    },
    process(source, filePath, options) {
      return babelTransformer && needsBabel(source, filePath)
        ? babelTransformer.process(source, filePath, { ...options, instrument: false })
        : transformWithEsbuild(source, filePath);
    },
  };
}

module.exports = { createTransformer };
