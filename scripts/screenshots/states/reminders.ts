import { EVENT_KINDS } from '@/core/events/skyEvent';
import { getEventUrl } from '@/core/links/deepLinks';
import type { ReminderPreferences } from '@/core/reminders/preferences';
import { SYDNEY } from '@dev/samplePlaces';
import { buildStoredReminders } from '@dev/storedReminders';
import { openTab, pressButton, scrollToText, waitForText } from '@scripts/browser/actions';
import type { AppSetup } from '@scripts/browser/openApp';

import type { ScreenState } from '../screenState';

const PERSEIDS_ID = 'meteorShower-PER-2027-08-13';
const PERSEIDS_AFTERNOON_UTC = '2027-08-12T20:00:00Z';
const PERSEIDS_NIGHT_UTC = '2027-08-13T06:00:00Z';

function createSetup(preferences: Partial<ReminderPreferences>): AppSetup {
  return { storedValues: Object.fromEntries([buildStoredReminders(preferences)]) };
}

const TWO_KINDS = createSetup({ enabledKinds: ['meteorShower', 'eclipse'] });
const PERSEIDS_ONLY = createSetup({ eventOverrides: { [PERSEIDS_ID]: true } });
const DENIED: AppSetup = { scenario: { notifierFault: 'denied' } };

function defineScreenState(name: string, setup: AppSetup, text: string, topText?: RegExp): ScreenState {
  return {
    name: `reminders-${name}`,
    setup,
    async navigate(page) {
      await openTab(page, 'Settings');
      await pressButton(page, /^Reminders/);
      await waitForText(page, text);
      if (topText) await scrollToText(page, topText);
    },
  };
}

function defineEventState(name: string, setup: AppSetup, text: string): ScreenState {
  return {
    name: `reminders-event-${name}`,
    setup: { ...setup, launchUrl: getEventUrl(PERSEIDS_ID) },
    navigate: (page) => scrollToText(page, text),
  };
}

function defineBellState(name: string, setup: AppSetup, text: string): ScreenState {
  return {
    name: `reminders-bell-${name}`,
    setup,
    async navigate(page) {
      await openTab(page, 'Calendar');
      await scrollToText(page, 'Moon and Planets');
      await page.getByRole('switch', { name: 'Remind me: Perseids peak' }).click();
      await waitForText(page, text);
    },
  };
}

export const SCREEN_STATES: ScreenState[] = [
  defineScreenState('off', {}, 'No reminders yet'),
  defineScreenState('on', TWO_KINDS, 'Perseids peak'),
  defineScreenState(
    'list',
    createSetup({ enabledKinds: EVENT_KINDS, leadMinutes: 1440 }),
    'Show all',
    /^Scheduled/,
  ),
  defineScreenState('denied', { ...TWO_KINDS, ...DENIED }, 'Open settings'),
  defineScreenState('failed', { ...TWO_KINDS, scenario: { notifierFault: 'failing' } }, 'Try again'),
  defineScreenState(
    'loading',
    { ...TWO_KINDS, scenario: { faults: { pendingAssetPrefix: 'data/ephemeris' } } },
    'year ahead',
  ),
  defineScreenState('nothing-ahead', { ...PERSEIDS_ONLY, ownPlace: SYDNEY }, 'Nothing in the next'),
  defineScreenState('no-place', { ownPlace: null }, 'Reminders need your location'),
  defineEventState('on', PERSEIDS_ONLY, 'Set for'),
  defineEventState('denied', { ...PERSEIDS_ONLY, ...DENIED }, 'Open settings'),
  defineBellState('on', { timeUtc: PERSEIDS_AFTERNOON_UTC }, 'Perseids peak'),
  defineBellState('denied', { timeUtc: PERSEIDS_AFTERNOON_UTC, ...DENIED }, 'Open settings'),
  defineBellState('too-late', { timeUtc: PERSEIDS_NIGHT_UTC }, 'Too late for a reminder'),
];
