import {
  computeRotationAngleDeg,
  convertRotationVectorToQuaternion,
  multiplyQuaternions,
  type Quaternion,
} from '@/core/math/quaternion';
import { CameraController } from '@/core/pointing/cameraController';
import { createSeededRandom } from '@scripts/support/seededRandom';

export interface SensorSimulation {
  readonly getPose: (timeSeconds: number) => Quaternion;
  /** Frames before this time are simulated and not returned. */
  readonly startSeconds: number;
  readonly endSeconds: number;
  readonly sampleRateHz?: number;
  readonly frameRateHz?: number;
  /** The standard deviation about each axis. */
  readonly noiseDeg?: number;
  /** The standard deviation about the vertical, if it differs from `noiseDeg`. */
  readonly headingNoiseDeg?: number;
  readonly seed?: number;
}

export interface SimulatedFrame {
  readonly orientation: Quaternion;
  /** The rotation angle from the true pose, over all three axes. */
  readonly errorDeg: number;
  /** The rotation angle from the previous frame. */
  readonly stepDeg: number;
}

/** Runs a `CameraController` on samples of `getPose` with Gaussian noise. */
export function simulateSensor({
  getPose,
  startSeconds,
  endSeconds,
  sampleRateHz = 60,
  frameRateHz = 60,
  noiseDeg = 0,
  headingNoiseDeg = noiseDeg,
  seed = 1,
}: SensorSimulation): SimulatedFrame[] {
  const { sampleGaussian } = createSeededRandom(seed);
  const controller = new CameraController({ altitudeDeg: 0, azimuthDeg: 0 });
  const frames: SimulatedFrame[] = [];
  let sampleIndex = 0;

  for (let frameIndex = 0; frameIndex < endSeconds * frameRateHz; frameIndex++) {
    // Frames are half a period out of phase with the samples, which is the mean delay on a device.
    const timeSeconds = (frameIndex + 0.5) / frameRateHz;
    for (; sampleIndex / sampleRateHz <= timeSeconds; sampleIndex++) {
      const noise = convertRotationVectorToQuaternion({
        x: sampleGaussian(noiseDeg),
        y: sampleGaussian(noiseDeg),
        z: sampleGaussian(headingNoiseDeg),
      });
      controller.addAttitudeSample(multiplyQuaternions(noise, getPose(sampleIndex / sampleRateHz)));
    }
    const previousOrientation = controller.getCamera().orientation;
    controller.advanceToTime(timeSeconds * 1000);
    if (timeSeconds < startSeconds) continue;

    const { orientation } = controller.getCamera();
    frames.push({
      orientation,
      errorDeg: computeRotationAngleDeg(orientation, getPose(timeSeconds)),
      stepDeg: computeRotationAngleDeg(orientation, previousOrientation),
    });
  }
  return frames;
}

export function computeRmsErrorDeg(frames: readonly SimulatedFrame[]): number {
  return Math.sqrt(frames.reduce((sum, frame) => sum + frame.errorDeg ** 2, 0) / frames.length);
}
