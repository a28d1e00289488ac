import fc from 'fast-check';

import { RADIANS_PER_DEGREE } from '@/core/math/angles';
import {
  computeRotationAngleDeg,
  convertQuaternionToMatrix,
  invertQuaternion,
  type Quaternion,
  rotateVector,
} from '@/core/math/quaternion';
import { CameraController } from '@/core/pointing/cameraController';
import {
  convertCompassReadingsToMagneticEnu,
  convertRotationToMagneticEnu,
  type DeviceRotation,
  isValidRotation,
  type SensorPlatform,
} from '@/core/pointing/deviceAttitude';
import referencePoses from '@test/fixtures/reference/device-attitude.json';

import { computePointingErrorDeg, createPose, poseArbitrary } from './poses';

/** Returns the angles that `platform` reports for `pose`, from a float32 matrix. */
function computeDeviceRotation(pose: Quaternion, platform: SensorPlatform): DeviceRotation {
  const [east, north, up] = convertQuaternionToMatrix(pose);
  return {
    alpha: Math.atan2(-Math.fround(east.y), Math.fround(north.y)) - (platform === 'ios' ? Math.PI / 2 : 0),
    beta: Math.asin(Math.fround(up.y)),
    gamma: Math.atan2(-Math.fround(up.x), Math.fround(up.z)),
  };
}

describe('convertRotationToMagneticEnu', () => {
  it.each(referencePoses)(
    'matches the $platform reference: $description',
    ({ platform, rotation, expected }) => {
      const attitude = convertRotationToMagneticEnu(rotation, platform as SensorPlatform);

      const expectedPosition = {
        altitudeDeg: expected.altitudeDeg,
        azimuthDeg: expected.magneticAzimuthDeg ?? 0,
      };
      const { x, y, z } = rotateVector(attitude, { x: 0, y: 1, z: 0 });
      expect(computePointingErrorDeg(attitude, expectedPosition)).toBeLessThan(0.01);
      expect([x, y, z]).toEqual(expected.screenUpEnu.map((component) => expect.closeTo(component, 4)));
    },
  );

  it.each(['ios', 'android'] as const)(
    'gives a smooth %s sweep through the horizon and the zenith',
    (platform) => {
      const sweepStepDeg = 0.5;
      const controller = new CameraController({ altitudeDeg: -30, azimuthDeg: 70 });
      const stepsDeg: number[] = [];

      for (let frameIndex = 0; frameIndex < 320; frameIndex++) {
        const previousOrientation = controller.getCamera().orientation;
        const rotation = computeDeviceRotation(createPose(-30 + frameIndex * sweepStepDeg, 70), platform);
        if (isValidRotation(rotation)) {
          controller.addAttitudeSample(convertRotationToMagneticEnu(rotation, platform));
        }
        controller.advanceToTime((frameIndex * 1000) / 60);
        stepsDeg.push(computeRotationAngleDeg(previousOrientation, controller.getCamera().orientation));
      }

      expect(Math.max(...stepsDeg)).toBeLessThan(1.5 * sweepStepDeg);
      expect(Math.min(...stepsDeg.slice(10))).toBeGreaterThan(0);
    },
  );
});

describe('isValidRotation', () => {
  it.each([
    { alpha: NaN, beta: 0, gamma: 0 },
    { alpha: 0, beta: NaN, gamma: 0 },
    { alpha: 0, beta: 0, gamma: Infinity },
    { alpha: 0, beta: 89.95 * RADIANS_PER_DEGREE, gamma: 0 },
    { alpha: 0, beta: -Math.PI / 2, gamma: 0 },
  ])('rejects %o', (rotation) => {
    expect(isValidRotation(rotation)).toBe(false);
  });

  it('accepts a pose 0.2° from gimbal lock', () => {
    expect(isValidRotation({ alpha: 0, beta: 89.8 * RADIANS_PER_DEGREE, gamma: Math.PI })).toBe(true);
  });
});

describe('convertCompassReadingsToMagneticEnu', () => {
  const UP = { x: 0, y: 0, z: 1 };
  const ZERO = { x: 0, y: 0, z: 0 };
  const MAGNETIC_FIELD_ENU = { x: 0, y: 19, z: -45 };

  it.each([
    { platform: 'ios', accelerationUp: -1 },
    { platform: 'android', accelerationUp: 1 },
  ] as const)('recovers any pose on $platform', ({ platform, accelerationUp }) => {
    fc.assert(
      fc.property(poseArbitrary, (pose) => {
        const acceleration = rotateVector(invertQuaternion(pose), { x: 0, y: 0, z: accelerationUp });
        const magneticField = rotateVector(invertQuaternion(pose), MAGNETIC_FIELD_ENU);

        const attitude = convertCompassReadingsToMagneticEnu(acceleration, magneticField, platform);

        expect(computeRotationAngleDeg(attitude!, pose)).toBeCloseTo(0, 9);
      }),
    );
  });

  it.each([
    ['free fall', ZERO, MAGNETIC_FIELD_ENU],
    ['an uncalibrated magnetometer', UP, ZERO],
    ['a vertical field', UP, { x: 0, y: 0.1, z: -57 }],
    ['a NaN reading', UP, { x: NaN, y: 19, z: -45 }],
    ['an infinite reading', { x: 0, y: Infinity, z: 1 }, MAGNETIC_FIELD_ENU],
  ])('returns null for %s', (_description, acceleration, magneticField) => {
    expect(convertCompassReadingsToMagneticEnu(acceleration, magneticField, 'android')).toBeNull();
  });
});
