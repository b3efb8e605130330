const { inlinePdfjsData } = require('./plugins/inline-pdfjs-data');

module.exports = {
  presets: ['babel-preset-expo'],
  // Paper's plugin leaves the components that the app does not use out of the bundle.
  plugins: ['react-native-paper/babel', inlinePdfjsData],
  // Metro resolves `import()` itself. Jest needs it compiled to `require`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
