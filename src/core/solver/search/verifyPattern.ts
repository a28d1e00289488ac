import { getStarVector } from '@/core/catalog/catalog';
import type { PhotoPoint } from '@/core/photos/photoSize';

import { EDITED_PRIOR, UNEDITED_PRIOR } from '../fitting/cameraParameters';
import { fitSeed, type FrameFit, getMatchRadiusPx, growFit } from '../fitting/growFit';
import { mapYields } from '../mapYields';
import type { Correspondence } from '../matching/probes';
import type { Lens } from '../photoCamera';
import { type SearchState, WORK_COSTS } from './searchState';

const MAX_RESIDUAL_RMS_PX = 2;
const MAX_LOG10_CHANCE = -7;

/** Residuals are in match radii, where chance matches have an RMS of 0.7 and true ones about 0.15. */
const CONCLUSIVE_FIT = { minExplainedShare: 0.8, maxResidual: 0.26 };
/** A fit that holds in only part of the frame explains few stars, and its residual grows toward that part's edge. */
const PARTIAL_FIT = { maxExplainedShare: 0.7, minResidual: 0.4 };

/** The work spent after an inconclusive fit on finding a better one. */
const IMPROVEMENT_WORK = 300_000;
/** The work spent on finding the sky itself after a fit that may be its reflection in water. */
const REFLECTION_WORK = 2_000_000;
/** A fit that explains less leaves enough bright stars for a second sky. */
const MIN_DOMINANT_SHARE = 0.45;

function getRelativeResidual({ camera, residualRmsPx }: FrameFit): number {
  return residualRmsPx / getMatchRadiusPx(camera);
}

/** Returns log10 of the probability that any of the candidates tried so far leads to as good a fit by chance. */
export function computeSearchLog10Chance(search: SearchState, fit: FrameFit): number {
  return fit.log10Chance + Math.log10(search.candidateCount);
}

function isAcceptable(search: SearchState, fit: FrameFit): boolean {
  const isPartial =
    fit.explainedShare < PARTIAL_FIT.maxExplainedShare && getRelativeResidual(fit) > PARTIAL_FIT.minResidual;
  const isLikelyReflection = fit.camera.isMirrored && fit.explainedShare < MIN_DOMINANT_SHARE;
  return (
    !isPartial &&
    !isLikelyReflection &&
    fit.residualRmsPx < MAX_RESIDUAL_RMS_PX &&
    computeSearchLog10Chance(search, fit) < MAX_LOG10_CHANCE
  );
}

function isConclusive(fit: FrameFit): boolean {
  return (
    fit.explainedShare >= CONCLUSIVE_FIT.minExplainedShare &&
    getRelativeResidual(fit) <= CONCLUSIVE_FIT.maxResidual
  );
}

/** Returns whether the search has a fit that more work is unlikely to improve. */
export function hasFinalFit({ bestFit, work, workAtFirstFit }: SearchState): boolean {
  if (!bestFit) return false;
  const mayBeReflection = bestFit.camera.isMirrored || bestFit.explainedShare < MIN_DOMINANT_SHARE;
  return (
    isConclusive(bestFit) || work > workAtFirstFit + (mayBeReflection ? REFLECTION_WORK : IMPROVEMENT_WORK)
  );
}

/** Grows a confirmed pattern into a fit of the whole frame, and keeps it in `search` if it is the best so far. */
export function* verifyPattern(
  search: SearchState,
  detections: readonly PhotoPoint[],
  lens: Lens,
  correspondences: readonly Correspondence[],
): Generator<void, void> {
  const { stars } = search.index;
  const observations = correspondences.map(({ detectionIndex, starIndex }) => ({
    point: detections[detectionIndex],
    direction: getStarVector(stars, starIndex),
  }));
  for (const prior of [UNEDITED_PRIOR, EDITED_PRIOR]) {
    if (hasFinalFit(search)) return;
    search.work += WORK_COSTS.seed;
    yield;
    const seed = fitSeed(lens, observations, prior);
    const isSeekingMirrorImage = search.work > search.workAtFirstFit + IMPROVEMENT_WORK;
    if (!seed || (isSeekingMirrorImage && seed.camera.isMirrored === search.bestFit?.camera.isMirrored))
      {continue;}

    const fit = yield* mapYields(growFit(seed, prior, stars, detections), (starCount) => {
      search.work += WORK_COSTS.growthStep + WORK_COSTS.growthStar * starCount;
    });
    if (fit && isAcceptable(search, fit) && fit.log10Chance < (search.bestFit?.log10Chance ?? 0)) {
      search.bestFit = fit;
      search.workAtFirstFit = Math.min(search.workAtFirstFit, search.work);
    }
  }
}
