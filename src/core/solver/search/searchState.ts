import { isCompleteFit, isUsableFit, mayBeReflection } from '../fitting/fitQuality';
import type { FrameFit } from '../fitting/growFit';
import type { SolverIndex } from '../solverIndex';

export interface SearchState {
  readonly index: SolverIndex;
  work: number;
  /** The number of catalog triangles tried, each of which was a chance for a false match. */
  candidateCount: number;
  /** The fit that is least likely to be chance. If it is not usable, no weaker fit replaces it. */
  bestFit: FrameFit | null;
  /** The value of `work` when the first usable fit was found, or Infinity. */
  workAtUsableFit: number;
}

/**
 * The relative cost of each operation, about 1 per microsecond on Hermes.
 * The search is bounded by their sum and not by a clock, so every phone gives the same answer.
 */
export const WORK_COSTS = {
  pattern: 200,
  lookup: 12,
  candidate: 3,
  seed: 1200,
  growthStep: 300,
  growthStar: 20,
};

/** The work spent after an incomplete fit on finding a better one. */
const IMPROVEMENT_WORK = 300_000;
/** The work spent on finding the sky itself after a fit that may be its reflection. */
const REFLECTION_WORK = 1_500_000;
const MAX_LOG10_CHANCE = -7;

/** Returns log10 of the probability that any of the candidates tried so far leads to as good a fit by chance. */
function computeSearchLog10Chance(search: SearchState, fit: FrameFit): number {
  return fit.log10Chance + Math.log10(search.candidateCount);
}

/** Stores `fit` if it is not chance and is the best so far. Returns whether it was stored. */
export function offerFit(search: SearchState, fit: FrameFit): boolean {
  if (computeSearchLog10Chance(search, fit) > MAX_LOG10_CHANCE) return false;
  if (search.bestFit && search.bestFit.log10Chance <= fit.log10Chance) return false;
  search.bestFit = fit;
  if (isUsableFit(fit)) search.workAtUsableFit = Math.min(search.workAtUsableFit, search.work);
  return true;
}

/** Returns whether only a mirror image of the best fit is still worth seeking. */
export function hasSettledFit({ bestFit, work, workAtUsableFit }: SearchState): boolean {
  return (
    bestFit !== null &&
    isUsableFit(bestFit) &&
    (isCompleteFit(bestFit) || work > workAtUsableFit + IMPROVEMENT_WORK)
  );
}

export function isSearchFinished(search: SearchState): boolean {
  const { bestFit, work, workAtUsableFit } = search;
  if (!bestFit || !hasSettledFit(search)) return false;
  return !mayBeReflection(bestFit) || work > workAtUsableFit + REFLECTION_WORK;
}

/** Returns the best fit with the chance of the whole search, or null if there is no usable one. */
export function getSearchResult(search: SearchState): FrameFit | null {
  const { bestFit } = search;
  return bestFit && isUsableFit(bestFit)
    ? { ...bestFit, log10Chance: computeSearchLog10Chance(search, bestFit) }
    : null;
}
