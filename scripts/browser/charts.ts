import type { Page } from 'playwright-core';

import type { SamplePhotoName } from '@dev/standIns/simulatedPhotoPicker';

import { pressButton, waitForText } from './actions';
import { applyScenario } from './openApp';

/** From the Charts tab, starts a chart of one of the sample photos. */
export async function pickSamplePhoto(page: Page, nextPhoto: SamplePhotoName): Promise<void> {
  await applyScenario(page, { nextPhoto });
  await pressButton(page, 'New chart');
}

/** From the Charts tab, starts a chart of `buffer` through the browser's file chooser. */
export async function pickPhotoFile(page: Page, buffer: Buffer): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'New chart')]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export function locateChartPhoto(page: Page) {
  return page.getByRole('img', { name: /^Your photo of/ });
}

export async function waitForSolvedChart(page: Page): Promise<void> {
  await waitForText(page, /^In this photo$/);
  await locateChartPhoto(page).locator('canvas').waitFor();
}

export async function sendPhoto(page: Page): Promise<void> {
  await pressButton(page, 'Send this photo');
  await pressButton(page, 'Agree and send');
}

/** Drags the first row of the list to the left, and keeps the pointer down. */
export async function dragFirstRow(page: Page): Promise<void> {
  const row = page.getByRole('button', { name: /stars matched$/ }).first();
  await row.hover({ position: { x: 250, y: 50 } });
  const { x, y } = await row.evaluate((element) => element.getBoundingClientRect().toJSON());
  await page.mouse.down();
  await page.mouse.move(x + 130, y + 50, { steps: 8 });
}
