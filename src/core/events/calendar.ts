import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { findTonight } from '@/core/astronomy/nights';
import { type NightSummary, summarizeNight } from '@/core/astronomy/nightSummary';
import type { ObservingSite } from '@/core/astronomy/observingSite';
import { type BodyVisibility, listBodyVisibilities, sortByViewingRank } from '@/core/astronomy/visibility';
import type { LocalDate } from '@/core/time/localDates';

import { type EventGroup, getCurrentDates, groupEvents, isWithinTonight } from './eventGroups';
import { CALENDAR_DAY_COUNT, selectUpcomingEvents } from './eventSearch';
import type { SkyEvent } from './skyEvent';

/** The content of the Calendar tab for one site at `nowMs`. */
export interface Calendar {
  readonly nowMs: number;
  readonly todayDate: LocalDate;
  readonly tonight: NightSummary;
  readonly bodies: readonly BodyVisibility[];
  /** Today's daytime events and tonight's, which the free tier shows. */
  readonly tonightGroups: readonly EventGroup[];
  /** The rest of the 30 days. */
  readonly laterGroups: readonly EventGroup[];
}

/** `candidates` is the result of `findCalendarCandidates` for an interval that contains `nowMs`. */
export function buildCalendar(
  ephemeris: Ephemeris,
  site: ObservingSite,
  candidates: readonly SkyEvent[],
  nowMs: number,
): Calendar {
  const night = findTonight(ephemeris, site, nowMs);
  const dates = getCurrentDates(night, nowMs, site.getUtcOffsetMs);
  const events = selectUpcomingEvents(candidates, nowMs);
  const tonightEvents = events.filter((event) => isWithinTonight(event, dates));
  const laterEvents = events.filter((event) => !isWithinTonight(event, dates));
  return {
    nowMs,
    todayDate: dates.todayDate,
    tonight: summarizeNight(ephemeris, site, night),
    bodies: sortByViewingRank(listBodyVisibilities(ephemeris, site, night, nowMs)),
    tonightGroups: groupEvents(tonightEvents, dates),
    laterGroups: groupEvents(laterEvents, dates),
  };
}

/** Says which events the list holds and, if it is empty or has only Moon phases, why. */
export function explainEventList({ tonight, tonightGroups, laterGroups }: Calendar): string {
  const events = [...tonightGroups, ...laterGroups].flatMap((group) => group.events);
  if (events.some(({ kind }) => kind !== 'newMoon' && kind !== 'fullMoon')) {
    return 'We list only what you can see from here, plus the dark nights of each new Moon.';
  }
  return tonight.civilNightInterval
    ? `A quiet month: no meteor shower, eclipse or planet event can be seen from here in the next ${CALENDAR_DAY_COUNT} days.`
    : 'Nights here are too bright for most sky events at this time of year. More will appear as darkness returns.';
}
