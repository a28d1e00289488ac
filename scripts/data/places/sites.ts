import type { Observer } from '@/core/astronomy/coordinates';
import { findLowerBound } from '@/core/math/numericSearch';
import { computeDistanceKm, KM_PER_DEGREE } from '@/core/places/geodesy';
import type { LightPollutionGrid } from '@/core/places/lightPollutionGrid';

import type { GeoNamesSettlement } from './geoNames';

const MAX_POPULATION = 5000;
const MAX_BORTLE = 4;
const CELL_SIZE_DEG = 1.5;
/** A site nearer to a park than this would repeat the park in the list. */
const MIN_PARK_DISTANCE_KM = 15;
const SURROUNDING_OFFSETS_DEG = [-0.2, -0.1, 0, 0.1, 0.2];

/** Breaks ties between villages of the same class. Lower is darker. */
function sumSurroundingClasses(grid: LightPollutionGrid, { latitudeDeg, longitudeDeg }: Observer): number {
  let classSum = 0;
  for (const northDeg of SURROUNDING_OFFSETS_DEG) {
    for (const eastDeg of SURROUNDING_OFFSETS_DEG) {
      classSum += grid.getBortleClass({
        latitudeDeg: latitudeDeg + northDeg,
        longitudeDeg: longitudeDeg + eastDeg,
      });
    }
  }
  return classSum;
}

function findDarkestVillagePerCell(
  settlements: readonly GeoNamesSettlement[],
  grid: LightPollutionGrid,
): GeoNamesSettlement[] {
  const darkestFirst = settlements
    .filter(({ population }) => population <= MAX_POPULATION)
    .map((village) => ({ village, bortle: grid.getBortleClass(village) }))
    .filter(({ bortle }) => bortle <= MAX_BORTLE)
    .map((candidate) => ({ ...candidate, classSum: sumSurroundingClasses(grid, candidate.village) }))
    .sort(
      (a, b) => a.bortle - b.bortle || a.classSum - b.classSum || a.village.population - b.village.population,
    );

  const villageByCell = new Map<string, GeoNamesSettlement>();
  for (const { village } of darkestFirst) {
    const cellKey = `${Math.floor(village.latitudeDeg / CELL_SIZE_DEG)},${Math.floor(village.longitudeDeg / CELL_SIZE_DEG)}`;
    if (!villageByCell.has(cellKey)) villageByCell.set(cellKey, village);
  }
  return [...villageByCell.values()];
}

/** Scans north and south from `origin` until the latitude difference alone exceeds the least distance so far. */
function findNearestIndex(sortedByLatitude: readonly Observer[], origin: Observer): number {
  const startIndex = findLowerBound(
    sortedByLatitude.length - 1,
    (index) => sortedByLatitude[index].latitudeDeg < origin.latitudeDeg,
  );
  let nearest = { index: startIndex, distanceKm: Infinity };
  for (const step of [1, -1]) {
    for (let index = startIndex; index >= 0 && index < sortedByLatitude.length; index += step) {
      const candidate = sortedByLatitude[index];
      if (step * (candidate.latitudeDeg - origin.latitudeDeg) * KM_PER_DEGREE > nearest.distanceKm) break;
      const distanceKm = computeDistanceKm(origin, candidate);
      if (distanceKm < nearest.distanceKm) nearest = { index, distanceKm };
    }
  }
  return nearest.index;
}

/** Returns the darkest village of each 1.5° cell, in descending order of the population to which it is the nearest. */
export function rankSites(
  settlements: readonly GeoNamesSettlement[],
  parks: readonly Observer[],
  grid: LightPollutionGrid,
): GeoNamesSettlement[] {
  const countedSettlements = settlements.filter(
    ({ isDistrict, population }) => !isDistrict && population > 0,
  );
  const sites = findDarkestVillagePerCell(countedSettlements, grid)
    .filter((village) => parks.every((park) => computeDistanceKm(village, park) >= MIN_PARK_DISTANCE_KM))
    .sort((a, b) => a.latitudeDeg - b.latitudeDeg);

  const rankedSites = sites.map((site) => ({ site, servedPopulation: 0 }));
  for (const settlement of countedSettlements) {
    rankedSites[findNearestIndex(sites, settlement)].servedPopulation += settlement.population;
  }
  return rankedSites.sort((a, b) => b.servedPopulation - a.servedPopulation).map(({ site }) => site);
}
