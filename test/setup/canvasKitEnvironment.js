const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initialiseCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** Provides the global that Skia's Jest set-up reads, so that tests run real Skia calls. */
module.exports = class CanvasKitEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initialiseCanvasKit();
  }
};
