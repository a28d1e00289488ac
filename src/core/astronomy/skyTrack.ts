import { DEGREES_PER_RADIAN } from '@/core/math/angles';
import { transformVector } from '@/core/math/matrix3';
import { computeLength, subtractVectors, type Vector3 } from '@/core/math/vector3';
import { MS_PER_HOUR, type TimeInterval } from '@/core/time/intervals';
import { findPeakTime, findPositiveIntervals, type TimeFunction } from '@/core/time/timeSearch';

import type { BodyId } from './bodies';
import { computeAngularRadiusDeg, computeObserverOffsetEnu } from './bodyPositions';
import { convertEnuToHorizontal, type HorizontalPosition, type Observer } from './coordinates';
import { computeJ2000ToEnuRotation } from './earthOrientation';
import type { Ephemeris } from './ephemeris';

/** A body, or a fixed J2000 direction such as a star's or a radiant's. */
export type SkyTarget = BodyId | Vector3;

/** An instant and the position of a target at it. */
export interface SkyMoment extends HorizontalPosition {
  readonly timeMs: number;
}

/** The topocentric position of one target for one observer, as functions of time. */
export interface SkyTrack {
  /** For a body, the length is its distance in AU. */
  readonly getPositionEnu: (timeMs: number) => Vector3;
  /** The altitude of the centre, without refraction. */
  readonly getAltitudeDeg: TimeFunction;
  /** The altitude of the upper limb above the refracted horizon: 0 at rise and set. */
  readonly getHorizonClearanceDeg: TimeFunction;
}

/** Altitude has two extrema a day. */
export const ALTITUDE_STEP_MS = 2 * MS_PER_HOUR;

const HORIZON_REFRACTION_DEG = 34 / 60;
const CONVENTIONAL_SUN_RADIUS_DEG = 16 / 60;

export const SUNSET_ALTITUDE_DEG = -(HORIZON_REFRACTION_DEG + CONVENTIONAL_SUN_RADIUS_DEG);

function computeAltitudeDeg({ x, y, z }: Vector3): number {
  return Math.atan2(z, Math.sqrt(x * x + y * y)) * DEGREES_PER_RADIAN;
}

function computeLimbRadiusDeg(target: SkyTarget, positionEnu: Vector3): number {
  if (target === 'moon') return computeAngularRadiusDeg(target, computeLength(positionEnu));
  return target === 'sun' ? CONVENTIONAL_SUN_RADIUS_DEG : 0;
}

export function createSkyTrack(ephemeris: Ephemeris, target: SkyTarget, observer: Observer): SkyTrack {
  const observerOffsetEnu = computeObserverOffsetEnu(observer);

  function getPositionEnu(timeMs: number): Vector3 {
    const j2000ToEnu = computeJ2000ToEnuRotation(observer, timeMs);
    if (typeof target !== 'string') return transformVector(j2000ToEnu, target);
    const geocentricEnu = transformVector(j2000ToEnu, ephemeris.getGeocentricJ2000(target, timeMs));
    return subtractVectors(geocentricEnu, observerOffsetEnu);
  }

  function getHorizonClearanceDeg(timeMs: number): number {
    const positionEnu = getPositionEnu(timeMs);
    return (
      computeAltitudeDeg(positionEnu) + computeLimbRadiusDeg(target, positionEnu) + HORIZON_REFRACTION_DEG
    );
  }

  return {
    getPositionEnu,
    getAltitudeDeg: (timeMs) => computeAltitudeDeg(getPositionEnu(timeMs)),
    getHorizonClearanceDeg,
  };
}

export function getSkyMoment(track: SkyTrack, timeMs: number): SkyMoment {
  const { altitudeDeg, azimuthDeg } = convertEnuToHorizontal(track.getPositionEnu(timeMs));
  return { timeMs, altitudeDeg, azimuthDeg };
}

/** Returns the parts of `windows` between the target's rise and set. */
export function findUpIntervals(track: SkyTrack, windows: readonly TimeInterval[]): TimeInterval[] {
  return findPositiveIntervals(track.getHorizonClearanceDeg, windows, ALTITUDE_STEP_MS);
}

export function findIntervalsAbove(
  track: SkyTrack,
  altitudeDeg: number,
  windows: readonly TimeInterval[],
): TimeInterval[] {
  return findPositiveIntervals(
    (timeMs) => track.getAltitudeDeg(timeMs) - altitudeDeg,
    windows,
    ALTITUDE_STEP_MS,
  );
}

export function findIntervalsBelow(
  track: SkyTrack,
  altitudeDeg: number,
  windows: readonly TimeInterval[],
): TimeInterval[] {
  return findPositiveIntervals(
    (timeMs) => altitudeDeg - track.getAltitudeDeg(timeMs),
    windows,
    ALTITUDE_STEP_MS,
  );
}

/** `intervals` must not be empty. */
export function findHighestMoment(track: SkyTrack, intervals: readonly TimeInterval[]): SkyMoment {
  return getSkyMoment(track, findPeakTime(track.getAltitudeDeg, intervals, ALTITUDE_STEP_MS));
}

export function findLowestMoment(track: SkyTrack, interval: TimeInterval): SkyMoment {
  const getDepressionDeg = (timeMs: number) => -track.getAltitudeDeg(timeMs);
  return getSkyMoment(track, findPeakTime(getDepressionDeg, [interval], ALTITUDE_STEP_MS));
}
