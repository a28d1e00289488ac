import fc from 'fast-check';

import { BODY_IDS } from '@/core/astronomy/bodies';
import { convertEquatorialToVector } from '@/core/astronomy/coordinates';
import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { findRiseAndSet } from '@/core/astronomy/riseSet';
import { ALTITUDE_STEP_MS, createSkyTrack, type SkyTarget } from '@/core/astronomy/skyTrack';
import { describeNextRiseOrSet } from '@/core/astronomy/visibilityText';
import type { Place } from '@/core/places/place';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_SECOND } from '@/core/time/intervals';
import { findZeroCrossings } from '@/core/time/timeSearch';
import { LONDON, TROMSO } from '@dev/samplePlaces';
import referenceNights from '@test/fixtures/reference/almanac/nights.json';
import {
  create24HourFormat,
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

function describeTarget(target: SkyTarget, place: Place, time: string): string {
  const nowMs = Date.parse(time);
  return describeNextRiseOrSet(
    findRiseAndSet(ephemeris, target, place, nowMs),
    nowMs,
    create24HourFormat(place),
  );
}

describe('findRiseAndSet', () => {
  it.each(referenceNights)('matches the Sun and Moon of $placeName on $localDate', (reference) => {
    const grazingFields: string[] = reference.grazingFields;
    for (const bodyId of ['sun', 'moon'] as const) {
      const { nextRiseMs, nextSetMs } = findRiseAndSet(
        ephemeris,
        bodyId,
        reference,
        Date.parse(reference.windowStartUtc),
      );

      for (const [field, timeMs] of [
        [`${bodyId}riseUtc`, nextRiseMs],
        [`${bodyId}setUtc`, nextSetMs],
      ] as const) {
        const isInWindow = timeMs !== null && timeMs < Date.parse(reference.windowEndUtc);
        const toleranceMs = grazingFields.includes(field) ? GRAZING_TOLERANCE_MS : 30 * MS_PER_SECOND;
        expectTimeNear(isInWindow ? timeMs : null, reference[field], toleranceMs);
      }
    }
  });

  it('gives the next day for a date without a moonrise', () => {
    expect(describeTarget('moon', LONDON, '2027-01-28T12:00Z')).toBe('Rises tomorrow at 01:03');
  });

  it.each([
    [60, 'Never sets'],
    [-60, 'Never rises here'],
  ])('describes declination %d° in London as "%s"', (decDeg, expectedText) => {
    expect(describeTarget(convertEquatorialToVector({ raDeg: 10, decDeg }), LONDON, '2027-01-09')).toBe(
      expectedText,
    );
  });

  it('finds the end of the midnight sun', () => {
    expect(describeTarget('sun', TROMSO, '2027-06-21')).toMatch(/^Sets Jul 2[67] at 00:/);
  });

  it('returns the rise of the current pass', () => {
    const { nextRiseMs } = findRiseAndSet(ephemeris, 'moon', LONDON, Date.parse('2027-01-28T12:00Z'));

    for (const elapsedMs of [1, 3 * MS_PER_HOUR]) {
      expectNear(
        findRiseAndSet(ephemeris, 'moon', LONDON, nextRiseMs! + elapsedMs).previousRiseMs,
        nextRiseMs!,
        MS_PER_SECOND,
      );
    }
  });

  it('returns the last set of a target that is down', () => {
    expectTimeNear(
      findRiseAndSet(ephemeris, 'sun', LONDON, Date.parse('2027-05-22T23:00Z')).previousSetMs,
      '2027-05-22T19:55:38Z',
    );
  });

  it('skips no crossing that an exhaustive search finds', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...BODY_IDS),
        placeArbitrary,
        supportedTimeArbitrary,
        (bodyId, place, startMs) => {
          const { getHorizonClearanceDeg } = createSkyTrack(ephemeris, bodyId, place);
          const endMs = startMs + 120 * MS_PER_DAY;
          const expectedCrossingsMs = findZeroCrossings(
            getHorizonClearanceDeg,
            { startMs, endMs },
            ALTITUDE_STEP_MS,
          );

          const { isUp, nextRiseMs, nextSetMs } = findRiseAndSet(ephemeris, bodyId, place, startMs);

          const crossingsMs = isUp ? [nextSetMs, nextRiseMs] : [nextRiseMs, nextSetMs];
          expect(crossingsMs.filter((timeMs) => timeMs !== null && timeMs < endMs)).toEqual(
            expectedCrossingsMs.slice(0, 2),
          );
        },
      ),
    );
  });
});
