import fc from 'fast-check';

import { normalizeDegrees, normalizeSignedDegrees } from '@/core/math/angles';

describe('normalizeDegrees', () => {
  it('returns a value in [0, 360) for every finite angle', () => {
    fc.assert(
      fc.property(fc.double({ min: -1e6, max: 1e6, noNaN: true }), (angleDeg) => {
        expect(normalizeDegrees(angleDeg)).toBeGreaterThanOrEqual(0);
        expect(normalizeDegrees(angleDeg)).toBeLessThan(360);
      }),
    );
  });

  it('wraps a negative angle', () => {
    expect(normalizeDegrees(-27)).toBe(333);
  });
});

describe('normalizeSignedDegrees', () => {
  it('returns the short difference across north', () => {
    expect(normalizeSignedDegrees(359 - 1)).toBe(-2);
  });
});
