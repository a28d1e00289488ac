import type { Page } from 'playwright-core';

import { TROMSO } from '@dev/samplePlaces';
import { pressButton, scrollToText, waitForText } from '@scripts/browser/actions';
import type { AppSetup } from '@scripts/browser/openApp';
import { pointAtObject, waitForSheet } from '@scripts/browser/sky';

import type { ScreenState } from '../screenState';

const SUMMER_EVENING_UTC = '2027-08-10T04:10:00Z';
const DUBHE = { kind: 'star', id: 54061 } as const;

async function searchSky(page: Page, query: string): Promise<void> {
  await pressButton(page, 'Search the sky');
  await page.getByLabel('Search by name').fill(query);
}

function createSearchState(name: string, query: string, text: string, setup?: AppSetup): ScreenState {
  return {
    name: `sky-search-${name}`,
    setup,
    async navigate(page) {
      await searchSky(page, query);
      await waitForText(page, text);
    },
  };
}

async function startAim(page: Page, query: string): Promise<void> {
  await searchSky(page, query);
  await page.getByText('Tonight for you').waitFor({ state: 'detached' });
  await pressButton(page, `Guide me to ${query}`);
}

function createAimState(name: string, query: string, text: string, setup: AppSetup): ScreenState {
  return {
    name: `sky-aim-${name}`,
    setup: { timeUtc: SUMMER_EVENING_UTC, ...setup },
    async navigate(page) {
      await startAim(page, query);
      await waitForText(page, text);
    },
  };
}

function createTourState(name: string, skippedStepCount: number): ScreenState {
  return {
    name: `sky-tour-${name}`,
    setup: { timeUtc: SUMMER_EVENING_UTC },
    async navigate(page) {
      await searchSky(page, '');
      await pressButton(page, /Big Dipper to Polaris/);
      for (let stepIndex = 0; stepIndex < skippedStepCount; stepIndex++) await pressButton(page, 'Next');
      await pointAtObject(page, DUBHE, SUMMER_EVENING_UTC);
    },
  };
}

export const SCREEN_STATES: ScreenState[] = [
  createSearchState('tonight', '', 'Tonight for you', { timeUtc: SUMMER_EVENING_UTC }),
  {
    name: 'sky-search-star-hops',
    async navigate(page) {
      await searchSky(page, '');
      await scrollToText(page, 'Star-hops');
    },
  },
  createSearchState('midnight-sun', '', 'Tonight for you', {
    ownPlace: TROMSO,
    timeUtc: '2027-06-21T21:00:00Z',
  }),
  createSearchState('results', 'sa', 'Saiph'),
  createSearchState('no-results', 'zzzzzz', 'Nothing by that name'),
  {
    name: 'sky-object-constellation',
    async navigate(page) {
      await searchSky(page, 'scorpion');
      await pressButton(page, /Scorpius.*Up now/);
      await waitForSheet(page);
    },
  },
  createAimState('turn', 'Moon', 'Turn left', {
    settings: { style: 'parchment' },
    scenario: { pose: { altitudeDeg: 24, azimuthDeg: 308 } },
  }),
  createAimState('below-horizon', 'Sirius', 'Below the horizon', {}),
  createAimState('near-sun', 'Regulus', 'Close to the Sun', { timeUtc: '2027-08-10T18:00:00Z' }),
  createAimState('no-sensors', 'Arcturus', 'Drag the sky', { scenario: { pose: 'unavailable' } }),
  {
    name: 'sky-aim-on-target',
    setup: { timeUtc: SUMMER_EVENING_UTC },
    async navigate(page) {
      await startAim(page, 'Moon');
      await pointAtObject(page, { kind: 'body', id: 'moon' }, SUMMER_EVENING_UTC);
      await waitForText(page, 'On target');
    },
  },
  createTourState('step', 3),
  createTourState('complete', 4),
];
