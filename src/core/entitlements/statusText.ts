import { MS_PER_DAY, MS_PER_HOUR } from '@/core/time/intervals';

import { type Entitlement, getEntitlementSource, isPurchasePending } from './access';
import type { PremiumGrant, PremiumSource } from './entitlement';
import { getCacheStatus, getCacheTimeToLiveMs } from './premiumCache';

export interface PremiumStatusText {
  readonly title: string;
  readonly detail: string;
  /** The label of the button that opens the Paywall route, or null while Premium is granted. */
  readonly actionLabel: string | null;
}

export const CONNECT_TO_CONFIRM_TEXT: PremiumStatusText = {
  title: 'Connect to confirm',
  detail: 'We haven’t reached the store for over a week. Go online for a moment to confirm your Premium.',
  actionLabel: 'Confirm now',
};

export const PENDING_PURCHASE_TEXT: PremiumStatusText = {
  title: 'Waiting for approval',
  detail: 'Premium unlocks by itself as soon as the store has the approval or payment.',
  actionLabel: 'See details',
};

const FREE_TEXT: PremiumStatusText = {
  title: 'Starwend Premium',
  detail: 'Every chart, every night',
  actionLabel: 'See plans',
};

const LEGACY_CALENDAR_TEXT: PremiumStatusText = {
  title: 'Full Calendar included',
  detail: 'Yours to keep as an early user. Premium adds unlimited charts and Aim to planets.',
  actionLabel: 'See plans',
};

const SOURCE_NAMES: Record<PremiumSource, string> = {
  subscription: 'Subscription',
  offerCode: 'Offer code',
  legacyUnlock: 'One-time unlock',
};

function describeRenewal(
  grant: PremiumGrant,
  nowMs: number,
  formatDate: (timeMs: number) => string,
): string | null {
  const { source, expiresAtMs, willRenew } = grant;
  if (source === 'legacyUnlock') return 'Never expires';
  if (expiresAtMs === null) {
    if (willRenew === null) return null;
    return willRenew ? 'Renews automatically' : 'Won’t renew';
  }
  // The period has ended but access continues: the device is offline, or the store is retrying the payment.
  if (expiresAtMs <= nowMs) return willRenew === false ? 'Won’t renew' : 'Renewal not confirmed yet';
  if (willRenew === null) return `Active until ${formatDate(expiresAtMs)}`;
  return `${willRenew ? 'Renews' : 'Ends'} ${formatDate(expiresAtMs)}`;
}

/** Returns the Settings text for `entitlement`. `formatDate` should include the year. */
export function describePremiumStatus(
  entitlement: Entitlement,
  nowMs: number,
  formatDate: (timeMs: number) => string,
): PremiumStatusText {
  if (isPurchasePending(entitlement, nowMs)) return PENDING_PURCHASE_TEXT;

  const { premiumCache } = entitlement;
  if (!premiumCache) {
    return getEntitlementSource(entitlement) === 'legacyCalendar' ? LEGACY_CALENDAR_TEXT : FREE_TEXT;
  }
  if (getCacheStatus(premiumCache, nowMs) === 'expired') return CONNECT_TO_CONFIRM_TEXT;

  const sourceName = SOURCE_NAMES[premiumCache.grant.source];
  const renewal = describeRenewal(premiumCache.grant, nowMs, formatDate);
  return {
    title: 'Premium is active',
    detail: renewal ? `${sourceName} · ${renewal}` : sourceName,
    actionLabel: null,
  };
}

/** Rounds down, so that the text never promises more time than remains. */
function describeDeadline(remainingMs: number): string {
  const dayCount = Math.floor(remainingMs / MS_PER_DAY);
  if (dayCount > 1) return `within ${dayCount} days`;
  const hourCount = Math.floor(remainingMs / MS_PER_HOUR);
  return hourCount > 1 ? `within ${hourCount} hours` : 'now';
}

/** Returns the request to connect, from day 5 to day 7 without a successful check, and otherwise null. */
export function describeConnectReminder({ premiumCache }: Entitlement, nowMs: number): string | null {
  if (!premiumCache || getCacheStatus(premiumCache, nowMs) !== 'expiring') return null;
  const deadline = describeDeadline(getCacheTimeToLiveMs(premiumCache, nowMs));
  return `Connect to the internet ${deadline} to keep using Premium.`;
}
