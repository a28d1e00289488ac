import type { SolverIndex } from '@/core/solver/solverIndex';
import type { ReadAssetBytes } from '@/data/assets';
import { CATALOG_ASSET_PATHS, loadCatalog } from '@/data/catalog';
import { loadSolverIndex, SOLVER_INDEX_ASSET_PATH } from '@/data/solverIndex';

/** The assets that `loadIndexWithCatalog` reads. */
export const SOLVER_ASSET_PATHS = [...CATALOG_ASSET_PATHS, SOLVER_INDEX_ASSET_PATH];

export async function loadIndexWithCatalog(readAssetBytes: ReadAssetBytes): Promise<SolverIndex> {
  const { stars } = await loadCatalog(readAssetBytes);
  return loadSolverIndex(readAssetBytes, stars);
}
