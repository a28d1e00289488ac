import { decodePlaceTable, type PlaceTable } from '@/core/places/placeTable';
import { decodeSearchIndex, type SearchIndex } from '@/core/places/searchIndex';

import type { ReadAssetBytes } from './assets';

export const SETTLEMENT_ASSET_PATHS = {
  table: 'data/settlements.bin',
  searchIndex: 'data/settlement-search.bin',
};

export async function loadSettlementTable(readAssetBytes: ReadAssetBytes): Promise<PlaceTable> {
  return decodePlaceTable(await readAssetBytes(SETTLEMENT_ASSET_PATHS.table));
}

export async function loadSettlementSearchIndex(readAssetBytes: ReadAssetBytes): Promise<SearchIndex> {
  return decodeSearchIndex(await readAssetBytes(SETTLEMENT_ASSET_PATHS.searchIndex));
}
