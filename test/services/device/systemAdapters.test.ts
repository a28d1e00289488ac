import { getCalendars, getLocales } from 'expo-localization';
import { NavigationBar } from 'expo-navigation-bar';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { setStatusBarHidden } from 'expo-status-bar';
import { AppState, type AppStateStatus, Platform } from 'react-native';

import { deviceClock } from '@/services/device/clock';
import { deviceInfo } from '@/services/device/deviceInfo';
import { deviceDisplay } from '@/services/device/display';
import { deviceLifecycle } from '@/services/device/lifecycle';
import { deviceNetwork } from '@/services/device/network';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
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

      expect(deviceInfo.getFormatPreferences()).toEqual(expected);
    },
  );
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
