import type { Page } from 'playwright-core';

import { getEventUrl } from '@/core/links/deepLinks';
import type { Place } from '@/core/places/place';
import { createPlace, LONDON, MOAB, SYDNEY, TROMSO } from '@dev/samplePlaces';
import type { Scenario } from '@dev/scenario';
import { openTab, pressButton, scrollToText, waitForText } from '@scripts/browser/actions';
import { applyScenario, type AppSetup } from '@scripts/browser/openApp';
import { searchAndPickPlace } from '@scripts/browser/placePicker';

import type { ScreenState } from '../screenState';

const PREMIUM: Scenario = { billing: { entitlementSource: 'subscription' } };
const NORTH_POLE = createPlace({
  label: '90.00° N, 0.00° E',
  latitudeDeg: 90,
  longitudeDeg: 0,
  timeZone: 'Etc/GMT',
  isTimeZoneEstimated: true,
  bortle: 1,
});

/** Waits for `text` and for the picture in each of the screen's image views. */
async function waitForContent(page: Page, text: string | RegExp): Promise<void> {
  await waitForText(page, text);
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[data-expoimage]')]
      .filter((view) => view.checkVisibility())
      .every((view) => view.querySelector('img[src^="data:"]')),
  );
}

function defineTabState(name: string, setup: AppSetup, text = 'Moon and Planets'): ScreenState {
  return {
    name: `calendar-${name}`,
    setup,
    async navigate(page) {
      await openTab(page, 'Calendar');
      await waitForContent(page, text);
    },
  };
}

function defineScrolledState(name: string, setup: AppSetup, topText: string | RegExp): ScreenState {
  return {
    name: `calendar-${name}`,
    setup,
    async navigate(page) {
      await openTab(page, 'Calendar');
      await scrollToText(page, 'Moon and Planets');
      await scrollToText(page, topText);
      await waitForContent(page, topText);
    },
  };
}

function defineEventState(name: string, eventId: string, ownPlace: Place, text = 'Show in sky'): ScreenState {
  return {
    name: `calendar-event-${name}`,
    setup: { ownPlace, timeUtc: '2027-01-08T21:00:00Z', launchUrl: getEventUrl(eventId) },
    navigate: (page) => waitForContent(page, text),
  };
}

export const SCREEN_STATES: ScreenState[] = [
  defineTabState('tonight', {}),
  defineTabState('london-january', { ownPlace: LONDON, timeUtc: '2027-01-23T19:30:00Z', locale: 'en-GB' }),
  defineTabState('eclipse-tonight', { ownPlace: LONDON, timeUtc: '2027-02-20T19:00:00Z', locale: 'en-GB' }),
  defineTabState('sydney-july', { ownPlace: SYDNEY, timeUtc: '2027-07-09T05:00:00Z' }),
  defineTabState('tromso-june', { ownPlace: TROMSO, timeUtc: '2027-06-15T21:00:00Z', locale: 'en-GB' }),
  defineTabState('tromso-december', { ownPlace: TROMSO, timeUtc: '2027-12-22T15:00:00Z', locale: 'en-GB' }),
  defineTabState('pole-estimated-zone', { ownPlace: NORTH_POLE, timeUtc: '2027-12-05T15:00:00Z' }),
  defineScrolledState(
    'month',
    { ownPlace: LONDON, timeUtc: '2027-07-25T21:00:00Z', scenario: PREMIUM },
    /Night of/,
  ),
  defineScrolledState(
    'month-planets',
    { ownPlace: LONDON, timeUtc: '2027-02-03T21:00:00Z', scenario: PREMIUM },
    /Night of/,
  ),
  defineScrolledState(
    'sparse',
    { ownPlace: TROMSO, timeUtc: '2027-06-15T21:00:00Z', scenario: PREMIUM },
    /Night of/,
  ),
  defineScrolledState('locked', {}, 'Next 30 days'),
  {
    name: 'calendar-connect-to-confirm',
    setup: { scenario: PREMIUM },
    async navigate(page) {
      await openTab(page, 'Calendar');
      await scrollToText(page, 'Moon and Planets');
      await waitForText(page, 'Perseids peak');
      await applyScenario(page, { billing: { storeStatus: 'offline' } });
      await applyScenario(page, { timeMs: Date.parse('2027-08-15T04:40:00Z') });
      await scrollToText(page, 'Next 30 days');
      await waitForContent(page, 'Connect to confirm');
    },
  },
  {
    name: 'calendar-browsed-dark-place',
    async navigate(page) {
      await openTab(page, 'Calendar');
      await pressButton(page, 'Dark places nearby');
      await pressButton(page, /^Canyonlands/);
      await pressButton(page, 'Show Calendar here');
      await waitForContent(page, 'Back to my location');
    },
  },
  {
    name: 'calendar-browsed-time-zone',
    async navigate(page) {
      await openTab(page, 'Calendar');
      await pressButton(page, /Change place/);
      await searchAndPickPlace(page, 'sydney', /Sydney/);
      await waitForContent(page, 'Shown in Sydney time');
    },
  },
  defineTabState('status-no-place', { ownPlace: null }, 'when it gets dark'),
  defineTabState(
    'status-loading',
    { scenario: { faults: { pendingAssetPrefix: 'data/ephemeris' } } },
    'Working out',
  ),
  defineTabState(
    'status-error',
    { scenario: { faults: { failingAssetPrefix: 'data/ephemeris' } } },
    'sky data',
  ),
  defineTabState('status-unsupported-date', { timeUtc: '2150-01-01T00:00:00Z' }, 'phone’s date'),
  defineEventState('meteor-shower', 'meteorShower-PER-2027-08-13', MOAB),
  defineEventState('solar-eclipse', 'eclipse-sun-2027-08-02', LONDON),
  defineEventState('lunar-eclipse', 'eclipse-moon-2028-12-31', LONDON),
  defineEventState('opposition', 'opposition-mars-2027-02-19', MOAB),
  defineEventState('conjunction', 'conjunction-jupiter-2027-01-23', LONDON),
  defineEventState('occultation', 'conjunction-jupiter-2027-03-19', SYDNEY),
  defineEventState('full-moon', 'fullMoon-2027-01-22', LONDON),
  defineEventState('new-moon', 'newMoon-2027-07-04', MOAB),
  defineEventState('passed', 'meteorShower-GEM-2026-12-14', LONDON),
  defineEventState('not-visible', 'meteorShower-PER-2027-08-13', SYDNEY, 'Not visible from here'),
  defineEventState('unknown', 'comet', LONDON, 'Couldn’t find this event'),
];
