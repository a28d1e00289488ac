import fc from 'fast-check';

import { BODY_IDS } from '@/core/astronomy/bodies';
import { SUPPORTED_INTERVAL } from '@/core/astronomy/ephemerisLayout';
import { describeObservation } from '@/core/catalog/observationText';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { createPlace, LONDON, MOAB, SYDNEY, TROMSO } from '@dev/samplePlaces';
import { observerArbitrary } from '@test/support/observerArbitrary';
import { MOON, SIRIUS, SUN } from '@test/support/skyScenes';

import { loadObservedSky } from '../learning/observingContext';

const POLARIS: SkyObjectRef = { kind: 'star', id: 11767 };

describe('describeObservation', () => {
  it('summarizes brightness and position in everyday words', async () => {
    const sky = await loadObservedSky(LONDON, '2027-01-09T02:00:00Z');

    expect(describeObservation(sky, SIRIUS).summary).toBe('Very bright, low in the southwest');
  });

  it('says that Uranus needs binoculars', async () => {
    const sky = await loadObservedSky(LONDON, '2027-01-08T21:00:00Z');

    expect(describeObservation(sky, { kind: 'body', id: 'uranus' }).summary).toMatch(/Needs binoculars$/);
  });

  it.each([
    ['Never sets', LONDON],
    ['Never rises here', SYDNEY],
  ])('reads "%s" for Polaris', async (expectedValue, place) => {
    const sky = await loadObservedSky(place, '2027-01-08T21:00:00Z');

    expect(describeObservation(sky, POLARIS).figures[2].value).toBe(expectedValue);
  });

  it('gives the next day’s moonrise on a date without one', async () => {
    const sky = await loadObservedSky(LONDON, '2027-01-28T12:00:00Z');

    expect(describeObservation(sky, MOON).figures[2]).toMatchObject({
      label: 'Rises tomorrow',
      value: expect.stringMatching(/^01:0[1-5]$/),
    });
  });

  it('dates the rise and set of the midnight sun', async () => {
    const sky = await loadObservedSky(TROMSO, '2027-06-01T12:00:00Z');

    expect(describeObservation(sky, SUN).figures[2]).toMatchObject({
      label: expect.stringMatching(/^Sets Jul 2\d$/),
      caption: expect.stringMatching(/^Rose May 1\d$/),
    });
  });

  it('has no magnitude for a constellation', async () => {
    const sky = await loadObservedSky(LONDON, '2027-01-08T21:00:00Z');

    const { figures } = describeObservation(sky, { kind: 'constellation', id: 'Ori' });

    expect(figures.map(({ label }) => label)).toEqual(['Altitude', 'Sets tomorrow']);
  });

  it('does not say "Never rises here" of a constellation whose northern stars rise', async () => {
    const sky = await loadObservedSky(MOAB, '2027-01-09T09:00:00Z');

    expect(describeObservation(sky, { kind: 'constellation', id: 'Vel' })).toMatchObject({
      summary: 'Partly below the horizon',
      figures: [{ label: 'Altitude' }, { value: 'Only partly rises here' }],
    });
  });

  it('has no invalid number or date for any body, place and time', async () => {
    const timeArbitrary = fc.integer({ min: SUPPORTED_INTERVAL.startMs, max: SUPPORTED_INTERVAL.endMs - 1 });
    await fc.assert(
      fc.asyncProperty(
        observerArbitrary,
        timeArbitrary,
        fc.constantFrom(...BODY_IDS),
        async (observer, timeMs, id) => {
          const sky = await loadObservedSky(createPlace(observer), new Date(timeMs).toISOString());

          expect(JSON.stringify(describeObservation(sky, { kind: 'body', id }))).not.toMatch(
            /NaN|Invalid|undefined/,
          );
        },
      ),
    );
  });
});
