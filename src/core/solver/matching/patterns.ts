import { addVectors, scaleVector, type Vector3 } from '@/core/math/vector3';

import { selectSmallest, sortByScore } from '../ranking';
import { computeSquaredDistance, listTriangles, type TriangleShape, type Triple } from './triangles';

/** Three detections, and the nearby detections (probes) that confirm or refute a catalog triangle for them. */
export interface Pattern {
  readonly vertices: Triple;
  readonly probes: readonly number[];
}

const PROBE_COUNT = 12;
/** Within this fraction of the longest side from the centroid, all positions are equally good for a probe. */
const PROBE_RADIUS_FRACTION = 0.4;
/** The weight of a probe's brightness against its distance. */
const PROBE_RANK_EXPONENT = 2;
/** Centroid noise makes the shape of a smaller triangle too uncertain. */
const MIN_LONGEST_SIDE_PX = 40;
/** An anchor is the faintest vertex of its triangles, so it needs two brighter points. */
const FIRST_ANCHOR_INDEX = 2;
const ANCHORS_PER_SLICE = 64;

/** Prefers detections that are bright, so likely in the catalog, and near, so little affected by lens errors. */
function selectProbes(points: readonly Vector3[], { vertices, longestSide }: TriangleShape): number[] {
  const centroid = scaleVector(vertices.map((vertex) => points[vertex]).reduce(addVectors), 1 / 3);
  const squaredRadius = (PROBE_RADIUS_FRACTION * longestSide) ** 2;
  const faintestIndex = Math.max(...vertices);
  const costs = points.map(
    (point, index) =>
      (index + faintestIndex) ** PROBE_RANK_EXPONENT *
      (computeSquaredDistance(point, centroid) + squaredRadius),
  );
  for (const vertex of vertices) costs[vertex] = Infinity;
  return selectSmallest(costs, PROBE_COUNT);
}

/** Returns the patterns whose faintest vertex is `anchorIndex`. `points` are the detections in the plane z = 0. */
export function listPatterns(
  points: readonly Vector3[],
  anchorIndex: number,
  maxInterloperCount: number,
): Pattern[] {
  return listTriangles(points, anchorIndex, maxInterloperCount)
    .filter(({ longestSide }) => longestSide >= MIN_LONGEST_SIDE_PX)
    .map((shape) => ({ vertices: shape.vertices, probes: selectProbes(points, shape) }));
}

/** Returns the squared distance from a point to the second nearest of the brighter points. */
function computeSquaredIsolationRadius(points: readonly Vector3[], anchorIndex: number): number {
  const { x, y } = points[anchorIndex];
  let nearest = Infinity;
  let secondNearest = Infinity;
  for (let index = 0; index < anchorIndex; index++) {
    const deltaX = points[index].x - x;
    const deltaY = points[index].y - y;
    const squaredDistance = deltaX * deltaX + deltaY * deltaY;
    if (squaredDistance >= secondNearest) continue;
    secondNearest = Math.max(nearest, squaredDistance);
    nearest = Math.min(nearest, squaredDistance);
  }
  return secondNearest;
}

/**
 * Returns the indices of `points` in descending order of the radius within which each is among the brightest.
 * Large triangles then come first, and a patch of city lights gets no more anchors than an equal area of sky.
 */
export function* rankAnchors(points: readonly Vector3[]): Generator<void, number[]> {
  const anchors: { index: number; squaredRadius: number }[] = [];
  for (let index = FIRST_ANCHOR_INDEX; index < points.length; index++) {
    if (index % ANCHORS_PER_SLICE === 0) yield;
    anchors.push({ index, squaredRadius: computeSquaredIsolationRadius(points, index) });
  }
  return sortByScore(anchors, ({ squaredRadius }) => -squaredRadius).map(({ index }) => index);
}
