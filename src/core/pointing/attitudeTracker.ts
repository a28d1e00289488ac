import { interpolateQuaternions, type Quaternion } from '@/core/math/quaternion';
import { interpolateLinear } from '@/core/math/scalars';

import { createAttitudeFilter } from './attitudeFilter';

const INITIAL_INTERVAL_MS = 16;
const MIN_INTERVAL_MS = 4;
const INTERVAL_GAIN = 0.2;
/** Extends each interpolation past the next sample's expected time, so that timing jitter causes no stall. */
const JITTER_MARGIN_MS = 8;
/** After this long without a sample the stream has stopped, and its last sample is the attitude. */
const STREAM_TIMEOUT_MS = 500;
const STREAM_END_INTERPOLATION_MS = 150;

interface AttitudeTracker {
  addSample(sample: Quaternion): void;
  /** Returns the attitude to draw at the monotonic `frameTimeMs`, or null before the first sample. */
  advanceToTime(frameTimeMs: number): Quaternion | null;
  /** Returns true if a later frame can have a different attitude without a further sample. */
  isActive(): boolean;
}

/**
 * Filters sensor samples and resamples them at the frame rate. The sample rate is measured from frame times,
 * because samples reach a busy JavaScript thread in batches.
 */
export function createAttitudeTracker(): AttitudeTracker {
  let filter = createAttitudeFilter();
  let latestSample: Quaternion | null = null;
  let target: Quaternion | null = null;
  let output: Quaternion | null = null;
  let intervalMs = INITIAL_INTERVAL_MS;
  let newSampleCount = 0;
  /** The time of the last frame that had new samples, or null if the stream has stopped. */
  let sampleTimeMs: number | null = null;
  let outputTimeMs = 0;
  let targetTimeMs = 0;

  function addSample(sample: Quaternion): void {
    latestSample = sample;
    target = filter.filterSample(sample, intervalMs);
    newSampleCount += 1;
  }

  function scheduleNewSamples(frameTimeMs: number): void {
    if (sampleTimeMs !== null && frameTimeMs - sampleTimeMs < STREAM_TIMEOUT_MS) {
      const measuredIntervalMs = Math.max(MIN_INTERVAL_MS, (frameTimeMs - sampleTimeMs) / newSampleCount);
      intervalMs = interpolateLinear(intervalMs, measuredIntervalMs, INTERVAL_GAIN);
    }
    targetTimeMs = outputTimeMs + intervalMs + JITTER_MARGIN_MS;
    sampleTimeMs = frameTimeMs;
    newSampleCount = 0;
  }

  function endStream(): void {
    filter = createAttitudeFilter();
    target = latestSample;
    targetTimeMs = outputTimeMs + STREAM_END_INTERPOLATION_MS;
    sampleTimeMs = null;
  }

  function advanceToTime(frameTimeMs: number): Quaternion | null {
    if (newSampleCount > 0) scheduleNewSamples(frameTimeMs);
    else if (sampleTimeMs !== null && frameTimeMs - sampleTimeMs >= STREAM_TIMEOUT_MS) endStream();

    output =
      output && target && frameTimeMs < targetTimeMs
        ? interpolateQuaternions(output, target, (frameTimeMs - outputTimeMs) / (targetTimeMs - outputTimeMs))
        : target;
    outputTimeMs = frameTimeMs;
    return output;
  }

  return {
    addSample,
    advanceToTime,
    isActive: () => newSampleCount > 0 || sampleTimeMs !== null || output !== target,
  };
}
