import { findLowerBound } from '@/core/math/numericSearch';

import { copyItemBuffer, decodePackedList, getItemBytes, getItemText, type PackedList } from './packedList';

/** What a key of `nameKeys` was made from: a name in common use, a rarer name, or a name from a later word on. */
export const NAME_KEY_KINDS = ['primary', 'alternate', 'suffix'] as const;

export type NameKeyKind = (typeof NAME_KEY_KINDS)[number];

/** Sorted search keys for one `PlaceTable`, each with the row or region that it refers to. */
export interface SearchIndex {
  /** Normalized names without spaces, so that "la paz" and "lapaz" are the same key. */
  readonly nameKeys: PackedList;
  readonly nameRowIndices: Uint32Array;
  /** Indices into `NAME_KEY_KINDS`. */
  readonly nameKindIndices: Uint8Array;
  /** The ascending indices into `nameKeys` of the keys of kind `primary`. */
  readonly primaryKeyIndices: Uint32Array;
  /** The `computeCharacterMask` of each key in `primaryKeyIndices`. */
  readonly primaryKeyMasks: Int32Array;
  /** The single words of the names and codes of each region and its country. */
  readonly regionKeys: PackedList;
  readonly regionIndices: Uint16Array;
}

/** The order of the columns in an index's packed list. */
export const SEARCH_INDEX_COLUMNS: readonly (keyof SearchIndex)[] = [
  'nameKeys',
  'nameRowIndices',
  'nameKindIndices',
  'primaryKeyIndices',
  'primaryKeyMasks',
  'regionKeys',
  'regionIndices',
];

/** The keys in [`startIndex`, `endIndex`) start with a prefix, and those before `exactEndIndex` equal it. */
interface KeyRange {
  readonly startIndex: number;
  readonly exactEndIndex: number;
  readonly endIndex: number;
}

const MAX_CODE_UNIT = '\uffff';

export function decodeSearchIndex(bytes: Uint8Array): SearchIndex {
  const columns = decodePackedList(bytes);
  const getIndex = (name: keyof SearchIndex) => SEARCH_INDEX_COLUMNS.indexOf(name);
  return {
    nameKeys: decodePackedList(getItemBytes(columns, getIndex('nameKeys'))),
    nameRowIndices: new Uint32Array(copyItemBuffer(columns, getIndex('nameRowIndices'))),
    nameKindIndices: getItemBytes(columns, getIndex('nameKindIndices')),
    primaryKeyIndices: new Uint32Array(copyItemBuffer(columns, getIndex('primaryKeyIndices'))),
    primaryKeyMasks: new Int32Array(copyItemBuffer(columns, getIndex('primaryKeyMasks'))),
    regionKeys: decodePackedList(getItemBytes(columns, getIndex('regionKeys'))),
    regionIndices: new Uint16Array(copyItemBuffer(columns, getIndex('regionIndices'))),
  };
}

/** `sortedKeys` must be in ascending order of UTF-16 code units. */
export function findKeyRange(sortedKeys: PackedList, prefix: string): KeyRange {
  const findBound = (isBefore: (key: string) => boolean) =>
    findLowerBound(sortedKeys.itemCount, (index) => isBefore(getItemText(sortedKeys, index)));
  return {
    startIndex: findBound((key) => key < prefix),
    exactEndIndex: findBound((key) => key <= prefix),
    endIndex: findBound((key) => key < prefix + MAX_CODE_UNIT),
  };
}
