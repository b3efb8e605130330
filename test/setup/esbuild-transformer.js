const { transformSync } = require('esbuild');

/** Compiles logic tests, which need none of Babel's React Native transforms, many times faster. */
module.exports = {
  process(source, filePath) {
    return transformSync(source, {
      loader: filePath.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcefile: filePath,
      sourcemap: true,
    });
  },
};
