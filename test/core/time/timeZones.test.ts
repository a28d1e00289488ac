import { MS_PER_HOUR } from '@/core/time/intervals';
import { getUtcOffsetLookup } from '@/core/time/timeZones';

afterEach(() => jest.restoreAllMocks());

describe('getUtcOffsetLookup', () => {
  it.each([
    ['Europe/London', '2027-03-28T00:59:59.999Z', 0],
    ['Europe/London', '2027-03-28T01:00:00Z', 1],
    ['Europe/London', '2027-01-09T00:00:00Z', 0],
    ['America/St_Johns', '2027-01-09T12:00:00Z', -3.5],
    ['Asia/Kathmandu', '2027-01-09T12:00:00Z', 5.75],
    ['Pacific/Kiritimati', '2100-12-31T23:00:00Z', 14],
    ['America/New_York', '1900-01-01T00:00:00.500Z', -5],
    ['Etc/GMT-3', '2027-01-09T12:00:00Z', 3],
  ])('gives %s at %s an offset of %d h', (timeZone, time, expectedHours) => {
    expect(getUtcOffsetLookup({ timeZone })(Date.parse(time))).toBe(expectedHours * MS_PER_HOUR);
  });

  it('uses the former name of a zone that the operating system rejects', () => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementationOnce(() => {
      throw new RangeError('Invalid time zone');
    });

    expect(getUtcOffsetLookup({ timeZone: 'Europe/Kyiv' })(Date.UTC(2027, 6, 1))).toBe(3 * MS_PER_HOUR);
  });

  it('uses longitude/15 for an unknown zone', () => {
    expect(getUtcOffsetLookup({ timeZone: 'Mars/Olympus', longitudeDeg: -109.5 })(0)).toBe(-7 * MS_PER_HOUR);
  });
});
