import type { Page } from 'playwright-core';

import { SKY_STYLE_IDS, STAR_SHAPES } from '@/core/sky/appearance';
import type { FakeBillingConfiguration } from '@dev/billing/fakeBilling';
import { buildStoredSubscription } from '@dev/billing/storedEntitlement';
import { openTab, pressButton, scrollToText, waitForImages, waitForText } from '@scripts/browser/actions';
import type { AppSetup } from '@scripts/browser/openApp';

import type { ScreenState } from '../screenState';

const EXPIRY_TIME_MS = Date.parse('2028-03-14T18:00:00Z');

function defineState(name: string, setup: AppSetup, navigate?: (page: Page) => Promise<void>): ScreenState {
  return {
    name: `settings-${name}`,
    setup,
    async navigate(page) {
      await openTab(page, 'Settings');
      await waitForImages(page, SKY_STYLE_IDS.length + STAR_SHAPES.length);
      await navigate?.(page);
    },
  };
}

function configureBilling(billing: Partial<FakeBillingConfiguration>): AppSetup {
  return { scenario: { billing: { expiresAtMs: EXPIRY_TIME_MS, ...billing } } };
}

function configureOfflineSubscriber(ageDays: number): AppSetup {
  return { ...configureBilling({ storeStatus: 'offline' }), storedValues: buildStoredSubscription(ageDays) };
}

async function pressAndWaitForText(page: Page, name: string | RegExp, expectedText: string): Promise<void> {
  await pressButton(page, name);
  await waitForText(page, expectedText);
}

async function redeemCode(page: Page, typedCode: string, expectedText: string): Promise<void> {
  await pressButton(page, 'Redeem offer code');
  await page.getByRole('textbox', { name: 'Offer code' }).fill(typedCode);
  await pressButton(page, 'Redeem');
  await waitForText(page, expectedText);
}

export const SCREEN_STATES: ScreenState[] = [
  defineState('free', {}),
  defineState('scrolled', {}, (page) => scrollToText(page, /^Version/)),
  defineState('subscription', configureBilling({ entitlementSource: 'subscription' })),
  defineState('legacy-calendar', configureBilling({ entitlementSource: 'legacyCalendar' })),
  defineState('legacy-unlock', configureBilling({ entitlementSource: 'legacyUnlock' })),
  defineState('purchase-pending', configureBilling({ purchaseOutcome: 'pending' }), async (page) => {
    await pressButton(page, 'See plans');
    await pressButton(page, 'Start my free week');
    await pressAndWaitForText(page, 'Keep stargazing', 'See details');
  }),
  defineState('connect-reminder', configureOfflineSubscriber(5)),
  defineState('connect-to-confirm', configureOfflineSubscriber(8)),
  defineState('restored', configureBilling({ restorableSource: 'subscription' }), (page) =>
    pressAndWaitForText(page, 'Restore purchases', 'Premium restored'),
  ),
  defineState('store-offline', configureBilling({ storeStatus: 'offline' }), (page) =>
    pressAndWaitForText(page, 'Restore purchases', 'Can’t reach the store'),
  ),
  defineState('offer-code-invalid', {}, (page) => redeemCode(page, 'STARS?', 'doesn’t look like a code')),
  defineState('offer-code-redeemed', {}, (page) => redeemCode(page, 'STARS2027', 'Premium is unlocked')),
  defineState('privacy', {}, (page) => pressAndWaitForText(page, 'Privacy', 'Location and motion')),
  defineState('terms', {}, (page) => pressAndWaitForText(page, 'Terms', 'Free and Premium')),
  defineState('credits', {}, (page) => pressAndWaitForText(page, 'Credits', 'd3-celestial')),
  defineState('credits-software', {}, async (page) => {
    await pressButton(page, 'Credits');
    await scrollToText(page, /^ExifReader/);
  }),
  defineState('credits-notice', {}, async (page) => {
    await pressButton(page, 'Credits');
    await pressAndWaitForText(page, /^d3-celestial/, 'All rights reserved');
  }),
];
