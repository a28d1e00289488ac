import { isSolarEclipse, type SkyEvent } from '@/core/events/skyEvent';
import { MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND, type TimeInterval } from '@/core/time/intervals';

import {
  type ByEventId,
  isReminderEnabled,
  LEAD_MINUTES_OPTIONS,
  type LeadMinutes,
  type ReminderPreferences,
} from './preferences';

/** iOS keeps 64 pending notifications. */
export const MAX_PENDING_COUNT = 60;

const SHORTEST_LEAD_MINUTES = LEAD_MINUTES_OPTIONS[0];
const PLAN_DURATION_MS = 365 * MS_PER_DAY;
/** Longer than any event, so that the search includes those in progress. */
const LOOKBACK_MS = 2 * MS_PER_DAY;
/** iOS rejects a fire time that has passed when the request reaches it. */
const MIN_FIRE_DELAY_MS = 10 * MS_PER_SECOND;
/** A move of under 50 km shifts a fire time by less than this, possibly into the past. */
const MAX_FIRE_TIME_DRIFT_MS = 5 * MS_PER_MINUTE;

export interface PlannedReminder {
  readonly event: SkyEvent;
  readonly fireAtMs: number;
  /** The full Moon that this lunar eclipse's notification also announces. */
  readonly mergedEventId: string | null;
}

export interface PlanRequest {
  /** The events of `getPlanWindow` at the user's own place. */
  readonly events: readonly SkyEvent[];
  readonly preferences: ReminderPreferences;
  /** The fire times that were last registered with the system, including past ones. */
  readonly fireTimesMs: ByEventId<number>;
  readonly nowMs: number;
}

interface ReminderPlan {
  /** In order of `fireAtMs`, all in the future. */
  readonly reminders: readonly PlannedReminder[];
  /** Enabled events whose notification has fired or is about to. Android can deliver it late, so it is not cancelled. */
  readonly dueEventIds: readonly string[];
}

export function getPlanWindow(nowMs: number): TimeInterval {
  return { startMs: nowMs - LOOKBACK_MS, endMs: nowMs + PLAN_DURATION_MS };
}

function subtractLeadTime(timeMs: number, leadMinutes: LeadMinutes): number {
  return (Math.floor(timeMs / MS_PER_MINUTE) - leadMinutes) * MS_PER_MINUTE;
}

function getLatestFireTimeMs(event: SkyEvent): number {
  return subtractLeadTime(event.viewingWindow.startMs, SHORTEST_LEAD_MINUTES);
}

/** Returns true if `event` can no longer get a reminder, whatever the lead time. */
export function isTooLateToRemind(event: SkyEvent, nowMs: number): boolean {
  return hasFired(getLatestFireTimeMs(event), nowMs);
}

/**
 * Returns the whole minute that is `leadMinutes` before the start of `event`. If that has passed, it falls back to the
 * shortest lead time before the start, then before the viewing window, and last to null.
 */
function findFireTimeMs(event: SkyEvent, leadMinutes: LeadMinutes, nowMs: number): number | null {
  const candidatesMs = [
    subtractLeadTime(event.startMs, leadMinutes),
    subtractLeadTime(event.startMs, SHORTEST_LEAD_MINUTES),
    getLatestFireTimeMs(event),
  ];
  return candidatesMs.find((fireAtMs) => !hasFired(fireAtMs, nowMs)) ?? null;
}

/** Returns true if `fireAtMs` is defined, and is past or too near to schedule. */
export function hasFired(fireAtMs: number | undefined, nowMs: number): boolean {
  return fireAtMs !== undefined && fireAtMs < nowMs + MIN_FIRE_DELAY_MS;
}

function findEclipsedFullMoon(event: SkyEvent, events: readonly SkyEvent[]): SkyEvent | undefined {
  if (event.kind !== 'eclipse' || isSolarEclipse(event)) return undefined;
  return events.find(
    ({ kind, peakMs }) => kind === 'fullMoon' && Math.abs(peakMs - event.peakMs) < MS_PER_DAY,
  );
}

/** Returns the nearest reminders of the enabled events, one for each event that has not had one. */
export function planReminders({ events, preferences, fireTimesMs, nowMs }: PlanRequest): ReminderPlan {
  const enabledEvents = events.filter((event) => isReminderEnabled(preferences, event));
  const reminders: PlannedReminder[] = [];
  const dueEventIds: string[] = [];
  const mergedEventIds = new Set<string | null>();

  for (const event of enabledEvents) {
    const registeredMs = fireTimesMs[event.id];
    const fireAtMs = findFireTimeMs(event, preferences.leadMinutes, nowMs);
    const mergedEventId = findEclipsedFullMoon(event, enabledEvents)?.id ?? null;
    if (fireAtMs !== null && !hasFired(registeredMs, nowMs)) {
      reminders.push({ event, fireAtMs, mergedEventId });
      mergedEventIds.add(mergedEventId);
    } else if (hasFired(registeredMs, nowMs + MAX_FIRE_TIME_DRIFT_MS)) {
      dueEventIds.push(event.id);
      mergedEventIds.add(mergedEventId);
    }
  }

  return {
    reminders: reminders
      .filter(({ event }) => !mergedEventIds.has(event.id))
      .sort((a, b) => a.fireAtMs - b.fireAtMs)
      .slice(0, MAX_PENDING_COUNT - dueEventIds.length),
    dueEventIds,
  };
}

/** Returns the reminder that announces `eventId`, which for an eclipsed full Moon can be that of the eclipse. */
export function findReminder(
  reminders: readonly PlannedReminder[],
  eventId: string,
): PlannedReminder | undefined {
  return reminders.find(({ event, mergedEventId }) => event.id === eventId || mergedEventId === eventId);
}
