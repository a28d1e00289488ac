import { type Body, GeoVector, Illumination } from 'astronomy-engine';
import fc from 'fast-check';

import { BODY_IDS, BODY_NAMES } from '@/core/astronomy/bodies';
import { computeBodyPosition } from '@/core/astronomy/bodyPositions';
import { computeSeparationDeg } from '@/core/math/vector3';
import { createIntervalAround, MS_PER_DAY } from '@/core/time/intervals';
import { createEphemerisLoader } from '@/data/ephemeris';
import { LONDON } from '@dev/samplePlaces';
import { readAssetFile } from '@scripts/support/assetFiles';
import { expectNear, supportedTimeArbitrary } from '@test/support/almanac';
import { loadFullEphemeris } from '@test/support/ephemeris';

function createInstant(time: string) {
  return createIntervalAround(Date.parse(time), 0);
}

describe('createEphemerisLoader', () => {
  it('reads only the needed decade, once', async () => {
    const readAssetBytes = jest.fn(readAssetFile);
    const { loadEphemeris } = createEphemerisLoader(readAssetBytes);

    const [first, second] = await Promise.all(
      ['2027-01-09', '2024-06-01'].map(createInstant).map(loadEphemeris),
    );

    expect(second).toBe(first);
    expect(readAssetBytes.mock.calls).toEqual([['data/ephemeris-2020.bin']]);
  });

  it.each(['1900-01-01', '2029-01-01', '2030-01-01', '2100-12-31T23:59:59Z'])(
    'covers the search margins of %s',
    async (time) => {
      const { coverage } = await createEphemerisLoader(readAssetFile).loadEphemeris(createInstant(time));

      expect(coverage.startMs).toBeLessThan(Date.parse(time) - 40 * MS_PER_DAY);
      expect(coverage.endMs).toBeGreaterThan(Date.parse(time) + 395 * MS_PER_DAY);
    },
  );

  it.each(['1899-12-31T23:59:59Z', '2101-01-01', 'invalid'])('rejects the date %s', async (time) => {
    await expect(createEphemerisLoader(readAssetFile).loadEphemeris(createInstant(time))).rejects.toThrow(
      '1900 to 2100',
    );
  });

  it('rejects a truncated table and reads it again on the next call', async () => {
    const { loadEphemeris } = createEphemerisLoader(
      jest.fn(readAssetFile).mockResolvedValueOnce(new Uint8Array(4)),
    );

    await expect(loadEphemeris(createInstant('2027-01-09'))).rejects.toThrow('received 4');
    await expect(loadEphemeris(createInstant('2027-01-09'))).resolves.toHaveProperty('coverage');
  });
});

describe('the bundled ephemeris', () => {
  it('is within 1″ and 0.2 magnitudes of astronomy-engine between its rows', async () => {
    const ephemeris = await loadFullEphemeris();

    fc.assert(
      fc.property(fc.constantFrom(...BODY_IDS), supportedTimeArbitrary, (bodyId, timeMs) => {
        const body = BODY_NAMES[bodyId] as Body;
        const expectedPosition = GeoVector(body, new Date(timeMs), true);

        expect(
          computeSeparationDeg(ephemeris.getGeocentricJ2000(bodyId, timeMs), expectedPosition),
        ).toBeLessThan(1 / 3600);
        expectNear(
          computeBodyPosition(ephemeris, bodyId, LONDON, timeMs).magnitude,
          Illumination(body, new Date(timeMs)).mag,
          0.2,
        );
      }),
    );
  });

  it('throws for a time outside its coverage', async () => {
    const ephemeris = await loadFullEphemeris();

    expect(() => ephemeris.getGeocentricJ2000('sun', ephemeris.coverage.endMs)).toThrow('coverage');
  });
});
