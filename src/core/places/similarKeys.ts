import { computeCharacterMask, countEdits, countMissingCharacters } from '@/core/text/editDistance';

import { getItemText, type PackedList } from './packedList';
import { findKeyRange, NAME_KEY_KINDS, type SearchIndex } from './searchIndex';

interface SimilarKey {
  readonly keyIndex: number;
  readonly editCount: number;
}

/** The key lengths from which one, two and three edits are allowed. */
const EDIT_LENGTH_THRESHOLDS = [4, 8, 11];
const PRIMARY_KIND_INDEX = NAME_KEY_KINDS.indexOf('primary');

/** Equals `computeCharacterMask` of an ASCII item's text, without decoding it. */
function computeItemMask({ offsets, bytes }: PackedList, index: number): number {
  const endOffset = offsets[index + 1];
  let mask = 0;
  for (let offset = offsets[index]; offset < endOffset; offset++) mask |= 1 << bytes[offset];
  return mask;
}

/** Returns the primary keys that have the first letter of `nameKey` and differ from it by a few edits. */
export function findSimilarKeys({ nameKeys, nameKindIndices }: SearchIndex, nameKey: string): SimilarKey[] {
  const maxEditCount = EDIT_LENGTH_THRESHOLDS.filter((length) => nameKey.length >= length).length;
  if (maxEditCount === 0) return [];

  const { offsets } = nameKeys;
  const { startIndex, endIndex } = findKeyRange(nameKeys, nameKey[0]);
  const minLength = nameKey.length - maxEditCount;
  const maxLength = nameKey.length + maxEditCount;
  const nameMask = computeCharacterMask(nameKey);
  const similarKeys: SimilarKey[] = [];
  for (let keyIndex = startIndex; keyIndex < endIndex; keyIndex++) {
    if (nameKindIndices[keyIndex] !== PRIMARY_KIND_INDEX) continue;

    // The length and the character masks exclude most keys before the costly decoding.
    const keyLength = offsets[keyIndex + 1] - offsets[keyIndex];
    if (keyLength < minLength || keyLength > maxLength) continue;
    const keyMask = computeItemMask(nameKeys, keyIndex);
    if (countMissingCharacters(keyMask, nameMask) > maxEditCount) continue;
    if (countMissingCharacters(nameMask, keyMask) > maxEditCount) continue;

    const editCount = countEdits(nameKey, getItemText(nameKeys, keyIndex), maxEditCount);
    if (editCount <= maxEditCount) similarKeys.push({ keyIndex, editCount });
  }
  return similarKeys;
}
