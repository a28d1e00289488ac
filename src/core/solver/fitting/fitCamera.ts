import { type Matrix3, multiplyMatrices, transposeMatrix } from '@/core/math/matrix3';
import {
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  computeSeparationDeg,
  normalizeVector,
  subtractVectors,
  type Vector3,
} from '@/core/math/vector3';
import type { PhotoPoint } from '@/core/photos/photoSize';

import { type Lens, type PhotoCamera, projectJ2000ToPhoto, unprojectPhotoToCamera } from '../photoCamera';
import { applyStep, computeLensDeviations, type LensPrior, PARAMETER_COUNT } from './cameraParameters';
import {
  addObservation,
  createNormalEquations,
  type NormalEquations,
  solveNormalEquations,
} from './leastSquares';

/** A detection and the J2000 unit vector of the star that it is taken for. */
export interface Observation {
  readonly point: PhotoPoint;
  readonly direction: Vector3;
}

const DIFFERENTIATION_STEP = 1e-6;
const UNIT_STEPS = Array.from({ length: PARAMETER_COUNT }, (_, parameter) =>
  Array.from({ length: PARAMETER_COUNT }, (_, index) => (index === parameter ? DIFFERENTIATION_STEP : 0)),
);

/** Returns the rotation into a frame that is fixed to two unit vectors. */
function createPairFrame(a: Vector3, b: Vector3): Matrix3 {
  const bisector = normalizeVector(addVectors(a, b));
  const baseline = normalizeVector(subtractVectors(a, b));
  return [bisector, baseline, computeCrossProduct(bisector, baseline)];
}

function isRightHanded([a, b, c]: readonly Vector3[]): boolean {
  return computeDotProduct(computeCrossProduct(a, b), c) >= 0;
}

/** Returns `assumedLens` scaled, mirrored and turned to align the first two observations and the side of the third. */
export function estimateCamera(assumedLens: Lens, observations: readonly Observation[]): PhotoCamera {
  const triangle = observations.slice(0, 3);
  const unprojectTriangle = (lens: Lens) => triangle.map(({ point }) => unprojectPhotoToCamera(lens, point));
  const stars = triangle.map(({ direction }) => direction);
  const assumedRays = unprojectTriangle(assumedLens);
  const scale =
    computeSeparationDeg(assumedRays[0], assumedRays[1]) / computeSeparationDeg(stars[0], stars[1]);
  const lens = {
    ...assumedLens,
    focalLengthPx: assumedLens.focalLengthPx * scale,
    isMirrored: isRightHanded(assumedRays) !== isRightHanded(stars),
  };
  const rays = unprojectTriangle(lens);
  const pairToCamera = transposeMatrix(createPairFrame(rays[0], rays[1]));
  return { ...lens, j2000ToCamera: multiplyMatrices(pairToCamera, createPairFrame(stars[0], stars[1])) };
}

/** Pulls the lens toward an ideal one, which keeps a fit to few stars from bending. */
function addLensPrior(
  equations: NormalEquations,
  prior: LensPrior,
  camera: PhotoCamera,
  perturbedCameras: readonly PhotoCamera[],
): void {
  const perturbedDeviations = perturbedCameras.map((perturbed) => computeLensDeviations(perturbed, prior));
  computeLensDeviations(camera, prior).forEach((deviation, index) => {
    const gradient = perturbedDeviations.map(
      (deviations) => (deviations[index] - deviation) / DIFFERENTIATION_STEP,
    );
    addObservation(equations, gradient, -deviation, 1);
  });
}

/**
 * Returns `camera` after one Gauss-Newton step toward `observations`.
 * The Cauchy loss halves the weight of an observation whose residual is `outlierScalePx`.
 */
export function improveCamera(
  camera: PhotoCamera,
  observations: readonly Observation[],
  prior: LensPrior,
  outlierScalePx: number,
): PhotoCamera {
  const equations = createNormalEquations(PARAMETER_COUNT);
  const perturbedCameras = UNIT_STEPS.map((step) => applyStep(camera, step));
  const gradientX = new Float64Array(PARAMETER_COUNT);
  const gradientY = new Float64Array(PARAMETER_COUNT);
  for (const { point, direction } of observations) {
    const projected = projectJ2000ToPhoto(camera, direction);
    if (!projected) continue;
    for (let parameter = 0; parameter < PARAMETER_COUNT; parameter++) {
      const perturbed = projectJ2000ToPhoto(perturbedCameras[parameter], direction) ?? projected;
      gradientX[parameter] = (perturbed.xPx - projected.xPx) / DIFFERENTIATION_STEP;
      gradientY[parameter] = (perturbed.yPx - projected.yPx) / DIFFERENTIATION_STEP;
    }
    const residualX = point.xPx - projected.xPx;
    const residualY = point.yPx - projected.yPx;
    const weight =
      1 / (1 + (residualX * residualX + residualY * residualY) / (outlierScalePx * outlierScalePx));
    addObservation(equations, gradientX, residualX, weight);
    addObservation(equations, gradientY, residualY, weight);
  }
  addLensPrior(equations, prior, camera, perturbedCameras);
  return applyStep(camera, solveNormalEquations(equations));
}
