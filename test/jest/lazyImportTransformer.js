const {createTransformer} = require('babel-jest');

// Each import is loaded on its first use, so that a test loads only the components that it renders.
module.exports = createTransformer({
  configFile: false,
  presets: [['babel-preset-expo', {lazyImports: () => true}]],
  caller: {engine: 'hermes'},
});
