import fc from 'fast-check';

import { DARKEST_MAX_BORTLE } from '@/core/places/darkPlaces';
import { computeDistanceKm, KM_PER_DEGREE } from '@/core/places/geodesy';
import { findUtcOffsetLookup } from '@/core/time/timeZones';
import { createGazetteer } from '@/data/gazetteer';
import { LIGHT_POLLUTION_ASSET_PATH, loadLightPollutionGrid } from '@/data/lightPollution';
import { DARK_PLACE_ASSET_PATHS } from '@/data/placeTables';
import { LONDON, MOAB } from '@dev/samplePlaces';
import { readAssetFile } from '@scripts/support/assetFiles';
import { observerArbitrary } from '@test/support/observerArbitrary';

const { getBortleClass, describeLocation, findNearestDarkPlaces } = createGazetteer(readAssetFile);

const listDarkPlaces = () => findNearestDarkPlaces(LONDON, { maxCount: Infinity });

describe('asset loading', () => {
  it('reads only the grid and the dark places for Bortle classes, once each', async () => {
    const readAssetBytes = jest.fn(readAssetFile);
    const gazetteer = createGazetteer(readAssetBytes);

    await Promise.all([gazetteer.getBortleClass(LONDON), gazetteer.getBortleClass(MOAB)]);

    expect(readAssetBytes.mock.calls.flat()).toEqual([
      DARK_PLACE_ASSET_PATHS.table,
      LIGHT_POLLUTION_ASSET_PATH,
    ]);
  });

  it('retries after a failed read', async () => {
    const gazetteer = createGazetteer(jest.fn(readAssetFile).mockRejectedValueOnce(new Error('Read failed')));

    await expect(gazetteer.describeLocation(MOAB)).rejects.toThrow('Read failed');
    await expect(gazetteer.describeLocation(MOAB)).resolves.toMatchObject({ label: 'Moab' });
  });
});

describe('getBortleClass', () => {
  it.each([
    ['central London', 51.51, -0.13, 9],
    ['the Sahara', 23, 12, 1],
    ['the North Pole', 90, 180, 1],
    ['the South Pole', -90, -180, 1],
  ])('classifies %s', async (_, latitudeDeg, longitudeDeg, expectedClass) => {
    expect(await getBortleClass({ latitudeDeg, longitudeDeg })).toBe(expectedClass);
  });

  it('returns a class from 1 to 9 everywhere', async () => {
    await fc.assert(
      fc.asyncProperty(observerArbitrary, async (observer) => {
        expect([1, 2, 3, 4, 5, 6, 7, 8, 9]).toContain(await getBortleClass(observer));
      }),
    );
  });

  it('prefers a dark place to the grid only within 5 km', async () => {
    const grid = await loadLightPollutionGrid(readAssetFile);
    const { bortle, inside, outside } = (await listDarkPlaces())
      .map(({ bortle, latitudeDeg, longitudeDeg }) => ({
        bortle,
        inside: { latitudeDeg: latitudeDeg + 4.9 / KM_PER_DEGREE, longitudeDeg },
        outside: { latitudeDeg: latitudeDeg + 5.1 / KM_PER_DEGREE, longitudeDeg },
      }))
      .find(({ bortle, inside, outside }) => ![inside, outside].map(grid.getBortleClass).includes(bortle))!;

    expect(await getBortleClass(inside)).toBe(bortle);
    expect(await getBortleClass(outside)).toBe(grid.getBortleClass(outside));
  });
});

describe('describeLocation', () => {
  it('returns the town with its region and country', async () => {
    expect(await describeLocation(MOAB)).toEqual({ label: 'Moab', region: 'Utah, United States' });
  });

  it.each([
    ['Brooklyn', 'New York City', 40.65, -73.95],
    ['Greenwich', 'London', 51.478, 0],
    ['Bondi', 'Sydney', -33.89, 151.27],
    ['Shinjuku', 'Tokyo', 35.69, 139.7],
    ['Kowloon', 'Hong Kong', 22.32, 114.17],
    ['Hoboken', 'Hoboken', 40.744, -74.03],
    ['Harvard Square', 'Cambridge', 42.373, -71.119],
    ['Cambridgeport', 'Cambridge', 42.36, -71.107],
    ['Back Bay', 'Boston', 42.35, -71.08],
    ['Boulogne-Billancourt', 'Boulogne-Billancourt', 48.835, 2.24],
    ['Montmartre', 'Paris', 48.887, 2.34],
    ['the Eiffel Tower', 'Paris', 48.858, 2.294],
    ['Oakland', 'Oakland', 37.8, -122.27],
    ['Arches National Park', 'Near Moab', 38.73, -109.57],
  ])('labels %s as %s', async (_, expectedLabel, latitudeDeg, longitudeDeg) => {
    expect((await describeLocation({ latitudeDeg, longitudeDeg })).label).toBe(expectedLabel);
  });

  it('returns coordinates when no settlement is near', async () => {
    expect(await describeLocation({ latitudeDeg: -48.88, longitudeDeg: -123.39 })).toEqual({
      label: '48.88° S, 123.39° W',
      region: '',
    });
  });
});

describe('findNearestDarkPlaces', () => {
  it('returns the distance and bearing of each place', async () => {
    const [nearestPlace] = await findNearestDarkPlaces(MOAB);

    expect(nearestPlace).toMatchObject({
      name: 'Arches National Park',
      kind: 'park',
      region: 'Utah, United States',
      distanceKm: expect.closeTo(17.5, 0),
      bearingDeg: expect.closeTo(354, 0),
    });
  });

  it('finds places across the antimeridian', async () => {
    const [nearestPlace] = await findNearestDarkPlaces({ latitudeDeg: -41, longitudeDeg: -179.5 });

    expect(nearestPlace.countryName).toBe('New Zealand');
    expect(nearestPlace.distanceKm).toBeLessThan(500);
  });

  it('matches a sort of the whole table, at the poles too, with and without the filter', async () => {
    const allPlaces = await listDarkPlaces();
    const poleArbitrary = fc.record({ latitudeDeg: fc.constantFrom(90, -90), longitudeDeg: fc.constant(0) });

    await fc.assert(
      fc.asyncProperty(
        fc.oneof(observerArbitrary, poleArbitrary),
        fc.constantFrom(DARKEST_MAX_BORTLE, 9),
        async (observer, maxBortle) => {
          const expectedDistancesKm = allPlaces
            .filter(({ bortle }) => bortle <= maxBortle)
            .map((place) => computeDistanceKm(observer, place))
            .sort((a, b) => a - b);

          const places = await findNearestDarkPlaces(observer, { maxCount: 20, maxBortle });

          expect(places.map(({ distanceKm }) => distanceKm)).toEqual(expectedDistancesKm.slice(0, 20));
        },
      ),
    );
  });
});

describe('the dark-place table', () => {
  it('has 1,771 distinct places', async () => {
    expect(new Set((await listDarkPlaces()).map(({ id }) => id)).size).toBe(1771);
  });

  it('has at least 500 parks and reserves', async () => {
    expect((await listDarkPlaces()).filter(({ kind }) => kind !== 'site').length).toBeGreaterThanOrEqual(500);
  });

  it('has no site brighter than class 4', async () => {
    expect((await listDarkPlaces()).filter(({ kind, bortle }) => kind === 'site' && bortle > 4)).toEqual([]);
  });

  it('gives every place a known time zone on land', async () => {
    const timeZones = [...new Set((await listDarkPlaces()).map(({ timeZone }) => timeZone))];

    expect(
      timeZones.filter((timeZone) => timeZone.startsWith('Etc/') || !findUtcOffsetLookup(timeZone)),
    ).toEqual([]);
  });
});
