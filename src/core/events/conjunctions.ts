import { BODY_NAMES, PLANET_IDS, type PlanetId } from '@/core/astronomy/bodies';
import type { Ephemeris } from '@/core/astronomy/ephemeris';
import type { ObservingSite } from '@/core/astronomy/observingSite';
import { createSkyTrack, findIntervalsAbove } from '@/core/astronomy/skyTrack';
import { MIN_VISIBLE_ALTITUDE_DEG } from '@/core/astronomy/visibility';
import { createIntervalAround, type TimeInterval } from '@/core/time/intervals';
import { findNearestInterval, findPositiveIntervals } from '@/core/time/timeSearch';

import { createCircumstances, EVENT_WINDOW_RADIUS_MS, findVisibleIntervals } from './circumstances';
import {
  findClosestApproachTime,
  findOverlapInterval,
  SEPARATION_STEP_MS,
  trackMoonOverBody,
} from './discOverlap';
import { createEventId } from './eventIds';
import { findMoonConjunctionTimes } from './geocentricInstants';
import type { ConjunctionEvent } from './skyEvent';

const MAX_SEPARATION_DEG = 3;

function createConjunction(
  ephemeris: Ephemeris,
  site: ObservingSite,
  planetId: PlanetId,
  geocentricMs: number,
): ConjunctionEvent | null {
  const track = createSkyTrack(ephemeris, 'moon', site);
  const getDiscs = trackMoonOverBody(ephemeris, planetId, site);
  const eventWindow = createIntervalAround(geocentricMs, EVENT_WINDOW_RADIUS_MS);
  const closeIntervals = findPositiveIntervals(
    (timeMs) => MAX_SEPARATION_DEG - getDiscs(timeMs).separationDeg,
    [eventWindow],
    SEPARATION_STEP_MS,
  );
  const intervals = findIntervalsAbove(
    createSkyTrack(ephemeris, planetId, site),
    MIN_VISIBLE_ALTITUDE_DEG,
    findVisibleIntervals(ephemeris, site, track, closeIntervals),
  );
  if (intervals.length === 0) return null;

  const bestMs = findClosestApproachTime(getDiscs, intervals);
  const viewingWindow = findNearestInterval(intervals, bestMs);
  const isOcculted = findOverlapInterval(getDiscs, viewingWindow) !== null;
  return {
    ...createCircumstances(ephemeris, site, { track, peakMs: bestMs, bestMs, viewingWindow }),
    id: createEventId('conjunction', geocentricMs, planetId),
    kind: 'conjunction',
    title: `Moon ${isOcculted ? 'covers' : 'near'} ${BODY_NAMES[planetId]}`,
    bodyIds: ['moon', planetId],
    planetId,
    separationDeg: getDiscs(bestMs).separationDeg,
    occultation: isOcculted ? findOverlapInterval(getDiscs, eventWindow) : null,
  };
}

export function findConjunctions(
  ephemeris: Ephemeris,
  site: ObservingSite,
  window: TimeInterval,
): ConjunctionEvent[] {
  return PLANET_IDS.flatMap((planetId) =>
    findMoonConjunctionTimes(ephemeris, planetId, window).flatMap(
      (geocentricMs) => createConjunction(ephemeris, site, planetId, geocentricMs) ?? [],
    ),
  );
}
