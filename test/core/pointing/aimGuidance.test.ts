import fc from 'fast-check';

import type { HorizontalPosition } from '@/core/astronomy/coordinates';
import { normalizeSignedDegrees, RADIANS_PER_DEGREE } from '@/core/math/angles';
import { createAxisRotation, multiplyQuaternions, type Quaternion } from '@/core/math/quaternion';
import { type AimDirection, computeAimGuidance } from '@/core/pointing/aimGuidance';
import { applyViewOffset, computeDraggedPosition } from '@/core/pointing/levelView';
import { createLevelOrientation } from '@/core/sky/camera';

import { createPose, poseArbitrary, positionArbitrary, VIEWPORT } from './poses';

const ARROW_BOUNDS = { left: 30, top: 120, right: 360, bottom: 640 };
const FACING_SOUTH = createPose(0, 180);

function getGuidance(
  orientation: Quaternion,
  target: HorizontalPosition,
  {
    isFrozen = false,
    previousDirection = null,
  }: { isFrozen?: boolean; previousDirection?: AimDirection | null } = {},
) {
  const camera = { orientation, fovDeg: 90 };
  return computeAimGuidance(
    { camera, target, viewport: VIEWPORT, arrowBounds: ARROW_BOUNDS, isFrozen },
    previousDirection,
  );
}

describe('the on-target state', () => {
  it('enters at 5° and leaves at 7°', () => {
    let previousDirection: AimDirection | null = null;

    const directions = [6, 5.1, 4.9, 6.9, 7.1, 6].map((altitudeDeg) => {
      previousDirection = getGuidance(
        FACING_SOUTH,
        { altitudeDeg, azimuthDeg: 180 },
        { previousDirection },
      ).direction;
      return previousDirection;
    });

    expect(directions).toEqual(['up', 'up', 'onTarget', 'onTarget', 'up', 'up']);
  });

  it('uses the great-circle separation across the zenith', () => {
    const guidance = getGuidance(createPose(88, 0), { altitudeDeg: 88, azimuthDeg: 180 });

    expect(guidance).toMatchObject({ separationDeg: expect.closeTo(4), instruction: 'On target' });
  });
});

describe('the arrow', () => {
  it.each([
    { altitudeDeg: 0, azimuthDeg: 250, angleDeg: 90, x: 360, y: 422 },
    { altitudeDeg: 0, azimuthDeg: 110, angleDeg: 270, x: 30, y: 422 },
    { altitudeDeg: 70, azimuthDeg: 180, angleDeg: 0, x: 195, y: 120 },
    { altitudeDeg: -70, azimuthDeg: 180, angleDeg: 180, x: 195, y: 640 },
  ])('is on the edge of its bounds at angle $angleDeg', ({ angleDeg, x, y, ...target }) => {
    const guidance = getGuidance(FACING_SOUTH, target);

    expect(normalizeSignedDegrees(guidance.arrowAngleDeg - angleDeg)).toBeCloseTo(0);
    expect(guidance).toMatchObject({
      arrowPoint: { x: expect.closeTo(x), y: expect.closeTo(y) },
      targetPoint: null,
    });
  });

  it('rotates clockwise when the phone rolls counterclockwise', () => {
    const guidance = getGuidance(createPose(0, 180, 30), { altitudeDeg: 70, azimuthDeg: 180 });

    expect(guidance.arrowAngleDeg).toBeCloseTo(30);
  });

  it.each([
    { azimuthDeg: 350, angleDeg: 90 },
    { azimuthDeg: 10, angleDeg: 270 },
  ])('points sideways for a target behind the user at azimuth $azimuthDeg', ({ azimuthDeg, angleDeg }) => {
    const guidance = getGuidance(createPose(30, 180), { altitudeDeg: 40, azimuthDeg });

    expect(guidance.arrowAngleDeg).toBeCloseTo(angleDeg);
  });

  it('is on a side edge for a target exactly opposite the view', () => {
    const { arrowPoint } = getGuidance(FACING_SOUTH, { altitudeDeg: 0, azimuthDeg: 0 });

    expect(Math.abs(arrowPoint.x - 195)).toBeCloseTo(165);
  });

  it('stops short of a target that is on the screen', () => {
    const { arrowPoint, targetPoint } = getGuidance(FACING_SOUTH, { altitudeDeg: 20, azimuthDeg: 180 });

    expect(arrowPoint.y - targetPoint!.y).toBeCloseTo(48);
  });

  it('reaches a side edge when tall controls move its bounds above the centre', () => {
    const query = {
      camera: { orientation: FACING_SOUTH, fovDeg: 90 },
      target: { altitudeDeg: -5, azimuthDeg: 250 },
      viewport: VIEWPORT,
      arrowBounds: { ...ARROW_BOUNDS, bottom: 380 },
      isFrozen: false,
    };

    expect(computeAimGuidance(query, null).arrowPoint).toEqual({ x: expect.closeTo(360), y: 380 });
  });

  it('stays inside its bounds', () => {
    fc.assert(
      fc.property(poseArbitrary, positionArbitrary, (pose, target) => {
        const { x, y } = getGuidance(pose, target).arrowPoint;

        const { left, top, right, bottom } = ARROW_BOUNDS;
        expect(Math.min(x - left, right - x, y - top, bottom - y)).toBeGreaterThan(-1e-9);
      }),
    );
  });

  it('leads from any pose to any target', () => {
    fc.assert(
      fc.property(poseArbitrary, positionArbitrary, (startPose, target) => {
        let pose = startPose;
        for (let stepIndex = 0; stepIndex < 100; stepIndex++) {
          const angleRad = getGuidance(pose, target).arrowAngleDeg * RADIANS_PER_DEGREE;
          pose = multiplyQuaternions(
            pose,
            createAxisRotation({ x: Math.cos(angleRad), y: -Math.sin(angleRad), z: 0 }, 2.5),
          );
        }

        expect(getGuidance(pose, target).direction).toBe('onTarget');
      }),
    );
  });
});

describe('the instruction', () => {
  it('says to turn, as the arrow does, for a target behind the user and far below the horizon', () => {
    const guidance = getGuidance(createPose(30, 189), { altitudeDeg: -60, azimuthDeg: 320 });

    expect(guidance).toMatchObject({ direction: 'right', arrowAngleDeg: expect.closeTo(90) });
  });

  it.each([
    { altitudeDeg: 10, azimuthDeg: 120, turnText: 'Turn left', dragText: 'Drag the sky right' },
    { altitudeDeg: 10, azimuthDeg: 240, turnText: 'Turn right', dragText: 'Drag the sky left' },
    { altitudeDeg: 50, azimuthDeg: 190, turnText: 'Look higher', dragText: 'Drag the sky down' },
    { altitudeDeg: -30, azimuthDeg: 190, turnText: 'Look lower', dragText: 'Drag the sky up' },
    { altitudeDeg: 30, azimuthDeg: 350, turnText: 'Turn around', dragText: 'Drag the sky left' },
    { altitudeDeg: 65, azimuthDeg: 350, turnText: 'Turn around', dragText: 'Drag the sky left' },
    { altitudeDeg: 88, azimuthDeg: 350, turnText: 'Look higher', dragText: 'Drag the sky down' },
  ])('is $turnText for altitude $altitudeDeg, azimuth $azimuthDeg', ({ turnText, dragText, ...target }) => {
    expect(getGuidance(FACING_SOUTH, target).instruction).toBe(turnText);
    expect(getGuidance(FACING_SOUTH, target, { isFrozen: true }).instruction).toBe(dragText);
  });

  it.each(['up', 'right'] as const)('stays %s for a diagonal target', (previousDirection) => {
    const guidance = getGuidance(FACING_SOUTH, { altitudeDeg: 20, azimuthDeg: 201 }, { previousDirection });

    expect(guidance.direction).toBe(previousDirection);
  });

  const VIEW_STEPS: Record<AimDirection, { right: number; up: number }> = {
    onTarget: { right: 0, up: 0 },
    left: { right: -1, up: 0 },
    right: { right: 1, up: 0 },
    behind: { right: 1, up: 0 },
    up: { right: 0, up: 1 },
    down: { right: 0, up: -1 },
  };

  function applyTurn(view: HorizontalPosition, direction: AimDirection): HorizontalPosition {
    const { right, up } = VIEW_STEPS[direction];
    return applyViewOffset(view, { altitudeOffsetDeg: up, azimuthOffsetDeg: right }, 3);
  }

  function applyDrag(view: HorizontalPosition, direction: AimDirection): HorizontalPosition {
    const { right, up } = VIEW_STEPS[direction];
    const startPoint = { x: 195 + 15 * right, y: 422 - 15 * up };
    const endPoint = { x: 195 - 15 * right, y: 422 + 15 * up };
    return computeDraggedPosition(view, { startPoint, endPoint, viewport: VIEWPORT }, 90);
  }

  it.each([
    { action: 'turning', isFrozen: false, applyInstruction: applyTurn },
    { action: 'dragging', isFrozen: true, applyInstruction: applyDrag },
  ])('leads from any view to any target by $action', ({ isFrozen, applyInstruction }) => {
    fc.assert(
      fc.property(positionArbitrary, positionArbitrary, (startView, target) => {
        let view = startView;
        let direction: AimDirection | null = null;
        for (let stepIndex = 0; stepIndex < 160 && direction !== 'onTarget'; stepIndex++) {
          direction = getGuidance(createLevelOrientation(view), target, {
            isFrozen,
            previousDirection: direction,
          }).direction;
          view = applyInstruction(view, direction);
        }

        expect(direction).toBe('onTarget');
      }),
      { numRuns: 500 },
    );
  });
});

describe('the excluded corner', () => {
  it('never contains the arrow', () => {
    const excludedCorner = { x: 290, y: 300 };
    const layout = { viewport: VIEWPORT, arrowBounds: ARROW_BOUNDS, excludedCorner };
    fc.assert(
      fc.property(poseArbitrary, positionArbitrary, (orientation, target) => {
        const query = { ...layout, camera: { orientation, fovDeg: 90 }, target, isFrozen: false };

        const { x, y } = computeAimGuidance(query, null).arrowPoint;

        expect(x > excludedCorner.x && y < excludedCorner.y).toBe(false);
      }),
    );
  });
});
