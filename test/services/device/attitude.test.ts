import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { computeRotationAngleDeg, type Quaternion } from '@/core/math/quaternion';
import type { AttitudeSensor } from '@/services/attitude';
import { createAttitudeSensor } from '@/services/device/attitude';
import { createPose } from '@test/core/pointing/poses';

interface MockSensor {
  emitMeasurement(measurement: object): void;
  getListenerCount(): number;
  setUpdateInterval: jest.Mock;
}

jest.mock('expo-sensors', () => {
  function createMockSensor() {
    const listeners = new Set<jest.Mock>();
    return {
      addListener(listener: jest.Mock) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      emitMeasurement: (measurement: object) => listeners.forEach((listener) => listener(measurement)),
      getListenerCount: () => listeners.size,
      setUpdateInterval: jest.fn(),
    };
  }
  return {
    Accelerometer: createMockSensor(),
    DeviceMotion: createMockSensor(),
    Magnetometer: createMockSensor(),
  };
});

const [deviceMotion, accelerometer, magnetometer] = [
  DeviceMotion,
  Accelerometer,
  Magnetometer,
] as unknown as MockSensor[];

// Every reading is that of a phone that faces magnetic north, 30° below the horizon.
const EXPECTED_POSE = createPose(-30, 0);
const IS_IOS = Platform.OS === 'ios';
const ROTATION = { alpha: IS_IOS ? -Math.PI / 2 : 0, beta: Math.PI / 3, gamma: 0 };
const ACCELERATION = IS_IOS ? { x: 0, y: -0.866, z: -0.5 } : { x: 0, y: 0.866, z: 0.5 };
const MAGNETIC_FIELD = { x: 0, y: -29.5, z: -39 };

const listener = { onSample: jest.fn<void, [Quaternion]>(), onUnavailable: jest.fn() };
let sensor: AttitudeSensor;
let unsubscribe: () => void;

function emitRotation(timestamp: number): void {
  deviceMotion.emitMeasurement({ rotation: { ...ROTATION, timestamp } });
}

function emitCompassReadings(): void {
  accelerometer.emitMeasurement(ACCELERATION);
  magnetometer.emitMeasurement(MAGNETIC_FIELD);
}

function restartSubscription(): void {
  unsubscribe();
  unsubscribe = sensor.subscribeToAttitude(listener);
}

function getCompassListenerCount(): number {
  return accelerometer.getListenerCount() + magnetometer.getListenerCount();
}

function expectOneSample(): void {
  expect(listener.onSample).toHaveBeenCalledTimes(1);
  expect(computeRotationAngleDeg(listener.onSample.mock.calls[0][0], EXPECTED_POSE)).toBeLessThan(0.01);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  sensor = createAttitudeSensor();
  unsubscribe = sensor.subscribeToAttitude(listener);
});

afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

describe('with a fused attitude', () => {
  it("converts the platform's angles", () => {
    emitRotation(1);

    expectOneSample();
  });

  it('starts no fallback', () => {
    emitRotation(1);
    jest.advanceTimersByTime(10_000);

    expect(getCompassListenerCount()).toBe(0);
    expect(listener.onUnavailable).not.toHaveBeenCalled();
  });

  it.each([
    ['no rotation', {}],
    ['a NaN angle', { rotation: { ...ROTATION, beta: NaN, timestamp: 1 } }],
    ['gimbal lock', { rotation: { ...ROTATION, beta: Math.PI / 2, timestamp: 1 } }],
  ])('discards an event with %s', (_description, measurement) => {
    deviceMotion.emitMeasurement(measurement);

    expect(listener.onSample).not.toHaveBeenCalled();
  });

  it('discards a repeated sample, also after resubscribing', () => {
    emitRotation(1);
    emitRotation(1);
    restartSubscription();
    emitRotation(1);

    expectOneSample();
  });

  it('resumes at the same rate', () => {
    restartSubscription();
    emitRotation(2);

    const expectedIntervalMs = IS_IOS ? 1000 / 60 : 15;
    expect(deviceMotion.setUpdateInterval.mock.calls).toEqual([[expectedIntervalMs], [expectedIntervalMs]]);
    expectOneSample();
  });
});

describe('without a fused attitude', () => {
  it('starts the accelerometer and magnetometer after 2 s', () => {
    deviceMotion.emitMeasurement({});
    jest.advanceTimersByTime(1999);
    expect(getCompassListenerCount()).toBe(0);

    jest.advanceTimersByTime(1);
    emitCompassReadings();
    jest.advanceTimersByTime(10_000);

    expectOneSample();
    expect(listener.onUnavailable).not.toHaveBeenCalled();
  });

  it('resumes the fallback without a second timeout', () => {
    jest.advanceTimersByTime(2000);

    restartSubscription();
    emitCompassReadings();

    expectOneSample();
  });

  it('reports unavailability once if there is no magnetometer', () => {
    jest.advanceTimersByTime(2000);
    accelerometer.emitMeasurement(ACCELERATION);
    jest.advanceTimersByTime(10_000);

    expect(listener.onUnavailable).toHaveBeenCalledTimes(1);
    expect(listener.onSample).not.toHaveBeenCalled();
  });

  it.each([2500, 8000])('switches to a fused attitude that arrives after %d ms', (delayMs) => {
    jest.advanceTimersByTime(delayMs);

    emitRotation(1);

    expectOneSample();
    expect(getCompassListenerCount()).toBe(0);
  });
});

it.each([0, 2500])('leaves no listener or timer when unsubscribed after %d ms', (delayMs) => {
  jest.advanceTimersByTime(delayMs);

  unsubscribe();

  expect(deviceMotion.getListenerCount() + getCompassListenerCount()).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});
