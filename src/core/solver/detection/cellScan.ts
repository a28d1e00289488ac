import type { PhotoPoint } from '@/core/photos/photoSize';

import { CHANNEL_COUNT, type SummedAreaTable } from './summedAreaTable';

/** A band-pass filter whose response is the mean of an inner box minus the mean of an outer box. */
export interface BoxFilter {
  readonly innerRadiusPx: number;
  /** The product of the two box areas and 765, the largest pixel sum, must fit a 32-bit integer. */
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
  scannedRowCount: number;
}

const SAMPLES_PER_CELL_SIDE = 8;
/** Compression and clipping leave flat areas, in which a step of one level is not a star. */
export const MIN_NOISE = 0.25;
const CLUTTER_RADIUS_CELLS = 2;

/** Returns the number of cells, with a fraction, that fit `lengthPx` without the filter's margins. */
function countCells({ outerRadiusPx, stepPx }: BoxFilter, lengthPx: number): number {
  return Math.max(0, lengthPx - 2 * outerRadiusPx) / (SAMPLES_PER_CELL_SIDE * stepPx);
}

export function allocateCellScan({ widthPx, heightPx }: SummedAreaTable, filter: BoxFilter): CellScan {
  const columnCount = Math.ceil(countCells(filter, widthPx));
  const rowCount = Math.ceil(countCells(filter, heightPx));
  const cellCount = columnCount * rowCount;
  return {
    filter,
    columnCount,
    rowCount,
    maxResponses: new Float32Array(cellCount),
    maxXs: new Uint16Array(cellCount),
    maxYs: new Uint16Array(cellCount),
    meanAbsoluteResponses: new Float32Array(cellCount),
    scannedRowCount: 0,
  };
}

/** Fills one cell of `scan`. This is the hot loop of detection, so it inlines `computeBoxMean`. */
function scanCell(table: SummedAreaTable, scan: CellScan, column: number, row: number): void {
  const { sums, widthPx, heightPx } = table;
  const { innerRadiusPx, outerRadiusPx, stepPx } = scan.filter;
  const stride = widthPx + 1;
  const innerSide = 2 * innerRadiusPx + 1;
  const outerSide = 2 * outerRadiusPx + 1;
  const innerHeight = innerSide * stride;
  const outerHeight = outerSide * stride;
  const innerArea = innerSide * innerSide;
  const outerArea = outerSide * outerSide;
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
      const response = (innerSum * outerArea - outerSum * innerArea) | 0;
      // The sign of noise is unpredictable, so the absolute value is computed without a branch.
      const signMask = response >> 31;
      absoluteSum += (response ^ signMask) - signMask;
      if (response > maxResponse) {
        maxResponse = response;
        maxX = x;
        maxY = y;
      }
    }
  }

  const cellIndex = row * scan.columnCount + column;
  const sampleCount = Math.ceil((endX - startX) / stepPx) * Math.ceil((endY - startY) / stepPx);
  const responseScale = CHANNEL_COUNT * innerArea * outerArea;
  scan.maxResponses[cellIndex] = maxResponse / responseScale;
  scan.maxXs[cellIndex] = maxX;
  scan.maxYs[cellIndex] = maxY;
  scan.meanAbsoluteResponses[cellIndex] = absoluteSum / sampleCount / responseScale;
}

/** Fills the remaining rows of cells that lie within the first `accumulatedRowCount` pixel rows of `table`. */
export function advanceScan(table: SummedAreaTable, scan: CellScan, accumulatedRowCount: number): void {
  const { filter, columnCount, rowCount } = scan;
  const endRow =
    accumulatedRowCount === table.heightPx ? rowCount : Math.floor(countCells(filter, accumulatedRowCount));
  for (; scan.scannedRowCount < endRow; scan.scannedRowCount++) {
    for (let column = 0; column < columnCount; column++) scanCell(table, scan, column, scan.scannedRowCount);
  }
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
