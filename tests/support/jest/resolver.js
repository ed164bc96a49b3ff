const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

/**
 * Firestore's browser build uses long polling, as on a phone. Its Node build
 * uses gRPC, on which the emulator sometimes sends a listener a corrupt frame.
 */
const LONG_POLLING_CONDITIONS = ['browser', 'require'];

/** Metro loads the sheet's source; its CommonJS build has broken worklets. */
function selectSheetSource(packageJson) {
  return packageJson.name === '@gorhom/bottom-sheet'
    ? { ...packageJson, main: packageJson['react-native'] }
    : packageJson;
}

module.exports = (request, options) =>
  resolveForReanimated(request, {
    ...options,
    conditions:
      request === '@firebase/firestore'
        ? LONG_POLLING_CONDITIONS
        : options.conditions,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveForReactNative(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
        packageFilter: selectSheetSource,
      }),
  });
