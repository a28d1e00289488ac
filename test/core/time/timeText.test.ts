import { MS_PER_MINUTE } from '@/core/time/intervals';
import {
  differsFromPhoneTimeZone,
  formatClockTime,
  formatDate,
  formatDateRange,
  formatDayAndTime,
  formatDuration,
  formatTimeRange,
  formatTimeZoneName,
} from '@/core/time/timeText';
import { LONDON, MOAB, SYDNEY } from '@dev/samplePlaces';
import { create24HourFormat } from '@test/support/almanac';

const LONDON_FORMAT = create24HourFormat(LONDON);
const NOON_MS = Date.parse('2027-01-28T12:00Z');

describe('clock times', () => {
  it.each([
    [true, '00:05'],
    [false, '12:05\u00A0AM'],
  ])('formats the first hour with uses24HourClock %s', (uses24HourClock, expectedText) => {
    const timeFormat = { ...create24HourFormat(SYDNEY), uses24HourClock };

    expect(formatClockTime(Date.parse('2027-01-09T00:05+11:00'), timeFormat)).toBe(expectedText);
  });

  it('truncates the seconds', () => {
    expect(formatClockTime(NOON_MS + 45_000, LONDON_FORMAT)).toBe('12:00');
  });

  it.each([
    ['2027-01-28T02:46Z', '2027-01-28T05:14Z', '2:46 – 5:14\u00A0AM'],
    ['2027-01-28T18:12Z', '2027-01-29T06:01Z', '6:12\u00A0PM – 6:01\u00A0AM'],
    ['2027-01-28T11:42Z', '2027-01-29T09:10Z', '11:42\u00A0AM – 9:10\u00A0AM'],
  ])('formats %s to %s on a 12-hour clock as "%s"', (startTime, endTime, expectedText) => {
    const interval = { startMs: Date.parse(startTime), endMs: Date.parse(endTime) };

    expect(formatTimeRange(interval, { ...LONDON_FORMAT, uses24HourClock: false })).toBe(expectedText);
  });

  it('formats a range within one minute as a single time', () => {
    expect(formatTimeRange({ startMs: NOON_MS, endMs: NOON_MS + 45_000 }, LONDON_FORMAT)).toBe('12:00');
  });

  it.each([
    ['2027-01-27T23:00Z', 'yesterday at 23:00'],
    ['2027-01-28T18:12Z', 'today at 18:12'],
    ['2027-01-28T23:59:45Z', 'today at 23:59'],
    ['2027-01-29T00:00Z', 'tomorrow at 00:00'],
    ['2027-07-25T23:40Z', 'Jul 26 at 00:40'],
  ])('names the day of %s', (time, expectedText) => {
    expect(formatDayAndTime(Date.parse(time), NOON_MS, LONDON_FORMAT)).toBe(expectedText);
  });
});

describe('dates and durations', () => {
  it('formats a date', () => {
    expect(formatDate('2027-08-05', 'long')).toBe('Thursday, August 5');
  });

  it('names both months of a range that spans two', () => {
    expect(formatDateRange('2027-07-31', '2027-08-01')).toBe('July 31 – August 1');
  });

  it.each([
    [0, '0 min'],
    [59.7, '1 h'],
    [575, '9 h 35 min'],
  ])('formats %d minutes as %s', (minutes, expectedText) => {
    expect(formatDuration(minutes * MS_PER_MINUTE)).toBe(expectedText);
  });
});

describe('zone names', () => {
  it.each([
    ['Australia/Sydney', 'Sydney time'],
    ['America/Argentina/Buenos_Aires', 'Buenos Aires time'],
    ['Etc/GMT-3', 'UTC+3'],
    ['UTC', 'UTC'],
    ['Mars/Olympus', 'UTC−7'],
  ])('names %s "%s"', (timeZone, expectedName) => {
    expect(formatTimeZoneName({ ...MOAB, timeZone }, NOON_MS)).toBe(expectedName);
  });

  it.each([
    ['Europe/Lisbon', false],
    ['Europe/Paris', true],
    ['Atlantic/Reykjavik', true],
  ])('compares London with a phone in %s across the start of summer time', (phoneTimeZone, isDifferent) => {
    const interval = { startMs: Date.UTC(2027, 2, 10), endMs: Date.UTC(2027, 3, 9) };

    expect(differsFromPhoneTimeZone(LONDON, phoneTimeZone, interval)).toBe(isDifferent);
  });
});
