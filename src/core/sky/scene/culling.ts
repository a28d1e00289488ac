import { getStarVector, type StarTable } from '@/core/catalog/catalog';
import { addVectors, computeDotProduct, normalizeVector, type Vector3 } from '@/core/math/vector3';

import { computeViewRadiusRad } from '../projection';
import type { FrameContext } from './frameContext';

/** A circle on the sky: the J2000 unit vector of its centre, and its angular radius, which is under 60°. */
export interface SphericalCap extends Vector3 {
  readonly cosRadius: number;
  readonly sinRadius: number;
}

/** The stars of a region about 15° across. */
interface StarCell {
  readonly cap: SphericalCap;
  /** Brightest first. */
  readonly starIndices: readonly number[];
}

/** The cells are the cubes of a grid with this many steps per unit that the unit sphere passes through. */
const GRID_STEPS_PER_UNIT = 3;

/** Returns a cap that contains the unit vectors `directions`, which must not be empty. */
export function computeBoundingCap(directions: readonly Vector3[]): SphericalCap {
  const center = normalizeVector(directions.reduce(addVectors));
  const cosRadius = Math.min(1, ...directions.map((direction) => computeDotProduct(direction, center)));
  return {
    x: center.x,
    y: center.y,
    z: center.z,
    cosRadius,
    sinRadius: Math.sqrt(1 - cosRadius * cosRadius),
  };
}

export function partitionStars(stars: StarTable): StarCell[] {
  const getGridStep = (coordinate: number) => Math.floor((coordinate + 1) * GRID_STEPS_PER_UNIT);
  const stepCount = getGridStep(1) + 1;
  const directions = Array.from({ length: stars.count }, (_, starIndex) => getStarVector(stars, starIndex));
  const starIndicesByCube: Record<number, number[]> = {};
  directions.forEach(({ x, y, z }, starIndex) => {
    const cubeIndex = (getGridStep(x) * stepCount + getGridStep(y)) * stepCount + getGridStep(z);
    starIndicesByCube[cubeIndex] ??= [];
    starIndicesByCube[cubeIndex].push(starIndex);
  });
  return Object.values(starIndicesByCube).map((starIndices) => ({
    cap: computeBoundingCap(starIndices.map((starIndex) => directions[starIndex])),
    starIndices,
  }));
}

/** Returns a test that is false only for a cap that lies outside the viewport extended by `margin` points. */
export function createCapTest(
  { projection, j2000ToCamera }: FrameContext,
  margin: number,
): (cap: SphericalCap) => boolean {
  const { scale, viewport } = projection;
  const halfWidth = viewport.width / 2 + margin;
  const halfHeight = viewport.height / 2 + margin;
  const viewRadiusRad = computeViewRadiusRad(projection, margin);
  const cosViewRadius = Math.cos(viewRadiusRad);
  const sinViewRadius = Math.sin(viewRadiusRad);
  const [right, up, back] = j2000ToCamera;

  return ({ x, y, z, cosRadius, sinRadius }) => {
    const depth = back.x * x + back.y * y + back.z * z;
    if (-depth < cosViewRadius * cosRadius - sinViewRadius * sinRadius) return false;
    // A straight edge of the viewport is a circle on the sky, so each edge is a comparison of two caps.
    const offsetX = Math.abs(right.x * x + right.y * y + right.z * z) - sinRadius;
    const offsetY = Math.abs(up.x * x + up.y * y + up.z * z) - sinRadius;
    const divisor = cosRadius - depth;
    return offsetX * scale <= halfWidth * divisor && offsetY * scale <= halfHeight * divisor;
  };
}
