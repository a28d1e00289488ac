import type { StoreApi } from 'zustand';

import { createObservingSite } from '@/core/astronomy/observingSite';
import { findEvents } from '@/core/events/eventSearch';
import { listSearchSlices } from '@/core/events/searchSlices';
import type { SkyEvent } from '@/core/events/skyEvent';
import type { Place } from '@/core/places/place';
import type { TimeInterval } from '@/core/time/intervals';
import type { EphemerisLoader } from '@/data/ephemeris';
import { yieldToEventLoop } from '@/services/scheduling';

import type { EnvironmentState } from './environmentStore';

/** The part of `AppModel` that a sliced search uses. */
export interface EventSearchContext {
  readonly data: EphemerisLoader;
  readonly stores: { readonly environment: StoreApi<EnvironmentState> };
}

/**
 * Lets pending frames and touches run. It does not wait in the background, where Android suspends timers and the
 * remaining work would stall until the user returns.
 */
export async function yieldInForeground(environment: StoreApi<EnvironmentState>): Promise<void> {
  if (!environment.getState().isInForeground) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = environment.subscribe(({ isInForeground }) => {
      if (!isInForeground) resolve();
    });
    void yieldToEventLoop().then(unsubscribe).then(resolve);
  });
}

/** Returns what `findEvents` returns, yielding before each slice, or null once `signal` is aborted. */
export async function findEventsInSlices(
  { data, stores }: EventSearchContext,
  place: Place,
  window: TimeInterval,
  signal: AbortSignal,
): Promise<SkyEvent[] | null> {
  const ephemeris = await data.loadEphemeris(window);
  const site = createObservingSite(place);
  const events: SkyEvent[] = [];
  for (const slice of listSearchSlices(window)) {
    await yieldInForeground(stores.environment);
    if (signal.aborted) return null;
    events.push(...findEvents(ephemeris, site, slice));
  }
  return events;
}
