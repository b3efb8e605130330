const { inlinePdfjsData } = require('./plugins/inline-pdfjs-data');

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [inlinePdfjsData],
  // Metro resolves `import()` itself. Jest needs it compiled to `require`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
