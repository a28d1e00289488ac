import { inflateSync } from 'fflate';

import type { Observer } from '@/core/astronomy/coordinates';
import { normalizeDegrees } from '@/core/math/angles';
import { clampValue } from '@/core/math/scalars';

import { decodePackedList, getItemBytes } from './packedList';

/** Row 0 starts at latitude -90° and column 0 at longitude -180°. */
export const CELLS_PER_DEGREE = 20;
export const GRID_ROW_COUNT = 180 * CELLS_PER_DEGREE;
export const GRID_COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
export const TILE_SIZE_CELLS = 120;

const TILES_PER_ROW = GRID_COLUMN_COUNT / TILE_SIZE_CELLS;

export interface LightPollutionGrid {
  /** Returns the modelled class, from 1 to 9, of the cell that contains `observer`. */
  getBortleClass(observer: Observer): number;
}

/** `bytes` is a packed list of deflated tiles with one class per cell. Tiles and cells are in row-major order. */
export function decodeLightPollutionGrid(bytes: Uint8Array): LightPollutionGrid {
  const deflatedTiles = decodePackedList(bytes);
  const tileCache = new Map<number, Uint8Array>();

  function getTile(tileIndex: number): Uint8Array {
    const tile = tileCache.get(tileIndex) ?? inflateSync(getItemBytes(deflatedTiles, tileIndex));
    tileCache.set(tileIndex, tile);
    return tile;
  }

  return {
    getBortleClass({ latitudeDeg, longitudeDeg }) {
      const row = clampValue(Math.floor((latitudeDeg + 90) * CELLS_PER_DEGREE), 0, GRID_ROW_COUNT - 1);
      const column = Math.floor(normalizeDegrees(longitudeDeg + 180) * CELLS_PER_DEGREE);
      const tile = getTile(
        Math.floor(row / TILE_SIZE_CELLS) * TILES_PER_ROW + Math.floor(column / TILE_SIZE_CELLS),
      );
      return tile[(row % TILE_SIZE_CELLS) * TILE_SIZE_CELLS + (column % TILE_SIZE_CELLS)];
    },
  };
}
