import { useMemo } from 'react';

import type { Place } from '@/core/places/place';
import type { TimeFormat } from '@/core/time/timeText';
import { getUtcOffsetLookup } from '@/core/time/timeZones';

import { useAppStore } from './useApp';

/** Returns the phone's 12/24-hour setting with the zone of `place` or, without one, of the phone. */
export function useTimeFormat(place?: Place): TimeFormat {
  const uses24HourClock = useAppStore('environment', (environment) => environment.uses24HourClock);
  const phoneTimeZone = useAppStore('environment', (environment) => environment.phoneTimeZone);
  return useMemo(
    () => ({ uses24HourClock, getUtcOffsetMs: getUtcOffsetLookup(place ?? { timeZone: phoneTimeZone }) }),
    [uses24HourClock, phoneTimeZone, place],
  );
}
