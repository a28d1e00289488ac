import type { Quaternion } from '@/core/math/quaternion';

export interface AttitudeListener {
  /** Receives an unfiltered rotation from device axes to East-North-Up with magnetic north. */
  onSample(deviceToMagneticEnu: Quaternion): void;
  /** Called at most once per subscription, if no sensor delivers in time. Samples can still follow. */
  onUnavailable(): void;
}

export interface AttitudeSensor {
  /** Starts the sensors and returns the function that stops them. */
  subscribeToAttitude(listener: AttitudeListener): () => void;
}
