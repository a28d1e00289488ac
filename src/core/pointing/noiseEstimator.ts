import { computeRotationVectorDeg, type Quaternion } from '@/core/math/quaternion';
import { clampValue, computePercentile } from '@/core/math/scalars';
import { computeLength, subtractVectors, type Vector3 } from '@/core/math/vector3';

const WINDOW_SAMPLE_COUNT = 48;
/** With fewer residuals than this, one abrupt movement would set the percentile. */
const MIN_RESIDUAL_COUNT = 6;
/** This percentile of a Gaussian vector's length is within 7% of its RMS, for one to three noisy axes. */
const RMS_PERCENTILE = 65;
/** The second difference of white noise has 1² + 2² + 1² times its variance. */
const SECOND_DIFFERENCE_GAIN = Math.sqrt(6);
const MIN_NOISE_DEG = 0.1;
const MAX_NOISE_DEG = 6;

export interface NoiseEstimator {
  /** Adds `sample` and returns the RMS angle of the noise in recent samples, over all three axes. */
  estimateNoiseDeg(sample: Quaternion): number;
}

/** Measures noise from second differences, which are zero for a rotation at any constant rate. */
export function createNoiseEstimator(): NoiseEstimator {
  const residualsDeg: number[] = [];
  let previousSample: Quaternion | null = null;
  let previousStepDeg: Vector3 | null = null;

  function estimateNoiseDeg(sample: Quaternion): number {
    const stepDeg = previousSample && computeRotationVectorDeg(previousSample, sample);
    if (stepDeg && previousStepDeg) {
      residualsDeg.push(computeLength(subtractVectors(stepDeg, previousStepDeg)) / SECOND_DIFFERENCE_GAIN);
      if (residualsDeg.length > WINDOW_SAMPLE_COUNT) residualsDeg.shift();
    }
    previousSample = sample;
    previousStepDeg = stepDeg;

    if (residualsDeg.length < MIN_RESIDUAL_COUNT) return MIN_NOISE_DEG;
    return clampValue(computePercentile(residualsDeg, RMS_PERCENTILE), MIN_NOISE_DEG, MAX_NOISE_DEG);
  }

  return { estimateNoiseDeg };
}
