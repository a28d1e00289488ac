import * as expoLocation from 'expo-location';

import { deviceLocation } from '@/services/device/location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('@/services/device/errorLog');

const { Accuracy } = expoLocation;
const library = jest.mocked(expoLocation);
const FIX = { coords: { latitude: -33.87, longitude: 151.21 } } as expoLocation.LocationObject;
const LOCATED_RESULT = { status: 'located', observer: { latitudeDeg: -33.87, longitudeDeg: 151.21 } };

function setPermissionGranted(granted: boolean): void {
  library.getForegroundPermissionsAsync.mockResolvedValue({
    granted,
  } as expoLocation.LocationPermissionResponse);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  library.hasServicesEnabledAsync.mockResolvedValue(true);
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  setPermissionGranted(true);
});

afterEach(() => jest.useRealTimers());

it('requests when-in-use permission', async () => {
  await deviceLocation.requestPermission();

  expect(library.requestForegroundPermissionsAsync.mock.calls).toEqual([[]]);
});

describe.each(['getLastKnownLocation', 'getCurrentLocation'] as const)('%s without access', (methodName) => {
  it('returns disabled when location services are off, although iOS then also denies permission', async () => {
    library.hasServicesEnabledAsync.mockResolvedValue(false);
    setPermissionGranted(false);

    expect(await deviceLocation[methodName]()).toEqual({ status: 'disabled' });
  });

  it('returns denied without a prompt', async () => {
    setPermissionGranted(false);

    expect(await deviceLocation[methodName]()).toEqual({ status: 'denied' });
    expect(library.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('getLastKnownLocation', () => {
  it('returns the cached position without requesting a fix', async () => {
    library.getLastKnownPositionAsync.mockResolvedValue(FIX);

    expect(await deviceLocation.getLastKnownLocation()).toEqual(LOCATED_RESULT);
    expect(library.getLastKnownPositionAsync.mock.calls).toEqual([[]]);
    expect(library.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it('returns noFix without a cached position', async () => {
    library.getLastKnownPositionAsync.mockResolvedValue(null);

    expect(await deviceLocation.getLastKnownLocation()).toEqual({ status: 'noFix' });
  });
});

describe('getCurrentLocation', () => {
  const BALANCED_REQUEST = [{ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false }];
  const HIGH_ACCURACY_REQUEST = [{ accuracy: Accuracy.High, mayShowUserSettingsDialog: false }];

  it('makes one balanced request that cannot open a dialog', async () => {
    library.getCurrentPositionAsync.mockResolvedValue(FIX);

    expect(await deviceLocation.getCurrentLocation()).toEqual(LOCATED_RESULT);
    expect(library.getCurrentPositionAsync.mock.calls).toEqual([BALANCED_REQUEST]);
  });

  it('retries with high accuracy when the balanced request rejects', async () => {
    library.getCurrentPositionAsync
      .mockRejectedValueOnce(new Error('No network provider'))
      .mockResolvedValue(FIX);

    expect(await deviceLocation.getCurrentLocation()).toEqual(LOCATED_RESULT);
    expect(library.getCurrentPositionAsync.mock.calls).toEqual([BALANCED_REQUEST, HIGH_ACCURACY_REQUEST]);
  });

  it('retries with high accuracy after 5 s', async () => {
    void deviceLocation.getCurrentLocation();
    await jest.advanceTimersByTimeAsync(5000);

    expect(library.getCurrentPositionAsync.mock.calls).toEqual([BALANCED_REQUEST, HIGH_ACCURACY_REQUEST]);
  });

  it('returns noFix after 15 s', async () => {
    const pendingResult = deviceLocation.getCurrentLocation();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await pendingResult).toEqual({ status: 'noFix' });
  });
});
