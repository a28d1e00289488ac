import { getLongEdgePx, type PhotoPixels, type PhotoPoint } from '@/core/photos/photoSize';

import { allocateCellScan, type BoxFilter, type CellScan, measureClutter, scanCell } from './cellScan';
import { computeCentroid, findCellPeak, type Peak } from './peaks';
import { accumulateRows, allocateSummedAreaTable, type SummedAreaTable } from './summedAreaTable';

export interface Detection extends PhotoPoint {
  /** Grows with the star's brightness. */
  readonly strength: number;
  /** The amount of fine detail nearby: low in open sky, high among leaves and city lights. */
  readonly clutter: number;
}

/** From sharp points to saturated discs about 35 px across. */
const FILTERS: readonly BoxFilter[] = [
  { innerRadiusPx: 1, outerRadiusPx: 3, stepPx: 2 },
  { innerRadiusPx: 2, outerRadiusPx: 6, stepPx: 3 },
  { innerRadiusPx: 5, outerRadiusPx: 12, stepPx: 6 },
  { innerRadiusPx: 11, outerRadiusPx: 24, stepPx: 10 },
];

const CLUTTER_FILTER_INDEX = 1;
/** Each tile keeps its strongest peaks, so neither city lights nor a darker zenith crowd out the other stars. */
const TILES_PER_LONG_EDGE = 14;
const MAX_DETECTIONS_PER_TILE = 4;
const ROWS_PER_SLICE = 64;
const PEAKS_PER_SLICE = 32;
/** Building the table, applying each filter and merging the peaks. */
const PASS_COUNT = FILTERS.length + 2;

function* findPeaks(table: SummedAreaTable, scan: CellScan): Generator<number, Peak[]> {
  const { columnCount, rowCount } = scan;
  const peaks: Peak[] = [];
  // Peak finding runs one row behind the scan, because the noise estimate needs the row below.
  for (let row = 0; row <= rowCount; row++) {
    for (let column = 0; row < rowCount && column < columnCount; column++) scanCell(table, scan, column, row);
    for (let column = 0; row > 0 && column < columnCount; column++) {
      const peak = findCellPeak(table, scan, column, row - 1);
      if (peak) peaks.push(peak);
    }
    yield (1 + FILTERS.indexOf(scan.filter) + row / (rowCount + 1)) / PASS_COUNT;
  }
  return peaks;
}

function overlapsAny({ xPx, yPx, filter }: Peak, others: readonly Peak[]): boolean {
  for (let index = 0; index < others.length; index++) {
    const other = others[index];
    const deltaX = other.xPx - xPx;
    const deltaY = other.yPx - yPx;
    const minDistancePx = other.filter.outerRadiusPx + filter.outerRadiusPx;
    if (deltaX * deltaX + deltaY * deltaY < minDistancePx * minDistancePx) return true;
  }
  return false;
}

/** Returns the centroids of the strongest peaks. Of the peaks that several filters find in one star, one remains. */
function* mergePeaks(
  table: SummedAreaTable,
  clutterScan: CellScan,
  peaks: Peak[],
): Generator<number, Detection[]> {
  peaks.sort((a, b) => b.strength - a.strength || a.yPx - b.yPx || a.xPx - b.xPx);
  const tileSizePx = getLongEdgePx(table) / TILES_PER_LONG_EDGE;
  const tileCounts = new Uint8Array(TILES_PER_LONG_EDGE * TILES_PER_LONG_EDGE);
  const keptPeaks: Peak[] = [];
  const detections: Detection[] = [];
  for (let index = 0; index < peaks.length; index++) {
    if (index % PEAKS_PER_SLICE === 0) yield (PASS_COUNT - 1) / PASS_COUNT;
    const peak = peaks[index];
    const tile = Math.floor(peak.yPx / tileSizePx) * TILES_PER_LONG_EDGE + Math.floor(peak.xPx / tileSizePx);
    if (tileCounts[tile] === MAX_DETECTIONS_PER_TILE || overlapsAny(peak, keptPeaks)) continue;
    tileCounts[tile]++;
    keptPeaks.push(peak);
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
  let peaks: Peak[] = [];
  for (const scan of scans) peaks = peaks.concat(yield* findPeaks(table, scan));
  return yield* mergePeaks(table, scans[CLUTTER_FILTER_INDEX], peaks);
}
