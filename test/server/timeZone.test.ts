import fc from 'fast-check';

import { timeZoneQuerySchema, timeZoneResponseSchema } from '@/core/backend/timeZoneLookup';
import { findTimeZone } from '@server/timeZones';

import { setUpSharedServer } from './support/fixtures';
import { sendRequest } from './support/requests';

const latitudes = fc.double({ min: -90, max: 90, noNaN: true });
const longitudes = fc.double({ min: -180, max: 180, noNaN: true });

describe('GET /v1/timezone', () => {
  const fixture = setUpSharedServer();

  it.each([
    ['lat=52.52&lon=13.40', 'Europe/Berlin'],
    ['lat=59.91&lon=10.75', 'Europe/Oslo'],
    ['lat=27.72&lon=85.32', 'Asia/Kathmandu'],
    ['lat=-34.60&lon=-58.38', 'America/Argentina/Buenos_Aires'],
    ['lat=30&lon=-40', 'Etc/GMT+3'],
    ['lat=0&lon=-0.00', 'Etc/GMT'],
    ['lat=90&lon=15', 'Etc/GMT-1'],
    ['lat=0&lon=-180', 'Etc/GMT+12'],
  ])('resolves %s to %s', async (query, timeZone) => {
    expect(await sendRequest(`${fixture.url}/v1/timezone?${query}`)).toEqual({
      status: 200,
      body: { timeZone },
    });
  });

  it.each([
    ['lat=&lon=13', 'lat'],
    ['lat=%20&lon=13', 'lat'],
    ['lat=52', 'lon'],
    ['lat=90.01&lon=13', 'lat'],
    ['lat=52&lon=-180.01', 'lon'],
    ['lat=0x10&lon=13', 'lat'],
    ['lat=NaN&lon=13', 'lat'],
    ['lat=52&lon=1e999', 'lon'],
    ['lat=52,5&lon=13', 'lat'],
    ['lat=1&lat=2&lon=13', 'lat'],
  ])('returns 400 for %s and names %s', async (query, parameterName) => {
    expect(await sendRequest(`${fixture.url}/v1/timezone?${query}`)).toEqual({
      status: 400,
      body: { message: expect.stringMatching(`^${parameterName}: must be a decimal number`) },
    });
  });
});

describe('findTimeZone', () => {
  it('returns a valid identifier for any coordinates that the query schema accepts', () => {
    fc.assert(
      fc.property(latitudes, longitudes, (latitudeDeg, longitudeDeg) => {
        const { lat, lon } = timeZoneQuerySchema.parse({
          lat: String(latitudeDeg),
          lon: String(longitudeDeg),
        });

        expect(timeZoneResponseSchema.safeParse({ timeZone: findTimeZone(lat, lon) }).success).toBe(true);
      }),
    );
  });
});
