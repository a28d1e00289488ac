import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBackendClient } from '@/services/backend/client';
import type { Services } from '@/services/services';

import { readBundledAsset } from './assetBytes';
import { getBundledAsset, loadFonts } from './assets';
import { createAttitudeSensor } from './attitude';
import { deviceClock } from './clock';
import { deviceInfo } from './deviceInfo';
import { deviceDisplay } from './display';
import { logError } from './errorLog';
import { deviceHaptics } from './haptics';
import { deviceIdentifiers } from './identifiers';
import { deviceLifecycle } from './lifecycle';
import { deviceLinks } from './links';
import { deviceLocation } from './location';
import { deviceNetwork } from './network';
import { createDeviceNotifier } from './notifier';
import { devicePhotoDecoder } from './photoDecoder';
import { devicePhotoFiles } from './photoFiles';
import { createFilePhotoPart } from './photoPart';
import { devicePhotoPicker } from './photoPicker';
import { deviceScreenReader } from './screenReader';
import { deviceSharing } from './sharing';

/** Returns the services that need no custom native code, and therefore also run in Expo Go. */
export function createDeviceServices(backendUrl: string): Omit<Services, 'billing' | 'widgets'> {
  return {
    attitude: createAttitudeSensor(),
    backend: createBackendClient(backendUrl, createFilePhotoPart),
    clock: deviceClock,
    deviceInfo,
    display: deviceDisplay,
    haptics: deviceHaptics,
    identifiers: deviceIdentifiers,
    lifecycle: deviceLifecycle,
    links: deviceLinks,
    loadFonts,
    location: deviceLocation,
    logError,
    network: deviceNetwork,
    notifier: createDeviceNotifier(),
    photoDecoder: devicePhotoDecoder,
    photoFiles: devicePhotoFiles,
    photoPicker: devicePhotoPicker,
    readAssetBytes: async (assetPath) => readBundledAsset(getBundledAsset(assetPath)),
    screenReader: deviceScreenReader,
    sharing: deviceSharing,
    storage: AsyncStorage,
  };
}
