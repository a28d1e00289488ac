import fc from 'fast-check';

import { convertHorizontalToEnu, type HorizontalPosition } from '@/core/astronomy/coordinates';
import { computeRotationAngleDeg } from '@/core/math/quaternion';
import {
  computeDraggedPosition,
  computeFramingPosition,
  findLevelPosition,
  getStartingPosition,
} from '@/core/pointing/levelView';
import {
  computeEnuToCamera,
  createLevelOrientation,
  DEFAULT_FOV_DEG,
  MAX_FOV_DEG,
  MIN_FOV_DEG,
} from '@/core/sky/camera';
import { createProjection, projectEnuToScreen } from '@/core/sky/projection';
import { generateUniform } from '@test/support/arbitraries';
import { unprojectScreenToEnu } from '@test/support/unprojection';

import { createPose, positionArbitrary, VIEWPORT } from './poses';

const pointArbitrary = fc.record({
  x: generateUniform(0, VIEWPORT.width),
  y: generateUniform(0, VIEWPORT.height),
});
const fovArbitrary = generateUniform(MIN_FOV_DEG, MAX_FOV_DEG);

function createLevelProjection(position: HorizontalPosition, fovDeg: number) {
  return createProjection(computeEnuToCamera(createLevelOrientation(position)), fovDeg, VIEWPORT);
}

describe('getStartingPosition', () => {
  it.each([
    { latitudeDeg: 51.5, azimuthDeg: 180 },
    { latitudeDeg: -33.9, azimuthDeg: 0 },
  ])('shows the horizon toward the equator at latitude $latitudeDeg', ({ latitudeDeg, azimuthDeg }) => {
    const projection = createLevelProjection(getStartingPosition(latitudeDeg), DEFAULT_FOV_DEG);

    const horizonPoint = projectEnuToScreen(
      projection,
      convertHorizontalToEnu({ altitudeDeg: 0, azimuthDeg }),
    );

    expect(horizonPoint.x).toBeCloseTo(VIEWPORT.width / 2);
    expect(horizonPoint.y / VIEWPORT.height).toBeCloseTo(0.72, 1);
  });
});

describe('findLevelPosition', () => {
  it('keeps the view direction of a rolled camera', () => {
    const position = findLevelPosition({ orientation: createPose(60, 200, 140), fovDeg: 90 });

    expect(position).toEqual({ altitudeDeg: expect.closeTo(60), azimuthDeg: expect.closeTo(200) });
  });

  it('does not reverse the azimuth of a camera tilted just past the zenith', () => {
    const position = findLevelPosition({ orientation: createPose(93, 200), fovDeg: 90 });

    expect(position).toEqual({ altitudeDeg: expect.closeTo(90), azimuthDeg: expect.closeTo(200) });
  });
});

describe('computeDraggedPosition', () => {
  /** Returns the distance in points between the pointer and the sky that it started on. */
  function measureDragError(
    start: HorizontalPosition,
    fovDeg: number,
    startPoint: { x: number; y: number },
    offsetX: number,
    offsetY: number,
  ) {
    const endPoint = { x: startPoint.x + offsetX, y: startPoint.y + offsetY };
    const direction = unprojectScreenToEnu(createLevelProjection(start, fovDeg), startPoint);
    const end = computeDraggedPosition(start, { startPoint, endPoint, viewport: VIEWPORT }, fovDeg);
    const actualPoint = projectEnuToScreen(createLevelProjection(end, fovDeg), direction);
    return Math.hypot(actualPoint.x - endPoint.x, actualPoint.y - endPoint.y);
  }

  it('keeps the sky under the pointer anywhere on the screen', () => {
    const startArbitrary = fc.record({
      altitudeDeg: generateUniform(-20, 20),
      azimuthDeg: generateUniform(0, 360),
    });
    const offsetArbitrary = generateUniform(-60, 60);

    fc.assert(
      fc.property(
        startArbitrary,
        generateUniform(MIN_FOV_DEG, DEFAULT_FOV_DEG),
        pointArbitrary,
        offsetArbitrary,
        offsetArbitrary,
        (...drag) => {
          expect(measureDragError(...drag)).toBeLessThan(0.5);
        },
      ),
    );
  });

  it.each([
    { description: 'below the zenith', startPoint: { x: 150, y: 650 } },
    { description: 'beyond the zenith', startPoint: { x: 150, y: 80 } },
  ])('keeps the sky under a pointer $description', ({ startPoint }) => {
    expect(
      measureDragError({ altitudeDeg: 80, azimuthDeg: 10 }, MAX_FOV_DEG, startPoint, 120, -30),
    ).toBeLessThan(0.5);
  });

  it.each([
    { startAltitudeDeg: 70, endY: 840, expectedAltitudeDeg: 90 },
    { startAltitudeDeg: -70, endY: 0, expectedAltitudeDeg: -90 },
  ])('clamps the altitude at $expectedAltitudeDeg', ({ startAltitudeDeg, endY, expectedAltitudeDeg }) => {
    const segment = { startPoint: { x: 195, y: 422 }, endPoint: { x: 195, y: endY }, viewport: VIEWPORT };

    const position = computeDraggedPosition({ altitudeDeg: startAltitudeDeg, azimuthDeg: 40 }, segment, 90);

    expect(position).toEqual({ altitudeDeg: expectedAltitudeDeg, azimuthDeg: expect.closeTo(40) });
  });

  it('turns the view for a sideways drag through the zenith', () => {
    const segment = { startPoint: { x: 215, y: 422 }, endPoint: { x: 175, y: 422 }, viewport: VIEWPORT };

    const position = computeDraggedPosition({ altitudeDeg: 90, azimuthDeg: 40 }, segment, 90);

    expect(position.azimuthDeg).toBeCloseTo(68.6, 0);
  });

  it('rotates the view by under 1° per point, at the zenith too', () => {
    fc.assert(
      fc.property(positionArbitrary, fovArbitrary, pointArbitrary, (start, fovDeg, startPoint) => {
        const endPoint = { x: startPoint.x + 1, y: startPoint.y };

        const end = computeDraggedPosition(start, { startPoint, endPoint, viewport: VIEWPORT }, fovDeg);

        expect(
          computeRotationAngleDeg(createLevelOrientation(start), createLevelOrientation(end)),
        ).toBeLessThan(1);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('computeFramingPosition', () => {
  it('draws a target on the centre line at the requested height', () => {
    const targetArbitrary = positionArbitrary.filter(({ altitudeDeg }) => altitudeDeg > -25);
    fc.assert(
      fc.property(
        targetArbitrary,
        generateUniform(0, VIEWPORT.height / 2),
        fovArbitrary,
        (target, screenY, fovDeg) => {
          const projection = createLevelProjection(
            computeFramingPosition(target, screenY, VIEWPORT, fovDeg),
            fovDeg,
          );

          const point = projectEnuToScreen(projection, convertHorizontalToEnu(target));

          expect(point).toEqual({ x: expect.closeTo(VIEWPORT.width / 2), y: expect.closeTo(screenY) });
        },
      ),
    );
  });
});
