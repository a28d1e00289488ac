import fc from 'fast-check';

import {
  advancePremiumCache,
  createPremiumCache,
  getCacheStatus,
  getCacheTimeToLiveMs,
} from '@/core/entitlements/premiumCache';

import { CHECK_TIME_MS, getDayTimeMs, SUBSCRIPTION_GRANT } from './entitlementFixtures';

const CACHE = createPremiumCache(SUBSCRIPTION_GRANT, CHECK_TIME_MS);

describe('getCacheStatus', () => {
  it.each([
    ['just before day 5', getDayTimeMs(5) - 1, 'fresh'],
    ['on day 5', getDayTimeMs(5), 'expiring'],
    ['on day 7', getDayTimeMs(7), 'expiring'],
    ['just after day 7', getDayTimeMs(7) + 1, 'expired'],
    ['on day 8', getDayTimeMs(8), 'expired'],
  ])('returns the status %s', (_description, nowMs, expectedStatus) => {
    expect(getCacheStatus(CACHE, nowMs)).toBe(expectedStatus);
  });
});

describe('a clock set backwards', () => {
  it('leaves an expired cache expired', () => {
    const cache = advancePremiumCache(CACHE, getDayTimeMs(8));

    expect(getCacheStatus(cache, getDayTimeMs(1))).toBe('expired');
  });

  it('leaves exactly the days that remained', () => {
    const cache = [getDayTimeMs(4), getDayTimeMs(-365)].reduce(advancePremiumCache, CACHE);

    expect(getCacheTimeToLiveMs(cache, getDayTimeMs(-365 + 3))).toBe(0);
  });

  it('keeps a cache that was created while the clock was wrongly ahead', () => {
    const cache = createPremiumCache(SUBSCRIPTION_GRANT, getDayTimeMs(365));

    expect(getCacheStatus(cache, CHECK_TIME_MS)).toBe('fresh');
  });

  it('never increases the time to live, for any sequence of readings', () => {
    const readingArbitrary = fc.integer({ min: getDayTimeMs(-30), max: getDayTimeMs(30) });

    fc.assert(
      fc.property(fc.array(readingArbitrary), readingArbitrary, (readingsMs, nowMs) => {
        const cache = readingsMs.reduce(advancePremiumCache, CACHE);

        expect(getCacheTimeToLiveMs(advancePremiumCache(cache, nowMs), nowMs)).toBeLessThanOrEqual(
          getCacheTimeToLiveMs(cache, cache.observedAtMs),
        );
      }),
    );
  });
});
