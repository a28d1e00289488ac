import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { SUPPORTED_INTERVAL } from '@/core/astronomy/ephemerisLayout';
import { clampValue } from '@/core/math/scalars';

import { DAYS_PER_WEEK, MS_PER_HOUR, MS_PER_MINUTE } from './intervals';
import { addDays, convertLocalTimeToMs, getLocalDate, getUtcDate, type LocalDate } from './localDates';
import type { GetUtcOffsetMs } from './timeZones';

dayjs.extend(utc);

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

/** The most that a month spans. A constant count keeps the picker's buttons in place. */
const WEEK_COUNT = 6;

interface MonthGrid {
  readonly year: number;
  readonly monthName: string;
  readonly weekdayInitials: string[];
  /** Six weeks in the order of `weekdayInitials`. Days of other months are null. */
  readonly weeks: ({ readonly date: LocalDate; readonly dayOfMonth: number } | null)[][];
}

/** Returns the nearest time that the ephemeris covers. */
export function clampToSupportedTime(timeMs: number): number {
  return clampValue(timeMs, SUPPORTED_INTERVAL.startMs, SUPPORTED_INTERVAL.endMs - MS_PER_MINUTE);
}

/** The result is clamped to the years 1900 to 2100. */
export function addMonths(localDate: LocalDate, monthCount: number): LocalDate {
  return getUtcDate(clampToSupportedTime(dayjs.utc(localDate).add(monthCount, 'month').valueOf()));
}

/** Returns the month that contains `localDate`. `firstWeekdayIndex` is 0 for Sunday and 6 for Saturday. */
export function createMonthGrid(localDate: LocalDate, firstWeekdayIndex: number): MonthGrid {
  const firstDay = dayjs.utc(localDate).startOf('month');
  const firstDate = getUtcDate(firstDay.valueOf());
  const dayCount = firstDay.daysInMonth();
  const firstColumnIndex = (firstDay.day() - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekdayInitials = [
    ...WEEKDAY_INITIALS.slice(firstWeekdayIndex),
    ...WEEKDAY_INITIALS.slice(0, firstWeekdayIndex),
  ];
  const weeks = Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    weekdayInitials.map((_initial, columnIndex) => {
      const dayIndex = weekIndex * DAYS_PER_WEEK + columnIndex - firstColumnIndex;
      const isInMonth = dayIndex >= 0 && dayIndex < dayCount;
      return isInMonth ? { date: addDays(firstDate, dayIndex), dayOfMonth: dayIndex + 1 } : null;
    }),
  );
  return { year: firstDay.year(), monthName: firstDay.format('MMMM'), weekdayInitials, weeks };
}

/** Returns the instant on `localDate` at which the local clock shows the same time as at `timeMs`. */
export function moveTimeToDate(timeMs: number, localDate: LocalDate, getUtcOffsetMs: GetUtcOffsetMs): number {
  const timeOfDayMs = timeMs + getUtcOffsetMs(timeMs) - Date.parse(getLocalDate(timeMs, getUtcOffsetMs));
  return Math.round(convertLocalTimeToMs(localDate, timeOfDayMs / MS_PER_HOUR, getUtcOffsetMs));
}
