import type { Observer } from '@/core/astronomy/coordinates';
import { encodePackedList, encodePackedTexts } from '@/core/places/packedList';
import {
  COORDINATE_UNITS_PER_DEGREE,
  PLACE_KINDS,
  PLACE_TABLE_COLUMNS,
  type PlaceKind,
  type PlaceTable,
  PROMINENCE_PER_DECADE,
  UNKNOWN_COUNTY_ID,
} from '@/core/places/placeTable';
import { NAME_KEY_KINDS, SEARCH_INDEX_COLUMNS, type SearchIndex } from '@/core/places/searchIndex';
import { splitSearchWords } from '@/core/places/searchWords';
import { computeCharacterMask } from '@/core/text/editDistance';
import type { PlaceAssetPaths } from '@/data/placeTables';
import { writeAssetFile } from '@scripts/support/assetFiles';

import { buildNameKeys, type PlaceNames } from './nameKeys';
import { describeRegion, getRegionCode, type Region, type RegionCodes } from './regions';

export interface PlaceRow extends Observer, PlaceNames, RegionCodes {
  readonly kind: PlaceKind;
  /** Empty if unknown. */
  readonly countyCode: string;
  /** Sets the rank in search results. */
  readonly population: number;
  readonly bortle: number;
  readonly timeZone: string;
}

/** Returns the first row for each distinct key, and for every row the index of its key among them. */
function encodeDictionary(
  rows: readonly PlaceRow[],
  getKey: (row: PlaceRow) => string,
): { distinctRows: PlaceRow[]; indices: Uint16Array } {
  const distinctRows: PlaceRow[] = [];
  const indexByKey = new Map<string, number>();
  const indices = Uint16Array.from(rows, (row) => {
    const index = indexByKey.get(getKey(row)) ?? distinctRows.push(row) - 1;
    indexByKey.set(getKey(row), index);
    return index;
  });
  return { distinctRows, indices };
}

function encodeTable(
  rows: readonly PlaceRow[],
  regions: readonly Region[],
  regionIndices: Uint16Array,
): Uint8Array {
  const timeZones = encodeDictionary(rows, (row) => row.timeZone);
  const counties = encodeDictionary(rows, (row) => row.countyCode);
  const columns: Record<keyof PlaceTable, ArrayBufferView> = {
    latitudes: Int32Array.from(rows, (row) => Math.round(row.latitudeDeg * COORDINATE_UNITS_PER_DEGREE)),
    longitudes: Int32Array.from(rows, (row) => Math.round(row.longitudeDeg * COORDINATE_UNITS_PER_DEGREE)),
    names: encodePackedTexts(rows.map((row) => row.name)),
    kindIndices: Uint8Array.from(rows, (row) => PLACE_KINDS.indexOf(row.kind)),
    prominences: Uint16Array.from(rows, (row) =>
      Math.round(Math.log10(row.population + 1) * PROMINENCE_PER_DECADE),
    ),
    bortleClasses: Uint8Array.from(rows, (row) => row.bortle),
    regionIndices,
    divisionNames: encodePackedTexts(regions.map((region) => region.divisionName)),
    countryNames: encodePackedTexts(regions.map((region) => region.countryName)),
    countyIds: counties.indices.map((countyIndex, rowIndex) =>
      rows[rowIndex].countyCode === '' ? UNKNOWN_COUNTY_ID : countyIndex + 1,
    ),
    timeZoneIndices: timeZones.indices,
    timeZones: encodePackedTexts(timeZones.distinctRows.map((row) => row.timeZone)),
  };
  return encodePackedList(PLACE_TABLE_COLUMNS.map((name) => columns[name]));
}

/** Orders by UTF-16 code unit, as `findKeyRange` requires. */
function compareKeys(a: { key: string }, b: { key: string }): number {
  return Number(a.key > b.key) - Number(a.key < b.key);
}

function encodeSearchIndex(rows: readonly PlaceRow[], regions: readonly Region[]): Uint8Array {
  const nameEntries = rows
    .flatMap((row, rowIndex) => [...buildNameKeys(row)].map(([key, kind]) => ({ key, kind, rowIndex })))
    .sort(compareKeys);
  const primaryKeyIndices = nameEntries.flatMap(({ kind }, keyIndex) => (kind === 'primary' ? keyIndex : []));
  const regionEntries = regions
    .flatMap(({ searchTerms }, regionIndex) =>
      [...new Set(searchTerms.flatMap(splitSearchWords))].map((key) => ({ key, regionIndex })),
    )
    .sort(compareKeys);
  const columns: Record<keyof SearchIndex, ArrayBufferView> = {
    nameKeys: encodePackedTexts(nameEntries.map((entry) => entry.key)),
    nameRowIndices: Uint32Array.from(nameEntries, (entry) => entry.rowIndex),
    nameKindIndices: Uint8Array.from(nameEntries, (entry) => NAME_KEY_KINDS.indexOf(entry.kind)),
    primaryKeyIndices: Uint32Array.from(primaryKeyIndices),
    primaryKeyMasks: Int32Array.from(primaryKeyIndices, (index) =>
      computeCharacterMask(nameEntries[index].key),
    ),
    regionKeys: encodePackedTexts(regionEntries.map((entry) => entry.key)),
    regionIndices: Uint16Array.from(regionEntries, (entry) => entry.regionIndex),
  };
  return encodePackedList(SEARCH_INDEX_COLUMNS.map((name) => columns[name]));
}

/** Writes `rows`, in any order, as a `PlaceTable` and its `SearchIndex`. */
export async function writePlaceAssets(
  assetPaths: PlaceAssetPaths,
  rows: readonly PlaceRow[],
): Promise<void> {
  const sortedRows = [...rows].sort((a, b) => a.latitudeDeg - b.latitudeDeg);
  const regionDictionary = encodeDictionary(sortedRows, getRegionCode);
  const regions = regionDictionary.distinctRows.map(describeRegion);
  await writeAssetFile(assetPaths.table, encodeTable(sortedRows, regions, regionDictionary.indices));
  await writeAssetFile(assetPaths.searchIndex, encodeSearchIndex(sortedRows, regions));
}
