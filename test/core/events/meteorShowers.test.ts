import { findEventById } from '@/core/events/eventSearch';
import type { MeteorShowerEvent } from '@/core/events/skyEvent';
import { getDurationMs, MS_PER_MINUTE } from '@/core/time/intervals';
import { createSite, expectNear } from '@test/support/almanac';
import { loadFullEphemeris } from '@test/support/ephemeris';

describe('the best hours of a meteor shower', () => {
  it.each([
    ['meteorShower-NTA-2027-11-13', 17, { latitudeDeg: 23, longitudeDeg: 162, bortle: 1 }],
    ['meteorShower-STA-2033-11-05', 20, { latitudeDeg: 0, longitudeDeg: -78, bortle: 3 }],
  ])('are found for %s although they last only %i minutes', async (eventId, expectedMinutes, place) => {
    const event = findEventById(await loadFullEphemeris(), createSite(place), eventId) as MeteorShowerEvent;

    expectNear(getDurationMs(event.bestHours) / MS_PER_MINUTE, expectedMinutes, 1);
  });
});
