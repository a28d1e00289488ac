import { getDurationMs, MS_PER_DAY, type TimeInterval } from '@/core/time/intervals';

const SLICE_DURATION_MS = 7 * MS_PER_DAY;

/** Splits `window` into consecutive intervals, each short enough for `findEvents` to search between two frames. */
export function listSearchSlices(window: TimeInterval): TimeInterval[] {
  return Array.from({ length: Math.ceil(getDurationMs(window) / SLICE_DURATION_MS) }, (_, sliceIndex) => {
    const startMs = window.startMs + sliceIndex * SLICE_DURATION_MS;
    return { startMs, endMs: Math.min(startMs + SLICE_DURATION_MS, window.endMs) };
  });
}
