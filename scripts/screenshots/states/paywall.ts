import type { Page } from 'playwright-core';

import type { FakeBillingConfiguration } from '@dev/billing/fakeBilling';
import { buildStoredSubscription } from '@dev/billing/storedEntitlement';
import { openTab, pressButton, waitForImages, waitForText } from '@scripts/browser/actions';
import { applyScenario } from '@scripts/browser/openApp';

import type { ScreenState } from '../screenState';

const PURCHASE_BUTTON = 'Start my free week';

interface OfferState {
  readonly billing?: Partial<FakeBillingConfiguration>;
  readonly buttonName?: string;
  readonly expectedText: string;
}

function definePurchase(
  purchaseOutcome: FakeBillingConfiguration['purchaseOutcome'],
  expectedText: string,
): OfferState {
  const expiresAtMs = Date.parse('2027-08-13T04:40:00Z');
  return { billing: { purchaseOutcome, expiresAtMs }, buttonName: PURCHASE_BUTTON, expectedText };
}

const OFFER_STATES: Record<string, OfferState> = {
  plans: { expectedText: PURCHASE_BUTTON },
  'no-trial': {
    billing: { isTrialEligible: false, localizedPrices: { yearly: 'Rp 349.000', monthly: 'Rp 69.000' } },
    expectedText: 'Subscribe for',
  },
  loading: { billing: { storeStatus: 'unresponsive' }, expectedText: 'Loading plans' },
  offline: { billing: { storeStatus: 'offline' }, expectedText: 'Can’t reach the store' },
  unavailable: { billing: { storeStatus: 'unavailable' }, expectedText: 'The store is unavailable' },
  purchasing: definePurchase('unresponsive', 'Waiting for the store'),
  pending: definePurchase('pending', 'Waiting for approval'),
  cancelled: definePurchase('cancelled', 'Purchase canceled'),
  failed: definePurchase('failed', 'didn’t go through'),
  success: definePurchase('purchased', 'Done'),
  'nothing-to-restore': { buttonName: 'Restore', expectedText: 'Nothing to restore' },
};

async function openPaywall(page: Page, buttonName: string): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, buttonName);
  await page.getByRole('button', { name: 'Close' }).waitFor();
  await waitForImages(page);
}

function defineConfirmation(
  name: string,
  storeStatus: FakeBillingConfiguration['storeStatus'],
  expectedText: string,
): ScreenState {
  return {
    name: `paywall-${name}`,
    setup: { storedValues: buildStoredSubscription(8), scenario: { billing: { storeStatus: 'offline' } } },
    async navigate(page) {
      await openPaywall(page, 'Confirm now');
      await applyScenario(page, { billing: { storeStatus } });
      await waitForText(page, expectedText);
    },
  };
}

export const SCREEN_STATES: ScreenState[] = [
  ...Object.entries(OFFER_STATES).map(([name, { billing, buttonName, expectedText }]) => ({
    name: `paywall-${name}`,
    setup: { scenario: { billing } },
    async navigate(page: Page) {
      await openPaywall(page, 'See plans');
      if (buttonName) await pressButton(page, buttonName);
      await waitForText(page, expectedText);
    },
  })),
  defineConfirmation('connect-to-confirm', 'offline', 'Can’t reach the store'),
  defineConfirmation('confirming', 'unresponsive', 'Checking with the store'),
  defineConfirmation('lapsed', 'available', PURCHASE_BUTTON),
];
