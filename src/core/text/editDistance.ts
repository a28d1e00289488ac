import { distance as computeLevenshteinDistance } from 'fastest-levenshtein';

const TRANSPOSITION_DISTANCE = 2;

function isTransposition(a: string, b: string): boolean {
  let index = 0;
  while (index < a.length && a[index] === b[index]) index++;
  return a[index] === b[index + 1] && a[index + 1] === b[index] && a.slice(index + 2) === b.slice(index + 2);
}

/** Returns the edit distance, where one swap of adjacent letters is one edit, or Infinity above `maxEditCount`. */
export function countEdits(a: string, b: string, maxEditCount: number): number {
  if (Math.abs(a.length - b.length) > maxEditCount) return Infinity;
  const distance = computeLevenshteinDistance(a, b);
  const editCount = distance === TRANSPOSITION_DISTANCE && isTransposition(a, b) ? 1 : distance;
  return editCount <= maxEditCount ? editCount : Infinity;
}

/** Returns a mask with one bit for each character of `text`, by character code modulo 32. */
export function computeCharacterMask(text: string): number {
  let mask = 0;
  for (let index = 0; index < text.length; index++) mask |= 1 << text.charCodeAt(index);
  return mask;
}

/** Returns the number of characters in `mask` that `otherMask` lacks, a lower bound of the edit distance. */
export function countMissingCharacters(mask: number, otherMask: number): number {
  let bitCount = 0;
  for (let remainder = mask & ~otherMask; remainder !== 0; remainder &= remainder - 1) bitCount++;
  return bitCount;
}
