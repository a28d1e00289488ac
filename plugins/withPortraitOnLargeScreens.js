const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PROPERTY_NAME = 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY';

/**
 * Android 16 otherwise ignores the portrait lock on tablets and unfolded phones, where a rotated screen would no
 * longer match the sensors' axes.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withPortraitOnLargeScreens(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    activity.property = [{ $: { 'android:name': PROPERTY_NAME, 'android:value': 'true' } }];
    return manifestConfig;
  });
};
