import { normalizeDegrees } from '@/core/math/angles';

import type { HorizontalPosition } from './coordinates';

const COMPASS_POINTS = [
  { name: 'north', abbreviation: 'N' },
  { name: 'northeast', abbreviation: 'NE' },
  { name: 'east', abbreviation: 'E' },
  { name: 'southeast', abbreviation: 'SE' },
  { name: 'south', abbreviation: 'S' },
  { name: 'southwest', abbreviation: 'SW' },
  { name: 'west', abbreviation: 'W' },
  { name: 'northwest', abbreviation: 'NW' },
];

const MIN_OVERHEAD_ALTITUDE_DEG = 75;

/** Down to this altitude, refraction still shows the upper limb of the Sun or Moon. */
const MIN_HORIZON_ALTITUDE_DEG = -0.9;

const ALTITUDE_BANDS = [
  { minAltitudeDeg: MIN_OVERHEAD_ALTITUDE_DEG, text: 'almost overhead' },
  { minAltitudeDeg: 55, text: 'high' },
  { minAltitudeDeg: 30, text: 'halfway up' },
  { minAltitudeDeg: 10, text: 'low' },
  { minAltitudeDeg: 2, text: 'very low' },
  { minAltitudeDeg: MIN_HORIZON_ALTITUDE_DEG, text: 'on the horizon' },
];

function getCompassPoint(azimuthDeg: number) {
  const pointCount = COMPASS_POINTS.length;
  return COMPASS_POINTS[Math.round((normalizeDegrees(azimuthDeg) / 360) * pointCount) % pointCount];
}

/** Returns the nearest of eight compass points, such as "southwest". */
export function getCompassName(azimuthDeg: number): string {
  return getCompassPoint(azimuthDeg).name;
}

/** Returns the nearest of eight compass points, such as "SW". */
export function getCompassAbbreviation(azimuthDeg: number): string {
  return getCompassPoint(azimuthDeg).abbreviation;
}

/** Returns a lowercase phrase such as "low", "almost overhead" or "below the horizon". */
export function describeAltitude(altitudeDeg: number): string {
  return (
    ALTITUDE_BANDS.find(({ minAltitudeDeg }) => altitudeDeg >= minAltitudeDeg)?.text ?? 'below the horizon'
  );
}

/** Returns a lowercase phrase such as "low in the southwest", "almost overhead" or "below the horizon". */
export function describePosition({ altitudeDeg, azimuthDeg }: HorizontalPosition): string {
  const altitudeText = describeAltitude(altitudeDeg);
  const hasDirection = altitudeDeg >= MIN_HORIZON_ALTITUDE_DEG && altitudeDeg < MIN_OVERHEAD_ALTITUDE_DEG;
  return hasDirection ? `${altitudeText} in the ${getCompassName(azimuthDeg)}` : altitudeText;
}

/** Returns a compass name, or "overhead" where the azimuth means little. */
export function describeDirection({ altitudeDeg, azimuthDeg }: HorizontalPosition): string {
  return altitudeDeg >= MIN_OVERHEAD_ALTITUDE_DEG ? 'overhead' : getCompassName(azimuthDeg);
}
