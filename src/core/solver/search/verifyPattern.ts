import { getStarVector } from '@/core/catalog/catalog';
import type { PhotoPoint } from '@/core/photos/photoSize';

import { EDITED_PRIOR, type LensPrior, UNEDITED_PRIOR } from '../fitting/cameraParameters';
import { isCompleteFit } from '../fitting/fitQuality';
import { fitSeed, type FrameFit, growFit, type SeedFit } from '../fitting/growFit';
import { mapYields } from '../mapYields';
import type { Correspondence } from '../matching/probes';
import type { Lens } from '../photoCamera';
import { hasSettledFit, isSearchFinished, offerFit, type SearchState, WORK_COSTS } from './searchState';

/** Grows `seed` over the frame and offers the fit to `search`. Returns the fit if it became the best one. */
function* growSeed(
  search: SearchState,
  detections: readonly PhotoPoint[],
  seed: SeedFit,
  prior: LensPrior,
): Generator<void, FrameFit | null> {
  const fit = yield* mapYields(growFit(seed, prior, search.index.stars, detections), (starCount) => {
    search.work += WORK_COSTS.growthStep + WORK_COSTS.growthStar * starCount;
  });
  return fit && offerFit(search, fit) ? fit : null;
}

/** Tries a confirmed pattern as part of an unedited and of an edited photo, and keeps the best fit in `search`. */
export function* verifyPattern(
  search: SearchState,
  detections: readonly PhotoPoint[],
  lens: Lens,
  correspondences: readonly Correspondence[],
): Generator<void, void> {
  const observations = correspondences.map(({ detectionIndex, starIndex }) => ({
    point: detections[detectionIndex],
    direction: getStarVector(search.index.stars, starIndex),
  }));
  for (const prior of [UNEDITED_PRIOR, EDITED_PRIOR]) {
    if (isSearchFinished(search)) return;
    search.work += WORK_COSTS.seed;
    yield;
    const seed = fitSeed(lens, observations, prior);
    if (!seed || (hasSettledFit(search) && seed.camera.isMirrored === search.bestFit?.camera.isMirrored)) {
      continue;
    }

    const fit = yield* growSeed(search, detections, seed, prior);
    if (fit && prior === UNEDITED_PRIOR && !isCompleteFit(fit)) {
      yield* growSeed(search, detections, { camera: fit.camera, inliers: fit.matches }, EDITED_PRIOR);
    }
  }
}
