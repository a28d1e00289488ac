import { Accelerometer, DeviceMotion, type DeviceMotionMeasurement, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { Vector3 } from '@/core/math/vector3';
import {
  convertCompassReadingsToMagneticEnu,
  convertRotationToMagneticEnu,
  isValidRotation,
  type SensorPlatform,
} from '@/core/pointing/deviceAttitude';
import type { AttitudeListener, AttitudeSensor } from '@/services/attitude';

const SENSOR_PLATFORM: SensorPlatform = Platform.OS === 'ios' ? 'ios' : 'android';

/** One sample per 60 Hz frame. Android emits only after strictly more whole milliseconds than the interval. */
const UPDATE_INTERVAL_MS = SENSOR_PLATFORM === 'ios' ? 1000 / 60 : 15;
const FUSED_TIMEOUT_MS = 2000;
const COMPASS_TIMEOUT_MS = 1000;

/** Subscribes to the accelerometer and magnetometer, and reports unavailability if they give no attitude. */
function subscribeToCompass(listener: AttitudeListener): () => void {
  let acceleration: Vector3 | null = null;
  const timeout = setTimeout(() => listener.onUnavailable(), COMPASS_TIMEOUT_MS);

  Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
  const accelerometerSubscription = Accelerometer.addListener((measurement) => {
    acceleration = measurement;
  });

  // The noisier sensor sets the sample rate, because repeated readings would hide its noise from the filter.
  Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
  const magnetometerSubscription = Magnetometer.addListener((magneticField) => {
    if (!acceleration) return;
    const attitude = convertCompassReadingsToMagneticEnu(acceleration, magneticField, SENSOR_PLATFORM);
    if (!attitude) return;
    clearTimeout(timeout);
    listener.onSample(attitude);
  });

  return () => {
    clearTimeout(timeout);
    magnetometerSubscription.remove();
    accelerometerSubscription.remove();
  };
}

/**
 * Returns the platform's fused attitude or, until that delivers, the accelerometer and magnetometer's.
 * Timeouts decide availability: on Android, `isAvailableAsync` is false without a gyroscope even if the
 * rotation vector works.
 */
export function createAttitudeSensor(): AttitudeSensor {
  let lastFusedTimestamp: number | null = null;
  /** Lets a device without a fused attitude resume without waiting for the timeout again. */
  let hasFusedTimedOut = false;

  function subscribeToAttitude(listener: AttitudeListener): () => void {
    let unsubscribeFromCompass: (() => void) | null = null;
    let fusedTimeout: ReturnType<typeof setTimeout> | null = null;

    function startFallback(): void {
      hasFusedTimedOut = true;
      unsubscribeFromCompass = subscribeToCompass(listener);
    }

    function stopFallback(): void {
      if (fusedTimeout !== null) clearTimeout(fusedTimeout);
      fusedTimeout = null;
      unsubscribeFromCompass?.();
      unsubscribeFromCompass = null;
    }

    // Android omits `rotation` until the first sample, then repeats the last one, also after resubscribing.
    function handleMotion({ rotation }: Partial<DeviceMotionMeasurement>): void {
      if (!rotation || rotation.timestamp === lastFusedTimestamp || !isValidRotation(rotation)) return;
      lastFusedTimestamp = rotation.timestamp;
      hasFusedTimedOut = false;
      stopFallback();
      listener.onSample(convertRotationToMagneticEnu(rotation, SENSOR_PLATFORM));
    }

    if (hasFusedTimedOut) startFallback();
    else fusedTimeout = setTimeout(startFallback, FUSED_TIMEOUT_MS);

    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    const motionSubscription = DeviceMotion.addListener(handleMotion);

    return () => {
      stopFallback();
      motionSubscription.remove();
    };
  }

  return { subscribeToAttitude };
}
