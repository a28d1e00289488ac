import type { NameKeyKind } from '@/core/places/searchIndex';
import { splitSearchWords } from '@/core/places/searchWords';

export interface PlaceNames {
  /** The displayed name. */
  readonly name: string;
  /** A name that users type as readily as `name`, such as "Köln" for Cologne. It may equal `name`. */
  readonly commonName: string;
  readonly alternateNames: readonly string[];
}

/** Words that users type interchangeably. */
const SYNONYM_GROUPS = [
  ['saint', 'st'],
  ['sainte', 'ste', 'st'],
  ['sankt', 'st'],
  ['sint', 'st'],
  ['mount', 'mt'],
  ['mountain', 'mtn'],
  ['fort', 'ft'],
];

/** Returns `word` and its synonyms. "st" takes those of the first group that has it. */
function listSynonyms(word: string): string[] {
  return SYNONYM_GROUPS.find((group) => group.includes(word)) ?? [word];
}

/** Returns `words` joined without spaces, once for each combination of synonyms. */
function listSpellings(words: readonly string[]): string[] {
  return words.reduce(
    (prefixes, word) => prefixes.flatMap((prefix) => listSynonyms(word).map((synonym) => prefix + synonym)),
    [''],
  );
}

/** Returns "Frankfurt Main" for "Frankfurt am Main". Connecting words are those in lowercase. */
function removeConnectingWords(name: string): string {
  return name.replace(/[ -]\p{Ll}+(?=[ -])/gu, '');
}

/** Returns `name` from each later word on: "d'Alene" and "Alene" for "Coeur d'Alene". */
function listSuffixes(name: string): string[] {
  return [...name.matchAll(/[ /–-]|['’](?=\p{Lu})/gu)].map(({ index }) => name.slice(index + 1));
}

/** Returns the search keys of a place. A key that several names produce gets the kind that ranks highest. */
export function buildNameKeys({ name, commonName, alternateNames }: PlaceNames): Map<string, NameKeyKind> {
  const namesByKind: [NameKeyKind, readonly string[]][] = [
    ['primary', [name, commonName]],
    ['alternate', [removeConnectingWords(name), ...alternateNames]],
    ['suffix', listSuffixes(name)],
  ];
  const keys = new Map<string, NameKeyKind>();
  for (const [kind, names] of namesByKind) {
    for (const key of names.map(splitSearchWords).flatMap(listSpellings)) {
      if (key !== '' && !keys.has(key)) keys.set(key, kind);
    }
  }
  return keys;
}
