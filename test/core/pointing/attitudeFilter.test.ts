import { clampValue, computeSmoothStep } from '@/core/math/scalars';
import { getViewPosition } from '@/core/sky/camera';

import { computePointingErrorDeg, createPose } from './poses';
import { computeRmsErrorDeg, simulateSensor } from './sensorSimulation';

const TURN_START_SECONDS = 5;

/** Returns the poses of a phone that rests at azimuth 20°, turns along the horizon and stops abruptly. */
function createTurn(rateDegPerSecond: number, durationSeconds = Infinity) {
  return (timeSeconds: number) =>
    createPose(0, 20 + rateDegPerSecond * clampValue(timeSeconds - TURN_START_SECONDS, 0, durationSeconds));
}

describe('a stationary phone', () => {
  const getPose = () => createPose(30, 0);

  it.each([5, 15, 30, 60, 120])('moves under 0.25° RMS with 1° of noise at %d Hz', (sampleRateHz) => {
    const frames = simulateSensor({ getPose, noiseDeg: 1, sampleRateHz, startSeconds: 10, endSeconds: 40 });

    expect(computeRmsErrorDeg(frames)).toBeLessThan(0.25);
  });

  it('is steady one second after the first sample', () => {
    const frames = simulateSensor({ getPose, noiseDeg: 1, startSeconds: 1, endSeconds: 4 });

    expect(computeRmsErrorDeg(frames)).toBeLessThan(0.25);
  });

  it('is steady with the heading noise of an unfused compass', () => {
    const frames = simulateSensor({
      getPose,
      noiseDeg: 0.3,
      headingNoiseDeg: 2,
      startSeconds: 2,
      endSeconds: 20,
    });

    expect(computeRmsErrorDeg(frames)).toBeLessThan(0.4);
  });

  it('is steady when the yaw alternates between 359° and 1°', () => {
    const frames = simulateSensor({
      getPose: (timeSeconds) => createPose(0, Math.round(timeSeconds * 60) % 2 === 0 ? 359 : 1),
      startSeconds: 1,
      endSeconds: 3,
    });

    const errorsDeg = frames.map(({ orientation }) =>
      computePointingErrorDeg(orientation, { altitudeDeg: 0, azimuthDeg: 0 }),
    );
    expect(Math.max(...errorsDeg)).toBeLessThan(0.1);
  });

  it('attenuates a 9 Hz hand tremor to under a quarter', () => {
    const amplitudeDeg = 0.3;
    const frames = simulateSensor({
      getPose: (timeSeconds) => createPose(30 + amplitudeDeg * Math.sin(2 * Math.PI * 9 * timeSeconds), 0),
      startSeconds: 1,
      endSeconds: 3,
    });

    const errorsDeg = frames.map(({ orientation }) =>
      computePointingErrorDeg(orientation, { altitudeDeg: 30, azimuthDeg: 0 }),
    );
    expect(Math.max(...errorsDeg)).toBeLessThan(amplitudeDeg / 4);
  });
});

describe('a 60°/s turn', () => {
  const turn = { getPose: createTurn(60), startSeconds: 5.5, endSeconds: 9 };

  it.each([
    { sampleRateHz: 20, noiseDeg: 1 },
    { sampleRateHz: 30, noiseDeg: 1 },
    { sampleRateHz: 60, noiseDeg: 0 },
    { sampleRateHz: 60, noiseDeg: 1 },
    { sampleRateHz: 120, noiseDeg: 1 },
  ])('lags under 80 ms at $sampleRateHz Hz with noise $noiseDeg', (sensor) => {
    const lagMs = (computeRmsErrorDeg(simulateSensor({ ...turn, ...sensor })) / 60) * 1000;

    expect(lagMs).toBeLessThan(80);
  });

  it('lags under 80 ms when samples arrive in batches of six', () => {
    const lagMs = (computeRmsErrorDeg(simulateSensor({ ...turn, noiseDeg: 1, frameRateHz: 10 })) / 60) * 1000;

    expect(lagMs).toBeLessThan(80);
  });

  it('lags about one sample interval at 5 Hz', () => {
    const lagMs = (computeRmsErrorDeg(simulateSensor({ ...turn, noiseDeg: 1, sampleRateHz: 5 })) / 60) * 1000;

    expect(lagMs).toBeLessThan(220);
  });

  it.each([5, 15, 30, 60, 120])('moves the view evenly in every frame at %d Hz', (sampleRateHz) => {
    const stepsDeg = simulateSensor({ ...turn, sampleRateHz }).map((frame) => frame.stepDeg);

    expect(Math.min(...stepsDeg)).toBeGreaterThan(0.9);
    expect(Math.max(...stepsDeg)).toBeLessThan(1.1);
  });
});

describe.each([5, 30, 60, 120])('the end of a turn at %d Hz', (sampleRateHz) => {
  const turn = { getPose: createTurn(120, 1), sampleRateHz, endSeconds: 8 };

  it('has no overshoot', () => {
    const frames = simulateSensor({ ...turn, startSeconds: TURN_START_SECONDS });

    const azimuthsDeg = frames.map(({ orientation }) => getViewPosition(orientation).azimuthDeg);
    expect(Math.max(...azimuthsDeg)).toBeLessThan(140.001);
  });

  it('settles within 0.1° in 400 ms', () => {
    const [frame] = simulateSensor({ ...turn, startSeconds: 6.4 });

    expect(frame.errorDeg).toBeLessThan(0.1);
  });

  it('settles after rapid scanning, whose acceleration resembles noise', () => {
    const getPose = (timeSeconds: number) =>
      createPose(30, 100 + 40 * computeSmoothStep(10, 9, timeSeconds) * Math.sin(4 * timeSeconds));

    const frames = simulateSensor({ getPose, sampleRateHz, startSeconds: 10.6, endSeconds: 12 });

    expect(computeRmsErrorDeg(frames)).toBeLessThan(0.25);
  });
});

describe('a 3°/s pan', () => {
  const pan = { getPose: createTurn(3), startSeconds: 6, endSeconds: 12 };

  it('moves in every frame with the noise of a fused sensor', () => {
    const stepsDeg = simulateSensor({ ...pan, noiseDeg: 0.03 }).map((frame) => frame.stepDeg);

    expect(Math.min(...stepsDeg)).toBeGreaterThan(0.025);
    expect(Math.max(...stepsDeg)).toBeLessThan(0.075);
  });

  it.each([
    { noiseDeg: 0.03, maxErrorDeg: 0.35 },
    { noiseDeg: 1, maxErrorDeg: 1.5 },
  ])('has an error under $maxErrorDeg with noise $noiseDeg', ({ noiseDeg, maxErrorDeg }) => {
    expect(computeRmsErrorDeg(simulateSensor({ ...pan, noiseDeg }))).toBeLessThan(maxErrorDeg);
  });
});
