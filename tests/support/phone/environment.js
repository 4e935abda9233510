const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Exposes, as the global `nodeHelpers`, the helpers that need plain Node rather than React Native. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  timerIds = [];

  async setup() {
    await super.setup();
    this.global.nodeHelpers = await import('./nodeHelpers.mjs');
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timerIds.push(Number(timer));
      return timer;
    };
  }

  /** The Firebase SDK leaves timeouts running after it closes, which would keep Jest alive. */
  async teardown() {
    this.timerIds.forEach(clearTimeout);
    await super.teardown();
  }
};
