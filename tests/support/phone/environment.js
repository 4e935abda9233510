const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const WEBCHANNEL_TIMEOUT_MS = 45_000;

/** Exposes, as the global `nodeHelpers`, the helpers that need plain Node rather than React Native. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeHelpers = await import('./nodeHelpers.mjs');

    // Firestore's WebChannel leaves a 45 s timer behind when it closes, which would keep Jest alive.
    this.global.setTimeout = (callback, delayMs, ...args) => {
      const timer = setTimeout(callback, delayMs, ...args);
      return delayMs >= WEBCHANNEL_TIMEOUT_MS ? timer.unref() : timer;
    };
  }
};
