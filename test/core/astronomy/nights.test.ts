import fc from 'fast-check';

import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { computeMoonPhase } from '@/core/astronomy/moonPhase';
import { findNight, findTonight } from '@/core/astronomy/nights';
import { type NightSummary, summarizeNight } from '@/core/astronomy/nightSummary';
import { describeDarkness, describeMoonTimes } from '@/core/astronomy/nightText';
import type { Place } from '@/core/places/place';
import { MS_PER_SECOND } from '@/core/time/intervals';
import { createPlace, LONDON, SYDNEY, TROMSO } from '@dev/samplePlaces';
import referenceNights from '@test/fixtures/reference/almanac/nights.json';
import {
  create24HourFormat,
  createSite,
  expectNear,
  expectTimeNear,
  GRAZING_TOLERANCE_MS,
  placeArbitrary,
  supportedTimeArbitrary,
} from '@test/support/almanac';
import { loadFullEphemeris } from '@test/support/ephemeris';

let ephemeris: Ephemeris;

beforeAll(async () => {
  ephemeris = await loadFullEphemeris();
});

const NORTH_POLE = createPlace({ latitudeDeg: 90, longitudeDeg: 0 });

function summarizeTonight(place: Place, nowMs: number): NightSummary {
  const site = createSite(place);
  return summarizeNight(ephemeris, site, findTonight(ephemeris, site, nowMs));
}

function describeTonight(place: Place, time: string) {
  return describeDarkness(summarizeTonight(place, Date.parse(time)), create24HourFormat(place));
}

describe('reference nights', () => {
  it.each(referenceNights)('matches the darkness and Moon of $placeName on $localDate', (reference) => {
    const grazingFields: string[] = reference.grazingFields;
    const getToleranceMs = (field: string) =>
      grazingFields.includes(field) ? GRAZING_TOLERANCE_MS : 30 * MS_PER_SECOND;
    const site = createSite(reference);
    // Where the zone is far from solar time, the reference's dawn belongs to the night before its dusk.
    const findNightAt = (time: string | null) =>
      findNight(ephemeris, site, Date.parse(time ?? reference.midnightUtc));

    expectTimeNear(findNightAt(reference.duskUtc).duskMs, reference.duskUtc, getToleranceMs('duskUtc'));
    expectTimeNear(findNightAt(reference.dawnUtc).dawnMs, reference.dawnUtc, getToleranceMs('dawnUtc'));
    expect(summarizeNight(ephemeris, site, findNightAt(null)).darkness).toBe(reference.darkness);
    expectNear(
      computeMoonPhase(ephemeris, Date.parse(reference.midnightUtc)).illuminatedFraction,
      reference.moonIlluminatedFraction,
      0.002,
    );
  });
});

describe('findTonight', () => {
  it('is the night in progress after midnight', () => {
    expect(describeTonight(LONDON, '2027-01-09T01:00Z').headline).toBe('18:12 – 06:01');
  });

  it.each([
    ['before sunrise', LONDON, '2027-01-09T08:00Z', '2027-01-08'],
    ['after sunrise', LONDON, '2027-01-09T08:06Z', '2027-01-09'],
    ['before noon in the polar night', TROMSO, '2027-12-21T11:59+01:00', '2027-12-20'],
    ['at noon in the polar night', TROMSO, '2027-12-21T12:00+01:00', '2027-12-21'],
    ['before noon under the midnight sun', TROMSO, '2027-06-21T11:59+02:00', '2027-06-20'],
    ['at noon under the midnight sun', TROMSO, '2027-06-21T12:00+02:00', '2027-06-21'],
    ['at the first supported instant', LONDON, '1900-01-01T00:00Z', '1899-12-31'],
    ['at the last supported instant', SYDNEY, '2100-12-31T23:59:59Z', '2101-01-01'],
  ])('picks the night %s', (_, place, time, expectedDate) => {
    expect(summarizeTonight(place, Date.parse(time)).localDate).toBe(expectedDate);
  });

  it('lasts until a sunrise that is after noon on the clock', () => {
    const utqiagvik = createPlace({
      latitudeDeg: 71.29,
      longitudeDeg: -156.79,
      timeZone: 'America/Anchorage',
    });

    expect(summarizeTonight(utqiagvik, Date.parse('2027-01-24T12:15-09:00')).localDate).toBe('2027-01-23');
  });

  it('counts the hour that a clock change repeats', () => {
    expect(describeTonight(SYDNEY, '2027-04-03T15:00+11:00')).toEqual({
      headline: '20:11 – 04:46',
      notes: ['9 h 35 min of full darkness'],
    });
  });

  it('gives nested intervals and a future end from pole to pole', () => {
    fc.assert(
      fc.property(placeArbitrary, supportedTimeArbitrary, (place, nowMs) => {
        const night = summarizeTonight(place, nowMs);

        const intervals = [
          night.window,
          night.timelineInterval,
          night.sunDownInterval,
          night.civilNightInterval,
          night.nauticalNightInterval,
          night.darkInterval,
        ].filter((interval) => interval !== null);
        const boundsMs = [
          ...intervals.map(({ startMs }) => startMs),
          ...intervals.map(({ endMs }) => endMs).reverse(),
        ];
        expect(boundsMs.filter(Number.isInteger)).toEqual([...boundsMs].sort((a, b) => a - b));
        expect(night.endMs).toBeGreaterThan(nowMs);
        expect(night.darknessReturnDate !== null).toBe(night.darkness === 'none');
      }),
    );
  });
});

describe('polar nights', () => {
  it('gives the date on which darkness returns under the midnight sun', () => {
    expect(describeTonight(TROMSO, '2027-06-21T15:00Z')).toEqual({
      headline: 'Not fully dark tonight',
      notes: ['The Sun does not set', 'Full darkness returns on Sep 17'],
    });
  });

  it('gives the first night with a dark interval as the return date', () => {
    expect(summarizeTonight(LONDON, Date.parse('2027-06-01T15:00Z')).darknessReturnDate).toBe('2027-07-21');
  });

  it('says that the Sun does not rise', () => {
    expect(describeTonight(TROMSO, '2027-12-21T15:00Z').notes).toContain('The Sun does not rise');
  });

  it('is dark all day at the pole in December', () => {
    expect(describeTonight(NORTH_POLE, '2027-12-21T15:00Z').headline).toBe('Dark all day');
  });

  it('has exactly one sunrise at the pole through the equinox', () => {
    const nights = Array.from({ length: 20 }, (_, index) =>
      findNight(ephemeris, createSite(NORTH_POLE), Date.UTC(2027, 2, 10 + index)),
    );

    expect(nights.filter((night) => night.sunriseMs !== null).map((night) => night.localDate)).toEqual([
      '2027-03-18',
    ]);
  });
});

describe('moonlight', () => {
  it.each([
    [LONDON, '2027-01-12T15:00Z', /^sets 21:\d\d$/],
    [LONDON, '2027-01-28T15:00Z', /^rises 01:03$/],
    [TROMSO, '2027-12-13T15:00Z', /^up all night$/],
    [TROMSO, '2027-12-26T15:00Z', /^down all night$/],
  ])('describes the Moon times, case %#', (place, time, expectedPattern) => {
    expect(describeMoonTimes(summarizeTonight(place, Date.parse(time)), create24HourFormat(place))).toMatch(
      expectedPattern,
    );
  });
});
