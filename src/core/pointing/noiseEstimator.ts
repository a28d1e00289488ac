import { computeRotationVectorDeg, type Quaternion } from '@/core/math/quaternion';
import { clampValue, computePercentile } from '@/core/math/scalars';
import { computeDotProduct, subtractVectors, type Vector3 } from '@/core/math/vector3';

const WINDOW_SAMPLE_COUNT = 64;
/** With fewer estimates than this, one abrupt movement would set the percentile. */
const MIN_ESTIMATE_COUNT = 6;
/** For Gaussian noise, this percentile of the estimates is close to their mean, and outliers do not move it. */
const MEAN_PERCENTILE = 65;
/** The covariance of consecutive second differences of white noise with a variance of 1. */
const WHITE_NOISE_COVARIANCE = -4;
const MIN_NOISE_DEG = 0.1;
const MAX_NOISE_DEG = 6;

interface NoiseEstimator {
  /** Adds `sample` and returns the RMS angle of the noise in recent samples, over all three axes. */
  estimateNoiseDeg(sample: Quaternion): number;
}

/**
 * Measures noise from the products of consecutive second differences. Noise makes them negative, and smooth
 * motion makes them zero or positive, so the two are separable even at a low sample rate.
 */
export function createNoiseEstimator(): NoiseEstimator {
  const varianceEstimates: number[] = [];
  let previousSample: Quaternion | null = null;
  let previousStepDeg: Vector3 | null = null;
  let previousStepChangeDeg: Vector3 | null = null;

  function estimateNoiseDeg(sample: Quaternion): number {
    const stepDeg = previousSample && computeRotationVectorDeg(previousSample, sample);
    const stepChangeDeg = stepDeg && previousStepDeg && subtractVectors(stepDeg, previousStepDeg);
    if (stepChangeDeg && previousStepChangeDeg) {
      varianceEstimates.push(
        computeDotProduct(stepChangeDeg, previousStepChangeDeg) / WHITE_NOISE_COVARIANCE,
      );
      if (varianceEstimates.length > WINDOW_SAMPLE_COUNT) varianceEstimates.shift();
    }
    previousSample = sample;
    previousStepDeg = stepDeg;
    previousStepChangeDeg = stepChangeDeg;

    if (varianceEstimates.length < MIN_ESTIMATE_COUNT) return MIN_NOISE_DEG;
    const variance = computePercentile(varianceEstimates, MEAN_PERCENTILE);
    return Math.sqrt(clampValue(variance, MIN_NOISE_DEG ** 2, MAX_NOISE_DEG ** 2));
  }

  return { estimateNoiseDeg };
}
