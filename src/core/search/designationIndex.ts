import { type Catalog, getStar, getStarIndex } from '@/core/catalog/catalog';
import { formatHipDesignation, formatStarDesignation, GREEK_LETTER_NAMES } from '@/core/catalog/designations';
import { normalizeSearchText } from '@/core/text/normalizeSearchText';

import type { SearchMatch } from './nameIndex';
import {
  createSearchTerm,
  EXACT_MATCH_COST,
  PREFIX_MATCH_COST,
  type SearchTerm,
  type TermMatcher,
} from './termMatching';

export interface DesignationIndex {
  readonly catalog: Catalog;
  /** By Bayer letter in lowercase, without its superscript. */
  readonly starIndicesByLetter: ReadonlyMap<string, readonly number[]>;
  /** The abbreviation, genitive and name of each constellation, by constellation index. */
  readonly constellationTerms: readonly (readonly SearchTerm[])[];
}

const HIP_PATTERN = /^(?:hip|hipparcos) ?(\d+)$/;
const FLAMSTEED_PATTERN = /^([1-9]\d*) ?([a-z][a-z ]*)$/;
/** Captures the letter, its superscript and the constellation. */
const BAYER_PATTERN = /^([a-z]+)(?: ?(\d))?(?: ([a-z ]+))?$/;
const MIN_LETTER_ABBREVIATION_LENGTH = 3;

/** Puts "Betelgeuse" before every Beta star for the query "bet". */
const MISSING_CONSTELLATION_PENALTY = 0.5;

/** The English names, then other spellings and SIMBAD abbreviations. */
const GREEK_LETTER_TERMS = [
  ...Object.entries(GREEK_LETTER_NAMES),
  ['α', 'alfa'],
  ['θ', 'teta'],
  ['ξ', 'ksi'],
].map(([letter, spelling]) => ({ letter, term: createSearchTerm(spelling.toLowerCase()) }));

export function createDesignationIndex(catalog: Catalog): DesignationIndex {
  const starIndicesByLetter = new Map<string, number[]>();
  Object.entries(catalog.bayerLetters).forEach(([hipIdText, bayer = '']) => {
    const letter = bayer[0].toLowerCase();
    const starIndices = starIndicesByLetter.get(letter) ?? [];
    starIndices.push(getStarIndex(catalog, Number(hipIdText)));
    starIndicesByLetter.set(letter, starIndices);
  });
  const constellationTerms = catalog.constellations.map(({ id, genitive, name }) =>
    [id, genitive, name].map((text) => createSearchTerm(normalizeSearchText(text))),
  );
  return { catalog, starIndicesByLetter, constellationTerms };
}

/** Returns the Greek letter whose name matches `word` best, or null. */
function parseGreekLetter(word: string, matchTerm: TermMatcher): string | null {
  const query = createSearchTerm(word);
  const costLimit = word.length < MIN_LETTER_ABBREVIATION_LENGTH ? PREFIX_MATCH_COST : Infinity;
  const matches = GREEK_LETTER_TERMS.map(({ letter, term }) => ({
    letter,
    cost: matchTerm(query, term) ?? Infinity,
  }))
    .filter(({ cost }) => cost < costLimit)
    .sort((a, b) => a.cost - b.cost);
  return matches.length > 0 ? matches[0].letter : null;
}

/** Returns the match cost by constellation index, with Infinity for no match. */
function computeConstellationCosts(
  index: DesignationIndex,
  queryText: string,
  matchTerm: TermMatcher,
): number[] {
  const query = createSearchTerm(queryText);
  return index.constellationTerms.map((terms) =>
    terms.reduce((cost, term) => Math.min(cost, matchTerm(query, term) ?? Infinity), Infinity),
  );
}

function createStarMatch({ stars }: Catalog, starIndex: number, alias: string, cost: number): SearchMatch {
  return {
    object: { kind: 'star', id: stars.hipIds[starIndex] },
    alias,
    priority: stars.magnitudes[starIndex],
    cost,
  };
}

function findHipMatches({ catalog }: DesignationIndex, queryText: string): SearchMatch[] {
  const hipId = Number(HIP_PATTERN.exec(queryText)?.[1]);
  const starIndex = catalog.starIndexByHipId.get(hipId);
  if (starIndex === undefined) return [];
  return [createStarMatch(catalog, starIndex, formatHipDesignation(hipId), EXACT_MATCH_COST)];
}

function findFlamsteedMatches(
  index: DesignationIndex,
  queryText: string,
  matchTerm: TermMatcher,
): SearchMatch[] {
  const groups = FLAMSTEED_PATTERN.exec(queryText);
  if (!groups) return [];
  const { catalog } = index;
  const { flamsteedNumbers, constellationIndices } = catalog.stars;
  const flamsteed = Number(groups[1]);
  const costs = computeConstellationCosts(index, groups[2], matchTerm);

  const matches: SearchMatch[] = [];
  let starIndex = flamsteedNumbers.indexOf(flamsteed);
  while (starIndex !== -1) {
    const constellationIndex = constellationIndices[starIndex];
    const alias = `${flamsteed} ${catalog.constellations[constellationIndex].genitive}`;
    matches.push(createStarMatch(catalog, starIndex, alias, costs[constellationIndex]));
    starIndex = flamsteedNumbers.indexOf(flamsteed, starIndex + 1);
  }
  return matches.filter(({ cost }) => cost !== Infinity);
}

function findBayerMatches(index: DesignationIndex, queryText: string, matchTerm: TermMatcher): SearchMatch[] {
  const [, letterText = '', superscript = '', constellationText = ''] = BAYER_PATTERN.exec(queryText) ?? [];
  const greekLetter = parseGreekLetter(letterText, matchTerm);
  const starIndices = index.starIndicesByLetter.get(greekLetter ?? letterText);
  if (!starIndices) return [];
  const { catalog } = index;
  const costs = computeConstellationCosts(index, constellationText, matchTerm);
  const getCost = (starIndex: number) => costs[catalog.stars.constellationIndices[starIndex]];
  // Any query starts with a Latin letter, so it counts as a Bayer letter only before a whole constellation name.
  const costLimit = greekLetter === null ? PREFIX_MATCH_COST : Infinity;
  const penalty = constellationText === '' ? MISSING_CONSTELLATION_PENALTY : 0;

  return starIndices
    .filter((starIndex) => getCost(starIndex) < costLimit)
    .flatMap((starIndex) => {
      const star = getStar(catalog, starIndex);
      if (!star.bayer?.normalize('NFKD').endsWith(superscript)) return [];
      return createStarMatch(catalog, starIndex, formatStarDesignation(star), getCost(starIndex) + penalty);
    });
}

/** Reads the normalized `queryText` as a HIP, Flamsteed or Bayer designation. `matchTerm` matches its constellation. */
export function findDesignationMatches(
  index: DesignationIndex,
  queryText: string,
  matchTerm: TermMatcher,
): SearchMatch[] {
  return [
    ...findHipMatches(index, queryText),
    ...findFlamsteedMatches(index, queryText, matchTerm),
    ...findBayerMatches(index, queryText, matchTerm),
  ];
}
