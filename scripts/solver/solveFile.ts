import { convertVectorToEquatorial, type EquatorialPosition } from '@/core/astronomy/coordinates';
import { PhotoReadError, type UnreadableCause } from '@/core/photos/photoReadError';
import { type PhotoPixels, type PhotoPoint, type PhotoSize, rescalePoint } from '@/core/photos/photoSize';
import { listFrameStars } from '@/core/solver/frameStars';
import { solvePhoto } from '@/core/solver/solvePhoto';
import type { SolveFailureCause, SolveResult } from '@/core/solver/solveResult';
import type { SolverIndex } from '@/core/solver/solverIndex';

import { type DecodedPhoto, readPhoto } from './decodePhoto';
import { runToCompletion } from './runToCompletion';

interface SolvedFields extends PhotoSize {
  readonly status: 'solved';
  readonly centerRaDeg: number;
  readonly centerDecDeg: number;
  readonly fovDeg: number;
  readonly rotationDeg: number;
  readonly isMirrored: boolean;
  readonly matchedStarCount: number;
  /** At the working size. */
  readonly residualRmsPx: number;
  readonly log10Chance: number;
  /** In pixels of the full-size photo. */
  readonly projectedStars: readonly (EquatorialPosition & PhotoPoint)[];
}

/** A line of the output of `npm run solve`. */
export type SolveReport = { readonly filePath: string; readonly durationMs: number } & (
  | SolvedFields
  | { readonly status: 'failed'; readonly cause: SolveFailureCause; readonly detectedStarCount: number }
  | {
      readonly status: 'unreadable';
      readonly cause: UnreadableCause | 'inaccessible';
      readonly message: string;
    }
);

/** Solves working-size pixels without metadata, and measures the time to the result. */
export function solveTimed(
  pixels: PhotoPixels,
  index: SolverIndex,
): { result: SolveResult; durationMs: number } {
  const startMs = performance.now();
  const result = runToCompletion(solvePhoto(pixels, index));
  return { result, durationMs: Number((performance.now() - startMs).toFixed(1)) };
}

function reportSolve(filePath: string, photo: DecodedPhoto, index: SolverIndex): SolveReport {
  const { result, durationMs } = solveTimed(photo.pixels, index);
  if (result.status === 'failed') return { filePath, ...result, durationMs };

  const { camera, center, fovDeg, rotationDeg, matchedStars, residualRmsPx, log10Chance } = result.solution;
  return {
    filePath,
    status: 'solved',
    durationMs,
    ...photo.fullSize,
    centerRaDeg: center.raDeg,
    centerDecDeg: center.decDeg,
    fovDeg,
    rotationDeg,
    isMirrored: camera.isMirrored,
    matchedStarCount: matchedStars.length,
    residualRmsPx,
    log10Chance,
    projectedStars: listFrameStars(camera, index.stars).map((star) => ({
      ...convertVectorToEquatorial(star.direction),
      ...rescalePoint(star, camera, photo.fullSize),
    })),
  };
}

function reportUnreadable(filePath: string, error: Error): SolveReport {
  const cause = error instanceof PhotoReadError ? error.unreadableCause : 'inaccessible';
  return { filePath, status: 'unreadable', durationMs: 0, cause, message: error.message };
}

export function solveFile(filePath: string, index: SolverIndex): Promise<SolveReport> {
  return readPhoto(filePath).then(
    (photo) => reportSolve(filePath, photo, index),
    (error: Error) => reportUnreadable(filePath, error),
  );
}
