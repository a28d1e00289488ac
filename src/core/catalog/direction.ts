import { convertEquatorialToVector } from '@/core/astronomy/coordinates';
import { addVectors, computeDotProduct, normalizeVector, type Vector3 } from '@/core/math/vector3';

import {
  type Catalog,
  type ConstellationPart,
  getConstellation,
  getDeepSkyObject,
  getStarIndex,
  getStarVector,
  type StarTable,
} from './catalog';
import type { FixedObjectRef } from './skyObject';

/** Returns the distinct star indices of a figure, brightest first. */
export function getFigureStarIndices({ lines }: ConstellationPart): number[] {
  return Array.from(new Set(lines.flat())).sort((a, b) => a - b);
}

/** Returns the star or line midpoint nearest to the centroid, which itself lies off a curved figure. */
function findFigureAnchor(stars: StarTable, part: ConstellationPart): Vector3 {
  const vertices = getFigureStarIndices(part).map((starIndex) => getStarVector(stars, starIndex));
  const midpoints = part.lines.map(([startIndex, endIndex]) =>
    normalizeVector(addVectors(getStarVector(stars, startIndex), getStarVector(stars, endIndex))),
  );
  const centroid = vertices.reduce(addVectors);
  return [...vertices, ...midpoints].reduce((nearest, candidate) =>
    computeDotProduct(candidate, centroid) > computeDotProduct(nearest, centroid) ? candidate : nearest,
  );
}

/** Returns a J2000 unit vector. A constellation's lies on its own lines; for Serpens, on those of the head. */
export function getFixedDirectionJ2000(catalog: Catalog, object: FixedObjectRef): Vector3 {
  switch (object.kind) {
    case 'star':
      return getStarVector(catalog.stars, getStarIndex(catalog, object.id));
    case 'deepSky':
      return convertEquatorialToVector(getDeepSkyObject(catalog, object.id));
    case 'constellation':
      return findFigureAnchor(catalog.stars, getConstellation(catalog, object.id).parts[0]);
  }
}
