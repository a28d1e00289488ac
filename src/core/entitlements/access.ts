import { type BodyId, isPlanet } from '@/core/astronomy/bodies';

import type { EntitlementSource, StoreEntitlement } from './entitlement';
import { createPremiumCache, getCacheStatus, type PremiumCache } from './premiumCache';

const FREE_CHART_COUNT = 1;
const FIRST_SUBSCRIPTION_MAJOR_VERSION = 2;

/** Everything that the access rules read. */
export interface Entitlement {
  /** Null if the last successful check found no purchase, or if no check has succeeded. */
  readonly premiumCache: PremiumCache | null;
  /** The number of charts ever solved, deleted ones included. */
  readonly chartsUsed: number;
  /** The first app version that the user installed, such as "1.9". */
  readonly installedVersion: string;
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

/** Only Aim to a planet is paid. */
export function getAimAccess(entitlement: Entitlement, bodyId: BodyId, nowMs: number): Access {
  return isPlanet(bodyId) ? getFeatureAccess(entitlement, 'planetAim', nowMs) : 'granted';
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
  };
}
