import { findLowerBound } from '@/core/math/numericSearch';
import { computeCharacterMask, countEdits, countMissingCharacters } from '@/core/text/editDistance';

import { getItemText } from './packedList';
import { findKeyRange, type SearchIndex } from './searchIndex';

interface SimilarName {
  readonly rowIndex: number;
  readonly editCount: number;
}

/** The key lengths from which one and two edits are allowed. A third edit would exceed the keystroke budget. */
const EDIT_LENGTH_THRESHOLDS = [4, 8];

/** Returns the start and end, in `primaryKeyIndices`, of the keys that start with `prefix`. */
function findPrimaryRange({ nameKeys, primaryKeyIndices }: SearchIndex, prefix: string): number[] {
  const { startIndex, endIndex } = findKeyRange(nameKeys, prefix);
  return [startIndex, endIndex].map((keyIndex) =>
    findLowerBound(primaryKeyIndices.length, (index) => primaryKeyIndices[index] < keyIndex),
  );
}

/** Returns the candidate rows with a primary key that has the first letter of `nameKey` and is a few edits from it. */
export function findSimilarNames(
  searchIndex: SearchIndex,
  nameKey: string,
  isCandidateRow: (rowIndex: number) => boolean,
): SimilarName[] {
  const maxEditCount = EDIT_LENGTH_THRESHOLDS.filter((length) => nameKey.length >= length).length;
  if (maxEditCount === 0) return [];

  const { nameKeys, nameRowIndices, primaryKeyIndices, primaryKeyMasks } = searchIndex;
  const { offsets } = nameKeys;
  const [startIndex, endIndex] = findPrimaryRange(searchIndex, nameKey[0]);
  const minLength = nameKey.length - maxEditCount;
  const maxLength = nameKey.length + maxEditCount;
  const nameMask = computeCharacterMask(nameKey);
  const similarNames: SimilarName[] = [];
  for (let index = startIndex; index < endIndex; index++) {
    // The length and the character masks exclude most keys before the costly decoding.
    const keyIndex = primaryKeyIndices[index];
    const keyLength = offsets[keyIndex + 1] - offsets[keyIndex];
    if (keyLength < minLength || keyLength > maxLength) continue;
    const rowIndex = nameRowIndices[keyIndex];
    if (!isCandidateRow(rowIndex)) continue;
    if (countMissingCharacters(primaryKeyMasks[index], nameMask) > maxEditCount) continue;
    if (countMissingCharacters(nameMask, primaryKeyMasks[index]) > maxEditCount) continue;

    const editCount = countEdits(nameKey, getItemText(nameKeys, keyIndex), maxEditCount);
    if (editCount <= maxEditCount) similarNames.push({ rowIndex, editCount });
  }
  return similarNames;
}
