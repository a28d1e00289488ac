import { computeRotationVectorDeg, interpolateQuaternions, type Quaternion } from '@/core/math/quaternion';
import { addVectors, computeLength, scaleVector, type Vector3 } from '@/core/math/vector3';
import { MS_PER_SECOND } from '@/core/time/intervals';

import { createNoiseEstimator } from './noiseEstimator';

/** The RMS angle, over all three axes, to which the noise of a stationary device is reduced. */
const OUTPUT_NOISE_DEG = 0.18;
/** The shortest time constant for a stationary device. It attenuates hand tremor. */
const TREMOR_TIME_CONSTANT_MS = 120;
const MEAN_ERROR_TIME_CONSTANT_MS = 100;
/** Makes the mean error span several samples at low sample rates. */
const MAX_MEAN_ERROR_GAIN = 0.25;
/** A mean error above this multiple of its own RMS noise is treated as motion. */
const MOTION_THRESHOLD_RATIO = 2.5;
/** The increase of the convergence rate, in 1/s, per degree of mean error above the motion threshold. */
const MOTION_RATE_PER_DEG = 16;

interface AttitudeFilter {
  /** Returns the filtered attitude after `sample`. `intervalMs` is the mean time between samples. */
  filterSample(sample: Quaternion, intervalMs: number): Quaternion;
}

function computeLowPassGain(intervalMs: number, timeConstantMs: number): number {
  return 1 - Math.exp(-intervalMs / timeConstantMs);
}

/** Returns the ratio of output to input RMS for white noise in a first-order low-pass filter. */
function computeNoiseRatio(gain: number): number {
  return Math.sqrt(gain / (2 - gain));
}

/** The inverse of `computeNoiseRatio`. */
function computeGainForNoiseRatio(noiseRatio: number): number {
  return (2 * noiseRatio ** 2) / (1 + noiseRatio ** 2);
}

/**
 * Returns a first-order low-pass filter with an adaptive gain. At rest, the gain follows the measured sensor
 * noise. It rises when the mean error is too large to be noise. The filter never extrapolates, so it cannot
 * overshoot.
 */
export function createAttitudeFilter(): AttitudeFilter {
  const { estimateNoiseDeg } = createNoiseEstimator();
  let estimate: Quaternion | null = null;
  let meanErrorDeg: Vector3 = { x: 0, y: 0, z: 0 };
  let gain = 1;

  function filterSample(sample: Quaternion, intervalMs: number): Quaternion {
    const noiseDeg = estimateNoiseDeg(sample);
    if (!estimate) {
      estimate = sample;
      return estimate;
    }

    const errorGain = Math.min(
      MAX_MEAN_ERROR_GAIN,
      computeLowPassGain(intervalMs, MEAN_ERROR_TIME_CONSTANT_MS),
    );
    const errorDeg = computeRotationVectorDeg(estimate, sample);
    meanErrorDeg = addVectors(scaleVector(meanErrorDeg, 1 - errorGain), scaleVector(errorDeg, errorGain));
    const thresholdDeg = MOTION_THRESHOLD_RATIO * noiseDeg * computeNoiseRatio(errorGain);
    const motionDeg = Math.max(0, computeLength(meanErrorDeg) - thresholdDeg);
    const motionDecay = Math.exp((-MOTION_RATE_PER_DEG * motionDeg * intervalMs) / MS_PER_SECOND);

    // After motion, the gains 1/2, 1/3, 1/4… give the mean of the samples since, which converges fastest.
    const runningMeanGain = gain / (1 + gain);
    const stationaryGain = Math.min(
      computeLowPassGain(intervalMs, TREMOR_TIME_CONSTANT_MS),
      computeGainForNoiseRatio(OUTPUT_NOISE_DEG / noiseDeg),
    );
    gain = Math.max(runningMeanGain, 1 - (1 - stationaryGain) * motionDecay);
    estimate = interpolateQuaternions(estimate, sample, gain);
    return estimate;
  }

  return { filterSample };
}
