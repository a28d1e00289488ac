import fc from 'fast-check';

import { getDeepSkyObject } from '@/core/catalog/catalog';
import { describeSkyObject } from '@/core/catalog/description';
import { createSkySnapshot, type ObservingContext } from '@/core/learning/skySnapshot';
import { type Suggestion, suggestTonightObjects, type TonightSuggestions } from '@/core/learning/suggestions';
import type { Place } from '@/core/places/place';
import { MS_PER_DAY } from '@/core/time/intervals';
import { createPlace, LONDON, MOAB, SYDNEY, TROMSO } from '@dev/samplePlaces';
import { generateUniform } from '@test/support/arbitraries';

import { loadObservingContext } from './observingContext';

const timeMsArbitrary = generateUniform(Date.UTC(2026, 0), Date.UTC(2040, 0)).map(Math.round);

function generatePlace(maxLatitudeDeg: number): fc.Arbitrary<Place> {
  return fc
    .record({
      latitudeDeg: generateUniform(-maxLatitudeDeg, maxLatitudeDeg),
      longitudeDeg: generateUniform(-180, 180),
      bortle: fc.integer({ min: 1, max: 9 }),
    })
    .map(createPlace);
}

async function getSuggestions(place: Place, timeUtc: string): Promise<TonightSuggestions> {
  return suggestTonightObjects(await loadObservingContext(place), Date.parse(timeUtc));
}

async function getSuggestedNames(place: Place, timeUtc: string): Promise<string[]> {
  return (await getSuggestions(place, timeUtc)).suggestions.map(({ name }) => name);
}

function isTooFaint(context: ObservingContext, { object, bestMoment }: Suggestion): boolean {
  if (object.kind === 'deepSky') {
    const { needsBinoculars, minDarkBortle } = getDeepSkyObject(context.catalog, object.id);
    return needsBinoculars || context.site.bortle > minDarkBortle;
  }
  const { bodies, limitingMagnitude } = createSkySnapshot(context, bestMoment.timeMs);
  const { magnitude } =
    object.kind === 'body' ? bodies[object.id] : describeSkyObject(context.catalog, object);
  return magnitude !== null && magnitude > limitingMagnitude;
}

describe('suggestTonightObjects', () => {
  it('suggests Orion and the Pleiades on a January night in London', async () => {
    expect(await getSuggestedNames(LONDON, '2027-01-08T15:00Z')).toEqual(
      expect.arrayContaining(['Orion', 'Pleiades']),
    );
  });

  it('suggests the Southern Cross on an April night in Sydney', async () => {
    expect(await getSuggestedNames(SYDNEY, '2027-04-03T06:00Z')).toContain('Crux');
  });

  it('suggests the Andromeda Galaxy at new Moon but not at full Moon', async () => {
    expect(await getSuggestedNames(MOAB, '2027-10-29T20:00Z')).toContain('Andromeda Galaxy');
    expect(await getSuggestedNames(MOAB, '2027-10-15T20:00Z')).not.toContain('Andromeda Galaxy');
  });

  it('names the phase of the Moon', async () => {
    const { suggestions } = await getSuggestions(LONDON, '2027-10-15T15:00Z');

    expect(suggestions.find(({ name }) => name === 'Moon')?.reason).toMatch(/^Full Moon, 100% lit\./);
  });

  it('mixes at least three kinds of object', async () => {
    const { suggestions } = await getSuggestions(MOAB, '2027-02-06T20:00Z');

    expect(new Set(suggestions.map(({ object }) => object.kind)).size).toBeGreaterThanOrEqual(3);
  });

  it('returns three to five objects for the next 24 hours, at any time of day, within 55° of the equator', async () => {
    await fc.assert(
      fc.asyncProperty(generatePlace(55), timeMsArbitrary, async (place, nowMs) => {
        const { suggestions } = suggestTonightObjects(await loadObservingContext(place), nowMs);
        const delaysMs = suggestions.map(({ bestMoment }) => bestMoment.timeMs - nowMs);

        expect([3, 4, 5]).toContain(suggestions.length);
        expect(delaysMs.filter((delayMs) => delayMs < 0 || delayMs > MS_PER_DAY)).toEqual([]);
      }),
    );
  });

  it('suggests nothing that is too low or too faint, anywhere', async () => {
    await fc.assert(
      fc.asyncProperty(generatePlace(90), timeMsArbitrary, async (place, nowMs) => {
        const context = await loadObservingContext(place);

        const { suggestions } = suggestTonightObjects(context, nowMs);

        expect(
          suggestions.filter(
            (suggestion) => suggestion.bestMoment.altitudeDeg <= 5 || isTooFaint(context, suggestion),
          ),
        ).toEqual([]);
      }),
    );
  });

  it('moves to the coming night in the bright twilight before sunrise', async () => {
    const { suggestions } = await getSuggestions(LONDON, '2027-01-08T07:45Z');

    expect(suggestions[0].bestMoment.timeMs).toBeGreaterThan(Date.parse('2027-01-08T16:00Z'));
  });

  it('offers only the Moon, with a notice, when the Sun does not set', async () => {
    expect(await getSuggestions(TROMSO, '2027-06-10T12:00Z')).toMatchObject({
      suggestions: [{ name: 'Moon' }],
      notice: 'The Sun does not set tonight, so the stars stay hidden.',
    });
  });

  it('explains a night of bright twilight', async () => {
    const { notice } = await getSuggestions(TROMSO, '2027-05-08T12:00Z');

    expect(notice).toBe('The sky stays too bright for most stars tonight.');
  });
});
