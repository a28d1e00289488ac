import type { Observer } from '@/core/astronomy/coordinates';
import type { Place } from '@/core/places/place';
import { createGazetteer } from '@/data/gazetteer';
import type { LocationResult } from '@/services/location';
import { yieldToEventLoop } from '@/services/scheduling';
import { createEnvironmentStore } from '@/state/environmentStore';
import {
  createLocationStore,
  LOCATION_RECORD,
  RECENT_PLACES_RECORD,
  startLocationUpdates,
} from '@/state/locationStore';
import { createPersistence, serializeRecord } from '@/state/persistence';
import { createPlace, LONDON, MOAB, SYDNEY } from '@dev/samplePlaces';
import { readAssetFile } from '@scripts/support/assetFiles';
import { createFakeServices, type FakeServices } from '@test/fakes/fakeServices';

const LONDON_FIX: Place = { ...LONDON, source: 'gps' };
const CHOSEN_SYDNEY: Place = { ...SYDNEY, source: 'manual' };
const gazetteer = createGazetteer(readAssetFile);

// With the tables loaded, one event-loop turn completes any update.
beforeAll(() => Promise.all([gazetteer.describeLocation(LONDON), gazetteer.getBortleClass(LONDON)]));

function restoreStore(services: FakeServices) {
  return createLocationStore(createPersistence(services), services, gazetteer);
}

async function setUpStore(ownPlace: Place | null, devicePosition?: Observer) {
  const services = createFakeServices();
  services.storage.values.set(LOCATION_RECORD.key, serializeRecord(LOCATION_RECORD, { ownPlace }));
  if (devicePosition) services.location.setResult({ status: 'located', observer: devicePosition });
  return { services, store: await restoreStore(services), environment: createEnvironmentStore(services) };
}

/** Keeps the next fix pending, and returns the function that delivers it. */
function deferFix(services: FakeServices): (observer: Observer) => Promise<void> {
  let resolveFix: (result: LocationResult) => void;
  jest
    .spyOn(services.location, 'getCurrentLocation')
    .mockReturnValueOnce(new Promise((resolve) => (resolveFix = resolve)));
  return (observer) => {
    resolveFix({ status: 'located', observer });
    return yieldToEventLoop();
  };
}

describe('locateDevice', () => {
  it('names the fix and gives it the zone of the phone, without a time-zone lookup', async () => {
    const { services, store } = await setUpStore(null, MOAB);

    await store.getState().locateDevice();

    expect(store.getState().ownPlace).toMatchObject({
      label: 'Moab',
      timeZone: 'Europe/London',
      source: 'gps',
    });
    expect(services.backend.lookUpTimeZone).not.toHaveBeenCalled();
  });

  it('resolves with the last known position while the fix is pending', async () => {
    const { services, store } = await setUpStore(null, LONDON);
    deferFix(services);

    expect(await store.getState().locateDevice()).toBe('located');
    expect(store.getState().ownPlace?.label).toBe('London');
  });

  it('replaces the last known position when the fix arrives', async () => {
    const { services, store } = await setUpStore(null, LONDON);
    const deliverFix = deferFix(services);

    await store.getState().locateDevice();
    await deliverFix(MOAB);

    expect(store.getState().ownPlace?.label).toBe('Moab');
  });

  it('discards a fix that arrives after the user chose a place', async () => {
    const { services, store } = await setUpStore(null, LONDON);
    const deliverFix = deferFix(services);

    await store.getState().locateDevice();
    store.getState().chooseOwnPlace(SYDNEY);
    await deliverFix(MOAB);

    expect(store.getState().ownPlace).toEqual(CHOSEN_SYDNEY);
  });

  it('replaces a chosen place, even at the same position', async () => {
    const { store } = await setUpStore(null, SYDNEY);
    store.getState().chooseOwnPlace(SYDNEY);

    await store.getState().locateDevice();

    expect(store.getState().ownPlace?.source).toBe('gps');
  });

  it.each(['denied', 'disabled', 'noFix'] as const)(
    'returns %s and keeps the chosen place',
    async (status) => {
      const { services, store } = await setUpStore(CHOSEN_SYDNEY);
      services.location.setResult({ status });

      expect(await store.getState().locateDevice()).toBe(status);
      expect(store.getState().ownPlace).toEqual(CHOSEN_SYDNEY);
    },
  );

  it.each(['requestPermission', 'getLastKnownLocation', 'getCurrentLocation'] as const)(
    'logs the error and still locates when %s rejects',
    async (methodName) => {
      const { services, store } = await setUpStore(null, MOAB);
      jest.spyOn(services.location, methodName).mockRejectedValue(new Error('Provider failure'));

      expect(await store.getState().locateDevice()).toBe('located');
      expect(services.logError).toHaveBeenCalledTimes(1);
    },
  );

  it('returns noFix when the fix rejects and no position is cached', async () => {
    const { services, store } = await setUpStore(null);
    services.location.setResult({ status: 'noFix' });
    jest.spyOn(services.location, 'getCurrentLocation').mockRejectedValue(new Error('Provider failure'));

    expect(await store.getState().locateDevice()).toBe('noFix');
  });
});

describe('startLocationUpdates', () => {
  async function launchStore(ownPlace: Place | null, devicePosition?: Observer) {
    const { services, store, environment } = await setUpStore(ownPlace, devicePosition);
    const restoredPlace = store.getState().ownPlace;
    jest.spyOn(services.location, 'requestPermission');
    startLocationUpdates(store, environment);
    await yieldToEventLoop();
    return { services, store, environment, restoredPlace };
  }

  it('refreshes the fix at launch without a prompt', async () => {
    const { services, store } = await launchStore(LONDON_FIX, MOAB);

    expect(store.getState().ownPlace?.label).toBe('Moab');
    expect(services.location.requestPermission).not.toHaveBeenCalled();
  });

  it.each([
    ['an earlier fix', LONDON_FIX],
    ['no place', null],
  ])('locates on resume with %s', async (_, ownPlace) => {
    const { services, store, environment } = await launchStore(ownPlace);

    environment.setState({ isInForeground: false });
    services.location.setResult({ status: 'located', observer: MOAB });
    environment.setState({ isInForeground: true });
    await yieldToEventLoop();

    expect(store.getState().ownPlace?.label).toBe('Moab');
  });

  it.each([
    ['after a move of 1 km', LONDON_FIX, { ...LONDON, latitudeDeg: LONDON.latitudeDeg + 0.009 }],
    ['when permission was revoked', LONDON_FIX, undefined],
    ['when the user chose it', CHOSEN_SYDNEY, MOAB],
    ['null without permission', null, undefined],
  ])('keeps ownPlace %s', async (_, ownPlace, devicePosition) => {
    const { store, restoredPlace } = await launchStore(ownPlace, devicePosition);

    expect(store.getState().ownPlace).toBe(restoredPlace);
  });

  it.each([
    ['a fix', 'denied', true, LONDON_FIX],
    ['a fix', 'disabled', true, LONDON_FIX],
    ['a fix', 'noFix', false, LONDON_FIX],
    ['a chosen place', 'denied', false, CHOSEN_SYDNEY],
  ] as const)('for %s and the status %s, sets isFixStale to %s', async (_, status, isFixStale, ownPlace) => {
    const { services, store, environment } = await setUpStore(ownPlace);
    services.location.setResult({ status });

    startLocationUpdates(store, environment);
    await yieldToEventLoop();

    expect(store.getState().isFixStale).toBe(isFixStale);
  });

  it('clears isFixStale when permission returns at the same position', async () => {
    const { services, store } = await launchStore(LONDON_FIX);

    services.location.setResult({ status: 'located', observer: LONDON });
    await store.getState().refreshOwnPlace();

    expect(store.getState().isFixStale).toBe(false);
  });

  it('applies the zone of the phone to a stored fix at launch', async () => {
    const { store } = await launchStore({ ...MOAB, source: 'gps' });

    expect(store.getState().ownPlace?.timeZone).toBe('Europe/London');
  });

  it.each([
    ['a fix', 'Europe/Paris', LONDON_FIX],
    ['a chosen place', 'Australia/Sydney', CHOSEN_SYDNEY],
  ])('gives %s the zone %s after the phone changes to Europe/Paris', async (_, expectedZone, ownPlace) => {
    const { store, environment } = await launchStore(ownPlace);

    environment.setState({ phoneTimeZone: 'Europe/Paris' });

    expect(store.getState().ownPlace?.timeZone).toBe(expectedZone);
  });
});

describe('recent places', () => {
  it('lists chosen and browsed places once each, newest first, after a restart', async () => {
    const { services, store } = await setUpStore(null);
    store.getState().browsePlace(SYDNEY);
    store.getState().chooseOwnPlace(MOAB);
    store.getState().browsePlace(SYDNEY);
    await yieldToEventLoop();

    expect((await restoreStore(services)).getState().recentPlaces).toEqual([SYDNEY, MOAB]);
  });

  it('keeps the newest six', async () => {
    const { store } = await setUpStore(null);
    for (let latitudeDeg = 1; latitudeDeg <= 8; latitudeDeg++) {
      store.getState().browsePlace(createPlace({ latitudeDeg, longitudeDeg: 0 }));
    }

    expect(store.getState().recentPlaces.map((place) => place.latitudeDeg)).toEqual([8, 7, 6, 5, 4, 3]);
  });

  it('restores ownPlace when their record is corrupt', async () => {
    const { services } = await setUpStore(CHOSEN_SYDNEY);
    services.storage.values.set(RECENT_PLACES_RECORD.key, '{"formatVersion":1,"da');

    expect((await restoreStore(services)).getState()).toMatchObject({
      ownPlace: CHOSEN_SYDNEY,
      recentPlaces: [],
    });
  });
});
