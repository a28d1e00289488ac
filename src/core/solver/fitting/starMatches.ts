import { computeDistancePx, type PhotoPoint } from '@/core/photos/photoSize';

import type { FrameStar } from '../frameStars';
import type { Observation } from './fitCamera';

export interface StarMatch extends Observation {
  readonly starIndex: number;
  readonly residualPx: number;
}

/** The star of brightness rank n in the frame may match the brightest `BASE + FACTOR * n` detections. */
const BASE_DETECTION_DEPTH = 40;
const DETECTION_DEPTH_FACTOR = 4;
const MAX_EXPLAINED_COUNT = 30;

/** Returns the point nearest to `target` among the first `count` of `points`, which must not be empty. */
export function findNearestPoint(
  points: readonly PhotoPoint[],
  target: PhotoPoint,
  count = points.length,
): PhotoPoint {
  const { xPx, yPx } = target;
  const endIndex = Math.min(count, points.length);
  let nearest = points[0];
  let minSquaredDistance = Infinity;
  for (let index = 0; index < endIndex; index++) {
    const point = points[index];
    const deltaX = point.xPx - xPx;
    const deltaY = point.yPx - yPx;
    const squaredDistance = deltaX * deltaX + deltaY * deltaY;
    if (squaredDistance < minSquaredDistance) {
      minSquaredDistance = squaredDistance;
      nearest = point;
    }
  }
  return nearest;
}

/** Pairs each star with its nearest detection if that `isNear`. Of stars that share one, the brightest gets it. */
export function matchStars(
  frameStars: readonly FrameStar[],
  detections: readonly PhotoPoint[],
  isNear: (residualPx: number, star: FrameStar, rank: number) => boolean,
): StarMatch[] {
  const matchByDetection = new Map<PhotoPoint, StarMatch>();
  frameStars.forEach((star, rank) => {
    const point = findNearestPoint(detections, star, BASE_DETECTION_DEPTH + DETECTION_DEPTH_FACTOR * rank);
    const residualPx = computeDistancePx(star, point);
    if (!matchByDetection.has(point) && isNear(residualPx, star, rank)) {
      matchByDetection.set(point, {
        point,
        direction: star.direction,
        starIndex: star.starIndex,
        residualPx,
      });
    }
  });
  return Array.from(matchByDetection.values());
}

export function computeResidualRmsPx(matches: readonly StarMatch[]): number {
  return Math.sqrt(
    matches.reduce((sum, { residualPx }) => sum + residualPx * residualPx, 0) / matches.length,
  );
}

/**
 * Returns the matched share of the brightest catalog stars or of the brightest detections, whichever is larger:
 * ground hides stars of the first list, and lights add to the second.
 */
export function computeExplainedShare(
  matches: readonly StarMatch[],
  frameStars: readonly FrameStar[],
  detections: readonly PhotoPoint[],
): number {
  const count = Math.min(MAX_EXPLAINED_COUNT, matches.length);
  const starIndices = new Set(matches.map(({ starIndex }) => starIndex));
  const points = new Set(matches.map(({ point }) => point));
  const starCount = frameStars.slice(0, count).filter(({ starIndex }) => starIndices.has(starIndex)).length;
  const detectionCount = detections.slice(0, count).filter((point) => points.has(point)).length;
  return Math.max(starCount, detectionCount) / count;
}
