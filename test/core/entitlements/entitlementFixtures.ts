import type { Entitlement } from '@/core/entitlements/access';
import type { PremiumGrant } from '@/core/entitlements/entitlement';
import { createPremiumCache } from '@/core/entitlements/premiumCache';
import { MS_PER_DAY } from '@/core/time/intervals';

export const CHECK_TIME_MS = Date.parse('2027-01-08T21:00:00Z');

export const SUBSCRIPTION_GRANT: PremiumGrant = {
  source: 'subscription',
  expiresAtMs: null,
  willRenew: true,
};

/** A free user who has used the free chart. */
export const FREE_ENTITLEMENT: Entitlement = {
  premiumCache: null,
  chartsUsed: 1,
  installedVersion: '2.0.0',
  hasSubscribed: false,
  pendingPurchaseAtMs: null,
};

/** Returns an entitlement that the store confirmed at `CHECK_TIME_MS`. */
export function createPremiumEntitlement(grantFields: Partial<PremiumGrant> = {}): Entitlement {
  return {
    ...FREE_ENTITLEMENT,
    premiumCache: createPremiumCache({ ...SUBSCRIPTION_GRANT, ...grantFields }, CHECK_TIME_MS),
  };
}

/** Returns the time `dayCount` days after `CHECK_TIME_MS`. */
export function getDayTimeMs(dayCount: number): number {
  return CHECK_TIME_MS + dayCount * MS_PER_DAY;
}
