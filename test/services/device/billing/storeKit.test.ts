import { SUBSCRIPTION_PRODUCT_IDS } from '@/core/entitlements/products';
import { VERSION_2_RELEASE_TIME_MS } from '@/core/entitlements/storeRecords';
import type {
  StoreKitModule,
  StoreKitProduct,
  StoreKitTransaction,
} from '@/services/device/billing/storeKitModule';

import { createNativeBilling, createNativeEmitter, createNativeError } from './nativeBilling';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireOptionalNativeModule: jest.fn() }));

const PRODUCT_ID = SUBSCRIPTION_PRODUCT_IDS.yearly;
const EXPIRES_AT_MS = Date.parse('2028-01-08T21:00:00Z');
const PRODUCT: StoreKitProduct = {
  productId: PRODUCT_ID,
  displayPrice: '£19.99',
  isEligibleForIntroOffer: true,
  introductoryOffer: { isFreeTrial: true, isoPeriod: 'P1W' },
};
const TRANSACTION: StoreKitTransaction = {
  productId: PRODUCT_ID,
  isVerified: true,
  isOfferCode: false,
  expiresAtMs: EXPIRES_AT_MS,
  willAutoRenew: true,
};
const GRANT = { source: 'subscription', expiresAtMs: EXPIRES_AT_MS, willRenew: true };
const APP_TRANSACTION = {
  isVerified: true,
  isProduction: true,
  originalPurchaseTimeMs: VERSION_2_RELEASE_TIME_MS,
};
const LEGACY_APP_TRANSACTION = { ...APP_TRANSACTION, originalPurchaseTimeMs: VERSION_2_RELEASE_TIME_MS - 1 };

function setUpStoreKit(currentEntitlements: StoreKitTransaction[] = []) {
  const updates = createNativeEmitter();
  const storeKit: jest.Mocked<StoreKitModule> = {
    queryProducts: jest.fn().mockResolvedValue([PRODUCT]),
    queryCurrentEntitlements: jest.fn().mockResolvedValue(currentEntitlements),
    queryAppTransaction: jest.fn().mockResolvedValue(APP_TRANSACTION),
    purchaseProduct: jest.fn().mockResolvedValue({ status: 'success', transaction: TRANSACTION }),
    syncTransactions: jest.fn().mockResolvedValue(undefined),
    presentOfferCodeSheet: jest.fn().mockResolvedValue(undefined),
    presentSubscriptionsSheet: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn().mockImplementation(updates.addListener),
  };
  return { storeKit, updates, ...createNativeBilling({ StoreKitBilling: storeKit }) };
}

it('reports every call as unavailable when the native module is absent', async () => {
  const { billing } = createNativeBilling({});

  const results = await Promise.all([
    billing.getOfferings(),
    billing.purchaseProduct(PRODUCT_ID),
    billing.restorePurchases(),
    billing.redeemOfferCode('STARS2027'),
    billing.getEntitlement(),
    billing.openSubscriptionManagement(),
  ]);

  expect(results).toEqual(Array(6).fill({ status: 'unavailable' }));
});

describe('getOfferings', () => {
  it('returns the localized price and the free week', async () => {
    const { billing } = setUpStoreKit();

    expect(await billing.getOfferings()).toEqual({
      status: 'loaded',
      offerings: [{ productId: PRODUCT_ID, plan: 'yearly', localizedPrice: '£19.99', freeTrialDays: 7 }],
    });
  });

  it.each<[string, Partial<StoreKitProduct>]>([
    ['an ineligible account', { isEligibleForIntroOffer: false }],
    ['an eligible account without an offer', { introductoryOffer: undefined }],
    ['a paid introductory offer', { introductoryOffer: { isFreeTrial: false, isoPeriod: 'P1M' } }],
  ])('returns no trial for %s', async (_description, productFields) => {
    const { billing, storeKit } = setUpStoreKit();
    storeKit.queryProducts.mockResolvedValue([{ ...PRODUCT, ...productFields }]);

    expect(await billing.getOfferings()).toMatchObject({ offerings: [{ freeTrialDays: null }] });
  });

  it('is unavailable when the store has no products', async () => {
    const { billing, storeKit } = setUpStoreKit();
    storeKit.queryProducts.mockResolvedValue([]);

    expect(await billing.getOfferings()).toEqual({ status: 'unavailable' });
  });
});

describe('getEntitlement', () => {
  it('returns the subscription with its renewal', async () => {
    const { billing } = setUpStoreKit([TRANSACTION]);

    expect(await billing.getEntitlement()).toEqual({
      status: 'checked',
      entitlement: { premium: GRANT, installedVersion: null },
    });
  });

  it('grants a subscription in its billing grace period', async () => {
    const { billing } = setUpStoreKit([{ ...TRANSACTION, expiresAtMs: 1 }]);

    expect(await billing.getEntitlement()).toMatchObject({
      entitlement: { premium: { source: 'subscription' } },
    });
  });

  it.each([{ isVerified: false }, { revokedAtMs: 1 }])(
    'grants nothing for a transaction with %j',
    async (fields) => {
      const { billing } = setUpStoreKit([{ ...TRANSACTION, ...fields }]);

      expect(await billing.getEntitlement()).toMatchObject({ entitlement: { premium: null } });
    },
  );

  it('does not count the on-device cache as a check without a connection', async () => {
    const { billing, services } = setUpStoreKit([TRANSACTION]);
    services.network.setConnectionType('none');

    expect(await billing.getEntitlement()).toEqual({ status: 'offline' });
  });

  it('does not revoke on an empty on-device cache when the store is unreachable', async () => {
    const { billing, storeKit } = setUpStoreKit();
    storeKit.queryProducts.mockRejectedValue(createNativeError('ERR_NETWORK'));

    expect(await billing.getEntitlement()).toEqual({ status: 'offline' });
  });

  it('grants a renewal that reaches the on-device cache during the check', async () => {
    const { billing, storeKit } = setUpStoreKit([TRANSACTION]);
    storeKit.queryCurrentEntitlements.mockResolvedValueOnce([]);

    expect(await billing.getEntitlement()).toMatchObject({ entitlement: { premium: GRANT } });
  });

  it.each([
    ['a production install', {}, '1.0'],
    ['the sandbox', { isProduction: false }, null],
    ['an unverified record', { isVerified: false }, null],
  ])(
    'infers installedVersion from the early purchase date of %s',
    async (_description, fields, installedVersion) => {
      const { billing, storeKit } = setUpStoreKit();
      storeKit.queryAppTransaction.mockResolvedValue({ ...LEGACY_APP_TRANSACTION, ...fields });

      expect(await billing.getEntitlement()).toMatchObject({ entitlement: { installedVersion } });
    },
  );

  it('succeeds without repeating a failed app transaction query', async () => {
    const { billing, storeKit } = setUpStoreKit([TRANSACTION]);
    storeKit.queryAppTransaction.mockRejectedValue(createNativeError('ERR_USER_CANCELLED'));

    await billing.getEntitlement();

    expect(await billing.getEntitlement()).toMatchObject({ entitlement: { premium: GRANT } });
    expect(storeKit.queryAppTransaction).toHaveBeenCalledTimes(1);
  });
});

describe('purchaseProduct', () => {
  it('grants from the transaction before currentEntitlements lists it', async () => {
    const { billing } = setUpStoreKit();

    expect(await billing.purchaseProduct(PRODUCT_ID)).toMatchObject({
      status: 'purchased',
      entitlement: { premium: GRANT },
    });
  });

  it('returns pending while approval is outstanding', async () => {
    const { billing, storeKit } = setUpStoreKit();
    storeKit.purchaseProduct.mockResolvedValue({ status: 'pending' });

    expect(await billing.purchaseProduct(PRODUCT_ID)).toEqual({ status: 'pending' });
  });

  it('fails and logs an unverified transaction', async () => {
    const { billing, services, storeKit } = setUpStoreKit();
    storeKit.purchaseProduct.mockResolvedValue({
      status: 'success',
      transaction: { ...TRANSACTION, isVerified: false },
    });

    expect(await billing.purchaseProduct(PRODUCT_ID)).toEqual({ status: 'failed' });
    expect(services.logError).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['ERR_USER_CANCELLED', 'cancelled'],
    ['ERR_NETWORK', 'offline'],
    ['ERR_PURCHASE_NOT_ALLOWED', 'unavailable'],
    ['ERR_STOREKIT', 'failed'],
  ])('maps %s to %s', async (errorCode, status) => {
    const { billing, storeKit } = setUpStoreKit();
    storeKit.purchaseProduct.mockRejectedValue(createNativeError(errorCode));

    expect(await billing.purchaseProduct(PRODUCT_ID)).toEqual({ status });
  });
});

describe('restorePurchases', () => {
  it('returns the purchase that the sync finds', async () => {
    const { billing, storeKit } = setUpStoreKit();
    storeKit.syncTransactions.mockImplementation(async () => {
      storeKit.queryCurrentEntitlements.mockResolvedValue([TRANSACTION]);
    });

    expect(await billing.restorePurchases()).toMatchObject({
      status: 'restored',
      entitlement: { premium: GRANT },
    });
  });

  it('retries a failed app transaction query', async () => {
    const { billing, storeKit } = setUpStoreKit();
    storeKit.queryAppTransaction
      .mockRejectedValueOnce(createNativeError('ERR_NETWORK'))
      .mockResolvedValue(LEGACY_APP_TRANSACTION);
    await billing.getEntitlement();

    expect(await billing.restorePurchases()).toEqual({
      status: 'nothingToRestore',
      entitlement: { premium: null, installedVersion: '1.0' },
    });
  });

  it('is cancelled when the user dismisses the sign-in prompt', async () => {
    const { billing, storeKit } = setUpStoreKit();
    storeKit.syncTransactions.mockRejectedValue(createNativeError('ERR_USER_CANCELLED'));

    expect(await billing.restorePurchases()).toEqual({ status: 'cancelled' });
  });
});

it('redeems an offer code in the system sheet', async () => {
  const { billing, storeKit } = setUpStoreKit();

  expect(await billing.redeemOfferCode()).toEqual({ status: 'opened' });
  expect(storeKit.presentOfferCodeSheet).toHaveBeenCalledTimes(1);
});

it('manages the subscription in the system sheet', async () => {
  const { billing, storeKit } = setUpStoreKit();

  expect(await billing.openSubscriptionManagement()).toEqual({ status: 'opened' });
  expect(storeKit.presentSubscriptionsSheet).toHaveBeenCalledTimes(1);
});

it('forwards transaction updates until the listener unsubscribes', () => {
  const { billing, updates } = setUpStoreKit();
  const listener = jest.fn();

  const unsubscribe = billing.subscribeToStoreUpdates(listener);
  updates.emit();
  unsubscribe();
  updates.emit();

  expect(listener).toHaveBeenCalledTimes(1);
});
