import type { PhotoPoint } from '@/core/photos/photoSize';

import type { CoverageGrid } from './coverage';
import type { PhotoCamera, PhotoField } from './photoCamera';

/** A catalog star at its detected position. */
export interface MatchedStar extends PhotoPoint {
  readonly hipId: number;
}

/** A JSON value. Pixels are those of the working size, which is the size of `camera`. */
export interface PhotoSolution extends PhotoField {
  readonly camera: PhotoCamera;
  /** Brightest first. */
  readonly matchedStars: readonly MatchedStar[];
  readonly residualRmsPx: number;
  /** log10 of the probability that the search finds as good a match among unrelated points. */
  readonly log10Chance: number;
  readonly coverage: CoverageGrid;
}

/**
 * `tooBright`: most of the photo is as bright as daylight or a lit room.
 * `tooFewStars`: it has fewer than 8 star-like points.
 * `noMatch`: its points are no part of the sky in a field of 10° to 120°.
 */
export const SOLVE_FAILURE_CAUSES = ['tooBright', 'tooFewStars', 'noMatch'] as const;

export type SolveFailureCause = (typeof SOLVE_FAILURE_CAUSES)[number];

export type SolveResult =
  | { readonly status: 'solved'; readonly solution: PhotoSolution }
  | { readonly status: 'failed'; readonly cause: SolveFailureCause; readonly detectedStarCount: number };

export interface SolveProgress {
  readonly stage: 'detecting' | 'matching';
  /** The completed share, 0 to 1, of the whole solve if it fails. It never decreases, and a match ends it early. */
  readonly fraction: number;
  /** Working-size positions, brightest first. Empty while detecting, then the same array in every report. */
  readonly detectedStars: readonly PhotoPoint[];
}
