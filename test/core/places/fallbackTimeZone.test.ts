import fc from 'fast-check';

import { estimateTimeZone } from '@/core/places/fallbackTimeZone';
import { findUtcOffsetLookup } from '@/core/time/timeZones';
import { generateUniform } from '@test/support/arbitraries';

describe('estimateTimeZone', () => {
  it.each([
    [-7, 'Etc/GMT'],
    [151.21, 'Etc/GMT-10'],
    [-109.55, 'Etc/GMT+7'],
    [180, 'Etc/GMT-12'],
  ])('maps longitude %d to %s', (longitudeDeg, expectedZone) => {
    expect(estimateTimeZone(longitudeDeg)).toBe(expectedZone);
  });

  it('returns a zone whose offset is within half an hour of longitude / 15', () => {
    fc.assert(
      fc.property(generateUniform(-180, 180), (longitudeDeg) => {
        const offsetMs = findUtcOffsetLookup(estimateTimeZone(longitudeDeg))!(Date.UTC(2027, 6, 1));

        expect(Math.abs(offsetMs / 3_600_000 - longitudeDeg / 15)).toBeLessThanOrEqual(0.5);
      }),
    );
  });
});
