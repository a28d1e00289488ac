import { buildMapsUrl } from '@/core/places/mapsUrl';

const PARK = {
  name: 'Cévennes National Park',
  kind: 'park',
  countryName: 'France',
  latitudeDeg: 44.25,
  longitudeDeg: 3.6,
} as const;
const SITE = {
  name: 'Loa',
  kind: 'site',
  countryName: 'United States',
  latitudeDeg: 38.4,
  longitudeDeg: -111.64,
} as const;

describe('buildMapsUrl', () => {
  it.each([
    ['ios', 'https://maps.apple.com/?q=C%C3%A9vennes%20National%20Park%2C%20France&sll=44.25,3.6'],
    ['android', 'geo:44.25,3.6?q=C%C3%A9vennes%20National%20Park%2C%20France'],
  ] as const)('searches for a park by name and country on %s', (platform, expectedUrl) => {
    expect(buildMapsUrl(PARK, platform)).toBe(expectedUrl);
  });

  it.each([
    ['ios', 'https://maps.apple.com/?ll=38.4,-111.64&q=Loa'],
    ['android', 'geo:38.4,-111.64?q=38.4,-111.64(Loa)'],
  ] as const)('pins a site by its coordinates on %s', (platform, expectedUrl) => {
    expect(buildMapsUrl(SITE, platform)).toBe(expectedUrl);
  });

  it('encodes URL delimiters in a name', () => {
    expect(buildMapsUrl({ ...SITE, name: 'A&B #1 (C)?' }, 'android')).toBe(
      'geo:38.4,-111.64?q=38.4,-111.64(A%26B%20%231%20%28C%29%3F)',
    );
  });
});
