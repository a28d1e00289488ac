import { RADIANS_PER_DEGREE } from '@/core/math/angles';
import { getLongEdgePx, getPhotoCenter, type PhotoSize } from '@/core/photos/photoSize';

import type { ShapeTolerance } from '../matching/matchPattern';
import { createIdealLens, type Lens } from '../photoCamera';
import { sortByScore } from '../ranking';

/** A lens that gives the right triangle shapes, within the tolerance, for a range of focal lengths. */
export interface LensHypothesis extends ShapeTolerance {
  readonly lens: Lens;
}

/** Lenses that differ only in focal length. The fields are those of an ideal lens of the same focal length. */
export interface LensFamily {
  readonly minFovDeg: number;
  readonly maxFovDeg: number;
  /** Multiplies the tolerances and the focal step. The number of candidates grows with its square. */
  readonly toleranceFactor: number;
  /** The offset of the principal point from the centre, in long edges. */
  readonly offsetX?: number;
  readonly offsetY?: number;
  readonly divisionDistortion?: number;
}

/** The errors of side ratios and of size that centroid noise and an ordinary lens's distortion cause. */
const RATIO_TOLERANCE = 0.0035;
const SCALE_TOLERANCE = 1.015;
/** The step in tan² of half the field, as a fraction of 2 + tan², that keeps shapes within `RATIO_TOLERANCE`. */
const PERSPECTIVE_STEP = 0.04;
const MAX_FOCAL_STEP = 1.5;
const FULL_FRAME_DIAGONAL_MM = 43.27;

function sweepFocalLengths(size: PhotoSize, family: LensFamily): LensHypothesis[] {
  const { minFovDeg, maxFovDeg, toleranceFactor, offsetX = 0, offsetY = 0, divisionDistortion = 0 } = family;
  const longEdgePx = getLongEdgePx(size);
  const center = getPhotoCenter(size);
  const principalPoint = { xPx: center.xPx + offsetX * longEdgePx, yPx: center.yPx + offsetY * longEdgePx };
  const maxTangent = Math.tan((maxFovDeg / 2) * RADIANS_PER_DEGREE);

  const hypotheses: LensHypothesis[] = [];
  let tangent = Math.tan((minFovDeg / 2) * RADIANS_PER_DEGREE);
  while (tangent < maxTangent) {
    const squaredStep = 1 + toleranceFactor * PERSPECTIVE_STEP * (1 + 2 / (tangent * tangent));
    const focalStep = Math.min(MAX_FOCAL_STEP, Math.sqrt(squaredStep));
    const halfStep = Math.sqrt(focalStep);
    hypotheses.push({
      lens: {
        ...createIdealLens(size, longEdgePx / 2 / (tangent * halfStep)),
        principalPoint,
        divisionDistortion,
      },
      ratioTolerance: RATIO_TOLERANCE * toleranceFactor,
      scaleTolerance: halfStep * SCALE_TOLERANCE ** toleranceFactor,
    });
    tangent *= focalStep;
  }
  return hypotheses;
}

/** Returns the lenses that cover `families` for a photo of `size`, nearest to `focalLength35mm` first. */
export function listLensHypotheses(
  size: PhotoSize,
  families: readonly LensFamily[],
  focalLength35mm: number,
): LensHypothesis[] {
  const expectedFocalLengthPx =
    (focalLength35mm * Math.hypot(size.widthPx, size.heightPx)) / FULL_FRAME_DIAGONAL_MM;
  const hypotheses = families.flatMap((family) => sweepFocalLengths(size, family));
  return sortByScore(hypotheses, ({ lens }) =>
    Math.abs(Math.log(lens.focalLengthPx / expectedFocalLengthPx)),
  );
}
