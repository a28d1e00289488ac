import { MS_PER_DAY } from '@/core/time/intervals';

import type { PremiumGrant } from './entitlement';

const CONNECT_REMINDER_AGE_MS = 5 * MS_PER_DAY;
const MAX_CACHE_AGE_MS = 7 * MS_PER_DAY;

/**
 * The grant from the last successful store check. Its age is a sum of forward clock steps rather than a
 * difference from the check time, so setting the clock backwards neither reduces nor pauses it.
 */
export interface PremiumCache {
  readonly grant: PremiumGrant;
  /** Time since the check, as of `observedAtMs`. */
  readonly ageMs: number;
  /** The most recent clock reading. */
  readonly observedAtMs: number;
}

/** `expiring` starts at an age of 5 days and still grants Premium; `expired` starts after 7 days. */
export type CacheStatus = 'fresh' | 'expiring' | 'expired';

/** Creates the cache for a successful check at `nowMs`. Earlier clock readings have no effect on it. */
export function createPremiumCache(grant: PremiumGrant, nowMs: number): PremiumCache {
  return { grant, ageMs: 0, observedAtMs: nowMs };
}

function getCacheAgeMs(cache: PremiumCache, nowMs: number): number {
  return cache.ageMs + Math.max(0, nowMs - cache.observedAtMs);
}

/** Records the clock reading `nowMs`, which may precede the previous reading. */
export function advancePremiumCache(cache: PremiumCache, nowMs: number): PremiumCache {
  return { ...cache, ageMs: getCacheAgeMs(cache, nowMs), observedAtMs: nowMs };
}

/** Ignores `grant.expiresAtMs`: an offline device cannot see a renewal. */
export function getCacheStatus(cache: PremiumCache, nowMs: number): CacheStatus {
  const ageMs = getCacheAgeMs(cache, nowMs);
  if (ageMs > MAX_CACHE_AGE_MS) return 'expired';
  return ageMs >= CONNECT_REMINDER_AGE_MS ? 'expiring' : 'fresh';
}

/** Returns the time until `cache` expires, which is negative once it has. */
export function getCacheTimeToLiveMs(cache: PremiumCache, nowMs: number): number {
  return MAX_CACHE_AGE_MS - getCacheAgeMs(cache, nowMs);
}
