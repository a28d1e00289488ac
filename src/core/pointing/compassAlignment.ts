import type { HorizontalPosition } from '@/core/astronomy/coordinates';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import type { Quaternion } from '@/core/math/quaternion';
import { getViewPosition } from '@/core/sky/camera';

import { computeViewOffset } from './levelView';
import { isNearSun } from './sunProximity';

/** Altitude comes from gravity, which interference does not affect, so a larger error means another object. */
const MAX_ALTITUDE_ERROR_DEG = 10;
const MIN_REFERENCE_ALTITUDE_DEG = 8;
/** A pointing error becomes a heading error 1 / cos(altitude) times as large: 2.4 times at this altitude. */
const MAX_REFERENCE_ALTITUDE_DEG = 65;

/** The faintest planet or star that a beginner can identify without the map, darkest sky first. */
const MAGNITUDE_LIMITS = [
  { maxSunAltitudeDeg: -9, maxMagnitude: 1.7 },
  { maxSunAltitudeDeg: -6, maxMagnitude: 0.5 },
  { maxSunAltitudeDeg: -3, maxMagnitude: -2 },
];

export interface AlignmentCandidate {
  readonly object: SkyObjectRef;
  readonly position: HorizontalPosition;
  readonly magnitude: number;
}

export type AlignmentResult =
  /** `headingCorrectionDeg` is in [-180, 180) and replaces any earlier correction. */
  | { readonly status: 'aligned'; readonly headingCorrectionDeg: number }
  /** The device points more than 10° above or below the reference. */
  | { readonly status: 'pointingTooHigh' | 'pointingTooLow' };

/**
 * Returns the heading correction for a device that points at `reference`. `uncorrectedAttitude` rotates device
 * axes to ENU, with the declination and without any earlier correction.
 */
export function computeHeadingCorrection(
  uncorrectedAttitude: Quaternion,
  reference: HorizontalPosition,
): AlignmentResult {
  const { altitudeOffsetDeg, azimuthOffsetDeg } = computeViewOffset(
    getViewPosition(uncorrectedAttitude),
    reference,
  );
  if (altitudeOffsetDeg > MAX_ALTITUDE_ERROR_DEG) return { status: 'pointingTooLow' };
  if (altitudeOffsetDeg < -MAX_ALTITUDE_ERROR_DEG) return { status: 'pointingTooHigh' };
  return { status: 'aligned', headingCorrectionDeg: azimuthOffsetDeg };
}

function isIdentifiable({ object, magnitude }: AlignmentCandidate, sunAltitudeDeg: number): boolean {
  if (object.kind === 'deepSky' || object.kind === 'constellation' || object.id === 'sun') return false;
  if (object.id === 'moon') return true;
  return MAGNITUDE_LIMITS.some(
    (limit) => sunAltitudeDeg <= limit.maxSunAltitudeDeg && magnitude <= limit.maxMagnitude,
  );
}

function isUsablePosition(position: HorizontalPosition, sunPosition: HorizontalPosition): boolean {
  return (
    position.altitudeDeg >= MIN_REFERENCE_ALTITUDE_DEG &&
    position.altitudeDeg <= MAX_REFERENCE_ALTITUDE_DEG &&
    !isNearSun(position, sunPosition)
  );
}

/**
 * Returns the `candidates` that the user can align on, brightest first: the Moon, and planets and stars that
 * are bright enough for the twilight, at altitudes of 8° to 65° and at least 30° from the Sun. Can be empty.
 */
export function selectAlignmentReferences<Candidate extends AlignmentCandidate>(
  candidates: readonly Candidate[],
  sunPosition: HorizontalPosition,
): Candidate[] {
  return candidates
    .filter((candidate) => isIdentifiable(candidate, sunPosition.altitudeDeg))
    .filter((candidate) => isUsablePosition(candidate.position, sunPosition))
    .sort((a, b) => a.magnitude - b.magnitude);
}
