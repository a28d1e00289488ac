import { computeCharacterMask, countEdits, countMissingCharacters } from '@/core/text/editDistance';

/** A normalized name or query in the forms that matching compares. */
export interface SearchTerm {
  readonly words: readonly string[];
  /** `words` without separators, so that "m 31" equals "m31". */
  readonly key: string;
  readonly phoneticKey: string;
  readonly digits: string;
  readonly characterMask: number;
}

/** Returns the cost of a match, where lower is better, or null if `query` does not match `term`. */
export type TermMatcher = (query: SearchTerm, term: SearchTerm) => number | null;

export const EXACT_MATCH_COST = 0;
export const PREFIX_MATCH_COST = 1;
const WORD_MATCH_COST = 1.2;
const PHONETIC_MATCH_COST = 1.5;
/** Added to the cost when a misspelled query matches only the start or one word of a term. */
const PARTIAL_MATCH_PENALTY = 0.75;
/** Subtracted from the edit count when a misspelled query also has the term's phonetic key. */
const PHONETIC_MATCH_BONUS = 0.5;

const MIN_PHONETIC_KEY_LENGTH = 3;
/** One edit turns a shorter catalog prefix into another, as from "M106" to "C106". */
const MIN_CORRECTED_CATALOG_NAME_LENGTH = 5;
const MIN_PARTIAL_QUERY_LENGTH = 5;
/** The query lengths from which one, two and three edits are allowed. */
const EDIT_LENGTH_THRESHOLDS = [4, 6, 12];

const PHONETIC_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/ph/g, 'f'],
  [/c(?=[eiy])|z/g, 's'],
  [/g(?=[eiy])/g, 'j'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/(.)\1+/g, '$1'],
  [/^[aeiouy]/, 'A'],
  [/[aeiouyhw]/g, ''],
];

/** Returns the consonant sounds of `key` in English: "btljs" for both "betelgeuse" and "beetlejuice". */
function computePhoneticKey(key: string): string {
  return PHONETIC_REPLACEMENTS.reduce((text, rule) => text.replace(rule[0], rule[1]), key);
}

export function createSearchTerm(normalizedText: string): SearchTerm {
  const words = normalizedText.split(' ');
  const key = words.join('');
  const characterMask = computeCharacterMask(key);
  return { words, key, phoneticKey: computePhoneticKey(key), digits: key.replace(/\D/g, ''), characterMask };
}

/** Matches the whole term, its start, or the starts of its words in any order. */
export const matchLiterally: TermMatcher = (query, term) => {
  if ((query.characterMask & ~term.characterMask) !== 0) return null;
  if (term.key === query.key) return EXACT_MATCH_COST;
  if (term.key.startsWith(query.key)) return PREFIX_MATCH_COST;
  const hasEveryWord =
    query.words.length <= term.words.length &&
    query.words.every((queryWord) => term.words.some((word) => word.startsWith(queryWord)));
  return hasEveryWord ? WORD_MATCH_COST : null;
};

function getMaxEditCount(queryLength: number): number {
  let maxEditCount = 0;
  while (queryLength >= EDIT_LENGTH_THRESHOLDS[maxEditCount]) maxEditCount++;
  return maxEditCount;
}

function computePartialMatchCost({ key, phoneticKey }: SearchTerm, term: SearchTerm): number {
  if (key.length < MIN_PARTIAL_QUERY_LENGTH) return Infinity;
  const fragments = [term.key.slice(0, key.length), term.key.slice(0, key.length + 1), ...term.words];
  if (fragments.some((fragment) => countEdits(key, fragment, 1) <= 1)) return 1 + PARTIAL_MATCH_PENALTY;
  const isPhoneticPrefix =
    phoneticKey.length >= MIN_PHONETIC_KEY_LENGTH && term.phoneticKey.startsWith(phoneticKey);
  return isPhoneticPrefix ? PHONETIC_MATCH_COST + PARTIAL_MATCH_PENALTY : Infinity;
}

/** Matches typing errors and phonetic spellings. Digits must be equal, as another number is another object. */
export const matchApproximately: TermMatcher = (query, term) => {
  if (query.digits !== term.digits) return null;
  if (query.digits !== '' && query.key.length - query.digits.length < MIN_CORRECTED_CATALOG_NAME_LENGTH) {
    return null;
  }

  const isHomophone = query.phoneticKey === term.phoneticKey;
  const maxEditCount = getMaxEditCount(query.key.length);
  // Each query character that the term lacks needs an edit, which rules out most terms cheaply.
  const minEditCount = countMissingCharacters(query.characterMask, term.characterMask);

  let cost =
    isHomophone && query.phoneticKey.length >= MIN_PHONETIC_KEY_LENGTH ? PHONETIC_MATCH_COST : Infinity;
  if (minEditCount <= maxEditCount) {
    const editCount = countEdits(query.key, term.key, maxEditCount);
    cost = Math.min(cost, isHomophone ? editCount - PHONETIC_MATCH_BONUS : editCount);
  }
  if (minEditCount <= 1) cost = Math.min(cost, computePartialMatchCost(query, term));
  return cost === Infinity ? null : cost;
};
