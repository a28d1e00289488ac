import { computePercentile, computeSmoothStep } from '@/core/math/scalars';

describe('computePercentile', () => {
  it.each([
    [0, 2],
    [50, 9],
    [95, 100],
  ])('returns the nearest rank for percentile %d', (percentile, expectedValue) => {
    expect(computePercentile([100, 9, 2, 10, 3], percentile)).toBe(expectedValue);
  });
});

describe('computeSmoothStep', () => {
  it.each([
    [0, 0],
    [-12, 0.5],
    [-30, 1],
  ])('maps %d to %d between the descending edges -6 and -18', (value, expectedFraction) => {
    expect(computeSmoothStep(-6, -18, value)).toBe(expectedFraction);
  });
});
