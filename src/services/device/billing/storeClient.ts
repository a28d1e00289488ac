import type { OwnedPurchase, StoreProduct } from '@/core/entitlements/storeRecords';
import type { OfferCodeEntry } from '@/services/billing';
import type { Unsubscribe } from '@/services/subscriptions';

export type StoreErrorStatus = 'cancelled' | 'offline' | 'unavailable';

export type StorePurchaseOutcome =
  | { readonly status: 'completed'; readonly purchases: readonly OwnedPurchase[] }
  | { readonly status: 'pending' };

/** One store's calls in a form that both stores share. Methods reject with the native module's errors. */
export interface StoreClient {
  readonly offerCodeEntry: OfferCodeEntry;
  /** Maps an error's `code` to a status. Any other error means `failed`. */
  readonly statusByErrorCode: ReadonlyMap<unknown, StoreErrorStatus>;
  queryProducts(productIds: readonly string[]): Promise<StoreProduct[]>;
  /** Both stores respond from an on-device cache when their servers are unreachable. */
  queryPurchases(): Promise<OwnedPurchase[]>;
  /** Returns when the user first installed the app, or null if the store has no trustworthy record. */
  queryFirstInstallTimeMs(): Promise<number | null>;
  purchaseProduct(productId: string): Promise<StorePurchaseOutcome>;
  /** Forces a refresh of the on-device cache. Absent if the store has no such call. */
  syncPurchases?(): Promise<void>;
  /** `offerCode` is empty when `offerCodeEntry` is `systemSheet`. */
  openOfferCodeRedemption(offerCode: string): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
  subscribeToUpdates(listener: () => void): Unsubscribe;
}
