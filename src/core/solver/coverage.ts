import { clampValue, computePercentile, computeSmoothStep, interpolateLinear } from '@/core/math/scalars';
import { getLongEdgePx, type PhotoPoint, type PhotoSize, rescalePoint } from '@/core/photos/photoSize';

/** Where in the photo stars were matched, as equal cells in row-major order. */
export interface CoverageGrid {
  readonly columnCount: number;
  readonly rowCount: number;
  /** From 0 (ground, buildings, cloud) to 1 (sky with stars). */
  readonly values: readonly number[];
}

const CELLS_PER_LONG_EDGE = 20;
/** A star brighter than this percentile of the matched ones would have been found in open sky. */
const EXPECTED_RANK_PERCENTILE = 75;
/** The radius over which stars are counted, in mean distances between them. */
const SMOOTHING_SPACINGS = 1.3;
/** The found shares of the nearby stars at which the coverage is 0 and 1. */
const HIDDEN_SHARE = 0.15;
const OPEN_SHARE = 0.45;

/** A star that was found, or one that should have been. */
interface Sample extends PhotoPoint {
  readonly isFound: boolean;
}

function computeFoundShare(samples: readonly Sample[], center: PhotoPoint, squaredRadius: number): number {
  let foundWeight = 0;
  let totalWeight = 0;
  for (let index = 0; index < samples.length; index++) {
    const { xPx, yPx, isFound } = samples[index];
    const deltaX = xPx - center.xPx;
    const deltaY = yPx - center.yPx;
    const falloff = squaredRadius / (squaredRadius + deltaX * deltaX + deltaY * deltaY);
    const weight = falloff * falloff * falloff;
    totalWeight += weight;
    if (isFound) foundWeight += weight;
  }
  return foundWeight / totalWeight;
}

/**
 * Returns a coverage that is low where bright stars are missing. Sky that merely has no bright star stays covered.
 * `matchedRanks` are indices into `frameStars`, which are sorted brightest first.
 */
export function computeCoverageGrid(
  size: PhotoSize,
  frameStars: readonly PhotoPoint[],
  matchedRanks: readonly number[],
): CoverageGrid {
  const foundRanks = new Set(matchedRanks);
  const maxExpectedRank = computePercentile(matchedRanks, EXPECTED_RANK_PERCENTILE);
  const samples = frameStars
    .map(({ xPx, yPx }, rank) => ({ xPx, yPx, isFound: foundRanks.has(rank) }))
    .filter(({ isFound }, rank) => isFound || rank < maxExpectedRank);
  const squaredRadius = (SMOOTHING_SPACINGS ** 2 * size.widthPx * size.heightPx) / samples.length;

  const cellSizePx = getLongEdgePx(size) / CELLS_PER_LONG_EDGE;
  const columnCount = Math.max(1, Math.round(size.widthPx / cellSizePx));
  const rowCount = Math.max(1, Math.round(size.heightPx / cellSizePx));
  const values = Array.from({ length: columnCount * rowCount }, (_, cellIndex) => {
    const cell = { xPx: cellIndex % columnCount, yPx: Math.floor(cellIndex / columnCount) };
    const center = rescalePoint(cell, { widthPx: columnCount, heightPx: rowCount }, size);
    const coverage = computeSmoothStep(
      HIDDEN_SHARE,
      OPEN_SHARE,
      computeFoundShare(samples, center, squaredRadius),
    );
    return Math.round(100 * coverage) / 100;
  });
  return { columnCount, rowCount, values };
}

/** Returns the interpolated coverage, 0 to 1, at `point` of the photo scaled to `size`. The edges extend outward. */
export function sampleCoverage(
  { columnCount, rowCount, values }: CoverageGrid,
  point: PhotoPoint,
  size: PhotoSize,
): number {
  const cell = rescalePoint(point, size, { widthPx: columnCount, heightPx: rowCount });
  const x = clampValue(cell.xPx, 0, columnCount - 1);
  const y = clampValue(cell.yPx, 0, rowCount - 1);
  const sampleRow = (row: number) =>
    interpolateLinear(
      values[row * columnCount + Math.floor(x)],
      values[row * columnCount + Math.ceil(x)],
      x % 1,
    );
  return interpolateLinear(sampleRow(Math.floor(y)), sampleRow(Math.ceil(y)), y % 1);
}
