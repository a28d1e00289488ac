import { requireOptionalNativeModule } from 'expo';

export interface StoreKitProduct {
  readonly productId: string;
  readonly displayPrice: string;
  /** Describes the subscription group, so it can be true for a product without an introductory offer. */
  readonly isEligibleForIntroOffer?: boolean;
  readonly introductoryOffer?: { readonly isFreeTrial: boolean; readonly isoPeriod: string };
}

export interface StoreKitTransaction {
  readonly productId: string;
  readonly isVerified: boolean;
  readonly isOfferCode: boolean;
  readonly expiresAtMs?: number;
  readonly revokedAtMs?: number;
  readonly willAutoRenew?: boolean;
}

interface StoreKitAppTransaction {
  readonly isVerified: boolean;
  readonly isProduction: boolean;
  readonly originalPurchaseTimeMs: number;
}

type StoreKitPurchaseResult =
  { readonly status: 'success'; readonly transaction: StoreKitTransaction } | { readonly status: 'pending' };

/** Implemented in modules/store-billing/ios. A rejection's `code` comes from `getErrorCode` there. */
export interface StoreKitModule {
  queryProducts(productIds: readonly string[]): Promise<StoreKitProduct[]>;
  queryCurrentEntitlements(): Promise<StoreKitTransaction[]>;
  queryAppTransaction(): Promise<StoreKitAppTransaction>;
  purchaseProduct(productId: string): Promise<StoreKitPurchaseResult>;
  syncTransactions(): Promise<void>;
  presentOfferCodeSheet(): Promise<void>;
  presentSubscriptionsSheet(): Promise<void>;
  addListener(eventName: 'onTransactionUpdated', listener: () => void): { remove(): void };
}

/** Returns null outside an iOS build, as in Expo Go. */
export function loadStoreKitModule(): StoreKitModule | null {
  return requireOptionalNativeModule<StoreKitModule>('StoreKitBilling');
}
