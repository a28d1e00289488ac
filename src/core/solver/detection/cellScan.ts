import type { PhotoPoint } from '@/core/photos/photoSize';

import { CHANNEL_COUNT, type SummedAreaTable } from './summedAreaTable';

/** A band-pass filter whose response is the mean of an inner box minus the mean of an outer box. */
export interface BoxFilter {
  readonly innerRadiusPx: number;
  readonly outerRadiusPx: number;
  /** The sampling interval of the scan. */
  readonly stepPx: number;
  /** Makes contrasts comparable between filters. */
  readonly weight: number;
}

/** A summary of a filter's response in square cells, in row-major order. */
export interface CellScan {
  readonly filter: BoxFilter;
  readonly columnCount: number;
  readonly rowCount: number;
  readonly maxResponses: Float32Array;
  /** The pixel of each maximum. */
  readonly maxXs: Uint16Array;
  readonly maxYs: Uint16Array;
  readonly meanAbsoluteResponses: Float32Array;
}

const SAMPLES_PER_CELL_SIDE = 8;
/** The ratio of the standard deviation to the mean absolute value of Gaussian noise. */
const DEVIATION_PER_MEAN_ABSOLUTE = Math.sqrt(Math.PI / 2);
/** Compression and clipping leave flat areas, in which a step of one level is not a star. */
const MIN_NOISE = 0.25;
const CLUTTER_RADIUS_CELLS = 2;

export function allocateCellScan({ widthPx, heightPx }: SummedAreaTable, filter: BoxFilter): CellScan {
  const countCells = (lengthPx: number) =>
    Math.max(0, Math.ceil((lengthPx - 2 * filter.outerRadiusPx) / (SAMPLES_PER_CELL_SIDE * filter.stepPx)));
  const columnCount = countCells(widthPx);
  const rowCount = countCells(heightPx);
  const cellCount = columnCount * rowCount;
  return {
    filter,
    columnCount,
    rowCount,
    maxResponses: new Float32Array(cellCount),
    maxXs: new Uint16Array(cellCount),
    maxYs: new Uint16Array(cellCount),
    meanAbsoluteResponses: new Float32Array(cellCount),
  };
}

/** Fills one cell of `scan`. This is the hot loop of detection, so it inlines `computeBoxMean`. */
export function scanCell(table: SummedAreaTable, scan: CellScan, column: number, row: number): void {
  const { sums, widthPx, heightPx } = table;
  const { innerRadiusPx, outerRadiusPx, stepPx } = scan.filter;
  const stride = widthPx + 1;
  const innerSide = 2 * innerRadiusPx + 1;
  const outerSide = 2 * outerRadiusPx + 1;
  const innerHeight = innerSide * stride;
  const outerHeight = outerSide * stride;
  const innerWeight = 1 / (CHANNEL_COUNT * innerSide * innerSide);
  const outerWeight = 1 / (CHANNEL_COUNT * outerSide * outerSide);
  const cellSizePx = SAMPLES_PER_CELL_SIDE * stepPx;
  const startX = outerRadiusPx + column * cellSizePx;
  const startY = outerRadiusPx + row * cellSizePx;
  const endX = Math.min(startX + cellSizePx, widthPx - outerRadiusPx);
  const endY = Math.min(startY + cellSizePx, heightPx - outerRadiusPx);

  let maxResponse = 0;
  let maxX = startX;
  let maxY = startY;
  let absoluteSum = 0;
  for (let y = startY; y < endY; y += stepPx) {
    const innerRowOffset = (y - innerRadiusPx) * stride - innerRadiusPx;
    const outerRowOffset = (y - outerRadiusPx) * stride - outerRadiusPx;
    for (let x = startX; x < endX; x += stepPx) {
      const innerLeft = innerRowOffset + x;
      const innerRight = innerLeft + innerSide;
      const outerLeft = outerRowOffset + x;
      const outerRight = outerLeft + outerSide;
      const innerSum =
        sums[innerRight + innerHeight] - sums[innerRight] - sums[innerLeft + innerHeight] + sums[innerLeft];
      const outerSum =
        sums[outerRight + outerHeight] - sums[outerRight] - sums[outerLeft + outerHeight] + sums[outerLeft];
      const response = innerSum * innerWeight - outerSum * outerWeight;
      absoluteSum += response < 0 ? -response : response;
      if (response > maxResponse) {
        maxResponse = response;
        maxX = x;
        maxY = y;
      }
    }
  }

  const cellIndex = row * scan.columnCount + column;
  const sampleCount = Math.ceil((endX - startX) / stepPx) * Math.ceil((endY - startY) / stepPx);
  scan.maxResponses[cellIndex] = maxResponse;
  scan.maxXs[cellIndex] = maxX;
  scan.maxYs[cellIndex] = maxY;
  scan.meanAbsoluteResponses[cellIndex] = absoluteSum / sampleCount;
}

/**
 * Returns whether the noise around a cell is below `limit`. The noise is the median of the standard deviations
 * of the 3×3 cells, which a star does not raise and foliage or a lit facade does.
 */
export function isNoiseBelow(scan: CellScan, column: number, row: number, limit: number): boolean {
  if (limit <= MIN_NOISE) return false;
  const { columnCount, rowCount, meanAbsoluteResponses } = scan;
  const meanAbsoluteLimit = limit / DEVIATION_PER_MEAN_ABSOLUTE;
  let voteBalance = 0;
  for (let y = row - 1; y <= row + 1; y++) {
    for (let x = column - 1; x <= column + 1; x++) {
      if (x < 0 || y < 0 || x >= columnCount || y >= rowCount) continue;
      voteBalance += meanAbsoluteResponses[y * columnCount + x] < meanAbsoluteLimit ? 1 : -1;
    }
  }
  return voteBalance > 0;
}

/** Returns the mean absolute response, above 0, in a square ring of cells around `point` that excludes its own light. */
export function measureClutter(scan: CellScan, point: PhotoPoint): number {
  const { filter, columnCount, rowCount, meanAbsoluteResponses } = scan;
  const cellSizePx = SAMPLES_PER_CELL_SIDE * filter.stepPx;
  const column = Math.floor((point.xPx - filter.outerRadiusPx) / cellSizePx);
  const row = Math.floor((point.yPx - filter.outerRadiusPx) / cellSizePx);
  let sum = 0;
  let cellCount = 0;
  for (let y = row - CLUTTER_RADIUS_CELLS; y <= row + CLUTTER_RADIUS_CELLS; y++) {
    const stepX = Math.abs(y - row) === CLUTTER_RADIUS_CELLS ? 1 : 2 * CLUTTER_RADIUS_CELLS;
    for (let x = column - CLUTTER_RADIUS_CELLS; x <= column + CLUTTER_RADIUS_CELLS; x += stepX) {
      if (x < 0 || y < 0 || x >= columnCount || y >= rowCount) continue;
      sum += meanAbsoluteResponses[y * columnCount + x];
      cellCount++;
    }
  }
  return MIN_NOISE + sum / Math.max(1, cellCount);
}
