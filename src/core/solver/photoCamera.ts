import { convertVectorToEquatorial, type EquatorialPosition } from '@/core/astronomy/coordinates';
import { DEGREES_PER_RADIAN, normalizeDegrees } from '@/core/math/angles';
import { type Matrix3, transformVector, transposeMatrix } from '@/core/math/matrix3';
import {
  computeCrossProduct,
  computeDotProduct,
  computeSeparationDeg,
  normalizeVector,
  type Vector3,
} from '@/core/math/vector3';
import { getPhotoCenter, type PhotoPoint, type PhotoSize, rescalePoint } from '@/core/photos/photoSize';

/**
 * Maps the camera frame (x right, y down, z along the optical axis) to the pixels of a photo of the lens's size.
 * With radii in focal lengths, a pinhole radius u becomes d · (1 + `quarticDistortion` · d⁴),
 * where d satisfies the division model u = d / (1 + `divisionDistortion` · d²).
 */
export interface Lens extends PhotoSize {
  readonly focalLengthPx: number;
  /** Where the optical axis meets the photo. Cropping moves it off the centre. */
  readonly principalPoint: PhotoPoint;
  /** The ratio of the horizontal to the vertical scale: 1 unless an editor stretched the photo. */
  readonly aspectRatio: number;
  /** The shift in x per unit of y: 0 unless an editor corrected the perspective. */
  readonly skew: number;
  /** Negative for barrel distortion. */
  readonly divisionDistortion: number;
  readonly quarticDistortion: number;
  /** Whether x is negated, as in a photo from a front camera. */
  readonly isMirrored: boolean;
}

export interface PhotoCamera extends Lens {
  readonly j2000ToCamera: Matrix3;
}

export interface PhotoField {
  readonly center: EquatorialPosition;
  /** The angle across the long edge. */
  readonly fovDeg: number;
  /** The position angle in [0, 360) of the photo's up direction, east of north. */
  readonly rotationDeg: number;
}

/** The cosine of 87°, the largest angle from the optical axis that is projected. */
const MIN_AXIS_COSINE = 0.05;
const NEWTON_ITERATION_COUNT = 6;
const CELESTIAL_POLE: Vector3 = { x: 0, y: 0, z: 1 };

/** Returns a centred, unmirrored lens without distortion. */
export function createIdealLens(size: PhotoSize, focalLengthPx: number): Lens {
  return {
    widthPx: size.widthPx,
    heightPx: size.heightPx,
    focalLengthPx,
    principalPoint: getPhotoCenter(size),
    aspectRatio: 1,
    skew: 0,
    divisionDistortion: 0,
    quarticDistortion: 0,
    isMirrored: false,
  };
}

/**
 * Returns the position of a J2000 unit vector in the photo scaled to `size`; it may lie outside the frame.
 * Returns null behind the camera and beyond the radius where the distortion would fold back.
 */
export function projectJ2000ToPhoto(
  camera: PhotoCamera,
  direction: Vector3,
  size: PhotoSize = camera,
): PhotoPoint | null {
  // The fit calls this in its hot loop, so it inlines `transformVector`.
  const { x: j2000X, y: j2000Y, z: j2000Z } = direction;
  const axes = camera.j2000ToCamera;
  const x = axes[0].x * j2000X + axes[0].y * j2000Y + axes[0].z * j2000Z;
  const y = axes[1].x * j2000X + axes[1].y * j2000Y + axes[1].z * j2000Z;
  const z = axes[2].x * j2000X + axes[2].y * j2000Y + axes[2].z * j2000Z;
  if (z < MIN_AXIS_COSINE) return null;

  const squaredPinholeRadius = (x * x + y * y) / (z * z);
  const discriminant = 1 - 4 * camera.divisionDistortion * squaredPinholeRadius;
  if (discriminant <= 0) return null;

  const divisionScale = 2 / (1 + Math.sqrt(discriminant));
  const squaredRadius = squaredPinholeRadius * divisionScale * divisionScale;
  const quarticTerm = camera.quarticDistortion * squaredRadius * squaredRadius;
  if (1 + 5 * quarticTerm <= 0) return null;

  const scale = (camera.focalLengthPx * divisionScale * (1 + quarticTerm)) / z;
  const point = {
    xPx:
      camera.principalPoint.xPx +
      scale * ((camera.isMirrored ? -x : x) * camera.aspectRatio + y * camera.skew),
    yPx: camera.principalPoint.yPx + scale * y,
  };
  return size === camera ? point : rescalePoint(point, camera, size);
}

/** Returns the unit vector in the camera frame that `lens` projects to `point`. */
export function unprojectPhotoToCamera(lens: Lens, point: PhotoPoint): Vector3 {
  const offsetY = (point.yPx - lens.principalPoint.yPx) / lens.focalLengthPx;
  const offsetX =
    ((point.xPx - lens.principalPoint.xPx) / lens.focalLengthPx - offsetY * lens.skew) / lens.aspectRatio;
  const squaredRadius = offsetX * offsetX + offsetY * offsetY;

  let scale = 1;
  for (let iteration = 0; iteration < NEWTON_ITERATION_COUNT; iteration++) {
    const squaredDivisionRadius = squaredRadius * scale * scale;
    const quarticTerm = lens.quarticDistortion * squaredDivisionRadius * squaredDivisionRadius;
    scale -= (scale * (1 + quarticTerm) - 1) / (1 + 5 * quarticTerm);
  }
  return normalizeVector({
    x: (lens.isMirrored ? -offsetX : offsetX) * scale,
    y: offsetY * scale,
    z: 1 + lens.divisionDistortion * squaredRadius * scale * scale,
  });
}

/** The inverse of `projectJ2000ToPhoto` at the camera's own size. */
export function unprojectPhotoToJ2000(camera: PhotoCamera, point: PhotoPoint): Vector3 {
  return transformVector(transposeMatrix(camera.j2000ToCamera), unprojectPhotoToCamera(camera, point));
}

export function computePhotoField(camera: PhotoCamera): PhotoField {
  const { widthPx, heightPx } = camera;
  const { xPx, yPx } = getPhotoCenter(camera);
  const unprojectOffset = (offsetX: number, offsetY: number) =>
    unprojectPhotoToJ2000(camera, { xPx: xPx + offsetX, yPx: yPx + offsetY });

  const center = unprojectOffset(0, 0);
  const aboveCenter = unprojectOffset(0, -1);
  const east = computeCrossProduct(CELESTIAL_POLE, center);
  const north = computeCrossProduct(center, east);
  const rotationRad = Math.atan2(computeDotProduct(aboveCenter, east), computeDotProduct(aboveCenter, north));
  const [edgeX, edgeY] = widthPx >= heightPx ? [widthPx / 2, 0] : [0, heightPx / 2];
  return {
    center: convertVectorToEquatorial(center),
    fovDeg: computeSeparationDeg(unprojectOffset(-edgeX, -edgeY), unprojectOffset(edgeX, edgeY)),
    rotationDeg: normalizeDegrees(rotationRad * DEGREES_PER_RADIAN),
  };
}
