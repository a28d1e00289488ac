import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '@test/fakes/fakeServices';
import { openTab, pressButton } from '@test/support/renderApp';

import {
  advanceOfflineDays,
  type BillingChanges,
  openSettings,
  PURCHASE_BUTTON,
  restoreConnection,
  updateStore,
} from './billingSetup';

const MARS_ROW = /^Mars.*Aim/;

async function openCalendar(billing?: BillingChanges): Promise<FakeServices> {
  const services = await openSettings(billing, { settings: { analyticsOn: true } });
  await openTab('Calendar');
  return services;
}

async function requestAim(billing?: BillingChanges): Promise<FakeServices> {
  const services = await openCalendar(billing);
  await pressButton(MARS_ROW);
  return services;
}

/** Each run of the blocked action sends one usage event. */
function countAimStarts({ backend }: FakeServices): number {
  return backend.sendUsageEvent.mock.calls.filter(([event]) => event.feature === 'sky.aim').length;
}

it('runs the action at once for a subscriber', async () => {
  const services = await requestAim({ entitlementSource: 'subscription' });

  expect(countAimStarts(services)).toBe(1);
});

it('opens a paywall that names the requested feature', async () => {
  const services = await requestAim();

  expect(screen.getByRole('heading', { name: 'Find every planet' })).toBeVisible();
  expect(countAimStarts(services)).toBe(0);
});

it.each([PURCHASE_BUTTON, 'Restore'])('closes and runs the action once after "%s"', async (buttonName) => {
  const services = await requestAim({ restorableSource: 'subscription' });

  await pressButton(buttonName);

  expect(screen.getByRole('tab', { name: 'Sky' })).toBeSelected();
  expect(countAimStarts(services)).toBe(1);
});

it('runs the action when a pending purchase is approved', async () => {
  const services = await requestAim({ purchaseOutcome: 'pending' });
  await pressButton(PURCHASE_BUTTON);

  await updateStore(services, { entitlementSource: 'subscription' });

  expect(countAimStarts(services)).toBe(1);
});

it('discards the action when the paywall is closed', async () => {
  const services = await requestAim();
  await pressButton('Close');

  await openTab('Settings');
  await pressButton('See plans');
  await pressButton(PURCHASE_BUTTON);
  await pressButton('Done');

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  expect(countAimStarts(services)).toBe(0);
});

it('defers the action while Terms covers the paywall', async () => {
  const services = await requestAim();
  await pressButton('Terms');
  await updateStore(services, { entitlementSource: 'subscription' });
  expect(countAimStarts(services)).toBe(0);

  await pressButton('Back');

  expect(countAimStarts(services)).toBe(1);
});

it('defers the action while the app is in the background', async () => {
  const services = await requestAim();
  await act(async () => services.lifecycle.setInForeground(false));
  await updateStore(services, { entitlementSource: 'subscription' });
  expect(countAimStarts(services)).toBe(0);

  await act(async () => services.lifecycle.setInForeground(true));

  expect(countAimStarts(services)).toBe(1);
});

it('runs the action on day 7 offline', async () => {
  const services = await openCalendar({ entitlementSource: 'subscription' });
  await advanceOfflineDays(services, 7);

  await pressButton(MARS_ROW);

  expect(countAimStarts(services)).toBe(1);
});

it('asks to connect on day 8 offline, and runs the action on reconnect', async () => {
  const services = await openCalendar({ entitlementSource: 'subscription' });
  await advanceOfflineDays(services, 8);
  await pressButton(MARS_ROW);
  expect(screen.getByRole('heading', { name: 'Connect to confirm' })).toBeVisible();

  await restoreConnection(services);

  expect(countAimStarts(services)).toBe(1);
});
