const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** React Native's test environment plus CanvasKit, on which Skia's Jest setup draws real pixels. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const canvasKit = await initializeCanvasKit();
    // CanvasKit requires `colors instanceof Array`, which is false for an array from Jest's sandbox.
    const { MakeRadialGradient } = canvasKit.Shader;
    canvasKit.Shader.MakeRadialGradient = (center, radius, colors, ...options) =>
      MakeRadialGradient(center, radius, [...colors], ...options);
    this.global.CanvasKit = canvasKit;
  }
};
