import { computeCrossProduct, computeDotProduct, type Vector3 } from '@/core/math/vector3';

import { getCellIndex, MAX_HIT_CHANCE, type SolverIndex } from '../solverIndex';
import type { Triple } from './triangles';

export interface Correspondence {
  readonly detectionIndex: number;
  readonly starIndex: number;
}

/** A detection as a weighted sum of a triangle's vertices. The weights survive rotation, mirroring and stretching. */
export interface Probe {
  readonly detectionIndex: number;
  readonly weightA: number;
  readonly weightB: number;
  readonly weightC: number;
}

const MIN_HIT_COUNT = 3;
/** A candidate gets this many probes, and more for each hit. */
const INITIAL_PROBE_COUNT = 4;
const EXTRA_PROBES_PER_HIT = 3;
/** A probe may hit stars down to this multiple of the index of the triangle's faintest star. */
const DEPTH_FACTOR = 10;
const MIN_DEPTH = 50;
/** No hit counts as less likely than this, since even a true one is only that precise by luck. */
const MIN_HIT_CHANCE = 1e-4;
/** The limit of the product of the hits' chances, each as a fraction of `MAX_HIT_CHANCE`. */
const MAX_JOINT_CHANCE = 1e-4;

export function createProbes(
  directions: readonly Vector3[],
  vertices: Triple,
  detectionIndices: readonly number[],
): Probe[] {
  const a = directions[vertices[0]];
  const b = directions[vertices[1]];
  const c = directions[vertices[2]];
  const normalA = computeCrossProduct(b, c);
  const normalB = computeCrossProduct(c, a);
  const normalC = computeCrossProduct(a, b);
  const determinant = computeDotProduct(a, normalA);
  return detectionIndices.map((detectionIndex) => ({
    detectionIndex,
    weightA: computeDotProduct(directions[detectionIndex], normalA) / determinant,
    weightB: computeDotProduct(directions[detectionIndex], normalB) / determinant,
    weightC: computeDotProduct(directions[detectionIndex], normalC) / determinant,
  }));
}

/**
 * Places the probes on the sky relative to a catalog triangle and returns those that hit a star, or null if the hits
 * could be chance. This is the hot loop of the search, so it works on scalars and allocates only on a hit.
 */
export function matchProbes(
  index: SolverIndex,
  triangleIndex: number,
  probes: readonly Probe[],
): Correspondence[] | null {
  const { triangleStars, cellStarts, cellStars } = index;
  const { unitVectors } = index.stars;
  const a = 3 * triangleStars[3 * triangleIndex];
  const b = 3 * triangleStars[3 * triangleIndex + 1];
  const c = 3 * triangleStars[3 * triangleIndex + 2];
  const depth = MIN_DEPTH + Math.max(a, b, c) / 3;

  let hits: Correspondence[] | null = null;
  let jointChance = 1;
  let probeLimit = INITIAL_PROBE_COUNT;
  for (let probeIndex = 0; probeIndex < probeLimit && probeIndex < probes.length; probeIndex++) {
    const { detectionIndex, weightA, weightB, weightC } = probes[probeIndex];
    const sumX = weightA * unitVectors[a] + weightB * unitVectors[b] + weightC * unitVectors[c];
    const sumY = weightA * unitVectors[a + 1] + weightB * unitVectors[b + 1] + weightC * unitVectors[c + 1];
    const sumZ = weightA * unitVectors[a + 2] + weightB * unitVectors[b + 2] + weightC * unitVectors[c + 2];
    const length = Math.sqrt(sumX * sumX + sumY * sumY + sumZ * sumZ);
    const x = sumX / length;
    const y = sumY / length;
    const z = sumZ / length;

    const cellIndex = getCellIndex(x, y, z);
    const endEntry = cellStarts[cellIndex + 1];
    for (let entry = cellStarts[cellIndex]; entry < endEntry; entry++) {
      const starIndex = cellStars[entry];
      if (starIndex > DEPTH_FACTOR * depth) break;
      const offset = 3 * starIndex;
      const deltaX = unitVectors[offset] - x;
      const deltaY = unitVectors[offset + 1] - y;
      const deltaZ = unitVectors[offset + 2] - z;
      // A cap with chord radius d covers d² / 4 of the sphere.
      const chance =
        ((starIndex > depth ? starIndex : depth) * (deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ)) / 4;
      if (chance > MAX_HIT_CHANCE || offset === a || offset === b || offset === c) continue;
      hits ??= [];
      hits.push({ detectionIndex, starIndex });
      jointChance *= (chance + MIN_HIT_CHANCE) / MAX_HIT_CHANCE;
      probeLimit += EXTRA_PROBES_PER_HIT;
      break;
    }
  }
  return hits && hits.length >= MIN_HIT_COUNT && jointChance <= MAX_JOINT_CHANCE ? hits : null;
}
