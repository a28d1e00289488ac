import { MS_PER_DAY, MS_PER_HOUR } from './intervals';
import type { GetUtcOffsetMs } from './timeZones';

/** A calendar date as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

export function getUtcDate(timeMs: number): LocalDate {
  return new Date(timeMs).toISOString().split('T')[0];
}

export function getLocalDate(timeMs: number, getUtcOffsetMs: GetUtcOffsetMs): LocalDate {
  return getUtcDate(timeMs + getUtcOffsetMs(timeMs));
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(Date.parse(localDate) + dayCount * MS_PER_DAY);
}

/** Returns a negative count if `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/**
 * Returns the instant at which the local clock shows `hour`, which may be fractional, on `localDate`.
 * A time that a clock change repeats gives its first occurrence; a skipped time moves forward by the gap.
 */
export function convertLocalTimeToMs(
  localDate: LocalDate,
  hour: number,
  getUtcOffsetMs: GetUtcOffsetMs,
): number {
  const wallClockMs = Date.parse(localDate) + hour * MS_PER_HOUR;
  const candidatesMs = [-MS_PER_DAY, MS_PER_DAY].map(
    (shiftMs) => wallClockMs - getUtcOffsetMs(wallClockMs + shiftMs),
  );
  return candidatesMs.find((timeMs) => timeMs + getUtcOffsetMs(timeMs) === wallClockMs) ?? candidatesMs[0];
}
