import { addDays, convertLocalTimeToMs, countDaysBetween, getLocalDate } from '@/core/time/localDates';
import { getUtcOffsetLookup } from '@/core/time/timeZones';
import { LONDON, SYDNEY } from '@dev/samplePlaces';

const getLondonOffsetMs = getUtcOffsetLookup(LONDON);

describe('local dates', () => {
  it('uses the date of the zone, not of UTC', () => {
    expect(getLocalDate(Date.parse('2027-12-31T14:00Z'), getUtcOffsetLookup(SYDNEY))).toBe('2028-01-01');
  });

  it('adds days across a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('counts days backward across a year', () => {
    expect(countDaysBetween('2028-01-01', '2027-12-30')).toBe(-2);
  });
});

describe('convertLocalTimeToMs', () => {
  it.each([
    ['a time after a clock change', '2027-03-28', 12, '2027-03-28T12:00+01:00'],
    ['a skipped time', '2027-03-28', 1.5, '2027-03-28T02:30+01:00'],
    ['a repeated time', '2027-10-31', 1.5, '2027-10-31T01:30+01:00'],
  ])('converts %s', (_, localDate, hour, expectedTime) => {
    expect(convertLocalTimeToMs(localDate, hour, getLondonOffsetMs)).toBe(Date.parse(expectedTime));
  });
});
