import fc from 'fast-check';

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

  it('changes at the instant of a half-hour transition', () => {
    const getUtcOffsetMs = getUtcOffsetLookup({ timeZone: 'Australia/Lord_Howe' });
    const transitionMs = Date.parse('2027-04-03T15:00Z');

    fc.assert(
      fc.property(fc.integer({ min: -48 * MS_PER_HOUR, max: 48 * MS_PER_HOUR }), (elapsedMs) => {
        expect(getUtcOffsetMs(transitionMs + elapsedMs)).toBe((elapsedMs < 0 ? 11 : 10.5) * MS_PER_HOUR);
      }),
    );
  });

  it('calls Intl twice for all the lookups of a day without a transition', () => {
    const getUtcOffsetMs = getUtcOffsetLookup({ timeZone: 'Europe/Berlin' });
    const prototype: { format: unknown } = Intl.DateTimeFormat.prototype;
    const getFormat = jest.spyOn(prototype, 'format', 'get');

    for (let hour = 0; hour < 24; hour++) getUtcOffsetMs(Date.UTC(2027, 5, 1, hour));

    expect(getFormat).toHaveBeenCalledTimes(2);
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
