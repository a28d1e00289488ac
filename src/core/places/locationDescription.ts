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
} from './placeTable';
import { formatCoordinates } from './placeText';

export type LocationDescription = Pick<Place, 'label' | 'region'>;

const SEARCH_RADIUS_KM = 80;
/** Beyond this distance from the edge of a settlement, the label reads "Near …". */
const OUTSKIRTS_WIDTH_KM = 10;
const URBAN_DENSITY_PER_KM2 = 5000;
/** A row marked as a district belongs to some city, so a city of lower density may contain it. */
const DISTRICT_RADIUS_FACTOR = 2;

function estimateRadiusKm(settlements: PlaceTable, rowIndex: number): number {
  const population = 10 ** (settlements.prominences[rowIndex] / PROMINENCE_PER_DECADE);
  return Math.sqrt(population / URBAN_DENSITY_PER_KM2 / Math.PI);
}

/**
 * Returns the largest settlement that contains the observer and shares the region of the nearest row, else the
 * nearest row. GeoNames lists many districts, such as Brooklyn, as settlements of their own.
 */
function findEnclosingSettlement(settlements: PlaceTable, nearbyRows: readonly RowDistance[]): RowDistance {
  const { prominences, regionIndices } = settlements;
  const [nearestRow] = nearbyRows;
  const radiusFactor =
    getRowKind(settlements, nearestRow.rowIndex) === 'district' ? DISTRICT_RADIUS_FACTOR : 1;
  const enclosingRows = nearbyRows
    .filter(
      ({ rowIndex, distanceKm }) =>
        regionIndices[rowIndex] === regionIndices[nearestRow.rowIndex] &&
        getRowKind(settlements, rowIndex) !== 'district' &&
        distanceKm <= radiusFactor * estimateRadiusKm(settlements, rowIndex),
    )
    .sort((a, b) => prominences[b.rowIndex] - prominences[a.rowIndex]);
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
