import { EVENT_KINDS, type EventKind } from '@/core/events/skyEvent';

import { countEnabledOverrides, type LeadMinutes, type ReminderPreferences } from './preferences';

export const KIND_LABELS: Record<EventKind, string> = {
  meteorShower: 'Meteor showers',
  eclipse: 'Eclipses',
  opposition: 'Planets at opposition',
  conjunction: 'Moon–planet pairings',
  fullMoon: 'Full moons',
  newMoon: 'New moons',
};

export const LEAD_TIME_LABELS: Record<LeadMinutes, string> = { 60: '1 hour before', 1440: '1 day before' };

function formatKindInSentence(kind: EventKind): string {
  return kind === 'conjunction' ? KIND_LABELS[kind] : KIND_LABELS[kind].toLowerCase();
}

/** Returns text such as "Meteor showers, eclipses", "2 chosen events" or "Off". */
export function summarizePreferences(preferences: ReminderPreferences): string {
  if (preferences.enabledKinds.length === EVENT_KINDS.length) return 'All sky events';
  const parts = preferences.enabledKinds.map((kind, index) =>
    index === 0 ? KIND_LABELS[kind] : formatKindInSentence(kind),
  );
  const eventCount = countEnabledOverrides(preferences);
  if (eventCount > 0) parts.push(`${eventCount} chosen ${eventCount === 1 ? 'event' : 'events'}`);
  return parts.join(', ') || 'Off';
}
