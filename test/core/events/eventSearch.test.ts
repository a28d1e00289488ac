import { inspect } from 'node:util';

import fc from 'fast-check';

import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { findEventById, findEvents, findUpcomingEvents } from '@/core/events/eventSearch';
import { listViewingAdvice, summarizeEvent } from '@/core/events/eventText';
import type { MeteorShowerEvent, SkyEvent } from '@/core/events/skyEvent';
import type { Place } from '@/core/places/place';
import { getDurationMs, MS_PER_DAY, MS_PER_MINUTE } from '@/core/time/intervals';
import { CAPE_TOWN, createPlace, LONDON, MOAB, SYDNEY, TROMSO } from '@dev/samplePlaces';
import {
  create24HourFormat,
  createSite,
  expectNear,
  expectTimeNear,
  placeArbitrary,
  supportedTimeArbitrary,
} from '@test/support/almanac';
import { loadFullEphemeris } from '@test/support/ephemeris';

let ephemeris: Ephemeris;

beforeAll(async () => {
  ephemeris = await loadFullEphemeris();
});

function listUpcomingEvents(place: Place, time: string): SkyEvent[] {
  return findUpcomingEvents(ephemeris, createSite(place), Date.parse(time));
}

function listTitles(place: Place, time: string): string[] {
  return listUpcomingEvents(place, time).map(({ title }) => title);
}

function findEvent(place: Place, eventId: string): SkyEvent | null {
  return findEventById(ephemeris, createSite(place), eventId);
}

describe('conjunctions', () => {
  const EVENT_ID = 'conjunction-jupiter-2027-03-19';

  it('has the Moon cover Jupiter in Sydney on 2027-03-19', () => {
    expect(findEvent(SYDNEY, EVENT_ID)?.title).toBe('Moon covers Jupiter');
  });

  it('has no event for the same approach in London', () => {
    expect(findEvent(LONDON, EVENT_ID)).toBeNull();
  });
});

describe('meteor showers', () => {
  function getRate(place: Place, eventId: string): number {
    return (findEvent(place, eventId) as MeteorShowerEvent).meteorsPerHour;
  }

  it('lists the Quadrantids once across the new year', () => {
    expect(listTitles(LONDON, '2026-12-20').filter((title) => title === 'Quadrantids peak')).toHaveLength(1);
  });

  it('lists the Perseids in London but not in Sydney', () => {
    expect(listTitles(LONDON, '2027-08-01')).toContain('Perseids peak');
    expect(listTitles(SYDNEY, '2027-08-01')).not.toContain('Perseids peak');
  });

  it('gives about the zenithal rate with the radiant overhead in a dark sky', () => {
    expectNear(getRate(MOAB, 'meteorShower-GEM-2026-12-14'), 145, 5);
  });

  it.each([
    ['a low radiant', { ...SYDNEY, bortle: 3 }, 'meteorShower-GEM-2026-12-14'],
    ['a full Moon', MOAB, 'meteorShower-GEM-2027-12-14'],
    ['a city sky', { ...MOAB, bortle: 8 }, 'meteorShower-GEM-2026-12-14'],
  ])('gives under half of the zenithal rate with %s', (_, place, eventId) => {
    expect(getRate(place, eventId)).toBeLessThan(75);
  });

  it.each([
    ['meteorShower-NTA-2027-11-13', 17, { latitudeDeg: 23, longitudeDeg: 162, bortle: 1 }],
    ['meteorShower-STA-2033-11-05', 20, { latitudeDeg: 0, longitudeDeg: -78, bortle: 3 }],
  ])('finds the best hours of %s although they last only %i minutes', (eventId, expectedMinutes, fields) => {
    const { bestHours } = findEvent(createPlace(fields), eventId) as MeteorShowerEvent;

    expectNear(getDurationMs(bestHours) / MS_PER_MINUTE, expectedMinutes, 1);
  });
});

describe('Moon phases', () => {
  it('lists the new Moon but not the full Moon under the midnight sun', () => {
    expect(listTitles(TROMSO, '2027-06-01')).toEqual(['New Moon']);
  });

  it('starts a full Moon at 03:26 on the evening before', () => {
    const event = findEvent(LONDON, 'fullMoon-2027-11-14');

    expect(event?.localDate).toBe('2027-11-13');
    expectTimeNear(event?.startMs, '2027-11-13T16:51Z');
  });

  it('keeps a full Moon at midday listed through that night', () => {
    const [event] = listUpcomingEvents(LONDON, '2027-01-23T02:00Z');

    expect(event).toMatchObject({
      id: 'fullMoon-2027-01-22',
      localDate: '2027-01-22',
      startMs: event.peakMs,
    });
  });

  it('drops a full Moon the morning after its night', () => {
    expect(listUpcomingEvents(LONDON, '2027-01-23T09:00Z').map(({ id }) => id)).not.toContain(
      'fullMoon-2027-01-22',
    );
  });
});

describe('findEventById', () => {
  it.each(['', 'fullMoon', 'fullMoon-2027-13-45', 'fullMoon-2027-01-23', 'comet-2027-01-22'])(
    'returns null for "%s"',
    (eventId) => {
      expect(findEvent(LONDON, eventId)).toBeNull();
    },
  );

  it('finds every upcoming event again', () => {
    const events = listUpcomingEvents(CAPE_TOWN, '2027-07-25');

    expect(events.map(({ id }) => findEvent(CAPE_TOWN, id))).toEqual(events);
  });
});

describe('events from pole to pole', () => {
  function expectValidEvent(event: SkyEvent, place: Place): void {
    const { startMs, viewingWindow, bestMoment, endMs } = event;
    const timesMs = [startMs, viewingWindow.startMs, bestMoment.timeMs, viewingWindow.endMs, endMs];
    const timeFormat = create24HourFormat(place);
    const texts = [
      inspect(event),
      summarizeEvent(event, timeFormat),
      ...listViewingAdvice(event, timeFormat),
    ];

    expect(timesMs).toEqual([...timesMs].sort((a, b) => a - b));
    expect(texts.join()).not.toMatch(/NaN|Infinity|undefined|Invalid/);
    if (event.visibleFromPlace) {
      expect(bestMoment.altitudeDeg).toBeGreaterThan(event.kind === 'eclipse' ? -0.9 : 4.99);
    }
  }

  it('has no duplicate, NaN or reversed interval', () => {
    fc.assert(
      fc.property(placeArbitrary, supportedTimeArbitrary, (place, nowMs) => {
        const events = findUpcomingEvents(ephemeris, createSite(place), nowMs);

        expect(events.map(({ kind }) => kind)).toContain('newMoon');
        expect(new Set(events.map(({ id }) => id)).size).toBe(events.length);
        for (const event of events) expectValidEvent(event, place);
      }),
    );
  });

  it('gives the same events when the window is split at the start of each', () => {
    fc.assert(
      fc.property(placeArbitrary, supportedTimeArbitrary, (place, startMs) => {
        const site = createSite(place);
        const endMs = startMs + 15 * MS_PER_DAY;
        const expectedEvents = findEvents(ephemeris, site, { startMs, endMs });
        const boundsMs = [startMs, ...expectedEvents.map((event) => event.startMs)];

        const events = boundsMs.flatMap((boundMs, index) =>
          findEvents(ephemeris, site, { startMs: boundMs, endMs: boundsMs[index + 1] ?? endMs }),
        );

        expect(events).toEqual(expectedEvents);
      }),
    );
  });

  it.each(['1900-01-01T00:00:00Z', '2100-12-31T23:59:59Z'])('finds a year of events from %s', (time) => {
    const startMs = Date.parse(time);

    const events = findEvents(ephemeris, createSite(LONDON), { startMs, endMs: startMs + 366 * MS_PER_DAY });

    expect(events.filter(({ kind }) => kind === 'meteorShower')).toHaveLength(12);
  });
});
