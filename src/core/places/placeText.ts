import type { Observer } from '@/core/astronomy/coordinates';
import { getCompassName } from '@/core/astronomy/positionText';

import type { DarkPlace, DarkPlaceKind, NearbyDarkPlace } from './darkPlaces';

export type DistanceUnit = 'km' | 'mi';

export interface DarkPlaceDescription {
  /** "Park", "Reserve" or "Dark countryside". */
  readonly kindLabel: string;
  /** What to know before going there at night. */
  readonly accessNote: string;
}

const KM_PER_MILE = 1.609344;

const KIND_LABELS: Record<DarkPlaceKind, string> = {
  park: 'Park',
  reserve: 'Reserve',
  site: 'Dark countryside',
};

function formatCoordinate(valueDeg: number, positiveLetter: string, negativeLetter: string): string {
  const magnitudeText = Math.abs(valueDeg).toFixed(2);
  return `${magnitudeText}° ${valueDeg < 0 && Number(magnitudeText) > 0 ? negativeLetter : positiveLetter}`;
}

/** Returns text such as "33.87° S, 151.21° E". */
export function formatCoordinates({ latitudeDeg, longitudeDeg }: Observer): string {
  return `${formatCoordinate(latitudeDeg, 'N', 'S')}, ${formatCoordinate(longitudeDeg, 'E', 'W')}`;
}

/** Returns text such as "about 140 km" or "about 1 mile": a whole number with at most two significant digits. */
export function formatApproximateDistance(distanceKm: number, unit: DistanceUnit): string {
  const distance = unit === 'km' ? distanceKm : distanceKm / KM_PER_MILE;
  const roundedDistance = Math.max(1, Number(Math.round(distance).toPrecision(2)));
  const numberText = String(roundedDistance).replace(/\B(?=\d{3}$)/, ',');
  if (unit === 'km') return `about ${numberText} km`;
  return `about ${numberText} ${roundedDistance === 1 ? 'mile' : 'miles'}`;
}

/** Returns text such as "about 140 km southwest". */
export function formatDistanceAndDirection(
  { distanceKm, bearingDeg }: Pick<NearbyDarkPlace, 'distanceKm' | 'bearingDeg'>,
  unit: DistanceUnit,
): string {
  return `${formatApproximateDistance(distanceKm, unit)} ${getCompassName(bearingDeg)}`;
}

export function describeDarkPlace({ kind, name }: Pick<DarkPlace, 'kind' | 'name'>): DarkPlaceDescription {
  return {
    kindLabel: KIND_LABELS[kind],
    accessNote:
      kind === 'site'
        ? `Dark countryside near ${name}, not a park. Find a safe public spot away from streetlights, and check night access before you go.`
        : 'The position is approximate, and some areas close at dusk. Check night access before you go.',
  };
}
