import { parseOfferCode } from '@/core/entitlements/offerCode';
import { SUBSCRIPTION_PRODUCT_IDS } from '@/core/entitlements/products';
import { buildOfferings, inferInstalledVersion, selectPremiumGrant } from '@/core/entitlements/storeRecords';
import type {
  Billing,
  BillingFailure,
  EntitlementResult,
  OfferingsResult,
  PurchaseResult,
  RedeemResult,
  RestoreResult,
  StorePageResult,
} from '@/services/billing';
import type { Services } from '@/services/services';

import type { StoreClient } from './storeClient';

function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

async function queryOfferings(client: StoreClient): Promise<OfferingsResult> {
  const offerings = buildOfferings(await client.queryProducts(Object.values(SUBSCRIPTION_PRODUCT_IDS)));
  return offerings.length > 0 ? { status: 'loaded', offerings } : { status: 'unavailable' };
}

async function purchaseProduct(client: StoreClient, productId: string): Promise<PurchaseResult> {
  // An account that owns Premium is not charged again; Google Play would bill both plans in parallel.
  let premium = selectPremiumGrant(await client.queryPurchases());
  if (!premium) {
    const outcome = await client.purchaseProduct(productId);
    if (outcome.status === 'pending') return outcome;
    premium = selectPremiumGrant(outcome.purchases);
  }
  if (!premium) throw new Error(`The store returned no valid purchase for productId "${productId}"`);
  return { status: 'purchased', entitlement: { premium, installedVersion: null } };
}

/** Implements `Billing` over either store's client. */
export function createClientBilling(
  client: StoreClient,
  { logError, network }: Pick<Services, 'logError' | 'network'>,
): Billing {
  /** Cached until a restore, after a failure too, because StoreKit's query can prompt for sign-in. */
  let installedVersionQuery: Promise<string | null> | null = null;

  /** Converts each rejection to a result. `cancelledResult` is returned if the user dismisses the store's UI. */
  async function callStore<Result>(
    operation: string,
    getResult: () => Promise<Result>,
    cancelledResult: NoInfer<Result> | BillingFailure = { status: 'failed' },
  ): Promise<Result | BillingFailure> {
    try {
      if ((await network.getConnectionType()) === 'none') return { status: 'offline' };
      return await getResult();
    } catch (error) {
      const status = client.statusByErrorCode.get(getErrorCode(error)) ?? 'failed';
      if (status === 'cancelled') return cancelledResult;
      logError(operation, error);
      return { status };
    }
  }

  async function queryInstalledVersion(): Promise<string | null> {
    try {
      return inferInstalledVersion(await client.queryFirstInstallTimeMs());
    } catch (error) {
      logError('Querying the first install time', error);
      return null;
    }
  }

  async function checkEntitlement(): Promise<EntitlementResult> {
    let premium = selectPremiumGrant(await client.queryPurchases());
    if (!premium) {
      // The on-device cache omits a subscription whose renewal it has not received, so an empty result counts only
      // after a request that needs the store's servers.
      const offeringsResult = await queryOfferings(client);
      if (offeringsResult.status !== 'loaded') return offeringsResult;
      premium = selectPremiumGrant(await client.queryPurchases());
    }
    installedVersionQuery ??= queryInstalledVersion();
    return { status: 'checked', entitlement: { premium, installedVersion: await installedVersionQuery } };
  }

  async function restorePurchases(): Promise<RestoreResult> {
    await client.syncPurchases?.();
    installedVersionQuery = null;
    const result = await checkEntitlement();
    if (result.status !== 'checked') return result;
    return { ...result, status: result.entitlement.premium ? 'restored' : 'nothingToRestore' };
  }

  function openStorePage(operation: string, openPage: () => Promise<void>): Promise<StorePageResult> {
    const openedResult: StorePageResult = { status: 'opened' };
    return callStore(operation, () => openPage().then(() => openedResult), openedResult);
  }

  async function redeemOfferCode(typedCode = ''): Promise<RedeemResult> {
    const offerCode = client.offerCodeEntry === 'typedCode' ? parseOfferCode(typedCode) : '';
    if (offerCode === null) return { status: 'invalidCode' };
    return openStorePage('Opening offer code redemption', () => client.openOfferCodeRedemption(offerCode));
  }

  return {
    getOfferings: () => callStore('Querying offerings', () => queryOfferings(client)),
    purchaseProduct: (productId) =>
      callStore(`Purchasing "${productId}"`, () => purchaseProduct(client, productId), {
        status: 'cancelled',
      }),
    restorePurchases: () => callStore('Restoring purchases', restorePurchases, { status: 'cancelled' }),
    getOfferCodeEntry: () => client.offerCodeEntry,
    redeemOfferCode,
    getEntitlement: () => callStore('Checking the entitlement', checkEntitlement),
    openSubscriptionManagement: () =>
      openStorePage('Opening subscription management', client.openSubscriptionManagement),
    subscribeToStoreUpdates: client.subscribeToUpdates,
  };
}
