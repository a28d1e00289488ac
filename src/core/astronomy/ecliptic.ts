import { DEGREES_PER_RADIAN, normalizeDegrees, RADIANS_PER_DEGREE } from '@/core/math/angles';

import type { BodyId } from './bodies';
import type { Ephemeris } from './ephemeris';

export const J2000_OBLIQUITY_DEG = 23.4392794;

const SIN_OBLIQUITY = Math.sin(J2000_OBLIQUITY_DEG * RADIANS_PER_DEGREE);
const COS_OBLIQUITY = Math.cos(J2000_OBLIQUITY_DEG * RADIANS_PER_DEGREE);
const SOLAR_ABERRATION_DEG = 20.4955 / 3600;

function computeJ2000EclipticLongitudeDeg(ephemeris: Ephemeris, bodyId: BodyId, timeMs: number): number {
  const { x, y, z } = ephemeris.getGeocentricJ2000(bodyId, timeMs);
  return Math.atan2(y * COS_OBLIQUITY + z * SIN_OBLIQUITY, x) * DEGREES_PER_RADIAN;
}

/** Returns the Sun's geometric J2000 ecliptic longitude in [0, 360), by which meteor showers are dated. */
export function computeSolarLongitudeDeg(ephemeris: Ephemeris, timeMs: number): number {
  return normalizeDegrees(computeJ2000EclipticLongitudeDeg(ephemeris, 'sun', timeMs) + SOLAR_ABERRATION_DEG);
}

/** Returns the apparent geocentric ecliptic longitude of `bodyId` minus that of `originBodyId`, in [0, 360). */
export function computeLongitudeDifferenceDeg(
  ephemeris: Ephemeris,
  bodyId: BodyId,
  originBodyId: BodyId,
  timeMs: number,
): number {
  return normalizeDegrees(
    computeJ2000EclipticLongitudeDeg(ephemeris, bodyId, timeMs) -
      computeJ2000EclipticLongitudeDeg(ephemeris, originBodyId, timeMs),
  );
}
