import type { Clock } from '@/services/clock';
import { combineSubscriptions } from '@/services/subscriptions';

import { createEmitter } from './emitter';

export interface AdjustableClock extends Clock {
  /** Sets the time and notifies the minute listeners. Null returns to the base clock's time. */
  setTimeMs(timeMs: number | null): void;
  setTimeZone(timeZone: string): void;
}

/** Returns a clock that never advances. */
export function createFixedClock(timeMs: number, timeZone: string): Clock {
  return { getTimeMs: () => timeMs, getTimeZone: () => timeZone, subscribeToMinutes: () => () => {} };
}

/** Returns a clock that runs with `baseClock` at an adjustable offset. */
export function createAdjustableClock(baseClock: Clock): AdjustableClock {
  const adjustments = createEmitter();
  let offsetMs = 0;
  let timeZoneOverride: string | null = null;

  return {
    getTimeMs: () => baseClock.getTimeMs() + offsetMs,
    getTimeZone: () => timeZoneOverride ?? baseClock.getTimeZone(),
    subscribeToMinutes: (listener) =>
      combineSubscriptions(baseClock.subscribeToMinutes(listener), adjustments.subscribe(listener)),
    setTimeMs(timeMs) {
      offsetMs = timeMs === null ? 0 : timeMs - baseClock.getTimeMs();
      adjustments.emit();
    },
    setTimeZone(timeZone) {
      timeZoneOverride = timeZone;
      adjustments.emit();
    },
  };
}
