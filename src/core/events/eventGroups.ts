import type { Night } from '@/core/astronomy/nights';
import { addDays, getLocalDate, type LocalDate } from '@/core/time/localDates';
import { formatDate, formatDateRange } from '@/core/time/timeText';
import type { GetUtcOffsetMs } from '@/core/time/timeZones';

import { isSolarEclipse, type SkyEvent } from './skyEvent';

/** Between midnight and sunrise, `tonightDate` is the day before `todayDate`. */
export interface CurrentDates {
  readonly todayDate: LocalDate;
  readonly tonightDate: LocalDate;
}

/** The events of one night, or the solar eclipse of one day. */
export interface EventGroup {
  /** Unique, and ascending in time. */
  readonly key: string;
  /** "Last night", "Today", "Tonight", "Monday, August 2" or "Night of August 12–13". */
  readonly heading: string;
  /** In order of their best moments. */
  readonly events: readonly SkyEvent[];
}

export function getCurrentDates(tonight: Night, nowMs: number, getUtcOffsetMs: GetUtcOffsetMs): CurrentDates {
  return { todayDate: getLocalDate(nowMs, getUtcOffsetMs), tonightDate: tonight.localDate };
}

/** Returns true if the free tier shows an upcoming `event`: it belongs to tonight or to today's daytime. */
export function isWithinTonight(event: SkyEvent, { todayDate, tonightDate }: CurrentDates): boolean {
  return event.localDate <= tonightDate || (isSolarEclipse(event) && event.localDate === todayDate);
}

/** Returns "Night of August 12–13" or, for a solar eclipse, "Monday, August 2". */
export function formatEventDate(event: SkyEvent): string {
  const { localDate } = event;
  if (isSolarEclipse(event)) return formatDate(localDate, 'long');
  return `Night of ${formatDateRange(localDate, addDays(localDate, 1))}`;
}

function getGroupHeading(event: SkyEvent, { todayDate, tonightDate }: CurrentDates): string {
  if (isSolarEclipse(event)) return event.localDate === todayDate ? 'Today' : formatEventDate(event);
  // An event stays listed until its exact instant, which can be after the sunrise that ends its night.
  if (event.localDate < tonightDate) return 'Last night';
  return event.localDate === tonightDate ? 'Tonight' : formatEventDate(event);
}

/** Groups upcoming events by the night or day on which to look, in chronological order. */
export function groupEvents(events: readonly SkyEvent[], dates: CurrentDates): EventGroup[] {
  const groups = new Map<string, EventGroup>();
  for (const event of [...events].sort((a, b) => a.bestMoment.timeMs - b.bestMoment.timeMs)) {
    const key = `${event.localDate}-${isSolarEclipse(event) ? 'day' : 'night'}`;
    const earlierEvents = groups.get(key)?.events ?? [];
    groups.set(key, { key, heading: getGroupHeading(event, dates), events: [...earlierEvents, event] });
  }
  return Array.from(groups.values()).sort((a, b) => (a.key < b.key ? -1 : 1));
}
