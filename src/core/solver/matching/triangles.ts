import type { Vector3 } from '@/core/math/vector3';

import { selectSmallest } from '../ranking';

/** Three indices into a list of stars. */
export type Triple = readonly [number, number, number];

export interface TriangleShape {
  /** The vertices opposite the shortest, the middle and the longest side. */
  readonly vertices: Triple;
  readonly longestSide: number;
  /** The other two sides as fractions of the longest. */
  readonly middleRatio: number;
  readonly shortestRatio: number;
}

/** The least height of a triangle, as a fraction of its longest side. A thinner one magnifies centroid errors. */
const MIN_HEIGHT_RATIO = 0.12;
const BASE_NEIGHBOR_COUNT = 10;
const NEIGHBORS_PER_INTERLOPER = 4;

export function computeSquaredDistance(a: Vector3, b: Vector3): number {
  const deltaX = a.x - b.x;
  const deltaY = a.y - b.y;
  const deltaZ = a.z - b.z;
  return deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ;
}

/** Measures the straight sides between three of `points`: chords, for unit vectors. */
export function measureTriangle(points: readonly Vector3[], vertices: Triple): TriangleShape {
  const squaredSides = [
    computeSquaredDistance(points[vertices[1]], points[vertices[2]]),
    computeSquaredDistance(points[vertices[0]], points[vertices[2]]),
    computeSquaredDistance(points[vertices[0]], points[vertices[1]]),
  ];
  let shortest = squaredSides[0] <= squaredSides[1] ? 0 : 1;
  let longest = 1 - shortest;
  if (squaredSides[2] < squaredSides[shortest]) shortest = 2;
  else if (squaredSides[2] > squaredSides[longest]) longest = 2;
  const middle = 3 - shortest - longest;
  return {
    vertices: [vertices[shortest], vertices[middle], vertices[longest]],
    longestSide: Math.sqrt(squaredSides[longest]),
    middleRatio: Math.sqrt(squaredSides[middle] / squaredSides[longest]),
    shortestRatio: Math.sqrt(squaredSides[shortest] / squaredSides[longest]),
  };
}

function computeHeightRatio({ middleRatio, shortestRatio }: TriangleShape): number {
  const footRatio = (1 + shortestRatio * shortestRatio - middleRatio * middleRatio) / 2;
  return Math.sqrt(Math.max(0, shortestRatio * shortestRatio - footRatio * footRatio));
}

/** Returns the indices, nearest first, of the `count` points before `index` that are nearest to that point. */
function findBrighterNeighbors(points: readonly Vector3[], index: number, count: number): number[] {
  const target = points[index];
  return selectSmallest(
    points.slice(0, index).map((point) => computeSquaredDistance(point, target)),
    count,
  );
}

function countInterlopers(
  points: readonly Vector3[],
  neighbors: readonly number[],
  shape: TriangleShape,
): number {
  const start = points[shape.vertices[0]];
  const end = points[shape.vertices[1]];
  const center = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2, z: (start.z + end.z) / 2 };
  const squaredRadius = (shape.longestSide * shape.longestSide) / 4;
  let interloperCount = 0;
  for (let index = 0; index < neighbors.length; index++) {
    const isInCircle = computeSquaredDistance(points[neighbors[index]], center) < squaredRadius;
    if (isInCircle && !shape.vertices.includes(neighbors[index])) interloperCount++;
  }
  return interloperCount;
}

/**
 * Returns the triangles whose faintest vertex is `anchorIndex`, of `points` sorted brightest first.
 * An interloper is a fourth point, brighter than the anchor, in the circle whose diameter is the longest side.
 * Their number depends on neither scale nor framing, so the catalog and a photo select the same triangles.
 */
export function listTriangles(
  points: readonly Vector3[],
  anchorIndex: number,
  maxInterloperCount: number,
): TriangleShape[] {
  const neighborCount = BASE_NEIGHBOR_COUNT + NEIGHBORS_PER_INTERLOPER * maxInterloperCount;
  const neighbors = findBrighterNeighbors(points, anchorIndex, neighborCount);
  const triangles: TriangleShape[] = [];
  for (let second = 1; second < neighbors.length; second++) {
    for (let first = 0; first < second; first++) {
      const shape = measureTriangle(points, [neighbors[first], neighbors[second], anchorIndex]);
      if (
        computeHeightRatio(shape) >= MIN_HEIGHT_RATIO &&
        countInterlopers(points, neighbors, shape) <= maxInterloperCount
      ) {
        triangles.push(shape);
      }
    }
  }
  return triangles;
}
