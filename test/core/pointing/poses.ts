import fc from 'fast-check';

import { convertHorizontalToEnu, type HorizontalPosition } from '@/core/astronomy/coordinates';
import { createAxisRotation, multiplyQuaternions, type Quaternion } from '@/core/math/quaternion';
import { computeSeparationDeg } from '@/core/math/vector3';
import { createLevelOrientation, getViewDirectionEnu } from '@/core/sky/camera';
import { generateUniform } from '@test/support/arbitraries';

export const VIEWPORT = { width: 390, height: 844 };

/** Returns the attitude of a phone that points at a position, rolled counterclockwise as its user sees it. */
export function createPose(altitudeDeg: number, azimuthDeg: number, rollDeg = 0): Quaternion {
  const roll = createAxisRotation({ x: 0, y: 0, z: 1 }, rollDeg);
  return multiplyQuaternions(createLevelOrientation({ altitudeDeg, azimuthDeg }), roll);
}

export function computePointingErrorDeg(orientation: Quaternion, expected: HorizontalPosition): number {
  return computeSeparationDeg(getViewDirectionEnu(orientation), convertHorizontalToEnu(expected));
}

export const positionArbitrary = fc.record({
  altitudeDeg: generateUniform(-90, 90),
  azimuthDeg: generateUniform(0, 360),
});

export const poseArbitrary = fc
  .tuple(positionArbitrary, generateUniform(-180, 180))
  .map(([{ altitudeDeg, azimuthDeg }, rollDeg]) => createPose(altitudeDeg, azimuthDeg, rollDeg));
