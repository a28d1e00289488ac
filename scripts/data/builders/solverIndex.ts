import { getStarVector } from '@/core/catalog/catalog';
import { RADIANS_PER_DEGREE } from '@/core/math/angles';
import type { Vector3 } from '@/core/math/vector3';
import { listTriangles, type TriangleShape } from '@/core/solver/matching/triangles';
import {
  BUCKET_COUNT,
  CELL_COUNT,
  CELLS_PER_UNIT,
  getBucketIndex,
  getCellIndex,
  getRatioBin,
  MAX_HIT_CHANCE,
  SIZE_UNITS_PER_CHORD,
} from '@/core/solver/solverIndex';
import { loadCatalog } from '@/data/catalog';
import { SOLVER_INDEX_ASSET_PATH } from '@/data/solverIndex';
import { readAssetFile, writeAssetFile } from '@scripts/support/assetFiles';

/** Bright stars serve wide photos, where cloud and foreground hide stars, so their triangles allow more interlopers. */
const TIERS = [
  { startIndex: 2, endIndex: 1000, maxInterloperCount: 5 },
  { startIndex: 1000, endIndex: 3500, maxInterloperCount: 3 },
  { startIndex: 3500, endIndex: Infinity, maxInterloperCount: 2 },
];

const MAX_SIDE_DEG = 90;
const MAX_SIDE_CHORD = 2 * Math.sin((MAX_SIDE_DEG / 2) * RADIANS_PER_DEGREE);
/** Half a cell, so that the corners of a star's margin reach every cell that it overlaps. */
const MAX_CELL_MARGIN = 0.5 / CELLS_PER_UNIT;

function groupTrianglesByBucket(directions: readonly Vector3[]): TriangleShape[][] {
  const buckets = Array.from({ length: BUCKET_COUNT }, (): TriangleShape[] => []);
  for (const { startIndex, endIndex, maxInterloperCount } of TIERS) {
    for (let starIndex = startIndex; starIndex < Math.min(endIndex, directions.length); starIndex++) {
      for (const shape of listTriangles(directions, starIndex, maxInterloperCount)) {
        if (shape.longestSide > MAX_SIDE_CHORD) continue;
        buckets[getBucketIndex(getRatioBin(shape.middleRatio), getRatioBin(shape.shortestRatio))].push(shape);
      }
    }
  }
  return buckets.map((bucket) => bucket.sort((a, b) => a.longestSide - b.longestSide));
}

function groupStarsByCell(directions: readonly Vector3[]): number[][] {
  const cells = Array.from({ length: CELL_COUNT }, (): number[] => []);
  directions.forEach(({ x, y, z }, starIndex) => {
    const margin = Math.min(MAX_CELL_MARGIN, Math.sqrt((4 * MAX_HIT_CHANCE) / (starIndex + 1)));
    const offsets = [-margin, margin];
    const cellIndices = offsets.flatMap((offsetX) =>
      offsets.flatMap((offsetY) =>
        offsets.map((offsetZ) => getCellIndex(x + offsetX, y + offsetY, z + offsetZ)),
      ),
    );
    for (const cellIndex of new Set(cellIndices)) cells[cellIndex].push(starIndex);
  });
  return cells;
}

/** Returns the offset of each group in the concatenation of `groups`, followed by the total length. */
function computeStarts(groups: readonly (readonly unknown[])[]): number[] {
  const starts = [0];
  groups.forEach((group, index) => starts.push(starts[index] + group.length));
  return starts;
}

export async function buildAssets(): Promise<void> {
  const { stars } = await loadCatalog(readAssetFile);
  const directions = Array.from({ length: stars.count }, (_, starIndex) => getStarVector(stars, starIndex));
  const buckets = groupTrianglesByBucket(directions);
  const triangles = buckets.flat();
  const cells = groupStarsByCell(directions);
  const arrays = [
    Uint32Array.from(computeStarts(buckets)),
    Uint16Array.from(triangles, ({ longestSide }) => Math.round(longestSide * SIZE_UNITS_PER_CHORD)),
    Uint16Array.from(triangles.flatMap(({ vertices }) => vertices)),
    Uint16Array.from(computeStarts(cells)),
    Uint16Array.from(cells.flat()),
  ];
  await writeAssetFile(
    SOLVER_INDEX_ASSET_PATH,
    Buffer.concat(arrays.map(({ buffer }) => new Uint8Array(buffer))),
  );
}
