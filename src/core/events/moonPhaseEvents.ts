import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { findTonight } from '@/core/astronomy/nights';
import type { ObservingSite } from '@/core/astronomy/observingSite';
import { createSkyTrack, findLowestMoment } from '@/core/astronomy/skyTrack';
import {
  createIntervalAround,
  intersectIntervals,
  MS_PER_HOUR,
  type TimeInterval,
} from '@/core/time/intervals';

import { createCircumstances, findCulminationCircumstances } from './circumstances';
import { createEventId } from './eventIds';
import { findMoonConjunctionTimes, findOppositionTimes } from './geocentricInstants';
import type { FullMoonEvent, NewMoonEvent } from './skyEvent';

export function findFullMoons(
  ephemeris: Ephemeris,
  site: ObservingSite,
  window: TimeInterval,
): FullMoonEvent[] {
  return findOppositionTimes(ephemeris, 'moon', window).flatMap((peakMs) => {
    const circumstances = findCulminationCircumstances(ephemeris, site, 'moon', peakMs);
    if (!circumstances) return [];
    return {
      ...circumstances,
      id: createEventId('fullMoon', peakMs),
      kind: 'fullMoon',
      title: 'Full Moon',
      bodyIds: ['moon'],
    };
  });
}

function createNewMoon(ephemeris: Ephemeris, site: ObservingSite, peakMs: number): NewMoonEvent {
  const night = findTonight(ephemeris, site, peakMs);
  const darkestInterval =
    night.darkInterval ?? night.nauticalNightInterval ?? night.civilNightInterval ?? night.sunDownInterval;
  const bestMs = findLowestMoment(
    createSkyTrack(ephemeris, 'sun', site),
    darkestInterval ?? night.window,
  ).timeMs;
  const viewingWindow =
    darkestInterval ?? intersectIntervals([createIntervalAround(bestMs, MS_PER_HOUR)], [night.window])[0];
  const track = createSkyTrack(ephemeris, 'moon', site);
  return {
    ...createCircumstances(ephemeris, site, { track, peakMs, bestMs, viewingWindow }),
    id: createEventId('newMoon', peakMs),
    kind: 'newMoon',
    title: 'New Moon',
    bodyIds: ['moon'],
    visibleFromPlace: false,
    isFullyDark: night.darkInterval !== null,
  };
}

export function findNewMoons(
  ephemeris: Ephemeris,
  site: ObservingSite,
  window: TimeInterval,
): NewMoonEvent[] {
  return findMoonConjunctionTimes(ephemeris, 'sun', window).map((peakMs) =>
    createNewMoon(ephemeris, site, peakMs),
  );
}
