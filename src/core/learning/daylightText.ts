import { CIVIL_DUSK_ALTITUDE_DEG } from '@/core/astronomy/nights';
import { findNextSunCrossing } from '@/core/astronomy/riseSet';
import type { ObservedSky } from '@/core/catalog/observation';
import { formatDayAndTime } from '@/core/time/timeText';

/** Returns a note on when the first stars come out, or null if the Sun is already below -6°. */
export function describeDaylight({ ephemeris, state, timeFormat }: ObservedSky): string | null {
  if (state.bodies.sun.altitudeDeg < CIVIL_DUSK_ALTITUDE_DEG) return null;
  const duskMs = findNextSunCrossing(ephemeris, state.site, CIVIL_DUSK_ALTITUDE_DEG, state.timeMs);
  if (duskMs === null) return null;
  return `Daylight hides these stars. The first come out ${formatDayAndTime(duskMs, state.timeMs, timeFormat)}.`;
}
