import fc from 'fast-check';

import {
  addObservation,
  createNormalEquations,
  solveNormalEquations,
} from '@/core/solver/fitting/leastSquares';
import { generateUniform } from '@test/support/arbitraries';

describe('solveNormalEquations', () => {
  it('recovers the coefficients of a polynomial', () => {
    fc.assert(
      fc.property(fc.array(generateUniform(-9, 9), { minLength: 1, maxLength: 6 }), (coefficients) => {
        const equations = createNormalEquations(coefficients.length);
        for (let x = -2; x <= 2; x += 0.5) {
          const powers = coefficients.map((_, degree) => x ** degree);
          addObservation(
            equations,
            powers,
            powers.reduce((sum, power, degree) => sum + power * coefficients[degree], 0),
            1,
          );
        }

        expect(solveNormalEquations(equations)).toEqual(
          coefficients.map((value) => expect.closeTo(value, 6)),
        );
      }),
    );
  });

  it('weights conflicting observations', () => {
    const equations = createNormalEquations(1);
    addObservation(equations, [1], 10, 3);
    addObservation(equations, [1], 2, 1);

    expect(solveNormalEquations(equations)).toEqual([8]);
  });
});
