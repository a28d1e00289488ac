import fc from 'fast-check';

import { transformVector } from '@/core/math/matrix3';
import {
  computeRotationAngleDeg,
  computeRotationVectorDeg,
  convertMatrixToQuaternion,
  convertQuaternionToMatrix,
  convertRotationVectorToQuaternion,
  createAxisRotation,
  interpolateQuaternions,
  invertQuaternion,
  multiplyQuaternions,
  rotateVector,
} from '@/core/math/quaternion';
import { computeSeparationDeg } from '@/core/math/vector3';
import { generateUniform, unitVectorArbitrary } from '@test/support/arbitraries';

const X_AXIS = { x: 1, y: 0, z: 0 };
const Y_AXIS = { x: 0, y: 1, z: 0 };
const Z_AXIS = { x: 0, y: 0, z: 1 };
const TOLERANCE_DEG = 1e-9;

const rotationArbitrary = fc
  .tuple(unitVectorArbitrary, generateUniform(-360, 360))
  .map(([axis, angleDeg]) => createAxisRotation(axis, angleDeg));

describe('rotateVector', () => {
  it('is right-handed', () => {
    const rotated = rotateVector(createAxisRotation(Z_AXIS, 90), X_AXIS);

    expect(computeSeparationDeg(rotated, Y_AXIS)).toBeLessThan(TOLERANCE_DEG);
  });

  it('is undone by the inverse quaternion', () => {
    fc.assert(
      fc.property(rotationArbitrary, unitVectorArbitrary, (rotation, vector) => {
        const restored = rotateVector(invertQuaternion(rotation), rotateVector(rotation, vector));

        expect(computeSeparationDeg(restored, vector)).toBeLessThan(TOLERANCE_DEG);
      }),
    );
  });

  it('agrees with the rotation matrix', () => {
    fc.assert(
      fc.property(rotationArbitrary, unitVectorArbitrary, (rotation, vector) => {
        const expected = transformVector(convertQuaternionToMatrix(rotation), vector);

        expect(computeSeparationDeg(rotateVector(rotation, vector), expected)).toBeLessThan(TOLERANCE_DEG);
      }),
    );
  });
});

describe('multiplyQuaternions', () => {
  it('applies the second operand first', () => {
    fc.assert(
      fc.property(rotationArbitrary, rotationArbitrary, unitVectorArbitrary, (a, b, vector) => {
        const actual = rotateVector(multiplyQuaternions(a, b), vector);
        const expected = rotateVector(a, rotateVector(b, vector));

        expect(computeSeparationDeg(actual, expected)).toBeLessThan(TOLERANCE_DEG);
      }),
    );
  });
});

describe('convertMatrixToQuaternion', () => {
  it('inverts convertQuaternionToMatrix, for 180° rotations too', () => {
    const halfTurnArbitrary = fc
      .constantFrom(X_AXIS, Y_AXIS, Z_AXIS)
      .map((axis) => createAxisRotation(axis, 180));

    fc.assert(
      fc.property(fc.oneof(rotationArbitrary, halfTurnArbitrary), (rotation) => {
        const restored = convertMatrixToQuaternion(convertQuaternionToMatrix(rotation));

        expect(computeRotationAngleDeg(restored, rotation)).toBeLessThan(TOLERANCE_DEG);
      }),
    );
  });
});

describe('computeRotationVectorDeg', () => {
  it('returns the rotation that takes start to end', () => {
    fc.assert(
      fc.property(rotationArbitrary, rotationArbitrary, (start, end) => {
        const difference = convertRotationVectorToQuaternion(computeRotationVectorDeg(start, end));

        expect(computeRotationAngleDeg(multiplyQuaternions(difference, start), end)).toBeLessThan(
          TOLERANCE_DEG,
        );
      }),
    );
  });
});

describe('interpolateQuaternions', () => {
  it('takes the shorter path between quaternions of opposite sign', () => {
    const midpoint = interpolateQuaternions(
      createAxisRotation(Z_AXIS, 350),
      createAxisRotation(Z_AXIS, 30),
      0.5,
    );

    expect(computeRotationAngleDeg(midpoint, createAxisRotation(Z_AXIS, 10))).toBeLessThan(TOLERANCE_DEG);
  });

  it('returns the operand when both are equal', () => {
    const rotation = createAxisRotation(X_AXIS, 40);

    expect(computeRotationAngleDeg(interpolateQuaternions(rotation, rotation, 0.3), rotation)).toBeLessThan(
      TOLERANCE_DEG,
    );
  });
});
