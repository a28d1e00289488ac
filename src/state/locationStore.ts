import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { Observer } from '@/core/astronomy/coordinates';
import { computeDistanceKm } from '@/core/places/geodesy';
import type { Place } from '@/core/places/place';
import type { Gazetteer } from '@/data/gazetteer';
import type { LocationResult } from '@/services/location';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/subscriptions';

import type { EnvironmentState } from './environmentStore';
import { type Persistence, persistStore, type RecordDefinition } from './persistence';
import { createPlaceFromFix } from './placeCreation';
import { placeSchema } from './placeSchema';

/** A shorter move shifts the sky by under 0.02°, which does not justify recomputing everything for a new place. */
const MIN_MOVE_DISTANCE_KM = 2;
const MAX_RECENT_PLACE_COUNT = 6;

export const LOCATION_RECORD: RecordDefinition<{ ownPlace: Place | null }> = {
  key: 'location',
  formatVersion: 1,
  schema: z.object({ ownPlace: placeSchema.nullable() }),
};

export const RECENT_PLACES_RECORD: RecordDefinition<{ recentPlaces: readonly Place[] }> = {
  key: 'recentPlaces',
  formatVersion: 1,
  schema: z.object({ recentPlaces: z.array(placeSchema) }),
};

export type LocationStatus = LocationResult['status'];

export interface LocationState {
  /** The device fix or the place that the user confirmed as theirs. */
  readonly ownPlace: Place | null;
  /** True if `ownPlace` is a device fix that cannot be refreshed, because permission or location services are off. */
  readonly isFixStale: boolean;
  /** The place that Calendar shows instead of `ownPlace`. It never feeds reminders or widgets. */
  readonly browsedPlace: Place | null;
  /** The places last chosen or browsed, newest first. Device fixes are not recorded. */
  readonly recentPlaces: readonly Place[];
  /** Null returns Calendar to `ownPlace`. */
  browsePlace(place: Place | null): void;
  /** Makes `place` the own place, with source `manual`, until `locateDevice` next succeeds. */
  chooseOwnPlace(place: Place): void;
  clearRecentPlaces(): void;
  /**
   * Requests permission and makes the device's position the own place. It resolves with the last known position,
   * if there is one, and refines it in the background. Never rejects.
   */
  locateDevice(): Promise<LocationStatus>;
  /** Updates the own place from the device without a prompt, unless the user chose it. Never rejects. */
  refreshOwnPlace(): Promise<void>;
}

function addRecentPlace(recentPlaces: readonly Place[], place: Place | null): readonly Place[] {
  if (place?.source !== 'search' && place?.source !== 'darkPlace') return recentPlaces;
  return [place, ...recentPlaces.filter(({ id }) => id !== place.id)].slice(0, MAX_RECENT_PLACE_COUNT);
}

function isFixNear(place: Place | null, observer: Observer): boolean {
  return place?.source === 'gps' && computeDistanceKm(place, observer) < MIN_MOVE_DISTANCE_KM;
}

export async function createLocationStore(
  persistence: Persistence,
  { clock, location, logError }: Pick<Services, 'clock' | 'location' | 'logError'>,
  gazetteer: Gazetteer,
): Promise<StoreApi<LocationState>> {
  /** Aborted when the user chooses a place, so that a fix requested earlier is discarded. */
  let fixController = new AbortController();

  const store = createStore<LocationState>((set, get) => ({
    ownPlace: null,
    isFixStale: false,
    browsedPlace: null,
    recentPlaces: [],
    browsePlace(place) {
      set({ browsedPlace: place, recentPlaces: addRecentPlace(get().recentPlaces, place) });
    },
    chooseOwnPlace(place) {
      fixController.abort();
      fixController = new AbortController();
      set({
        ownPlace: { ...place, source: 'manual' },
        isFixStale: false,
        recentPlaces: addRecentPlace(get().recentPlaces, place),
      });
    },
    clearRecentPlaces: () => set({ recentPlaces: [] }),
    async locateDevice() {
      const { signal } = fixController;
      await location.requestPermission().catch((error) => logError('Requesting location permission', error));
      return updateFromDevice(signal);
    },
    async refreshOwnPlace() {
      if (get().ownPlace?.source !== 'manual') await updateFromDevice(fixController.signal);
    },
  }));

  async function updateFromDevice(abortSignal: AbortSignal): Promise<LocationStatus> {
    const status = await applyResult(location.getLastKnownLocation(), abortSignal);
    const isUnavailable = status === 'denied' || status === 'disabled';
    store.setState(({ ownPlace }) => ({ isFixStale: isUnavailable && ownPlace?.source === 'gps' }));
    if (isUnavailable) return status;

    const pendingStatus = applyResult(location.getCurrentLocation(), abortSignal);
    return status === 'located' ? status : pendingStatus;
  }

  async function applyResult(
    pendingResult: Promise<LocationResult>,
    abortSignal: AbortSignal,
  ): Promise<LocationStatus> {
    try {
      const result = await pendingResult;
      if (result.status === 'located') await applyFix(result.observer, abortSignal);
      return result.status;
    } catch (error) {
      logError('Locating the device', error);
      return 'noFix';
    }
  }

  async function applyFix(observer: Observer, abortSignal: AbortSignal): Promise<void> {
    const isObsolete = () => abortSignal.aborted || isFixNear(store.getState().ownPlace, observer);
    if (isObsolete()) return;
    const ownPlace = await createPlaceFromFix(observer, gazetteer, clock);
    if (!isObsolete()) store.setState({ ownPlace });
  }

  await Promise.all([
    persistStore(store, persistence, LOCATION_RECORD, ({ ownPlace }) => ({ ownPlace })),
    persistStore(store, persistence, RECENT_PLACES_RECORD, ({ recentPlaces }) => ({ recentPlaces })),
  ]);
  return store;
}

/** Refreshes the fix now and on each return to the foreground, and keeps its time zone equal to the phone's. */
export function startLocationUpdates(
  store: StoreApi<LocationState>,
  environmentStore: StoreApi<EnvironmentState>,
): Unsubscribe {
  function applyPhoneTimeZone(timeZone: string): void {
    const { ownPlace } = store.getState();
    if (ownPlace?.source === 'gps' && ownPlace.timeZone !== timeZone) {
      store.setState({ ownPlace: { ...ownPlace, timeZone } });
    }
  }

  applyPhoneTimeZone(environmentStore.getState().phoneTimeZone);
  void store.getState().refreshOwnPlace();
  return environmentStore.subscribe(({ phoneTimeZone, isInForeground }, previousEnvironment) => {
    applyPhoneTimeZone(phoneTimeZone);
    if (isInForeground && !previousEnvironment.isInForeground) void store.getState().refreshOwnPlace();
  });
}
