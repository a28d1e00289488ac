import { act } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/core/time/intervals';
import type { FakeBillingConfiguration } from '@dev/billing/fakeBilling';
import { buildStoredEntitlement } from '@dev/billing/storedEntitlement';
import type { FakeServices } from '@test/fakes/fakeServices';
import { createUserServices, launchApp, openTab, type UserSetup } from '@test/support/renderApp';

export const PURCHASE_BUTTON = 'Start my free week';

export type BillingChanges = Partial<FakeBillingConfiguration>;

/** Launches the app for a user who has used the free chart, and opens the tab `tabName`. */
export async function launchOnTab(
  tabName: string,
  billing: BillingChanges = {},
  setup?: UserSetup,
): Promise<FakeServices> {
  const services = createUserServices(setup);
  for (const [key, value] of Object.entries(buildStoredEntitlement(null))) {
    services.storage.values.set(key, value);
  }
  services.billing.updateConfiguration(billing);
  await launchApp(services);
  await openTab(tabName);
  return services;
}

export function openSettings(billing?: BillingChanges, setup?: UserSetup): Promise<FakeServices> {
  return launchOnTab('Settings', billing, setup);
}

/** Changes the store account and notifies the app, as the store does after an approval or a refund. */
export function updateStore({ billing }: FakeServices, changes: BillingChanges): Promise<void> {
  billing.updateConfiguration(changes);
  return act(async () => billing.emitStoreUpdate());
}

export function advanceOfflineDays(
  { billing, clock, network }: FakeServices,
  dayCount: number,
): Promise<void> {
  billing.updateConfiguration({ storeStatus: 'offline' });
  return act(async () => {
    network.setConnectionType('none');
    clock.setTimeMs(clock.getTimeMs() + dayCount * MS_PER_DAY);
  });
}

export function restoreConnection({ billing, network }: FakeServices): Promise<void> {
  billing.updateConfiguration({ storeStatus: 'available' });
  return act(async () => network.setConnectionType('wifi'));
}
