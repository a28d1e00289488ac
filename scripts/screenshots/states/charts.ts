import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Page } from 'playwright-core';
import sharp from 'sharp';

import { CHART_PHOTOS_PATH } from '@/core/backend/routes';
import { SOLVER_INDEX_ASSET_PATH } from '@/data/solverIndex';
import { openTab, pressButton, scrollToText, waitForImages, waitForText } from '@scripts/browser/actions';
import {
  dragFirstRow,
  locateChartPhoto,
  pickPhotoFile,
  pickSamplePhoto,
  sendPhoto,
  waitForSolvedChart,
} from '@scripts/browser/charts';
import { applyScenario, type AppSetup } from '@scripts/browser/openApp';
import { PROJECT_DIRECTORY } from '@scripts/support/assetFiles';

import type { ScreenState } from '../screenState';

type Step = (page: Page) => Promise<unknown>;

const SUBSCRIBER: AppSetup = { scenario: { billing: { entitlementSource: 'subscription' } } };
const UPLOAD_URL = `**${CHART_PHOTOS_PATH}`;

const createPress =
  (name: string | RegExp): Step =>
  (page) =>
    pressButton(page, name);
const createWait =
  (text: string | RegExp): Step =>
  (page) =>
    waitForText(page, text);

function defineState(name: string, steps: Step[], setup?: AppSetup): ScreenState {
  return {
    name: `charts-${name}`,
    setup,
    async navigate(page) {
      await openTab(page, 'Charts');
      for (const step of steps) await step(page);
    },
  };
}

async function solveSample(page: Page): Promise<void> {
  await pickSamplePhoto(page, 'sample');
  await waitForSolvedChart(page);
}

async function solveSampleWithoutMetadata(page: Page): Promise<void> {
  await pickPhotoFile(
    page,
    await sharp(path.join(PROJECT_DIRECTORY, 'dev/photos/sample.jpg')).png().toBuffer(),
  );
  await waitForSolvedChart(page);
}

async function failCloudyPhoto(page: Page): Promise<void> {
  await pickSamplePhoto(page, 'cloudy');
  await waitForText(page, 'For your next photo');
  await waitForImages(page);
}

async function reloadCharts(page: Page): Promise<void> {
  await page.reload();
  await openTab(page, 'Charts');
}

/** Stops the solver at its first yield of the matching stage, by dropping zero-delay timers from then on. */
function pauseWhenMatching(page: Page): Promise<unknown> {
  return page.evaluate(`{
    const setNativeTimeout = window.setTimeout;
    const isMatching = () => document.querySelector('[aria-label^="Matching"]');
    window.setTimeout = (callback, delayMs) =>
      setNativeTimeout(() => (delayMs === 0 && isMatching()) || callback(), delayMs);
    null;
  }`);
}

function deletePhotoFiles(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const directory = await navigator.storage.getDirectory();
    for (const fileName of await Array.fromAsync(directory.keys())) {
      if (!fileName.includes('thumbnail')) await directory.removeEntry(fileName);
    }
  });
}

function acceptUploads(page: Page): Promise<unknown> {
  return page.route(UPLOAD_URL, (route) => route.fulfill({ status: 201, json: { id: randomUUID() } }));
}

const pickSample: Step = (page) => pickSamplePhoto(page, 'sample');
const goBack = createPress('Back');

export const SCREEN_STATES: ScreenState[] = [
  defineState('empty', [waitForImages]),
  defineState('solving', [pauseWhenMatching, pickSample, createWait('Matching the stars'), waitForImages]),
  defineState('result', [solveSample]),
  defineState('result-zoomed', [solveSample, (page) => locateChartPhoto(page).dblclick()]),
  defineState('result-object', [solveSample, createPress(/^Jupiter/), createWait('Find it in the sky')]),
  defineState('result-constellation', [
    solveSample,
    createPress(/^Cygnus/),
    createWait('Find it in the sky'),
  ]),
  defineState('result-no-planets', [
    solveSampleWithoutMetadata,
    (page) => scrollToText(page, 'Planets and the Moon aren’t marked'),
  ]),
  defineState(
    'list',
    [failCloudyPhoto, goBack, solveSample, goBack, (page) => waitForImages(page, 2)],
    SUBSCRIBER,
  ),
  defineState('list-swipe', [solveSample, goBack, waitForImages, dragFirstRow]),
  defineState('delete', [solveSample, createPress('Delete chart'), createWait('Delete this chart?')]),
  defineState('no-match', [failCloudyPhoto]),
  defineState('consent', [failCloudyPhoto, createPress('Send this photo'), createWait('Agree and send')]),
  defineState('sending', [
    (page) => page.route(UPLOAD_URL, () => {}),
    failCloudyPhoto,
    sendPhoto,
    createWait(/^Sending$/),
  ]),
  defineState('queued', [failCloudyPhoto, sendPhoto, createWait('Queued')], {
    scenario: { connectionType: 'none' },
  }),
  defineState('sent', [acceptUploads, failCloudyPhoto, sendPhoto, createWait(/^Sent$/)]),
  defineState('not-sent', [failCloudyPhoto, deletePhotoFiles, sendPhoto, createWait('Not sent')]),
  defineState('unreadable-photo', [
    (page) => pickPhotoFile(page, Buffer.from('Not a photo')),
    createWait("Couldn't open this photo"),
  ]),
  defineState('disk-full', [
    (page) => applyScenario(page, { faults: { isDiskFull: true } }),
    pickSample,
    createWait('Couldn’t save this photo'),
  ]),
  defineState(
    'interrupted',
    [
      pickSample,
      createWait('Reading your photo'),
      waitForImages,
      reloadCharts,
      createPress(/^Not charted yet/),
      createWait('Try again'),
      waitForImages,
    ],
    { scenario: { faults: { pendingAssetPrefix: SOLVER_INDEX_ASSET_PATH } } },
  ),
  defineState('missing-photo', [
    solveSample,
    deletePhotoFiles,
    reloadCharts,
    createPress(/stars matched$/),
    waitForSolvedChart,
  ]),
  defineState('missing-unsolved-photo', [
    failCloudyPhoto,
    deletePhotoFiles,
    reloadCharts,
    createPress(/Open for tips$/),
    createWait('This photo is missing'),
  ]),
  defineState('unreadable-record', [createWait('Couldn’t read 1 chart'), waitForImages], {
    storedValues: { [`chart/${randomUUID()}`]: '{' },
  }),
];
