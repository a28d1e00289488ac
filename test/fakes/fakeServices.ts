import { createHash, randomUUID } from 'node:crypto';

import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform } from 'react-native';

import type { FormatPreferences } from '@/services/deviceInfo';
import type { Services } from '@/services/services';
import { createFakeBilling } from '@dev/billing/fakeBilling';
import { createAdjustableClock, createFixedClock } from '@dev/standIns/adjustableClock';
import { createEmitter } from '@dev/standIns/emitter';
import { createRecordingWidgets } from '@dev/standIns/recordingWidgets';
import { createSimulatedLocation } from '@dev/standIns/simulatedLocation';
import { createSimulatedNetwork } from '@dev/standIns/simulatedNetwork';
import { readAssetFile } from '@scripts/support/assetFiles';

import { createFakeAttitudeSensor } from './fakeAttitudeSensor';
import { createFakeBackend } from './fakeBackend';
import { createFakeNotifier } from './fakeNotifier';
import { createFakePhotoServices } from './fakePhotoServices';
import { createFakeStorage } from './fakeStorage';

/** A dark January evening in London. */
export const DEFAULT_TIME_MS = Date.parse('2027-01-08T21:00:00Z');

function createFakeLifecycle() {
  const changes = createEmitter<boolean>();
  return { subscribeToForeground: changes.subscribe, setInForeground: changes.emit };
}

function createFakeLinks() {
  const urls = createEmitter<string>();
  return {
    openUrl: jest.fn(async (url: string) => {}),
    openSystemSettings: jest.fn(async () => {}),
    getLaunchUrl: jest.fn(async (): Promise<string | null> => null),
    subscribeToUrls: urls.subscribe,
    receiveUrl: urls.emit,
  };
}

/** Returns in-memory services with the controls and spies that tests need. Assets are the real files. */
export function createFakeServices() {
  return {
    ...createFakePhotoServices(),
    attitude: createFakeAttitudeSensor(),
    backend: createFakeBackend(),
    billing: createFakeBilling(),
    clock: createAdjustableClock(createFixedClock(DEFAULT_TIME_MS, 'Europe/London')),
    deviceInfo: {
      details: {
        platform: Platform.OS === 'ios' ? 'ios' : 'android',
        osMajorVersion: 18,
        formFactor: 'phone',
        appVersion: '2.0.0',
      },
      getFormatPreferences: jest.fn((): FormatPreferences => ({
        uses24HourClock: true,
        usesMiles: false,
        firstWeekdayIndex: 1,
      })),
    },
    display: { setKeepAwake: jest.fn(), setSystemBarsHidden: jest.fn(), hideSplashScreen: jest.fn() },
    haptics: { playHaptic: jest.fn() },
    identifiers: {
      createUuid: randomUUID,
      hashText: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    loadFonts: () => Ionicons.loadFont(),
    location: createSimulatedLocation(),
    logError: jest.fn(),
    network: createSimulatedNetwork(),
    notifier: createFakeNotifier(),
    readAssetBytes: jest.fn(readAssetFile),
    screenReader: { focusView: jest.fn() },
    storage: createFakeStorage(),
    widgets: createRecordingWidgets(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
