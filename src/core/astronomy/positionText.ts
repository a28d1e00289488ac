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

/** The lowest band starts where refraction still shows the upper limb of the Sun or Moon. */
const ALTITUDE_BANDS = [
  { minAltitudeDeg: 55, text: 'high' },
  { minAltitudeDeg: 30, text: 'halfway up' },
  { minAltitudeDeg: 10, text: 'low' },
  { minAltitudeDeg: 2, text: 'very low' },
  { minAltitudeDeg: -0.9, text: 'on the horizon' },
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

/** Returns a lowercase phrase such as "low in the southwest", "almost overhead" or "below the horizon". */
export function describePosition({ altitudeDeg, azimuthDeg }: HorizontalPosition): string {
  if (altitudeDeg >= MIN_OVERHEAD_ALTITUDE_DEG) return 'almost overhead';
  const band = ALTITUDE_BANDS.find(({ minAltitudeDeg }) => altitudeDeg >= minAltitudeDeg);
  return band ? `${band.text} in the ${getCompassName(azimuthDeg)}` : 'below the horizon';
}

/** Returns a compass name, or "overhead" where the azimuth means little. */
export function describeDirection({ altitudeDeg, azimuthDeg }: HorizontalPosition): string {
  return altitudeDeg >= MIN_OVERHEAD_ALTITUDE_DEG ? 'overhead' : getCompassName(azimuthDeg);
}
