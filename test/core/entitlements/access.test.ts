import {
  applyStoreEntitlement,
  type Entitlement,
  getEntitlementSource,
  getFeatureAccess,
  getPremiumAccess,
  isPurchasePending,
} from '@/core/entitlements/access';
import { PREMIUM_SOURCES } from '@/core/entitlements/entitlement';

import {
  CHECK_TIME_MS,
  createPremiumEntitlement,
  FREE_ENTITLEMENT,
  getDayTimeMs,
  SUBSCRIPTION_GRANT,
} from './entitlementFixtures';

const NO_PURCHASE = { premium: null, installedVersion: null };
const PENDING_ENTITLEMENT = { ...FREE_ENTITLEMENT, pendingPurchaseAtMs: CHECK_TIME_MS };

function getAccessByFeature(entitlement: Entitlement, nowMs = CHECK_TIME_MS) {
  return {
    newChart: getFeatureAccess(entitlement, 'newChart', nowMs),
    fullCalendar: getFeatureAccess(entitlement, 'fullCalendar', nowMs),
    planetAim: getFeatureAccess(entitlement, 'planetAim', nowMs),
  };
}

describe('getFeatureAccess', () => {
  it('locks every paid feature for a free user', () => {
    expect(getAccessByFeature(FREE_ENTITLEMENT)).toEqual({
      newChart: 'locked',
      fullCalendar: 'locked',
      planetAim: 'locked',
    });
  });

  it('grants a free user the first chart and nothing else', () => {
    expect(getAccessByFeature({ ...FREE_ENTITLEMENT, chartsUsed: 0 })).toEqual({
      newChart: 'granted',
      fullCalendar: 'locked',
      planetAim: 'locked',
    });
  });

  it('grants a legacy user the Calendar and nothing else', () => {
    expect(getAccessByFeature({ ...FREE_ENTITLEMENT, installedVersion: '1.9' })).toEqual({
      newChart: 'locked',
      fullCalendar: 'granted',
      planetAim: 'locked',
    });
  });

  it.each(PREMIUM_SOURCES)('grants every paid feature for source %s', (source) => {
    expect(getAccessByFeature(createPremiumEntitlement({ source }))).toEqual({
      newChart: 'granted',
      fullCalendar: 'granted',
      planetAim: 'granted',
    });
  });

  it.each(PREMIUM_SOURCES)('needs confirmation of source %s on day 8', (source) => {
    expect(getAccessByFeature(createPremiumEntitlement({ source }), getDayTimeMs(8))).toEqual({
      newChart: 'needsConfirmation',
      fullCalendar: 'needsConfirmation',
      planetAim: 'needsConfirmation',
    });
  });

  it('keeps the free chart and the legacy Calendar after the cache expires', () => {
    const entitlement = { ...createPremiumEntitlement(), chartsUsed: 0, installedVersion: '1.9' };

    expect(getAccessByFeature(entitlement, getDayTimeMs(400))).toEqual({
      newChart: 'granted',
      fullCalendar: 'granted',
      planetAim: 'needsConfirmation',
    });
  });
});

describe('isPurchasePending', () => {
  it.each([
    [-2, false],
    [-0.001, true],
    [0.99, true],
    [1, false],
  ])('%d days after the purchase is %s', (dayCount, expectedResult) => {
    expect(isPurchasePending(PENDING_ENTITLEMENT, getDayTimeMs(dayCount))).toBe(expectedResult);
  });
});

describe('getPremiumAccess', () => {
  it.each([5, 7])('grants Premium on day %d without a check', (dayCount) => {
    expect(getPremiumAccess(createPremiumEntitlement(), getDayTimeMs(dayCount))).toBe('granted');
  });

  it('grants Premium after the paid period ends while offline', () => {
    const entitlement = createPremiumEntitlement({ expiresAtMs: getDayTimeMs(1), willRenew: false });

    expect(getPremiumAccess(entitlement, getDayTimeMs(6))).toBe('granted');
  });
});

describe('getEntitlementSource', () => {
  it.each(['1.9', '1.10.3', '1', '0.9'])('is legacyCalendar for installedVersion %s', (installedVersion) => {
    expect(getEntitlementSource({ ...FREE_ENTITLEMENT, installedVersion })).toBe('legacyCalendar');
  });

  it.each(['2.0', '2', '2.0.0', '10.0', '19.1', '', 'unknown'])(
    'is none for installedVersion "%s"',
    (installedVersion) => {
      expect(getEntitlementSource({ ...FREE_ENTITLEMENT, installedVersion })).toBe('none');
    },
  );
});

describe('applyStoreEntitlement', () => {
  it('revokes a refunded subscription before its period ends', () => {
    const subscribed = createPremiumEntitlement({ expiresAtMs: getDayTimeMs(300) });

    expect(applyStoreEntitlement(subscribed, NO_PURCHASE, getDayTimeMs(1))).toEqual(FREE_ENTITLEMENT);
  });

  it.each([
    ['subscription', true],
    ['offerCode', true],
    ['legacyUnlock', false],
  ] as const)('for source %s sets hasSubscribed to %s', (source, hasSubscribed) => {
    const storeEntitlement = { ...NO_PURCHASE, premium: { ...SUBSCRIPTION_GRANT, source } };

    expect(applyStoreEntitlement(FREE_ENTITLEMENT, storeEntitlement, CHECK_TIME_MS)).toMatchObject({
      hasSubscribed,
    });
  });

  it('clears a pending purchase when it grants Premium', () => {
    const storeEntitlement = { ...NO_PURCHASE, premium: SUBSCRIPTION_GRANT };

    const subscribed = applyStoreEntitlement(PENDING_ENTITLEMENT, storeEntitlement, CHECK_TIME_MS);

    expect(subscribed.pendingPurchaseAtMs).toBeNull();
  });

  it('keeps the legacy Calendar when a subscription lapses', () => {
    const subscribed = { ...createPremiumEntitlement(), installedVersion: '1.9' };

    const lapsed = applyStoreEntitlement(subscribed, NO_PURCHASE, getDayTimeMs(1));

    expect(getEntitlementSource(lapsed)).toBe('legacyCalendar');
  });
});
