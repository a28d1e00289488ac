import type { Ephemeris } from '@/core/astronomy/ephemeris';
import type { Catalog } from '@/core/catalog/catalog';

import type { ReadAssetBytes } from './assets';
import { loadCatalog } from './catalog';
import { createEphemerisLoader, type EphemerisLoader } from './ephemeris';
import { createGazetteer, type Gazetteer } from './gazetteer';
import { memoizeLoad } from './memoizeLoad';

export interface SkyTables {
  readonly catalog: Catalog;
  /** Covers every search that starts at `timeMs`. */
  readonly ephemeris: Ephemeris;
  readonly timeMs: number;
}

/** The bundled tables. Each is read on first use and then shared. */
export interface BundledData extends EphemerisLoader {
  readonly gazetteer: Gazetteer;
  loadCatalog(): Promise<Catalog>;
  /** Rejects with a `RangeError` if `timeMs` is outside 1900 to 2100. */
  loadSkyTables(timeMs: number): Promise<SkyTables>;
}

export function createBundledData(readAssetBytes: ReadAssetBytes): BundledData {
  const { loadEphemeris } = createEphemerisLoader(readAssetBytes);
  const loadSharedCatalog = memoizeLoad(() => loadCatalog(readAssetBytes));

  return {
    gazetteer: createGazetteer(readAssetBytes),
    loadCatalog: loadSharedCatalog,
    loadEphemeris,
    async loadSkyTables(timeMs) {
      const [catalog, ephemeris] = await Promise.all([
        loadSharedCatalog(),
        loadEphemeris({ startMs: timeMs, endMs: timeMs }),
      ]);
      return { catalog, ephemeris, timeMs };
    },
  };
}
