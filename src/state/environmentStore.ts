import { createStore, type StoreApi } from 'zustand';

import type { FormatPreferences } from '@/services/deviceInfo';
import type { Services } from '@/services/services';
import { combineSubscriptions, type Unsubscribe } from '@/services/subscriptions';

/** The phone's clock, regional settings and foreground state, as React state. */
export interface EnvironmentState extends FormatPreferences {
  /** The time of the last minute tick or return to the foreground. */
  readonly nowMs: number;
  readonly phoneTimeZone: string;
  readonly isInForeground: boolean;
}

function readEnvironment({ clock, deviceInfo }: Services) {
  return {
    nowMs: clock.getTimeMs(),
    phoneTimeZone: clock.getTimeZone(),
    ...deviceInfo.getFormatPreferences(),
  };
}

export function createEnvironmentStore(services: Services): StoreApi<EnvironmentState> {
  return createStore<EnvironmentState>(() => ({ ...readEnvironment(services), isInForeground: true }));
}

export function startEnvironmentUpdates(store: StoreApi<EnvironmentState>, services: Services): Unsubscribe {
  return combineSubscriptions(
    services.clock.subscribeToMinutes(() => store.setState(readEnvironment(services))),
    services.lifecycle.subscribeToForeground((isInForeground) =>
      store.setState({ ...readEnvironment(services), isInForeground }),
    ),
  );
}
