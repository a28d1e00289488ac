import type { Observer } from '@/core/astronomy/coordinates';
import { findLowerBound } from '@/core/math/numericSearch';

import { computeDistanceKm, KM_PER_DEGREE } from './geodesy';
import { copyItemBuffer, decodePackedList, getItemBytes, getItemText, type PackedList } from './packedList';

/** A `district` is a section of another settlement. A `site` is the dark countryside around a village. */
export const PLACE_KINDS = ['settlement', 'district', 'park', 'reserve', 'site'] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];

export const COORDINATE_UNITS_PER_DEGREE = 100_000;

/** The difference in `prominences` between two places whose populations differ by a factor of 10. */
export const PROMINENCE_PER_DECADE = 1000;

/** Also the value for a city that spans several counties, such as New York City. */
export const UNKNOWN_COUNTY_ID = 0;

/** Named places in columns. The rows are sorted by latitude, and text is decoded only when it is read. */
export interface PlaceTable {
  /** In units of 1 / `COORDINATE_UNITS_PER_DEGREE`, as are `longitudes`. */
  readonly latitudes: Int32Array;
  readonly longitudes: Int32Array;
  readonly names: PackedList;
  /** Indices into `PLACE_KINDS`. */
  readonly kindIndices: Uint8Array;
  /** log10(population) · `PROMINENCE_PER_DECADE`. */
  readonly prominences: Uint16Array;
  /** From the light-pollution grid. */
  readonly bortleClasses: Uint8Array;
  /** Indices into both `divisionNames` and `countryNames`. */
  readonly regionIndices: Uint16Array;
  /** The state or province of each region. Empty if unknown. */
  readonly divisionNames: PackedList;
  readonly countryNames: PackedList;
  /** Within a region, equal for the rows of one second-level division, or `UNKNOWN_COUNTY_ID`. */
  readonly countyIds: Uint16Array;
  readonly timeZoneIndices: Uint16Array;
  readonly timeZones: PackedList;
}

/** The order of the columns in a table's packed list. */
export const PLACE_TABLE_COLUMNS: readonly (keyof PlaceTable)[] = [
  'latitudes',
  'longitudes',
  'names',
  'kindIndices',
  'prominences',
  'bortleClasses',
  'regionIndices',
  'divisionNames',
  'countryNames',
  'countyIds',
  'timeZoneIndices',
  'timeZones',
];

export interface RowDistance {
  readonly rowIndex: number;
  readonly distanceKm: number;
}

export function decodePlaceTable(bytes: Uint8Array): PlaceTable {
  const columns = decodePackedList(bytes);
  const copyColumn = (name: keyof PlaceTable) => copyItemBuffer(columns, PLACE_TABLE_COLUMNS.indexOf(name));
  const decodeTextColumn = (name: keyof PlaceTable) =>
    decodePackedList(getItemBytes(columns, PLACE_TABLE_COLUMNS.indexOf(name)));
  return {
    latitudes: new Int32Array(copyColumn('latitudes')),
    longitudes: new Int32Array(copyColumn('longitudes')),
    names: decodeTextColumn('names'),
    kindIndices: new Uint8Array(copyColumn('kindIndices')),
    prominences: new Uint16Array(copyColumn('prominences')),
    bortleClasses: new Uint8Array(copyColumn('bortleClasses')),
    regionIndices: new Uint16Array(copyColumn('regionIndices')),
    divisionNames: decodeTextColumn('divisionNames'),
    countryNames: decodeTextColumn('countryNames'),
    countyIds: new Uint16Array(copyColumn('countyIds')),
    timeZoneIndices: new Uint16Array(copyColumn('timeZoneIndices')),
    timeZones: decodeTextColumn('timeZones'),
  };
}

export function getRowPosition(table: PlaceTable, rowIndex: number): Observer {
  return {
    latitudeDeg: table.latitudes[rowIndex] / COORDINATE_UNITS_PER_DEGREE,
    longitudeDeg: table.longitudes[rowIndex] / COORDINATE_UNITS_PER_DEGREE,
  };
}

/** Returns an identifier that does not depend on `rowIndex`, so that it stays valid when rows are added. */
export function getRowId(table: PlaceTable, rowIndex: number): string {
  const { latitudeDeg, longitudeDeg } = getRowPosition(table, rowIndex);
  return `${getItemText(table.names, rowIndex)}@${latitudeDeg},${longitudeDeg}`;
}

export function getRowKind(table: PlaceTable, rowIndex: number): PlaceKind {
  return PLACE_KINDS[table.kindIndices[rowIndex]];
}

export function getRowCountryName(table: PlaceTable, rowIndex: number): string {
  return getItemText(table.countryNames, table.regionIndices[rowIndex]);
}

/** Returns "Utah, United States", or the country alone if the division is unknown. */
export function getRowRegion(table: PlaceTable, rowIndex: number): string {
  const divisionName = getItemText(table.divisionNames, table.regionIndices[rowIndex]);
  const countryName = getRowCountryName(table, rowIndex);
  return divisionName === '' ? countryName : `${divisionName}, ${countryName}`;
}

export function getRowTimeZone(table: PlaceTable, rowIndex: number): string {
  return getItemText(table.timeZones, table.timeZoneIndices[rowIndex]);
}

/** Returns the rows within `radiusKm` of `observer`, nearest first. */
export function findRowsWithin(table: PlaceTable, observer: Observer, radiusKm: number): RowDistance[] {
  const { latitudes } = table;
  const minLatitude = (observer.latitudeDeg - radiusKm / KM_PER_DEGREE) * COORDINATE_UNITS_PER_DEGREE;
  const maxLatitude = (observer.latitudeDeg + radiusKm / KM_PER_DEGREE) * COORDINATE_UNITS_PER_DEGREE;
  const startIndex = findLowerBound(latitudes.length, (rowIndex) => latitudes[rowIndex] < minLatitude);
  const endIndex = findLowerBound(latitudes.length, (rowIndex) => latitudes[rowIndex] <= maxLatitude);

  const rows: RowDistance[] = [];
  for (let rowIndex = startIndex; rowIndex < endIndex; rowIndex++) {
    const distanceKm = computeDistanceKm(observer, getRowPosition(table, rowIndex));
    if (distanceKm <= radiusKm) rows.push({ rowIndex, distanceKm });
  }
  return rows.sort((a, b) => a.distanceKm - b.distanceKm);
}
