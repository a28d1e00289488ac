import { MS_PER_DAY, MS_PER_HOUR, MS_PER_SECOND } from '@/core/time/intervals';
import { findPeakTime, findZeroCrossings, type TimeFunction } from '@/core/time/timeSearch';

import type { BodyId } from './bodies';
import type { Observer } from './coordinates';
import type { Ephemeris } from './ephemeris';
import { ALTITUDE_STEP_MS, createSkyTrack, type SkyTarget } from './skyTrack';

export interface RiseAndSet {
  readonly isUp: boolean;
  /** The rise that began the current pass. Null if the target is down or has been up for over 30 days. */
  readonly previousRiseMs: number | null;
  /** The set that ended the last pass. Null if the target is up or has been down for over 30 days. */
  readonly previousSetMs: number | null;
  /** Null if there is none within a year: a target that is down then never rises. */
  readonly nextRiseMs: number | null;
  /** Null if there is none within a year: a target that is up then never sets. */
  readonly nextSetMs: number | null;
}

const FORWARD_SEARCH_MS = 366 * MS_PER_DAY;
const BACKWARD_SEARCH_MS = 30 * MS_PER_DAY;

/** Longer than the daily cycle of any target, the Moon included. */
const CYCLE_MS = 26 * MS_PER_HOUR;

/** Upper bounds of the daily change in declination, which moves the daily extremes of altitude equally. */
const MAX_DRIFT_DEG_PER_DAY: Record<BodyId, number> = {
  sun: 0.41,
  moon: 7.6,
  mercury: 1.1,
  venus: 0.6,
  mars: 0.35,
  jupiter: 0.11,
  saturn: 0.06,
  uranus: 0.03,
  neptune: 0.02,
};

/**
 * Returns the first zero of an altitude difference, skipping the days in which a body's drift cannot bring it to 0.
 * A fixed direction repeats its first cycle.
 */
function findNextCrossing(
  getClearanceDeg: TimeFunction,
  target: SkyTarget,
  fromMs: number,
  limitMs: number,
): number | null {
  const getProximity = (timeMs: number) => -Math.abs(getClearanceDeg(timeMs));
  let startMs = fromMs;
  while (startMs < limitMs) {
    const cycle = { startMs, endMs: startMs + CYCLE_MS };
    const crossingsMs = findZeroCrossings(getClearanceDeg, cycle, ALTITUDE_STEP_MS);
    if (crossingsMs.length > 0) return crossingsMs[0];
    if (typeof target !== 'string') return null;

    const minClearanceDeg = -getProximity(findPeakTime(getProximity, [cycle], ALTITUDE_STEP_MS));
    startMs += Math.max(CYCLE_MS, (minClearanceDeg / MAX_DRIFT_DEG_PER_DAY[target]) * MS_PER_DAY);
  }
  return null;
}

/** Returns the horizon crossings around `timeMs`, for the upper limb with 34′ of refraction. */
export function findRiseAndSet(
  ephemeris: Ephemeris,
  target: SkyTarget,
  observer: Observer,
  timeMs: number,
): RiseAndSet {
  const { getHorizonClearanceDeg } = createSkyTrack(ephemeris, target, observer);
  const findCrossingAfter = (fromMs: number) =>
    findNextCrossing(getHorizonClearanceDeg, target, fromMs, timeMs + FORWARD_SEARCH_MS);
  const firstCrossingMs = findCrossingAfter(timeMs);
  const secondCrossingMs = firstCrossingMs === null ? null : findCrossingAfter(firstCrossingMs + 1);

  // A crossing is only accurate to a fraction of a second, so the state is sampled clear of it.
  const stateTimeMs = Math.min(timeMs + MS_PER_SECOND, (firstCrossingMs ?? Infinity) - MS_PER_SECOND);
  const isUp = getHorizonClearanceDeg(stateTimeMs) > 0;
  const getPastClearanceDeg = (elapsedMs: number) => getHorizonClearanceDeg(stateTimeMs - elapsedMs);
  const timeSinceCrossingMs = findNextCrossing(getPastClearanceDeg, target, 0, BACKWARD_SEARCH_MS);
  const previousCrossingMs = timeSinceCrossingMs === null ? null : stateTimeMs - timeSinceCrossingMs;
  return {
    isUp,
    previousRiseMs: isUp ? previousCrossingMs : null,
    previousSetMs: isUp ? null : previousCrossingMs,
    nextRiseMs: isUp ? secondCrossingMs : firstCrossingMs,
    nextSetMs: isUp ? firstCrossingMs : secondCrossingMs,
  };
}

/** Returns when the Sun's centre next passes `altitudeDeg`, or null if it does not within a year. */
export function findNextSunCrossing(
  ephemeris: Ephemeris,
  observer: Observer,
  altitudeDeg: number,
  fromMs: number,
): number | null {
  const { getAltitudeDeg } = createSkyTrack(ephemeris, 'sun', observer);
  const getClearanceDeg = (timeMs: number) => getAltitudeDeg(timeMs) - altitudeDeg;
  return findNextCrossing(getClearanceDeg, 'sun', fromMs, fromMs + FORWARD_SEARCH_MS);
}
