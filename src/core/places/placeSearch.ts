import { findDarkPlaceBortleClass, readDarkPlace } from './darkPlaces';
import { matchRows, MAX_MATCH_COUNT, type SearchableTable } from './nameMatching';
import { getItemText } from './packedList';
import type { Place } from './place';
import { getRowId, getRowPosition, getRowRegion, getRowTimeZone, type PlaceTable } from './placeTable';

/** Longer than any name with its region and country. */
const MAX_TEXT_LENGTH = 200;

function readSettlement(settlements: PlaceTable, rowIndex: number, darkPlaces: PlaceTable): Place {
  const position = getRowPosition(settlements, rowIndex);
  return {
    ...position,
    id: getRowId(settlements, rowIndex),
    label: getItemText(settlements.names, rowIndex),
    region: getRowRegion(settlements, rowIndex),
    timeZone: getRowTimeZone(settlements, rowIndex),
    isTimeZoneEstimated: false,
    bortle: findDarkPlaceBortleClass(darkPlaces, position) ?? settlements.bortleClasses[rowIndex],
    source: 'search',
  };
}

/** Returns up to 20 settlements and dark places, best first, and none for `text` over 200 characters. */
export function searchPlaces(
  settlements: SearchableTable,
  darkPlaces: SearchableTable,
  text: string,
): Place[] {
  if (text.length > MAX_TEXT_LENGTH) return [];

  return [settlements, darkPlaces]
    .flatMap((searchable) => matchRows(searchable, text).map((match) => ({ searchable, match })))
    .sort((a, b) => b.match.score - a.match.score)
    .slice(0, MAX_MATCH_COUNT)
    .map(({ searchable, match: { rowIndex } }) =>
      searchable === darkPlaces
        ? readDarkPlace(darkPlaces.table, rowIndex)
        : readSettlement(settlements.table, rowIndex, darkPlaces.table),
    );
}
