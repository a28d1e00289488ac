import { computeRotationAngleDeg, type Quaternion } from '@/core/math/quaternion';
import { CameraController } from '@/core/pointing/cameraController';
import { getViewPosition } from '@/core/sky/camera';

import { createPose, VIEWPORT } from './poses';

const FRAME_MS = 1000 / 60;
const CENTER = { x: 195, y: 422 };
const LEFTWARD_DRAG = { startPoint: CENTER, endPoint: { x: 95, y: 422 }, viewport: VIEWPORT };
const LEFTWARD_FLING = { point: CENTER, velocity: { x: -1000, y: 0 }, viewport: VIEWPORT };

let controller: CameraController;
let frameTimeMs: number;

/** Runs frames for `durationMs`, each after `sample` if there is one, and returns each frame's rotation angle. */
function runFrames(durationMs: number, sample?: Quaternion): number[] {
  return Array.from({ length: Math.round(durationMs / FRAME_MS) }, () => {
    const previousOrientation = controller.getCamera().orientation;
    if (sample) controller.addAttitudeSample(sample);
    frameTimeMs += FRAME_MS;
    controller.advanceToTime(frameTimeMs);
    return computeRotationAngleDeg(previousOrientation, controller.getCamera().orientation);
  });
}

function expectOrientation(expected: Quaternion): void {
  expect(computeRotationAngleDeg(controller.getCamera().orientation, expected)).toBeLessThan(0.03);
}

function getAzimuthDeg(): number {
  return getViewPosition(controller.getCamera().orientation).azimuthDeg;
}

beforeEach(() => {
  controller = new CameraController({ altitudeDeg: 0, azimuthDeg: 180 });
  frameTimeMs = 123_456;
});

describe('following the sensor', () => {
  it('shows the starting position at 90° until the first sample', () => {
    runFrames(100);

    expectOrientation(createPose(0, 180));
    expect(controller.getCamera().fovDeg).toBe(90);
  });

  it('shows the first sample in the next frame, with declination and heading correction', () => {
    controller.setDeclination(-27);
    controller.setHeadingCorrection(5);

    runFrames(FRAME_MS, createPose(30, 0, 15));

    expectOrientation(createPose(30, 338, 15));
  });

  it('reports no change for an invisible rotation', () => {
    runFrames(100, createPose(30, 0));
    const camera = controller.getCamera();

    controller.addAttitudeSample(createPose(30.01, 0));

    expect(controller.advanceToTime(frameTimeMs + FRAME_MS)).toBe(false);
    expect(controller.getCamera()).toBe(camera);
  });

  it('ends on the last sample and needs no further frame when the samples stop', () => {
    runFrames(1000, createPose(30, 0));

    runFrames(FRAME_MS, createPose(33, 4));
    runFrames(700);

    expectOrientation(createPose(33, 4));
    expect(controller.isAnimating()).toBe(false);
  });

  it('shows the new attitude within 100 ms of resuming after a pause', () => {
    runFrames(1000, createPose(30, 0));
    frameTimeMs += 60_000;

    runFrames(100, createPose(50, 120));

    expectOrientation(createPose(50, 120));
  });

  it('eases to a new heading correction', () => {
    runFrames(100, createPose(30, 0));

    controller.setHeadingCorrection(25);
    const stepsDeg = runFrames(500, createPose(30, 0));

    expect(Math.max(...stepsDeg)).toBeLessThan(2);
    expectOrientation(createPose(30, 25));
  });

  it('ignores a drag', () => {
    controller.dragView(LEFTWARD_DRAG);
    controller.releaseDrag(LEFTWARD_FLING);
    runFrames(500);

    expectOrientation(createPose(0, 180));
  });
});

describe('freezing', () => {
  beforeEach(() => {
    runFrames(100, createPose(40, 100, 30));
    controller.freezeView();
  });

  it('holds the direction and levels the horizon smoothly while the phone is lowered', () => {
    const stepsDeg = runFrames(500, createPose(-60, 10));

    expect(Math.max(...stepsDeg)).toBeLessThan(2.5);
    expectOrientation(createPose(40, 100));
  });

  it('needs no further frame once level', () => {
    runFrames(500, createPose(-60, 10));

    expect(controller.isAnimating()).toBe(false);
    expect(controller.advanceToTime(frameTimeMs + FRAME_MS)).toBe(false);
  });

  it('eases back to the sensor on unfreeze', () => {
    runFrames(500, createPose(10, 200));

    controller.unfreezeView();
    const stepsDeg = runFrames(800, createPose(10, 200));

    expect(Math.max(...stepsDeg)).toBeLessThan(6);
    expectOrientation(createPose(10, 200));
  });

  it('eases back when the sensors were off and restart late', () => {
    runFrames(2000);
    frameTimeMs += 60_000;

    controller.unfreezeView();
    const stepsDeg = [...runFrames(600), ...runFrames(800, createPose(10, 200))];

    expect(Math.max(...stepsDeg)).toBeLessThan(6);
    expectOrientation(createPose(10, 200));
  });
});

describe('dragging a frozen view', () => {
  beforeEach(() => controller.freezeView());

  it('turns right in the next frame for a leftward drag', () => {
    controller.dragView(LEFTWARD_DRAG);
    runFrames(FRAME_MS);

    expect(getAzimuthDeg()).toBeCloseTo(191.2, 1);
  });

  it('continues at the release speed and decelerates to rest', () => {
    controller.releaseDrag(LEFTWARD_FLING);
    const stepsDeg = runFrames(2000).slice(1);

    expect(stepsDeg[0]).toBeCloseTo(1.83, 1);
    expect(stepsDeg.every((stepDeg, index) => index === 0 || stepDeg <= stepsDeg[index - 1])).toBe(true);
    expect(getAzimuthDeg()).toBeCloseTo(216.4, 0);
    expect(controller.isAnimating()).toBe(false);
  });

  it('travels the same distance at any frame rate', () => {
    controller.releaseDrag(LEFTWARD_FLING);

    [0, 700, 5000].forEach((elapsedMs) => controller.advanceToTime(frameTimeMs + elapsedMs));

    expect(getAzimuthDeg()).toBeCloseTo(216.4, 0);
  });

  it.each([0, 20, NaN])('has no inertia for a release speed of %d', (speed) => {
    controller.releaseDrag({ ...LEFTWARD_FLING, velocity: { x: speed, y: 0 } });

    expect(controller.isAnimating()).toBe(false);
  });

  it('stops inertia when a pointer goes down', () => {
    controller.releaseDrag(LEFTWARD_FLING);
    runFrames(100);
    const { orientation } = controller.getCamera();

    controller.stopMotion();
    runFrames(500);

    expectOrientation(orientation);
  });
});

describe.each(['following', 'frozen'])('pinching while %s', (mode) => {
  beforeEach(() => {
    runFrames(100, createPose(30, 0));
    if (mode === 'frozen') controller.freezeView();
  });

  it.each([
    { scaleChange: 2, expectedFovDeg: 46.8 },
    { scaleChange: 50, expectedFovDeg: 20 },
    { scaleChange: 0.1, expectedFovDeg: 120 },
    { scaleChange: 0, expectedFovDeg: 90 },
    { scaleChange: NaN, expectedFovDeg: 90 },
  ])('gives a field of $expectedFovDeg for a scale of $scaleChange', ({ scaleChange, expectedFovDeg }) => {
    controller.zoomView(scaleChange);
    runFrames(FRAME_MS);

    expect(controller.getCamera().fovDeg).toBeCloseTo(expectedFovDeg, 1);
  });
});

describe('turning to a position', () => {
  it('freezes and eases through the smaller azimuth difference', () => {
    runFrames(100, createPose(10, 340, 20));

    controller.turnToPosition({ altitudeDeg: 50, azimuthDeg: 30 });
    const stepsDeg = runFrames(800, createPose(10, 340, 20));

    expect(controller.isFrozen()).toBe(true);
    expect(Math.max(...stepsDeg)).toBeLessThan(5);
    expectOrientation(createPose(50, 30));
  });

  it('starts from the beginning after the frame loop was idle', () => {
    runFrames(100);
    frameTimeMs += 60_000;

    controller.turnToPosition({ altitudeDeg: 50, azimuthDeg: 30 });
    runFrames(FRAME_MS);

    expectOrientation(createPose(0, 180));
  });
});

describe('with Reduce Motion', () => {
  beforeEach(() => {
    controller.setReduceMotion(true);
    runFrames(100, createPose(10, 340, 20));
    controller.turnToPosition({ altitudeDeg: 50, azimuthDeg: 30 });
    runFrames(FRAME_MS);
  });

  it('turns in one frame', () => {
    expectOrientation(createPose(50, 30));
  });

  it('unfreezes in one frame', () => {
    controller.unfreezeView();
    runFrames(FRAME_MS, createPose(5, 200));

    expectOrientation(createPose(5, 200));
  });

  it('has no inertia', () => {
    controller.releaseDrag(LEFTWARD_FLING);

    expect(controller.isAnimating()).toBe(false);
  });
});
