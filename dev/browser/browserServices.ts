import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBackendClient } from '@/services/backend/client';
import { getBundledAsset, loadFonts } from '@/services/device/assets';
import { deviceClock } from '@/services/device/clock';
import { deviceInfo } from '@/services/device/deviceInfo';
import { logError } from '@/services/device/errorLog';
import { deviceIdentifiers } from '@/services/device/identifiers';
import { deviceLifecycle } from '@/services/device/lifecycle';
import { deviceLocation } from '@/services/device/location';
import type { FormatPreferences } from '@/services/deviceInfo';
import type { Links } from '@/services/links';
import type { BaseServices } from '@dev/simulation';
import { createMemoryNotifier } from '@dev/standIns/memoryNotifier';
import { createRecordingWidgets } from '@dev/standIns/recordingWidgets';
import { createSimulatedNetwork } from '@dev/standIns/simulatedNetwork';

import { browserPhotoServices } from './browserPhotoServices';
import { createKeyboardSensor } from './keyboardSensor';

const ignoreCall = () => {};

const browserLinks: Links = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  openSystemSettings: async () => {},
  getLaunchUrl: async () => new URLSearchParams(window.location.search).get('launchUrl'),
  subscribeToUrls: () => ignoreCall,
};

function getFormatPreferences(): FormatPreferences {
  const { hour12 } = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions();
  return {
    ...deviceInfo.getFormatPreferences(),
    uses24HourClock: !hour12,
    usesMiles: ['en-US', 'en-GB'].includes(navigator.language),
  };
}

async function fetchBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return response.blob();
}

async function fetchAssetBytes(assetPath: string): Promise<Uint8Array> {
  const blob = await fetchBlob(getBundledAsset(assetPath).uri);
  return new Uint8Array(await blob.arrayBuffer());
}

/** Returns the device adapters that run in a browser, and stand-ins for the others. */
export function createBrowserServices(backendUrl: string): BaseServices {
  return {
    ...browserPhotoServices,
    attitude: createKeyboardSensor(),
    backend: createBackendClient(backendUrl, fetchBlob),
    clock: deviceClock,
    deviceInfo: { details: { ...deviceInfo.details, platform: 'other' }, getFormatPreferences },
    display: { setKeepAwake: ignoreCall, setSystemBarsHidden: ignoreCall, hideSplashScreen: ignoreCall },
    haptics: { playHaptic: ignoreCall },
    identifiers: deviceIdentifiers,
    lifecycle: deviceLifecycle,
    links: browserLinks,
    loadFonts,
    location: deviceLocation,
    logError,
    network: createSimulatedNetwork(),
    notifier: createMemoryNotifier(),
    readAssetBytes: fetchAssetBytes,
    screenReader: { focusView: ignoreCall },
    storage: AsyncStorage,
    widgets: createRecordingWidgets(),
  };
}
