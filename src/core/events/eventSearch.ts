import type { Ephemeris } from '@/core/astronomy/ephemeris';
import type { ObservingSite } from '@/core/astronomy/observingSite';
import { MS_PER_DAY, MS_PER_HOUR, type TimeInterval } from '@/core/time/intervals';

import { findConjunctions } from './conjunctions';
import { findLunarEclipses, findSolarEclipses } from './eclipses';
import { parseEventDay } from './eventIds';
import { findMeteorShowers } from './meteorShowers';
import { findFullMoons, findNewMoons } from './moonPhaseEvents';
import { findOppositions } from './oppositions';
import type { SkyEvent } from './skyEvent';

export const CALENDAR_DAY_COUNT = 30;

export const CALENDAR_DURATION_MS = CALENDAR_DAY_COUNT * MS_PER_DAY;

/** Returns the events of one kind whose geocentric instant is in `window`. */
type EventFinder = (ephemeris: Ephemeris, site: ObservingSite, window: TimeInterval) => SkyEvent[];

const EVENT_FINDERS: readonly EventFinder[] = [
  findSolarEclipses,
  findLunarEclipses,
  findMeteorShowers,
  findOppositions,
  findConjunctions,
  findFullMoons,
  findNewMoons,
];

/** An event is seen in the night of its geocentric instant or an adjacent one, each at most 25 hours long. */
const SEARCH_MARGIN_MS = 50 * MS_PER_HOUR;

/** Returns a superset of the events that overlap `window`, in order of `startMs`. */
function findEventsNear(ephemeris: Ephemeris, site: ObservingSite, window: TimeInterval): SkyEvent[] {
  const searchWindow = {
    startMs: window.startMs - SEARCH_MARGIN_MS,
    endMs: window.endMs + SEARCH_MARGIN_MS,
  };
  return EVENT_FINDERS.flatMap((findEventsOfKind) => findEventsOfKind(ephemeris, site, searchWindow)).sort(
    (a, b) => a.startMs - b.startMs,
  );
}

/**
 * Returns the events whose `startMs` is in [`window.startMs`, `window.endMs`), in that order. An event does not depend
 * on the window, so consecutive windows together give exactly the events of their union.
 */
export function findEvents(ephemeris: Ephemeris, site: ObservingSite, window: TimeInterval): SkyEvent[] {
  return findEventsNear(ephemeris, site, window).filter(
    ({ startMs }) => startMs >= window.startMs && startMs < window.endMs,
  );
}

/** Returns the input of `selectUpcomingEvents` for every `nowMs` in `validity`, in order of `startMs`. */
export function findCalendarCandidates(
  ephemeris: Ephemeris,
  site: ObservingSite,
  validity: TimeInterval,
): SkyEvent[] {
  return findEventsNear(ephemeris, site, { ...validity, endMs: validity.endMs + CALENDAR_DURATION_MS });
}

/** Returns the `candidates` that have not ended at `nowMs` and peak within 30 days. */
export function selectUpcomingEvents(candidates: readonly SkyEvent[], nowMs: number): SkyEvent[] {
  return candidates.filter(({ endMs, peakMs }) => endMs > nowMs && peakMs < nowMs + CALENDAR_DURATION_MS);
}

/** Returns the Calendar's events at `nowMs`, in order of `startMs`. */
export function findUpcomingEvents(ephemeris: Ephemeris, site: ObservingSite, nowMs: number): SkyEvent[] {
  return selectUpcomingEvents(
    findCalendarCandidates(ephemeris, site, { startMs: nowMs, endMs: nowMs }),
    nowMs,
  );
}

/**
 * Returns null if `eventId` is malformed, names no event, or names one that is not visible from `site`.
 * `ephemeris` must have been loaded for `parseEventDay(eventId)`.
 */
export function findEventById(ephemeris: Ephemeris, site: ObservingSite, eventId: string): SkyEvent | null {
  const eventDay = parseEventDay(eventId);
  if (!eventDay) return null;
  return findEventsNear(ephemeris, site, eventDay).find((event) => event.id === eventId) ?? null;
}
