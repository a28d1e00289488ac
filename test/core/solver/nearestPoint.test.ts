import fc from 'fast-check';

import { computeDistancePx } from '@/core/photos/photoSize';
import { createPointLookup, findNearestIndex } from '@/core/solver/fitting/nearestPoint';

const coordinateArbitrary = fc.integer({ min: -20, max: 20 });
const pointArbitrary = fc.record({ xPx: coordinateArbitrary, yPx: coordinateArbitrary });

describe('findNearestIndex', () => {
  it('agrees with an exhaustive search', () => {
    fc.assert(
      fc.property(fc.array(pointArbitrary, { minLength: 1 }), pointArbitrary, (points, target) => {
        const distancesPx = points.map((point) => computeDistancePx(point, target));

        expect(distancesPx[findNearestIndex(createPointLookup(points), target)]).toBe(
          Math.min(...distancesPx),
        );
      }),
    );
  });
});
