const { transformSync, version: esbuildVersion } = require('esbuild');
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { basename, relative } = require('node:path');

// These packages ship Flow, JSX or worklets, which need the Babel preset that Metro uses.
const REACT_NATIVE_PACKAGE_PATTERN =
  /node_modules\/(@?react-native|@?expo|jest-expo|@gorhom|@shopify\/react-native-skia\/src)/;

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
  if (!isDependency(filePath) || source.includes('process.env.EXPO_')) return true;
  return REACT_NATIVE_PACKAGE_PATTERN.test(filePath) && !filePath.includes('/expo-router/build/');
}

function transformWithEsbuild(source, filePath) {
  const { code, map } = transformSync(source, {
    loader: filePath.endsWith('.ts') ? 'ts' : 'js',
    format: 'cjs',
    target: 'node20',
    supported: { 'dynamic-import': false },
    // Where `jest` is defined, Skia calls that CanvasKit lacks return a mock instead of throwing.
    define: filePath.includes('react-native-skia') ? { jest: 'undefined' } : {},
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
