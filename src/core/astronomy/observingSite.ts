import type { Place } from '@/core/places/place';
import { getUtcOffsetLookup, type GetUtcOffsetMs } from '@/core/time/timeZones';

import type { Observer } from './coordinates';

/** What night and event calculations need to know about a place. */
export interface ObservingSite extends Observer {
  readonly bortle: number;
  readonly getUtcOffsetMs: GetUtcOffsetMs;
}

export function createObservingSite(
  place: Pick<Place, 'latitudeDeg' | 'longitudeDeg' | 'timeZone' | 'bortle'>,
): ObservingSite {
  const { latitudeDeg, longitudeDeg, bortle } = place;
  return { latitudeDeg, longitudeDeg, bortle, getUtcOffsetMs: getUtcOffsetLookup(place) };
}
