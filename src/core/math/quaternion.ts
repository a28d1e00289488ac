import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from './angles';
import type { Matrix3 } from './matrix3';
import { computeLength, scaleVector, type Vector3 } from './vector3';

/** A rotation as a unit quaternion. A quaternion and its negation are the same rotation. */
export interface Quaternion {
  readonly w: number;
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

function normalizeQuaternion({ w, x, y, z }: Quaternion): Quaternion {
  const length = Math.sqrt(w * w + x * x + y * y + z * z);
  return { w: w / length, x: x / length, y: y / length, z: z / length };
}

/** Returns the right-handed rotation by `angleDeg` about `unitAxis`. */
export function createAxisRotation(unitAxis: Vector3, angleDeg: number): Quaternion {
  const halfAngleRad = (angleDeg * RADIANS_PER_DEGREE) / 2;
  const sine = Math.sin(halfAngleRad);
  return { w: Math.cos(halfAngleRad), x: unitAxis.x * sine, y: unitAxis.y * sine, z: unitAxis.z * sine };
}

/** Returns `a` · `b`, the rotation that applies `b` first, normalized so that rounding errors do not accumulate. */
export function multiplyQuaternions(a: Quaternion, b: Quaternion): Quaternion {
  return normalizeQuaternion({
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
    z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
  });
}

export function invertQuaternion({ w, x, y, z }: Quaternion): Quaternion {
  return { w, x: -x, y: -y, z: -z };
}

export function rotateVector({ w, x, y, z }: Quaternion, vector: Vector3): Vector3 {
  const crossX = 2 * (y * vector.z - z * vector.y);
  const crossY = 2 * (z * vector.x - x * vector.z);
  const crossZ = 2 * (x * vector.y - y * vector.x);
  return {
    x: vector.x + w * crossX + y * crossZ - z * crossY,
    y: vector.y + w * crossY + z * crossX - x * crossZ,
    z: vector.z + w * crossZ + x * crossY - y * crossX,
  };
}

/** Returns the matrix for which `transformVector` equals `rotateVector` with the quaternion. */
export function convertQuaternionToMatrix({ w, x, y, z }: Quaternion): Matrix3 {
  return [
    { x: 1 - 2 * (y * y + z * z), y: 2 * (x * y - w * z), z: 2 * (x * z + w * y) },
    { x: 2 * (x * y + w * z), y: 1 - 2 * (x * x + z * z), z: 2 * (y * z - w * x) },
    { x: 2 * (x * z - w * y), y: 2 * (y * z + w * x), z: 1 - 2 * (x * x + y * y) },
  ];
}

/** The inverse of `convertQuaternionToMatrix`. The matrix must be orthonormal and right-handed. */
export function convertMatrixToQuaternion([rowX, rowY, rowZ]: Matrix3): Quaternion {
  // Each value is four times the product of the two components in its name.
  const ww = 1 + rowX.x + rowY.y + rowZ.z;
  const xx = 1 + rowX.x - rowY.y - rowZ.z;
  const yy = 1 - rowX.x + rowY.y - rowZ.z;
  const zz = 1 - rowX.x - rowY.y + rowZ.z;
  const wx = rowZ.y - rowY.z;
  const wy = rowX.z - rowZ.x;
  const wz = rowY.x - rowX.y;
  const xy = rowX.y + rowY.x;
  const xz = rowX.z + rowZ.x;
  const yz = rowY.z + rowZ.y;

  // The products with the largest component have the smallest relative rounding error.
  const largestSquare = Math.max(ww, xx, yy, zz);
  if (largestSquare === ww) return normalizeQuaternion({ w: ww, x: wx, y: wy, z: wz });
  if (largestSquare === xx) return normalizeQuaternion({ w: wx, x: xx, y: xy, z: xz });
  if (largestSquare === yy) return normalizeQuaternion({ w: wy, x: xy, y: yy, z: yz });
  return normalizeQuaternion({ w: wz, x: xz, y: yz, z: zz });
}

/** Returns the rotation about `rotationVectorDeg` by its length in degrees. */
export function convertRotationVectorToQuaternion(rotationVectorDeg: Vector3): Quaternion {
  const angleDeg = computeLength(rotationVectorDeg);
  if (angleDeg === 0) return { w: 1, x: 0, y: 0, z: 0 };
  return createAxisRotation(scaleVector(rotationVectorDeg, 1 / angleDeg), angleDeg);
}

/**
 * Returns the shortest rotation from `start` to `end` as its axis scaled by its angle in [0, 180] degrees.
 * The axis is in the frame that both quaternions rotate into.
 */
export function computeRotationVectorDeg(start: Quaternion, end: Quaternion): Vector3 {
  const difference = multiplyQuaternions(end, invertQuaternion(start));
  const halfAngleSine = computeLength(difference);
  if (halfAngleSine === 0) return { x: 0, y: 0, z: 0 };
  const angleDeg = 2 * Math.atan2(halfAngleSine, Math.abs(difference.w)) * DEGREES_PER_RADIAN;
  return scaleVector(difference, (difference.w < 0 ? -angleDeg : angleDeg) / halfAngleSine);
}

/** Returns the angle in [0, 180] of the shortest rotation from `start` to `end`. */
export function computeRotationAngleDeg(start: Quaternion, end: Quaternion): number {
  return computeLength(computeRotationVectorDeg(start, end));
}

/** Spherical linear interpolation along the shortest path: `start` for a `fraction` of 0, `end` for 1. */
export function interpolateQuaternions(start: Quaternion, end: Quaternion, fraction: number): Quaternion {
  const rotationVectorDeg = scaleVector(computeRotationVectorDeg(start, end), fraction);
  return multiplyQuaternions(convertRotationVectorToQuaternion(rotationVectorDeg), start);
}
