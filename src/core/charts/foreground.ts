import { clampValue, computePercentile, computeSmoothStep } from '@/core/math/scalars';
import type { PhotoPixels, PhotoPoint } from '@/core/photos/photoSize';
import type { CoverageGrid } from '@/core/solver/coverage';

/** With more matches, the stars outline the foreground themselves, and the sky may show the rough Milky Way. */
const MAX_SPARSE_STAR_COUNT = 50;
const SAMPLES_PER_CELL_EDGE = 7;
/** Stars hit too few samples to reach this percentile of a cell's differences. */
const ROUGHNESS_PERCENTILE = 65;
/** The roughness from which a cell fades, and at which it is foreground: a multiple of the sky's, plus a level. */
const FADE_START = { factor: 2, level: 2 };
const FADE_END = { factor: 3.5, level: 5 };

/** Returns the typical difference in brightness, 0 to 255, between neighbouring samples of a grid cell. */
function measureRoughness(
  { rgba, widthPx, heightPx }: PhotoPixels,
  { columnCount, rowCount }: CoverageGrid,
  cellIndex: number,
): number {
  const column = cellIndex % columnCount;
  const row = Math.floor(cellIndex / columnCount);
  const levels: number[] = [];
  const differences: number[] = [];
  for (let sampleRow = 0; sampleRow < SAMPLES_PER_CELL_EDGE; sampleRow++) {
    const y = Math.floor(((row + (sampleRow + 0.5) / SAMPLES_PER_CELL_EDGE) * heightPx) / rowCount);
    for (let sampleColumn = 0; sampleColumn < SAMPLES_PER_CELL_EDGE; sampleColumn++) {
      const x = Math.floor(((column + (sampleColumn + 0.5) / SAMPLES_PER_CELL_EDGE) * widthPx) / columnCount);
      const offset = 4 * (y * widthPx + x);
      const level = (rgba[offset] + rgba[offset + 1] + rgba[offset + 2]) / 3;
      // A diagonal difference responds to both horizontal and vertical edges.
      if (sampleRow > 0 && sampleColumn > 0) {
        differences.push(Math.abs(level - levels[levels.length - SAMPLES_PER_CELL_EDGE - 1]));
      }
      levels.push(level);
    }
  }
  return computePercentile(differences, ROUGHNESS_PERCENTILE);
}

/**
 * Lowers `coverage` in cells that have no matched star and are much rougher than those that have one. In a city the
 * matched stars are so far apart that distance from them does not exclude a building or a lit tree.
 */
export function excludeForeground(
  coverage: CoverageGrid,
  pixels: PhotoPixels,
  matchedStars: readonly PhotoPoint[],
): CoverageGrid {
  if (matchedStars.length > MAX_SPARSE_STAR_COUNT) return coverage;
  const { columnCount, rowCount } = coverage;
  const getCellOffset = (positionPx: number, lengthPx: number, cellCount: number) =>
    clampValue(Math.floor((positionPx * cellCount) / lengthPx), 0, cellCount - 1);
  const starCells = new Set(
    matchedStars.map(
      ({ xPx, yPx }) =>
        getCellOffset(yPx, pixels.heightPx, rowCount) * columnCount +
        getCellOffset(xPx, pixels.widthPx, columnCount),
    ),
  );
  const roughnesses = coverage.values.map((_, cellIndex) => measureRoughness(pixels, coverage, cellIndex));
  const skyRoughness = computePercentile(
    roughnesses.filter((_, cellIndex) => starCells.has(cellIndex)),
    50,
  );
  const [fadeStart, fadeEnd] = [FADE_START, FADE_END].map(
    ({ factor, level }) => factor * skyRoughness + level,
  );
  const values = coverage.values.map((value, cellIndex) => {
    const skyShare = starCells.has(cellIndex)
      ? 1
      : computeSmoothStep(fadeEnd, fadeStart, roughnesses[cellIndex]);
    return Math.round(100 * value * skyShare) / 100;
  });
  return { columnCount, rowCount, values };
}
