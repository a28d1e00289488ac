import fc from 'fast-check';

import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { describeMoonTonight, describeTimelineEnds } from '@/core/astronomy/nightText';
import { describeBodyVisibility } from '@/core/astronomy/visibilityText';
import { buildCalendar, type Calendar, explainEventList } from '@/core/events/calendar';
import { describeEventFacts } from '@/core/events/eventFacts';
import type { EventGroup } from '@/core/events/eventGroups';
import { findCalendarCandidates, findUpcomingEvents, selectUpcomingEvents } from '@/core/events/eventSearch';
import type { Place } from '@/core/places/place';
import { MS_PER_DAY } from '@/core/time/intervals';
import { LONDON, TROMSO } from '@dev/samplePlaces';
import {
  create24HourFormat,
  createSite,
  placeArbitrary,
  supportedTimeArbitrary,
} from '@test/support/almanac';
import { loadFullEphemeris } from '@test/support/ephemeris';

let ephemeris: Ephemeris;

beforeAll(async () => {
  ephemeris = await loadFullEphemeris();
});

function getCalendar(place: Place, time: string | number): Calendar {
  const site = createSite(place);
  const nowMs = new Date(time).getTime();
  return buildCalendar(ephemeris, site, findUpcomingEvents(ephemeris, site, nowMs), nowMs);
}

function listEvents(groups: readonly EventGroup[]) {
  return groups.flatMap((group) => group.events);
}

describe('buildCalendar', () => {
  it('separates the events of today and tonight from later ones', () => {
    const { tonightGroups, laterGroups } = getCalendar(LONDON, '2027-08-02T06:00Z');

    expect(listEvents(tonightGroups).map(({ title }) => title)).toEqual([
      'Partial solar eclipse',
      'New Moon',
    ]);
    expect(listEvents(laterGroups)[0].title).toBe('Perseids peak');
  });

  it('orders the bodies by how easy they are to see', () => {
    const { bodies } = getCalendar(LONDON, '2027-01-08T21:00Z');

    expect(bodies.map(({ bodyId }) => bodyId)).toEqual([
      'moon',
      'jupiter',
      'saturn',
      'venus',
      'mars',
      'uranus',
      'neptune',
      'mercury',
    ]);
  });

  it('has complete text for any place and time', () => {
    fc.assert(
      fc.property(placeArbitrary, supportedTimeArbitrary, (place, nowMs) => {
        const { tonight, bodies, tonightGroups, laterGroups } = getCalendar(place, nowMs);
        const timeFormat = create24HourFormat(place);
        const texts = [
          describeMoonTonight(tonight, timeFormat),
          describeTimelineEnds(tonight, timeFormat),
          bodies.map((body) => describeBodyVisibility(body, nowMs, timeFormat)),
          listEvents([...tonightGroups, ...laterGroups]).map((event) =>
            describeEventFacts(event, timeFormat),
          ),
        ];

        expect(JSON.stringify(texts)).not.toMatch(/NaN|undefined|Invalid|· "|360°/);
      }),
      { numRuns: 40 },
    );
  });
});

describe('findCalendarCandidates', () => {
  it('gives the result of a new search at any time in its validity', () => {
    fc.assert(
      fc.property(placeArbitrary, supportedTimeArbitrary, fc.nat(24), (place, startMs, hourCount) => {
        const site = createSite(place);
        const nowMs = startMs + (hourCount / 24) * MS_PER_DAY;
        const candidates = findCalendarCandidates(ephemeris, site, { startMs, endMs: startMs + MS_PER_DAY });

        expect(selectUpcomingEvents(candidates, nowMs)).toEqual(findUpcomingEvents(ephemeris, site, nowMs));
      }),
      { numRuns: 30 },
    );
  });
});

describe('explainEventList', () => {
  it.each([
    ['only what you can see', '2027-01-08T21:00Z', LONDON],
    ['A quiet month', '2027-05-20T21:00Z', LONDON],
    ['Nights here are too bright', '2027-06-15T21:00Z', TROMSO],
  ])('says "%s" at %s', (expectedText, time, place) => {
    expect(explainEventList(getCalendar(place, time))).toContain(expectedText);
  });
});

describe('describeTimelineEnds', () => {
  it.each([
    ['Sunset 16:33', 'Sunrise 07:50', '2027-01-23T19:30Z', LONDON],
    ['Tue 12:44', 'Wed 12:44', '2027-06-15T21:00Z', TROMSO],
  ])('returns "%s" and "%s" at %s', (startLabel, endLabel, time, place) => {
    expect(describeTimelineEnds(getCalendar(place, time).tonight, create24HourFormat(place))).toEqual({
      startLabel,
      endLabel,
    });
  });
});
