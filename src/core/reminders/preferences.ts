import { parseEventDay } from '@/core/events/eventIds';
import { EVENT_KINDS, type EventKind, type SkyEvent } from '@/core/events/skyEvent';
import { MS_PER_DAY } from '@/core/time/intervals';

/** In ascending order. */
export const LEAD_MINUTES_OPTIONS = [60, 1440] as const;

export type LeadMinutes = (typeof LEAD_MINUTES_OPTIONS)[number];

/** An event has ended at every place this long after the UTC day in its ID. */
const EVENT_EXPIRY_MS = 3 * MS_PER_DAY;

export type ByEventId<Value> = Readonly<Partial<Record<string, Value>>>;

export type EventIdentity = Pick<SkyEvent, 'id' | 'kind'>;

export interface ReminderPreferences {
  /** In the order of `EVENT_KINDS`. */
  readonly enabledKinds: readonly EventKind[];
  readonly leadMinutes: LeadMinutes;
  /** Events' own toggles, which take precedence over `enabledKinds`. */
  readonly eventOverrides: ByEventId<boolean>;
}

export const DEFAULT_REMINDER_PREFERENCES: ReminderPreferences = {
  enabledKinds: [],
  leadMinutes: 60,
  eventOverrides: {},
};

export function isReminderEnabled(preferences: ReminderPreferences, { id, kind }: EventIdentity): boolean {
  return preferences.eventOverrides[id] ?? preferences.enabledKinds.includes(kind);
}

export function countEnabledOverrides({ eventOverrides }: ReminderPreferences): number {
  return Object.values(eventOverrides).filter(Boolean).length;
}

export function hasEnabledReminders(preferences: ReminderPreferences): boolean {
  return preferences.enabledKinds.length > 0 || countEnabledOverrides(preferences) > 0;
}

export function filterByEventId<Value>(
  record: ByEventId<Value>,
  predicate: (eventId: string) => boolean,
): ByEventId<Value> {
  return Object.fromEntries(Object.entries(record).filter(([eventId]) => predicate(eventId)));
}

export function applyKindToggle(
  preferences: ReminderPreferences,
  toggledKind: EventKind,
  isEnabled: boolean,
): ReminderPreferences {
  const enabledKinds = EVENT_KINDS.filter((kind) =>
    kind === toggledKind ? isEnabled : preferences.enabledKinds.includes(kind),
  );
  return { ...preferences, enabledKinds };
}

/** An event that is toggled back to the state of its kind loses its override, and follows the kind again. */
export function applyEventToggle(
  preferences: ReminderPreferences,
  { id, kind }: EventIdentity,
  isEnabled: boolean,
): ReminderPreferences {
  const eventOverrides =
    isEnabled === preferences.enabledKinds.includes(kind)
      ? filterByEventId(preferences.eventOverrides, (eventId) => eventId !== id)
      : { ...preferences.eventOverrides, [id]: isEnabled };
  return { ...preferences, eventOverrides };
}

function hasEventExpired(eventId: string, nowMs: number): boolean {
  const eventDay = parseEventDay(eventId);
  return !eventDay || eventDay.endMs + EVENT_EXPIRY_MS < nowMs;
}

/** Removes the overrides of past events. Returns `preferences` itself if there are none. */
export function pruneOverrides(preferences: ReminderPreferences, nowMs: number): ReminderPreferences {
  const isCurrent = (eventId: string) => !hasEventExpired(eventId, nowMs);
  if (Object.keys(preferences.eventOverrides).every(isCurrent)) return preferences;
  return { ...preferences, eventOverrides: filterByEventId(preferences.eventOverrides, isCurrent) };
}
