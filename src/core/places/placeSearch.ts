import { findDarkPlaceBortleClass, readDarkPlace } from './darkPlaces';
import { matchRows, MAX_MATCH_COUNT, type PlaceQuery, type SearchableTable } from './nameMatching';
import { getItemText } from './packedList';
import type { Place } from './place';
import { getRowId, getRowPosition, getRowRegion, getRowTimeZone, type PlaceTable } from './placeTable';
import { listRelaxedQueries } from './relaxedQueries';
import { splitSearchSegments } from './searchWords';

export interface SearchTables {
  readonly settlements: SearchableTable;
  readonly darkPlaces: SearchableTable;
}

/** Longer than any name with its region and country. */
const MAX_TEXT_LENGTH = 200;
const MAX_SUGGESTION_COUNT = 5;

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

function runQuery({ settlements, darkPlaces }: SearchTables, query: PlaceQuery, maxCount: number): Place[] {
  return [settlements, darkPlaces]
    .flatMap((searchable) => matchRows(searchable, query).map((match) => ({ searchable, match })))
    .sort((a, b) => b.match.score - a.match.score)
    .slice(0, maxCount)
    .map(({ searchable, match: { rowIndex } }) =>
      searchable === darkPlaces
        ? readDarkPlace(darkPlaces.table, rowIndex)
        : readSettlement(settlements.table, rowIndex, darkPlaces.table),
    );
}

/** Returns up to 20 settlements and dark places, best first, and none for `text` over 200 characters. */
export function searchPlaces(tables: SearchTables, text: string): Place[] {
  if (text.length > MAX_TEXT_LENGTH) return [];
  return runQuery(tables, { segments: splitSearchSegments(text), nameMatching: 'prefix' }, MAX_MATCH_COUNT);
}

/** Returns up to 5 places for `text` that is misspelled or has words that the index lacks, such as a postal code. */
export function suggestPlaces(tables: SearchTables, text: string): Place[] {
  if (text.length > MAX_TEXT_LENGTH) return [];
  for (const query of listRelaxedQueries(text)) {
    const places = runQuery(tables, query, MAX_SUGGESTION_COUNT);
    if (places.length > 0) return places;
  }
  return [];
}
