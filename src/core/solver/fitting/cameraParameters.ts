import { type Matrix3, multiplyMatrices } from '@/core/math/matrix3';
import { computeCrossProduct, computeDotProduct, computeLength, normalizeVector } from '@/core/math/vector3';
import { computeDistancePx, getPhotoCenter } from '@/core/photos/photoSize';

import type { Lens, PhotoCamera } from '../photoCamera';

/**
 * A step holds eight entries of a homography that is applied to the camera frame, then the changes of the two
 * distortion coefficients. Positions are nearly linear in these, unlike in a rotation and a principal point,
 * so a fit converges even on a corner cropped from a wide photo.
 */
export const PARAMETER_COUNT = 10;

/** The standard deviations of a kind of photo from an ideal centred lens. */
export interface LensPrior {
  /** The offset of the principal point from the centre, in focal lengths. */
  readonly offset: number;
  /** The aspect ratio and the skew. */
  readonly stretch: number;
  /** The two distortion terms at the corners. */
  readonly divisionDistortion: number;
  readonly quarticDistortion: number;
  /** The number of stars that such a camera can be fitted to by chance, which are therefore no evidence. */
  readonly freeMatchCount: number;
}

/** A photo as the camera saved it. */
export const UNEDITED_PRIOR: LensPrior = {
  offset: 0.05,
  stretch: 0.001,
  divisionDistortion: 0.06,
  quarticDistortion: 0.03,
  freeMatchCount: 3,
};

/** A photo that was cropped off centre, stretched or corrected for perspective. */
export const EDITED_PRIOR: LensPrior = {
  offset: 0.3,
  stretch: 0.01,
  divisionDistortion: 0.06,
  quarticDistortion: 0.03,
  freeMatchCount: 4,
};

/** Returns `camera` changed by `step`. An RQ decomposition splits the homography into a rotation and a lens. */
export function applyStep(camera: PhotoCamera, step: readonly number[]): PhotoCamera {
  const { focalLengthPx, principalPoint, aspectRatio, skew, isMirrored } = camera;
  const signX = isMirrored ? -1 : 1;
  const lensMatrix: Matrix3 = [
    { x: signX * aspectRatio * focalLengthPx, y: skew * focalLengthPx, z: principalPoint.xPx },
    { x: 0, y: focalLengthPx, z: principalPoint.yPx },
    { x: 0, y: 0, z: 1 },
  ];
  const [rowX, rowY, rowZ] = multiplyMatrices(lensMatrix, [
    { x: 1 + step[0], y: step[1], z: step[2] },
    { x: step[3], y: 1 + step[4], z: step[5] },
    { x: step[6], y: step[7], z: 1 },
  ]);
  const axisZ = normalizeVector(rowZ);
  const axisX = normalizeVector(computeCrossProduct(rowY, axisZ));
  const axisY = computeCrossProduct(axisZ, axisX);
  const scale = computeLength(rowZ);
  const scaledFocalLength = computeDotProduct(rowY, axisY);
  return {
    widthPx: camera.widthPx,
    heightPx: camera.heightPx,
    focalLengthPx: scaledFocalLength / scale,
    principalPoint: {
      xPx: computeDotProduct(rowX, axisZ) / scale,
      yPx: computeDotProduct(rowY, axisZ) / scale,
    },
    aspectRatio: (signX * computeDotProduct(rowX, axisX)) / scaledFocalLength,
    skew: computeDotProduct(rowX, axisY) / scaledFocalLength,
    divisionDistortion: camera.divisionDistortion + step[8],
    quarticDistortion: camera.quarticDistortion + step[9],
    isMirrored,
    j2000ToCamera: multiplyMatrices([axisX, axisY, axisZ], camera.j2000ToCamera),
  };
}

/** Returns the deviations of `lens` from an ideal centred lens, in standard deviations of `prior`. */
export function computeLensDeviations(lens: Lens, prior: LensPrior): number[] {
  const center = getPhotoCenter(lens);
  const cornerRadiusPx = Math.hypot(center.xPx, center.yPx, computeDistancePx(center, lens.principalPoint));
  const squaredCornerRadius = (cornerRadiusPx / lens.focalLengthPx) ** 2;
  return [
    (lens.principalPoint.xPx - center.xPx) / lens.focalLengthPx / prior.offset,
    (lens.principalPoint.yPx - center.yPx) / lens.focalLengthPx / prior.offset,
    (lens.aspectRatio - 1) / prior.stretch,
    lens.skew / prior.stretch,
    (lens.divisionDistortion * squaredCornerRadius) / prior.divisionDistortion,
    (lens.quarticDistortion * squaredCornerRadius * squaredCornerRadius) / prior.quarticDistortion,
  ];
}
