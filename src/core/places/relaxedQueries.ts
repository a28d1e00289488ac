import type { PlaceQuery } from './nameMatching';
import { type SearchSegments, splitSearchSegments } from './searchWords';

const LEADING_STOP_WORDS = ['the', 'near', 'downtown', 'central', 'greater'];
const MAX_TRUNCATED_WORD_COUNT = 3;
/** A shorter name, such as "san", is a prefix of too many unrelated places. */
const MIN_TRUNCATED_NAME_LENGTH = 4;

const hasDigit = (word: string) => /\d/.test(word);

/** Returns true for "221b baker street", and false for "75001 paris" or "8001 zurich". */
function isStreetAddress(words: readonly string[]): boolean {
  return words.length > 2 && hasDigit(words[0]);
}

/** Removes a leading street address or stop word, and postal codes. */
function removeUnindexedWords(segments: SearchSegments): SearchSegments {
  const hasStreetAddress = segments.length > 1 && isStreetAddress(segments[0]);
  return segments
    .slice(hasStreetAddress ? 1 : 0)
    .map((words) => words.filter((word) => !hasDigit(word)))
    .map((words) => (LEADING_STOP_WORDS.includes(words[0]) ? words.slice(1) : words))
    .filter((words) => words.length > 0);
}

/** Returns `words` without one or more trailing words, longest first. */
function listTruncatedNames(words: readonly string[]): string[][] {
  return words
    .slice(0, Math.min(words.length - 1, MAX_TRUNCATED_WORD_COUNT))
    .map((_, index) => words.slice(0, index + 1))
    .filter((name) => name.join('').length >= MIN_TRUNCATED_NAME_LENGTH)
    .reverse();
}

/** Returns the queries to try, strictest first, for `text` that matches no place literally. */
export function listRelaxedQueries(text: string): PlaceQuery[] {
  const segments = removeUnindexedWords(splitSearchSegments(text));
  if (segments.length === 0) return [];

  // The index has no counties, so "Truro, Cornwall, UK" matches only as "Truro, UK" or "Truro".
  const [name, ...qualifiers] = segments;
  const variants = [segments];
  if (qualifiers.length > 1) variants.push([name, ...qualifiers.slice(1)]);
  if (qualifiers.length > 0) variants.push([name]);

  return [
    ...variants.flatMap((variant): PlaceQuery[] => [
      { segments: variant, nameMatching: 'prefix' },
      { segments: variant, nameMatching: 'approximate' },
    ]),
    ...listTruncatedNames(name).map((words): PlaceQuery => ({ segments: [words], nameMatching: 'prefix' })),
  ];
}
