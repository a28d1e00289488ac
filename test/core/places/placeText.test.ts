import {
  describeDarkPlace,
  formatApproximateDistance,
  formatCoordinates,
  formatDistanceAndDirection,
} from '@/core/places/placeText';

describe('formatCoordinates', () => {
  it.each([
    [-33.8688, 151.2093, '33.87° S, 151.21° E'],
    [38.5733, -109.5498, '38.57° N, 109.55° W'],
    [-0.001, -0.001, '0.00° N, 0.00° E'],
  ])('formats %d, %d as %s', (latitudeDeg, longitudeDeg, expectedText) => {
    expect(formatCoordinates({ latitudeDeg, longitudeDeg })).toBe(expectedText);
  });
});

describe('formatApproximateDistance', () => {
  it.each([
    [0, 'km', 'about 1 km'],
    [7.4, 'km', 'about 7 km'],
    [143, 'km', 'about 140 km'],
    [996, 'km', 'about 1,000 km'],
    [12_345, 'km', 'about 12,000 km'],
    [1.7, 'mi', 'about 1 mile'],
    [100, 'mi', 'about 62 miles'],
  ] as const)('formats %d km in %s as %s', (distanceKm, unit, expectedText) => {
    expect(formatApproximateDistance(distanceKm, unit)).toBe(expectedText);
  });
});

describe('formatDistanceAndDirection', () => {
  it('appends the compass point', () => {
    expect(formatDistanceAndDirection({ distanceKm: 143, bearingDeg: 220 }, 'km')).toBe(
      'about 140 km southwest',
    );
  });
});

describe('describeDarkPlace', () => {
  it.each(['park', 'reserve', 'site'] as const)('says to check night access at a %s', (kind) => {
    expect(describeDarkPlace({ kind, name: 'Torrey' }).accessNote).toMatch(/check night access/i);
  });

  it('presents a site as countryside near its village', () => {
    expect(describeDarkPlace({ kind: 'site', name: 'Torrey' })).toEqual({
      kindLabel: 'Dark countryside',
      accessNote: expect.stringContaining('near Torrey'),
    });
  });
});
