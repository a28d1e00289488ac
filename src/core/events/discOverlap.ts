import type { BodyId } from '@/core/astronomy/bodies';
import { computeAngularRadiusDeg } from '@/core/astronomy/bodyPositions';
import type { Observer } from '@/core/astronomy/coordinates';
import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { createSkyTrack } from '@/core/astronomy/skyTrack';
import { clampValue } from '@/core/math/scalars';
import { computeLength, computeSeparationDeg } from '@/core/math/vector3';
import { getEnclosingInterval, MS_PER_HOUR, type TimeInterval } from '@/core/time/intervals';
import { findPeakTime, findPositiveIntervals } from '@/core/time/timeSearch';

/** Two discs on the sky, of which the cover (the Moon or the Earth's shadow) passes over the target. */
interface DiscPair {
  readonly separationDeg: number;
  readonly coverRadiusDeg: number;
  readonly targetRadiusDeg: number;
}

export type GetDiscPair = (timeMs: number) => DiscPair;

/** The separation has a single minimum in one approach. */
export const SEPARATION_STEP_MS = MS_PER_HOUR;

/** Returns the Moon as the cover of `bodyId`, as `observer` sees them. */
export function trackMoonOverBody(ephemeris: Ephemeris, bodyId: BodyId, observer: Observer): GetDiscPair {
  const moonTrack = createSkyTrack(ephemeris, 'moon', observer);
  const bodyTrack = createSkyTrack(ephemeris, bodyId, observer);
  return (timeMs) => {
    const moonEnu = moonTrack.getPositionEnu(timeMs);
    const bodyEnu = bodyTrack.getPositionEnu(timeMs);
    return {
      separationDeg: computeSeparationDeg(moonEnu, bodyEnu),
      coverRadiusDeg: computeAngularRadiusDeg('moon', computeLength(moonEnu)),
      targetRadiusDeg: computeAngularRadiusDeg(bodyId, computeLength(bodyEnu)),
    };
  };
}

function computeOverlapDeg({ separationDeg, coverRadiusDeg, targetRadiusDeg }: DiscPair): number {
  return coverRadiusDeg + targetRadiusDeg - separationDeg;
}

function computeContainmentDeg({ separationDeg, coverRadiusDeg, targetRadiusDeg }: DiscPair): number {
  return Math.abs(coverRadiusDeg - targetRadiusDeg) - separationDeg;
}

/** Returns the part of `window` in which the discs overlap, or null. */
export function findOverlapInterval(getDiscs: GetDiscPair, window: TimeInterval): TimeInterval | null {
  const getOverlapDeg = (timeMs: number) => computeOverlapDeg(getDiscs(timeMs));
  return getEnclosingInterval(findPositiveIntervals(getOverlapDeg, [window], SEPARATION_STEP_MS));
}

/** Returns the part of `windows` in which one disc is entirely inside the other, or null. */
export function findContainmentInterval(
  getDiscs: GetDiscPair,
  windows: readonly TimeInterval[],
): TimeInterval | null {
  const getContainmentDeg = (timeMs: number) => computeContainmentDeg(getDiscs(timeMs));
  return getEnclosingInterval(findPositiveIntervals(getContainmentDeg, windows, SEPARATION_STEP_MS));
}

/** `intervals` must not be empty. */
export function findClosestApproachTime(getDiscs: GetDiscPair, intervals: readonly TimeInterval[]): number {
  return findPeakTime((timeMs) => -getDiscs(timeMs).separationDeg, intervals, SEPARATION_STEP_MS);
}

/** Returns the area of the segment that the common chord of two intersecting circles cuts from the first. */
function computeSegmentArea(radius: number, otherRadius: number, separation: number): number {
  const cosHalfAngle = (separation ** 2 + radius ** 2 - otherRadius ** 2) / (2 * separation * radius);
  const angleRad = 2 * Math.acos(clampValue(cosHalfAngle, -1, 1));
  return (radius ** 2 * (angleRad - Math.sin(angleRad))) / 2;
}

/** Returns the covered fraction of the target's area, in [0, 1]. */
export function computeCoveredFraction(discs: DiscPair): number {
  const { separationDeg, coverRadiusDeg, targetRadiusDeg } = discs;
  if (computeContainmentDeg(discs) >= 0) return Math.min(1, (coverRadiusDeg / targetRadiusDeg) ** 2);

  const overlapArea =
    computeSegmentArea(coverRadiusDeg, targetRadiusDeg, separationDeg) +
    computeSegmentArea(targetRadiusDeg, coverRadiusDeg, separationDeg);
  return overlapArea / (Math.PI * targetRadiusDeg ** 2);
}
