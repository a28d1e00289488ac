import { findLowerBound } from '@/core/math/numericSearch';
import type { PhotoPoint } from '@/core/photos/photoSize';

import { sortByScore } from '../ranking';

/** Points prepared for nearest-neighbour queries. */
export interface PointLookup {
  readonly points: readonly PhotoPoint[];
  /** The indices of `points` in ascending order of x, and their x coordinates. */
  readonly sortedIndices: readonly number[];
  readonly sortedXs: Float64Array;
}

export function createPointLookup(points: readonly PhotoPoint[]): PointLookup {
  const sortedIndices = sortByScore(Array.from(points.keys()), (index) => points[index].xPx);
  return {
    points,
    sortedIndices,
    sortedXs: new Float64Array(sortedIndices.map((index) => points[index].xPx)),
  };
}

/** Returns the index of the point nearest to `target`. The lookup must not be empty. */
export function findNearestIndex(
  { points, sortedIndices, sortedXs }: PointLookup,
  target: PhotoPoint,
): number {
  const { xPx, yPx } = target;
  const pointCount = points.length;
  const startPosition = findLowerBound(pointCount - 1, (position) => sortedXs[position] < xPx);
  let nearestIndex = 0;
  let minSquaredDistance = Infinity;
  for (let step = -1; step <= 1; step += 2) {
    for (
      let position = step < 0 ? startPosition - 1 : startPosition;
      position >= 0 && position < pointCount;
      position += step
    ) {
      const deltaX = sortedXs[position] - xPx;
      if (deltaX * deltaX >= minSquaredDistance) break;
      const deltaY = points[sortedIndices[position]].yPx - yPx;
      const squaredDistance = deltaX * deltaX + deltaY * deltaY;
      if (squaredDistance < minSquaredDistance) {
        minSquaredDistance = squaredDistance;
        nearestIndex = sortedIndices[position];
      }
    }
  }
  return nearestIndex;
}
