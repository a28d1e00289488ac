import fc from 'fast-check';

import { convertEquatorialToVector, type Observer } from '@/core/astronomy/coordinates';
import { computeSeparationDeg } from '@/core/math/vector3';
import { computeBearingDeg, computeDistanceKm, KM_PER_DEGREE } from '@/core/places/geodesy';
import { LONDON, SYDNEY } from '@dev/samplePlaces';
import { observerArbitrary } from '@test/support/observerArbitrary';

const convertToVector = (observer: Observer) =>
  convertEquatorialToVector({ raDeg: observer.longitudeDeg, decDeg: observer.latitudeDeg });

describe('computeDistanceKm', () => {
  it('returns 16,994 km from London to Sydney', () => {
    expect(computeDistanceKm(LONDON, SYDNEY)).toBeCloseTo(16_994, 0);
  });

  it('matches the angle between the position vectors', () => {
    fc.assert(
      fc.property(observerArbitrary, observerArbitrary, (origin, destination) => {
        const separationDeg = computeSeparationDeg(convertToVector(origin), convertToVector(destination));

        expect(computeDistanceKm(origin, destination)).toBeCloseTo(separationDeg * KM_PER_DEGREE, 2);
      }),
    );
  });
});

describe('computeBearingDeg', () => {
  it.each([
    [1, 179.5, 0],
    [0, -179.5, 90],
    [-1, 179.5, 180],
    [0, 179, 270],
  ])('points from beside the antimeridian to %d, %d at %d°', (latitudeDeg, longitudeDeg, expectedDeg) => {
    expect(
      computeBearingDeg({ latitudeDeg: 0, longitudeDeg: 179.5 }, { latitudeDeg, longitudeDeg }),
    ).toBeCloseTo(expectedDeg);
  });

  it.each([
    [90, 180],
    [-90, 0],
  ])('points from the pole at latitude %d to any place at %d°', (latitudeDeg, expectedDeg) => {
    expect(computeBearingDeg({ latitudeDeg, longitudeDeg: 0 }, SYDNEY)).toBe(expectedDeg);
  });
});
