import { find as findTimeZones } from 'geo-tz/all';

import { loadLightPollutionGrid } from '@/data/lightPollution';
import { DARK_PLACE_ASSET_PATHS } from '@/data/placeTables';
import { type GeoNamesSettlement, readGeoNamesSettlements } from '@scripts/data/places/geoNames';
import type { PlaceNames } from '@scripts/data/places/nameKeys';
import { type Park, readParks, verifyParks } from '@scripts/data/places/parks';
import { type PlaceRow, writePlaceAssets } from '@scripts/data/places/placeAssets';
import { rankSites } from '@scripts/data/places/sites';
import { readAssetFile } from '@scripts/support/assetFiles';

const DARK_PLACE_COUNT = 1771;
/** In search results, a park ranks with a town of this population. */
const PARK_EQUIVALENT_POPULATION = 100_000;

const DESIGNATION_SUFFIX = / (National|State|Provincial|Regional|Natural|Nature|Biosphere|Dark Sky) .*$/;

function getParkNames({ name }: Park): PlaceNames {
  return {
    name,
    commonName: name.replace(DESIGNATION_SUFFIX, ''),
    alternateNames: [name.replace('National Park', 'NP').replace('State Park', 'SP')],
  };
}

function getSiteNames({ name, asciiName }: GeoNamesSettlement): PlaceNames {
  return { name, commonName: `Near ${name}`, alternateNames: [asciiName] };
}

export async function buildAssets(): Promise<void> {
  const grid = await loadLightPollutionGrid(readAssetFile);
  const settlements = readGeoNamesSettlements();
  const parks = verifyParks(readParks(), settlements).map((park) => ({
    ...park,
    ...getParkNames(park),
    countyCode: '',
    population: PARK_EQUIVALENT_POPULATION,
  }));
  const sites = rankSites(settlements, parks, grid)
    .slice(0, DARK_PLACE_COUNT - parks.length)
    .map((village) => ({
      ...village,
      kind: 'site' as const,
      ...getSiteNames(village),
    }));

  const rows = [...parks, ...sites].map((row): PlaceRow => ({
    ...row,
    bortle: grid.getBortleClass(row),
    timeZone: findTimeZones(row.latitudeDeg, row.longitudeDeg)[0],
  }));
  if (rows.length !== DARK_PLACE_COUNT) {
    throw new Error(`The dark-place row count must be ${DARK_PLACE_COUNT}, received ${rows.length}`);
  }
  await writePlaceAssets(DARK_PLACE_ASSET_PATHS, rows);
}
