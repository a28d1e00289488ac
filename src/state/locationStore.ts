import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { Place } from '@/core/places/place';
import type { Gazetteer } from '@/data/gazetteer';
import type { Services } from '@/services/services';

import { type Persistence, persistStore, type RecordDefinition } from './persistence';
import { placeSchema } from './placeSchema';

export const LOCATION_RECORD: RecordDefinition<{ ownPlace: Place | null }> = {
  key: 'location',
  formatVersion: 1,
  schema: z.object({ ownPlace: placeSchema.nullable() }),
};

export interface LocationState {
  /** The device fix or the place that the user confirmed as theirs. */
  readonly ownPlace: Place | null;
  /** The place that Calendar shows instead of `ownPlace`. It never feeds reminders or widgets. */
  readonly browsedPlace: Place | null;
  /** Null returns Calendar to `ownPlace`. */
  browsePlace(place: Place | null): void;
}

export function createLocationStore(
  persistence: Persistence,
  services: Services,
  gazetteer: Gazetteer,
): Promise<StoreApi<LocationState>> {
  const store = createStore<LocationState>((set) => ({
    ownPlace: null,
    browsedPlace: null,
    browsePlace: (browsedPlace) => set({ browsedPlace }),
  }));
  return persistStore(store, persistence, LOCATION_RECORD, ({ ownPlace }) => ({ ownPlace }));
}
