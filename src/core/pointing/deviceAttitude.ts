import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '@/core/math/angles';
import {
  convertMatrixToQuaternion,
  createAxisRotation,
  multiplyQuaternions,
  type Quaternion,
} from '@/core/math/quaternion';
import {
  computeCrossProduct,
  computeLength,
  normalizeVector,
  scaleVector,
  type Vector3,
} from '@/core/math/vector3';

export type SensorPlatform = 'ios' | 'android';

/** Intrinsic rotations in radians about the device's z, x and y axes, in that order. */
export interface DeviceRotation {
  readonly alpha: number;
  readonly beta: number;
  readonly gamma: number;
}

const PLATFORM_CONVENTIONS = {
  // The world x axis is north, and the accelerometer reports gravity.
  ios: { alphaOffsetDeg: 90, accelerationToUpSign: -1 },
  // The world x axis is east, and the accelerometer reports the reaction to gravity.
  android: { alphaOffsetDeg: 0, accelerationToUpSign: 1 },
};

/** Closer to gimbal lock than this, Android's float32 angles have an arbitrary azimuth. */
const MAX_BETA_RAD = 89.9 * RADIANS_PER_DEGREE;

/** A magnetic field closer to the vertical than 1° defines no heading. */
const MIN_HORIZONTAL_FIELD_FRACTION = Math.sin(RADIANS_PER_DEGREE);

/** Returns false if an angle is not finite or `beta` is within 0.1° of gimbal lock. */
export function isValidRotation({ alpha, beta, gamma }: DeviceRotation): boolean {
  return (
    Number.isFinite(alpha) &&
    Number.isFinite(beta) &&
    Number.isFinite(gamma) &&
    Math.abs(beta) <= MAX_BETA_RAD
  );
}

/** Returns the rotation from device axes to magnetic ENU for the fused angles of `platform`. */
export function convertRotationToMagneticEnu(
  { alpha, beta, gamma }: DeviceRotation,
  platform: SensorPlatform,
): Quaternion {
  const { alphaOffsetDeg } = PLATFORM_CONVENTIONS[platform];
  const yaw = createAxisRotation({ x: 0, y: 0, z: 1 }, alpha * DEGREES_PER_RADIAN + alphaOffsetDeg);
  const pitch = createAxisRotation({ x: 1, y: 0, z: 0 }, beta * DEGREES_PER_RADIAN);
  const roll = createAxisRotation({ x: 0, y: 1, z: 0 }, gamma * DEGREES_PER_RADIAN);
  return multiplyQuaternions(multiplyQuaternions(yaw, pitch), roll);
}

/**
 * Returns the rotation from device axes to magnetic ENU for readings in device axes, in any units.
 * Returns null if a reading is zero or not finite, or if the two are parallel.
 */
export function convertCompassReadingsToMagneticEnu(
  acceleration: Vector3,
  magneticField: Vector3,
  platform: SensorPlatform,
): Quaternion | null {
  const up = normalizeVector(scaleVector(acceleration, PLATFORM_CONVENTIONS[platform].accelerationToUpSign));
  const scaledEast = computeCrossProduct(normalizeVector(magneticField), up);
  const horizontalFraction = computeLength(scaledEast);
  if (Number.isNaN(horizontalFraction) || horizontalFraction < MIN_HORIZONTAL_FIELD_FRACTION) return null;

  const east = normalizeVector(scaledEast);
  return convertMatrixToQuaternion([east, computeCrossProduct(up, east), up]);
}
