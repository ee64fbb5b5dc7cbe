const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps Node's networking globals, which Expo's preset replaces with mocks, for setUpJest.ts to restore. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = {
      fetch,
      Headers,
      Request,
      Response,
      URL,
      URLSearchParams,
      TextDecoder,
      structuredClone,
    };
  }
};
