import { requireOptionalNativeModule } from 'expo';

/** Values of `BillingClient.BillingResponseCode`. */
export const PLAY_RESPONSE_CODES = {
  featureNotSupported: -2,
  ok: 0,
  userCanceled: 1,
  serviceUnavailable: 2,
  billingUnavailable: 3,
  itemUnavailable: 4,
  itemAlreadyOwned: 7,
  networkError: 12,
} as const;

/** Values of `Purchase.PurchaseState`. */
export const PLAY_PURCHASE_STATES = { purchased: 1, pending: 2 } as const;

interface PlayPricingPhase {
  readonly formattedPrice: string;
  readonly priceAmountMicros: number;
  readonly isoPeriod: string;
}

export interface PlayOffer {
  readonly offerToken: string;
  /** In chronological order. The last phase is the base plan's recurring price. */
  readonly pricingPhases: readonly PlayPricingPhase[];
}

export interface PlayProduct {
  readonly productId: string;
  /** The base plan, and each offer for which the account is eligible. */
  readonly offers: readonly PlayOffer[];
}

export interface PlayPurchase {
  readonly productIds: readonly string[];
  readonly purchaseToken: string;
  readonly purchaseState: number;
  readonly isAcknowledged: boolean;
  readonly isAutoRenewing: boolean;
}

export interface PlayPurchasesUpdate {
  readonly responseCode: number;
  readonly purchases: readonly PlayPurchase[];
}

/** Implemented in modules/store-billing/android. A rejection's `code` is that of `formatPlayErrorCode`. */
export interface PlayBillingModule {
  querySubscriptionProducts(productIds: readonly string[]): Promise<PlayProduct[]>;
  queryPurchases(productType: 'subs' | 'inapp'): Promise<PlayPurchase[]>;
  /** Resolves with the response code of the launch. The outcome arrives in `onPurchasesUpdated`. */
  launchBillingFlow(offerToken: string): Promise<number>;
  acknowledgePurchase(purchaseToken: string): Promise<void>;
  getFirstInstallTimeMs(): Promise<number>;
  addListener(
    eventName: 'onPurchasesUpdated',
    listener: (update: PlayPurchasesUpdate) => void,
  ): { remove(): void };
}

export function formatPlayErrorCode(responseCode: number): string {
  return `ERR_PLAY_BILLING_${responseCode}`;
}

/** Returns null outside an Android build, as in Expo Go. */
export function loadPlayBillingModule(): PlayBillingModule | null {
  return requireOptionalNativeModule<PlayBillingModule>('PlayBilling');
}
