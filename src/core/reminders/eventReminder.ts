import type { SkyEvent } from '@/core/events/skyEvent';
import { capitalizeText } from '@/core/text/capitalizeText';
import { formatDayAndTime, type TimeFormat } from '@/core/time/timeText';

import { applyEventToggle, filterByEventId } from './preferences';
import { findReminder, hasFired, isTooLateToRemind, planReminders, type PlanRequest } from './reminderPlan';

export interface EventReminderStatus {
  /** `unavailable` means that turning the reminder on would schedule nothing. */
  readonly state: 'on' | 'off' | 'unavailable';
  readonly title: string;
  /** When the reminder fires or would fire, or why it cannot. */
  readonly text: string;
}

const TOGGLE_TITLE = 'Remind me';
const SENT_TITLE = 'Reminder sent';

function createUnavailableStatus(text: string, title = 'No reminder'): EventReminderStatus {
  return { state: 'unavailable', title, text };
}

export const NO_PLACE_STATUS = createUnavailableStatus('Set your own location to get reminders.');

function explainUnavailability(event: SkyEvent, { fireTimesMs, nowMs }: PlanRequest): EventReminderStatus {
  if (!isTooLateToRemind(event, nowMs)) {
    return createUnavailableStatus('It came with your reminder for the eclipse.', SENT_TITLE);
  }
  const title = hasFired(fireTimesMs[event.id], nowMs) ? SENT_TITLE : 'Too late for a reminder';
  if (event.viewingWindow.endMs <= nowMs) return createUnavailableStatus('This event is over.', title);
  const hasBegun = event.viewingWindow.startMs <= nowMs;
  return createUnavailableStatus(hasBegun ? 'This event has begun.' : 'This event is almost here.', title);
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
    return createUnavailableStatus('Reminders follow your own location, and this isn’t visible from there.');
  }

  const reminder = findReminder(planReminders(request).reminders, eventId);
  if (reminder) {
    const mergeText = reminder.event === event ? '' : ', with the eclipse';
    return { state: 'on', title: TOGGLE_TITLE, text: `Set for ${formatTime(reminder.fireAtMs)}${mergeText}` };
  }

  const planIfEnabled = planReminders({
    ...request,
    preferences: applyEventToggle(preferences, event, true),
    fireTimesMs: filterByEventId(fireTimesMs, (id) => id !== eventId),
  });
  const possibleReminder = findReminder(planIfEnabled.reminders, eventId);
  if (!possibleReminder) return explainUnavailability(event, request);
  const timeText = formatTime(possibleReminder.fireAtMs);
  const text = hasFired(fireTimesMs[eventId], nowMs)
    ? `Already sent. Get another ${timeText}`
    : capitalizeText(timeText);
  return { state: 'off', title: TOGGLE_TITLE, text };
}
