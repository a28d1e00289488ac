/** Returns `value` limited to [`minimum`, `maximum`]. */
export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns `start` for a `fraction` of 0 and `end` for a `fraction` of 1. */
export function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns 0 at `startEdge`, 1 at `endEdge` and a Hermite curve between them. The edges may be in either order. */
export function computeSmoothStep(startEdge: number, endEdge: number, value: number): number {
  const fraction = clampValue((value - startEdge) / (endEdge - startEdge), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Returns the nearest-rank `percentile` (0 to 100) of `values`, which must not be empty. */
export function computePercentile(values: ArrayLike<number>, percentile: number): number {
  const sortedValues = Float64Array.from(values).sort();
  const rank = Math.ceil((percentile / 100) * sortedValues.length);
  return sortedValues[Math.max(0, rank - 1)];
}
