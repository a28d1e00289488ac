import type { Entitlement } from '@/core/entitlements/access';
import type { PremiumGrant } from '@/core/entitlements/entitlement';
import { describeConnectReminder, describePremiumStatus } from '@/core/entitlements/statusText';

import {
  CHECK_TIME_MS,
  createPremiumEntitlement,
  FREE_ENTITLEMENT,
  getDayTimeMs,
} from './entitlementFixtures';

function describeStatus(entitlement: Entitlement, nowMs = CHECK_TIME_MS) {
  return describePremiumStatus(entitlement, nowMs, (timeMs) => new Date(timeMs).toISOString().slice(0, 10));
}

describe('describePremiumStatus', () => {
  it('offers the plans to a free user', () => {
    expect(describeStatus(FREE_ENTITLEMENT)).toMatchObject({
      title: 'Starwend Premium',
      actionLabel: 'See plans',
    });
  });

  it('tells a legacy user that the Calendar is included', () => {
    expect(describeStatus({ ...FREE_ENTITLEMENT, installedVersion: '1.9' })).toMatchObject({
      title: 'Full Calendar included',
      actionLabel: 'See plans',
    });
  });

  it.each<[string, Partial<PremiumGrant>]>([
    ['Subscription · Renews 2027-01-18', { expiresAtMs: getDayTimeMs(10) }],
    ['Subscription · Ends 2027-01-18', { expiresAtMs: getDayTimeMs(10), willRenew: false }],
    ['Subscription · Active until 2027-01-18', { expiresAtMs: getDayTimeMs(10), willRenew: null }],
    ['Subscription · Renewal not confirmed yet', { expiresAtMs: getDayTimeMs(-1) }],
    ['Subscription · Renews automatically', {}],
    ['Subscription · Won’t renew', { willRenew: false }],
    ['Offer code', { source: 'offerCode', willRenew: null }],
  ])('reads "%s"', (detail, grantFields) => {
    expect(describeStatus(createPremiumEntitlement(grantFields))).toEqual({
      title: 'Premium is active',
      detail,
      actionLabel: null,
    });
  });

  it('says that the legacy unlock never expires', () => {
    expect(describeStatus(createPremiumEntitlement({ source: 'legacyUnlock' }))).toMatchObject({
      detail: 'One-time unlock · Never expires',
      actionLabel: null,
    });
  });

  it('asks for a connection instead of offering plans on day 8', () => {
    expect(describeStatus(createPremiumEntitlement(), getDayTimeMs(8))).toMatchObject({
      title: 'Connect to confirm',
      actionLabel: 'Confirm now',
    });
  });
});

describe('describeConnectReminder', () => {
  it.each([
    [5, 'within 2 days'],
    [5.5, 'within 36 hours'],
    [7, 'now'],
  ])('on day %d asks the user to connect %s', (dayCount, deadline) => {
    expect(describeConnectReminder(createPremiumEntitlement(), getDayTimeMs(dayCount))).toBe(
      `Connect to the internet ${deadline} to keep using Premium.`,
    );
  });

  it.each([4.9, 8])('returns null on day %d', (dayCount) => {
    expect(describeConnectReminder(createPremiumEntitlement(), getDayTimeMs(dayCount))).toBeNull();
  });

  it('returns null for a free user', () => {
    expect(describeConnectReminder(FREE_ENTITLEMENT, getDayTimeMs(6))).toBeNull();
  });
});
