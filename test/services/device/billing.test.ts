import { SUBSCRIPTION_PRODUCT_IDS } from '@/core/entitlements/products';
import { createStoreBilling } from '@/services/device/billing';
import { createFakeServices } from '@test/fakes/fakeServices';

it('reports every call as unavailable when the native module is absent', async () => {
  const billing = createStoreBilling(createFakeServices());

  const results = await Promise.all([
    billing.getOfferings(),
    billing.purchaseProduct(SUBSCRIPTION_PRODUCT_IDS.yearly),
    billing.restorePurchases(),
    billing.redeemOfferCode('STARS2027'),
    billing.getEntitlement(),
    billing.openSubscriptionManagement(),
  ]);

  expect(results).toEqual(Array(6).fill({ status: 'unavailable' }));
});
