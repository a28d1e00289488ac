import { strFromU8 } from 'fflate';

import { type Catalog, type CatalogRecords, createCatalog } from '@/core/catalog/catalog';
import { createStarTable } from '@/core/catalog/starTableFormat';

import type { ReadAssetBytes } from './assets';

export const STAR_TABLE_ASSET_PATH = 'data/stars.bin';
export const CATALOG_RECORDS_ASSET_PATH = 'data/catalog-records.bin';
export const CATALOG_ASSET_PATHS = [STAR_TABLE_ASSET_PATH, CATALOG_RECORDS_ASSET_PATH];

export async function loadCatalog(readAssetBytes: ReadAssetBytes): Promise<Catalog> {
  const [starBytes, recordBytes] = await Promise.all([
    readAssetBytes(STAR_TABLE_ASSET_PATH),
    readAssetBytes(CATALOG_RECORDS_ASSET_PATH),
  ]);
  // The copy starts at offset 0 of its own buffer, as the typed array views require.
  const stars = createStarTable(new Uint8Array(starBytes).buffer);
  // The JSON is ASCII, so the faster Latin-1 decoder applies.
  const records: CatalogRecords = JSON.parse(strFromU8(recordBytes, true));
  return createCatalog(stars, records);
}
