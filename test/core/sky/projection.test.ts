import fc from 'fast-check';

import { convertHorizontalToEnu } from '@/core/astronomy/coordinates';
import { computeEnuToCamera, createLevelOrientation } from '@/core/sky/camera';
import {
  computeAltitudeSine,
  createProjection,
  isInsideViewport,
  projectEnuToScreen,
} from '@/core/sky/projection';
import { generateUniform } from '@test/support/arbitraries';
import { unprojectScreenToEnu } from '@test/support/unprojection';

const VIEWPORT = { width: 390, height: 844 };
const FACING_SOUTH = createProjection(
  computeEnuToCamera(createLevelOrientation({ altitudeDeg: 0, azimuthDeg: 180 })),
  90,
  VIEWPORT,
);

function projectPosition(altitudeDeg: number, azimuthDeg: number) {
  return projectEnuToScreen(FACING_SOUTH, convertHorizontalToEnu({ altitudeDeg, azimuthDeg }));
}

it('spans the long edge with the field of view', () => {
  expect(projectPosition(45, 180)).toEqual({ x: expect.closeTo(195), y: expect.closeTo(0) });
});

it('puts west on the right when facing south', () => {
  expect(projectPosition(0, 190).x).toBeGreaterThan(195);
});

it('projects the direction behind the camera outside the viewport', () => {
  expect(isInsideViewport(projectPosition(0, 0), VIEWPORT)).toBe(false);
});

it('gives the altitude of a screen point', () => {
  expect(computeAltitudeSine(FACING_SOUTH, projectPosition(30, 170))).toBeCloseTo(0.5);
});

it('inverts the projection at every screen point', () => {
  fc.assert(
    fc.property(generateUniform(0, 390), generateUniform(0, 844), (x, y) => {
      const direction = unprojectScreenToEnu(FACING_SOUTH, { x, y });

      expect(projectEnuToScreen(FACING_SOUTH, direction)).toEqual({
        x: expect.closeTo(x),
        y: expect.closeTo(y),
      });
    }),
  );
});
