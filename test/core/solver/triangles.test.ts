import fc from 'fast-check';

import { createAxisRotation, rotateVector } from '@/core/math/quaternion';
import { scaleVector, type Vector3 } from '@/core/math/vector3';
import { listTriangles, measureTriangle } from '@/core/solver/matching/triangles';
import { createSeededRandom } from '@scripts/support/seededRandom';
import { generateUniform, unitVectorArbitrary } from '@test/support/arbitraries';

describe('measureTriangle', () => {
  const points = [
    { x: 0, y: 0, z: 0 },
    { x: 3, y: 0, z: 0 },
    { x: 0, y: 4, z: 0 },
  ];

  it('gives one shape for every order of the vertices', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray([0, 1, 2], { minLength: 3 }), ([a, b, c]) => {
        expect(measureTriangle(points, [a, b, c])).toEqual({
          vertices: [2, 1, 0],
          longestSide: 5,
          middleRatio: 0.8,
          shortestRatio: 0.6,
        });
      }),
    );
  });
});

describe('listTriangles', () => {
  const { sampleGaussian } = createSeededRandom(1);
  const points = Array.from({ length: 40 }, () => ({ x: sampleGaussian(1), y: sampleGaussian(1), z: 0 }));
  const listVertices = (positions: Vector3[]) =>
    listTriangles(positions, 39, 1).map(({ vertices }) => vertices);

  it('selects the same triangles at any scale and rotation', () => {
    const expectedVertices = listVertices(points);

    expect(expectedVertices).not.toEqual([]);
    fc.assert(
      fc.property(
        unitVectorArbitrary,
        generateUniform(0, 360),
        generateUniform(0.01, 900),
        (axis, angleDeg, scale) => {
          const rotation = createAxisRotation(axis, angleDeg);

          expect(
            listVertices(points.map((point) => scaleVector(rotateVector(rotation, point), scale))),
          ).toEqual(expectedVertices);
        },
      ),
    );
  });
});
