import { convertJ2000ToHorizontal } from '@/core/astronomy/earthOrientation';
import { createObservingSite } from '@/core/astronomy/observingSite';
import type { Catalog } from '@/core/catalog/catalog';
import { getFixedDirectionJ2000 } from '@/core/catalog/direction';
import {
  createObjectSearchIndex,
  type ObjectSearchIndex,
  searchSkyObjects,
} from '@/core/search/objectSearch';
import { loadCatalog } from '@/data/catalog';
import { createEphemerisLoader, type EphemerisLoader } from '@/data/ephemeris';
import { createGazetteer, type Gazetteer } from '@/data/gazetteer';
import { readAssetFile } from '@scripts/support/assetFiles';

import { type AlmanacQuery, parseQuery } from './query';
import { computeSkyReport } from './skyReport';

const DARK_PLACE_COUNT = 20;

interface AlmanacData {
  readonly catalog: Catalog;
  readonly searchIndex: ObjectSearchIndex;
  readonly ephemerisLoader: EphemerisLoader;
  readonly gazetteer: Gazetteer;
}

export async function loadAlmanacData(): Promise<AlmanacData> {
  const catalog = await loadCatalog(readAssetFile);
  return {
    catalog,
    searchIndex: createObjectSearchIndex(catalog),
    ephemerisLoader: createEphemerisLoader(readAssetFile),
    gazetteer: createGazetteer(readAssetFile),
  };
}

function computeStarPositions(catalog: Catalog, query: AlmanacQuery) {
  const entries = (query.hipIds ?? []).map((hipId) => {
    const directionJ2000 = getFixedDirectionJ2000(catalog, { kind: 'star', id: hipId });
    return [`hip${hipId}`, convertJ2000ToHorizontal(directionJ2000, query, query.timeMs)] as const;
  });
  return Object.fromEntries(entries);
}

async function answerQuery(
  { catalog, searchIndex, ephemerisLoader, gazetteer }: AlmanacData,
  query: AlmanacQuery,
) {
  const { timeMs, searchText } = query;
  const ephemeris = await ephemerisLoader.loadEphemeris({ startMs: timeMs, endMs: timeMs });
  const bortle = await gazetteer.getBortleClass(query);
  const darkPlaces = await gazetteer.findNearestDarkPlaces(query, { maxCount: DARK_PLACE_COUNT });
  const { positions, darkInterval, events } = computeSkyReport(
    ephemeris,
    createObservingSite({ ...query, bortle }),
    timeMs,
  );
  return {
    positions: { ...positions, ...computeStarPositions(catalog, query) },
    bortle,
    darkInterval,
    events,
    darkPlaces: darkPlaces.map((place) => ({
      name: place.name,
      kind: place.kind,
      latitudeDeg: place.latitudeDeg,
      longitudeDeg: place.longitudeDeg,
      bortle: place.bortle,
    })),
    ...(typeof searchText === 'string' && {
      searchResults: searchSkyObjects(searchIndex, searchText).map(({ name }) => name),
    }),
  };
}

/** Answers one line of JSON. A failure becomes `{ error }`, so that the remaining lines still run. */
export async function answerQueryLine(data: AlmanacData, line: string) {
  try {
    return await answerQuery(data, parseQuery(line));
  } catch (error) {
    return { error: error instanceof Error ? error.message : String(error) };
  }
}
