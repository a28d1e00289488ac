import type { Observer } from '@/core/astronomy/coordinates';

import { computeBearingDeg, computeDistanceKm } from './geodesy';
import { getItemText } from './packedList';
import type { Place } from './place';
import {
  findRowsWithin,
  getRowCountryName,
  getRowId,
  getRowKind,
  getRowPosition,
  getRowRegion,
  getRowTimeZone,
  type PlaceKind,
  type PlaceTable,
  type RowDistance,
} from './placeTable';

export type DarkPlaceKind = Extract<PlaceKind, 'park' | 'reserve' | 'site'>;

/** A `Place` with source `darkPlace`. The `label` of a site reads "Near Torrey". */
export interface DarkPlace extends Place {
  /** The name of the park or reserve, or of a site's village. */
  readonly name: string;
  readonly kind: DarkPlaceKind;
  readonly countryName: string;
}

export interface NearbyDarkPlace extends DarkPlace {
  /** The great-circle distance from the observer. */
  readonly distanceKm: number;
  /** The initial bearing from the observer, in [0, 360) from true north through east. */
  readonly bearingDeg: number;
}

export interface DarkPlaceOptions {
  /** Defaults to 50. */
  readonly maxCount?: number;
  /** The brightest class to include. Pass `DARKEST_MAX_BORTLE` for the darkest places only. */
  readonly maxBortle?: number;
}

/** The brightest class in which the Milky Way stands out. Darker classes are too far to drive to from most cities. */
export const DARKEST_MAX_BORTLE = 3;

const DEFAULT_MAX_COUNT = 50;
const BORTLE_OVERRIDE_RADIUS_KM = 5;

export function readDarkPlace(darkPlaces: PlaceTable, rowIndex: number): DarkPlace {
  const name = getItemText(darkPlaces.names, rowIndex);
  const kind = getRowKind(darkPlaces, rowIndex) as DarkPlaceKind;
  return {
    ...getRowPosition(darkPlaces, rowIndex),
    id: getRowId(darkPlaces, rowIndex),
    label: kind === 'site' ? `Near ${name}` : name,
    region: getRowRegion(darkPlaces, rowIndex),
    timeZone: getRowTimeZone(darkPlaces, rowIndex),
    isTimeZoneEstimated: false,
    bortle: darkPlaces.bortleClasses[rowIndex],
    source: 'darkPlace',
    name,
    kind,
    countryName: getRowCountryName(darkPlaces, rowIndex),
  };
}

/** Returns the `maxCount` rows of least finite distance, nearest first. */
function selectNearestRows(distancesKm: Float64Array, maxCount: number): RowDistance[] {
  // A typed array sorts natively, so only the selected rows need a sort with a comparator.
  const cutoffDistanceKm = distancesKm.slice().sort()[maxCount - 1] ?? Infinity;
  const rows: RowDistance[] = [];
  distancesKm.forEach((distanceKm, rowIndex) => {
    if (distanceKm <= cutoffDistanceKm && distanceKm !== Infinity) rows.push({ rowIndex, distanceKm });
  });
  return rows.sort((a, b) => a.distanceKm - b.distanceKm).slice(0, maxCount);
}

/** Returns the dark places nearest to `observer`, at any distance, nearest first. */
export function findNearestDarkPlaces(
  darkPlaces: PlaceTable,
  observer: Observer,
  { maxCount = DEFAULT_MAX_COUNT, maxBortle = Infinity }: DarkPlaceOptions = {},
): NearbyDarkPlace[] {
  const distancesKm = new Float64Array(darkPlaces.bortleClasses.length).map((_, rowIndex) =>
    darkPlaces.bortleClasses[rowIndex] <= maxBortle
      ? computeDistanceKm(observer, getRowPosition(darkPlaces, rowIndex))
      : Infinity,
  );
  return selectNearestRows(distancesKm, maxCount).map(({ rowIndex, distanceKm }) => {
    const darkPlace = readDarkPlace(darkPlaces, rowIndex);
    return { ...darkPlace, distanceKm, bearingDeg: computeBearingDeg(observer, darkPlace) };
  });
}

/** Returns the Bortle class of the nearest dark place within 5 km of `observer`, or null if there is none. */
export function findDarkPlaceBortleClass(darkPlaces: PlaceTable, observer: Observer): number | null {
  const [nearestRow] = findRowsWithin(darkPlaces, observer, BORTLE_OVERRIDE_RADIUS_KM);
  return nearestRow ? darkPlaces.bortleClasses[nearestRow.rowIndex] : null;
}
