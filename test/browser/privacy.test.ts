import type { Page } from 'playwright-core';

import { openTab, pressButton, waitForText } from '@scripts/browser/actions';
import { pickSamplePhoto, waitForSolvedChart } from '@scripts/browser/charts';
import { completeOnboarding, FRESH_INSTALL } from '@scripts/browser/onboarding';
import { openApp } from '@scripts/browser/openApp';
import { searchAndPickPlace } from '@scripts/browser/placePicker';
import { setUpPreview } from '@test/support/preview';

const getPreview = setUpPreview();

/** Opens a fresh install, and records each HTTP request that is not for one of the app's own files. */
async function openAppAndRecordRequests(): Promise<{ page: Page; requestUrls: string[] }> {
  const { page } = await openApp(getPreview(), FRESH_INSTALL);
  const requestUrls: string[] = [];
  page.on('request', (request) => {
    const url = request.url();
    if (url.startsWith('http') && !url.startsWith(getPreview().url)) requestUrls.push(url);
  });
  await completeOnboarding(page);
  return { page, requestUrls };
}

async function exerciseSky(page: Page): Promise<void> {
  await pressButton(page, 'Freeze');
  await pressButton(page, 'Search the sky');
  await page.getByLabel('Search by name').fill('vega');
  await pressButton(page, 'Guide me to Vega');
  await pressButton(page, 'Stop guiding');
  await pressButton(page, 'Change time');
  await pressButton(page, 'Next day');
  await pressButton(page, 'Back to now');
  await pressButton(page, 'Search the sky');
  await pressButton(page, /Big Dipper to Polaris/);
}

async function exerciseCalendar(page: Page): Promise<void> {
  await openTab(page, 'Calendar');
  await pressButton(page, 'Unlock the full Calendar');
  await pressButton(page, 'Start my free week');
  await pressButton(page, /^Perseids/);
  await pressButton(page, 'Back');
  await pressButton(page, /Change place/);
  await searchAndPickPlace(page, 'sydney, australia', /Sydney/);
  await pressButton(page, /^Dark places/);
  await pressButton(page, /National Park/);
  await pressButton(page, 'Show Calendar here');
}

async function exerciseCharts(page: Page): Promise<void> {
  await openTab(page, 'Charts');
  await pickSamplePhoto(page, 'sample');
  await waitForSolvedChart(page);
  await pressButton(page, 'Back');
  await pickSamplePhoto(page, 'cloudy');
  await pressButton(page, 'Send this photo');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
}

async function exerciseSettings(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, /^Reminders/);
  await page.getByRole('switch', { name: /^Full moons/ }).click();
  await waitForText(page, /^Scheduled/);
  await pressButton(page, 'Back');
  await pressButton(page, /^Widgets/);
  await waitForText(page, 'Medium');
}

it('makes no request in any feature with a device location and statistics off', async () => {
  const { page, requestUrls } = await openAppAndRecordRequests();

  for (const exerciseTab of [exerciseSky, exerciseCalendar, exerciseCharts, exerciseSettings]) {
    await exerciseTab(page);
  }

  expect(requestUrls).toEqual([]);
});

it('posts a usage event once statistics are on', async () => {
  const { page, requestUrls } = await openAppAndRecordRequests();
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: /^Send usage statistics/ }).click();

  await Promise.all([page.waitForRequest(/\/v1\//), openTab(page, 'Calendar')]);

  expect(requestUrls).toEqual([expect.stringMatching(/\/v1\/events$/)]);
});
