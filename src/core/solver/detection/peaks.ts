import type { PhotoPoint } from '@/core/photos/photoSize';

import { type BoxFilter, type CellScan, isNoiseBelow } from './cellScan';
import { computeBoxMean, containsBox, type SummedAreaTable } from './summedAreaTable';

/** A local maximum of a filter's response, at a whole pixel. */
export interface Maximum extends PhotoPoint {
  readonly filter: BoxFilter;
  readonly response: number;
}

/** A maximum that looks like a star. */
export interface Peak extends PhotoPoint {
  readonly filter: BoxFilter;
  /** The luminance around the peak. */
  readonly background: number;
  /** Grows with a star's flux, and with its diameter once it saturates. */
  readonly strength: number;
}

const MIN_SIGNAL_TO_NOISE = 5;
/** The scan may miss a peak's centre by half a step, which costs up to this share of the response. */
const MIN_SAMPLED_SHARE = 0.6;
/** A ridge keeps this share of a peak's contrast at each of these multiples of the ring's radius. */
const MIN_RIDGE_SHARE = 0.3;
const RIDGE_RADIUS_FACTORS = [0.5, 1.4];
/** The distance between the filter's outer box and the boxes of the ring. */
const RING_GAP_PX = 2;
const RING_SAMPLE_COUNT = 16;
/** The number of brightest and of darkest ring samples to ignore, which allows a neighbouring star. */
const RING_OUTLIER_COUNT = 1;
const MIN_CONTRAST_TO_RING_SPREAD = 2;
/** The share of a peak's contrast below which a pixel has no weight in the centroid. */
const CENTROID_THRESHOLD_SHARE = 0.25;

const RING_ANGLES_RAD = Array.from(
  { length: RING_SAMPLE_COUNT },
  (_, index) => (2 * Math.PI * index) / RING_SAMPLE_COUNT,
);
const RING_COSINES = RING_ANGLES_RAD.map(Math.cos);
const RING_SINES = RING_ANGLES_RAD.map(Math.sin);

/** Returns the pixel with the highest response within half a step of the sampled pixel. */
function refineMaximum(
  table: SummedAreaTable,
  filter: BoxFilter,
  sampledX: number,
  sampledY: number,
): Maximum {
  const { innerRadiusPx, outerRadiusPx, stepPx } = filter;
  const halfStepPx = stepPx >> 1;
  let maximum = { xPx: sampledX, yPx: sampledY, filter, response: 0 };
  for (let y = sampledY - halfStepPx; y <= sampledY + halfStepPx; y += halfStepPx) {
    for (let x = sampledX - halfStepPx; x <= sampledX + halfStepPx; x += halfStepPx) {
      if (!containsBox(table, x, y, outerRadiusPx)) continue;
      const response =
        computeBoxMean(table, x, y, innerRadiusPx) - computeBoxMean(table, x, y, outerRadiusPx);
      if (response > maximum.response) maximum = { xPx: x, yPx: y, filter, response };
    }
  }
  return maximum;
}

/** Returns the luminance of the box in one direction from `center`, or NaN if it does not fit the photo. */
function sampleAround(
  table: SummedAreaTable,
  center: Maximum,
  directionIndex: number,
  radiusFactor: number,
): number {
  const { innerRadiusPx, outerRadiusPx } = center.filter;
  const radiusPx = radiusFactor * (outerRadiusPx + innerRadiusPx + RING_GAP_PX);
  const x = center.xPx + Math.round(radiusPx * RING_COSINES[directionIndex]);
  const y = center.yPx + Math.round(radiusPx * RING_SINES[directionIndex]);
  return containsBox(table, x, y, innerRadiusPx) ? computeBoxMean(table, x, y, innerRadiusPx) : NaN;
}

/** Returns whether a line brighter than `minLuminance`, such as a star trail, leads away from `center`. */
function hasRidge(
  table: SummedAreaTable,
  center: Maximum,
  ring: readonly number[],
  minLuminance: number,
): boolean {
  return ring.some(
    (luminance, directionIndex) =>
      luminance > minLuminance &&
      RIDGE_RADIUS_FACTORS.every(
        (factor) => sampleAround(table, center, directionIndex, factor) > minLuminance,
      ),
  );
}

/** Returns a cell's maximum if it stands out from the noise, otherwise null. */
export function findCellMaximum(
  table: SummedAreaTable,
  scan: CellScan,
  column: number,
  row: number,
): Maximum | null {
  const { filter } = scan;
  const cellIndex = row * scan.columnCount + column;
  const responseBound = scan.maxResponses[cellIndex] / MIN_SAMPLED_SHARE;
  if (!isNoiseBelow(scan, column, row, responseBound / MIN_SIGNAL_TO_NOISE)) return null;

  const maximum = refineMaximum(table, filter, scan.maxXs[cellIndex], scan.maxYs[cellIndex]);
  return isNoiseBelow(scan, column, row, maximum.response / MIN_SIGNAL_TO_NOISE) ? maximum : null;
}

/**
 * Returns `maximum` as a peak if it stands out from an even surrounding, otherwise null.
 * Leaves, windows, wires and cloud edges have an uneven surrounding.
 */
export function measurePeak(table: SummedAreaTable, maximum: Maximum): Peak | null {
  const ring = RING_ANGLES_RAD.map((_, directionIndex) => sampleAround(table, maximum, directionIndex, 1));
  const sortedRing = ring.filter((luminance) => luminance >= 0).sort((a, b) => a - b);
  if (sortedRing.length < RING_SAMPLE_COUNT / 2) return null;
  const { xPx, yPx, filter } = maximum;
  const background = sortedRing[sortedRing.length >> 1];
  const spread = sortedRing[sortedRing.length - 1 - RING_OUTLIER_COUNT] - sortedRing[RING_OUTLIER_COUNT];
  const contrast = computeBoxMean(table, xPx, yPx, filter.innerRadiusPx) - background;
  if (contrast <= MIN_CONTRAST_TO_RING_SPREAD * spread) return null;
  if (hasRidge(table, maximum, ring, background + MIN_RIDGE_SHARE * contrast)) return null;

  return { xPx, yPx, filter, background, strength: (contrast - spread) * filter.weight };
}

/** Returns the luminance-weighted centre of a peak. */
export function computeCentroid(table: SummedAreaTable, { xPx, yPx, filter, background }: Peak): PhotoPoint {
  const radiusPx = 2 * filter.innerRadiusPx;
  const contrast = computeBoxMean(table, xPx, yPx, filter.innerRadiusPx) - background;
  const threshold = background + CENTROID_THRESHOLD_SHARE * contrast;
  let weightSum = 0;
  let weightedX = 0;
  let weightedY = 0;
  for (let y = yPx - radiusPx; y <= yPx + radiusPx; y++) {
    for (let x = xPx - radiusPx; x <= xPx + radiusPx; x++) {
      const weight = computeBoxMean(table, x, y, 0) - threshold;
      if (weight <= 0) continue;
      weightSum += weight;
      weightedX += weight * x;
      weightedY += weight * y;
    }
  }
  return { xPx: weightedX / weightSum, yPx: weightedY / weightSum };
}
