type ScalarFunction = (x: number) => number;

const GOLDEN_SECTION = (Math.sqrt(5) - 1) / 2;
const MAX_ROOT_ITERATION_COUNT = 60;

/**
 * Returns a root of the continuous function `evaluate` to within `tolerance`, by the Illinois method.
 * The values at `lower` and `upper` must not have the same sign.
 */
export function findRoot(evaluate: ScalarFunction, lower: number, upper: number, tolerance: number): number {
  let retainedX = lower;
  let retainedValue = evaluate(lower);
  let latestX = upper;
  let latestValue = evaluate(upper);
  for (let iteration = 0; iteration < MAX_ROOT_ITERATION_COUNT; iteration++) {
    if (latestValue === 0 || Math.abs(latestX - retainedX) <= tolerance) break;
    const x = latestX - (latestValue * (latestX - retainedX)) / (latestValue - retainedValue);
    const value = evaluate(x);
    if (Math.sign(value) === Math.sign(latestValue)) {
      retainedValue /= 2;
    } else {
      retainedX = latestX;
      retainedValue = latestValue;
    }
    latestX = x;
    latestValue = value;
  }
  return latestX;
}

/**
 * Returns the argument in [`lower`, `upper`] that maximizes the unimodal function `evaluate`, to within
 * `tolerance`, by golden-section search.
 */
export function findMaximum(
  evaluate: ScalarFunction,
  lower: number,
  upper: number,
  tolerance: number,
): number {
  let nearBound = lower;
  let farBound = upper;
  let bestX = farBound + GOLDEN_SECTION * (nearBound - farBound);
  let bestValue = evaluate(bestX);
  while (Math.abs(farBound - nearBound) > tolerance) {
    const x = farBound + GOLDEN_SECTION * (bestX - farBound);
    const value = evaluate(x);
    if (value > bestValue) {
      nearBound = bestX;
      bestX = x;
      bestValue = value;
    } else {
      farBound = nearBound;
      nearBound = x;
    }
  }
  return bestX;
}

/** Returns the first of `items`, which must not be empty, with the highest score. */
export function selectMaximum<Item>(items: readonly Item[], getScore: (item: Item) => number): Item {
  const scores = items.map((item) => getScore(item));
  return items[scores.indexOf(Math.max(...scores))];
}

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
