import fc from 'fast-check';

import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { CameraController } from '@/core/pointing/cameraController';
import {
  type AlignmentCandidate,
  type AlignmentResult,
  computeHeadingCorrection,
  selectAlignmentReferences,
} from '@/core/pointing/compassAlignment';
import { addAzimuthOffset } from '@/core/sky/camera';
import { generateUniform } from '@test/support/arbitraries';

import { computePointingErrorDeg, createPose } from './poses';
import { simulateSensor } from './sensorSimulation';

function getCorrectionDeg(result: AlignmentResult): number {
  if (result.status !== 'aligned') throw new Error(`Expected status aligned, received ${result.status}`);
  return result.headingCorrectionDeg;
}

describe('computeHeadingCorrection', () => {
  it.each([25, -25])('leaves under 1° around the horizon for a bias of %d° and 1° of noise', (biasDeg) => {
    const referenceArbitrary = fc.record({
      altitudeDeg: generateUniform(8, 65),
      azimuthDeg: generateUniform(0, 360),
    });

    fc.assert(
      fc.property(referenceArbitrary, generateUniform(-40, 40), fc.nat(), (reference, rollDeg, seed) => {
        const getPose = () => createPose(reference.altitudeDeg, reference.azimuthDeg + biasDeg, rollDeg);
        const [sighting] = simulateSensor({ getPose, noiseDeg: 1, seed, startSeconds: 2, endSeconds: 2.1 });

        const correctionDeg = getCorrectionDeg(computeHeadingCorrection(sighting.orientation, reference));

        for (let azimuthDeg = 0; azimuthDeg < 360; azimuthDeg += 30) {
          const corrected = addAzimuthOffset(createPose(0, azimuthDeg + biasDeg), correctionDeg);
          expect(computePointingErrorDeg(corrected, { altitudeDeg: 0, azimuthDeg })).toBeLessThan(1);
        }
      }),
      { numRuns: 25 },
    );
  });

  it('replaces an earlier correction and keeps the declination', () => {
    const controller = new CameraController({ altitudeDeg: 0, azimuthDeg: 0 });
    controller.setDeclination(10);
    controller.setHeadingCorrection(-40);
    controller.addAttitudeSample(createPose(30, 345));
    controller.advanceToTime(0);

    const result = computeHeadingCorrection(controller.getUncorrectedAttitude()!, {
      altitudeDeg: 30,
      azimuthDeg: 20,
    });

    expect(getCorrectionDeg(result)).toBeCloseTo(25);
  });

  it.each([
    { altitudeDeg: 41, status: 'pointingTooHigh' },
    { altitudeDeg: 39, status: 'aligned' },
    { altitudeDeg: 19, status: 'pointingTooLow' },
  ])('returns $status at altitude $altitudeDeg for a reference at 30°', ({ altitudeDeg, status }) => {
    const result = computeHeadingCorrection(createPose(altitudeDeg, 100), {
      altitudeDeg: 30,
      azimuthDeg: 120,
    });

    expect(result.status).toBe(status);
  });
});

describe('selectAlignmentReferences', () => {
  function createCandidate(object: SkyObjectRef, magnitude: number): AlignmentCandidate {
    return { object, magnitude, position: { altitudeDeg: 30, azimuthDeg: 180 } };
  }

  const SUN = createCandidate({ kind: 'body', id: 'sun' }, -26.7);
  const MOON = createCandidate({ kind: 'body', id: 'moon' }, -10);
  const VENUS = createCandidate({ kind: 'body', id: 'venus' }, -4.2);
  const URANUS = createCandidate({ kind: 'body', id: 'uranus' }, 5.7);
  const SIRIUS = createCandidate({ kind: 'star', id: 32349 }, -1.4);
  const REGULUS = createCandidate({ kind: 'star', id: 49669 }, 1.4);
  const PLEIADES = createCandidate({ kind: 'deepSky', id: 'M45' }, 1.6);

  it.each([
    { sunAltitudeDeg: -20, expected: [MOON, VENUS, SIRIUS, REGULUS] },
    { sunAltitudeDeg: -7, expected: [MOON, VENUS, SIRIUS] },
    { sunAltitudeDeg: -4, expected: [MOON, VENUS] },
    { sunAltitudeDeg: 20, expected: [MOON] },
  ])(
    'returns identifiable objects, brightest first, at Sun altitude $sunAltitudeDeg',
    ({ sunAltitudeDeg, expected }) => {
      const candidates = [REGULUS, PLEIADES, SIRIUS, URANUS, SUN, VENUS, MOON];

      expect(selectAlignmentReferences(candidates, { altitudeDeg: sunAltitudeDeg, azimuthDeg: 270 })).toEqual(
        expected,
      );
    },
  );

  it('omits the Moon near the Sun', () => {
    expect(selectAlignmentReferences([MOON], { altitudeDeg: 30, azimuthDeg: 205 })).toEqual([]);
  });

  it.each([-10, 5, 70])('omits an object at altitude %d°', (altitudeDeg) => {
    const candidate = { ...MOON, position: { altitudeDeg, azimuthDeg: 180 } };

    expect(selectAlignmentReferences([candidate], { altitudeDeg: -40, azimuthDeg: 0 })).toEqual([]);
  });
});
