import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import {
  getDurationMs,
  lastsAllDay,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  type TimeInterval,
} from './intervals';
import { countDaysBetween, getLocalDate, type LocalDate } from './localDates';
import { findUtcOffsetLookup, getUtcOffsetLookup, type GetUtcOffsetMs } from './timeZones';

dayjs.extend(utc);

/** The zone of the place and the phone's 12/24-hour setting. */
export interface TimeFormat {
  readonly getUtcOffsetMs: GetUtcOffsetMs;
  readonly uses24HourClock: boolean;
}

const NO_BREAK_SPACE = '\u00A0';

const DATE_TEMPLATES = {
  monthDay: 'MMM D',
  weekday: 'ddd',
  short: 'ddd, MMM D',
  long: 'dddd, MMMM D',
  withYear: 'MMM D, YYYY',
};

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

function splitDuration(durationMs: number): { hours: number; minutes: number } {
  const roundedMs = Math.round(durationMs / MS_PER_MINUTE) * MS_PER_MINUTE;
  return { hours: Math.floor(roundedMs / MS_PER_HOUR), minutes: (roundedMs % MS_PER_HOUR) / MS_PER_MINUTE };
}

/** Returns "18:12" or "6:12 PM" with the seconds dropped, as on a clock. */
export function formatClockTime(timeMs: number, { getUtcOffsetMs, uses24HourClock }: TimeFormat): string {
  return dayjs
    .utc(timeMs + getUtcOffsetMs(timeMs))
    .format(uses24HourClock ? 'HH:mm' : `h:mm${NO_BREAK_SPACE}A`);
}

/**
 * Returns "18:12 – 06:01", "6:12 PM – 6:01 AM" or "2:46 – 5:14 AM". An interval within one minute gives a single time,
 * and a polar interval from noon to noon gives "all day".
 */
export function formatTimeRange(interval: TimeInterval, timeFormat: TimeFormat): string {
  if (lastsAllDay(interval)) return 'all day';
  const startText = formatClockTime(interval.startMs, timeFormat);
  const endText = formatClockTime(interval.endMs, timeFormat);
  if (startText === endText) return startText;

  const [startDigits, startMeridiem] = startText.split(NO_BREAK_SPACE);
  const [, endMeridiem] = endText.split(NO_BREAK_SPACE);
  const isSameHalfDay = startMeridiem === endMeridiem && getDurationMs(interval) < MS_PER_DAY / 2;
  return `${isSameHalfDay ? startDigits : startText} – ${endText}`;
}

/** Returns "Jan 9", "Sat", "Sat, Jan 9" (the default), "Saturday, January 9" or "Jan 9, 2027". */
export function formatDate(localDate: LocalDate, style: keyof typeof DATE_TEMPLATES = 'short'): string {
  return dayjs.utc(localDate).format(DATE_TEMPLATES[style]);
}

/** Returns "August 12–13" or "July 31 – August 1". */
export function formatDateRange(startDate: LocalDate, endDate: LocalDate): string {
  const start = dayjs.utc(startDate);
  const end = dayjs.utc(endDate);
  return start.format('MMMM D') + end.format(start.isSame(end, 'month') ? '–D' : ' – MMMM D');
}

/** Returns a phrase such as "today at 18:12", "tomorrow at 01:03" or "Jul 26 at 00:40". */
export function formatDayAndTime(timeMs: number, nowMs: number, timeFormat: TimeFormat): string {
  const localDate = getLocalDate(timeMs, timeFormat.getUtcOffsetMs);
  const dayCount = countDaysBetween(getLocalDate(nowMs, timeFormat.getUtcOffsetMs), localDate);
  const dayText = RELATIVE_DAY_NAMES.get(dayCount) ?? formatDate(localDate, 'monthDay');
  return `${dayText} at ${formatClockTime(timeMs, timeFormat)}`;
}

/** Returns "9 h 35 min", "2 h" or "35 min" for a non-negative duration. */
export function formatDuration(durationMs: number): string {
  const { hours, minutes } = splitDuration(durationMs);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns the duration between the whole minutes that `formatTimeRange` shows for the same interval. */
export function formatIntervalDuration({ startMs, endMs }: TimeInterval): string {
  const minuteCount = Math.floor(endMs / MS_PER_MINUTE) - Math.floor(startMs / MS_PER_MINUTE);
  return formatDuration(minuteCount * MS_PER_MINUTE);
}

/** Returns "UTC", "UTC+3" or "UTC−3:30". */
function formatUtcOffset(offsetMs: number): string {
  if (offsetMs === 0) return 'UTC';
  const { hours, minutes } = splitDuration(Math.abs(offsetMs));
  const minuteText = minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`;
  return `UTC${offsetMs > 0 ? '+' : '−'}${hours}${minuteText}`;
}

interface ZonedPlace {
  readonly timeZone: string;
  readonly longitudeDeg: number;
}

/** Returns "Sydney time", or the offset at `timeMs`, such as "UTC+3", for a fixed or unknown zone. */
export function formatTimeZoneName(place: ZonedPlace, timeMs: number): string {
  const [area, ...locations] = place.timeZone.split('/');
  const isCityZone = area !== 'Etc' && locations.length > 0 && findUtcOffsetLookup(place.timeZone) !== null;
  return isCityZone
    ? `${locations[locations.length - 1].replace(/_/g, ' ')} time`
    : formatUtcOffset(getUtcOffsetLookup(place)(timeMs));
}

/** Returns true if the clocks of `place` and the phone differ at either end of the displayed `interval`. */
export function differsFromPhoneTimeZone(
  place: ZonedPlace,
  phoneTimeZone: string,
  interval: TimeInterval,
): boolean {
  const getPlaceOffsetMs = getUtcOffsetLookup(place);
  const getPhoneOffsetMs = getUtcOffsetLookup({ timeZone: phoneTimeZone });
  return [interval.startMs, interval.endMs].some(
    (timeMs) => getPlaceOffsetMs(timeMs) !== getPhoneOffsetMs(timeMs),
  );
}
