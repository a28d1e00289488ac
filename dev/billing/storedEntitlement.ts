import type { PremiumCache } from '@/core/entitlements/premiumCache';
import { MS_PER_DAY } from '@/core/time/intervals';
import { ENTITLEMENT_RECORD } from '@/state/entitlementStore';
import { serializeRecord } from '@/state/persistence';

/** Returns the storage of a user who has used the free chart. */
export function buildStoredEntitlement(premiumCache: PremiumCache | null): Record<string, string> {
  const entitlement = {
    premiumCache,
    chartsUsed: 1,
    installedVersion: '2.0.0',
    hasSubscribed: premiumCache !== null,
    pendingPurchaseAtMs: null,
  };
  return { [ENTITLEMENT_RECORD.key]: serializeRecord(ENTITLEMENT_RECORD, entitlement) };
}

/** Returns the storage of a subscriber whose last successful store check was `ageDays` before the launch. */
export function buildStoredSubscription(ageDays: number): Record<string, string> {
  return buildStoredEntitlement({
    grant: { source: 'subscription', expiresAtMs: null, willRenew: true },
    ageMs: ageDays * MS_PER_DAY,
    // A reading later than any launch time adds no age.
    observedAtMs: Number.MAX_SAFE_INTEGER,
  });
}
