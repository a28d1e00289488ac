import {
  convertEnuToHorizontal,
  convertHorizontalToEnu,
  type HorizontalPosition,
} from '@/core/astronomy/coordinates';
import {
  DEGREES_PER_RADIAN,
  normalizeDegrees,
  normalizeSignedDegrees,
  RADIANS_PER_DEGREE,
} from '@/core/math/angles';
import { rotateVector } from '@/core/math/quaternion';
import { clampValue, interpolateLinear } from '@/core/math/scalars';
import { addVectors, computeDotProduct, normalizeVector, type Vector3 } from '@/core/math/vector3';
import { DEVICE_RIGHT, getViewDirectionEnu, type SkyCamera } from '@/core/sky/camera';
import {
  computeProjectionScale,
  type ScreenPoint,
  unprojectScreenToCamera,
  type Viewport,
} from '@/core/sky/projection';

/** Puts the horizon in the lower quarter of the default field of view, above the bottom controls. */
const STARTING_ALTITUDE_DEG = 22;
/** The largest shift of the view direction that levelling may cause, as a fraction of the field of view. */
const MAX_LEVELLING_SHIFT_FRACTION = 0.1;
const DRAG_STEP_POINTS = 8;
/** The half-height of the screen band around the zenith or nadir in which a horizontal drag is damped. */
const DRAG_DAMPING_POINTS = 80;

/** A signed difference between two horizontal positions. Positive is up and to the right. */
export interface ViewOffset {
  readonly altitudeOffsetDeg: number;
  readonly azimuthOffsetDeg: number;
}

/** A straight pointer movement in `viewport`. */
export interface DragSegment {
  readonly startPoint: ScreenPoint;
  readonly endPoint: ScreenPoint;
  readonly viewport: Viewport;
}

/** Returns the offset from `start` to `end`, with the azimuth offset in [-180, 180). */
export function computeViewOffset(start: HorizontalPosition, end: HorizontalPosition): ViewOffset {
  return {
    altitudeOffsetDeg: end.altitudeDeg - start.altitudeDeg,
    azimuthOffsetDeg: normalizeSignedDegrees(end.azimuthDeg - start.azimuthDeg),
  };
}

/** Returns `position` moved by `factor` times `offset`, with the altitude clamped to [-90, 90]. */
export function applyViewOffset(
  position: HorizontalPosition,
  offset: ViewOffset,
  factor = 1,
): HorizontalPosition {
  return {
    altitudeDeg: clampValue(position.altitudeDeg + offset.altitudeOffsetDeg * factor, -90, 90),
    azimuthDeg: normalizeDegrees(position.azimuthDeg + offset.azimuthOffsetDeg * factor),
  };
}

/** Returns the view for a device without an attitude: toward the equator, with the horizon visible. */
export function getStartingPosition(latitudeDeg: number): HorizontalPosition {
  return { altitudeDeg: STARTING_ALTITUDE_DEG, azimuthDeg: latitudeDeg >= 0 ? 180 : 0 };
}

/** Returns the level view that draws `target` on the vertical centre line, `screenY` points from the top. */
export function computeFramingPosition(
  target: HorizontalPosition,
  screenY: number,
  viewport: Viewport,
  fovDeg: number,
): HorizontalPosition {
  const offsetRad = 2 * Math.atan((screenY - viewport.height / 2) / computeProjectionScale(fovDeg, viewport));
  return applyViewOffset(target, { altitudeOffsetDeg: offsetRad * DEGREES_PER_RADIAN, azimuthOffsetDeg: 0 });
}

/**
 * Returns the position of the level view that replaces a camera with roll. It is the view direction, except
 * near the zenith and nadir, where that could rotate the picture by 180° and a small shift levels it instead.
 */
export function findLevelPosition({ orientation, fovDeg }: SkyCamera): HorizontalPosition {
  const viewDirection = getViewDirectionEnu(orientation);
  const viewPosition = convertEnuToHorizontal(viewDirection);
  if (90 - Math.abs(viewPosition.altitudeDeg) > fovDeg * MAX_LEVELLING_SHIFT_FRACTION) return viewPosition;

  const azimuthDeg = normalizeDegrees(
    convertEnuToHorizontal(rotateVector(orientation, DEVICE_RIGHT)).azimuthDeg - 90,
  );
  const forward = computeDotProduct(viewDirection, convertHorizontalToEnu({ altitudeDeg: 0, azimuthDeg }));
  return { altitudeDeg: Math.atan2(viewDirection.z, Math.max(0, forward)) * DEGREES_PER_RADIAN, azimuthDeg };
}

/**
 * Returns the azimuth change per unit of sideways movement of a ray with the horizontal component `forward`.
 * The exact value, 1 / `forward`, is unbounded on the screen row through the zenith or nadir. Near that row it
 * is limited, and it changes sign beyond the row, so that a drag across the screen centre always has an effect.
 */
function computeAzimuthGain(forward: number, dampingRad: number): number {
  if (Math.abs(forward) >= dampingRad) return 1 / forward;
  return Math.min(1, 1 + (2 * forward) / dampingRad) / dampingRad;
}

/**
 * Returns the first-order offset of a level view at `altitudeDeg` that moves the sky from `startRay` to
 * `endRay`, two nearby unit vectors in camera axes.
 */
function computeDragStep(
  altitudeDeg: number,
  startRay: Vector3,
  endRay: Vector3,
  dampingRad: number,
): ViewOffset {
  const ray = normalizeVector(addVectors(startRay, endRay));
  const sinAltitude = Math.sin(altitudeDeg * RADIANS_PER_DEGREE);
  const cosAltitude = Math.cos(altitudeDeg * RADIANS_PER_DEGREE);
  const forward = -ray.z * cosAltitude - ray.y * sinAltitude;
  const up = ray.y * cosAltitude - ray.z * sinAltitude;

  const azimuthRad = (startRay.x - endRay.x) * computeAzimuthGain(forward, dampingRad);
  const pitchRad = Math.atan2(startRay.y, -startRay.z) - Math.atan2(endRay.y, -endRay.z);
  // A change of azimuth also moves an off-centre ray vertically; the second term cancels that.
  const altitudeRad = pitchRad - (azimuthRad * up * ray.x) / (1 - ray.x ** 2);
  return {
    altitudeOffsetDeg: altitudeRad * DEGREES_PER_RADIAN,
    azimuthOffsetDeg: azimuthRad * DEGREES_PER_RADIAN,
  };
}

/** Returns the level view in which the sky that was at the segment's start point is at its end point. */
export function computeDraggedPosition(
  startPosition: HorizontalPosition,
  { startPoint, endPoint, viewport }: DragSegment,
  fovDeg: number,
): HorizontalPosition {
  const scale = computeProjectionScale(fovDeg, viewport);
  const dampingRad = (2 * DRAG_DAMPING_POINTS) / scale;
  const stepCount = Math.ceil(
    Math.hypot(endPoint.x - startPoint.x, endPoint.y - startPoint.y) / DRAG_STEP_POINTS,
  );

  // Integrates `computeDragStep` along the segment with the midpoint method.
  let position = startPosition;
  let startRay = unprojectScreenToCamera({ viewport, scale }, startPoint);
  for (let stepIndex = 1; stepIndex <= stepCount; stepIndex++) {
    const x = interpolateLinear(startPoint.x, endPoint.x, stepIndex / stepCount);
    const y = interpolateLinear(startPoint.y, endPoint.y, stepIndex / stepCount);
    const endRay = unprojectScreenToCamera({ viewport, scale }, { x, y });
    const predictedOffset = computeDragStep(position.altitudeDeg, startRay, endRay, dampingRad);
    const midpoint = applyViewOffset(position, predictedOffset, 0.5);
    position = applyViewOffset(position, computeDragStep(midpoint.altitudeDeg, startRay, endRay, dampingRad));
    startRay = endRay;
  }
  return position;
}
