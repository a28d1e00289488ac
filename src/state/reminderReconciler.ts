import { shallow } from 'zustand/shallow';

import type { SkyEvent } from '@/core/events/skyEvent';
import type { Place } from '@/core/places/place';
import { createNotification, type ReminderNotification } from '@/core/reminders/notificationText';
import { describePlanPlace, isPlanPlaceCurrent } from '@/core/reminders/planPlace';
import { type ByEventId, filterByEventId, hasEnabledReminders } from '@/core/reminders/preferences';
import { getPlanWindow, type PlannedReminder, planReminders } from '@/core/reminders/reminderPlan';
import { getUtcDate } from '@/core/time/localDates';
import { getUtcOffsetLookup } from '@/core/time/timeZones';

import type { AppModel } from './appModel';
import { findEventsInSlices, yieldInForeground } from './slicedEventSearch';

const REMINDERS_PER_SLICE = 10;

interface EventSearch {
  readonly place: Place;
  readonly utcDate: string;
  readonly events: readonly SkyEvent[];
}

/**
 * Returns the routine that makes the system's pending notifications match the plan. Calls must not overlap. A call
 * rejects if a request to the system failed; one rejected reminder does not stop the others.
 */
export function createReminderReconciler(appModel: AppModel, signal: AbortSignal): () => Promise<void> {
  const { clock, notifier } = appModel.services;
  const { environment, location, reminders: store } = appModel.stores;
  /** Empty at launch, so everything is registered again: Android still lists alarms that a force-stop has cleared. */
  const registeredNotifications = new Map<string, ReminderNotification>();
  let lastSearch: EventSearch | null = null;

  /** Reuses the last search on the same day near the same place. Returns null if `signal` is aborted. */
  async function searchEvents(place: Place): Promise<EventSearch | null> {
    const nowMs = clock.getTimeMs();
    const utcDate = getUtcDate(nowMs);
    if (lastSearch?.utcDate === utcDate && isPlanPlaceCurrent(lastSearch.place, place)) return lastSearch;
    const events = await findEventsInSlices(appModel, place, getPlanWindow(nowMs), signal);
    lastSearch = events && { place, utcDate, events };
    return lastSearch;
  }

  function saveFireTimes(fireTimesMs: ByEventId<number>): void {
    if (!shallow(fireTimesMs, store.getState().fireTimesMs)) store.setState({ fireTimesMs });
  }

  async function cancelAllExcept(keptEventIds: readonly string[]): Promise<void> {
    const pendingEventIds = await notifier.listPendingEventIds();
    const isKept = (eventId: string) => keptEventIds.includes(eventId);
    for (const eventId of registeredNotifications.keys()) {
      if (!pendingEventIds.includes(eventId)) registeredNotifications.delete(eventId);
    }
    for (const eventId of pendingEventIds) {
      if (!isKept(eventId)) await notifier.cancelReminder(eventId);
    }
    saveFireTimes(filterByEventId(store.getState().fireTimesMs, isKept));
  }

  async function registerReminder(reminder: PlannedReminder, place: Place): Promise<void> {
    const { phoneTimeZone, uses24HourClock } = environment.getState();
    const notification = createNotification(
      reminder,
      { uses24HourClock, getUtcOffsetMs: getUtcOffsetLookup(place) },
      describePlanPlace(place, phoneTimeZone, reminder.event),
    );
    if (shallow(notification, registeredNotifications.get(notification.eventId))) return;
    await notifier.scheduleReminder(notification);
    registeredNotifications.set(notification.eventId, notification);
  }

  async function registerReminders(
    plannedReminders: readonly PlannedReminder[],
    place: Place,
  ): Promise<void> {
    const reminders: PlannedReminder[] = [];
    const errors: unknown[] = [];
    for (const [index, reminder] of plannedReminders.entries()) {
      if (index % REMINDERS_PER_SLICE === 0) await yieldInForeground(environment);
      if (signal.aborted) break;
      try {
        await registerReminder(reminder, place);
        reminders.push(reminder);
      } catch (error) {
        errors.push(error);
      }
    }
    const fireTimesMs = Object.fromEntries(reminders.map(({ event, fireAtMs }) => [event.id, fireAtMs]));
    saveFireTimes({ ...store.getState().fireTimesMs, ...fireTimesMs });
    store.setState({ schedule: { place, reminders } });
    if (errors.length > 0) throw errors[0];
  }

  async function applyPlan({ events, place }: EventSearch): Promise<void> {
    const { preferences, fireTimesMs, permission } = store.getState();
    const plan = planReminders({ events, preferences, fireTimesMs, nowMs: clock.getTimeMs() });
    const isGranted = permission === 'granted';
    // Without permission, notifications that are still right stay pending, and fire if the user grants it again.
    const keptEventIds = plan.reminders
      .filter(({ event, fireAtMs }) => isGranted || fireTimesMs[event.id] === fireAtMs)
      .map(({ event }) => event.id);
    if (!isGranted) registeredNotifications.clear();
    await cancelAllExcept([...keptEventIds, ...plan.dueEventIds]);
    await registerReminders(isGranted ? plan.reminders : [], place);
  }

  return async function reconcileReminders() {
    const { ownPlace } = location.getState();
    if (!ownPlace || !hasEnabledReminders(store.getState().preferences)) {
      await cancelAllExcept([]);
      store.setState({ schedule: null });
      return;
    }
    store.setState({ permission: await notifier.getPermissionStatus() });
    const search = await searchEvents(ownPlace);
    if (search) await applyPlan(search);
  };
}
