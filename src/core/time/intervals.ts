export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const DAYS_PER_WEEK = 7;

/** Allows for the shortest solar day and for a start that is rounded up to a minute. */
const ALL_DAY_TOLERANCE_MS = 2 * MS_PER_MINUTE;

/** Two instants in milliseconds since the Unix epoch, with `startMs` ≤ `endMs`. */
export interface TimeInterval {
  readonly startMs: number;
  readonly endMs: number;
}

export function getDurationMs({ startMs, endMs }: TimeInterval): number {
  return endMs - startMs;
}

export function lastsAllDay(interval: TimeInterval): boolean {
  return getDurationMs(interval) >= MS_PER_DAY - ALL_DAY_TOLERANCE_MS;
}

/** Returns the interval from `radiusMs` before `centerMs` to `radiusMs` after it. */
export function createIntervalAround(centerMs: number, radiusMs: number): TimeInterval {
  return { startMs: centerMs - radiusMs, endMs: centerMs + radiusMs };
}

/** Returns the time from `timeMs` to the nearest instant of `interval`: 0 inside it. */
export function getDistanceToIntervalMs({ startMs, endMs }: TimeInterval, timeMs: number): number {
  return Math.max(0, startMs - timeMs, timeMs - endMs);
}

/** Returns the non-empty overlaps of two ascending lists of disjoint intervals, in ascending order. */
export function intersectIntervals(
  first: readonly TimeInterval[],
  second: readonly TimeInterval[],
): TimeInterval[] {
  return first
    .flatMap((a) =>
      second.map((b) => ({ startMs: Math.max(a.startMs, b.startMs), endMs: Math.min(a.endMs, b.endMs) })),
    )
    .filter((overlap) => overlap.startMs < overlap.endMs);
}

/** Returns the smallest interval that contains all of the ascending `intervals`, or null if there are none. */
export function getEnclosingInterval(intervals: readonly TimeInterval[]): TimeInterval | null {
  if (intervals.length === 0) return null;
  return { startMs: intervals[0].startMs, endMs: intervals[intervals.length - 1].endMs };
}

/**
 * Rounds `startMs` up to a whole minute, unless that would empty `interval`. Clock times drop their seconds, so the
 * displayed start of a viewing window would otherwise precede it.
 */
export function roundStartUpToMinute(interval: TimeInterval): TimeInterval {
  const startMs = Math.ceil(interval.startMs / MS_PER_MINUTE) * MS_PER_MINUTE;
  return startMs < interval.endMs ? { startMs, endMs: interval.endMs } : interval;
}
