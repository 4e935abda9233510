const resolveWithReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWithWorklets = require('react-native-worklets/jest/resolver');

module.exports = (request, options) =>
  resolveWithReactNative(request, {
    ...options,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveWithWorklets(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
