import type { Billing, BillingFailure } from '@/services/billing';
import type { Services } from '@/services/services';

import { createClientBilling } from './billing/clientBilling';
import { createPlayBillingClient } from './billing/playBillingClient';
import { loadPlayBillingModule } from './billing/playBillingModule';
import { createStoreKitClient } from './billing/storeKitClient';
import { loadStoreKitModule } from './billing/storeKitModule';

async function reportUnavailable(): Promise<BillingFailure> {
  return { status: 'unavailable' };
}

const UNAVAILABLE_BILLING: Billing = {
  getOfferings: reportUnavailable,
  purchaseProduct: reportUnavailable,
  restorePurchases: reportUnavailable,
  getOfferCodeEntry: () => 'systemSheet',
  redeemOfferCode: reportUnavailable,
  getEntitlement: reportUnavailable,
  openSubscriptionManagement: reportUnavailable,
  subscribeToStoreUpdates: () => () => undefined,
};

/** Returns billing over the platform's store. Without the native module, every call reports `unavailable`. */
export function createStoreBilling(services: Pick<Services, 'links' | 'logError' | 'network'>): Billing {
  const storeKit = loadStoreKitModule();
  if (storeKit) return createClientBilling(createStoreKitClient(storeKit), services);
  const playBilling = loadPlayBillingModule();
  if (playBilling) return createClientBilling(createPlayBillingClient(playBilling, services), services);
  return UNAVAILABLE_BILLING;
}
