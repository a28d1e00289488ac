import fc from 'fast-check';

import { findMaximum, findRoot, selectMaximum } from '@/core/math/numericSearch';
import { generateUniform } from '@test/support/arbitraries';

describe('findRoot', () => {
  it('finds the root of a convex function to the tolerance', () => {
    fc.assert(
      fc.property(generateUniform(-2, 2), (root) => {
        expect(findRoot((x) => Math.exp(x) - Math.exp(root), -3, 3, 1e-9)).toBeCloseTo(root, 8);
      }),
    );
  });

  it.each([0, 1])('finds a root at the bound %d', (root) => {
    expect(findRoot((x) => x - root, 0, 1, 1e-9)).toBe(root);
  });
});

describe('findMaximum', () => {
  it('finds the maximum of a function with a corner', () => {
    fc.assert(
      fc.property(generateUniform(0, 1), (peak) => {
        expect(findMaximum((x) => -Math.abs(x - peak), 0, 1, 1e-7)).toBeCloseTo(peak, 6);
      }),
    );
  });

  it('converges to the bound for a monotonic function', () => {
    expect(findMaximum((x) => x, 0, 1, 1e-7)).toBeCloseTo(1, 6);
  });
});

describe('selectMaximum', () => {
  it('returns the first item with the highest score', () => {
    expect(selectMaximum(['a', 'bb', 'cc'], (text) => text.length)).toBe('bb');
  });
});
