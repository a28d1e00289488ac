import type { EquatorialPosition } from '@/core/astronomy/coordinates';
import { normalizeDegrees } from '@/core/math/angles';

import { readSourceJson } from '../sourceFiles';

/** Right ascension in [-180, 180] and declination, in degrees. */
export type SourceCoordinates = [number, number];

export interface SourceFeature<Properties, Coordinates = SourceCoordinates, Id = string> {
  id: Id;
  properties: Properties;
  geometry: { coordinates: Coordinates };
}

/** Reads the features of a GeoJSON file of d3-celestial. */
export function readFeatures<Feature>(fileName: string): Feature[] {
  return readSourceJson<{ features: Feature[] }>(`d3-celestial/data/${fileName}`).features;
}

export function convertSourceCoordinates([raDeg, decDeg]: SourceCoordinates): EquatorialPosition {
  return { raDeg: Number(normalizeDegrees(raDeg).toFixed(4)), decDeg };
}
