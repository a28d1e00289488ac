import fc from 'fast-check';

import { convertEquatorialToVector } from '@/core/astronomy/coordinates';
import { isInsidePhoto } from '@/core/photos/photoSize';
import {
  computePhotoField,
  type PhotoCamera,
  projectJ2000ToPhoto,
  unprojectPhotoToJ2000,
} from '@/core/solver/photoCamera';
import { createFieldCamera } from '@scripts/solver/starField';
import { generateUniform } from '@test/support/arbitraries';

const SIZE = { widthPx: 1600, heightPx: 1200 };
const FIELD = { center: { raDeg: 100, decDeg: 0 }, fovDeg: 90, rotationDeg: 0 };
const NORTH_UP_CAMERA = createFieldCamera(SIZE, FIELD);

function projectPosition(camera: PhotoCamera, raDeg: number, decDeg: number) {
  return projectJ2000ToPhoto(camera, convertEquatorialToVector({ raDeg, decDeg }));
}

function matchPoint(xPx: number, yPx: number) {
  return { xPx: expect.closeTo(xPx, 3), yPx: expect.closeTo(yPx, 3) };
}

describe('projectJ2000ToPhoto', () => {
  it('puts east on the left when north is up', () => {
    expect(projectPosition(NORTH_UP_CAMERA, 145, 0)).toEqual(matchPoint(-0.5, 599.5));
  });

  it('puts east on the right in a mirrored photo', () => {
    expect(projectPosition({ ...NORTH_UP_CAMERA, isMirrored: true }, 145, 0)).toEqual(
      matchPoint(1599.5, 599.5),
    );
  });

  it('puts east up at a rotation of 90°', () => {
    expect(projectPosition(createFieldCamera(SIZE, { ...FIELD, rotationDeg: 90 }), 145, 0)).toEqual(
      matchPoint(799.5, -200.5),
    );
  });

  it('scales to another size of the photo', () => {
    const point = projectJ2000ToPhoto(NORTH_UP_CAMERA, convertEquatorialToVector(FIELD.center), {
      widthPx: 4000,
      heightPx: 3000,
    });

    expect(point).toEqual(matchPoint(1999.5, 1499.5));
  });

  it('never folds a direction from outside the field into the frame', () => {
    fc.assert(
      fc.property(
        generateUniform(-0.05, 0.1),
        generateUniform(-0.02, 0.1),
        generateUniform(55, 180),
        (divisionDistortion, quarticDistortion, offsetDeg) => {
          const point = projectPosition(
            { ...NORTH_UP_CAMERA, divisionDistortion, quarticDistortion },
            100 + offsetDeg,
            0,
          );

          expect(point !== null && isInsidePhoto(SIZE, point)).toBe(false);
        },
      ),
      { numRuns: 2000 },
    );
  });

  it('inverts unprojectPhotoToJ2000 for any lens', () => {
    const lensArbitrary = fc.record({
      principalPoint: fc.record({ xPx: generateUniform(500, 1100), yPx: generateUniform(400, 800) }),
      focalLengthPx: generateUniform(1400, 9000),
      aspectRatio: generateUniform(0.9, 1.1),
      skew: generateUniform(-0.05, 0.05),
      divisionDistortion: generateUniform(-0.3, 0.1),
      quarticDistortion: generateUniform(-0.03, 0.1),
      isMirrored: fc.boolean(),
    });

    fc.assert(
      fc.property(lensArbitrary, generateUniform(0, 1599), generateUniform(0, 1199), (lens, xPx, yPx) => {
        const camera = { ...NORTH_UP_CAMERA, ...lens };

        expect(projectJ2000ToPhoto(camera, unprojectPhotoToJ2000(camera, { xPx, yPx }))).toEqual(
          matchPoint(xPx, yPx),
        );
      }),
    );
  });
});

describe('computePhotoField', () => {
  it('reports the centre, the rotation and the field across the long edge of a portrait photo', () => {
    const field = { center: { raDeg: 250, decDeg: -61 }, fovDeg: 70, rotationDeg: 312 };

    expect(computePhotoField(createFieldCamera({ widthPx: 900, heightPx: 1600 }, field, -0.1))).toEqual({
      center: { raDeg: expect.closeTo(250), decDeg: expect.closeTo(-61) },
      fovDeg: expect.closeTo(70),
      rotationDeg: expect.closeTo(312),
    });
  });
});
