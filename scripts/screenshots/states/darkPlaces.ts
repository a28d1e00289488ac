import type { Page } from 'playwright-core';

import { LONDON } from '@dev/samplePlaces';
import { openTab, pressButton, waitForText } from '@scripts/browser/actions';

import type { ScreenState } from '../screenState';

const ASSET_PREFIX = 'data/dark-places';

async function openDarkPlaces(page: Page, expectedText = 'Darkest only'): Promise<void> {
  await openTab(page, 'Calendar');
  await pressButton(page, 'Dark places nearby');
  await waitForText(page, expectedText);
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'dark-places-list', navigate: (page) => openDarkPlaces(page) },
  {
    name: 'dark-places-darkest',
    setup: { ownPlace: LONDON },
    async navigate(page) {
      await openDarkPlaces(page);
      await page.getByRole('radio', { name: 'Darkest only' }).click();
      await waitForText(page, 'Bortle 3');
    },
  },
  {
    name: 'dark-places-options',
    async navigate(page) {
      await openDarkPlaces(page);
      await pressButton(page, /^Canyonlands/);
      await waitForText(page, 'Show Calendar here');
    },
  },
  {
    name: 'dark-places-no-place',
    setup: { ownPlace: null },
    async navigate(page) {
      await openTab(page, 'Settings');
      await pressButton(page, /^Dark Places Nearby/);
      await waitForText(page, 'darkest skies around it');
    },
  },
  {
    name: 'dark-places-loading',
    setup: { scenario: { faults: { pendingAssetPrefix: ASSET_PREFIX } } },
    navigate: (page) => openDarkPlaces(page, 'Finding dark places'),
  },
  {
    name: 'dark-places-error',
    setup: { scenario: { faults: { failingAssetPrefix: ASSET_PREFIX } } },
    navigate: (page) => openDarkPlaces(page, 'Couldn’t load the dark places'),
  },
];
