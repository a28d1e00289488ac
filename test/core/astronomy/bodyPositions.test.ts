import fc from 'fast-check';

import type { BodyId } from '@/core/astronomy/bodies';
import { computeBodyPosition, computeBodyPositions } from '@/core/astronomy/bodyPositions';
import { findConstellationAbbreviation } from '@/core/astronomy/constellationLookup';
import { convertHorizontalToEnu, type HorizontalPosition } from '@/core/astronomy/coordinates';
import { convertJ2000ToHorizontal } from '@/core/astronomy/earthOrientation';
import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { getFixedDirectionJ2000 } from '@/core/catalog/direction';
import { computeSeparationDeg } from '@/core/math/vector3';
import { loadCatalog } from '@/data/catalog';
import { LONDON } from '@dev/samplePlaces';
import { readAssetFile } from '@scripts/support/assetFiles';
import referencePositions from '@test/fixtures/reference/almanac/positions.json';
import { placeArbitrary, supportedTimeArbitrary } from '@test/support/almanac';
import { loadFullEphemeris } from '@test/support/ephemeris';

let ephemeris: Ephemeris;

beforeAll(async () => {
  ephemeris = await loadFullEphemeris();
});

function computeErrorDeg(actual: HorizontalPosition, expected: HorizontalPosition): number {
  return computeSeparationDeg(convertHorizontalToEnu(actual), convertHorizontalToEnu(expected));
}

describe('computeBodyPositions', () => {
  it.each(referencePositions.filter(({ hipId }) => hipId === null))(
    'matches $body at $timeUtc from $placeName',
    (reference) => {
      const positions = computeBodyPositions(ephemeris, reference, Date.parse(reference.timeUtc));

      expect(computeErrorDeg(positions[reference.body.toLowerCase() as BodyId], reference)).toBeLessThan(
        0.02,
      );
    },
  );

  it('gives the same direction in J2000 and in horizontal coordinates', () => {
    fc.assert(
      fc.property(placeArbitrary, supportedTimeArbitrary, (place, timeMs) => {
        const { moon } = computeBodyPositions(ephemeris, place, timeMs);

        expect(
          computeErrorDeg(convertJ2000ToHorizontal(moon.directionJ2000, place, timeMs), moon),
        ).toBeLessThan(1e-8);
      }),
    );
  });
});

describe('convertJ2000ToHorizontal', () => {
  const pendingCatalog = loadCatalog(readAssetFile);

  it.each(referencePositions.filter(({ hipId }) => hipId !== null))(
    'matches $body at $timeUtc from $placeName',
    async (reference) => {
      const direction = getFixedDirectionJ2000(await pendingCatalog, { kind: 'star', id: reference.hipId! });
      const toleranceDeg = reference.timeUtc >= '2026' && reference.timeUtc < '2031' ? 0.04 : 0.11;

      const position = convertJ2000ToHorizontal(direction, reference, Date.parse(reference.timeUtc));

      expect(computeErrorDeg(position, reference)).toBeLessThan(toleranceDeg);
    },
  );
});

describe('findConstellationAbbreviation', () => {
  it('places Mars in Leo at its 2027 opposition', () => {
    const mars = computeBodyPosition(ephemeris, 'mars', LONDON, Date.parse('2027-02-19'));

    expect(findConstellationAbbreviation(mars.directionJ2000)).toBe('Leo');
  });
});
