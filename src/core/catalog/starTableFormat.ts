import type { StarTable } from './catalog';

/** The offset of each column, in bytes per star. The 4-byte columns come first, which keeps them aligned. */
const COLUMN_OFFSETS = {
  hipIds: 0,
  unitVectors: 4,
  magnitudes: 16,
  colorIndices: 20,
  constellationIndices: 24,
  flamsteedNumbers: 25,
};

export const BYTES_PER_STAR = 26;

/** Returns the columns of a star file as views of `buffer`. The loader reads them and the builder fills them. */
export function createStarTable(buffer: ArrayBuffer): StarTable {
  const count = buffer.byteLength / BYTES_PER_STAR;
  if (!Number.isInteger(count)) {
    throw new RangeError(
      `buffer.byteLength must be a multiple of ${BYTES_PER_STAR}, received ${buffer.byteLength}`,
    );
  }
  return {
    count,
    hipIds: new Uint32Array(buffer, COLUMN_OFFSETS.hipIds * count, count),
    unitVectors: new Float32Array(buffer, COLUMN_OFFSETS.unitVectors * count, 3 * count),
    magnitudes: new Float32Array(buffer, COLUMN_OFFSETS.magnitudes * count, count),
    colorIndices: new Float32Array(buffer, COLUMN_OFFSETS.colorIndices * count, count),
    constellationIndices: new Uint8Array(buffer, COLUMN_OFFSETS.constellationIndices * count, count),
    flamsteedNumbers: new Uint8Array(buffer, COLUMN_OFFSETS.flamsteedNumbers * count, count),
  };
}
