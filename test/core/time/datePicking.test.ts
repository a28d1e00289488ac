import fc from 'fast-check';

import { addMonths, createMonthGrid, moveTimeToDate } from '@/core/time/datePicking';
import { getUtcOffsetLookup } from '@/core/time/timeZones';

describe('addMonths', () => {
  it.each([
    ['2027-01-31', 1, '2027-02-28'],
    ['1905-06-01', -120, '1900-01-01'],
    ['2095-06-01', 120, '2100-12-31'],
  ])('moves %s by %d months to %s', (localDate, monthCount, expected) => {
    expect(addMonths(localDate, monthCount)).toBe(expected);
  });
});

describe('createMonthGrid', () => {
  it('has every day of any month once, in its weekday’s column', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1900, max: 2100 }),
        fc.integer({ min: 1, max: 12 }),
        fc.nat(6),
        (year, month, firstWeekdayIndex) => {
          const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
          const expectedCells = Array.from({ length: dayCount }, (_, dayIndex) => [
            dayIndex + 1,
            new Date(Date.UTC(year, month - 1, dayIndex + 1)).getUTCDay(),
          ]);

          const { weeks } = createMonthGrid(
            `${year}-${String(month).padStart(2, '0')}-15`,
            firstWeekdayIndex,
          );

          const cells = weeks.flatMap((days) =>
            days.flatMap((day, columnIndex) =>
              day ? [[day.dayOfMonth, (firstWeekdayIndex + columnIndex) % 7]] : [],
            ),
          );
          expect(cells).toEqual(expectedCells);
        },
      ),
    );
  });

  it('starts the column headings with the first weekday', () => {
    expect(createMonthGrid('2027-01-08', 1).weekdayInitials.join('')).toBe('MTWTFSS');
  });
});

describe('moveTimeToDate', () => {
  it('keeps the local clock time across a daylight-saving change', () => {
    const getUtcOffsetMs = getUtcOffsetLookup({ timeZone: 'Europe/London' });

    const timeMs = moveTimeToDate(Date.parse('2027-01-08T21:10:00Z'), '2027-07-01', getUtcOffsetMs);

    expect(timeMs).toBe(Date.parse('2027-07-01T20:10:00Z'));
  });
});
