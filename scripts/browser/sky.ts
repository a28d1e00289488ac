import type { Page } from 'playwright-core';

import { getObjectPosition } from '@/core/catalog/observation';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { computeMagneticDeclinationDeg } from '@/core/pointing/magneticDeclination';
import { computeSkyState } from '@/core/sky/skyState';
import { formatAzimuth } from '@/core/text/numberText';
import { createBundledData } from '@/data/bundledData';
import { MOAB } from '@dev/samplePlaces';
import { readAssetFile } from '@scripts/support/assetFiles';

import { applyScenario } from './openApp';

/** Waits until the heading readout contains `text`. */
export async function waitForHeading(page: Page, text = '°'): Promise<void> {
  await page.waitForFunction(
    (expected) => document.querySelector<HTMLInputElement>('[aria-label="Facing"]')?.value.includes(expected),
    text,
  );
}

/** Points the phone at where `object` is from Moab at `timeUtc`, and waits for the map to follow. */
export async function pointAtObject(page: Page, object: SkyObjectRef, timeUtc: string): Promise<void> {
  const { catalog, ephemeris, timeMs } = await createBundledData(readAssetFile).loadSkyTables(
    Date.parse(timeUtc),
  );
  const position = getObjectPosition({ catalog, state: computeSkyState(ephemeris, MOAB, timeMs) }, object);
  const azimuthDeg = Math.round(position.azimuthDeg);
  await waitForHeading(page);
  await applyScenario(page, {
    pose: { ...position, azimuthDeg: azimuthDeg - computeMagneticDeclinationDeg(MOAB, timeMs) },
  });
  await waitForHeading(page, ` ${formatAzimuth(azimuthDeg)}`);
}

/** Points at `object` as `pointAtObject` does, and taps the centre of the map. */
export async function tapObject(page: Page, object: SkyObjectRef, timeUtc: string): Promise<void> {
  await pointAtObject(page, object, timeUtc);
  await page.getByRole('img', { name: 'Sky map' }).click();
}

/** Waits until an open sheet has stopped moving. */
export async function waitForSheet(page: Page): Promise<void> {
  const closeButton = await page.getByRole('button', { name: 'Close' }).last().elementHandle();
  await page.waitForFunction(
    (button) => button && button.getBoundingClientRect().bottom < innerHeight,
    closeButton,
  );
  await closeButton?.waitForElementState('stable');
}
