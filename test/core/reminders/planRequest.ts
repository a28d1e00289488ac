import { createObservingSite } from '@/core/astronomy/observingSite';
import { findEvents } from '@/core/events/eventSearch';
import { DEFAULT_REMINDER_PREFERENCES, type ReminderPreferences } from '@/core/reminders/preferences';
import { getPlanWindow, type PlanRequest } from '@/core/reminders/reminderPlan';
import { LONDON } from '@dev/samplePlaces';
import { loadFullEphemeris } from '@test/support/ephemeris';

/** Returns the request of a user with nothing registered yet. */
export async function createPlanRequest(
  timeUtc: string,
  preferences: Partial<ReminderPreferences>,
  place = LONDON,
): Promise<PlanRequest> {
  const nowMs = Date.parse(timeUtc);
  return {
    events: findEvents(await loadFullEphemeris(), createObservingSite(place), getPlanWindow(nowMs)),
    preferences: { ...DEFAULT_REMINDER_PREFERENCES, ...preferences },
    fireTimesMs: {},
    nowMs,
  };
}
