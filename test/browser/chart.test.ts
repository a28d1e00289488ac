import { readFile } from 'node:fs/promises';

import type { Page } from 'playwright-core';
import sharp from 'sharp';

import { CHART_PHOTOS_PATH } from '@/core/backend/routes';
import { openTab, pressButton, waitForText } from '@scripts/browser/actions';
import {
  dragFirstRow,
  locateChartPhoto,
  pickPhotoFile,
  sendPhoto,
  waitForSolvedChart,
} from '@scripts/browser/charts';
import { openApp } from '@scripts/browser/openApp';
import { addGpsMetadata, CLOUDY_PHOTO, STARRY_PHOTO, STARRY_PHOTO_TITLE } from '@test/support/chartPhotos';
import { setUpPreview } from '@test/support/preview';

/** In the whole sample photo, at the default viewport. */
const VEGA_POINT = { x: 273, y: 116 };
/** Longer than the zoom animation with software rendering. */
const ZOOM_DURATION_MS = 2000;

const getPreview = setUpPreview();
let page: Page;
let errorMessages: readonly string[];

beforeEach(async () => {
  ({ page, errorMessages } = await openApp(getPreview()));
  await openTab(page, 'Charts');
});

afterEach(() => page.close());

it('keeps a chosen photo and its chart across a reload, and shares it', async () => {
  await pickPhotoFile(page, STARRY_PHOTO);
  await waitForSolvedChart(page);

  await page.reload();
  await openTab(page, 'Charts');
  await pressButton(page, new RegExp(`^${STARRY_PHOTO_TITLE}`));
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);

  const [sharedStats, photoStats] = await Promise.all(
    [await readFile(await download.path()), STARRY_PHOTO].map((bytes) => sharp(bytes).stats()),
  );
  expect(sharedStats.channels[2].mean).toBeCloseTo(photoStats.channels[2].mean, -1);
  expect(errorMessages).toEqual([]);
});

it('selects a star that is tapped after a double tap zoomed in beside it', async () => {
  await pickPhotoFile(page, STARRY_PHOTO);
  await waitForSolvedChart(page);

  await locateChartPhoto(page).dblclick({ position: { x: VEGA_POINT.x, y: VEGA_POINT.y - 30 } });
  await page.waitForTimeout(ZOOM_DURATION_MS);
  await locateChartPhoto(page).click({ position: { x: VEGA_POINT.x, y: VEGA_POINT.y + 60 } });

  await waitForText(page, 'Find it in the sky');
  expect(await page.getByRole('heading', { name: 'Vega' }).count()).toBe(1);
});

it('deletes a swiped chart after a confirmation', async () => {
  await pickPhotoFile(page, STARRY_PHOTO);
  await waitForSolvedChart(page);
  await pressButton(page, 'Back');

  await dragFirstRow(page);
  await page.mouse.up();
  await pressButton(page, 'Delete');

  await waitForText(page, 'Name the stars in your photos');
  expect(errorMessages).toEqual([]);
});

it('uploads a photo that had GPS metadata without any metadata', async () => {
  const photo = await addGpsMetadata(CLOUDY_PHOTO);
  await pickPhotoFile(page, photo);

  const [request] = await Promise.all([page.waitForRequest(`**${CHART_PHOTOS_PATH}`), sendPhoto(page)]);

  const body = request.postDataBuffer()!;
  const sentMetadata = await sharp(body.subarray(body.indexOf('ffd8ff', 'hex'))).metadata();
  const { exif, width } = await sharp(photo).metadata();
  expect(exif).toBeDefined();
  expect([sentMetadata.width, sentMetadata.exif, sentMetadata.xmp]).toEqual([width, undefined, undefined]);
});
