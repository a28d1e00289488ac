import { computeDistancePx, type PhotoPoint, type PhotoSize } from '@/core/photos/photoSize';

import { createPointLookup, findNearestIndex } from './nearestPoint';

/** The test is repeated for these numbers of brightest catalog stars and these match radii. */
const STAR_COUNTS = [8, 12, 20, 40, 100];
const MATCH_RADII_PX = [0.75, 1.25, 2, 3.5];
const DETECTIONS_PER_STAR = 2;
/** The neighbourhoods in which the density of detections is measured. */
const DENSITY_RADII_PX = [30, 120];

/** Returns log10 of an upper bound of the probability of at least `successCount` successes: C(n, k) · pᵏ. */
function computeLog10TailBound(trialCount: number, successCount: number, probability: number): number {
  let log10Bound = 0;
  for (let index = 0; index < successCount; index++) {
    log10Bound += Math.log10((probability * (trialCount - index)) / (index + 1));
  }
  return log10Bound;
}

/** Returns the detections per px² within `radiusPx` of `center`, without the one that may be the star itself. */
function computeLocalDensity(
  detections: readonly PhotoPoint[],
  center: PhotoPoint,
  radiusPx: number,
): number {
  const { xPx, yPx } = center;
  let count = 0;
  for (let index = 0; index < detections.length; index++) {
    const deltaX = detections[index].xPx - xPx;
    const deltaY = detections[index].yPx - yPx;
    if (deltaX * deltaX + deltaY * deltaY < radiusPx * radiusPx) count++;
  }
  return (count - 1) / (Math.PI * radiusPx * radiusPx);
}

function listLog10ChancesByRadius(
  size: PhotoSize,
  stars: readonly PhotoPoint[],
  detections: readonly PhotoPoint[],
  freeMatchCount: number,
): number[] {
  const frameDensity = detections.length / (size.widthPx * size.heightPx);
  const densities = stars.map((star) =>
    Math.max(
      frameDensity,
      ...DENSITY_RADII_PX.map((radiusPx) => computeLocalDensity(detections, star, radiusPx)),
    ),
  );
  const meanDensity = densities.reduce((sum, density) => sum + density, 0) / stars.length;
  const lookup = createPointLookup(detections);
  const nearestDetections = stars.map((star) => detections[findNearestIndex(lookup, star)]);

  return MATCH_RADII_PX.map((radiusPx) => {
    const matched = new Set(
      nearestDetections.filter((point, index) => computeDistancePx(point, stars[index]) <= radiusPx),
    );
    return computeLog10TailBound(
      stars.length - freeMatchCount,
      matched.size - freeMatchCount,
      meanDensity * Math.PI * radiusPx * radiusPx,
    );
  });
}

/**
 * Returns log10 of the probability that one wrong camera puts as many `frameStars` on `detections`; both lists are
 * sorted brightest first. Densities are local, so a star cluster that lands on a cluster of lights proves little.
 */
export function computeLog10Chance(
  size: PhotoSize,
  frameStars: readonly PhotoPoint[],
  detections: readonly PhotoPoint[],
  freeMatchCount: number,
): number {
  const log10Chances = STAR_COUNTS.flatMap((starCount) =>
    listLog10ChancesByRadius(
      size,
      frameStars.slice(0, starCount),
      detections.slice(0, DETECTIONS_PER_STAR * starCount),
      freeMatchCount,
    ),
  );
  return Math.min(0, Math.min(...log10Chances) + Math.log10(log10Chances.length));
}
