import { EVENT_KINDS } from '@/core/events/skyEvent';
import {
  applyEventToggle,
  applyKindToggle,
  DEFAULT_REMINDER_PREFERENCES,
  isReminderEnabled,
  pruneOverrides,
  type ReminderPreferences,
} from '@/core/reminders/preferences';
import { summarizePreferences } from '@/core/reminders/reminderText';

const FULL_MOON = { id: 'fullMoon-2027-01-22', kind: 'fullMoon' } as const;
const ONE_EVENT_ENABLED = applyEventToggle(DEFAULT_REMINDER_PREFERENCES, FULL_MOON, true);

it('keeps an event enabled when its kind is toggled on and off', () => {
  const preferences = applyKindToggle(
    applyKindToggle(ONE_EVENT_ENABLED, 'fullMoon', true),
    'fullMoon',
    false,
  );

  expect(isReminderEnabled(preferences, FULL_MOON)).toBe(true);
});

it('removes the override of an event that is toggled back', () => {
  expect(applyEventToggle(ONE_EVENT_ENABLED, FULL_MOON, false)).toEqual(DEFAULT_REMINDER_PREFERENCES);
});

it('prunes the overrides of past and malformed event IDs', () => {
  const eventOverrides = { 'newMoon-2027-01-07': false, comet: true, [FULL_MOON.id]: true };

  const preferences = pruneOverrides({ ...ONE_EVENT_ENABLED, eventOverrides }, Date.parse('2027-01-24'));

  expect(preferences).toEqual(ONE_EVENT_ENABLED);
});

it.each<[string, Partial<ReminderPreferences>]>([
  ['Off', { eventOverrides: { [FULL_MOON.id]: false } }],
  ['1 chosen event', ONE_EVENT_ENABLED],
  [
    'Meteor showers, eclipses, Moon–planet pairings',
    { enabledKinds: ['meteorShower', 'eclipse', 'conjunction'] },
  ],
  ['Eclipses, 2 chosen events', { enabledKinds: ['eclipse'], eventOverrides: { first: true, second: true } }],
  ['All sky events', { enabledKinds: EVENT_KINDS }],
])('summarizes preferences as "%s"', (expectedText, preferences) => {
  expect(summarizePreferences({ ...DEFAULT_REMINDER_PREFERENCES, ...preferences })).toBe(expectedText);
});
