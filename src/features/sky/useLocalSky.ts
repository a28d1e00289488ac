import { useMemo } from 'react';

import type { ObservedSky } from '@/core/catalog/observation';
import type { Place } from '@/core/places/place';
import { computeSkyState } from '@/core/sky/skyState';
import { createIntervalAround } from '@/core/time/intervals';
import { differsFromPhoneTimeZone, formatTimeZoneName } from '@/core/time/timeText';
import type { SkyTables } from '@/data/bundledData';
import { useAppStore } from '@/hooks/useApp';
import { useTimeFormat } from '@/hooks/useTimeFormat';

export interface LocalSky extends ObservedSky {
  readonly place: Place;
  /** Such as "Sydney time". Null if the clocks of the place and the phone agree. */
  readonly timeZoneName: string | null;
}

/** Returns the sky of `place` at the time of `tables`. */
export function useLocalSky({ catalog, ephemeris, timeMs }: SkyTables, place: Place): LocalSky {
  const timeFormat = useTimeFormat(place);
  const phoneTimeZone = useAppStore('environment', (environment) => environment.phoneTimeZone);

  return useMemo(() => {
    const isForeignZone = differsFromPhoneTimeZone(place, phoneTimeZone, createIntervalAround(timeMs, 0));
    const timeZoneName = isForeignZone ? formatTimeZoneName(place, timeMs) : null;
    const state = computeSkyState(ephemeris, place, timeMs);
    return { catalog, ephemeris, place, state, timeFormat, timeZoneName };
  }, [catalog, ephemeris, phoneTimeZone, place, timeFormat, timeMs]);
}
