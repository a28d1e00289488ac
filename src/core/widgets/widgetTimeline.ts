import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { findTonight } from '@/core/astronomy/nights';
import { summarizeNextNight, summarizeNight } from '@/core/astronomy/nightSummary';
import type { ObservingSite } from '@/core/astronomy/observingSite';
import { getCurrentDates } from '@/core/events/eventGroups';
import { CALENDAR_DURATION_MS, selectUpcomingEvents } from '@/core/events/eventSearch';
import { isSolarEclipse, type SkyEvent } from '@/core/events/skyEvent';
import { CALENDAR_URL } from '@/core/links/deepLinks';
import { MS_PER_DAY, type TimeInterval } from '@/core/time/intervals';
import { convertLocalTimeToMs } from '@/core/time/localDates';

import { createWidgetContent, EXPIRED_CONTENT } from './widgetContent';
import type { WidgetEntry } from './widgetSchema';

/** WidgetKit renders all entries at once, in a process that is limited to about 30 MB. */
const MIN_TIMELINE_DURATION_MS = 45 * MS_PER_DAY;

/** Exceeds the duration of any event, so that the search includes the events in progress. */
const EVENT_LOOKBACK_MS = 3 * MS_PER_DAY;

export interface TimelineRequest {
  /** The user's own place. */
  readonly site: ObservingSite;
  readonly placeName: string;
  /** The events of `getTimelineSearchWindow(nowMs)` at `site`, in order of `startMs`. */
  readonly events: readonly SkyEvent[];
  readonly uses24HourClock: boolean;
  readonly nowMs: number;
}

/** Extends past the timeline, so that its last night can name the next event. */
export function getTimelineSearchWindow(nowMs: number): TimeInterval {
  return {
    startMs: nowMs - EVENT_LOOKBACK_MS,
    endMs: nowMs + MIN_TIMELINE_DURATION_MS + CALENDAR_DURATION_MS,
  };
}

/** Returns the start of `interval` and the instants in it at which an event ends or an eclipse's day begins. */
function listEntryStartTimesMs({ events, site }: TimelineRequest, interval: TimeInterval): number[] {
  const changeTimesMs = [
    ...events.map(({ endMs }) => endMs),
    ...events
      .filter(isSolarEclipse)
      .map(({ localDate }) => convertLocalTimeToMs(localDate, 0, site.getUtcOffsetMs)),
  ].filter((timeMs) => timeMs > interval.startMs && timeMs < interval.endMs);
  return Array.from(new Set([interval.startMs, ...changeTimesMs].map(Math.ceil))).sort((a, b) => a - b);
}

/**
 * Yields the entries from `nowMs` to the end of the night 45 days later, then one that asks to open the app.
 * Each step computes at most one night, so a caller can spread the work over frames.
 */
export function* generateWidgetEntries(
  ephemeris: Ephemeris,
  request: TimelineRequest,
): Generator<WidgetEntry> {
  const { site, placeName, events, uses24HourClock, nowMs } = request;
  const timeFormat = { getUtcOffsetMs: site.getUtcOffsetMs, uses24HourClock };
  let tonight = summarizeNight(ephemeris, site, findTonight(ephemeris, site, nowMs));
  let coveredUntilMs = nowMs;

  while (coveredUntilMs <= nowMs + MIN_TIMELINE_DURATION_MS) {
    for (const startMs of listEntryStartTimesMs(request, { startMs: coveredUntilMs, endMs: tonight.endMs })) {
      const dates = getCurrentDates(tonight, startMs, site.getUtcOffsetMs);
      const upcomingEvents = selectUpcomingEvents(events, startMs);
      const sky = { observer: site, placeName, dates, tonight, upcomingEvents };
      yield { startMs, content: createWidgetContent(sky, timeFormat) };
    }
    coveredUntilMs = tonight.endMs;
    tonight = summarizeNextNight(ephemeris, site, tonight);
  }
  yield { startMs: Math.ceil(coveredUntilMs), content: EXPIRED_CONTENT };
}

/** Returns the entry on display at `timeMs`. Before the first of the non-empty `entries` starts, that is the first. */
export function findEntryAt(entries: readonly WidgetEntry[], timeMs: number): WidgetEntry {
  return entries.findLast(({ startMs }) => startMs <= timeMs) ?? entries[0];
}

/** Returns the first entry after `timeMs` that shows an event other than the one on display. */
export function findNextEventEntry(entries: readonly WidgetEntry[], timeMs: number): WidgetEntry | undefined {
  const excludedUrls = [CALENDAR_URL, findEntryAt(entries, timeMs).content.url];
  return entries.find(({ startMs, content }) => startMs > timeMs && !excludedUrls.includes(content.url));
}
