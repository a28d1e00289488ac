import { setImmediate as flushPromises } from 'node:timers/promises';

import { getEntitlementSource, getFeatureAccess, type PaidFeature } from '@/core/entitlements/access';
import { ENTITLEMENT_SOURCES } from '@/core/entitlements/entitlement';
import { SUBSCRIPTION_PRODUCT_IDS } from '@/core/entitlements/products';
import { MS_PER_DAY } from '@/core/time/intervals';
import type { EntitlementResult } from '@/services/billing';
import { createEntitlementStore, startEntitlementChecks } from '@/state/entitlementStore';
import { createPersistence } from '@/state/persistence';
import { createFakeBilling, type FakeBillingConfiguration } from '@dev/billing/fakeBilling';
import { createFakeServices, DEFAULT_TIME_MS } from '@test/fakes/fakeServices';

const PRODUCT_ID = SUBSCRIPTION_PRODUCT_IDS.yearly;
const SUBSCRIBED = { entitlementSource: 'subscription' } as const;
const NO_PURCHASE: EntitlementResult = {
  status: 'checked',
  entitlement: { premium: null, installedVersion: null },
};

function createServices(configuration: Partial<FakeBillingConfiguration> = {}) {
  return { ...createFakeServices(), billing: createFakeBilling(configuration) };
}

async function launchApp(services = createServices()) {
  const store = await createEntitlementStore(createPersistence(services), services);
  const stopChecks = startEntitlementChecks(store, services);
  await flushPromises();
  return {
    services,
    billing: services.billing,
    stopChecks,
    getState: store.getState,
    getAccess: (feature: PaidFeature = 'planetAim') =>
      getFeatureAccess(store.getState(), feature, services.clock.getTimeMs()),
    setDay: (dayCount: number) => services.clock.setTimeMs(DEFAULT_TIME_MS + dayCount * MS_PER_DAY),
  };
}

type RunningApp = Awaited<ReturnType<typeof launchApp>>;

async function relaunchApp(
  app: RunningApp,
  dayCount: number,
  changes: Partial<FakeBillingConfiguration> = {},
) {
  app.stopChecks();
  await flushPromises();
  app.setDay(dayCount);
  app.billing.updateConfiguration(changes);
  return launchApp(app.services);
}

/** Starts a check, and returns the function that completes it. */
function startDeferredCheck(app: RunningApp) {
  let resolveResult: (result: EntitlementResult) => void;
  jest
    .spyOn(app.billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise((resolve) => (resolveResult = resolve)));
  const check = app.getState().checkEntitlement();
  return (result: EntitlementResult) => {
    resolveResult(result);
    return check;
  };
}

describe('launch', () => {
  it.each(ENTITLEMENT_SOURCES)('reads source %s from the store', async (entitlementSource) => {
    const app = await launchApp(createServices({ entitlementSource }));

    expect(getEntitlementSource(app.getState())).toBe(entitlementSource);
  });

  it('uses the cache without waiting for an unresponsive store', async () => {
    const app = await relaunchApp(await launchApp(createServices(SUBSCRIBED)), 1, {
      storeStatus: 'unresponsive',
    });

    expect(app.getAccess()).toBe('granted');
    expect(app.getState().checkStatus).toBe('checking');
  });

  it('grants nothing when the store has never been available', async () => {
    const app = await launchApp(createServices({ ...SUBSCRIBED, storeStatus: 'unavailable' }));

    expect(app.getAccess()).toBe('locked');
  });

  it('keeps the first installed version after an update', async () => {
    const { services, stopChecks } = await launchApp(createServices({ installedVersion: null }));
    stopChecks();

    const app = await launchApp({
      ...services,
      deviceInfo: { ...services.deviceInfo, details: { ...services.deviceInfo.details, appVersion: '10.0' } },
    });

    expect(app.getState().installedVersion).toBe('2.0.0');
  });

  it('recovers Premium from the store when the saved record is corrupt', async () => {
    const services = createServices(SUBSCRIBED);
    services.storage.values.set('entitlement', '{"formatVersion":1,"da');

    expect((await launchApp(services)).getAccess()).toBe('granted');
  });
});

describe('a subscriber', () => {
  let app: RunningApp;

  beforeEach(async () => {
    app = await launchApp(createServices({ ...SUBSCRIBED, expiresAtMs: DEFAULT_TIME_MS + MS_PER_DAY }));
  });

  it.each([
    [5, 'granted'],
    [7, 'granted'],
    [8, 'needsConfirmation'],
  ])('on day %d offline has access %s', async (dayCount, expectedAccess) => {
    app = await relaunchApp(app, dayCount, { storeStatus: 'offline' });

    expect(app.getAccess()).toBe(expectedAccess);
  });

  it.each(['offline', 'unavailable', 'failed'] as const)(
    'keeps Premium when the check is %s',
    async (storeStatus) => {
      app = await relaunchApp(app, 2, { entitlementSource: 'none', storeStatus });

      expect(app.getAccess()).toBe('granted');
    },
  );

  it('loses Premium when a check finds the subscription expired', async () => {
    app = await relaunchApp(app, 2, { entitlementSource: 'none' });

    expect(app.getAccess()).toBe('locked');
  });

  it('loses Premium when the store announces a refund', async () => {
    app.billing.updateConfiguration({ entitlementSource: 'none' });
    app.billing.emitStoreUpdate();
    await flushPromises();

    expect(app.getAccess()).toBe('locked');
  });

  it('does not regain access by setting the clock backwards and relaunching', async () => {
    app = await relaunchApp(app, 8, { storeStatus: 'offline' });
    app = await relaunchApp(app, 1);

    expect(app.getAccess()).toBe('needsConfirmation');
  });

  it('does not regain the days that passed before the app entered the background', async () => {
    app.setDay(4);
    app.services.lifecycle.setInForeground(false);

    app = await relaunchApp(app, 0, { storeStatus: 'offline' });
    app.setDay(4);

    expect(app.getAccess()).toBe('needsConfirmation');
  });

  it('has 7 days again after a wrong clock is corrected and a check succeeds', async () => {
    app = await relaunchApp(app, 365, { storeStatus: 'offline' });
    app = await relaunchApp(app, 1, { storeStatus: 'available' });
    app = await relaunchApp(app, 8, { storeStatus: 'offline' });

    expect(app.getAccess()).toBe('granted');
  });

  it('keeps Premium when the app stays open and online for 8 days', async () => {
    app.setDay(8);
    await flushPromises();

    expect(app.getAccess()).toBe('granted');
  });
});

describe.each<[string, (app: RunningApp) => void]>([
  ['a resume', ({ services }) => services.lifecycle.setInForeground(true)],
  ['a reconnect', ({ services }) => services.network.setConnectionType('cellular')],
  ['a store update', ({ billing }) => billing.emitStoreUpdate()],
])('%s', (_description, emitEvent) => {
  async function subscribeOutsideApp(app: RunningApp) {
    app.billing.updateConfiguration(SUBSCRIBED);
    emitEvent(app);
    await flushPromises();
  }

  it('starts a check', async () => {
    const app = await launchApp();

    await subscribeOutsideApp(app);

    expect(app.getAccess()).toBe('granted');
  });

  it('starts no check after the checks are stopped', async () => {
    const app = await launchApp();
    app.stopChecks();

    await subscribeOutsideApp(app);

    expect(app.getAccess()).toBe('locked');
  });
});

describe('a check that finishes late', () => {
  it.each<[string, (app: RunningApp) => Promise<string>]>([
    ['check', (app) => app.getState().checkEntitlement()],
    ['purchase', (app) => app.getState().purchaseProduct(PRODUCT_ID)],
    ['restore', (app) => app.getState().restorePurchases()],
  ])('does not overwrite a newer %s', async (_description, runOperation) => {
    const app = await launchApp();
    const completeCheck = startDeferredCheck(app);
    app.billing.updateConfiguration(SUBSCRIBED);

    await runOperation(app);
    await completeCheck(NO_PURCHASE);

    expect(app.getAccess()).toBe('granted');
  });

  it('does not overwrite a purchase that was in progress when it started', async () => {
    const app = await launchApp();

    const purchase = app.getState().purchaseProduct(PRODUCT_ID);
    const completeCheck = startDeferredCheck(app);
    await purchase;
    await completeCheck(NO_PURCHASE);

    expect(app.getAccess()).toBe('granted');
  });

  it('applies when the newer check failed', async () => {
    const app = await launchApp(createServices(SUBSCRIBED));
    const completeOlderCheck = startDeferredCheck(app);

    await startDeferredCheck(app)({ status: 'offline' });
    await completeOlderCheck(NO_PURCHASE);

    expect(app.getAccess()).toBe('locked');
  });
});

describe('purchaseProduct', () => {
  it('purchases once on a double tap', async () => {
    const app = await launchApp();
    const { purchaseProduct } = app.getState();

    const statuses = await Promise.all([purchaseProduct(PRODUCT_ID), purchaseProduct(PRODUCT_ID)]);

    expect(statuses).toEqual(['purchased', 'busy']);
    expect(app.billing.requestedProductIds).toEqual([PRODUCT_ID]);
  });

  it.each(['pending', 'cancelled', 'failed', 'offline', 'unavailable'] as const)(
    'grants nothing and allows a retry after outcome %s',
    async (purchaseOutcome) => {
      const app = await launchApp(createServices({ purchaseOutcome }));

      expect(await app.getState().purchaseProduct(PRODUCT_ID)).toBe(purchaseOutcome);
      expect(app.getState()).toMatchObject({ premiumCache: null, activeOperation: null });
    },
  );

  it('records no pending purchase if a check has already found its approval', async () => {
    const app = await launchApp(createServices({ ...SUBSCRIBED, purchaseOutcome: 'pending' }));

    await app.getState().purchaseProduct(PRODUCT_ID);

    expect(app.getState().pendingPurchaseAtMs).toBeNull();
  });

  it('finds a charge that the store reported as failed', async () => {
    const app = await launchApp();
    app.billing.updateConfiguration({ ...SUBSCRIBED, purchaseOutcome: 'failed' });

    await app.getState().purchaseProduct(PRODUCT_ID);
    await flushPromises();

    expect(app.getAccess()).toBe('granted');
  });

  it('leaves a legacy user the Calendar after the subscription lapses', async () => {
    const subscribedApp = await launchApp(createServices({ entitlementSource: 'legacyCalendar' }));
    await subscribedApp.getState().purchaseProduct(PRODUCT_ID);

    const app = await relaunchApp(subscribedApp, 400, { entitlementSource: 'none', installedVersion: null });

    expect([app.getAccess('fullCalendar'), app.getAccess('planetAim')]).toEqual(['granted', 'locked']);
  });
});

it.each([
  ['legacyUnlock', 'restored', 'granted'],
  [null, 'nothingToRestore', 'locked'],
] as const)('restoring source %p returns %s', async (restorableSource, expectedStatus, expectedAccess) => {
  const app = await launchApp(createServices({ restorableSource }));

  expect(await app.getState().restorePurchases()).toBe(expectedStatus);
  expect(app.getAccess()).toBe(expectedAccess);
});

it('grants Premium for a redeemed offer code', async () => {
  const app = await launchApp();

  await app.getState().redeemOfferCode('stars-2027');
  await flushPromises();

  expect(getEntitlementSource(app.getState())).toBe('offerCode');
});

it('reads a cancelled renewal after subscription management closes', async () => {
  const app = await launchApp(createServices(SUBSCRIBED));
  app.billing.updateConfiguration({ willRenew: false });

  await app.getState().openSubscriptionManagement();
  await flushPromises();

  expect(app.getState().premiumCache?.grant.willRenew).toBe(false);
});

it('keeps a solved chart counted across launches and checks', async () => {
  const app = await launchApp();
  expect(app.getAccess('newChart')).toBe('granted');

  app.getState().recordSolvedChart();

  expect((await relaunchApp(app, 1)).getAccess('newChart')).toBe('locked');
});
