import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '@test/fakes/fakeServices';
import { openTab, pressButton } from '@test/support/renderApp';
import { launchSky, setUpSkyTests } from '@test/support/skyDriver';

import {
  advanceOfflineDays,
  type BillingChanges,
  launchOnTab,
  PURCHASE_BUTTON,
  restoreConnection,
  updateStore,
} from './billingSetup';

setUpSkyTests();

async function requestChart(billing?: BillingChanges): Promise<FakeServices> {
  const services = await launchOnTab('Charts', billing);
  await pressButton('New chart');
  return services;
}

it('opens a paywall that names the requested feature', async () => {
  const services = await requestChart();

  expect(screen.getByRole('heading', { name: 'Chart every photo' })).toBeVisible();
  expect(services.photoPicker.pickPhoto).not.toHaveBeenCalled();
});

it.each([PURCHASE_BUTTON, 'Restore'])('closes and runs the action once after "%s"', async (buttonName) => {
  const services = await requestChart({ restorableSource: 'subscription' });

  await pressButton(buttonName);

  expect(screen.getByRole('tab', { name: 'Charts' })).toBeSelected();
  expect(services.photoPicker.pickPhoto).toHaveBeenCalledTimes(1);
});

it('runs the action when a pending purchase is approved', async () => {
  const services = await requestChart({ purchaseOutcome: 'pending' });
  await pressButton(PURCHASE_BUTTON);

  await updateStore(services, { entitlementSource: 'subscription' });

  expect(services.photoPicker.pickPhoto).toHaveBeenCalledTimes(1);
});

it('discards the action when the paywall is closed', async () => {
  const services = await requestChart();
  await pressButton('Close');

  await openTab('Settings');
  await pressButton('See plans');
  await pressButton(PURCHASE_BUTTON);
  await pressButton('Done');

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  expect(services.photoPicker.pickPhoto).not.toHaveBeenCalled();
});

it('defers the action while Terms covers the paywall', async () => {
  const services = await requestChart();
  await pressButton('Terms');
  await updateStore(services, { entitlementSource: 'subscription' });
  expect(services.photoPicker.pickPhoto).not.toHaveBeenCalled();

  await pressButton('Back');

  expect(services.photoPicker.pickPhoto).toHaveBeenCalledTimes(1);
});

it('defers the action while the app is in the background', async () => {
  const services = await requestChart();
  await act(async () => services.lifecycle.setInForeground(false));
  await updateStore(services, { entitlementSource: 'subscription' });
  expect(services.photoPicker.pickPhoto).not.toHaveBeenCalled();

  await act(async () => services.lifecycle.setInForeground(true));

  expect(services.photoPicker.pickPhoto).toHaveBeenCalledTimes(1);
});

it('runs the action at once for a subscriber on day 7 offline', async () => {
  const services = await launchOnTab('Charts', { entitlementSource: 'subscription' });
  await advanceOfflineDays(services, 7);

  await pressButton('New chart');

  expect(services.photoPicker.pickPhoto).toHaveBeenCalledTimes(1);
});

it('asks to connect on day 8 offline, and runs the action on reconnect', async () => {
  const services = await launchOnTab('Charts', { entitlementSource: 'subscription' });
  await advanceOfflineDays(services, 8);
  await pressButton('New chart');
  expect(screen.getByRole('heading', { name: 'Connect to confirm' })).toBeVisible();

  await restoreConnection(services);

  expect(services.photoPicker.pickPhoto).toHaveBeenCalledTimes(1);
});

it('runs an action requested from a sheet that the paywall unmounts', async () => {
  const sky = await launchSky();
  await sky.searchFor('jupiter');

  await sky.pressButtons(/^Jupiter/, 'Guide me there, Premium', PURCHASE_BUTTON);

  expect(screen.getByRole('button', { name: 'Stop guiding' })).toBeOnTheScreen();
});
