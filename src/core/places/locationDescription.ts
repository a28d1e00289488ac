import type { Observer } from '@/core/astronomy/coordinates';

import { getItemText } from './packedList';
import type { Place } from './place';
import {
  findRowsWithin,
  getRowKind,
  getRowRegion,
  type PlaceTable,
  PROMINENCE_PER_DECADE,
  type RowDistance,
  UNKNOWN_COUNTY_ID,
} from './placeTable';
import { formatCoordinates } from './placeText';

export type LocationDescription = Pick<Place, 'label' | 'region'>;

const SEARCH_RADIUS_KM = 80;
/** Beyond this distance from the edge of a settlement, the label reads "Near …". */
const OUTSKIRTS_WIDTH_KM = 10;
const URBAN_DENSITY_PER_KM2 = 5000;
/** A row marked as a district belongs to some city, so a city of lower density may contain it. */
const DISTRICT_RADIUS_FACTOR = 2;
/** Beyond this fraction of a suburb's radius, the observer may already be inside the adjacent city. */
const CORE_RADIUS_FRACTION = 0.7;

function estimateRadiusKm(settlements: PlaceTable, rowIndex: number): number {
  const population = 10 ** (settlements.prominences[rowIndex] / PROMINENCE_PER_DECADE);
  return Math.sqrt(population / URBAN_DENSITY_PER_KM2 / Math.PI);
}

function isCountyCompatible({ countyIds }: PlaceTable, row: RowDistance, otherRow: RowDistance): boolean {
  const ids = [countyIds[row.rowIndex], countyIds[otherRow.rowIndex]];
  return ids[0] === ids[1] || ids.includes(UNKNOWN_COUNTY_ID);
}

/**
 * Returns the largest settlement that contains the observer and shares the region of the nearest row, else the
 * nearest row. GeoNames lists many districts, such as Brooklyn, as settlements of their own. A different county
 * distinguishes a separate town, such as Cambridge beside Boston.
 */
function findEnclosingSettlement(settlements: PlaceTable, nearbyRows: readonly RowDistance[]): RowDistance {
  const { prominences, regionIndices } = settlements;
  const [nearestRow] = nearbyRows;
  const isDistrict = getRowKind(settlements, nearestRow.rowIndex) === 'district';
  const radiusFactor = isDistrict ? DISTRICT_RADIUS_FACTOR : 1;
  const enclosingRows = nearbyRows
    .filter(
      ({ rowIndex, distanceKm }) =>
        regionIndices[rowIndex] === regionIndices[nearestRow.rowIndex] &&
        getRowKind(settlements, rowIndex) !== 'district' &&
        distanceKm <= radiusFactor * estimateRadiusKm(settlements, rowIndex),
    )
    .sort((a, b) => prominences[b.rowIndex] - prominences[a.rowIndex]);
  const sameCountyRow = enclosingRows.find((row) => isCountyCompatible(settlements, row, nearestRow));
  if (sameCountyRow) return sameCountyRow;

  const coreRadiusKm = CORE_RADIUS_FRACTION * estimateRadiusKm(settlements, nearestRow.rowIndex);
  if (!isDistrict && nearestRow.distanceKm <= coreRadiusKm) return nearestRow;
  return enclosingRows[0] ?? nearestRow;
}

/** Names `observer` after a settlement within 80 km, or else by its coordinates, with an empty `region`. */
export function describeLocation(settlements: PlaceTable, observer: Observer): LocationDescription {
  const nearbyRows = findRowsWithin(settlements, observer, SEARCH_RADIUS_KM);
  if (nearbyRows.length === 0) return { label: formatCoordinates(observer), region: '' };

  const { rowIndex, distanceKm } = findEnclosingSettlement(settlements, nearbyRows);
  const name = getItemText(settlements.names, rowIndex);
  const isOutside = distanceKm > estimateRadiusKm(settlements, rowIndex) + OUTSKIRTS_WIDTH_KM;
  return { label: isOutside ? `Near ${name}` : name, region: getRowRegion(settlements, rowIndex) };
}
