const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { relative } = require('node:path');
const sucrase = require('sucrase');

const FLOW_PACKAGE_PATTERN = /node_modules\/@?react-native\//;
const MODULE_SYNTAX_PATTERN = /\b(import|export)\b[\s{*('"]/;
const WORKLET_PATTERN = /'worklet'|'react-native-(reanimated|worklets|gesture-handler)'/;
const ANIMATED_HOOK_PATTERN = /useAnimated|useDerivedValue/;

const TOOLCHAIN_VERSIONS = [
  readFileSync(__filename, 'utf8'),
  sucrase.getVersion(),
  require('expo/package.json').version,
  require('react-native-worklets/package.json').version,
];

/** Expo's preset hoists `jest.mock` calls and records the values that worklets capture. */
function needsBabel(source, relativePath) {
  if (source.includes('jest.mock(')) return true;
  if (relativePath.startsWith('src')) return WORKLET_PATTERN.test(source);
  // Other libraries pass dependency arrays to Reanimated's hooks, which replace that record.
  return relativePath.includes('reanimated-color-picker') && ANIMATED_HOOK_PATTERN.test(source);
}

function listSyntaxTransforms(filePath) {
  if (filePath.endsWith('.ts')) return ['typescript'];
  if (filePath.endsWith('.tsx')) return ['typescript', 'jsx'];
  return FLOW_PACKAGE_PATTERN.test(filePath) ? ['flow', 'jsx'] : ['jsx'];
}

/** Sucrase keeps line numbers, so stack traces need no source map. */
function transformWithSucrase(source, filePath) {
  const syntaxTransforms = listSyntaxTransforms(filePath);
  const hasTypes = syntaxTransforms[0] !== 'jsx';
  if (!hasTypes && !MODULE_SYNTAX_PATTERN.test(source)) return { code: source };
  return sucrase.transform(source, {
    transforms: [...syntaxTransforms, 'imports'],
    jsxRuntime: 'automatic',
    production: true,
    // As in Metro, a dependency's class field with no initializer only declares a type.
    disableESTransforms: !(hasTypes && filePath.includes('node_modules')),
    filePath,
  });
}

function inlineConstants(source, filePath, platform) {
  // Where `jest` is defined, Skia calls that CanvasKit lacks return a mock instead of throwing.
  if (filePath.includes('react-native-skia/lib'))
    return source.replace('typeof jest', '"undefined"');
  // `import.meta` is a syntax error in CommonJS.
  if (filePath.includes('/pdfkit/')) return source.replaceAll('import.meta.url', 'undefined');
  return source.replace(/process\.env\.EXPO_OS\b/g, JSON.stringify(platform));
}

/** Babel is many times slower than Sucrase, so it compiles only the files that need it. */
function createTransformer({ platform }) {
  const babelTransformer =
    platform &&
    require('babel-jest').createTransformer({
      presets: [require.resolve('expo/internal/babel-preset')],
      // Metro compiles `import()` itself, so the preset leaves it in place.
      plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
      caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
    });

  return {
    // Jest's default key holds absolute paths, so every checkout would compile React Native again.
    getCacheKey(source, filePath, { config, instrument }) {
      const inputs = [TOOLCHAIN_VERSIONS, relative(config.rootDir, filePath), instrument, source];
      return createHash('sha1').update(inputs.join('\0')).digest('hex');
    },
    process(source, filePath, options) {
      const transformWithBabel = () =>
        babelTransformer.process(source, filePath, { ...options, instrument: false });
      if (platform && needsBabel(source, relative(options.config.rootDir, filePath))) {
        return transformWithBabel();
      }
      try {
        return transformWithSucrase(inlineConstants(source, filePath, platform), filePath);
      } catch (error) {
        // Only Babel parses recent Flow syntax, such as a `component` declaration.
        if (FLOW_PACKAGE_PATTERN.test(filePath)) return transformWithBabel();
        throw error;
      }
    },
  };
}

module.exports = { createTransformer };
