import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { MS_PER_SECOND } from '@/core/time/intervals';
import type { LocationProvider, LocationResult } from '@/services/location';

import { logError } from './errorLog';

const BALANCED_TIMEOUT_MS = 5 * MS_PER_SECOND;
const SATELLITE_TIMEOUT_MS = 10 * MS_PER_SECOND;

/** Returns null after an error or `timeoutMs`. The library's request has no timeout and cannot be cancelled. */
function requestFix(accuracy: Accuracy, timeoutMs: number): Promise<LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: false })
      .then(resolve, (error) => {
        logError(`Requesting a fix with accuracy ${accuracy}`, error);
        resolve(null);
      })
      .finally(() => clearTimeout(timer));
  });
}

/** Balanced accuracy may rely on the network alone, so a phone without signal needs the second request. */
async function requestCurrentFix(): Promise<LocationObject | null> {
  const balancedFix = await requestFix(Accuracy.Balanced, BALANCED_TIMEOUT_MS);
  return balancedFix ?? requestFix(Accuracy.High, SATELLITE_TIMEOUT_MS);
}

async function readLocation(getFix: () => Promise<LocationObject | null>): Promise<LocationResult> {
  if (!(await hasServicesEnabledAsync())) return { status: 'disabled' };
  if (!(await getForegroundPermissionsAsync()).granted) return { status: 'denied' };

  const fix = await getFix();
  if (!fix) return { status: 'noFix' };
  return {
    status: 'located',
    observer: { latitudeDeg: fix.coords.latitude, longitudeDeg: fix.coords.longitude },
  };
}

export const deviceLocation: LocationProvider = {
  async requestPermission() {
    await requestForegroundPermissionsAsync();
  },
  getLastKnownLocation: () => readLocation(getLastKnownPositionAsync),
  getCurrentLocation: () => readLocation(requestCurrentFix),
};
