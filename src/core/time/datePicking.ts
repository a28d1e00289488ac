import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { SUPPORTED_INTERVAL } from '@/core/astronomy/ephemerisLayout';
import { clampValue } from '@/core/math/scalars';

import { MS_PER_HOUR, MS_PER_MINUTE } from './intervals';
import { addDays, convertLocalTimeToMs, getLocalDate, getUtcDate, type LocalDate } from './localDates';
import type { GetUtcOffsetMs } from './timeZones';

dayjs.extend(utc);

export const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

/** The most that a month spans. A constant count keeps the picker's buttons in place. */
const WEEK_COUNT = 6;

interface MonthGrid {
  readonly year: number;
  readonly monthName: string;
  /** Six weeks from Sunday to Saturday. Days of other months are null. */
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

/** Returns the month that contains `localDate`. */
export function createMonthGrid(localDate: LocalDate): MonthGrid {
  const firstDay = dayjs.utc(localDate).startOf('month');
  const firstDate = getUtcDate(firstDay.valueOf());
  const dayCount = firstDay.daysInMonth();
  const weeks = Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    WEEKDAY_INITIALS.map((_initial, weekday) => {
      const dayIndex = weekIndex * WEEKDAY_INITIALS.length + weekday - firstDay.day();
      const isInMonth = dayIndex >= 0 && dayIndex < dayCount;
      return isInMonth ? { date: addDays(firstDate, dayIndex), dayOfMonth: dayIndex + 1 } : null;
    }),
  );
  return { year: firstDay.year(), monthName: firstDay.format('MMMM'), weeks };
}

/** Returns the instant on `localDate` at which the local clock shows the same time as at `timeMs`. */
export function moveTimeToDate(timeMs: number, localDate: LocalDate, getUtcOffsetMs: GetUtcOffsetMs): number {
  const timeOfDayMs = timeMs + getUtcOffsetMs(timeMs) - Date.parse(getLocalDate(timeMs, getUtcOffsetMs));
  return Math.round(convertLocalTimeToMs(localDate, timeOfDayMs / MS_PER_HOUR, getUtcOffsetMs));
}
