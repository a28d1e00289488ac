import type { PlanetId } from '@/core/astronomy/bodies';
import { computeLongitudeDifferenceDeg, computeSolarLongitudeDeg } from '@/core/astronomy/ecliptic';
import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { RADIANS_PER_DEGREE } from '@/core/math/angles';
import { MS_PER_DAY, type TimeInterval } from '@/core/time/intervals';
import { findZeroCrossings, type TimeFunction } from '@/core/time/timeSearch';

import type { MeteorShower } from './meteorShowerTable';

/** The fastest angle, the Moon's, takes two weeks for half a turn. */
const LONGITUDE_STEP_MS = 4 * MS_PER_DAY;

function findAngleTimes(getAngleDeg: TimeFunction, targetDeg: number, window: TimeInterval): number[] {
  const getOffsetRad = (timeMs: number) => (getAngleDeg(timeMs) - targetDeg) * RADIANS_PER_DEGREE;
  // The sine is continuous where the angle wraps; the cosine rejects its zero at the opposite angle.
  return findZeroCrossings((timeMs) => Math.sin(getOffsetRad(timeMs)), window, LONGITUDE_STEP_MS).filter(
    (timeMs) => Math.cos(getOffsetRad(timeMs)) > 0,
  );
}

/** Returns when the body's ecliptic longitude is 180° from the Sun's: for the Moon, the full Moons. */
export function findOppositionTimes(
  ephemeris: Ephemeris,
  bodyId: 'moon' | PlanetId,
  window: TimeInterval,
): number[] {
  return findAngleTimes(
    (timeMs) => computeLongitudeDifferenceDeg(ephemeris, bodyId, 'sun', timeMs),
    180,
    window,
  );
}

/** Returns when the Moon has the body's ecliptic longitude: for the Sun, the new Moons. */
export function findMoonConjunctionTimes(
  ephemeris: Ephemeris,
  bodyId: 'sun' | PlanetId,
  window: TimeInterval,
): number[] {
  return findAngleTimes(
    (timeMs) => computeLongitudeDifferenceDeg(ephemeris, 'moon', bodyId, timeMs),
    0,
    window,
  );
}

export function findShowerPeakTimes(
  ephemeris: Ephemeris,
  shower: MeteorShower,
  window: TimeInterval,
): number[] {
  return findAngleTimes(
    (timeMs) => computeSolarLongitudeDeg(ephemeris, timeMs),
    shower.solarLongitudeDeg,
    window,
  );
}
