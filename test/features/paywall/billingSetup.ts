import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { MS_PER_DAY } from '@/core/time/intervals';
import type { FakeBillingConfiguration } from '@dev/billing/fakeBilling';
import type { FakeServices } from '@test/fakes/fakeServices';
import { createUserServices, launchApp, openTab, type UserSetup } from '@test/support/renderApp';

export const PURCHASE_BUTTON = 'Start my free week';

export type BillingChanges = Partial<FakeBillingConfiguration>;

export async function openSettings(billing: BillingChanges = {}, setup?: UserSetup): Promise<FakeServices> {
  const services = createUserServices(setup);
  services.billing.updateConfiguration(billing);
  await launchApp(services);
  await openTab('Settings');
  await waitFor(() =>
    expect(screen.UNSAFE_getAllByType(Image).every(({ props }) => props.source)).toBe(true),
  );
  return services;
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
