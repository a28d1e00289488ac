import { MS_PER_DAY } from '@/core/time/intervals';

import type { EntitlementSource, StoreEntitlement } from './entitlement';
import { createPremiumCache, getCacheStatus, type PremiumCache } from './premiumCache';

const FREE_CHART_COUNT = 1;
const FIRST_SUBSCRIPTION_MAJOR_VERSION = 2;

/** The App Store cancels an approval request after 24 hours, and neither store reports a declined one. */
const PENDING_PURCHASE_TIMEOUT_MS = MS_PER_DAY;

/** Everything that the access rules read. */
export interface Entitlement {
  /** Null if the last successful check found no purchase, or if no check has succeeded. */
  readonly premiumCache: PremiumCache | null;
  /** The number of charts ever solved, deleted ones included. */
  readonly chartsUsed: number;
  /** The first app version that the user installed, such as "1.9". */
  readonly installedVersion: string;
  /** Stays true after the subscription ends. */
  readonly hasSubscribed: boolean;
  /** When a purchase last ended as pending, or null if none is unresolved. */
  readonly pendingPurchaseAtMs: number | null;
}

export type PaidFeature = 'newChart' | 'fullCalendar' | 'planetAim';

/** `locked` leads to the paywall; `needsConfirmation` leads to "Connect to confirm", never to the paywall. */
export type Access = 'granted' | 'locked' | 'needsConfirmation';

/** Compares the major version numerically. An unparsable `installedVersion` is not legacy. */
function isLegacyInstall({ installedVersion }: Entitlement): boolean {
  return Number.parseInt(installedVersion, 10) < FIRST_SUBSCRIPTION_MAJOR_VERSION;
}

export function getPremiumAccess({ premiumCache }: Entitlement, nowMs: number): Access {
  if (!premiumCache) return 'locked';
  return getCacheStatus(premiumCache, nowMs) === 'expired' ? 'needsConfirmation' : 'granted';
}

export function getFeatureAccess(entitlement: Entitlement, feature: PaidFeature, nowMs: number): Access {
  if (feature === 'newChart' && entitlement.chartsUsed < FREE_CHART_COUNT) return 'granted';
  if (feature === 'fullCalendar' && isLegacyInstall(entitlement)) return 'granted';
  return getPremiumAccess(entitlement, nowMs);
}

/** `nowMs` may precede the purchase, because the clock can be set backwards. */
export function isPurchasePending({ pendingPurchaseAtMs }: Entitlement, nowMs: number): boolean {
  return pendingPurchaseAtMs !== null && Math.abs(nowMs - pendingPurchaseAtMs) < PENDING_PURCHASE_TIMEOUT_MS;
}

/** Returns the last known source, whether or not its cache has expired. */
export function getEntitlementSource(entitlement: Entitlement): EntitlementSource {
  if (entitlement.premiumCache) return entitlement.premiumCache.grant.source;
  return isLegacyInstall(entitlement) ? 'legacyCalendar' : 'none';
}

/** Returns the entitlement after a successful store check at `nowMs`, which grants or revokes Premium. */
export function applyStoreEntitlement(
  entitlement: Entitlement,
  { premium, installedVersion }: StoreEntitlement,
  nowMs: number,
): Entitlement {
  return {
    premiumCache: premium && createPremiumCache(premium, nowMs),
    chartsUsed: entitlement.chartsUsed,
    installedVersion: installedVersion ?? entitlement.installedVersion,
    hasSubscribed: entitlement.hasSubscribed || (premium !== null && premium.source !== 'legacyUnlock'),
    pendingPurchaseAtMs: premium ? null : entitlement.pendingPurchaseAtMs,
  };
}
