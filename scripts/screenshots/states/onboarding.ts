import type { Page } from 'playwright-core';

import { MOAB } from '@dev/samplePlaces';
import { pressButton, waitForText } from '@scripts/browser/actions';
import { FRESH_INSTALL, requestLocationInOnboarding } from '@scripts/browser/onboarding';
import type { ScreenState } from '@scripts/screenshots/screenState';

function waitForBackdrop(page: Page, stepIndex: number): Promise<void> {
  return page.locator('img[src^="data:"]').nth(stepIndex).waitFor();
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'onboarding-welcome', setup: FRESH_INSTALL, navigate: (page) => waitForBackdrop(page, 0) },
  {
    name: 'onboarding-permission',
    setup: FRESH_INSTALL,
    async navigate(page) {
      await pressButton(page, 'Get started');
      await waitForBackdrop(page, 1);
    },
  },
  {
    name: 'onboarding-locating',
    setup: FRESH_INSTALL,
    async navigate(page) {
      await requestLocationInOnboarding(page, { status: 'pending' });
      await waitForBackdrop(page, 1);
    },
  },
  {
    name: 'onboarding-ready',
    setup: FRESH_INSTALL,
    async navigate(page) {
      await requestLocationInOnboarding(page, { status: 'located', observer: MOAB });
      await waitForText(page, 'Your sky is ready');
      await waitForBackdrop(page, 2);
    },
  },
  {
    name: 'onboarding-no-place',
    setup: FRESH_INSTALL,
    async navigate(page) {
      await requestLocationInOnboarding(page, { status: 'denied' });
      await waitForText(page, 'Location access is off');
      await pressButton(page, 'Back');
      await waitForBackdrop(page, 2);
    },
  },
];
