import type { Page } from 'playwright-core';

import { MOAB } from '@dev/samplePlaces';
import type { SimulatedLocationResult } from '@dev/standIns/simulatedLocation';

import { pressButton } from './actions';
import { applyScenario, type AppSetup } from './openApp';

export const FRESH_INSTALL: AppSetup = { ownPlace: null, settings: { hasCompletedOnboarding: false } };

/** Goes from the first step of onboarding to the location request, which gets `location` as its result. */
export async function requestLocationInOnboarding(
  page: Page,
  location: SimulatedLocationResult,
): Promise<void> {
  await pressButton(page, 'Get started');
  await applyScenario(page, { location });
  await pressButton(page, 'Continue');
}

/** Takes an app opened with `FRESH_INSTALL` to the Sky tab, with location allowed in Moab. */
export async function completeOnboarding(page: Page): Promise<void> {
  await requestLocationInOnboarding(page, { status: 'located', observer: MOAB });
  await pressButton(page, 'Start stargazing');
}
