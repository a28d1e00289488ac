import { Constellation } from 'astronomy-engine';

import type { Vector3 } from '@/core/math/vector3';

import { convertVectorToEquatorial, DEGREES_PER_HOUR } from './coordinates';

/** Returns the IAU abbreviation, such as `CMa`, of the constellation whose boundary contains `directionJ2000`. */
export function findConstellationAbbreviation(directionJ2000: Vector3): string {
  const { raDeg, decDeg } = convertVectorToEquatorial(directionJ2000);
  return Constellation(raDeg / DEGREES_PER_HOUR, decDeg).symbol;
}
