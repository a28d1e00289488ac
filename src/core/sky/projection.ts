import { RADIANS_PER_DEGREE } from '@/core/math/angles';
import type { Matrix3 } from '@/core/math/matrix3';
import type { Vector3 } from '@/core/math/vector3';

/** The size of the drawing area, in points. */
export interface Viewport {
  readonly width: number;
  readonly height: number;
}

/** A position in points from the viewport's top-left corner, with y down. */
export interface ScreenPoint {
  readonly x: number;
  readonly y: number;
}

/** A stereographic projection with one scale for both axes. */
export interface SkyProjection {
  /** The rows are the camera's axes in ENU: x right, y up, z toward the user. The view direction is -z. */
  readonly enuToCamera: Matrix3;
  readonly viewport: Viewport;
  /** A direction at angle θ from the view direction projects `scale` · tan(θ / 2) points from the centre. */
  readonly scale: number;
}

/** Keeps the direction opposite the view direction, which projects to infinity, finite. */
const MIN_PROJECTION_DIVISOR = 1e-9;

/** Returns the `scale` of the projection in which `fovDeg` spans the long edge of `viewport`. */
export function computeProjectionScale(fovDeg: number, { width, height }: Viewport): number {
  return Math.max(width, height) / 2 / Math.tan((fovDeg * RADIANS_PER_DEGREE) / 4);
}

export function createProjection(enuToCamera: Matrix3, fovDeg: number, viewport: Viewport): SkyProjection {
  return { enuToCamera, viewport, scale: computeProjectionScale(fovDeg, viewport) };
}

/** Returns the angle from the centre of the view to a corner of the viewport extended by `margin` points. */
export function computeViewRadiusRad({ viewport, scale }: SkyProjection, margin = 0): number {
  return 2 * Math.atan(Math.hypot(viewport.width / 2 + margin, viewport.height / 2 + margin) / scale);
}

/** Returns the position of a unit vector in the frame that `frameToCamera` rotates. It is a hot path, so it is inlined. */
export function projectToScreen(
  { viewport, scale }: SkyProjection,
  frameToCamera: Matrix3,
  { x, y, z }: Vector3,
): ScreenPoint {
  const right = frameToCamera[0];
  const up = frameToCamera[1];
  const back = frameToCamera[2];
  const divisor = 1 - (back.x * x + back.y * y + back.z * z);
  if (divisor < MIN_PROJECTION_DIVISOR) return { x: scale / MIN_PROJECTION_DIVISOR, y: viewport.height / 2 };
  const factor = scale / divisor;
  return {
    x: viewport.width / 2 + (right.x * x + right.y * y + right.z * z) * factor,
    y: viewport.height / 2 - (up.x * x + up.y * y + up.z * z) * factor,
  };
}

/** Returns the position of the unit vector `enuDirection`, which may be far outside the viewport. */
export function projectEnuToScreen(projection: SkyProjection, enuDirection: Vector3): ScreenPoint {
  return projectToScreen(projection, projection.enuToCamera, enuDirection);
}

/** Returns the unit vector, in camera axes, of the direction that is drawn at `point`. */
export function unprojectScreenToCamera(
  { viewport, scale }: Pick<SkyProjection, 'viewport' | 'scale'>,
  point: ScreenPoint,
): Vector3 {
  const planeX = (point.x - viewport.width / 2) / scale;
  const planeY = (viewport.height / 2 - point.y) / scale;
  const factor = 2 / (1 + planeX * planeX + planeY * planeY);
  return { x: planeX * factor, y: planeY * factor, z: 1 - factor };
}

/** Returns the sine of the altitude of the direction that is drawn at `point`. */
export function computeAltitudeSine(projection: SkyProjection, point: ScreenPoint): number {
  const { x, y, z } = unprojectScreenToCamera(projection, point);
  const { enuToCamera } = projection;
  return enuToCamera[0].z * x + enuToCamera[1].z * y + enuToCamera[2].z * z;
}

/** Returns true if `point` is inside `viewport` extended by `margin` points on every side. */
export function isInsideViewport({ x, y }: ScreenPoint, { width, height }: Viewport, margin = 0): boolean {
  return x >= -margin && x <= width + margin && y >= -margin && y <= height + margin;
}
