import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setStatusBarHidden } from 'expo-status-bar';
import { Platform } from 'react-native';

import type { Display } from '@/services/display';

import { logError } from './errorLog';

const KEEP_AWAKE_TAG = 'sky';

export const deviceDisplay: Display = {
  setKeepAwake(isKeptAwake) {
    const update = isKeptAwake ? activateKeepAwakeAsync : deactivateKeepAwake;
    update(KEEP_AWAKE_TAG).catch((error) => logError(`Setting keep-awake to ${isKeptAwake}`, error));
  },

  setSystemBarsHidden(areHidden) {
    setStatusBarHidden(areHidden);
    if (Platform.OS === 'android') NavigationBar.setHidden(areHidden);
  },

  hideSplashScreen: hide,
};

/** Keeps the splash screen on display until `hideSplashScreen`. */
export function keepSplashScreenVisible(): void {
  preventAutoHideAsync().catch((error) => logError('Keeping the splash screen visible', error));
}
