const resolveReactNative = require('@react-native/jest-preset/jest/resolver.js');
const resolveWorklets = require('react-native-worklets/jest/resolver.js');

const preferReactNativeEntry = (packageJson) => ({
  ...packageJson,
  main: packageJson['react-native'] ?? packageJson.main,
});

// Jest takes one resolver, and both React Native and worklets need their own.
module.exports = (request, options) =>
  resolveReactNative(request, {
    ...options,
    // Like Metro, load gesture-handler and its subpaths from source: its builds have no worklets.
    packageFilter: request.startsWith('react-native-gesture-handler')
      ? preferReactNativeEntry
      : options.packageFilter,
    defaultResolver: (path, pathOptions) =>
      resolveWorklets(path, { ...pathOptions, defaultResolver: options.defaultResolver }),
  });
