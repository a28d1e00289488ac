import type { PhotoPoint } from '@/core/photos/photoSize';

import type { BoxFilter } from './cellScan';
import type { Maximum } from './maxima';
import { computeBoxMean, type SummedAreaTable } from './summedAreaTable';

/** A maximum that looks like a star. */
export interface Peak extends PhotoPoint {
  readonly filter: BoxFilter;
  /** The luminance around the peak. */
  readonly background: number;
  /** Grows with a star's flux, and with its diameter once it saturates. */
  readonly strength: number;
}

/** A ridge keeps this share of a peak's contrast on the ring and at these multiples of its radius. */
const MIN_RIDGE_SHARE = 0.3;
const RIDGE_INNER_RADIUS_FACTOR = 0.5;
const RIDGE_OUTER_RADIUS_FACTOR = 1.4;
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

/** Returns the luminance of the box in one direction from `center`, or NaN if it does not fit the photo. */
function sampleRing(
  table: SummedAreaTable,
  center: Maximum,
  directionIndex: number,
  radiusFactor: number,
): number {
  const { innerRadiusPx, outerRadiusPx } = center.filter;
  const radiusPx = radiusFactor * (outerRadiusPx + innerRadiusPx + RING_GAP_PX);
  const x = center.xPx + Math.round(radiusPx * RING_COSINES[directionIndex]);
  const y = center.yPx + Math.round(radiusPx * RING_SINES[directionIndex]);
  return computeBoxMean(table, x, y, innerRadiusPx);
}

/** Returns the luminances, in ascending order, of the boxes of the ring around `center` that fit the photo. */
function sampleSortedRing(table: SummedAreaTable, center: Maximum): number[] {
  const sortedRing: number[] = [];
  for (let directionIndex = 0; directionIndex < RING_SAMPLE_COUNT; directionIndex++) {
    const luminance = sampleRing(table, center, directionIndex, 1);
    if (Number.isNaN(luminance)) continue;
    let position = sortedRing.length;
    for (; position > 0 && sortedRing[position - 1] > luminance; position--) {
      sortedRing[position] = sortedRing[position - 1];
    }
    sortedRing[position] = luminance;
  }
  return sortedRing;
}

/** Returns whether a line brighter than `minLuminance`, such as a star trail, leads away from `center`. */
function hasRidge(table: SummedAreaTable, center: Maximum, minLuminance: number): boolean {
  for (let directionIndex = 0; directionIndex < RING_SAMPLE_COUNT; directionIndex++) {
    if (
      sampleRing(table, center, directionIndex, 1) > minLuminance &&
      sampleRing(table, center, directionIndex, RIDGE_INNER_RADIUS_FACTOR) > minLuminance &&
      sampleRing(table, center, directionIndex, RIDGE_OUTER_RADIUS_FACTOR) > minLuminance
    ) {
      return true;
    }
  }
  return false;
}

/**
 * Returns `maximum` as a peak if it stands out from an even surrounding, otherwise null.
 * Leaves, windows, wires and cloud edges have an uneven surrounding.
 */
export function measurePeak(table: SummedAreaTable, maximum: Maximum): Peak | null {
  const sortedRing = sampleSortedRing(table, maximum);
  if (sortedRing.length < RING_SAMPLE_COUNT / 2) return null;
  const { xPx, yPx, filter } = maximum;
  const background = sortedRing[sortedRing.length >> 1];
  const spread = sortedRing[sortedRing.length - 1 - RING_OUTLIER_COUNT] - sortedRing[RING_OUTLIER_COUNT];
  const contrast = computeBoxMean(table, xPx, yPx, filter.innerRadiusPx) - background;
  if (contrast <= MIN_CONTRAST_TO_RING_SPREAD * spread) return null;
  if (hasRidge(table, maximum, background + MIN_RIDGE_SHARE * contrast)) return null;

  return { filter, background, strength: (contrast - spread) * filter.weight, xPx, yPx };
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
