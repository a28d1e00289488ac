import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { formatCoveredFraction } from '@/core/events/eclipseText';
import { describeEventFacts, describeEventPeak } from '@/core/events/eventFacts';
import { findEventById } from '@/core/events/eventSearch';
import {
  getEventCardNote,
  getSafetyWarning,
  listViewingAdvice,
  summarizeEvent,
} from '@/core/events/eventText';
import { describeMeteorRate } from '@/core/events/meteorShowerText';
import type { SkyEvent } from '@/core/events/skyEvent';
import { LONDON, SYDNEY } from '@dev/samplePlaces';
import { create24HourFormat, createSite } from '@test/support/almanac';
import { loadFullEphemeris } from '@test/support/ephemeris';

let ephemeris: Ephemeris;

beforeAll(async () => {
  ephemeris = await loadFullEphemeris();
});

const TIME_FORMAT = create24HourFormat(LONDON);

function getEvent(eventId: string, place = LONDON): SkyEvent {
  return findEventById(ephemeris, createSite(place), eventId)!;
}

describe('summarizeEvent', () => {
  it.each([
    ['meteorShower-PER-2027-08-13', 'Best 00:31 – 04:33 · northeast'],
    ['eclipse-sun-2027-08-02', '42% covered at 10:00 · southeast'],
    ['eclipse-moon-2027-02-20', 'Subtle dimming at 23:12 · south'],
    ['conjunction-jupiter-2027-01-23', '1.8° apart at 22:05 · southeast'],
    ['opposition-jupiter-2027-02-11', 'Highest at 00:16 · south'],
    ['newMoon-2027-01-07', 'Dark sky 18:11 – 06:02'],
  ])('summarizes %s', (eventId, expectedText) => {
    expect(summarizeEvent(getEvent(eventId), TIME_FORMAT)).toBe(expectedText);
  });
});

describe('listViewingAdvice', () => {
  it.each([
    ['eclipse-moon-2028-12-31', 'from moonrise at 15:51'],
    ['eclipse-moon-2027-02-20', 'A subtle eclipse'],
    ['opposition-uranus-2027-11-30', 'You need binoculars to see Uranus.'],
    ['opposition-neptune-2027-09-28', 'You need a telescope to see Neptune.'],
    ['meteorShower-PER-2027-08-13', 'once the Moon has set'],
    ['meteorShower-ETA-2027-05-06', 'Moonlight will not get in the way'],
    ['meteorShower-GEM-2027-12-14', 'Moonlight will hide the fainter ones'],
  ])('for %s says "%s"', (eventId, expectedText) => {
    expect(listViewingAdvice(getEvent(eventId), TIME_FORMAT).join(' ')).toContain(expectedText);
  });
});

describe('getSafetyWarning', () => {
  it('warns for a solar eclipse', () => {
    expect(getSafetyWarning(getEvent('eclipse-sun-2027-08-02'))).toContain('Never look at the Sun');
  });

  it('is null for a lunar eclipse', () => {
    expect(getSafetyWarning(getEvent('eclipse-moon-2028-12-31'))).toBeNull();
  });
});

describe('figures', () => {
  it.each([
    [0.002, 'Under 1%'],
    [0.998, '99%'],
    [1, '100%'],
  ])('formats a covered fraction of %d as %s', (fraction, expectedText) => {
    expect(formatCoveredFraction(fraction)).toBe(expectedText);
  });

  it.each([
    [0.3, 'one meteor an hour at most'],
    [7.3, 'up to 7 meteors an hour'],
    [88.8, 'up to 90 meteors an hour'],
  ])('describes a rate of %d as "%s"', (rate, expectedText) => {
    expect(describeMeteorRate(rate)).toBe(expectedText);
  });
});

describe('getEventCardNote', () => {
  it.each([
    ['eclipse-sun-2027-08-02', 'Never look without eclipse glasses'],
    ['meteorShower-PER-2027-08-13', 'Expect up to 15 meteors an hour'],
    ['opposition-neptune-2027-09-28', 'Needs a telescope'],
    ['eclipse-moon-2028-12-31', null],
  ])('returns the note of %s', (eventId, expectedNote) => {
    expect(getEventCardNote(getEvent(eventId))).toBe(expectedNote);
  });
});

describe('describeEventFacts', () => {
  it('gives the visible hours, best time, altitude and direction', () => {
    expect(describeEventFacts(getEvent('eclipse-moon-2028-12-31'), TIME_FORMAT)).toEqual({
      headlineLabel: 'When to look',
      headline: '15:51 – 18:36',
      facts: [
        { label: 'Best time', value: '16:51', caption: 'Sun, Dec 31' },
        { label: 'Altitude', value: '7°', caption: 'Very low' },
        { label: 'Direction', value: 'NE · 62°', caption: 'Northeast' },
      ],
    });
  });

  it('gives a new Moon no altitude or direction', () => {
    const { facts } = describeEventFacts(getEvent('newMoon-2027-01-07'), TIME_FORMAT);

    expect(facts.map(({ label }) => label)).toEqual(['Darkness', 'Exact new Moon']);
  });

  it('says "All day" of a viewing window from noon to noon', () => {
    const northPole = createSite({ latitudeDeg: 90, longitudeDeg: 0 });
    const fullMoon = findEventById(ephemeris, northPole, 'fullMoon-2027-12-13')!;

    expect(describeEventFacts(fullMoon, TIME_FORMAT).headline).toBe('All day');
  });
});

describe('describeEventPeak', () => {
  it.each([
    ['fullMoon-2027-01-22', 'Exact full Moon: Fri, Jan 22 at 12:17'],
    ['opposition-jupiter-2027-02-11', 'Exact opposition: Thu, Feb 11 at 00:28'],
    ['eclipse-moon-2028-12-31', 'Total phase: 16:16 – 17:27'],
    ['eclipse-sun-2027-08-02', null],
    ['conjunction-jupiter-2027-01-23', null],
  ])('returns the text of %s', (eventId, expectedText) => {
    expect(describeEventPeak(getEvent(eventId), TIME_FORMAT)).toBe(expectedText);
  });

  it('gives the contacts of an occultation', () => {
    const event = getEvent('conjunction-jupiter-2027-03-19', SYDNEY);

    expect(describeEventPeak(event, create24HourFormat(SYDNEY))).toBe('Jupiter hidden: 19:32 – 20:49');
  });
});
