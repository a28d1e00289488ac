import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { applyStoreEntitlement, type Entitlement } from '@/core/entitlements/access';
import { PREMIUM_SOURCES, type StoreEntitlement } from '@/core/entitlements/entitlement';
import { advancePremiumCache, getCacheStatus } from '@/core/entitlements/premiumCache';
import type {
  BillingFailure,
  EntitlementResult,
  PurchaseResult,
  RedeemResult,
  RestoreResult,
  StorePageResult,
} from '@/services/billing';
import type { Services } from '@/services/services';
import { combineSubscriptions, type Unsubscribe } from '@/services/subscriptions';

import { type Persistence, persistStore, type RecordDefinition } from './persistence';

const premiumGrantSchema = z.object({
  source: z.enum(PREMIUM_SOURCES),
  expiresAtMs: z.number().nullable(),
  willRenew: z.boolean().nullable(),
});

export const ENTITLEMENT_RECORD: RecordDefinition<Entitlement> = {
  key: 'entitlement',
  formatVersion: 1,
  schema: z.object({
    premiumCache: z
      .object({ grant: premiumGrantSchema, ageMs: z.number().nonnegative(), observedAtMs: z.number() })
      .nullable(),
    chartsUsed: z.int().nonnegative(),
    installedVersion: z.string(),
    hasSubscribed: z.boolean().default(false),
    pendingPurchaseAtMs: z.number().nullable().default(null),
  }),
};

type EntitlementServices = Pick<Services, 'billing' | 'clock' | 'deviceInfo' | 'lifecycle' | 'network'>;

/** One runs at a time; starting another returns `busy`. */
type BillingOperation = 'purchase' | 'restore';

export interface EntitlementState extends Entitlement {
  /** The progress or failure of the most recent check; `idle` after a successful one. */
  readonly checkStatus: 'idle' | 'checking' | BillingFailure['status'];
  readonly activeOperation: BillingOperation | null;
  /** The action that the open paywall interrupted. The paywall clears it when it closes. */
  readonly blockedAction: (() => void) | null;
  /** Queries the store. Any status but `checked` keeps the cached entitlement. */
  checkEntitlement(): Promise<EntitlementResult['status']>;
  /** Access is already granted when this resolves with `purchased`. */
  purchaseProduct(productId: string): Promise<PurchaseResult['status'] | 'busy'>;
  /** Clears only the app's record. The store can still complete the purchase. */
  clearPendingPurchase(): void;
  restorePurchases(): Promise<RestoreResult['status'] | 'busy'>;
  redeemOfferCode(typedCode?: string): Promise<RedeemResult['status']>;
  openSubscriptionManagement(): Promise<StorePageResult['status']>;
  /** Call once per solved chart, and never for a failed or cancelled solve. */
  recordSolvedChart(): void;
}

function createEntitlementState(
  { billing, clock, deviceInfo }: EntitlementServices,
  set: StoreApi<EntitlementState>['setState'],
  get: () => EntitlementState,
): EntitlementState {
  // Sequence numbers order the store's responses, so that an older one cannot overwrite a newer one.
  let issuedSequence = 0;
  let appliedSequence = 0;
  let latestCheckSequence = 0;

  function applyEntitlement(entitlement: StoreEntitlement, sequence: number): void {
    if (sequence < appliedSequence) return;
    appliedSequence = sequence;
    set(applyStoreEntitlement(get(), entitlement, clock.getTimeMs()));
  }

  async function checkEntitlement() {
    const sequence = ++issuedSequence;
    latestCheckSequence = sequence;
    set({ checkStatus: 'checking', ...recordClockReading(get(), clock.getTimeMs()) });
    const result = await billing.getEntitlement();
    if (result.status === 'checked') applyEntitlement(result.entitlement, sequence);
    if (sequence === latestCheckSequence) {
      set({ checkStatus: result.status === 'checked' ? 'idle' : result.status });
    }
    return result.status;
  }

  async function purchaseProduct(productId: string) {
    const result = await billing.purchaseProduct(productId);
    // A grant is numbered on arrival: it is newer than any check that started while the store's UI was open.
    if (result.status === 'purchased') applyEntitlement(result.entitlement, ++issuedSequence);
    // An immediate approval can reach a check before the pending result arrives.
    if (result.status === 'pending' && !get().premiumCache) set({ pendingPurchaseAtMs: clock.getTimeMs() });
    // The store can charge the user and still report an error.
    if (result.status === 'failed') void checkEntitlement();
    return result.status;
  }

  async function restorePurchases() {
    const startSequence = ++issuedSequence;
    const result = await billing.restorePurchases();
    if (result.status === 'restored') applyEntitlement(result.entitlement, ++issuedSequence);
    if (result.status === 'nothingToRestore') applyEntitlement(result.entitlement, startSequence);
    return result.status;
  }

  /** On iOS a sheet closes without a resume event, and a cancelled renewal sends no store update. */
  async function checkAfterStorePage<Status extends string>(pageResult: Promise<{ status: Status }>) {
    const { status } = await pageResult;
    if (status === 'opened') void checkEntitlement();
    return status;
  }

  async function runExclusively<Status>(operation: BillingOperation, runOperation: () => Promise<Status>) {
    if (get().activeOperation) return 'busy';
    set({ activeOperation: operation });
    const status = await runOperation();
    set({ activeOperation: null });
    return status;
  }

  return {
    premiumCache: null,
    chartsUsed: 0,
    installedVersion: deviceInfo.details.appVersion,
    hasSubscribed: false,
    pendingPurchaseAtMs: null,
    checkStatus: 'idle',
    activeOperation: null,
    blockedAction: null,
    checkEntitlement,
    purchaseProduct: (productId) => runExclusively('purchase', () => purchaseProduct(productId)),
    clearPendingPurchase: () => set({ pendingPurchaseAtMs: null }),
    restorePurchases: () => runExclusively('restore', restorePurchases),
    redeemOfferCode: (typedCode) => checkAfterStorePage(billing.redeemOfferCode(typedCode)),
    openSubscriptionManagement: () => checkAfterStorePage(billing.openSubscriptionManagement()),
    recordSolvedChart: () => set({ chartsUsed: get().chartsUsed + 1 }),
  };
}

function recordClockReading({ premiumCache }: Entitlement, nowMs: number): Partial<Entitlement> {
  return { premiumCache: premiumCache && advancePremiumCache(premiumCache, nowMs) };
}

/** Restores the cached entitlement without calling the store. `startEntitlementChecks` keeps it current. */
export async function createEntitlementStore(
  persistence: Persistence,
  services: EntitlementServices,
): Promise<StoreApi<EntitlementState>> {
  const store = createStore<EntitlementState>((set, get) => createEntitlementState(services, set, get));
  await persistStore(store, persistence, ENTITLEMENT_RECORD, selectEntitlement);
  // Saves `installedVersion` at the first launch, before an update changes `appVersion`.
  void persistence.writeRecord(ENTITLEMENT_RECORD, selectEntitlement(store.getState()));
  return store;
}

function selectEntitlement(state: Entitlement): Entitlement {
  const { premiumCache, chartsUsed, installedVersion, hasSubscribed, pendingPurchaseAtMs } = state;
  return { premiumCache, chartsUsed, installedVersion, hasSubscribed, pendingPurchaseAtMs };
}

/** Checks now without waiting, and then on resume, on reconnect, on a store update and at days 5 and 7. */
export function startEntitlementChecks(
  store: StoreApi<EntitlementState>,
  { billing, clock, lifecycle, network }: EntitlementServices,
): Unsubscribe {
  const startCheck = () => void store.getState().checkEntitlement();

  startCheck();
  return combineSubscriptions(
    billing.subscribeToStoreUpdates(startCheck),
    network.subscribeToConnectionType((connectionType) => {
      if (connectionType !== 'none') startCheck();
    }),
    lifecycle.subscribeToForeground((isInForeground) => {
      if (isInForeground) startCheck();
      else store.setState((state) => recordClockReading(state, clock.getTimeMs()));
    }),
    clock.subscribeToMinutes(() => {
      const { premiumCache } = store.getState();
      if (!premiumCache) return;
      const recordedStatus = getCacheStatus(premiumCache, premiumCache.observedAtMs);
      if (getCacheStatus(premiumCache, clock.getTimeMs()) !== recordedStatus) startCheck();
    }),
  );
}
