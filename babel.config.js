const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without the version, Babel copies its newer helpers into every module.
      { enableBabelRuntime: babelRuntimeVersion },
    ],
  ],
  plugins: [
    // zod uses `export * as`. The worklets plugin must stay last.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
