import { readFile } from 'node:fs/promises';

import { createGazetteer, type Gazetteer } from '@/data/gazetteer';
import { loadLightPollutionGrid } from '@/data/lightPollution';
import { measureGridAccuracy } from '@scripts/data/places/accuracy';
import { type GeoNamesSettlement, readGeoNamesSettlements } from '@scripts/data/places/geoNames';
import { readAssetFile } from '@scripts/support/assetFiles';
import { printJsonLine, runCommand } from '@scripts/support/commandLine';

const CITY_COUNT = 100;
const MAX_PARK_DISTANCE_KM = 200;

const AREA_FILTERS: Record<string, (city: GeoNamesSettlement) => boolean> = {
  unitedStates: ({ countryCode }) => countryCode === 'US',
  // All of Türkiye has a European time zone, but Istanbul is its only large city in Europe.
  europe: ({ timeZone, countryCode, name }) =>
    timeZone.startsWith('Europe/') && (countryCode !== 'TR' || name === 'Istanbul'),
};

async function measureParkCoverage(gazetteer: Gazetteer, cities: readonly GeoNamesSettlement[]) {
  const distancesKm = await Promise.all(
    cities.map(async (city) => {
      const darkPlaces = await gazetteer.findNearestDarkPlaces(city, { maxCount: Infinity });
      return darkPlaces.find(({ kind }) => kind !== 'site')?.distanceKm ?? Infinity;
    }),
  );
  return {
    cityCount: cities.length,
    maxDistanceKm: Math.round(Math.max(...distancesKm)),
    uncoveredCities: cities
      .filter((_, index) => distancesKm[index] > MAX_PARK_DISTANCE_KM)
      .map(({ name }) => name),
  };
}

runCommand(async ([csvPath]) => {
  if (!csvPath) throw new Error('Usage: npm run evaluate:places -- SKY_BRIGHTNESS_CSV');

  const grid = await loadLightPollutionGrid(readAssetFile);
  printJsonLine({ name: 'gridAccuracy', ...measureGridAccuracy(grid, await readFile(csvPath, 'utf8')) });

  const gazetteer = createGazetteer(readAssetFile);
  const largestFirst = readGeoNamesSettlements()
    .filter(({ isDistrict }) => !isDistrict)
    .sort((a, b) => b.population - a.population);
  for (const [areaName, isInArea] of Object.entries(AREA_FILTERS)) {
    const cities = largestFirst.filter(isInArea).slice(0, CITY_COUNT);
    printJsonLine({ name: `parkCoverage.${areaName}`, ...(await measureParkCoverage(gazetteer, cities)) });
  }
});
