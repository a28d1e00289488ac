import { DEGREES_PER_RADIAN, normalizeDegrees, RADIANS_PER_DEGREE } from '@/core/math/angles';
import type { Vector3 } from '@/core/math/vector3';

/** Degrees in an hour of right ascension, sidereal time or longitude. */
export const DEGREES_PER_HOUR = 15;

/** A point at sea level on the WGS84 ellipsoid. Longitude is positive east. */
export interface Observer {
  readonly latitudeDeg: number;
  readonly longitudeDeg: number;
}

/** Right ascension in [0, 360) and declination. The equinox is J2000 unless a name says otherwise. */
export interface EquatorialPosition {
  readonly raDeg: number;
  readonly decDeg: number;
}

/** Altitude, and azimuth in [0, 360) from true north through east. */
export interface HorizontalPosition {
  readonly altitudeDeg: number;
  readonly azimuthDeg: number;
}

/** Returns the unit vector with x toward RA 0° and z toward the north celestial pole. */
export function convertEquatorialToVector({ raDeg, decDeg }: EquatorialPosition): Vector3 {
  const raRad = raDeg * RADIANS_PER_DEGREE;
  const decRad = decDeg * RADIANS_PER_DEGREE;
  const cosDec = Math.cos(decRad);
  return { x: cosDec * Math.cos(raRad), y: cosDec * Math.sin(raRad), z: Math.sin(decRad) };
}

/** The inverse of `convertEquatorialToVector`, for a vector of any length. */
export function convertVectorToEquatorial({ x, y, z }: Vector3): EquatorialPosition {
  return {
    raDeg: normalizeDegrees(Math.atan2(y, x) * DEGREES_PER_RADIAN),
    decDeg: Math.atan2(z, Math.hypot(x, y)) * DEGREES_PER_RADIAN,
  };
}

/** Returns the unit vector in the East-North-Up (ENU) frame: x east, y true north, z up. */
export function convertHorizontalToEnu({ altitudeDeg, azimuthDeg }: HorizontalPosition): Vector3 {
  const { x: north, y: east, z: up } = convertEquatorialToVector({ raDeg: azimuthDeg, decDeg: altitudeDeg });
  return { x: east, y: north, z: up };
}

/** The inverse of `convertHorizontalToEnu`, for a vector of any length. */
export function convertEnuToHorizontal({ x: east, y: north, z: up }: Vector3): HorizontalPosition {
  const { raDeg, decDeg } = convertVectorToEquatorial({ x: north, y: east, z: up });
  return { altitudeDeg: decDeg, azimuthDeg: raDeg };
}
