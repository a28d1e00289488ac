import type { Observer } from '@/core/astronomy/coordinates';
import {
  type DarkPlaceOptions,
  findDarkPlaceBortleClass,
  findNearestDarkPlaces,
  type NearbyDarkPlace,
} from '@/core/places/darkPlaces';
import { describeLocation, type LocationDescription } from '@/core/places/locationDescription';
import type { Place } from '@/core/places/place';
import { searchPlaces, type SearchTables, suggestPlaces } from '@/core/places/placeSearch';

import type { ReadAssetBytes } from './assets';
import { loadLightPollutionGrid } from './lightPollution';
import { memoizeLoad } from './memoizeLoad';
import { createPlaceTableLoader, DARK_PLACE_ASSET_PATHS, SETTLEMENT_ASSET_PATHS } from './placeTables';

/** Offline place lookups. A method rejects if an asset cannot be read, and its next call reads it again. */
export interface Gazetteer {
  /** Returns the class, from 1 to 9, of a dark place within 5 km, or else of the light-pollution grid. */
  getBortleClass(observer: Observer): Promise<number>;
  /** Returns "Moab" in a settlement, "Near Moab" within 80 km of one, and formatted coordinates elsewhere. */
  describeLocation(observer: Observer): Promise<LocationDescription>;
  /** Returns up to 20 places, best first. Empty `text` returns none, but still loads the search tables. */
  searchPlaces(text: string): Promise<Place[]>;
  /** Returns up to 5 approximate matches, for `text` that `searchPlaces` does not match. */
  suggestPlaces(text: string): Promise<Place[]>;
  /** Returns the nearest dark places, nearest first. */
  findNearestDarkPlaces(observer: Observer, options?: DarkPlaceOptions): Promise<NearbyDarkPlace[]>;
}

/** Creates a gazetteer that reads each asset on first use. */
export function createGazetteer(readAssetBytes: ReadAssetBytes): Gazetteer {
  const loadGrid = memoizeLoad(() => loadLightPollutionGrid(readAssetBytes));
  const darkPlaceLoader = createPlaceTableLoader(readAssetBytes, DARK_PLACE_ASSET_PATHS);
  const settlementLoader = createPlaceTableLoader(readAssetBytes, SETTLEMENT_ASSET_PATHS);

  async function loadSearchTables(): Promise<SearchTables> {
    const [settlements, darkPlaces] = await Promise.all([
      settlementLoader.loadSearchableTable(),
      darkPlaceLoader.loadSearchableTable(),
    ]);
    return { settlements, darkPlaces };
  }

  return {
    async getBortleClass(observer) {
      const [darkPlaces, grid] = await Promise.all([darkPlaceLoader.loadTable(), loadGrid()]);
      return findDarkPlaceBortleClass(darkPlaces, observer) ?? grid.getBortleClass(observer);
    },
    async describeLocation(observer) {
      return describeLocation(await settlementLoader.loadTable(), observer);
    },
    async searchPlaces(text) {
      return searchPlaces(await loadSearchTables(), text);
    },
    async suggestPlaces(text) {
      return suggestPlaces(await loadSearchTables(), text);
    },
    async findNearestDarkPlaces(observer, options) {
      return findNearestDarkPlaces(await darkPlaceLoader.loadTable(), observer, options);
    },
  };
}
