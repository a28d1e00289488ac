import fc from 'fast-check';

import { multiplyMatrices, transformVector } from '@/core/math/matrix3';
import { computeLength, subtractVectors } from '@/core/math/vector3';
import { unitVectorArbitrary } from '@test/support/arbitraries';

const matrixArbitrary = fc.tuple(unitVectorArbitrary, unitVectorArbitrary, unitVectorArbitrary);

describe('multiplyMatrices', () => {
  it('returns the transform that applies the second matrix first', () => {
    fc.assert(
      fc.property(matrixArbitrary, matrixArbitrary, unitVectorArbitrary, (a, b, vector) => {
        const actual = transformVector(multiplyMatrices(a, b), vector);
        const expected = transformVector(a, transformVector(b, vector));

        expect(computeLength(subtractVectors(actual, expected))).toBeLessThan(1e-12);
      }),
    );
  });
});
