import fc from 'fast-check';

import {
  convertEnuToHorizontal,
  convertEquatorialToVector,
  convertHorizontalToEnu,
  convertVectorToEquatorial,
} from '@/core/astronomy/coordinates';
import { computeSeparationDeg } from '@/core/math/vector3';
import { unitVectorArbitrary } from '@test/support/arbitraries';

describe('coordinate conversions', () => {
  it('maps azimuth 90° to the east axis', () => {
    expect(convertHorizontalToEnu({ altitudeDeg: 0, azimuthDeg: 90 }).x).toBeCloseTo(1, 12);
  });

  it('round-trips a vector through a horizontal position', () => {
    fc.assert(
      fc.property(unitVectorArbitrary, (vector) => {
        const roundTrip = convertHorizontalToEnu(convertEnuToHorizontal(vector));

        expect(computeSeparationDeg(roundTrip, vector)).toBeLessThan(1e-9);
      }),
    );
  });

  it('round-trips a vector through an equatorial position', () => {
    fc.assert(
      fc.property(unitVectorArbitrary, (vector) => {
        const roundTrip = convertEquatorialToVector(convertVectorToEquatorial(vector));

        expect(computeSeparationDeg(roundTrip, vector)).toBeLessThan(1e-9);
      }),
    );
  });
});
