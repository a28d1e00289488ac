import { Asset } from 'expo-asset';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { NavigationBar } from 'expo-navigation-bar';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { setStatusBarHidden } from 'expo-status-bar';
import { AppState, type AppStateStatus, Platform } from 'react-native';

import { readBundledAsset } from '@/services/device/assetBytes';
import { deviceClock } from '@/services/device/clock';
import { deviceInfo } from '@/services/device/deviceInfo';
import { deviceDisplay } from '@/services/device/display';
import { deviceHaptics } from '@/services/device/haptics';
import { deviceLifecycle } from '@/services/device/lifecycle';
import { deviceNetwork } from '@/services/device/network';

import { contentsByUri } from './mockFileSystem';

// The package does not export the wrapper of its native module.
jest.mock('../../../node_modules/expo-asset/build/ExpoAsset', () => ({
  downloadAsync: async (uri: string, hash: string, type: string) => `file:///cache/${hash}.${type}`,
}));
jest.mock('expo-file-system', () => jest.requireActual('./mockFileSystem'));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setHidden: jest.fn() } }));
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('expo-status-bar', () => ({ setStatusBarHidden: jest.fn() }));

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

describe('readBundledAsset', () => {
  it('reads an image that an Android release build has as a drawable resource', async () => {
    const bytes = Uint8Array.of(0xff, 0xd8);
    contentsByUri.set('file:///cache/0a1b.jpg', bytes);
    const asset = new Asset({ name: 'moon', type: 'jpg', hash: '0a1b', uri: 'assets_textures_moon' });
    Object.assign(asset, { localUri: asset.uri, downloaded: true });

    expect(await readBundledAsset(asset)).toEqual(bytes);
  });
});

describe('deviceHaptics', () => {
  it('gives a button the touch feedback of the platform', () => {
    deviceHaptics.playHaptic('light');

    expect(Platform.OS === 'android' ? performAndroidHapticsAsync : impactAsync).toHaveBeenCalledTimes(1);
  });
});

describe('deviceClock', () => {
  beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T23:58:45Z') }));

  it('ticks at the start of each minute', () => {
    const tickTimes: string[] = [];
    deviceClock.subscribeToMinutes(() => tickTimes.push(new Date().toISOString()));

    jest.advanceTimersByTime(90_000);

    expect(tickTimes).toEqual(['2027-01-08T23:59:00.000Z', '2027-01-09T00:00:00.000Z']);
  });

  it('leaves no timer after unsubscribing', () => {
    const unsubscribe = deviceClock.subscribeToMinutes(jest.fn());
    jest.advanceTimersByTime(90_000);

    unsubscribe();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('deviceLifecycle', () => {
  function recordForegroundChanges(states: AppStateStatus[]): boolean[] {
    const changes: boolean[] = [];
    deviceLifecycle.subscribeToForeground((isInForeground) => changes.push(isInForeground));
    const [, handleChange] = jest.mocked(AppState.addEventListener).mock.calls[0];
    states.forEach((state) => handleChange(state));
    return changes;
  }

  it('reports one change for leaving and one for returning', () => {
    expect(recordForegroundChanges(['inactive', 'background', 'inactive', 'active'])).toEqual([false, true]);
  });

  it('reports no change for a system prompt', () => {
    expect(recordForegroundChanges(['inactive', 'active'])).toEqual([]);
  });
});

describe('deviceNetwork', () => {
  it.each([
    [NetworkStateType.WIFI, true, 'wifi'],
    [NetworkStateType.CELLULAR, true, 'cellular'],
    [NetworkStateType.VPN, true, 'cellular'],
    [NetworkStateType.NONE, false, 'none'],
  ])('classifies %s with isConnected %s as %s', async (type, isConnected, expectedType) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ type, isConnected });

    expect(await deviceNetwork.getConnectionType()).toBe(expectedType);
  });

  it('ignores a repeated state', () => {
    const listener = jest.fn();
    deviceNetwork.subscribeToConnectionType(listener);
    const [handleState] = jest.mocked(addNetworkStateListener).mock.calls[0];

    handleState({ type: NetworkStateType.WIFI, isConnected: true });
    handleState({ type: NetworkStateType.WIFI, isConnected: true });

    expect(listener.mock.calls).toEqual([['wifi']]);
  });
});

describe('deviceInfo', () => {
  it.each([
    ['us', false, { uses24HourClock: false, usesMiles: true }],
    ['uk', true, { uses24HourClock: true, usesMiles: true }],
    ['metric', true, { uses24HourClock: true, usesMiles: false }],
    [null, null, { uses24HourClock: false, usesMiles: false }],
  ])(
    'converts measurementSystem %s and uses24hourClock %s',
    (measurementSystem, uses24hourClock, expected) => {
      (getLocales as jest.Mock).mockReturnValue([{ measurementSystem }]);
      (getCalendars as jest.Mock).mockReturnValue([{ uses24hourClock }]);

      expect(deviceInfo.getFormatPreferences()).toMatchObject(expected);
    },
  );

  it.each([
    [Weekday.SUNDAY, 0],
    [Weekday.MONDAY, 1],
    [Weekday.SATURDAY, 6],
    [null, 0],
  ])('converts firstWeekday %s to index %d', (firstWeekday, expectedIndex) => {
    (getLocales as jest.Mock).mockReturnValue([{ measurementSystem: 'metric' }]);
    (getCalendars as jest.Mock).mockReturnValue([{ firstWeekday }]);

    expect(deviceInfo.getFormatPreferences().firstWeekdayIndex).toBe(expectedIndex);
  });
});

describe('deviceDisplay', () => {
  it('hides the status bar', () => {
    deviceDisplay.setSystemBarsHidden(true);

    expect(setStatusBarHidden).toHaveBeenCalledWith(true);
  });

  it('hides the navigation bar on Android only', () => {
    deviceDisplay.setSystemBarsHidden(true);

    expect(jest.mocked(NavigationBar.setHidden).mock.calls).toEqual(
      Platform.OS === 'android' ? [[true]] : [],
    );
  });
});
