import {
  convertEnuToHorizontal,
  convertHorizontalToEnu,
  type HorizontalPosition,
} from '@/core/astronomy/coordinates';
import { DEGREES_PER_RADIAN, normalizeDegrees } from '@/core/math/angles';
import { transformVector } from '@/core/math/matrix3';
import { clampValue, computeSmoothStep, interpolateLinear } from '@/core/math/scalars';
import { addVectors, computeSeparationDeg, scaleVector, type Vector3 } from '@/core/math/vector3';
import { computeEnuToCamera, getViewDirectionEnu, type SkyCamera } from '@/core/sky/camera';
import {
  createProjection,
  isInsideViewport,
  projectEnuToScreen,
  type ScreenPoint,
  type Viewport,
} from '@/core/sky/projection';

import { computeViewOffset } from './levelView';

/** The distance by which the arrow stops short of a target that is on the screen. */
const ARROW_GAP_POINTS = 48;

/** A bound nearer to the centre than this does not stop the arrow, which slides along it instead. */
const MIN_REACH_POINTS = 80;

/** The height over which the arrow moves aside as it approaches `excludedCorner` from below. */
const CORNER_EASING_POINTS = 60;

/** The ranges over which the arrow changes from the great circle to a horizontal turn. */
const TURN_AZIMUTH_RANGE_DEG = [80, 130] as const;
const TURN_SEPARATION_RANGE_DEG = [65, 85] as const;
/** The view's azimuth is unstable near the zenith and nadir, so the great circle applies there. */
const TURN_VIEW_ALTITUDE_RANGE_DEG = [85, 70] as const;
/** A target this near the zenith or nadir is reached without turning. */
const TURN_TARGET_ALTITUDE_RANGE_DEG = [86, 82] as const;

/** Edges in points from the viewport's top-left corner. */
interface ArrowBounds {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export interface AimScene {
  readonly camera: SkyCamera;
  readonly target: HorizontalPosition;
  readonly viewport: Viewport;
  /** The rectangle that contains the arrow's centre. */
  readonly arrowBounds: ArrowBounds;
  /** The arrow's centre stays out of the region above and to the right of this point. */
  readonly excludedCorner?: ScreenPoint;
}

export interface AimMarkers {
  /** The arrow's direction in [0, 360), clockwise from the top of the screen. */
  readonly arrowAngleDeg: number;
  /** The arrow's centre: on the edge of `arrowBounds`, or short of the target if that is nearer. */
  readonly arrowPoint: ScreenPoint;
  /** The target's position, or null if it is outside the viewport. */
  readonly targetPoint: ScreenPoint | null;
}

/**
 * Returns 1 if the way to `target` is a horizontal turn, 0 if it is the great circle, or a blend. The great circle
 * to a target behind the user passes overhead, where neither a person nor a drag can follow.
 */
export function computeTurnWeight(viewDirection: Vector3, target: HorizontalPosition): number {
  const view = convertEnuToHorizontal(viewDirection);
  const separationDeg = computeSeparationDeg(viewDirection, convertHorizontalToEnu(target));
  return (
    computeSmoothStep(...TURN_AZIMUTH_RANGE_DEG, Math.abs(computeViewOffset(view, target).azimuthOffsetDeg)) *
    computeSmoothStep(...TURN_SEPARATION_RANGE_DEG, separationDeg) *
    computeSmoothStep(...TURN_VIEW_ALTITUDE_RANGE_DEG, Math.abs(view.altitudeDeg)) *
    computeSmoothStep(...TURN_TARGET_ALTITUDE_RANGE_DEG, Math.abs(target.altitudeDeg))
  );
}

/** Returns the ENU vector that the arrow points toward. */
function computeWaypointEnu(viewDirection: Vector3, target: HorizontalPosition): Vector3 {
  const view = convertEnuToHorizontal(viewDirection);
  const targetDirection = convertHorizontalToEnu(target);
  const { azimuthOffsetDeg } = computeViewOffset(view, target);
  const turnWeight = computeTurnWeight(viewDirection, target);
  const turnAzimuthDeg = view.azimuthDeg + (azimuthOffsetDeg >= 0 ? 90 : -90);
  const turnDirection = convertHorizontalToEnu({ altitudeDeg: 0, azimuthDeg: turnAzimuthDeg });
  return addVectors(scaleVector(targetDirection, 1 - turnWeight), scaleVector(turnDirection, turnWeight));
}

/** Returns the multiple of `step` at which a coordinate that starts at `origin` leaves [`minimum`, `maximum`]. */
function computeExitDistance(origin: number, step: number, minimum: number, maximum: number): number {
  if (step === 0) return Infinity;
  return Math.max(MIN_REACH_POINTS, step > 0 ? maximum - origin : origin - minimum) / Math.abs(step);
}

function avoidCorner(point: ScreenPoint, corner: ScreenPoint | undefined): ScreenPoint {
  if (!corner || point.x <= corner.x) return point;
  const clearance = computeSmoothStep(corner.y, corner.y + CORNER_EASING_POINTS, point.y);
  return { x: interpolateLinear(corner.x, point.x, clearance), y: point.y };
}

/** Returns the screen geometry of the Aim arrow and ring. */
export function computeAimMarkers(scene: AimScene): AimMarkers {
  const { camera, target, viewport, arrowBounds, excludedCorner } = scene;
  const enuToCamera = computeEnuToCamera(camera.orientation);
  const projection = createProjection(enuToCamera, camera.fovDeg, viewport);
  const targetPoint = projectEnuToScreen(projection, convertHorizontalToEnu(target));

  const waypoint = transformVector(
    enuToCamera,
    computeWaypointEnu(getViewDirectionEnu(camera.orientation), target),
  );
  const angleRad = Math.atan2(waypoint.x, waypoint.y);
  const stepX = Math.sin(angleRad);
  const stepY = -Math.cos(angleRad);

  const { left, top, right, bottom } = arrowBounds;
  const centerX = viewport.width / 2;
  const centerY = viewport.height / 2;
  const distance = Math.min(
    computeExitDistance(centerX, stepX, left, right),
    computeExitDistance(centerY, stepY, top, bottom),
    Math.max(0, Math.hypot(targetPoint.x - centerX, targetPoint.y - centerY) - ARROW_GAP_POINTS),
  );
  const arrowPoint = {
    x: clampValue(centerX + stepX * distance, left, right),
    y: clampValue(centerY + stepY * distance, top, bottom),
  };
  return {
    arrowAngleDeg: normalizeDegrees(angleRad * DEGREES_PER_RADIAN),
    arrowPoint: avoidCorner(arrowPoint, excludedCorner),
    targetPoint: isInsideViewport(targetPoint, viewport) ? targetPoint : null,
  };
}
