import fc from 'fast-check';

import { rotateVector } from '@/core/math/quaternion';
import {
  addAzimuthOffset,
  computeMagnifiedFovDeg,
  createLevelOrientation,
  DEVICE_RIGHT,
  getViewPosition,
} from '@/core/sky/camera';
import { computeProjectionScale } from '@/core/sky/projection';
import { computePointingErrorDeg, createPose, positionArbitrary, VIEWPORT } from '@test/core/pointing/poses';

describe('createLevelOrientation', () => {
  it('looks at the position with a horizontal x axis', () => {
    fc.assert(
      fc.property(positionArbitrary, (position) => {
        const orientation = createLevelOrientation(position);

        expect(computePointingErrorDeg(orientation, position)).toBeCloseTo(0, 9);
        expect(rotateVector(orientation, DEVICE_RIGHT).z).toBeCloseTo(0, 9);
      }),
    );
  });

  it('has west on the right when facing south', () => {
    const orientation = createLevelOrientation({ altitudeDeg: 20, azimuthDeg: 180 });

    expect(rotateVector(orientation, DEVICE_RIGHT).x).toBeCloseTo(-1, 9);
  });
});

describe('addAzimuthOffset', () => {
  it('changes only the azimuth of a rolled orientation', () => {
    const position = getViewPosition(addAzimuthOffset(createPose(40, 350, 25), 30));

    expect(position).toEqual({ altitudeDeg: expect.closeTo(40, 9), azimuthDeg: expect.closeTo(20, 9) });
  });
});

describe('computeMagnifiedFovDeg', () => {
  it('multiplies the projection scale by the magnification', () => {
    const magnifiedScale = computeProjectionScale(computeMagnifiedFovDeg(110, 2.5), VIEWPORT);

    expect(magnifiedScale / computeProjectionScale(110, VIEWPORT)).toBeCloseTo(2.5, 9);
  });
});
