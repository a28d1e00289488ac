import fc from 'fast-check';

import { getDurationMs, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@/core/time/intervals';
import { findPeakTime, findPositiveIntervals, findZeroCrossings } from '@/core/time/timeSearch';
import { expectNear } from '@test/support/almanac';
import { generateUniform } from '@test/support/arbitraries';

const DAY = { startMs: 0, endMs: MS_PER_DAY };
const STEP_MS = 2 * MS_PER_HOUR;

function computeDailyCosine(timeMs: number): number {
  return Math.cos((2 * Math.PI * timeMs) / MS_PER_DAY);
}

describe('findPositiveIntervals', () => {
  it('finds an interval much shorter than the step', () => {
    fc.assert(
      fc.property(generateUniform(MS_PER_HOUR, 23 * MS_PER_HOUR), (peakMs) => {
        const evaluate = (timeMs: number) =>
          computeDailyCosine(timeMs - peakMs) - computeDailyCosine(MS_PER_MINUTE);

        const intervals = findPositiveIntervals(evaluate, [DAY], STEP_MS);

        expect(intervals).toHaveLength(1);
        expectNear(getDurationMs(intervals[0]), 2 * MS_PER_MINUTE, MS_PER_SECOND);
      }),
    );
  });

  it('returns the window if the function is always positive', () => {
    expect(findPositiveIntervals(() => 1, [DAY], STEP_MS)).toEqual([DAY]);
  });

  it('returns nothing if the function is never positive', () => {
    expect(findPositiveIntervals(() => 0, [DAY], STEP_MS)).toEqual([]);
  });
});

describe('findZeroCrossings', () => {
  it('assigns a crossing on a shared bound to the later window only', () => {
    const evaluate = (timeMs: number) => timeMs - STEP_MS;

    expect(findZeroCrossings(evaluate, { startMs: 0, endMs: STEP_MS }, STEP_MS)).toEqual([]);
    expect(findZeroCrossings(evaluate, { startMs: STEP_MS, endMs: MS_PER_DAY }, STEP_MS)).toEqual([STEP_MS]);
  });
});

describe('findPeakTime', () => {
  it('returns the higher end of an interval that contains a minimum', () => {
    const interval = { startMs: 3 * MS_PER_HOUR, endMs: 22 * MS_PER_HOUR };

    expect(findPeakTime(computeDailyCosine, [interval], STEP_MS)).toBe(interval.endMs);
  });
});
