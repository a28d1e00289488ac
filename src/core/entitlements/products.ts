/** In paywall order. */
export const SUBSCRIPTION_PLANS = ['yearly', 'monthly'] as const;

export type SubscriptionPlan = (typeof SUBSCRIPTION_PLANS)[number];

/** The IDs are the same in App Store Connect and the Play Console. */
export const SUBSCRIPTION_PRODUCT_IDS: Record<SubscriptionPlan, string> = {
  yearly: 'starwend.premium.yearly',
  monthly: 'starwend.premium.monthly',
};

/** The one-time unlock sold before version 2.0. It is restored but never offered. */
export const LEGACY_UNLOCK_PRODUCT_ID = 'starwend.unlock';

/** A subscription as the store offers it to the current account. */
export interface Offering {
  readonly productId: string;
  readonly plan: SubscriptionPlan;
  /** The recurring price as formatted by the store, such as "19,99 €". */
  readonly localizedPrice: string;
  /** Null unless the product has a free trial and the account is eligible for it. */
  readonly freeTrialDays: number | null;
}
