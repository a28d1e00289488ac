import fc from 'fast-check';

import { describeDarkness } from '@/core/astronomy/nightText';
import { createObservingSite } from '@/core/astronomy/observingSite';
import { buildCalendar } from '@/core/events/calendar';
import { findUpcomingEvents } from '@/core/events/eventSearch';
import type { Place } from '@/core/places/place';
import { MS_PER_DAY } from '@/core/time/intervals';
import { EXPIRED_CONTENT } from '@/core/widgets/widgetContent';
import { widgetTimelineSchema } from '@/core/widgets/widgetSchema';
import { findEntryAt, findNextEventEntry } from '@/core/widgets/widgetTimeline';
import { createPlace, LONDON, MOAB, SYDNEY } from '@dev/samplePlaces';
import { create24HourFormat, placeArbitrary, REFERENCE_YEARS } from '@test/support/almanac';
import { generateUniform } from '@test/support/arbitraries';
import { loadFullEphemeris } from '@test/support/ephemeris';
import { buildContent, buildEntries } from '@test/support/widgetTimelines';

const LAUNCH_UTC = '2027-01-08T21:00:00Z';
const LAUNCH_MS = Date.parse(LAUNCH_UTC);
const MAX_ENTRY_COUNT = 64;
const NORTH_POLE = createPlace({ latitudeDeg: 90, longitudeDeg: 0 });

const timeUtcArbitrary = generateUniform(REFERENCE_YEARS.startMs, REFERENCE_YEARS.endMs).map((timeMs) =>
  new Date(timeMs).toISOString(),
);

/** Returns the titles of the Calendar's events for tonight or, without any, its dark hours. */
async function listCalendarTitles(place: Place, nowMs: number): Promise<string[]> {
  const ephemeris = await loadFullEphemeris();
  const site = createObservingSite(place);
  const { tonight, tonightGroups } = buildCalendar(
    ephemeris,
    site,
    findUpcomingEvents(ephemeris, site, nowMs),
    nowMs,
  );
  const titles = tonightGroups.flatMap(({ events }) => events.map(({ title }) => title));
  return titles.length > 0 ? titles : [describeDarkness(tonight, create24HourFormat(place)).headline];
}

describe('widget timeline', () => {
  it.each([1, 3, 40, 45])('has the content of a new timeline after %d days', async (dayCount) => {
    const timeMs = LAUNCH_MS + dayCount * MS_PER_DAY;

    const { content } = findEntryAt(await buildEntries(LONDON, LAUNCH_UTC), timeMs);

    expect(content).toEqual(await buildContent(LONDON, new Date(timeMs).toISOString()));
  });

  it.each([
    ['ends', '2027-05-10T12:00:00Z', '2027-06-12T12:00:00Z'],
    ['returns', '2027-06-23T12:00:00Z', '2027-07-25T12:00:00Z'],
  ])('has the content of a new timeline after full darkness %s', async (_, launchUtc, timeUtc) => {
    const { content } = findEntryAt(await buildEntries(LONDON, launchUtc), Date.parse(timeUtc));

    expect(content).toEqual(await buildContent(LONDON, timeUtc));
  });

  it('asks to open the app past its data', async () => {
    const entries = await buildEntries(LONDON, LAUNCH_UTC);

    expect(findEntryAt(entries, LAUNCH_MS + 46 * MS_PER_DAY).content).toBe(EXPIRED_CONTENT);
  });

  it('shows its first entry if the clock is set back', async () => {
    const entries = await buildEntries(LONDON, LAUNCH_UTC);

    expect(findEntryAt(entries, LAUNCH_MS - 1)).toBe(entries[0]);
  });

  it('agrees with the Calendar at any place and any moment of its 45 days', async () => {
    await fc.assert(
      fc.asyncProperty(
        placeArbitrary,
        timeUtcArbitrary,
        generateUniform(0, 45),
        async (place, timeUtc, dayCount) => {
          const timeMs = Date.parse(timeUtc) + dayCount * MS_PER_DAY;

          const { content } = findEntryAt(await buildEntries(place, timeUtc), timeMs);

          expect(await listCalendarTitles(place, timeMs)).toContain(content.title);
        },
      ),
      { numRuns: 40 },
    );
  });

  it('has few entries, at ascending integer times, with complete and JSON-safe content', async () => {
    await fc.assert(
      fc.asyncProperty(placeArbitrary, timeUtcArbitrary, async (place, timeUtc) => {
        const timeline = { entries: await buildEntries(place, timeUtc), isNightMode: false };
        const startTimesMs = timeline.entries.map(({ startMs }) => startMs);

        expect(startTimesMs.length).toBeLessThanOrEqual(MAX_ENTRY_COUNT);
        expect(startTimesMs).toEqual([...new Set(startTimesMs.map(Math.round))].sort((a, b) => a - b));
        expect(widgetTimelineSchema.parse(JSON.parse(JSON.stringify(timeline)))).toStrictEqual(timeline);
      }),
      {
        numRuns: 30,
        examples: ['01-08', '03-01', '09-01', '10-20'].map((date): [Place, string] => [
          NORTH_POLE,
          `2027-${date}T15:00:00Z`,
        ]),
      },
    );
  });

  it('finds the event after the one on display', async () => {
    const entries = await buildEntries(MOAB, '2027-08-12T20:00:00Z');

    expect(findNextEventEntry(entries, entries[0].startMs)?.content.title).toBe('Penumbral lunar eclipse');
  });
});

describe('widget content', () => {
  it('keeps the night in progress after midnight, and links to the Calendar', async () => {
    const entries = await buildEntries(LONDON, LAUNCH_UTC);

    expect(findEntryAt(entries, Date.parse('2027-01-09T01:00:00Z')).content).toMatchObject({
      overline: 'Tonight',
      title: '18:12 – 06:01',
      detail: '11 h 49 min of full darkness',
      placeName: 'London',
      url: 'starwend://calendar',
    });
  });

  it('shows an event on its day, and links to it', async () => {
    expect(await buildContent(MOAB, '2027-08-12T20:00:00Z')).toMatchObject({
      overline: 'Tonight',
      title: 'Perseids peak',
      icon: 'meteorShower',
      url: 'starwend://event/meteorShower-PER-2027-08-13',
    });
  });

  it('names the next event on a night without one', async () => {
    expect((await buildContent(MOAB, '2027-08-10T20:00:00Z')).note).toBe('Aug 12 · Perseids peak');
  });

  it('shows a lunar eclipse instead of its full Moon until the eclipse ends', async () => {
    const [first, second] = await buildEntries(LONDON, '2028-12-31T12:00:00Z');

    expect([first.content.title, second.content.title]).toEqual(['Total lunar eclipse', 'Full Moon']);
  });

  it('shows a solar eclipse from midnight, with an eye-safety warning', async () => {
    const entries = await buildEntries(LONDON, '2027-07-20T12:00:00Z');

    expect(findEntryAt(entries, Date.parse('2027-08-02T00:00:00+01:00')).content).toMatchObject({
      overline: 'Today',
      title: 'Partial solar eclipse',
      detail: expect.stringContaining('Use eclipse glasses'),
    });
  });

  it('says when full darkness returns', async () => {
    expect(await buildContent(LONDON, '2027-06-23T18:00:00Z')).toMatchObject({
      title: 'Not fully dark tonight',
      detail: 'Full darkness returns on Jul 21',
    });
  });

  it.each([
    ['right', LONDON],
    ['left', SYDNEY],
  ])('lights a waxing crescent on the %s in its hemisphere', async (litSide, place) => {
    const { moon } = await buildContent(place, '2027-01-12T09:00:00Z');

    expect(moon).toMatchObject({ name: 'Waxing crescent', litSide });
  });
});
