import { getLongEdgePx, type PhotoPixels, type PhotoPoint } from '@/core/photos/photoSize';

import { mapYields } from '../mapYields';
import { sortByScore } from '../ranking';
import { allocateCellScan, type BoxFilter, type CellScan, measureClutter, scanCell } from './cellScan';
import { computeCentroid, findCellMaximum, type Maximum, measurePeak, type Peak } from './peaks';
import { accumulateRows, allocateSummedAreaTable, type SummedAreaTable } from './summedAreaTable';

export interface Detection extends PhotoPoint {
  /** Grows with the star's brightness. */
  readonly strength: number;
  /** The amount of fine detail nearby: low in open sky, high among leaves and city lights. */
  readonly clutter: number;
}

/**
 * From sharp points to saturated discs about 35 px across. The weights grow more slowly than the widths,
 * so that a wide faint patch, such as a nebula, ranks below a sharp star.
 */
const FILTERS: readonly BoxFilter[] = [
  { innerRadiusPx: 1, outerRadiusPx: 3, stepPx: 2, weight: 1 },
  { innerRadiusPx: 2, outerRadiusPx: 6, stepPx: 3, weight: 1.45 },
  { innerRadiusPx: 5, outerRadiusPx: 12, stepPx: 6, weight: 2.65 },
  { innerRadiusPx: 11, outerRadiusPx: 24, stepPx: 10, weight: 4.6 },
];

const CLUTTER_FILTER_INDEX = 1;
/** Each tile keeps its strongest peaks, so neither city lights nor a darker zenith crowd out the other stars. */
const TILES_PER_LONG_EDGE = 14;
const MAX_DETECTIONS_PER_TILE = 4;
const ROWS_PER_SLICE = 64;
/** Building the table, applying each filter and selecting the peaks. */
const PASS_COUNT = FILTERS.length + 2;

/** Adds the maxima of one filter to `tiles`. */
function* collectMaxima(table: SummedAreaTable, scan: CellScan, tiles: Maximum[][]): Generator<number, void> {
  const { columnCount, rowCount } = scan;
  const tileSizePx = getLongEdgePx(table) / TILES_PER_LONG_EDGE;
  // The search for maxima runs one row behind the scan, because the noise estimate needs the row below.
  for (let row = 0; row <= rowCount; row++) {
    for (let column = 0; row < rowCount && column < columnCount; column++) scanCell(table, scan, column, row);
    for (let column = 0; row > 0 && column < columnCount; column++) {
      const maximum = findCellMaximum(table, scan, column, row - 1);
      if (!maximum) continue;
      const tileRow = Math.floor(maximum.yPx / tileSizePx);
      tiles[tileRow * TILES_PER_LONG_EDGE + Math.floor(maximum.xPx / tileSizePx)].push(maximum);
    }
    yield (1 + FILTERS.indexOf(scan.filter) + row / (rowCount + 1)) / PASS_COUNT;
  }
}

/** Several filters, or neighbouring cells, may find the same star. */
function overlapsAny({ xPx, yPx, filter }: Maximum | Peak, peaks: readonly Peak[]): boolean {
  for (let index = 0; index < peaks.length; index++) {
    const peak = peaks[index];
    const deltaX = peak.xPx - xPx;
    const deltaY = peak.yPx - yPx;
    const minDistancePx = peak.filter.outerRadiusPx + filter.outerRadiusPx;
    if (deltaX * deltaX + deltaY * deltaY < minDistancePx * minDistancePx) return true;
  }
  return false;
}

function selectTilePeaks(table: SummedAreaTable, maxima: readonly Maximum[]): Peak[] {
  const peaks: Peak[] = [];
  for (const maximum of sortByScore(maxima, ({ response, filter }) => -response * filter.weight)) {
    const peak = overlapsAny(maximum, peaks) ? null : measurePeak(table, maximum);
    if (peak) peaks.push(peak);
    if (peaks.length === MAX_DETECTIONS_PER_TILE) break;
  }
  return peaks;
}

function* selectDetections(
  table: SummedAreaTable,
  clutterScan: CellScan,
  tiles: readonly Maximum[][],
): Generator<void, Detection[]> {
  const peaks: Peak[] = [];
  for (const maxima of tiles) {
    yield;
    peaks.push(...selectTilePeaks(table, maxima));
  }
  const distinctPeaks: Peak[] = [];
  const detections: Detection[] = [];
  for (const peak of sortByScore(peaks, ({ strength }) => -strength)) {
    yield;
    if (overlapsAny(peak, distinctPeaks)) continue;
    distinctPeaks.push(peak);
    const { xPx, yPx } = computeCentroid(table, peak);
    detections.push({ xPx, yPx, strength: peak.strength, clutter: measureClutter(clutterScan, peak) });
  }
  return detections;
}

/** Returns the star-like points of a photo, brightest first. Yields the completed fraction between slices. */
export function* detectStars(pixels: PhotoPixels): Generator<number, Detection[]> {
  const table = allocateSummedAreaTable(pixels);
  for (let row = 0; row < pixels.heightPx; row += ROWS_PER_SLICE) {
    yield row / pixels.heightPx / PASS_COUNT;
    accumulateRows(table, pixels, row, Math.min(row + ROWS_PER_SLICE, pixels.heightPx));
  }
  const scans = FILTERS.map((filter) => allocateCellScan(table, filter));
  const tiles = Array.from({ length: TILES_PER_LONG_EDGE ** 2 }, (): Maximum[] => []);
  for (const scan of scans) yield* collectMaxima(table, scan, tiles);
  return yield* mapYields(
    selectDetections(table, scans[CLUTTER_FILTER_INDEX], tiles),
    () => 1 - 1 / PASS_COUNT,
  );
}
