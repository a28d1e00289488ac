import type { StarTable } from '@/core/catalog/catalog';
import { createSolverIndex, type SolverIndex } from '@/core/solver/solverIndex';

import type { ReadAssetBytes } from './assets';

export const SOLVER_INDEX_ASSET_PATH = 'data/solver-index.bin';

/** Loads the triangle index of `stars`, the star table of the bundled catalog. */
export async function loadSolverIndex(
  readAssetBytes: ReadAssetBytes,
  stars: StarTable,
): Promise<SolverIndex> {
  // The copy starts at offset 0 of its own buffer, as the typed array views require.
  return createSolverIndex(new Uint8Array(await readAssetBytes(SOLVER_INDEX_ASSET_PATH)).buffer, stars);
}
