const path = require('node:path');

const { version } = require('./package.json');
const privacyManifest = require('./plugins/privacyManifest');

const APPLICATION_ID = 'app.starwend';
const BACKGROUND_COLOR = '#030816';
const ICON_BACKGROUND_COLOR = '#0D1A40';
const ACCENT_COLOR = '#D9A84E';

const IOS_WIDGET = {
  name: 'SkyEvents',
  displayName: 'Sky Events',
  description: 'Tonight’s sky event, dark hours and Moon.',
  ios: {
    supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryCircular', 'accessoryRectangular'],
    contentMarginsDisabled: true,
  },
};

const ANDROID_WIDGET_DEFAULTS = {
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // The shortest period that Android allows.
  updatePeriodMillis: 30 * 60 * 1000,
};

const listAndroidWidgets = (getImagePath) => [
  {
    ...ANDROID_WIDGET_DEFAULTS,
    name: 'SkyEventsSmall',
    label: 'Sky Events',
    description: 'Tonight’s sky event or dark hours.',
    minWidth: '110dp',
    targetCellWidth: 2,
    previewImage: getImagePath('widget-small'),
  },
  {
    ...ANDROID_WIDGET_DEFAULTS,
    name: 'SkyEventsMedium',
    label: 'Sky Events and Moon',
    description: 'Tonight’s sky event or dark hours, with the Moon’s phase.',
    minWidth: '250dp',
    targetCellWidth: 4,
    previewImage: getImagePath('widget-medium'),
  },
];

const ANDROID_WIDGET_FONTS = [
  '@expo-google-fonts/playfair-display/600SemiBold/PlayfairDisplay_600SemiBold.ttf',
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
].map((fontModule) => require.resolve(fontModule));

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => {
  // Expo resolves paths against `projectRoot`, which is `dev/` for the development app.
  const getProjectPath = (filePath) => `./${path.relative(projectRoot, path.resolve(__dirname, filePath))}`;
  const getImagePath = (name) => getProjectPath(`assets/images/${name}.png`);

  return {
    name: 'Starwend',
    slug: 'starwend',
    scheme: 'starwend',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    primaryColor: ICON_BACKGROUND_COLOR,
    icon: getImagePath('icon'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: false,
      // iPad multitasking requires every orientation.
      requireFullScreen: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSPhotoLibraryAddUsageDescription:
          'Starwend saves a chart to your photos when you choose Save Image.',
        // A backup has the chart photos, which are useless without their records.
        RCTAsyncStorageExcludeFromBackup: false,
      },
      privacyManifests: privacyManifest,
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: getImagePath('adaptive-icon'),
        monochromeImage: getImagePath('monochrome-icon'),
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
      // Without this permission, Android 12 and later deliver five sensor samples a second.
      permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
      // The template and the libraries declare these for features that the app does not use.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.ACTIVITY_RECOGNITION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'com.google.android.c2dm.permission.RECEIVE',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ],
    },
    plugins: [
      getProjectPath('plugins/withoutPushCapabilities.js'),
      getProjectPath('plugins/withoutTouchHighlights.js'),
      getProjectPath('plugins/withPortraitOnLargeScreens.js'),
      getProjectPath('plugins/withWidgetImageProvider.js'),
      [
        'expo-splash-screen',
        { image: getImagePath('splash-icon'), imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
      ],
      ['expo-status-bar', { style: 'light' }],
      ['expo-navigation-bar', { style: 'light', enforceContrast: false }],
      ['expo-notifications', { icon: getImagePath('notification-icon'), color: ACCENT_COLOR }],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Starwend uses your location to show the sky above you. It stays on your phone.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
        },
      ],
      [
        'expo-sensors',
        { motionPermission: 'Starwend uses motion to turn the sky map as you move your phone.' },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: 'Starwend reads the photo you choose to name its stars.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        'expo-widgets',
        {
          bundleIdentifier: `${APPLICATION_ID}.widgets`,
          groupIdentifier: `group.${APPLICATION_ID}`,
          widgets: [IOS_WIDGET],
        },
      ],
      [
        'react-native-android-widget',
        { fonts: ANDROID_WIDGET_FONTS.map(getProjectPath), widgets: listAndroidWidgets(getImagePath) },
      ],
    ],
  };
};
