const fs = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const SOURCE_FILE_NAME = 'WidgetImageProvider.java';
const SOURCE_DIRECTORY = 'app/src/main/java/app/starwend/widget';

const PROVIDERS = [
  { 'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider', 'tools:node': 'remove' },
  {
    'android:name': 'app.starwend.widget.WidgetImageProvider',
    'android:authorities': '${applicationId}.rnwidget.imageprovider',
    'android:exported': 'true',
  },
];

function copyProviderSource(config) {
  const outputPath = path.join(config.modRequest.platformProjectRoot, SOURCE_DIRECTORY, SOURCE_FILE_NAME);
  fs.cpSync(path.join(__dirname, SOURCE_FILE_NAME), outputPath);
  return config;
}

function declareProviders(config) {
  const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const names = PROVIDERS.map((attributes) => attributes['android:name']);
  const otherProviders = (application.provider ?? []).filter(({ $ }) => !names.includes($['android:name']));
  application.provider = [...otherProviders, ...PROVIDERS.map((attributes) => ({ $: attributes }))];
  return config;
}

/**
 * Replaces the image provider of react-native-android-widget, which any app can read, with a subclass that checks
 * its caller. It must stay exported, because the launcher is another app.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withWidgetImageProvider(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', copyProviderSource]), declareProviders);
};
