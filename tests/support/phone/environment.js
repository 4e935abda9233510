const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Exposes, as the global `nodeHelpers`, the helpers that need plain Node rather than React Native. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeHelpers = await import('./nodeHelpers.mjs');
  }
};
