const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const MIN_UNREFERENCED_DELAY_MS = 5_000;

/** Exposes, as the global `nodeHelpers`, the helpers that need plain Node rather than React Native. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeHelpers = await import('./nodeHelpers.mjs');

    // The Firebase SDK leaves request timeouts running after it closes, which would keep Jest alive.
    this.global.setTimeout = (callback, delayMs, ...args) => {
      const timer = setTimeout(callback, delayMs, ...args);
      return delayMs >= MIN_UNREFERENCED_DELAY_MS ? timer.unref() : timer;
    };
  }
};
