import { type OwnedPurchase, parsePeriodDays, type StoreProduct } from '@/core/entitlements/storeRecords';
import type { Services } from '@/services/services';

import {
  formatPlayErrorCode,
  PLAY_PURCHASE_STATES,
  PLAY_RESPONSE_CODES,
  type PlayBillingModule,
  type PlayOffer,
  type PlayProduct,
  type PlayPurchase,
  type PlayPurchasesUpdate,
} from './playBillingModule';
import type { StoreClient, StoreErrorStatus, StorePurchaseOutcome } from './storeClient';

const REDEEM_URL = 'https://play.google.com/redeem';
const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

const STATUS_BY_ERROR_CODE = new Map<string, StoreErrorStatus>([
  [formatPlayErrorCode(PLAY_RESPONSE_CODES.userCanceled), 'cancelled'],
  [formatPlayErrorCode(PLAY_RESPONSE_CODES.serviceUnavailable), 'offline'],
  [formatPlayErrorCode(PLAY_RESPONSE_CODES.networkError), 'offline'],
  [formatPlayErrorCode(PLAY_RESPONSE_CODES.billingUnavailable), 'unavailable'],
  [formatPlayErrorCode(PLAY_RESPONSE_CODES.featureNotSupported), 'unavailable'],
  [formatPlayErrorCode(PLAY_RESPONSE_CODES.itemUnavailable), 'unavailable'],
]);

function createPlayError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { code: formatPlayErrorCode(responseCode) });
}

function isFreeTrial({ pricingPhases }: PlayOffer): boolean {
  return pricingPhases.length === 2 && pricingPhases[0].priceAmountMicros === 0;
}

/** Returns the free trial or else the base plan, the two offers whose terms the paywall can state. */
function selectOffer({ offers }: PlayProduct): PlayOffer | undefined {
  return offers.find(isFreeTrial) ?? offers.find(({ pricingPhases }) => pricingPhases.length === 1);
}

function convertProducts(products: readonly PlayProduct[]): StoreProduct[] {
  return products.flatMap((product) => {
    const offer = selectOffer(product);
    if (!offer) return [];
    const { pricingPhases } = offer;
    return {
      productId: product.productId,
      localizedPrice: pricingPhases[pricingPhases.length - 1].formattedPrice,
      freeTrialDays: isFreeTrial(offer) ? parsePeriodDays(pricingPhases[0].isoPeriod) : null,
    };
  });
}

function convertPurchase({ productIds, isAutoRenewing }: PlayPurchase): OwnedPurchase[] {
  return productIds.map((productId) => ({
    productId,
    isOfferCode: false,
    expiresAtMs: null,
    willRenew: isAutoRenewing,
  }));
}

function isPending({ purchaseState }: PlayPurchase): boolean {
  return purchaseState === PLAY_PURCHASE_STATES.pending;
}

/** Shows Google Play's purchase sheet and resolves with the outcome for `productId`. */
async function runBillingFlow(play: PlayBillingModule, productId: string): Promise<PlayPurchasesUpdate> {
  const [offer] = (await play.querySubscriptionProducts([productId])).map(selectOffer);
  if (!offer) {
    throw createPlayError(PLAY_RESPONSE_CODES.itemUnavailable, `productId "${productId}" has no offer`);
  }

  let subscription: { remove(): void } | undefined;
  const flowUpdate = new Promise<PlayPurchasesUpdate>((resolve) => {
    subscription = play.addListener('onPurchasesUpdated', (update) => {
      const includesProduct = update.purchases.some(({ productIds }) => productIds.includes(productId));
      if (includesProduct || update.purchases.length === 0) resolve(update);
    });
  });
  try {
    const responseCode = await play.launchBillingFlow(offer.offerToken);
    return responseCode === PLAY_RESPONSE_CODES.ok ? await flowUpdate : { responseCode, purchases: [] };
  } finally {
    subscription?.remove();
  }
}

export function createPlayBillingClient(
  play: PlayBillingModule,
  { links, logError }: Pick<Services, 'links' | 'logError'>,
): StoreClient {
  async function queryAllPurchases(): Promise<PlayPurchase[]> {
    return (await Promise.all([play.queryPurchases('subs'), play.queryPurchases('inapp')])).flat();
  }

  /**
   * Returns the paid purchases and acknowledges them, since Google Play refunds a purchase that stays
   * unacknowledged for three days. The next query retries a failed acknowledgement.
   */
  function acceptPurchases(purchases: readonly PlayPurchase[]): OwnedPurchase[] {
    const paidPurchases = purchases.filter(
      ({ purchaseState }) => purchaseState === PLAY_PURCHASE_STATES.purchased,
    );
    for (const { purchaseToken, isAcknowledged } of paidPurchases) {
      if (isAcknowledged) continue;
      play
        .acknowledgePurchase(purchaseToken)
        .catch((error: unknown) => logError('Acknowledging a purchase', error));
    }
    return paidPurchases.flatMap(convertPurchase);
  }

  function completePurchase(purchases: readonly PlayPurchase[]): StorePurchaseOutcome {
    const ownedPurchases = acceptPurchases(purchases);
    if (ownedPurchases.length === 0 && purchases.some(isPending)) return { status: 'pending' };
    return { status: 'completed', purchases: ownedPurchases };
  }

  async function purchaseProduct(productId: string): Promise<StorePurchaseOutcome> {
    // Google Play would sell the other plan too, and bill both once the pending payment completes.
    if ((await play.queryPurchases('subs')).some(isPending)) return { status: 'pending' };

    const { responseCode, purchases } = await runBillingFlow(play, productId);
    if (responseCode === PLAY_RESPONSE_CODES.ok) return completePurchase(purchases);
    if (responseCode === PLAY_RESPONSE_CODES.itemAlreadyOwned) {
      return completePurchase(await queryAllPurchases());
    }

    const message = `The billing flow for productId "${productId}" ended with responseCode ${responseCode}`;
    // The product query has just succeeded, so here this code means a declined payment, not a missing store.
    if (responseCode === PLAY_RESPONSE_CODES.billingUnavailable) throw new Error(message);
    throw createPlayError(responseCode, message);
  }

  return {
    offerCodeEntry: 'typedCode',
    statusByErrorCode: STATUS_BY_ERROR_CODE,
    queryProducts: async (productIds) => convertProducts(await play.querySubscriptionProducts(productIds)),
    queryPurchases: async () => acceptPurchases(await queryAllPurchases()),
    queryFirstInstallTimeMs: () => play.getFirstInstallTimeMs(),
    purchaseProduct,
    openOfferCodeRedemption: (offerCode) =>
      links.openUrl(`${REDEEM_URL}?code=${encodeURIComponent(offerCode)}`),
    openSubscriptionManagement: () => links.openUrl(SUBSCRIPTIONS_URL),
    subscribeToUpdates(listener) {
      const subscription = play.addListener('onPurchasesUpdated', () => listener());
      return () => subscription.remove();
    },
  };
}
