import { decodePlaceTable, type PlaceTable } from '@/core/places/placeTable';
import { decodeSearchIndex, type SearchIndex } from '@/core/places/searchIndex';

import type { ReadAssetBytes } from './assets';

export const DARK_PLACE_ASSET_PATHS = {
  table: 'data/dark-places.bin',
  searchIndex: 'data/dark-place-search.bin',
};

export async function loadDarkPlaceTable(readAssetBytes: ReadAssetBytes): Promise<PlaceTable> {
  return decodePlaceTable(await readAssetBytes(DARK_PLACE_ASSET_PATHS.table));
}

export async function loadDarkPlaceSearchIndex(readAssetBytes: ReadAssetBytes): Promise<SearchIndex> {
  return decodeSearchIndex(await readAssetBytes(DARK_PLACE_ASSET_PATHS.searchIndex));
}
