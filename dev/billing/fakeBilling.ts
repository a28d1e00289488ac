import type {
  EntitlementSource,
  PremiumGrant,
  PremiumSource,
  StoreEntitlement,
} from '@/core/entitlements/entitlement';
import { parseOfferCode } from '@/core/entitlements/offerCode';
import {
  type Offering,
  SUBSCRIPTION_PLANS,
  SUBSCRIPTION_PRODUCT_IDS,
  type SubscriptionPlan,
} from '@/core/entitlements/products';
import type {
  Billing,
  BillingFailure,
  OfferCodeEntry,
  PurchaseResult,
  RedeemResult,
  RestoreResult,
} from '@/services/billing';
import { createEmitter } from '@dev/standIns/emitter';

const LEGACY_INSTALLED_VERSION = '1.9';
const FREE_TRIAL_DAYS = 7;

/** JSON-serializable. `unresponsive` makes a call never resolve, for loading states. */
export interface FakeBillingConfiguration {
  /** What the store account owns. `legacyCalendar` is `none` with an `installedVersion` of 1.9. */
  readonly entitlementSource: EntitlementSource;
  readonly installedVersion: string | null;
  /** Reported for `subscription` and `offerCode`, like `willRenew`. */
  readonly expiresAtMs: number | null;
  readonly willRenew: boolean | null;
  readonly isTrialEligible: boolean;
  readonly localizedPrices: Record<SubscriptionPlan, string>;
  /** Applies to every call. */
  readonly storeStatus: 'available' | 'unresponsive' | BillingFailure['status'];
  readonly purchaseOutcome: PurchaseResult['status'] | 'unresponsive';
  /** A purchase that the store reports only after `restorePurchases`. */
  readonly restorableSource: PremiumSource | null;
  readonly offerCodeEntry: OfferCodeEntry;
  readonly isOfferCodeAccepted: boolean;
}

const DEFAULT_FAKE_BILLING_CONFIGURATION: FakeBillingConfiguration = {
  entitlementSource: 'none',
  installedVersion: '2.0.0',
  expiresAtMs: null,
  willRenew: true,
  isTrialEligible: true,
  localizedPrices: { yearly: '$19.99', monthly: '$3.99' },
  storeStatus: 'available',
  purchaseOutcome: 'purchased',
  restorableSource: null,
  offerCodeEntry: 'typedCode',
  isOfferCodeAccepted: true,
};

export interface FakeBilling extends Billing {
  /** The `productId` of each `purchaseProduct` call, in order. */
  readonly requestedProductIds: readonly string[];
  getConfiguration(): FakeBillingConfiguration;
  /** Merges `changes` without notifying the app, which sees them at its next check. */
  updateConfiguration(changes: Partial<FakeBillingConfiguration>): void;
  /** Notifies the app as the store does after an approval, a renewal or a refund. */
  emitStoreUpdate(): void;
}

function buildPremiumGrant(configuration: FakeBillingConfiguration): PremiumGrant | null {
  const { entitlementSource: source, expiresAtMs, willRenew } = configuration;
  if (source === 'none' || source === 'legacyCalendar') return null;
  if (source === 'legacyUnlock') return { source, expiresAtMs: null, willRenew: null };
  return { source, expiresAtMs, willRenew };
}

function buildEntitlement(configuration: FakeBillingConfiguration): StoreEntitlement {
  const isLegacyCalendar = configuration.entitlementSource === 'legacyCalendar';
  return {
    premium: buildPremiumGrant(configuration),
    installedVersion: isLegacyCalendar ? LEGACY_INSTALLED_VERSION : configuration.installedVersion,
  };
}

function buildOfferings({ localizedPrices, isTrialEligible }: FakeBillingConfiguration): Offering[] {
  return SUBSCRIPTION_PLANS.map((plan) => ({
    productId: SUBSCRIPTION_PRODUCT_IDS[plan],
    plan,
    localizedPrice: localizedPrices[plan],
    freeTrialDays: plan === 'yearly' && isTrialEligible ? FREE_TRIAL_DAYS : null,
  }));
}

function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

/** Creates an in-memory store for tests, the developer panel and screenshots. */
export function createFakeBilling(initialConfiguration: Partial<FakeBillingConfiguration> = {}): FakeBilling {
  let configuration = { ...DEFAULT_FAKE_BILLING_CONFIGURATION, ...initialConfiguration };
  const requestedProductIds: string[] = [];
  const storeUpdates = createEmitter();

  function updateConfiguration(changes: Partial<FakeBillingConfiguration>): void {
    configuration = { ...configuration, ...changes };
  }

  function grantPremium(entitlementSource: PremiumSource): void {
    const { installedVersion } = buildEntitlement(configuration);
    updateConfiguration({ entitlementSource, installedVersion });
  }

  async function callStore<const Result>(
    getResult: () => Result | Promise<Result>,
  ): Promise<Result | BillingFailure> {
    const { storeStatus } = configuration;
    if (storeStatus === 'unresponsive') return waitForever();
    return storeStatus === 'available' ? getResult() : { status: storeStatus };
  }

  async function completePurchase(): Promise<PurchaseResult> {
    const { purchaseOutcome } = configuration;
    if (purchaseOutcome === 'unresponsive') return waitForever();
    if (purchaseOutcome !== 'purchased') return { status: purchaseOutcome };
    grantPremium('subscription');
    return { status: 'purchased', entitlement: buildEntitlement(configuration) };
  }

  function completeRestore(): RestoreResult {
    if (configuration.restorableSource) grantPremium(configuration.restorableSource);
    const entitlement = buildEntitlement(configuration);
    return { status: entitlement.premium ? 'restored' : 'nothingToRestore', entitlement };
  }

  function completeRedemption(typedCode: string): RedeemResult {
    if (configuration.offerCodeEntry === 'typedCode' && !parseOfferCode(typedCode)) {
      return { status: 'invalidCode' };
    }
    if (configuration.isOfferCodeAccepted) {
      grantPremium('offerCode');
      storeUpdates.emit();
    }
    return { status: 'opened' };
  }

  return {
    requestedProductIds,
    getConfiguration: () => configuration,
    updateConfiguration,
    emitStoreUpdate: storeUpdates.emit,
    getOfferings: () => callStore(() => ({ status: 'loaded', offerings: buildOfferings(configuration) })),
    purchaseProduct(productId) {
      requestedProductIds.push(productId);
      return callStore(completePurchase);
    },
    restorePurchases: () => callStore(completeRestore),
    getOfferCodeEntry: () => configuration.offerCodeEntry,
    redeemOfferCode: (typedCode = '') => callStore(() => completeRedemption(typedCode)),
    getEntitlement: () =>
      callStore(() => ({ status: 'checked', entitlement: buildEntitlement(configuration) })),
    openSubscriptionManagement: () => callStore(() => ({ status: 'opened' })),
    subscribeToStoreUpdates: storeUpdates.subscribe,
  };
}
