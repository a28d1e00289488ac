import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { computeMoonPhase, getMoonLitSide } from '@/core/astronomy/moonPhase';
import { LONDON, SYDNEY } from '@dev/samplePlaces';
import { loadFullEphemeris } from '@test/support/ephemeris';

let ephemeris: Ephemeris;

beforeAll(async () => {
  ephemeris = await loadFullEphemeris();
});

describe('computeMoonPhase', () => {
  it.each([
    ['2027-01-08', 'New Moon'],
    ['2027-01-12', 'Waxing crescent'],
    ['2027-01-16', 'First quarter'],
    ['2027-01-19', 'Waxing gibbous'],
    ['2027-01-23', 'Full Moon'],
    ['2027-01-26', 'Waning gibbous'],
    ['2027-01-29', 'Last quarter'],
    ['2027-02-03', 'Waning crescent'],
    ['2027-02-06', 'New Moon'],
  ])('names the phase on %s "%s"', (date, expectedName) => {
    expect(computeMoonPhase(ephemeris, Date.parse(date)).name).toBe(expectedName);
  });
});

describe('getMoonLitSide', () => {
  it.each([
    { place: SYDNEY, date: '2027-01-12', expectedSide: 'left' },
    { place: LONDON, date: '2027-01-12', expectedSide: 'right' },
    { place: SYDNEY, date: '2027-01-29', expectedSide: 'right' },
  ])('is $expectedSide in $place.label on $date', ({ place, date, expectedSide }) => {
    expect(getMoonLitSide(computeMoonPhase(ephemeris, Date.parse(date)), place)).toBe(expectedSide);
  });
});
