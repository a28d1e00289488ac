import { computeDistancePx } from '@/core/photos/photoSize';

import type { FrameStar } from '../frameStars';
import type { Observation } from './fitCamera';
import { findNearestIndex, type PointLookup } from './nearestPoint';

export interface StarMatch extends Observation {
  readonly starIndex: number;
  /** The positions in the lists of frame stars and of detections, which are both sorted brightest first. */
  readonly starRank: number;
  readonly detectionRank: number;
  readonly residualPx: number;
}

/** Pairs each star with its nearest detection if `isPlausible`. Of stars that share a detection, the brightest gets it. */
export function matchStars(
  frameStars: readonly FrameStar[],
  detections: PointLookup,
  isPlausible: (match: StarMatch) => boolean,
): StarMatch[] {
  const matchByDetection = new Map<number, StarMatch>();
  frameStars.forEach((star, starRank) => {
    const detectionRank = findNearestIndex(detections, star);
    const point = detections.points[detectionRank];
    const { direction, starIndex } = star;
    const match = {
      point,
      direction,
      starIndex,
      starRank,
      detectionRank,
      residualPx: computeDistancePx(star, point),
    };
    if (!matchByDetection.has(detectionRank) && isPlausible(match)) {
      matchByDetection.set(detectionRank, match);
    }
  });
  return Array.from(matchByDetection.values());
}

export function computeResidualRmsPx(matches: readonly StarMatch[]): number {
  return Math.sqrt(
    matches.reduce((sum, { residualPx }) => sum + residualPx * residualPx, 0) / matches.length,
  );
}
