import path from 'node:path';

import type { PhotoPixels } from '@/core/photos/photoSize';
import type { TimedSolve } from '@scripts/bench/programs/solver';
import { runOnHermes } from '@scripts/hermes/runOnHermes';

import { SOLVER_ASSET_PATHS } from './loadIndex';

/** The solver uses only the mean of red, green and blue, and passing four bytes to the VM takes longer than a solve. */
function convertToGrey(rgba: Uint8Array): Uint8Array {
  return new Uint8Array(rgba.length / 4).map((_, index) =>
    Math.round((rgba[4 * index] + rgba[4 * index + 1] + rgba[4 * index + 2]) / 3),
  );
}

/** Solves grey RGBA copies of `photos` in one run of the VM. */
export function solveOnHermes(photos: readonly PhotoPixels[]): Promise<TimedSolve[]> {
  return runOnHermes({
    programPath: path.join(__dirname, '../bench/programs/solver.ts'),
    assetPaths: SOLVER_ASSET_PATHS,
    input: photos.map(({ widthPx, heightPx }) => ({ widthPx, heightPx })),
    files: Object.fromEntries(photos.map(({ rgba }, photoIndex) => [photoIndex, convertToGrey(rgba)])),
  });
}
