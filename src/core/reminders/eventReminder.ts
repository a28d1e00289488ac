import type { SkyEvent } from '@/core/events/skyEvent';
import { formatDayAndTime, type TimeFormat } from '@/core/time/timeText';

import { applyEventToggle, filterByEventId } from './preferences';
import { findFireTimeMs, findReminder, hasFired, planReminders, type PlanRequest } from './reminderPlan';

export interface EventReminderStatus {
  /** `unavailable` means that turning the reminder on would schedule nothing. */
  readonly state: 'on' | 'off' | 'unavailable';
  /** When the reminder fires or would fire, or why it cannot. */
  readonly text: string;
}

export const NO_PLACE_STATUS: EventReminderStatus = {
  state: 'unavailable',
  text: 'Set your own location to get reminders.',
};

function explainUnavailability(event: SkyEvent, { preferences, nowMs }: PlanRequest): string {
  if (event.endMs <= nowMs) return 'This event is over.';
  if (event.viewingWindow.startMs <= nowMs) return 'This event has already begun.';
  return findFireTimeMs(event, preferences.leadMinutes, nowMs) === null
    ? 'This event is too close for a reminder.'
    : 'It was part of your reminder for the eclipse.';
}

/** Returns the state of one event's toggle. `request.events` needs only the own place's events around `eventId`. */
export function getEventReminderStatus(
  eventId: string,
  request: PlanRequest,
  timeFormat: TimeFormat,
): EventReminderStatus {
  const { events, preferences, fireTimesMs, nowMs } = request;
  const formatTime = (timeMs: number) => formatDayAndTime(timeMs, nowMs, timeFormat);
  const event = events.find(({ id }) => id === eventId);
  if (!event) {
    return {
      state: 'unavailable',
      text: 'Reminders follow your own location, and this isn’t visible from there.',
    };
  }

  const reminder = findReminder(planReminders(request).reminders, eventId);
  if (reminder) {
    const mergeText = reminder.event === event ? '' : ', with the eclipse';
    return { state: 'on', text: `Set for ${formatTime(reminder.fireAtMs)}${mergeText}` };
  }

  const planIfEnabled = planReminders({
    ...request,
    preferences: applyEventToggle(preferences, event, true),
    fireTimesMs: filterByEventId(fireTimesMs, (id) => id !== eventId),
  });
  const possibleReminder = findReminder(planIfEnabled.reminders, eventId);
  if (!possibleReminder) return { state: 'unavailable', text: explainUnavailability(event, request) };
  const offerText = hasFired(fireTimesMs[eventId], nowMs)
    ? 'Already sent. Get another'
    : 'Get a notification';
  return { state: 'off', text: `${offerText} ${formatTime(possibleReminder.fireAtMs)}` };
}
