import type { PhotoPoint } from '@/core/photos/photoSize';

import { type BoxFilter, type CellScan, MIN_NOISE } from './cellScan';
import { computeBoxMean, type SummedAreaTable } from './summedAreaTable';

/** A local maximum of a filter's response, at a whole pixel. */
export interface Maximum extends PhotoPoint {
  readonly filter: BoxFilter;
  readonly response: number;
}

const MIN_SIGNAL_TO_NOISE = 5;
/** The scan may miss a peak's centre by half a step, which leaves at least this share of the response. */
const MIN_SAMPLED_SHARE = 0.6;
/** The ratio of the standard deviation to the mean absolute value of Gaussian noise. */
const DEVIATION_PER_MEAN_ABSOLUTE = Math.sqrt(Math.PI / 2);

/**
 * Returns whether `response` exceeds `MIN_SIGNAL_TO_NOISE` times the noise around a cell. The noise is the median of
 * the standard deviations of the 3×3 cells, which a star does not raise and foliage or a lit facade does.
 */
function isSignificant(scan: CellScan, column: number, row: number, response: number): boolean {
  const noiseLimit = response / MIN_SIGNAL_TO_NOISE;
  if (noiseLimit <= MIN_NOISE) return false;
  const { columnCount, rowCount, meanAbsoluteResponses } = scan;
  const meanAbsoluteLimit = noiseLimit / DEVIATION_PER_MEAN_ABSOLUTE;
  let voteBalance = 0;
  for (let y = row - 1; y <= row + 1; y++) {
    for (let x = column - 1; x <= column + 1; x++) {
      if (x < 0 || y < 0 || x >= columnCount || y >= rowCount) continue;
      voteBalance += meanAbsoluteResponses[y * columnCount + x] < meanAbsoluteLimit ? 1 : -1;
    }
  }
  return voteBalance > 0;
}

/** Returns the pixel with the highest response within half a step of the sampled pixel. */
function refineMaximum(
  table: SummedAreaTable,
  filter: BoxFilter,
  sampledX: number,
  sampledY: number,
): Maximum {
  const { innerRadiusPx, outerRadiusPx, stepPx } = filter;
  const halfStepPx = stepPx >> 1;
  let maxResponse = 0;
  let maxX = sampledX;
  let maxY = sampledY;
  for (let y = sampledY - halfStepPx; y <= sampledY + halfStepPx; y += halfStepPx) {
    for (let x = sampledX - halfStepPx; x <= sampledX + halfStepPx; x += halfStepPx) {
      const response =
        computeBoxMean(table, x, y, innerRadiusPx) - computeBoxMean(table, x, y, outerRadiusPx);
      if (response > maxResponse) {
        maxResponse = response;
        maxX = x;
        maxY = y;
      }
    }
  }
  return { filter, response: maxResponse, xPx: maxX, yPx: maxY };
}

/** Returns the significant maxima of a row of cells. The rows above and below it must have been scanned too. */
export function listRowMaxima(table: SummedAreaTable, scan: CellScan, row: number): Maximum[] {
  const { filter, columnCount, maxResponses, maxXs, maxYs } = scan;
  const maxima: Maximum[] = [];
  for (let column = 0; column < columnCount; column++) {
    const cellIndex = row * columnCount + column;
    if (!isSignificant(scan, column, row, maxResponses[cellIndex] / MIN_SAMPLED_SHARE)) continue;
    const maximum = refineMaximum(table, filter, maxXs[cellIndex], maxYs[cellIndex]);
    if (isSignificant(scan, column, row, maximum.response)) maxima.push(maximum);
  }
  return maxima;
}
