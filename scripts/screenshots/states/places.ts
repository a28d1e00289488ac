import type { Page } from 'playwright-core';

import type { LocationFailure } from '@/services/location';
import { RECENT_PLACES_RECORD } from '@/state/locationStore';
import { serializeRecord } from '@/state/persistence';
import { CAPE_TOWN, MOAB, SYDNEY, TROMSO } from '@dev/samplePlaces';
import type { Faults } from '@dev/standIns/faults';
import { openTab, pressButton, waitForText } from '@scripts/browser/actions';
import { FRESH_INSTALL, requestLocationInOnboarding } from '@scripts/browser/onboarding';
import { applyScenario, type AppSetup } from '@scripts/browser/openApp';
import { searchPlaces } from '@scripts/browser/placePicker';
import type { ScreenState } from '@scripts/screenshots/screenState';

const SEARCH_INDEX_PREFIX = 'data/settlement-search';

const SETUP_WITH_RECENT_PLACES: AppSetup = {
  storedValues: {
    [RECENT_PLACES_RECORD.key]: serializeRecord(RECENT_PLACES_RECORD, {
      recentPlaces: [TROMSO, SYDNEY, CAPE_TOWN],
    }),
  },
};

const SETUP_WITH_STALE_FIX: AppSetup = {
  ownPlace: { ...MOAB, source: 'gps' },
  scenario: { location: { status: 'denied' } },
};

/** Returns the state that shows `expectedText` after `interact` runs in the open picker. */
function definePickerState(
  name: string,
  expectedText: string,
  interact?: (page: Page) => Promise<void>,
): ScreenState {
  return {
    name: `places-${name}`,
    setup: { ...FRESH_INSTALL, ...SETUP_WITH_RECENT_PLACES },
    async navigate(page) {
      await requestLocationInOnboarding(page, { status: 'located', observer: MOAB });
      await pressButton(page, /^Moab/);
      await interact?.(page);
      await waitForText(page, expectedText);
    },
  };
}

function defineFailureState(name: string, expectedText: string, status: LocationFailure): ScreenState {
  return {
    name: `places-${name}`,
    setup: FRESH_INSTALL,
    async navigate(page) {
      await requestLocationInOnboarding(page, { status });
      await waitForText(page, expectedText);
    },
  };
}

/** Returns the state of a search whose index is read with `faults`. */
function defineAssetState(name: string, expectedText: string, faults: Faults): ScreenState {
  const state = definePickerState(name, expectedText, (page) => searchPlaces(page, 'tromso'));
  return { ...state, setup: { ...state.setup, scenario: { faults } } };
}

async function submitCoordinates(page: Page, latitude: string, longitude: string): Promise<void> {
  await pressButton(page, /^Enter coordinates/);
  await page.getByLabel('Latitude').fill(latitude);
  await page.getByLabel('Longitude').fill(longitude);
  await pressButton(page, 'Use these coordinates');
}

export const SCREEN_STATES: ScreenState[] = [
  {
    name: 'places-browse',
    setup: SETUP_WITH_RECENT_PLACES,
    async navigate(page) {
      await openTab(page, 'Calendar');
      await pressButton(page, /Change place/);
      await waitForText(page, 'Cape Town');
    },
  },
  {
    name: 'places-stale-notice',
    setup: SETUP_WITH_STALE_FIX,
    navigate: (page) => waitForText(page, 'Location isn’t updating'),
  },
  {
    name: 'places-stale-picker',
    setup: SETUP_WITH_STALE_FIX,
    async navigate(page) {
      await pressButton(page, 'Update location');
      await waitForText(page, 'Use my location');
    },
  },
  definePickerState('recent', 'Cape Town'),
  definePickerState('results', 'Dark place', (page) => searchPlaces(page, 'joshua')),
  definePickerState('suggestions', 'Did you mean', (page) => searchPlaces(page, 'melborne')),
  definePickerState('no-results', 'No places found', (page) => searchPlaces(page, 'Zzyzx')),
  defineAssetState('loading', 'Loading places…', { pendingAssetPrefix: SEARCH_INDEX_PREFIX }),
  defineAssetState('load-failed', 'Couldn’t load places', { failingAssetPrefix: SEARCH_INDEX_PREFIX }),
  definePickerState('pasted-pair', '33.87° S', (page) => searchPlaces(page, '-33.87, 151.21')),
  definePickerState('locating', 'Finding your location…', async (page) => {
    await applyScenario(page, { location: { status: 'pending' } });
    await pressButton(page, /^Use my location/);
  }),
  defineFailureState('denied', 'Location access is off', 'denied'),
  defineFailureState('location-off', 'Location is switched off', 'disabled'),
  defineFailureState('timed-out', 'Couldn’t find your location', 'noFix'),
  definePickerState('coordinates-empty', 'Latitude', (page) => pressButton(page, /^Enter coordinates/)),
  definePickerState('coordinates-invalid', 'Latitude must be', (page) => submitCoordinates(page, '91', '.')),
  definePickerState('coordinates-lookup', 'Finding the time zone…', async (page) => {
    // A route that is never answered keeps the request pending.
    await page.route('**/v1/timezone*', () => {});
    await submitCoordinates(page, '-33.87', '151.21');
  }),
  definePickerState('coordinates-offline', 'Time zone estimated', (page) =>
    submitCoordinates(page, '-33.87', '151.21'),
  ),
];
