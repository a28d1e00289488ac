import type { FrameFit } from '../fitting/growFit';
import type { SolverIndex } from '../solverIndex';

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

export interface SearchState {
  readonly index: SolverIndex;
  work: number;
  /** The number of catalog triangles tried, each of which was a chance for a false match. */
  candidateCount: number;
  /** The acceptable fit that is least likely to be chance. */
  bestFit: FrameFit | null;
  /** The value of `work` when the first acceptable fit was found, or Infinity. */
  workAtFirstFit: number;
}
