import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { findTonight } from '@/core/astronomy/nights';
import { getCurrentDates, groupEvents, isWithinTonight } from '@/core/events/eventGroups';
import { findUpcomingEvents } from '@/core/events/eventSearch';
import { LONDON } from '@dev/samplePlaces';
import { createSite } from '@test/support/almanac';
import { loadFullEphemeris } from '@test/support/ephemeris';

let ephemeris: Ephemeris;

beforeAll(async () => {
  ephemeris = await loadFullEphemeris();
});

function getCalendarTitles(time: string) {
  const site = createSite(LONDON);
  const nowMs = Date.parse(time);
  const dates = getCurrentDates(findTonight(ephemeris, site, nowMs), nowMs, site.getUtcOffsetMs);
  const events = findUpcomingEvents(ephemeris, site, nowMs);
  return {
    groups: groupEvents(events, dates).map((group) => [
      group.heading,
      ...group.events.map(({ title }) => title),
    ]),
    freeTitles: events.filter((event) => isWithinTonight(event, dates)).map(({ title }) => title),
  };
}

describe('groupEvents', () => {
  it('lists a solar eclipse under its day, before that night', () => {
    expect(getCalendarTitles('2027-08-01T15:00+01:00').groups.slice(0, 2)).toEqual([
      ['Monday, August 2', 'Partial solar eclipse'],
      ['Night of August 2–3', 'New Moon'],
    ]);
  });

  it('lists a morning peak under the night that precedes it', () => {
    expect(getCalendarTitles('2027-08-05T15:00+01:00').groups).toContainEqual([
      'Night of August 12–13',
      'Perseids peak',
    ]);
  });

  it('heads the current day and night "Today" and "Tonight"', () => {
    expect(getCalendarTitles('2027-08-02T10:30+01:00').groups.slice(0, 2)).toEqual([
      ['Today', 'Partial solar eclipse'],
      ['Tonight', 'New Moon'],
    ]);
  });

  it('lists a peak that follows its night under "Last night"', () => {
    expect(getCalendarTitles('2027-08-13T08:00+01:00').groups[0]).toEqual(['Last night', 'Perseids peak']);
  });
});

describe('isWithinTonight', () => {
  it.each([
    ['excludes the daytime of tomorrow', '2027-08-01T22:00+01:00', []],
    [
      'includes the daytime of today but not the next night before sunrise',
      '2027-08-02T01:00+01:00',
      ['Partial solar eclipse'],
    ],
    [
      'includes the coming night after sunrise',
      '2027-08-02T07:00+01:00',
      ['Partial solar eclipse', 'New Moon'],
    ],
    ['includes the night in progress', '2027-08-13T02:00+01:00', ['Perseids peak']],
  ])('%s', (_, time, expectedTitles) => {
    expect(getCalendarTitles(time).freeTitles).toEqual(expectedTitles);
  });
});
