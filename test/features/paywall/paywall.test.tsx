import { act, fireEvent, screen } from '@testing-library/react-native';

import { SUBSCRIPTION_PRODUCT_IDS } from '@/core/entitlements/products';
import { openTab, pressButton, pressControl, restartApp } from '@test/support/renderApp';

import {
  advanceOfflineDays,
  type BillingChanges,
  openSettings,
  PURCHASE_BUTTON,
  restoreConnection,
  updateStore,
} from './billingSetup';

async function openPaywall(billing?: BillingChanges) {
  const services = await openSettings(billing);
  await pressButton('See plans');
  return services;
}

describe('plans', () => {
  it('shows the store’s prices unchanged, with the yearly trial selected', async () => {
    await openPaywall({ localizedPrices: { yearly: '22,99 €', monthly: '4,49 €' } });

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      'YearlyFirst week free22,99 € / year',
      { exact: false },
    );
    expect(screen.getByText('4,49 € / month')).toBeVisible();
    expect(screen.getByText(/^Free for 7 days, then 22,99 € a year\. Renews automatically/)).toBeVisible();
  });

  it('mentions no trial to an ineligible account', async () => {
    await openPaywall({ isTrialEligible: false });

    expect(screen.getByRole('button', { name: 'Subscribe for $19.99 a year' })).toBeVisible();
    expect(screen.queryByText(/free/i)).toBeNull();
  });

  it('can be closed while the plans load', async () => {
    await openPaywall({ storeStatus: 'unresponsive' });
    expect(screen.getByRole('progressbar', { name: 'Loading plans…' })).toBeVisible();

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  it.each([
    ['offline', 'Can’t reach the store'],
    ['unavailable', 'The store is unavailable'],
    ['failed', 'The store had a problem'],
  ] as const)('shows no plan for store status %s until a retry succeeds', async (storeStatus, title) => {
    const { billing } = await openPaywall({ storeStatus });
    expect(screen.getByText(title)).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();

    billing.updateConfiguration({ storeStatus: 'available' });
    await pressButton('Try again');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  it('loads the plans on reconnect', async () => {
    const services = await openPaywall({ storeStatus: 'offline' });

    await restoreConnection(services);

    expect(screen.getByRole('button', { name: PURCHASE_BUTTON })).toBeVisible();
  });

  it.each(['Terms', 'Privacy'])('keeps the selected plan after a visit to %s', async (name) => {
    await openPaywall();
    await pressControl('radio', /Monthly/);

    await pressButton(name);
    expect(screen.getByRole('heading', { name })).toBeVisible();
    await pressButton('Back');

    expect(screen.getByRole('radio', { name: /Monthly/ })).toBeChecked();
  });
});

describe('purchase', () => {
  it('buys the selected plan and shows the result', async () => {
    const { billing } = await openPaywall();

    await pressControl('radio', /Monthly/);
    await pressButton('Subscribe for $3.99 a month');

    expect(billing.requestedProductIds).toEqual([SUBSCRIPTION_PRODUCT_IDS.monthly]);
    expect(screen.getByRole('heading', { name: 'Premium is active' })).toBeVisible();
  });

  it('starts one purchase for two taps before the next render', async () => {
    const { billing } = await openPaywall();
    const button = screen.getByRole('button', { name: PURCHASE_BUTTON });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(billing.requestedProductIds).toHaveLength(1);
  });

  it('disables the plans and Restore, but not Close, during a purchase', async () => {
    await openPaywall({ purchaseOutcome: 'unresponsive' });

    await pressButton(PURCHASE_BUTTON);

    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
    expect(screen.getByRole('radio', { name: /Monthly/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Close' })).toBeEnabled();
  });

  it.each([
    ['cancelled', 'Purchase canceled'],
    ['failed', 'The purchase didn’t go through'],
    ['offline', 'Can’t reach the store'],
    ['unavailable', 'The store is unavailable'],
  ] as const)('explains the outcome %s and allows another attempt', async (purchaseOutcome, title) => {
    await openPaywall({ purchaseOutcome });

    await pressButton(PURCHASE_BUTTON);

    expect(screen.getByText(title)).toBeVisible();
    expect(screen.getByRole('button', { name: PURCHASE_BUTTON })).toBeEnabled();
  });
});

describe('pending purchase', () => {
  async function startPendingPurchase() {
    const services = await openPaywall({ purchaseOutcome: 'pending' });
    await pressButton(PURCHASE_BUTTON);
    return services;
  }

  it('replaces the plans, also after a restart', async () => {
    await restartApp(await startPendingPurchase());

    await openTab('Settings');
    await pressButton('See details');

    expect(screen.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();
    expect(screen.queryByRole('button', { name: PURCHASE_BUTTON })).toBeNull();
  });

  it('lets a user who was declined return to the plans', async () => {
    await startPendingPurchase();

    await pressButton('Declined? Choose a plan again');

    expect(screen.getByRole('button', { name: PURCHASE_BUTTON })).toBeEnabled();
  });

  it('activates Premium when it is approved after the paywall closed', async () => {
    const services = await startPendingPurchase();
    await pressButton('Keep stargazing');

    await updateStore(services, { entitlementSource: 'subscription' });

    expect(screen.getByText('Premium is active')).toBeVisible();
  });
});

describe('restore', () => {
  it('shows the restored source', async () => {
    await openPaywall({ restorableSource: 'legacyUnlock' });

    await pressButton('Restore');

    expect(screen.getByText('One-time unlock · Never expires')).toBeVisible();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore');

    expect(screen.getByRole('heading', { name: 'Nothing to restore' })).toBeVisible();
  });
});

describe('offline subscriber', () => {
  async function openAfterOfflineDays(dayCount: number) {
    const services = await openSettings({ entitlementSource: 'subscription' });
    await advanceOfflineDays(services, dayCount);
    return services;
  }

  it('keeps Premium on day 5 and is asked to connect', async () => {
    await openAfterOfflineDays(5);

    expect(screen.getByText('Premium is active')).toBeVisible();
    expect(screen.getByText('Connect to the internet within 2 days to keep using Premium.')).toBeVisible();
  });

  it('sees a dismissed reminder again in a later offline period', async () => {
    const services = await openAfterOfflineDays(5);
    await pressButton('Dismiss');
    expect(screen.queryByText(/Connect to the internet/)).toBeNull();

    await restoreConnection(services);
    await advanceOfflineDays(services, 5);

    expect(screen.getByText(/Connect to the internet/)).toBeVisible();
  });

  it('is asked to confirm on day 8, with no plan on offer', async () => {
    await openAfterOfflineDays(8);

    await pressButton('Confirm now');

    expect(screen.getByRole('heading', { name: 'Connect to confirm' })).toBeVisible();
    expect(screen.getByText('Can’t reach the store')).toBeVisible();
    expect(screen.queryByText(/Yearly|plans/)).toBeNull();
  });

  it('sees progress while the check runs', async () => {
    const { billing } = await openAfterOfflineDays(8);
    await pressButton('Confirm now');

    billing.updateConfiguration({ storeStatus: 'unresponsive' });
    await pressButton('Check again');

    expect(screen.getByRole('button', { name: 'Checking with the store…' })).toBeBusy();
  });

  it('is told that Premium has ended if the check finds no purchase', async () => {
    const { billing } = await openAfterOfflineDays(8);
    billing.updateConfiguration({ storeStatus: 'available', entitlementSource: 'none' });

    await pressButton('Confirm now');

    expect(screen.getByRole('heading', { name: 'Premium has ended' })).toBeVisible();
  });
});
