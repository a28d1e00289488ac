/** Returns the first index in [0, `itemCount`] for which `isBefore` is false. All true values must come first. */
export function findLowerBound(itemCount: number, isBefore: (index: number) => boolean): number {
  let startIndex = 0;
  let endIndex = itemCount;
  while (startIndex < endIndex) {
    const middleIndex = (startIndex + endIndex) >>> 1;
    if (isBefore(middleIndex)) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  return startIndex;
}
