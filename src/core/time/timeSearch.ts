import { findMaximum, findRoot, selectMaximum } from '@/core/math/numericSearch';
import { clampValue, interpolateLinear } from '@/core/math/scalars';

import { getDistanceToIntervalMs, getDurationMs, MS_PER_SECOND, type TimeInterval } from './intervals';

/** A continuous function of time. A search's `stepMs` must be under half the time between its extrema. */
export type TimeFunction = (timeMs: number) => number;

interface Sample {
  readonly timeMs: number;
  readonly value: number;
}

const ROOT_TOLERANCE_MS = 200;
const EXTREMUM_TOLERANCE_MS = MS_PER_SECOND;

/**
 * Returns the extremum between `previous` and `next` if its sign may differ from that of `sample`, otherwise `sample`.
 * That requires `sample` to be nearer to zero than both, by at least its own absolute value for one of them.
 */
function refineExtremum(evaluate: TimeFunction, previous: Sample, sample: Sample, next: Sample): Sample {
  const directionToZero = sample.value > 0 ? -1 : 1;
  const previousDifference = directionToZero * (sample.value - previous.value);
  const nextDifference = directionToZero * (sample.value - next.value);
  const isExtremum = previousDifference >= 0 && nextDifference >= 0;
  if (!isExtremum || Math.abs(sample.value) > Math.max(previousDifference, nextDifference)) return sample;

  const timeMs = findMaximum(
    (x) => directionToZero * evaluate(x),
    previous.timeMs,
    next.timeMs,
    EXTREMUM_TOLERANCE_MS,
  );
  return { timeMs, value: evaluate(timeMs) };
}

/** Samples at multiples of `stepMs`, so that the bracket of a root does not depend on `window`. */
function sampleWithExtrema(evaluate: TimeFunction, window: TimeInterval, stepMs: number): Sample[] {
  const samples: Sample[] = [];
  const lastStep = Math.ceil(window.endMs / stepMs) + 1;
  for (let step = Math.floor(window.startMs / stepMs) - 1; step <= lastStep; step++) {
    samples.push({ timeMs: step * stepMs, value: evaluate(step * stepMs) });
  }
  return samples.map((sample, index) =>
    index === 0 || index === samples.length - 1
      ? sample
      : refineExtremum(evaluate, samples[index - 1], sample, samples[index + 1]),
  );
}

/**
 * Returns the ascending instants in [`startMs`, `endMs`) at which `evaluate` changes sign, including pairs closer
 * than `stepMs`. Every window that contains a crossing returns the same whole millisecond for it.
 */
export function findZeroCrossings(evaluate: TimeFunction, window: TimeInterval, stepMs: number): number[] {
  const samples = sampleWithExtrema(evaluate, window, stepMs);
  const crossingsMs: number[] = [];
  for (let index = 1; index < samples.length; index++) {
    const lower = samples[index - 1];
    const upper = samples[index];
    const hasSignChange = lower.value > 0 ? upper.value <= 0 : upper.value > 0;
    if (hasSignChange && upper.timeMs >= window.startMs && lower.timeMs <= window.endMs) {
      crossingsMs.push(Math.round(findRoot(evaluate, lower.timeMs, upper.timeMs, ROOT_TOLERANCE_MS)));
    }
  }
  return crossingsMs.filter((timeMs) => timeMs >= window.startMs && timeMs < window.endMs);
}

/** Returns the parts of `windows` in which `evaluate` is positive. */
export function findPositiveIntervals(
  evaluate: TimeFunction,
  windows: readonly TimeInterval[],
  stepMs: number,
): TimeInterval[] {
  return windows.flatMap((window) => {
    const startTimesMs = [window.startMs, ...findZeroCrossings(evaluate, window, stepMs)];
    return startTimesMs
      .map((startMs, index) => ({ startMs, endMs: startTimesMs[index + 1] ?? window.endMs }))
      .filter(({ startMs, endMs }) => startMs < endMs && evaluate((startMs + endMs) / 2) > 0);
  });
}

/**
 * Returns the part of `window` around `positiveMs` in which `evaluate` stays positive, even if it is shorter than
 * `stepMs`. `positiveMs` must be in `window`, and `evaluate` must be positive there.
 */
export function findPositiveIntervalAround(
  evaluate: TimeFunction,
  positiveMs: number,
  window: TimeInterval,
  stepMs: number,
): TimeInterval {
  function findBoundMs(limitMs: number): number {
    let innerMs = positiveMs;
    while (innerMs !== limitMs) {
      const outerMs = clampValue(limitMs, innerMs - stepMs, innerMs + stepMs);
      if (evaluate(outerMs) <= 0) return Math.round(findRoot(evaluate, innerMs, outerMs, ROOT_TOLERANCE_MS));
      innerMs = outerMs;
    }
    return limitMs;
  }

  return { startMs: findBoundMs(window.startMs), endMs: findBoundMs(window.endMs) };
}

/** Returns evenly spaced instants at most `maxStepMs` apart, including both ends of `interval`. */
export function listSampleTimes(interval: TimeInterval, maxStepMs: number): number[] {
  const stepCount = Math.max(1, Math.ceil(getDurationMs(interval) / maxStepMs));
  return Array.from({ length: stepCount + 1 }, (_, step) =>
    interpolateLinear(interval.startMs, interval.endMs, step / stepCount),
  );
}

/** Returns the instant in `intervals`, which must not be empty, at which `evaluate` is greatest. */
export function findPeakTime(
  evaluate: TimeFunction,
  intervals: readonly TimeInterval[],
  stepMs: number,
): number {
  const candidatesMs = intervals.flatMap((interval) => {
    const sampleMs = selectMaximum(listSampleTimes(interval, stepMs), evaluate);
    const lowerMs = Math.max(interval.startMs, sampleMs - stepMs);
    const upperMs = Math.min(interval.endMs, sampleMs + stepMs);
    return [sampleMs, findMaximum(evaluate, lowerMs, upperMs, EXTREMUM_TOLERANCE_MS)];
  });
  return Math.round(selectMaximum(candidatesMs, evaluate));
}

/** Returns the one of `intervals`, which must not be empty, that contains `timeMs` or is nearest to it. */
export function findNearestInterval(intervals: readonly TimeInterval[], timeMs: number): TimeInterval {
  return selectMaximum(intervals, (interval) => -getDistanceToIntervalMs(interval, timeMs));
}
