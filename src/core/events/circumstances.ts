import type { BodyId } from '@/core/astronomy/bodies';
import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { CIVIL_DUSK_ALTITUDE_DEG, findNightWindow, findTonight } from '@/core/astronomy/nights';
import type { ObservingSite } from '@/core/astronomy/observingSite';
import {
  createSkyTrack,
  findHighestMoment,
  findIntervalsAbove,
  findIntervalsBelow,
  findLowestMoment,
  getSkyMoment,
  type SkyTrack,
} from '@/core/astronomy/skyTrack';
import { MIN_VISIBLE_ALTITUDE_DEG } from '@/core/astronomy/visibility';
import { clampValue } from '@/core/math/scalars';
import { createIntervalAround, MS_PER_HOUR, type TimeInterval } from '@/core/time/intervals';
import { getLocalDate } from '@/core/time/localDates';
import { findNearestInterval } from '@/core/time/timeSearch';

import type { EventCircumstances } from './skyEvent';

/** An event is listed if its target is visible within this time of its geocentric instant. */
export const EVENT_WINDOW_RADIUS_MS = 12 * MS_PER_HOUR;

/** Returns the parts of `windows` with the target above 5° and the Sun below -6°. */
export function findVisibleIntervals(
  ephemeris: Ephemeris,
  site: ObservingSite,
  track: SkyTrack,
  windows: readonly TimeInterval[],
): TimeInterval[] {
  const sunTrack = createSkyTrack(ephemeris, 'sun', site);
  return findIntervalsAbove(
    track,
    MIN_VISIBLE_ALTITUDE_DEG,
    findIntervalsBelow(sunTrack, CIVIL_DUSK_ALTITUDE_DEG, windows),
  );
}

/**
 * Returns the visible intervals of one night: `preferredNightWindow` or, if that has none, the night that shows the
 * target nearest to `peakMs`. The result is empty if the target is not visible in the event window.
 */
export function findViewingIntervals(
  ephemeris: Ephemeris,
  site: ObservingSite,
  track: SkyTrack,
  peakMs: number,
  preferredNightWindow: TimeInterval,
): TimeInterval[] {
  const findIntervalsIn = (window: TimeInterval) => findVisibleIntervals(ephemeris, site, track, [window]);
  const nearbyIntervals = findIntervalsIn(createIntervalAround(peakMs, EVENT_WINDOW_RADIUS_MS));
  if (nearbyIntervals.length === 0) return [];

  const preferredIntervals = findIntervalsIn(preferredNightWindow);
  if (preferredIntervals.length > 0) return preferredIntervals;

  const { startMs, endMs } = findNearestInterval(nearbyIntervals, peakMs);
  return findIntervalsIn(findNightWindow(ephemeris, site, clampValue(peakMs, startMs, endMs)));
}

interface ViewingPlan {
  readonly track: SkyTrack;
  readonly peakMs: number;
  readonly bestMs: number;
  readonly viewingWindow: TimeInterval;
}

export function createCircumstances(
  ephemeris: Ephemeris,
  site: ObservingSite,
  { track, peakMs, bestMs, viewingWindow }: ViewingPlan,
): EventCircumstances {
  // A polar viewing window can end exactly at noon, which belongs to the next night.
  const nightWindow = findNightWindow(ephemeris, site, Math.min(bestMs, viewingWindow.endMs - 1));
  return {
    peakMs,
    startMs: Math.min(peakMs, viewingWindow.startMs),
    endMs: Math.max(peakMs, viewingWindow.endMs),
    viewingWindow,
    bestMoment: getSkyMoment(track, bestMs),
    minAltDeg: findLowestMoment(track, viewingWindow).altitudeDeg,
    visibleFromPlace: true,
    localDate: getLocalDate(nightWindow.startMs, site.getUtcOffsetMs),
  };
}

/** Returns the circumstances of a body that is best seen at its highest, or null if it is not visible. */
export function findCulminationCircumstances(
  ephemeris: Ephemeris,
  site: ObservingSite,
  bodyId: BodyId,
  peakMs: number,
): EventCircumstances | null {
  const track = createSkyTrack(ephemeris, bodyId, site);
  const intervals = findViewingIntervals(
    ephemeris,
    site,
    track,
    peakMs,
    findTonight(ephemeris, site, peakMs).window,
  );
  if (intervals.length === 0) return null;

  const bestMs = findHighestMoment(track, intervals).timeMs;
  const viewingWindow = findNearestInterval(intervals, bestMs);
  return createCircumstances(ephemeris, site, { track, peakMs, bestMs, viewingWindow });
}
