import { getStarVector, type StarTable } from '@/core/catalog/catalog';
import { addVectors, computeDotProduct, normalizeVector, type Vector3 } from '@/core/math/vector3';

import { computeViewRadiusRad } from '../projection';
import type { FrameContext } from './frameContext';

/** A circle on the sky: the J2000 unit vector of its centre, and its angular radius, which is under 60°. */
export interface SphericalCap extends Vector3 {
  readonly cosRadius: number;
  readonly sinRadius: number;
}

/** A partition of the stars into cells about 15° across. */
export interface StarCells {
  readonly caps: readonly SphericalCap[];
  /** Indices into `caps` by `starIndex`. */
  readonly cellIndices: readonly number[];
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

export function partitionStars(stars: StarTable): StarCells {
  const quantize = (coordinate: number) => Math.floor((coordinate + 1) * GRID_STEPS_PER_UNIT);
  const stepCount = quantize(1) + 1;
  const cellIndexByKey: Partial<Record<number, number>> = {};
  const cells: Vector3[][] = [];
  const cellIndices = Array.from({ length: stars.count }, (_, starIndex) => {
    const direction = getStarVector(stars, starIndex);
    const key =
      (quantize(direction.x) * stepCount + quantize(direction.y)) * stepCount + quantize(direction.z);
    cellIndexByKey[key] ??= cells.push([]) - 1;
    cells[cellIndexByKey[key]].push(direction);
    return cellIndexByKey[key];
  });
  return { caps: cells.map(computeBoundingCap), cellIndices };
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

  return (cap) => {
    const { cosRadius, sinRadius } = cap;
    const depth = computeDotProduct(j2000ToCamera[2], cap);
    if (-depth < cosViewRadius * cosRadius - sinViewRadius * sinRadius) return false;
    // A straight edge of the viewport is a circle on the sky, so each edge is a comparison of two caps.
    const offsetX = Math.abs(computeDotProduct(j2000ToCamera[0], cap)) - sinRadius;
    const offsetY = Math.abs(computeDotProduct(j2000ToCamera[1], cap)) - sinRadius;
    const divisor = cosRadius - depth;
    return offsetX * scale <= halfWidth * divisor && offsetY * scale <= halfHeight * divisor;
  };
}
