import { findLowerBound } from '@/core/math/numericSearch';

import { type PlaceTable, PROMINENCE_PER_DECADE } from './placeTable';
import { findKeyRange, NAME_KEY_KINDS, type NameKeyKind, type SearchIndex } from './searchIndex';
import type { SearchSegments } from './searchWords';
import { findSimilarNames } from './similarNames';

export interface SearchableTable {
  readonly table: PlaceTable;
  readonly searchIndex: SearchIndex;
}

export interface PlaceQuery {
  /** A name, optionally followed by a region or country. */
  readonly segments: SearchSegments;
  /** `prefix` matches the start of a name, and `approximate` a whole name within a few edits. */
  readonly nameMatching: 'prefix' | 'approximate';
}

interface RowMatch {
  readonly rowIndex: number;
  /** The prominence of the row plus the bonuses below. Higher is better. */
  readonly score: number;
}

/** The score bonus of each region that matches a qualifier, keyed by region index. */
type RegionBonuses = ReadonlyMap<number, number>;

export const MAX_MATCH_COUNT = 20;

/** In decades of population: a bonus of 1 ranks a place with one that is 10 times as large. */
const NAME_BONUS_DECADES: Record<NameKeyKind, { exact: number; prefix: number }> = {
  primary: { exact: 1.5, prefix: 0 },
  alternate: { exact: -0.25, prefix: -1.75 },
  suffix: { exact: -0.5, prefix: -1.25 },
};
const EXACT_NAME_BONUSES = NAME_KEY_KINDS.map(
  (kind) => NAME_BONUS_DECADES[kind].exact * PROMINENCE_PER_DECADE,
);
const PREFIX_NAME_BONUSES = NAME_KEY_KINDS.map(
  (kind) => NAME_BONUS_DECADES[kind].prefix * PROMINENCE_PER_DECADE,
);
const BONUS_PER_EDIT = -1.5 * PROMINENCE_PER_DECADE;

// These are negative so that "san fr" ranks San Francisco above the places in France that start with "san".
const EXACT_REGION_BONUS = -0.5 * PROMINENCE_PER_DECADE;
const PREFIX_REGION_BONUS = -2 * PROMINENCE_PER_DECADE;
const REGION_ONLY_BONUS = -2.5 * PROMINENCE_PER_DECADE;

/** Inserts a row into `matches`, which stays sorted, unique by row and at most `MAX_MATCH_COUNT` long. */
function insertMatch(matches: RowMatch[], rowIndex: number, score: number): void {
  const existingIndex = matches.findIndex((match) => match.rowIndex === rowIndex);
  if (existingIndex !== -1) {
    if (matches[existingIndex].score >= score) return;
    matches.splice(existingIndex, 1);
  }
  const insertionIndex = findLowerBound(matches.length, (index) => matches[index].score >= score);
  matches.splice(insertionIndex, 0, { rowIndex, score });
  if (matches.length > MAX_MATCH_COUNT) matches.pop();
}

/** Returns the score that a row must exceed to enter `matches`. */
function getThresholdScore(matches: readonly RowMatch[]): number {
  return matches.length < MAX_MATCH_COUNT ? -Infinity : matches[MAX_MATCH_COUNT - 1].score;
}

/** Inserts the rows with a name that starts with `nameKey`. A `regionBonuses` of null allows every region. */
function insertPrefixMatches(
  matches: RowMatch[],
  { table, searchIndex }: SearchableTable,
  nameKey: string,
  regionBonuses: RegionBonuses | null,
): void {
  const { prominences, regionIndices } = table;
  const { nameKeys, nameRowIndices, nameKindIndices } = searchIndex;
  const { startIndex, exactEndIndex, endIndex } = findKeyRange(nameKeys, nameKey);
  let thresholdScore = getThresholdScore(matches);
  for (let keyIndex = startIndex; keyIndex < endIndex; keyIndex++) {
    const rowIndex = nameRowIndices[keyIndex];
    const regionBonus = regionBonuses ? regionBonuses.get(regionIndices[rowIndex]) : 0;
    if (regionBonus === undefined) continue;

    const nameBonuses = keyIndex < exactEndIndex ? EXACT_NAME_BONUSES : PREFIX_NAME_BONUSES;
    const score = prominences[rowIndex] + nameBonuses[nameKindIndices[keyIndex]] + regionBonus;
    if (score > thresholdScore) {
      insertMatch(matches, rowIndex, score);
      thresholdScore = getThresholdScore(matches);
    }
  }
}

/** Inserts the rows with a name similar to `nameKey`. A `regionBonuses` of null allows every region. */
function insertApproximateMatches(
  matches: RowMatch[],
  { table, searchIndex }: SearchableTable,
  nameKey: string,
  regionBonuses: RegionBonuses | null,
): void {
  const { prominences, regionIndices } = table;
  const isInRegion = (rowIndex: number) => !regionBonuses || regionBonuses.has(regionIndices[rowIndex]);
  for (const { rowIndex, editCount } of findSimilarNames(searchIndex, nameKey, isInRegion)) {
    const regionBonus = regionBonuses?.get(regionIndices[rowIndex]) ?? 0;
    insertMatch(matches, rowIndex, prominences[rowIndex] + editCount * BONUS_PER_EDIT + regionBonus);
  }
}

/** Inserts the rows of the regions that match exactly, for text such as "utah" that names no place. */
function insertRegionMatches(matches: RowMatch[], table: PlaceTable, regionBonuses: RegionBonuses): void {
  if (![...regionBonuses.values()].includes(EXACT_REGION_BONUS)) return;

  const { prominences, regionIndices } = table;
  const isExactRegion = new Array<boolean>(table.countryNames.itemCount).fill(false);
  regionBonuses.forEach((bonus, regionIndex) => (isExactRegion[regionIndex] = bonus === EXACT_REGION_BONUS));
  const rowCount = regionIndices.length;
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    if (!isExactRegion[regionIndices[rowIndex]]) continue;
    const score = prominences[rowIndex] + REGION_ONLY_BONUS;
    if (score > getThresholdScore(matches)) insertMatch(matches, rowIndex, score);
  }
}

/** Returns the regions of `regionBonuses`, or of all if it is null, that have a word starting with `word`. */
function filterRegions(
  searchIndex: SearchIndex,
  word: string,
  regionBonuses: RegionBonuses | null,
): RegionBonuses {
  const { startIndex, exactEndIndex, endIndex } = findKeyRange(searchIndex.regionKeys, word);
  const filteredBonuses = new Map<number, number>();
  for (let keyIndex = startIndex; keyIndex < endIndex; keyIndex++) {
    const regionIndex = searchIndex.regionIndices[keyIndex];
    const previousBonus = regionBonuses ? regionBonuses.get(regionIndex) : EXACT_REGION_BONUS;
    if (previousBonus === undefined || filteredBonuses.has(regionIndex)) continue;
    filteredBonuses.set(regionIndex, keyIndex < exactEndIndex ? previousBonus : PREFIX_REGION_BONUS);
  }
  return filteredBonuses;
}

/** Returns the best rows, best first. Every split between name and region is tried, up to the first comma. */
export function matchRows(searchable: SearchableTable, { segments, nameMatching }: PlaceQuery): RowMatch[] {
  const insertNameMatches = nameMatching === 'prefix' ? insertPrefixMatches : insertApproximateMatches;
  const words = segments.flat();
  const matches: RowMatch[] = [];
  let regionBonuses: RegionBonuses | null = null;
  for (let nameWordCount = words.length; nameWordCount > 0 && regionBonuses?.size !== 0; nameWordCount--) {
    if (nameWordCount <= segments[0].length) {
      insertNameMatches(matches, searchable, words.slice(0, nameWordCount).join(''), regionBonuses);
    }
    regionBonuses = filterRegions(searchable.searchIndex, words[nameWordCount - 1], regionBonuses);
  }
  if (regionBonuses) insertRegionMatches(matches, searchable.table, regionBonuses);
  return matches;
}
