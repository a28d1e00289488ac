import { DEFAULT_REMINDER_PREFERENCES, type ReminderPreferences } from '@/core/reminders/preferences';
import { serializeRecord } from '@/state/persistence';
import { REMINDERS_RECORD } from '@/state/reminderStore';

/** Returns the storage entry of a user who chose `preferences`, as a key and a value. */
export function buildStoredReminders(preferences: Partial<ReminderPreferences>): [string, string] {
  const data = { preferences: { ...DEFAULT_REMINDER_PREFERENCES, ...preferences }, fireTimesMs: {} };
  return [REMINDERS_RECORD.key, serializeRecord(REMINDERS_RECORD, data)];
}
