const { version } = require('./package.json');

const APPLICATION_ID = 'app.starwend';
const BACKGROUND_COLOR = '#030816';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Starwend',
  slug: 'starwend',
  scheme: 'starwend',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    // Without this permission, Android 12 and later deliver five sensor samples a second.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: ['android.permission.ACTIVITY_RECOGNITION'],
  },
  plugins: [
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
  ],
};
