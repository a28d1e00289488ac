import type { StarTable } from '@/core/catalog/catalog';

/** The prebuilt tables. In each pair, the entries of bucket or cell `i` are those in [`starts[i]`, `starts[i + 1]`). */
export interface SolverTables {
  /** Triangles are grouped into buckets by shape, and sorted by size within a bucket. */
  readonly bucketStarts: Uint32Array;
  /** The chord of each triangle's longest side, times `SIZE_UNITS_PER_CHORD`. */
  readonly triangleSizes: Uint16Array;
  /** Three star indices per triangle, in the order of `TriangleShape.vertices`. */
  readonly triangleStars: Uint16Array;
  /** Cells divide the cube around the celestial sphere. */
  readonly cellStarts: Uint16Array;
  /** The indices, brightest first, of the stars in or near each cell. */
  readonly cellStars: Uint16Array;
}

export interface SolverIndex extends SolverTables {
  readonly stars: StarTable;
}

export const SIZE_UNITS_PER_CHORD = 32_000;
const RATIO_BIN_COUNT = 240;
export const BUCKET_COUNT = RATIO_BIN_COUNT * RATIO_BIN_COUNT;

const CELLS_PER_AXIS = 48;
export const CELL_COUNT = CELLS_PER_AXIS * CELLS_PER_AXIS * CELLS_PER_AXIS;
/** Slightly under half of `CELLS_PER_AXIS`, so that the cube has a margin around the sphere. */
export const CELLS_PER_UNIT = 23;

/**
 * A direction hits a star if a random one would come as near to a star of that brightness with at most this
 * probability. A star is listed in the cells within that distance.
 */
export const MAX_HIT_CHANCE = 0.02;

/** Returns the bin of a side ratio. A ratio above 1 falls in the last bin. */
export function getRatioBin(ratio: number): number {
  return ratio < 1 ? (ratio * RATIO_BIN_COUNT) | 0 : RATIO_BIN_COUNT - 1;
}

export function getBucketIndex(middleRatioBin: number, shortestRatioBin: number): number {
  return middleRatioBin * RATIO_BIN_COUNT + shortestRatioBin;
}

/** Returns the cell of a J2000 unit vector. */
export function getCellIndex(x: number, y: number, z: number): number {
  const cellX = (x * CELLS_PER_UNIT + CELLS_PER_AXIS / 2) | 0;
  const cellY = (y * CELLS_PER_UNIT + CELLS_PER_AXIS / 2) | 0;
  const cellZ = (z * CELLS_PER_UNIT + CELLS_PER_AXIS / 2) | 0;
  return (cellX * CELLS_PER_AXIS + cellY) * CELLS_PER_AXIS + cellZ;
}

/** Returns views of an index file, which holds the arrays of `SolverTables` in their order of declaration. */
export function createSolverIndex(buffer: ArrayBuffer, stars: StarTable): SolverIndex {
  const bucketStarts = new Uint32Array(buffer, 0, BUCKET_COUNT + 1);
  let byteOffset = bucketStarts.byteLength;
  function readArray(length: number): Uint16Array {
    const array = new Uint16Array(buffer, byteOffset, length);
    byteOffset += array.byteLength;
    return array;
  }

  const triangleSizes = readArray(bucketStarts[BUCKET_COUNT]);
  const triangleStars = readArray(3 * triangleSizes.length);
  const cellStarts = readArray(CELL_COUNT + 1);
  const cellStars = readArray(cellStarts[CELL_COUNT]);
  return { stars, bucketStarts, triangleSizes, triangleStars, cellStarts, cellStars };
}
