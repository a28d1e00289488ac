import type { Vector3 } from '@/core/math/vector3';
import type { PhotoPoint, PhotoSize } from '@/core/photos/photoSize';

import type { Detection } from '../detection/detectStars';
import type { FrameFit } from '../fitting/growFit';
import { hasDottedTrails } from '../fitting/starTrails';
import { mapYields } from '../mapYields';
import { matchPattern } from '../matching/matchPattern';
import { listPatterns, type Pattern, rankAnchors } from '../matching/patterns';
import { unprojectPhotoToCamera } from '../photoCamera';
import { sortByScore } from '../ranking';
import type { SolverIndex } from '../solverIndex';
import { type LensHypothesis, listLensHypotheses } from './lensHypotheses';
import { SEARCH_PASSES, type SearchPass } from './searchPlan';
import { getSearchResult, isSearchFinished, type SearchState, WORK_COSTS } from './searchState';
import { verifyPattern } from './verifyPattern';

interface LensView extends LensHypothesis {
  /** The unit vectors of the detections through the lens, filled in as patterns need them. */
  readonly directions: Vector3[];
}

const TOTAL_WORK_BUDGET = SEARCH_PASSES.reduce((sum, { workBudget }) => sum + workBudget, 0);
const WORK_PER_SLICE = 4000;

function* tryPattern(
  search: SearchState,
  pattern: Pattern,
  detections: readonly PhotoPoint[],
  views: readonly LensView[],
): Generator<void, void> {
  const detectionIndices = [...pattern.vertices, ...pattern.probes];
  const newIndices = detectionIndices.filter((index) => !views[0].directions[index]);
  let sliceEndWork = search.work;
  search.work += WORK_COSTS.pattern;
  for (const view of views) {
    if (search.work > sliceEndWork) {
      yield;
      sliceEndWork = search.work + WORK_PER_SLICE;
    }
    for (const index of newIndices) {
      view.directions[index] = unprojectPhotoToCamera(view.lens, detections[index]);
    }
    const { candidateCount, confirmed } = matchPattern(search.index, pattern, view.directions, view);
    search.candidateCount += candidateCount;
    search.work += WORK_COSTS.lookup + WORK_COSTS.candidate * candidateCount;
    for (const correspondences of confirmed) {
      yield* verifyPattern(search, detections, view.lens, correspondences);
      if (isSearchFinished(search)) return;
    }
  }
}

function* runPass(
  search: SearchState,
  pass: SearchPass,
  unrankedDetections: readonly Detection[],
  hypotheses: readonly LensHypothesis[],
): Generator<void, void> {
  const endWork = search.work + pass.workBudget;
  const detections = sortByScore(
    unrankedDetections,
    ({ strength, clutter }) => -strength / clutter ** pass.clutterExponent,
  );
  const points = detections.map(({ xPx, yPx }) => ({ x: xPx, y: yPx, z: 0 }));
  const views = hypotheses.map((hypothesis) => ({
    ...hypothesis,
    directions: new Array<Vector3>(points.length),
  }));
  for (const anchorIndex of yield* rankAnchors(points)) {
    yield;
    for (const pattern of listPatterns(points, anchorIndex, pass.maxInterloperCount)) {
      yield* tryPattern(search, pattern, detections, views);
      if (search.work > endWork || isSearchFinished(search)) return;
    }
  }
}

/**
 * Returns the camera that explains `detections`, with the chance of the whole search, or null.
 * Yields the used fraction of the work budget between slices.
 */
export function* searchSky(
  index: SolverIndex,
  size: PhotoSize,
  detections: readonly Detection[],
  focalLength35mm: number,
): Generator<number, FrameFit | null> {
  const search: SearchState = { index, work: 0, candidateCount: 0, bestFit: null, workAtUsableFit: Infinity };
  for (const pass of SEARCH_PASSES) {
    const hypotheses = listLensHypotheses(size, pass.lensFamilies, focalLength35mm);
    yield* mapYields(runPass(search, pass, detections, hypotheses), () =>
      Math.min(1, search.work / TOTAL_WORK_BUDGET),
    );
    if (isSearchFinished(search)) break;
  }
  const fit = getSearchResult(search);
  return fit && !hasDottedTrails(fit, detections) ? fit : null;
}
