const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

/** Metro loads the sheet's source; its CommonJS build has broken worklets. */
function selectSheetSource(packageJson) {
  return packageJson.name === '@gorhom/bottom-sheet'
    ? { ...packageJson, main: packageJson['react-native'] }
    : packageJson;
}

module.exports = (request, options) =>
  resolveForReanimated(request, {
    ...options,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveForReactNative(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
        packageFilter: selectSheetSource,
      }),
  });
