import type { PremiumGrant } from './entitlement';
import {
  LEGACY_UNLOCK_PRODUCT_ID,
  type Offering,
  SUBSCRIPTION_PLANS,
  SUBSCRIPTION_PRODUCT_IDS,
} from './products';

/** The time at which version 2.0 went on sale. An earlier first install was of version 1. */
export const VERSION_2_RELEASE_TIME_MS = Date.parse('2027-01-01T00:00:00Z');

const LEGACY_VERSION = '1.0';

const DAYS_PER_PERIOD_UNIT: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

export type StoreProduct = Omit<Offering, 'plan'>;

/** A purchase that the store reports as paid and active. */
export interface OwnedPurchase extends Omit<PremiumGrant, 'source'> {
  readonly productId: string;
  readonly isOfferCode: boolean;
}

/** Returns the length of an ISO 8601 period such as "P1W" or "P4W2D", counting 30 days per month. */
export function parsePeriodDays(isoPeriod: string): number {
  if (!/^P(\d+[DWMY])+$/.test(isoPeriod)) {
    throw new RangeError(`isoPeriod must be an ISO 8601 period of whole days, received "${isoPeriod}"`);
  }
  const components = [...isoPeriod.matchAll(/(\d+)([DWMY])/g)];
  return components.reduce(
    (dayCount, [, count, unit]) => dayCount + Number(count) * DAYS_PER_PERIOD_UNIT[unit],
    0,
  );
}

/** Returns the subscriptions among `products`, in paywall order. */
export function buildOfferings(products: readonly StoreProduct[]): Offering[] {
  return SUBSCRIPTION_PLANS.flatMap((plan) => {
    const product = products.find(({ productId }) => productId === SUBSCRIPTION_PRODUCT_IDS[plan]);
    return product ? [{ ...product, plan }] : [];
  });
}

/**
 * Returns the grant that `purchases` give, or null if none unlocks Premium. A renewing subscription takes
 * precedence, so that Settings shows a recurring charge even to an owner of the legacy unlock.
 */
export function selectPremiumGrant(purchases: readonly OwnedPurchase[]): PremiumGrant | null {
  const subscriptionIds = Object.values(SUBSCRIPTION_PRODUCT_IDS);
  const subscriptions = purchases.filter(({ productId }) => subscriptionIds.includes(productId));
  const renewingSubscription = subscriptions.find(({ willRenew }) => willRenew !== false);
  if (renewingSubscription) return buildSubscriptionGrant(renewingSubscription);
  if (purchases.some(({ productId }) => productId === LEGACY_UNLOCK_PRODUCT_ID)) {
    return { source: 'legacyUnlock', expiresAtMs: null, willRenew: null };
  }
  return subscriptions.length > 0 ? buildSubscriptionGrant(subscriptions[0]) : null;
}

function buildSubscriptionGrant({ isOfferCode, expiresAtMs, willRenew }: OwnedPurchase): PremiumGrant {
  return { source: isOfferCode ? 'offerCode' : 'subscription', expiresAtMs, willRenew };
}

/**
 * Returns "1.0" for a first install before version 2.0, otherwise null: a later time identifies no version,
 * because Android resets it when the app is reinstalled.
 */
export function inferInstalledVersion(firstInstallTimeMs: number | null): string | null {
  return firstInstallTimeMs !== null && firstInstallTimeMs < VERSION_2_RELEASE_TIME_MS
    ? LEGACY_VERSION
    : null;
}
