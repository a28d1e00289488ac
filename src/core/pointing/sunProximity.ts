import { convertHorizontalToEnu, type HorizontalPosition } from '@/core/astronomy/coordinates';
import { computeSeparationDeg } from '@/core/math/vector3';

const MIN_SAFE_SEPARATION_DEG = 30;

/** Returns true within 30° of the Sun, where a user who searches for `position` could look at it. */
export function isNearSun(position: HorizontalPosition, sunPosition: HorizontalPosition): boolean {
  const separationDeg = computeSeparationDeg(
    convertHorizontalToEnu(position),
    convertHorizontalToEnu(sunPosition),
  );
  return separationDeg < MIN_SAFE_SEPARATION_DEG;
}
