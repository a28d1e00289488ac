import { getLongEdgePx, type PhotoPixels, type PhotoPoint } from '@/core/photos/photoSize';

import { sortByScore } from '../ranking';
import { advanceScan, allocateCellScan, type BoxFilter, type CellScan, measureClutter } from './cellScan';
import { listRowMaxima, type Maximum } from './maxima';
import { computeCentroid, measurePeak, type Peak } from './peaks';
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
const ROWS_PER_SLICE = 32;
/** The completed fractions of detection after the scan and after the search for maxima. */
const PROGRESS_AFTER_SCAN = 0.7;
const PROGRESS_AFTER_MAXIMA = 0.85;

/** Builds `table` and fills `scans` in one pass from the top, so that each row is scanned while it is in the cache. */
function* scanPhoto(
  pixels: PhotoPixels,
  table: SummedAreaTable,
  scans: readonly CellScan[],
): Generator<number, void> {
  for (let startRow = 0; startRow < pixels.heightPx; startRow += ROWS_PER_SLICE) {
    yield (PROGRESS_AFTER_SCAN * startRow) / pixels.heightPx;
    const endRow = Math.min(startRow + ROWS_PER_SLICE, pixels.heightPx);
    accumulateRows(table, pixels, startRow, endRow);
    for (const scan of scans) advanceScan(table, scan, endRow);
  }
}

function addToTiles(tiles: readonly Maximum[][], tileSizePx: number, maxima: readonly Maximum[]): void {
  for (const maximum of maxima) {
    const tileRow = Math.floor(maximum.yPx / tileSizePx);
    tiles[tileRow * TILES_PER_LONG_EDGE + Math.floor(maximum.xPx / tileSizePx)].push(maximum);
  }
}

/** Returns the maxima of all `scans`, grouped by tile. */
function* collectMaxima(table: SummedAreaTable, scans: readonly CellScan[]): Generator<number, Maximum[][]> {
  const tileSizePx = getLongEdgePx(table) / TILES_PER_LONG_EDGE;
  const tiles = Array.from({ length: TILES_PER_LONG_EDGE ** 2 }, (): Maximum[] => []);
  for (const scan of scans) {
    for (let row = 0; row < scan.rowCount; row++) {
      yield PROGRESS_AFTER_SCAN;
      addToTiles(tiles, tileSizePx, listRowMaxima(table, scan, row));
    }
  }
  return tiles;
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
): Generator<number, Detection[]> {
  const peaks: Peak[] = [];
  for (const maxima of tiles) {
    yield PROGRESS_AFTER_MAXIMA;
    peaks.push(...selectTilePeaks(table, maxima));
  }
  const distinctPeaks: Peak[] = [];
  const detections: Detection[] = [];
  for (const peak of sortByScore(peaks, ({ strength }) => -strength)) {
    yield PROGRESS_AFTER_MAXIMA;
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
  const scans = FILTERS.map((filter) => allocateCellScan(table, filter));
  yield* scanPhoto(pixels, table, scans);
  const tiles = yield* collectMaxima(table, scans);
  return yield* selectDetections(table, scans[CLUTTER_FILTER_INDEX], tiles);
}
