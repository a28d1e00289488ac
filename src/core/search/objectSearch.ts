import type { Catalog } from '@/core/catalog/catalog';
import { getObjectName } from '@/core/catalog/description';
import { GREEK_LETTER_NAMES } from '@/core/catalog/designations';
import { getObjectKey, type SkyObjectRef } from '@/core/catalog/skyObject';

import { createDesignationIndex, type DesignationIndex, findDesignationMatches } from './designationIndex';
import {
  createNameIndex,
  findNameMatches,
  type NameEntry,
  normalizeObjectName,
  type SearchMatch,
} from './nameIndex';
import { matchApproximately, matchLiterally, type TermMatcher } from './termMatching';

export interface ObjectSearchIndex {
  readonly catalog: Catalog;
  readonly names: readonly NameEntry[];
  readonly designations: DesignationIndex;
}

export interface ObjectSearchResult {
  readonly object: SkyObjectRef;
  readonly name: string;
  /** The nickname or designation that matched, such as "North Star". Null if `name` itself matched. */
  readonly matchedAlias: string | null;
}

export const MAX_OBJECT_QUERY_LENGTH = 100;
const MAX_RESULT_COUNT = 20;
/** Makes match quality decide the order, except between a prominent and an obscure partial match. */
const PRIORITY_PER_MATCH_COST = 15;

/** Words that users put around a name, as in "where is the planet mars". */
const FILLER_WORDS =
  /\b(?:where|wheres|is|are|find|show|me|the|of|in|tonight|planet|stars?|constellation|cluster|galaxy|nebula)\b/g;
const DEEP_SKY_WORDS = /\b(?:cluster|galaxy|nebula)\b/;

/** Build the index once, when search first opens. */
export function createObjectSearchIndex(catalog: Catalog): ObjectSearchIndex {
  return { catalog, names: createNameIndex(catalog), designations: createDesignationIndex(catalog) };
}

/** Also spells out Greek letters and removes leading zeros, as in "NGC 0224". */
function normalizeQuery(text: string): string {
  const spelledText = normalizeObjectName(text)
    .replace(/[α-ω]/g, (letter) => ` ${GREEK_LETTER_NAMES[letter]} `)
    .replace(/(^|\D)0+(?=\d)/g, '$1');
  // As two words, "m 25" would match the word prefixes of "Mel 25".
  return normalizeObjectName(spelledText).replace(/^m (?=\d)/, 'm');
}

function findMatchesWith(index: ObjectSearchIndex, queryText: string, matchTerm: TermMatcher): SearchMatch[] {
  return findNameMatches(index.names, queryText, matchTerm).concat(
    findDesignationMatches(index.designations, queryText, matchTerm),
  );
}

/** Tries approximate matching and the removal of filler words only if `queryText` has no literal match. */
function findMatches(index: ObjectSearchIndex, queryText: string): SearchMatch[] {
  const literalMatches = findMatchesWith(index, queryText, matchLiterally);
  if (literalMatches.length > 0) return literalMatches;

  const approximateMatches = findMatchesWith(index, queryText, matchApproximately);
  const keywordText = normalizeObjectName(queryText.replace(FILLER_WORDS, ''));
  if (keywordText === '' || keywordText === queryText) return approximateMatches;
  // "Crab Nebula" is not in the catalog, and must not find the constellation of the Crab.
  const isDeepSkyQuery = DEEP_SKY_WORDS.test(queryText);
  const keywordMatches = findMatches(index, keywordText).filter(
    ({ object }) => !isDeepSkyQuery || object.kind === 'deepSky',
  );
  return approximateMatches.concat(keywordMatches);
}

/** Returns up to 20 objects, best match first. Blank text, or text over `MAX_OBJECT_QUERY_LENGTH`, matches none. */
export function searchSkyObjects(index: ObjectSearchIndex, text: string): ObjectSearchResult[] {
  if (text.length > MAX_OBJECT_QUERY_LENGTH) return [];
  const queryText = normalizeQuery(text);
  if (queryText === '') return [];

  const matches = findMatches(index, queryText).sort(
    (a, b) => (a.cost - b.cost) * PRIORITY_PER_MATCH_COST + a.priority - b.priority,
  );
  const resultsByKey = new Map<string, ObjectSearchResult>();
  for (const { object, alias } of matches) {
    if (resultsByKey.size === MAX_RESULT_COUNT) break;
    const key = getObjectKey(object);
    if (resultsByKey.has(key)) continue;
    const name = getObjectName(index.catalog, object);
    resultsByKey.set(key, { object, name, matchedAlias: name.startsWith(alias ?? name) ? null : alias });
  }
  return Array.from(resultsByKey.values());
}
