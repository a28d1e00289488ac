import { BODY_IDS, BODY_NAMES, type BodyId, PLANET_IDS } from '@/core/astronomy/bodies';
import {
  type Catalog,
  type Constellation,
  type DeepSkyObject,
  type DeepSkyType,
  getStarIndex,
} from '@/core/catalog/catalog';
import { getObjectKey, type SkyObjectRef } from '@/core/catalog/skyObject';
import { normalizeSearchText } from '@/core/text/normalizeSearchText';

import { NICKNAMES } from './nicknames';
import { createSearchTerm, type SearchTerm, type TermMatcher } from './termMatching';

interface Candidate {
  readonly object: SkyObjectRef;
  /** Null for the object's display name. */
  readonly alias: string | null;
  /** Orders equally good matches, lowest first. It is a star's magnitude, and on that scale for other objects. */
  readonly priority: number;
}

export interface NameEntry extends Candidate {
  readonly term: SearchTerm;
}

export interface SearchMatch extends Candidate {
  readonly cost: number;
}

const BODY_PRIORITY = -2;
const PRIORITY_PER_CONSTELLATION_RANK = 0.6;
const ASTERISM_PRIORITY = 0.9;
const PRIORITY_PER_BORTLE_CLASS = 0.4;
const DEEP_SKY_BASE_PRIORITY = 4;
const CATEGORY_PRIORITY = 3;
/** Users look for Polaris far more often than its magnitude of 2 implies. */
const POLARIS_PRIORITY = -1;
const ALIAS_PRIORITY_PENALTY = 1.5;

const DEEP_SKY_CATEGORIES: Record<DeepSkyType, string> = {
  galaxy: 'Galaxies',
  nebula: 'Nebulae',
  openCluster: 'Open star clusters',
  globularCluster: 'Globular star clusters',
};

/** The other common spelling of each catalog's prefix. */
const DESIGNATION_VARIANTS: readonly (readonly [RegExp, string])[] = [
  [/^M(?=\d)/, 'Messier '],
  [/^Mel /, 'Melotte '],
  [/^Caldwell /, 'C'],
];

/** Returns `text` normalized and without a leading "the". */
export function normalizeObjectName(text: string): string {
  return normalizeSearchText(text).replace(/^the /, '');
}

function createAliasEntry(object: SkyObjectRef, alias: string, priority: number): NameEntry {
  return { object, alias, priority, term: createSearchTerm(normalizeObjectName(alias)) };
}

function createEntries(
  object: SkyObjectRef,
  name: string,
  priority: number,
  aliases: string[] = [],
): NameEntry[] {
  const aliasEntries = [...aliases, ...(NICKNAMES[getObjectKey(object)] ?? [])].map((alias) =>
    createAliasEntry(object, alias, priority + ALIAS_PRIORITY_PENALTY),
  );
  return [{ ...createAliasEntry(object, name, priority), alias: null }, ...aliasEntries];
}

function createBodyEntries(id: BodyId): NameEntry[] {
  return createEntries({ kind: 'body', id }, BODY_NAMES[id], BODY_PRIORITY);
}

/** Returns the entries that make a query such as "planets" list the members of a category. */
function createCategoryEntries({ deepSkyObjects }: Catalog): NameEntry[] {
  return [
    ...PLANET_IDS.map((id) => createAliasEntry({ kind: 'body', id }, 'Planets', CATEGORY_PRIORITY)),
    ...deepSkyObjects.map(({ id, type }) =>
      createAliasEntry({ kind: 'deepSky', id }, DEEP_SKY_CATEGORIES[type], CATEGORY_PRIORITY),
    ),
  ];
}

function createConstellationEntries({ id, name, meaning, rank, isAsterism }: Constellation): NameEntry[] {
  const object = { kind: 'constellation', id } as const;
  return isAsterism
    ? createEntries(object, name, ASTERISM_PRIORITY)
    : createEntries(object, name, rank * PRIORITY_PER_CONSTELLATION_RANK, [meaning, id]);
}

function createDeepSkyEntries({ id, name, designations, minDarkBortle }: DeepSkyObject): NameEntry[] {
  const variants = DESIGNATION_VARIANTS.flatMap(([pattern, prefix]) =>
    designations.filter((text) => pattern.test(text)).map((text) => text.replace(pattern, prefix)),
  );
  const priority = DEEP_SKY_BASE_PRIORITY - minDarkBortle * PRIORITY_PER_BORTLE_CLASS;
  return createEntries({ kind: 'deepSky', id }, name, priority, [...designations, ...variants]);
}

function createStarEntries(catalog: Catalog): NameEntry[] {
  return Object.entries(catalog.starNames).flatMap(([hipIdText, name = '']) => {
    const id = Number(hipIdText);
    const magnitude = catalog.stars.magnitudes[getStarIndex(catalog, id)];
    return createEntries({ kind: 'star', id }, name, name === 'Polaris' ? POLARIS_PRIORITY : magnitude);
  });
}

/** Returns an entry for each proper name, nickname, constellation meaning and deep-sky catalog number. */
export function createNameIndex(catalog: Catalog): NameEntry[] {
  return [
    ...BODY_IDS.flatMap(createBodyEntries),
    ...[...catalog.constellations, ...catalog.extraAsterisms].flatMap(createConstellationEntries),
    ...catalog.deepSkyObjects.flatMap(createDeepSkyEntries),
    ...createStarEntries(catalog),
    ...createCategoryEntries(catalog),
  ];
}

export function findNameMatches(
  entries: readonly NameEntry[],
  queryText: string,
  matchTerm: TermMatcher,
): SearchMatch[] {
  const query = createSearchTerm(queryText);
  const matches: SearchMatch[] = [];
  entries.forEach((entry) => {
    const cost = matchTerm(query, entry.term);
    if (cost !== null) {
      matches.push({ object: entry.object, alias: entry.alias, priority: entry.priority, cost });
    }
  });
  return matches;
}
