import { type OwnedPurchase, parsePeriodDays, type StoreProduct } from '@/core/entitlements/storeRecords';

import type { StoreClient, StoreErrorStatus } from './storeClient';
import type { StoreKitModule, StoreKitProduct, StoreKitTransaction } from './storeKitModule';

const STATUS_BY_ERROR_CODE = new Map<string, StoreErrorStatus>([
  ['ERR_USER_CANCELLED', 'cancelled'],
  ['ERR_NETWORK', 'offline'],
  ['ERR_NOT_AVAILABLE_IN_STOREFRONT', 'unavailable'],
  ['ERR_PRODUCT_UNAVAILABLE', 'unavailable'],
  ['ERR_PURCHASE_NOT_ALLOWED', 'unavailable'],
]);

function convertProduct(product: StoreKitProduct): StoreProduct {
  const eligibleOffer = product.isEligibleForIntroOffer ? product.introductoryOffer : undefined;
  return {
    productId: product.productId,
    localizedPrice: product.displayPrice,
    freeTrialDays: eligibleOffer?.isFreeTrial ? parsePeriodDays(eligibleOffer.isoPeriod) : null,
  };
}

/** Keeps a transaction whose `expiresAtMs` has passed: StoreKit lists it during a billing grace period. */
function selectOwnedPurchases(transactions: readonly StoreKitTransaction[]): OwnedPurchase[] {
  return transactions
    .filter(({ isVerified, revokedAtMs }) => isVerified && revokedAtMs === undefined)
    .map(({ productId, isOfferCode, expiresAtMs, willAutoRenew }) => ({
      productId,
      isOfferCode,
      expiresAtMs: expiresAtMs ?? null,
      willRenew: willAutoRenew ?? null,
    }));
}

export function createStoreKitClient(storeKit: StoreKitModule): StoreClient {
  return {
    offerCodeEntry: 'systemSheet',
    statusByErrorCode: STATUS_BY_ERROR_CODE,
    queryProducts: async (productIds) => (await storeKit.queryProducts(productIds)).map(convertProduct),
    queryPurchases: async () => selectOwnedPurchases(await storeKit.queryCurrentEntitlements()),
    async queryFirstInstallTimeMs() {
      const { isVerified, isProduction, originalPurchaseTimeMs } = await storeKit.queryAppTransaction();
      // The sandbox reports a fixed early date, which would give testers and App Review legacy access.
      return isVerified && isProduction ? originalPurchaseTimeMs : null;
    },
    async purchaseProduct(productId) {
      const result = await storeKit.purchaseProduct(productId);
      if (result.status === 'pending') return result;
      return { status: 'completed', purchases: selectOwnedPurchases([result.transaction]) };
    },
    syncPurchases: () => storeKit.syncTransactions(),
    openOfferCodeRedemption: () => storeKit.presentOfferCodeSheet(),
    openSubscriptionManagement: () => storeKit.presentSubscriptionsSheet(),
    subscribeToUpdates(listener) {
      const subscription = storeKit.addListener('onTransactionUpdated', listener);
      return () => subscription.remove();
    },
  };
}
