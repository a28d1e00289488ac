import { convertEquatorialToVector } from '@/core/astronomy/coordinates';
import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { computeLimitingMagnitude } from '@/core/astronomy/limitingMagnitude';
import { computeMoonMagnitude, computeMoonPhase } from '@/core/astronomy/moonPhase';
import { findNightWindow } from '@/core/astronomy/nights';
import type { ObservingSite } from '@/core/astronomy/observingSite';
import { createSkyTrack, type SkyTrack } from '@/core/astronomy/skyTrack';
import { RADIANS_PER_DEGREE } from '@/core/math/angles';
import { MS_PER_MINUTE, type TimeInterval } from '@/core/time/intervals';
import {
  findNearestInterval,
  findPeakTime,
  findPositiveIntervalAround,
  type TimeFunction,
} from '@/core/time/timeSearch';

import { createCircumstances, findViewingIntervals } from './circumstances';
import { createEventId } from './eventIds';
import { findShowerPeakTimes } from './geocentricInstants';
import { METEOR_SHOWERS, type MeteorShower } from './meteorShowerTable';
import type { MeteorShowerEvent } from './skyEvent';

/** The limiting magnitude for which a zenithal hourly rate is defined. */
const ZHR_LIMITING_MAGNITUDE = 6.5;

/** The factor by which the meteor count grows per magnitude; 2.1 to 3 for the major showers. */
const POPULATION_INDEX = 2.4;

/** The best hours have at least this fraction of the night's highest rate. */
const BEST_HOURS_RATE_FRACTION = 0.7;

const MIN_INTERFERING_MOON_FRACTION = 0.25;
const MIN_INTERFERING_MOON_ALTITUDE_DEG = 0.5;
const RATE_STEP_MS = 30 * MS_PER_MINUTE;

function createRateFunction(
  ephemeris: Ephemeris,
  site: ObservingSite,
  radiantTrack: SkyTrack,
  peakMs: number,
  zhr: number,
): TimeFunction {
  const sunTrack = createSkyTrack(ephemeris, 'sun', site);
  const moonTrack = createSkyTrack(ephemeris, 'moon', site);
  const moonMagnitude = computeMoonMagnitude(ephemeris, peakMs);
  return (timeMs) => {
    const limitingMagnitude = computeLimitingMagnitude({
      bortle: site.bortle,
      sunAltitudeDeg: sunTrack.getAltitudeDeg(timeMs),
      moonAltitudeDeg: moonTrack.getAltitudeDeg(timeMs),
      moonMagnitude,
    });
    const magnitudeLoss = Math.max(0, ZHR_LIMITING_MAGNITUDE - limitingMagnitude);
    const altitudeFactor = Math.sin(radiantTrack.getAltitudeDeg(timeMs) * RADIANS_PER_DEGREE);
    return (zhr * altitudeFactor) / POPULATION_INDEX ** magnitudeLoss;
  };
}

function classifyMoonlight(
  ephemeris: Ephemeris,
  site: ObservingSite,
  viewingWindow: TimeInterval,
  bestMs: number,
): MeteorShowerEvent['moonlight'] {
  if (computeMoonPhase(ephemeris, bestMs).illuminatedFraction < MIN_INTERFERING_MOON_FRACTION) return 'none';

  const { getAltitudeDeg } = createSkyTrack(ephemeris, 'moon', site);
  const isInterfering = (timeMs: number) => getAltitudeDeg(timeMs) > MIN_INTERFERING_MOON_ALTITUDE_DEG;
  if (isInterfering(bestMs)) return 'atBestMoment';
  if (isInterfering(viewingWindow.startMs)) return 'untilMoonset';
  return isInterfering(viewingWindow.endMs) ? 'fromMoonrise' : 'none';
}

function createShowerEvent(
  ephemeris: Ephemeris,
  site: ObservingSite,
  shower: MeteorShower,
  peakMs: number,
): MeteorShowerEvent | null {
  const track = createSkyTrack(ephemeris, convertEquatorialToVector(shower), site);
  // Rates fall quickly after a peak, so one in the morning belongs to the night before it.
  const intervals = findViewingIntervals(
    ephemeris,
    site,
    track,
    peakMs,
    findNightWindow(ephemeris, site, peakMs),
  );
  if (intervals.length === 0) return null;

  const getRate = createRateFunction(ephemeris, site, track, peakMs, shower.zhr);
  const bestMs = findPeakTime(getRate, intervals, RATE_STEP_MS);
  const meteorsPerHour = getRate(bestMs);
  const viewingWindow = findNearestInterval(intervals, bestMs);
  const getExcessRate = (timeMs: number) => getRate(timeMs) - BEST_HOURS_RATE_FRACTION * meteorsPerHour;
  const bestHours = findPositiveIntervalAround(getExcessRate, bestMs, viewingWindow, RATE_STEP_MS);
  return {
    ...createCircumstances(ephemeris, site, { track, peakMs, bestMs, viewingWindow }),
    id: createEventId('meteorShower', peakMs, shower.code),
    kind: 'meteorShower',
    title: `${shower.name} peak`,
    bodyIds: [],
    bestHours,
    meteorsPerHour,
    moonlight: classifyMoonlight(ephemeris, site, viewingWindow, bestMs),
  };
}

export function findMeteorShowers(
  ephemeris: Ephemeris,
  site: ObservingSite,
  window: TimeInterval,
): MeteorShowerEvent[] {
  return METEOR_SHOWERS.flatMap((shower) =>
    findShowerPeakTimes(ephemeris, shower, window).flatMap(
      (peakMs) => createShowerEvent(ephemeris, site, shower, peakMs) ?? [],
    ),
  );
}
