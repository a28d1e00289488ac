import path from 'node:path';

import type { PhotoPixels } from '@/core/photos/photoSize';
import type { TimedSolve } from '@scripts/bench/programs/solver';
import { runOnHermes } from '@scripts/hermes/runOnHermes';

import { SOLVER_ASSET_PATHS } from './loadIndex';

export function solveOnHermes(photos: readonly PhotoPixels[]): Promise<TimedSolve[]> {
  return runOnHermes({
    programPath: path.join(__dirname, '../bench/programs/solver.ts'),
    assetPaths: SOLVER_ASSET_PATHS,
    input: photos.map(({ widthPx, heightPx }) => ({ widthPx, heightPx })),
    files: Object.fromEntries(photos.map(({ rgba }, photoIndex) => [photoIndex, rgba])),
  });
}
