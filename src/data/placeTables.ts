import type { SearchableTable } from '@/core/places/nameMatching';
import { decodePlaceTable, type PlaceTable } from '@/core/places/placeTable';
import { decodeSearchIndex } from '@/core/places/searchIndex';

import type { ReadAssetBytes } from './assets';
import { memoizeLoad } from './memoizeLoad';

export interface PlaceAssetPaths {
  readonly table: string;
  readonly searchIndex: string;
}

export const SETTLEMENT_ASSET_PATHS = {
  table: 'data/settlements.bin',
  searchIndex: 'data/settlement-search.bin',
} satisfies PlaceAssetPaths;

export const DARK_PLACE_ASSET_PATHS = {
  table: 'data/dark-places.bin',
  searchIndex: 'data/dark-place-search.bin',
} satisfies PlaceAssetPaths;

interface PlaceTableLoader {
  loadTable(): Promise<PlaceTable>;
  loadSearchableTable(): Promise<SearchableTable>;
}

/** Returns a loader that reads each asset once, and the larger search index only for a search. */
export function createPlaceTableLoader(
  readAssetBytes: ReadAssetBytes,
  assetPaths: PlaceAssetPaths,
): PlaceTableLoader {
  const loadTable = memoizeLoad(async () => decodePlaceTable(await readAssetBytes(assetPaths.table)));
  const loadSearchableTable = memoizeLoad(async () => {
    const [table, indexBytes] = await Promise.all([loadTable(), readAssetBytes(assetPaths.searchIndex)]);
    return { table, searchIndex: decodeSearchIndex(indexBytes) };
  });
  return { loadTable, loadSearchableTable };
}
