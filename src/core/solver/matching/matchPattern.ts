import { findLowerBound } from '@/core/math/numericSearch';
import type { Vector3 } from '@/core/math/vector3';

import { getBucketIndex, getRatioBin, SIZE_UNITS_PER_CHORD, type SolverIndex } from '../solverIndex';
import type { Pattern } from './patterns';
import { type Correspondence, createProbes, matchProbes, type Probe } from './probes';
import { measureTriangle, type Triple } from './triangles';

/** How far a catalog triangle may differ from a triangle of detections. */
export interface ShapeTolerance {
  /** The difference in each side ratio. */
  readonly ratioTolerance: number;
  /** The factor, above 1, in size. */
  readonly scaleTolerance: number;
}

export interface PatternMatches {
  /** The number of catalog triangles that had the pattern's shape and size. */
  readonly candidateCount: number;
  /** For each confirmed candidate, the triangle's three correspondences and then those of the probes. */
  readonly confirmed: readonly Correspondence[][];
}

/** Returns the first triangle of `bucket` whose size is at least `minSize`, or the end of the bucket. */
function findFirstTriangle(
  { bucketStarts, triangleSizes }: SolverIndex,
  bucket: number,
  minSize: number,
): number {
  const start = bucketStarts[bucket];
  const triangleCount = bucketStarts[bucket + 1] - start;
  return start + findLowerBound(triangleCount, (offset) => triangleSizes[start + offset] < minSize);
}

/** Looks a pattern up in the index and tests its probes on each candidate. `directions` are the detections' unit vectors. */
export function matchPattern(
  index: SolverIndex,
  pattern: Pattern,
  directions: readonly Vector3[],
  { ratioTolerance, scaleTolerance }: ShapeTolerance,
): PatternMatches {
  const { bucketStarts, triangleSizes, triangleStars } = index;
  const shape = measureTriangle(directions, pattern.vertices);
  const minSize = (shape.longestSide * SIZE_UNITS_PER_CHORD) / scaleTolerance;
  const maxSize = shape.longestSide * SIZE_UNITS_PER_CHORD * scaleTolerance;
  const lastMiddleBin = getRatioBin(shape.middleRatio + ratioTolerance);
  const firstShortestBin = getRatioBin(shape.shortestRatio - ratioTolerance);
  const lastShortestBin = getRatioBin(shape.shortestRatio + ratioTolerance);

  const confirmed: Correspondence[][] = [];
  let probes: Probe[] | null = null;
  let candidateCount = 0;
  for (
    let middleBin = getRatioBin(shape.middleRatio - ratioTolerance);
    middleBin <= lastMiddleBin;
    middleBin++
  ) {
    const lastBucket = getBucketIndex(middleBin, lastShortestBin);
    for (let bucket = getBucketIndex(middleBin, firstShortestBin); bucket <= lastBucket; bucket++) {
      const end = bucketStarts[bucket + 1];
      const start = findFirstTriangle(index, bucket, minSize);
      for (let triangle = start; triangle < end && triangleSizes[triangle] <= maxSize; triangle++) {
        candidateCount++;
        probes ??= createProbes(directions, shape.vertices, pattern.probes);
        const hits = matchProbes(index, triangle, probes);
        if (hits) confirmed.push([...pairVertices(shape.vertices, triangleStars, triangle), ...hits]);
      }
    }
  }
  return { candidateCount, confirmed };
}

function pairVertices(vertices: Triple, triangleStars: Uint16Array, triangleIndex: number): Correspondence[] {
  return vertices.map((detectionIndex, vertex) => ({
    detectionIndex,
    starIndex: triangleStars[3 * triangleIndex + vertex],
  }));
}
