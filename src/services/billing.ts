import type { StoreEntitlement } from '@/core/entitlements/entitlement';
import type { Offering } from '@/core/entitlements/products';

import type { Unsubscribe } from './subscriptions';

/**
 * - `offline`: the store could not be reached.
 * - `unavailable`: this build, device or account cannot use the store.
 * - `failed`: any other store error.
 */
export interface BillingFailure {
  readonly status: 'offline' | 'unavailable' | 'failed';
}

export type OfferingsResult =
  /** `offerings` is non-empty and in `SUBSCRIPTION_PLANS` order. */
  { readonly status: 'loaded'; readonly offerings: readonly Offering[] } | BillingFailure;

export type EntitlementResult =
  { readonly status: 'checked'; readonly entitlement: StoreEntitlement } | BillingFailure;

export type PurchaseResult =
  | { readonly status: 'purchased'; readonly entitlement: StoreEntitlement }
  /** A `pending` purchase awaits approval or payment; its completion arrives as a store update. */
  | { readonly status: 'pending' | 'cancelled' }
  | BillingFailure;

export type RestoreResult =
  | { readonly status: 'restored' | 'nothingToRestore'; readonly entitlement: StoreEntitlement }
  /** The user dismissed the store's sign-in prompt. */
  | { readonly status: 'cancelled' }
  | BillingFailure;

/** `opened` means that the store's own UI took over; any resulting change arrives as a store update. */
export type StorePageResult = { readonly status: 'opened' } | BillingFailure;

/** `invalidCode` means that the typed text is empty or cannot be an offer code. */
export type RedeemResult = StorePageResult | { readonly status: 'invalidCode' };

/** The App Store collects an offer code in a system sheet; Google Play needs the code typed in the app. */
export type OfferCodeEntry = 'systemSheet' | 'typedCode';

/** Store billing. No method rejects: each failure is a status. */
export interface Billing {
  getOfferings(): Promise<OfferingsResult>;
  purchaseProduct(productId: string): Promise<PurchaseResult>;
  /** May prompt for the store account's password, so call it only from a button. */
  restorePurchases(): Promise<RestoreResult>;
  getOfferCodeEntry(): OfferCodeEntry;
  /** `typedCode` is the text as typed. It is ignored when `getOfferCodeEntry()` is `systemSheet`. */
  redeemOfferCode(typedCode?: string): Promise<RedeemResult>;
  getEntitlement(): Promise<EntitlementResult>;
  openSubscriptionManagement(): Promise<StorePageResult>;
  /**
   * Calls `listener` when the purchases may have changed: an approved pending purchase, a redeemed code,
   * a renewal or a refund.
   */
  subscribeToStoreUpdates(listener: () => void): Unsubscribe;
}
