import { findTonight } from '@/core/astronomy/nights';
import type { Catalog } from '@/core/catalog/catalog';

import { createVisibilityPredicate } from './nakedEye';
import {
  createRemainingSnapshots,
  createSkySnapshot,
  type ObservingContext,
  type SkySnapshot,
} from './skySnapshot';
import type { Tour } from './tour';
import { TOURS } from './tours';

export interface UpcomingTour {
  readonly tour: Tour;
  /** The first quarter hour at which the tour is up. */
  readonly startMs: number;
}

function createTourPredicate(catalog: Catalog, { steps }: Tour): (snapshot: SkySnapshot) => boolean {
  const predicates = steps
    .flatMap(({ target, origin }) => (origin ? [origin, target] : [target]))
    .map((object) => createVisibilityPredicate(catalog, object));
  return (snapshot) => predicates.every((isVisible) => isVisible(snapshot));
}

/** Returns the tours whose every object is at least 10° high and visible to the naked eye. Empty by day. */
export function listVisibleTours(context: ObservingContext, timeMs: number): Tour[] {
  const snapshot = createSkySnapshot(context, timeMs);
  return TOURS.filter((tour) => createTourPredicate(context.catalog, tour)(snapshot));
}

/** Returns the tours that are not visible at `nowMs` but will be later tonight, earliest first. */
export function listUpcomingTours(context: ObservingContext, nowMs: number): UpcomingTour[] {
  const { civilNightInterval } = findTonight(context.ephemeris, context.site, nowMs);
  if (!civilNightInterval) return [];
  const visibleTours = listVisibleTours(context, nowMs);
  const snapshots = createRemainingSnapshots(context, civilNightInterval, nowMs);
  return TOURS.filter((tour) => !visibleTours.includes(tour))
    .flatMap((tour) => {
      const firstSnapshot = snapshots.find(createTourPredicate(context.catalog, tour));
      return firstSnapshot ? { tour, startMs: firstSnapshot.timeMs } : [];
    })
    .sort((a, b) => a.startMs - b.startMs);
}
