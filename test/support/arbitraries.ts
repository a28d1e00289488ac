import fc from 'fast-check';

import { convertEquatorialToVector } from '@/core/astronomy/coordinates';

/** Generates numbers spread evenly over [`minimum`, `maximum`]; `fc.double` concentrates near 0. */
export function generateUniform(minimum: number, maximum: number): fc.Arbitrary<number> {
  return fc.integer({ min: 0, max: 1e9 }).map((step) => minimum + ((maximum - minimum) * step) / 1e9);
}

export const unitVectorArbitrary = fc
  .record({ raDeg: generateUniform(0, 360), decDeg: generateUniform(-90, 90) })
  .map(convertEquatorialToVector);
