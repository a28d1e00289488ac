import { useCallback } from 'react';

import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { isSupportedTime } from '@/core/astronomy/ephemerisLayout';
import { createObservingSite } from '@/core/astronomy/observingSite';
import { parseEventDay } from '@/core/events/eventIds';
import { findEventById } from '@/core/events/eventSearch';
import type { SkyEvent } from '@/core/events/skyEvent';
import type { Place } from '@/core/places/place';
import type { EphemerisLoader } from '@/data/ephemeris';
import { useApp } from '@/hooks/useApp';
import { type AsyncValue, useAsyncValue } from '@/hooks/useAsyncValue';

/** A found event carries its `place`, which trails the requested place during a lookup. */
type EventLookup =
  | {
      readonly outcome: 'found';
      readonly ephemeris: Ephemeris;
      readonly event: SkyEvent;
      readonly place: Place;
    }
  | { readonly outcome: 'unknownId' | 'notVisible' };

async function lookUpEvent(loader: EphemerisLoader, eventId: string, place: Place): Promise<EventLookup> {
  const eventDay = parseEventDay(eventId);
  if (!eventDay || !isSupportedTime(eventDay.startMs)) return { outcome: 'unknownId' };
  const ephemeris = await loader.loadEphemeris(eventDay);
  const event = findEventById(ephemeris, createObservingSite(place), eventId);
  return event ? { outcome: 'found', ephemeris, event, place } : { outcome: 'notVisible' };
}

export function useEventLookup(eventId: string, place: Place): AsyncValue<EventLookup> {
  const { data } = useApp();
  return useAsyncValue(useCallback(() => lookUpEvent(data, eventId, place), [data, eventId, place]));
}
