import { LEGACY_UNLOCK_PRODUCT_ID, SUBSCRIPTION_PRODUCT_IDS } from '@/core/entitlements/products';
import { VERSION_2_RELEASE_TIME_MS } from '@/core/entitlements/storeRecords';
import {
  PLAY_PURCHASE_STATES,
  PLAY_RESPONSE_CODES,
  type PlayBillingModule,
  type PlayPurchase,
  type PlayPurchasesUpdate,
} from '@/services/device/billing/playBillingModule';

import { createNativeBilling, createNativeEmitter, createNativeError } from './nativeBilling';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireOptionalNativeModule: jest.fn() }));

const PRODUCT_ID = SUBSCRIPTION_PRODUCT_IDS.yearly;
const RECURRING_PHASE = { formattedPrice: '₹1,650.00', priceAmountMicros: 1_650_000_000, isoPeriod: 'P1Y' };
const FREE_PHASE = { formattedPrice: 'Free', priceAmountMicros: 0, isoPeriod: 'P1W' };
const DISCOUNT_PHASE = { formattedPrice: '₹800.00', priceAmountMicros: 800_000_000, isoPeriod: 'P1Y' };
const BASE_PLAN = { offerToken: 'base', pricingPhases: [RECURRING_PHASE] };
const TRIAL_OFFER = { offerToken: 'trial', pricingPhases: [FREE_PHASE, RECURRING_PHASE] };
const DISCOUNT_OFFER = { offerToken: 'discount', pricingPhases: [DISCOUNT_PHASE, RECURRING_PHASE] };
const PURCHASE: PlayPurchase = {
  productIds: [PRODUCT_ID],
  purchaseToken: 'purchase-token',
  purchaseState: PLAY_PURCHASE_STATES.purchased,
  isAcknowledged: false,
  isAutoRenewing: true,
};
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: PLAY_PURCHASE_STATES.pending };
const GRANT = { source: 'subscription', expiresAtMs: null, willRenew: true };

interface PlayScenario {
  readonly subs?: PlayPurchase[];
  readonly inapp?: PlayPurchase[];
  readonly flowUpdate?: Partial<PlayPurchasesUpdate>;
}

function setUpPlayBilling(scenario: PlayScenario = {}) {
  const updates = createNativeEmitter<PlayPurchasesUpdate>();
  const flowUpdate = { responseCode: PLAY_RESPONSE_CODES.ok, purchases: [PURCHASE], ...scenario.flowUpdate };
  const play: jest.Mocked<PlayBillingModule> = {
    querySubscriptionProducts: jest
      .fn()
      .mockResolvedValue([{ productId: PRODUCT_ID, offers: [BASE_PLAN, TRIAL_OFFER] }]),
    queryPurchases: jest.fn(async (productType) => scenario[productType] ?? []),
    launchBillingFlow: jest.fn().mockImplementation(async () => {
      setTimeout(() => updates.emit(flowUpdate));
      return PLAY_RESPONSE_CODES.ok;
    }),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    getFirstInstallTimeMs: jest.fn().mockResolvedValue(VERSION_2_RELEASE_TIME_MS),
    addListener: jest.fn().mockImplementation(updates.addListener),
  };
  return { play, updates, ...createNativeBilling({ PlayBilling: play }) };
}

describe('getOfferings', () => {
  it('returns the recurring price with the free week', async () => {
    const { billing } = setUpPlayBilling();

    expect(await billing.getOfferings()).toMatchObject({
      offerings: [{ localizedPrice: '₹1,650.00', freeTrialDays: 7 }],
    });
  });

  it('returns no trial when the store omits the trial offer', async () => {
    const { billing, play } = setUpPlayBilling();
    play.querySubscriptionProducts.mockResolvedValue([
      { productId: PRODUCT_ID, offers: [DISCOUNT_OFFER, BASE_PLAN] },
    ]);

    expect(await billing.getOfferings()).toMatchObject({
      offerings: [{ localizedPrice: '₹1,650.00', freeTrialDays: null }],
    });
  });

  it.each([
    ['ERR_PLAY_BILLING_2', 'offline'],
    ['ERR_PLAY_BILLING_12', 'offline'],
    ['ERR_PLAY_BILLING_3', 'unavailable'],
    ['ERR_PLAY_BILLING_-2', 'unavailable'],
    ['ERR_PLAY_BILLING_6', 'failed'],
  ])('maps %s to %s', async (errorCode, status) => {
    const { billing, play } = setUpPlayBilling();
    play.querySubscriptionProducts.mockRejectedValue(createNativeError(errorCode));

    expect(await billing.getOfferings()).toEqual({ status });
  });
});

describe('getEntitlement', () => {
  it('acknowledges a purchase that was made outside the app', async () => {
    const { billing, play } = setUpPlayBilling({ subs: [PURCHASE] });

    await billing.getEntitlement();

    expect(play.acknowledgePurchase.mock.calls).toEqual([['purchase-token']]);
  });

  it('does not acknowledge an acknowledged purchase', async () => {
    const { billing, play } = setUpPlayBilling({ subs: [{ ...PURCHASE, isAcknowledged: true }] });

    await billing.getEntitlement();

    expect(play.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('grants Premium when acknowledgement fails, and retries at the next check', async () => {
    const { billing, play } = setUpPlayBilling({ subs: [PURCHASE] });
    play.acknowledgePurchase.mockRejectedValue(createNativeError('ERR_PLAY_BILLING_12'));

    await billing.getEntitlement();

    expect(await billing.getEntitlement()).toMatchObject({ entitlement: { premium: GRANT } });
    expect(play.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  it('neither grants nor acknowledges a pending purchase', async () => {
    const { billing, play } = setUpPlayBilling({ subs: [PENDING_PURCHASE] });

    expect(await billing.getEntitlement()).toMatchObject({ entitlement: { premium: null } });
    expect(play.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('finds the legacy unlock among one-time products', async () => {
    const { billing } = setUpPlayBilling({
      inapp: [{ ...PURCHASE, productIds: [LEGACY_UNLOCK_PRODUCT_ID] }],
    });

    expect(await billing.getEntitlement()).toMatchObject({
      entitlement: { premium: { source: 'legacyUnlock' } },
    });
  });

  it('infers a legacy version from the first install time', async () => {
    const { billing, play } = setUpPlayBilling();
    play.getFirstInstallTimeMs.mockResolvedValue(VERSION_2_RELEASE_TIME_MS - 1);

    expect(await billing.getEntitlement()).toMatchObject({ entitlement: { installedVersion: '1.0' } });
  });
});

describe('purchaseProduct', () => {
  it('launches the offer that the paywall shows', async () => {
    const { billing, play } = setUpPlayBilling();

    await billing.purchaseProduct(PRODUCT_ID);

    expect(play.launchBillingFlow.mock.calls).toEqual([['trial']]);
  });

  it('grants and acknowledges the purchase', async () => {
    const { billing, play } = setUpPlayBilling();

    expect(await billing.purchaseProduct(PRODUCT_ID)).toMatchObject({
      status: 'purchased',
      entitlement: { premium: GRANT },
    });
    expect(play.acknowledgePurchase).toHaveBeenCalledWith('purchase-token');
  });

  it('does not sell a second plan to a subscriber', async () => {
    const { billing, play } = setUpPlayBilling({ subs: [PURCHASE] });

    expect(await billing.purchaseProduct(SUBSCRIPTION_PRODUCT_IDS.monthly)).toMatchObject({
      status: 'purchased',
    });
    expect(play.launchBillingFlow).not.toHaveBeenCalled();
  });

  it('does not sell a second plan while a payment is pending', async () => {
    const { billing, play } = setUpPlayBilling({ subs: [PENDING_PURCHASE] });

    expect(await billing.purchaseProduct(SUBSCRIPTION_PRODUCT_IDS.monthly)).toEqual({ status: 'pending' });
    expect(play.launchBillingFlow).not.toHaveBeenCalled();
  });

  it('returns pending for a delayed payment', async () => {
    const { billing } = setUpPlayBilling({ flowUpdate: { purchases: [PENDING_PURCHASE] } });

    expect(await billing.purchaseProduct(PRODUCT_ID)).toEqual({ status: 'pending' });
  });

  it('grants a product that the store reports as already owned', async () => {
    const flowUpdate = { responseCode: PLAY_RESPONSE_CODES.itemAlreadyOwned, purchases: [] };
    const { billing, play } = setUpPlayBilling({ subs: [PURCHASE], flowUpdate });
    play.queryPurchases.mockResolvedValueOnce([]);

    expect(await billing.purchaseProduct(PRODUCT_ID)).toMatchObject({ status: 'purchased' });
    expect(play.launchBillingFlow).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['userCanceled', 'cancelled'],
    ['networkError', 'offline'],
    ['itemUnavailable', 'unavailable'],
    ['billingUnavailable', 'failed'],
    ['ok', 'failed'],
  ] as const)('maps a flow that ends with %s and no purchase to %s', async (responseName, status) => {
    const { billing } = setUpPlayBilling({
      flowUpdate: { responseCode: PLAY_RESPONSE_CODES[responseName], purchases: [] },
    });

    expect(await billing.purchaseProduct(PRODUCT_ID)).toEqual({ status });
  });

  it('resolves and removes its listener when the flow does not launch', async () => {
    const { billing, play, updates } = setUpPlayBilling();
    play.launchBillingFlow.mockResolvedValue(PLAY_RESPONSE_CODES.serviceUnavailable);

    expect(await billing.purchaseProduct(PRODUCT_ID)).toEqual({ status: 'offline' });
    expect(updates.countListeners()).toBe(0);
  });
});

describe('redeemOfferCode', () => {
  it('opens Google Play with the normalized code', async () => {
    const { billing, services } = setUpPlayBilling();

    expect(await billing.redeemOfferCode(' stars-2027 ')).toEqual({ status: 'opened' });
    expect(services.links.openUrl).toHaveBeenCalledWith('https://play.google.com/redeem?code=STARS2027');
  });

  it.each([undefined, 'STARS&hl=fr'])('rejects %p without leaving the app', async (typedCode) => {
    const { billing, services } = setUpPlayBilling();

    expect(await billing.redeemOfferCode(typedCode)).toEqual({ status: 'invalidCode' });
    expect(services.links.openUrl).not.toHaveBeenCalled();
  });
});

it('fails to open subscription management when no app handles the URL', async () => {
  const { billing, services } = setUpPlayBilling();
  services.links.openUrl.mockRejectedValue(new Error('No activity found'));

  expect(await billing.openSubscriptionManagement()).toEqual({ status: 'failed' });
});
