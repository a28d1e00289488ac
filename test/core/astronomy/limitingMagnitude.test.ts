import fc from 'fast-check';

import { computeLimitingMagnitude } from '@/core/astronomy/limitingMagnitude';
import { expectNear } from '@test/support/almanac';
import { generateUniform } from '@test/support/arbitraries';

const DARK_NIGHT = { bortle: 1, sunAltitudeDeg: -40, moonAltitudeDeg: -10, moonMagnitude: -12.7 };

describe('computeLimitingMagnitude', () => {
  it.each([
    ['a pristine sky', {}, 7.6],
    ['a city centre', { bortle: 9 }, 4],
    ['a high full Moon', { moonAltitudeDeg: 60 }, 4.5],
    ['a low crescent', { moonAltitudeDeg: 10, moonMagnitude: -7 }, 7.2],
    ['the end of civil twilight', { sunAltitudeDeg: -6 }, 1.8],
    ['daytime', { sunAltitudeDeg: 30 }, -4],
  ])('estimates %s', (_, conditions, expectedMagnitude) => {
    expectNear(computeLimitingMagnitude({ ...DARK_NIGHT, ...conditions }), expectedMagnitude, 0.2);
  });

  it('never increases as the Sun rises', () => {
    const computeLimit = (sunAltitudeDeg: number) =>
      computeLimitingMagnitude({ ...DARK_NIGHT, sunAltitudeDeg });

    fc.assert(
      fc.property(generateUniform(-30, 10), (sunAltitudeDeg) => {
        expect(computeLimit(sunAltitudeDeg + 0.5)).toBeLessThanOrEqual(computeLimit(sunAltitudeDeg));
      }),
    );
  });
});
