import { LEGACY_UNLOCK_PRODUCT_ID, SUBSCRIPTION_PRODUCT_IDS } from '@/core/entitlements/products';
import {
  buildOfferings,
  inferInstalledVersion,
  type OwnedPurchase,
  parsePeriodDays,
  selectPremiumGrant,
  VERSION_2_RELEASE_TIME_MS,
} from '@/core/entitlements/storeRecords';

const SUBSCRIPTION: OwnedPurchase = {
  productId: SUBSCRIPTION_PRODUCT_IDS.monthly,
  isOfferCode: false,
  expiresAtMs: null,
  willRenew: true,
};
const CANCELLED_SUBSCRIPTION = { ...SUBSCRIPTION, willRenew: false };
const LEGACY_UNLOCK = { ...SUBSCRIPTION, productId: LEGACY_UNLOCK_PRODUCT_ID, willRenew: false };

describe('selectPremiumGrant', () => {
  it.each([
    ['a cancelled subscription that is still active', [CANCELLED_SUBSCRIPTION], 'subscription'],
    ['a subscription from a code', [{ ...SUBSCRIPTION, isOfferCode: true }], 'offerCode'],
    ['the legacy unlock', [LEGACY_UNLOCK], 'legacyUnlock'],
    ['the unlock and a renewing subscription', [LEGACY_UNLOCK, SUBSCRIPTION], 'subscription'],
    ['the unlock and a cancelled subscription', [CANCELLED_SUBSCRIPTION, LEGACY_UNLOCK], 'legacyUnlock'],
  ])('selects the source for %s', (_description, purchases, expectedSource) => {
    expect(selectPremiumGrant(purchases)?.source).toBe(expectedSource);
  });

  it('returns null for an unknown product', () => {
    expect(selectPremiumGrant([{ ...SUBSCRIPTION, productId: 'unknown' }])).toBeNull();
  });
});

describe('buildOfferings', () => {
  it('lists yearly before monthly and omits unknown products', () => {
    const productIds = [SUBSCRIPTION_PRODUCT_IDS.monthly, 'unknown', SUBSCRIPTION_PRODUCT_IDS.yearly];
    const products = productIds.map((productId) => ({
      productId,
      localizedPrice: '$1',
      freeTrialDays: null,
    }));

    expect(buildOfferings(products).map(({ plan }) => plan)).toEqual(['yearly', 'monthly']);
  });
});

describe('parsePeriodDays', () => {
  it.each([
    ['P1W', 7],
    ['P7D', 7],
    ['P4W2D', 30],
    ['P1M', 30],
    ['P1Y', 365],
  ])('parses %s as %d days', (isoPeriod, expectedDays) => {
    expect(parsePeriodDays(isoPeriod)).toBe(expectedDays);
  });

  it.each(['', 'P', 'PT5M', '1W'])('rejects "%s"', (isoPeriod) => {
    expect(() => parsePeriodDays(isoPeriod)).toThrow(RangeError);
  });
});

describe('inferInstalledVersion', () => {
  it('returns version 1 for an install before the 2.0 release', () => {
    expect(inferInstalledVersion(VERSION_2_RELEASE_TIME_MS - 1)).toBe('1.0');
  });

  it.each([VERSION_2_RELEASE_TIME_MS, null])('returns null for %p', (firstInstallTimeMs) => {
    expect(inferInstalledVersion(firstInstallTimeMs)).toBeNull();
  });
});
