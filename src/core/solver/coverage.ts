import { clampValue, computePercentile, computeSmoothStep, interpolateLinear } from '@/core/math/scalars';
import {
  computeDistancePx,
  getLongEdgePx,
  type PhotoPoint,
  type PhotoSize,
  rescalePoint,
} from '@/core/photos/photoSize';

import { findNearestPoint } from './fitting/starMatches';

/** Where in the photo stars were matched, as equal cells in row-major order. */
export interface CoverageGrid {
  readonly columnCount: number;
  readonly rowCount: number;
  /** From 0 (ground, buildings, cloud) to 1 (sky with stars). */
  readonly values: readonly number[];
}

const CELLS_PER_LONG_EDGE = 20;
/**
 * Distances from the nearest matched star, in median distances between neighbouring matched stars.
 * In a uniform field, 6% of the sky is farther than 2 such spacings from a star, and 0.002% farther than 4.
 */
const FADE_START_SPACINGS = 2.2;
const FADE_END_SPACINGS = 4.5;

function computeMedianSpacingPx(points: readonly PhotoPoint[]): number {
  const spacingsPx = points.map((point) =>
    computeDistancePx(
      point,
      findNearestPoint(
        points.filter((other) => other !== point),
        point,
      ),
    ),
  );
  return computePercentile(spacingsPx, 50);
}

/** Returns the coverage by at least two `matchedPoints`. Its reach follows their spacing, so a sparse sky is covered. */
export function computeCoverageGrid(size: PhotoSize, matchedPoints: readonly PhotoPoint[]): CoverageGrid {
  const cellSizePx = getLongEdgePx(size) / CELLS_PER_LONG_EDGE;
  const columnCount = Math.max(1, Math.round(size.widthPx / cellSizePx));
  const rowCount = Math.max(1, Math.round(size.heightPx / cellSizePx));
  const spacingPx = computeMedianSpacingPx(matchedPoints);
  const values = Array.from({ length: columnCount * rowCount }, (_, cellIndex) => {
    const cell = { xPx: cellIndex % columnCount, yPx: Math.floor(cellIndex / columnCount) };
    const center = rescalePoint(cell, { widthPx: columnCount, heightPx: rowCount }, size);
    const spacings = computeDistancePx(center, findNearestPoint(matchedPoints, center)) / spacingPx;
    return Math.round(100 * computeSmoothStep(FADE_END_SPACINGS, FADE_START_SPACINGS, spacings)) / 100;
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
