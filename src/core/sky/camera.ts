import { convertEnuToHorizontal, type HorizontalPosition } from '@/core/astronomy/coordinates';
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '@/core/math/angles';
import type { Matrix3 } from '@/core/math/matrix3';
import {
  convertQuaternionToMatrix,
  createAxisRotation,
  invertQuaternion,
  multiplyQuaternions,
  type Quaternion,
  rotateVector,
} from '@/core/math/quaternion';
import type { Vector3 } from '@/core/math/vector3';

export const MIN_FOV_DEG = 20;
export const MAX_FOV_DEG = 120;
export const DEFAULT_FOV_DEG = 90;

export const DEVICE_RIGHT: Vector3 = { x: 1, y: 0, z: 0 };
const DEVICE_FORWARD: Vector3 = { x: 0, y: 0, z: -1 };
const ENU_UP: Vector3 = { x: 0, y: 0, z: 1 };

export interface SkyCamera {
  /** Rotates device axes (x right, y up, z toward the user) to true East-North-Up. The camera looks along -z. */
  readonly orientation: Quaternion;
  /** The field of view across the long edge of the viewport. */
  readonly fovDeg: number;
}

/** Returns `orientation` rotated about the vertical so that every azimuth increases by `azimuthOffsetDeg`. */
export function addAzimuthOffset(orientation: Quaternion, azimuthOffsetDeg: number): Quaternion {
  return multiplyQuaternions(createAxisRotation(ENU_UP, -azimuthOffsetDeg), orientation);
}

/** Returns the orientation that looks at a position with a level horizon. At ±90°, `azimuthDeg` sets the roll. */
export function createLevelOrientation({ altitudeDeg, azimuthDeg }: HorizontalPosition): Quaternion {
  return addAzimuthOffset(createAxisRotation(DEVICE_RIGHT, 90 + altitudeDeg), azimuthDeg);
}

/** Returns the ENU unit vector at the centre of the view. */
export function getViewDirectionEnu(orientation: Quaternion): Vector3 {
  return rotateVector(orientation, DEVICE_FORWARD);
}

/** Returns the altitude and azimuth at the centre of the view. */
export function getViewPosition(orientation: Quaternion): HorizontalPosition {
  return convertEnuToHorizontal(getViewDirectionEnu(orientation));
}

/** Returns the inverse of `orientation` as the matrix that `createProjection` takes. */
export function computeEnuToCamera(orientation: Quaternion): Matrix3 {
  return convertQuaternionToMatrix(invertQuaternion(orientation));
}

/** Returns the field of view, not clamped, whose stereographic picture is `magnification` times as large. */
export function computeMagnifiedFovDeg(fovDeg: number, magnification: number): number {
  return 4 * Math.atan(Math.tan((fovDeg * RADIANS_PER_DEGREE) / 4) / magnification) * DEGREES_PER_RADIAN;
}
