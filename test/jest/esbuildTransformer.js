const { transformSync } = require('esbuild');

/** Compiles TypeScript and ES modules to CommonJS, far faster than Babel does. */
module.exports = {
  process(source, filePath) {
    const isDependency = filePath.includes('node_modules');
    const { code, map } = transformSync(source, {
      loader: filePath.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcefile: filePath,
      sourcemap: !isDependency,
      // Where `jest` is defined, Skia calls that CanvasKit lacks return a mock instead of throwing.
      define: filePath.includes('react-native-skia') ? { jest: 'undefined' } : {},
    });
    return { code, map: map || undefined };
  },
};
