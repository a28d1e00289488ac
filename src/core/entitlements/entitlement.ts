export const PREMIUM_SOURCES = ['subscription', 'offerCode', 'legacyUnlock'] as const;
export const ENTITLEMENT_SOURCES = ['none', 'legacyCalendar', ...PREMIUM_SOURCES] as const;

export type PremiumSource = (typeof PREMIUM_SOURCES)[number];
export type EntitlementSource = (typeof ENTITLEMENT_SOURCES)[number];

/** A purchase that unlocks every paid feature. */
export interface PremiumGrant {
  readonly source: PremiumSource;
  /** End of the paid period, for display only. Null for the legacy unlock and on Google Play. */
  readonly expiresAtMs: number | null;
  /** Null if the store does not report the renewal state. */
  readonly willRenew: boolean | null;
}

/** The result of a successful store check. */
export interface StoreEntitlement {
  /** Null if the store account has no active purchase. */
  readonly premium: PremiumGrant | null;
  /** The first app version that the user installed, or null if the store does not identify it. */
  readonly installedVersion: string | null;
}
