import { BODY_NAMES, type PlanetId } from '@/core/astronomy/bodies';
import type { Ephemeris } from '@/core/astronomy/ephemeris';
import type { ObservingSite } from '@/core/astronomy/observingSite';
import type { TimeInterval } from '@/core/time/intervals';

import { findCulminationCircumstances } from './circumstances';
import { createEventId } from './eventIds';
import { findOppositionTimes } from './geocentricInstants';
import type { OppositionEvent } from './skyEvent';

const SUPERIOR_PLANET_IDS: readonly PlanetId[] = ['mars', 'jupiter', 'saturn', 'uranus', 'neptune'];

export function findOppositions(
  ephemeris: Ephemeris,
  site: ObservingSite,
  window: TimeInterval,
): OppositionEvent[] {
  return SUPERIOR_PLANET_IDS.flatMap((planetId) =>
    findOppositionTimes(ephemeris, planetId, window).flatMap((peakMs) => {
      const circumstances = findCulminationCircumstances(ephemeris, site, planetId, peakMs);
      if (!circumstances) return [];
      return {
        ...circumstances,
        id: createEventId('opposition', peakMs, planetId),
        kind: 'opposition',
        title: `${BODY_NAMES[planetId]} at opposition`,
        bodyIds: [planetId],
        planetId,
      };
    }),
  );
}
