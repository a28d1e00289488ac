import { useCallback } from 'react';

import { createObservingSite } from '@/core/astronomy/observingSite';
import { findEvents } from '@/core/events/eventSearch';
import type { SkyEvent } from '@/core/events/skyEvent';
import {
  type EventReminderStatus,
  getEventReminderStatus,
  NO_PLACE_STATUS,
} from '@/core/reminders/eventReminder';
import { describePlanPlace } from '@/core/reminders/planPlace';
import { createIntervalAround, MS_PER_DAY } from '@/core/time/intervals';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useTimeFormat } from '@/hooks/useTimeFormat';

/** An event starts at every place within this time of its peak at any other place. */
const SEARCH_RADIUS_MS = 3 * MS_PER_DAY;

interface EventReminder {
  /** Finds the events around this one as they are seen from the user's own place. */
  loadOwnEvents(): Promise<readonly SkyEvent[]>;
  getStatus(ownEvents: readonly SkyEvent[]): EventReminderStatus;
  setEnabled(isEnabled: boolean): Promise<void>;
}

/** `event` may belong to a browsed place. Its reminder always uses the user's own. */
export function useEventReminder(event: SkyEvent): EventReminder {
  const { data, recordUsage, stores } = useApp();
  const ownPlace = useAppStore('location', (location) => location.ownPlace);
  const place = useAppStore('reminders', ({ schedule }) => schedule?.place) ?? ownPlace;
  const preferences = useAppStore('reminders', (reminders) => reminders.preferences);
  const fireTimesMs = useAppStore('reminders', (reminders) => reminders.fireTimesMs);
  const nowMs = useAppStore('environment', (environment) => environment.nowMs);
  const phoneTimeZone = useAppStore('environment', (environment) => environment.phoneTimeZone);
  const timeFormat = useTimeFormat(place ?? undefined);

  const loadOwnEvents = useCallback(async () => {
    if (!place) return [];
    const window = createIntervalAround(event.peakMs, SEARCH_RADIUS_MS);
    return findEvents(await data.loadEphemeris(window), createObservingSite(place), window);
  }, [data, event.peakMs, place]);

  function getStatus(events: readonly SkyEvent[]): EventReminderStatus {
    if (!place) return NO_PLACE_STATUS;
    const status = getEventReminderStatus(event.id, { events, preferences, fireTimesMs, nowMs }, timeFormat);
    if (status.state === 'unavailable') return status;
    return { ...status, text: `${status.text} · ${describePlanPlace(place, phoneTimeZone, event)}` };
  }

  function setEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled) recordUsage('reminders.enable');
    return stores.reminders.getState().setEventEnabled(event, isEnabled);
  }

  return { loadOwnEvents, getStatus, setEnabled };
}
