import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { EVENT_KINDS, type EventKind } from '@/core/events/skyEvent';
import type { Place } from '@/core/places/place';
import {
  applyEventToggle,
  applyKindToggle,
  type ByEventId,
  DEFAULT_REMINDER_PREFERENCES,
  type EventIdentity,
  filterByEventId,
  LEAD_MINUTES_OPTIONS,
  type LeadMinutes,
  type ReminderPreferences,
} from '@/core/reminders/preferences';
import { hasFired, type PlannedReminder } from '@/core/reminders/reminderPlan';
import type { NotificationPermission } from '@/services/notifier';
import type { Services } from '@/services/services';

import { type Persistence, persistStore, type RecordDefinition } from './persistence';

interface StoredReminders {
  readonly preferences: ReminderPreferences;
  /** The fire times that were registered with the system. A past one prevents a second reminder of its event. */
  readonly fireTimesMs: ByEventId<number>;
}

export const REMINDERS_RECORD: RecordDefinition<StoredReminders> = {
  key: 'reminders',
  formatVersion: 1,
  schema: z.object({
    preferences: z.object({
      enabledKinds: z.array(z.enum(EVENT_KINDS)),
      leadMinutes: z.literal(LEAD_MINUTES_OPTIONS),
      eventOverrides: z.record(z.string(), z.boolean()),
    }),
    fireTimesMs: z.record(z.string(), z.number()),
  }),
};

export interface ReminderSchedule {
  /** Where the reminders were planned, which is within 50 km of the user's own place. */
  readonly place: Place;
  /** The reminders that the system accepted, in order of `fireAtMs`. */
  readonly reminders: readonly PlannedReminder[];
}

export interface ReminderState extends StoredReminders {
  /** `unknown` until it is first needed. */
  readonly permission: NotificationPermission | 'unknown';
  readonly isRequestingPermission: boolean;
  /** Null before the first update, without a place, and while nothing is enabled. */
  readonly schedule: ReminderSchedule | null;
  readonly updateStatus: 'idle' | 'updating' | 'failed';
  /** An increment requests an update. */
  readonly retryCount: number;
  /** Enabling also asks for permission, and resolves once the user has answered. The choice is kept either way. */
  setKindEnabled(kind: EventKind, isEnabled: boolean): Promise<void>;
  /** Like `setKindEnabled`. Enabling an event whose reminder has fired requests another one. */
  setEventEnabled(event: EventIdentity, isEnabled: boolean): Promise<void>;
  setLeadMinutes(leadMinutes: LeadMinutes): void;
  checkPermission(): Promise<void>;
  requestPermission(): Promise<void>;
  retryUpdate(): void;
}

/** Returns true while `schedule` may not yet reflect the user's last choice. */
export function selectIsBusy({ updateStatus, isRequestingPermission }: ReminderState): boolean {
  return updateStatus === 'updating' || isRequestingPermission;
}

/** Holds the user's choices. `startReminderUpdates` turns them into notifications. */
export function createReminderStore(
  persistence: Persistence,
  { clock, logError, notifier }: Services,
): Promise<StoreApi<ReminderState>> {
  const store = createStore<ReminderState>((set, get) => ({
    preferences: DEFAULT_REMINDER_PREFERENCES,
    fireTimesMs: {},
    permission: 'unknown',
    isRequestingPermission: false,
    schedule: null,
    updateStatus: 'idle',
    retryCount: 0,
    async setKindEnabled(kind, isEnabled) {
      set({ preferences: applyKindToggle(get().preferences, kind, isEnabled) });
      if (isEnabled) await get().requestPermission();
    },
    async setEventEnabled(event, isEnabled) {
      const { preferences, fireTimesMs } = get();
      if (isEnabled && hasFired(fireTimesMs[event.id], clock.getTimeMs())) {
        set({ fireTimesMs: filterByEventId(fireTimesMs, (eventId) => eventId !== event.id) });
      }
      set({ preferences: applyEventToggle(preferences, event, isEnabled) });
      if (isEnabled) await get().requestPermission();
    },
    setLeadMinutes: (leadMinutes) => set({ preferences: { ...get().preferences, leadMinutes } }),
    async checkPermission() {
      try {
        set({ permission: await notifier.getPermissionStatus() });
      } catch (error) {
        logError('Reading the notification permission', error);
      }
    },
    async requestPermission() {
      if (get().permission === 'granted' || get().isRequestingPermission) return;
      set({ isRequestingPermission: true });
      try {
        set({ permission: await notifier.requestPermission() });
      } catch (error) {
        logError('Requesting the notification permission', error);
      }
      set({ isRequestingPermission: false });
    },
    retryUpdate: () => set({ retryCount: get().retryCount + 1 }),
  }));
  return persistStore(store, persistence, REMINDERS_RECORD, ({ preferences, fireTimesMs }) => ({
    preferences,
    fireTimesMs,
  }));
}
