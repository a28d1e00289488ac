import { useMemo } from 'react';

import { createObservingSite } from '@/core/astronomy/observingSite';
import { buildCalendar, type Calendar } from '@/core/events/calendar';
import { findCalendarCandidates } from '@/core/events/eventSearch';
import type { Place } from '@/core/places/place';
import { MS_PER_DAY } from '@/core/time/intervals';
import type { SkyTables } from '@/data/bundledData';

/** Returns the Calendar of `place` at `timeMs`. The search of the 30 days runs once per place and UTC day. */
export function useCalendar({ ephemeris, timeMs }: SkyTables, place: Place): Calendar {
  const site = useMemo(() => createObservingSite(place), [place]);
  const dayStartMs = Math.floor(timeMs / MS_PER_DAY) * MS_PER_DAY;
  const candidates = useMemo(
    () => findCalendarCandidates(ephemeris, site, { startMs: dayStartMs, endMs: dayStartMs + MS_PER_DAY }),
    [ephemeris, site, dayStartMs],
  );
  return useMemo(
    () => buildCalendar(ephemeris, site, candidates, timeMs),
    [ephemeris, site, candidates, timeMs],
  );
}
