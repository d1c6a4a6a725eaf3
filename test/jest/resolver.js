const resolveReactNative = require('@react-native/jest-preset/jest/resolver.js');
const resolveWorklets = require('react-native-worklets/jest/resolver.js');

/** Selects gesture-handler's `react-native` entry, which Metro uses and its Jest setup mocks. */
function selectEntryPoint(packageJson) {
  return packageJson.name === 'react-native-gesture-handler'
    ? { ...packageJson, main: packageJson['react-native'] }
    : packageJson;
}

// Jest takes one resolver, and both React Native and worklets need their own.
module.exports = (request, options) =>
  resolveReactNative(request, {
    ...options,
    packageFilter: selectEntryPoint,
    defaultResolver: (path, pathOptions) =>
      resolveWorklets(path, { ...pathOptions, defaultResolver: options.defaultResolver }),
  });
