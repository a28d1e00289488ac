import type { HorizontalPosition } from '@/core/astronomy/coordinates';
import {
  computeRotationVectorDeg,
  convertRotationVectorToQuaternion,
  type Quaternion,
} from '@/core/math/quaternion';
import { computeSmoothStep } from '@/core/math/scalars';
import { computeLength, scaleVector } from '@/core/math/vector3';
import type { ScreenPoint, Viewport } from '@/core/sky/projection';
import { MS_PER_SECOND } from '@/core/time/intervals';

import { applyViewOffset, computeDraggedPosition, computeViewOffset } from './levelView';

const MIN_EASING_DURATION_MS = 300;
const EASING_MS_PER_DEG = 2.5;
const INERTIA_TIME_CONSTANT_MS = 325;
const MIN_FLING_POINTS_PER_SECOND = 60;
const MAX_FLING_POINTS_PER_SECOND = 4000;
const INERTIA_END_POINTS_PER_SECOND = 5;

/** The end of a drag: the pointer's position in `viewport`, and its velocity in points per second. */
export interface DragRelease {
  readonly point: ScreenPoint;
  readonly velocity: ScreenPoint;
  readonly viewport: Viewport;
}

/** Returns the animated value at the monotonic `frameTimeMs`. The first call starts the animation. */
export type CameraAnimation<Value> = (frameTimeMs: number) => { value: Value; isFinished: boolean };

function createAnimation<Value>(
  durationMs: number,
  getValue: (elapsedMs: number) => Value,
): CameraAnimation<Value> {
  let startTimeMs: number | undefined;
  return (frameTimeMs) => {
    startTimeMs ??= frameTimeMs;
    const elapsedMs = frameTimeMs - startTimeMs;
    return { value: getValue(Math.min(elapsedMs, durationMs)), isFinished: elapsedMs >= durationMs };
  };
}

function createEasedAnimation<Value>(
  angleDeg: number,
  getValue: (fraction: number) => Value,
): CameraAnimation<Value> {
  const durationMs = MIN_EASING_DURATION_MS + angleDeg * EASING_MS_PER_DEG;
  return createAnimation(durationMs, (elapsedMs) => getValue(computeSmoothStep(0, durationMs, elapsedMs)));
}

/**
 * Animates the rotation that takes `target` to `start` down to the identity. Applied to a target that keeps
 * moving, it ends on that target without a discontinuity.
 */
export function createTransitionAnimation(
  start: Quaternion,
  target: Quaternion,
): CameraAnimation<Quaternion> {
  const offsetDeg = computeRotationVectorDeg(target, start);
  return createEasedAnimation(computeLength(offsetDeg), (fraction) =>
    convertRotationVectorToQuaternion(scaleVector(offsetDeg, 1 - fraction)),
  );
}

/** Animates a level view from `start` to `end` through the smaller azimuth difference. */
export function createTurnAnimation(
  start: HorizontalPosition,
  end: HorizontalPosition,
): CameraAnimation<HorizontalPosition> {
  const offset = computeViewOffset(start, end);
  const angleDeg = Math.hypot(offset.altitudeOffsetDeg, offset.azimuthOffsetDeg);
  return createEasedAnimation(angleDeg, (fraction) => applyViewOffset(start, offset, fraction));
}

/** Continues a drag from `start` at an exponentially decaying rate. Returns null for a slow release. */
export function createInertiaAnimation(
  start: HorizontalPosition,
  { point, velocity, viewport }: DragRelease,
  fovDeg: number,
): CameraAnimation<HorizontalPosition> | null {
  const releaseSpeed = Math.hypot(velocity.x, velocity.y);
  if (!Number.isFinite(releaseSpeed) || releaseSpeed < MIN_FLING_POINTS_PER_SECOND) return null;

  const endPoint = { x: point.x + velocity.x / releaseSpeed, y: point.y + velocity.y / releaseSpeed };
  const unitSegment = { startPoint: point, endPoint, viewport };
  const offsetPerPoint = computeViewOffset(start, computeDraggedPosition(start, unitSegment, fovDeg));

  const speed = Math.min(releaseSpeed, MAX_FLING_POINTS_PER_SECOND);
  const distancePoints = (speed * INERTIA_TIME_CONSTANT_MS) / MS_PER_SECOND;
  const durationMs = INERTIA_TIME_CONSTANT_MS * Math.log(speed / INERTIA_END_POINTS_PER_SECOND);
  return createAnimation(durationMs, (elapsedMs) => {
    const fraction = 1 - Math.exp(-elapsedMs / INERTIA_TIME_CONSTANT_MS);
    return applyViewOffset(start, offsetPerPoint, distancePoints * fraction);
  });
}
