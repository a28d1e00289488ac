import type { Ephemeris } from '@/core/astronomy/ephemeris';
import type { ObservingSite } from '@/core/astronomy/observingSite';
import { createSkyTrack, findUpIntervals } from '@/core/astronomy/skyTrack';
import {
  createIntervalAround,
  getEnclosingInterval,
  MS_PER_HOUR,
  roundStartUpToMinute,
  type TimeInterval,
} from '@/core/time/intervals';
import { getLocalDate } from '@/core/time/localDates';

import { createCircumstances } from './circumstances';
import {
  computeCoveredFraction,
  findClosestApproachTime,
  findContainmentInterval,
  findOverlapInterval,
  type GetDiscPair,
  trackMoonOverBody,
} from './discOverlap';
import { trackShadowOverMoon } from './earthShadow';
import { createEventId } from './eventIds';
import { findMoonConjunctionTimes, findOppositionTimes } from './geocentricInstants';
import type { LunarEclipseEvent, SolarEclipseEvent } from './skyEvent';

/** Every contact is within this time of the new or full Moon. */
const CONTACT_SEARCH_RADIUS_MS = 5 * MS_PER_HOUR;

const TYPE_NAMES = { penumbral: 'Penumbral', partial: 'Partial', annular: 'Annular', total: 'Total' };

interface EclipseGeometry {
  readonly bodyId: 'sun' | 'moon';
  /** The instant of the new or full Moon. */
  readonly syzygyMs: number;
  readonly getDiscs: GetDiscPair;
}

function findContacts(getDiscs: GetDiscPair, syzygyMs: number): TimeInterval | null {
  return findOverlapInterval(getDiscs, createIntervalAround(syzygyMs, CONTACT_SEARCH_RADIUS_MS));
}

/** Returns the fields that solar and lunar eclipses share, or null if no overlap is above the horizon. */
function findVisibleEclipse(
  ephemeris: Ephemeris,
  site: ObservingSite,
  { bodyId, syzygyMs, getDiscs }: EclipseGeometry,
) {
  const contacts = findContacts(getDiscs, syzygyMs);
  if (!contacts) return null;

  const track = createSkyTrack(ephemeris, bodyId, site);
  const upIntervals = findUpIntervals(track, [contacts]).map((interval) =>
    interval.startMs > contacts.startMs ? roundStartUpToMinute(interval) : interval,
  );
  const viewingWindow = getEnclosingInterval(upIntervals);
  if (!viewingWindow) return null;

  const bestMs = findClosestApproachTime(getDiscs, upIntervals);
  return {
    ...createCircumstances(ephemeris, site, { track, peakMs: bestMs, bestMs, viewingWindow }),
    id: createEventId('eclipse', syzygyMs, bodyId),
    kind: 'eclipse' as const,
    bodyIds: [bodyId],
    contacts,
    centralPhase: findContainmentInterval(getDiscs, upIntervals),
    coveredFraction: computeCoveredFraction(getDiscs(bestMs)),
  };
}

export function findSolarEclipses(
  ephemeris: Ephemeris,
  site: ObservingSite,
  window: TimeInterval,
): SolarEclipseEvent[] {
  const getDiscs = trackMoonOverBody(ephemeris, 'sun', site);
  return findMoonConjunctionTimes(ephemeris, 'sun', window).flatMap((syzygyMs) => {
    const eclipse = findVisibleEclipse(ephemeris, site, { bodyId: 'sun', syzygyMs, getDiscs });
    if (!eclipse) return [];

    const { coverRadiusDeg, targetRadiusDeg } = getDiscs(eclipse.peakMs);
    const centralType = coverRadiusDeg > targetRadiusDeg ? 'total' : 'annular';
    const eclipseType = eclipse.centralPhase ? centralType : 'partial';
    return {
      ...eclipse,
      title: `${TYPE_NAMES[eclipseType]} solar eclipse`,
      eclipsedBodyId: 'sun',
      eclipseType,
      localDate: getLocalDate(eclipse.peakMs, site.getUtcOffsetMs),
    };
  });
}

export function findLunarEclipses(
  ephemeris: Ephemeris,
  site: ObservingSite,
  window: TimeInterval,
): LunarEclipseEvent[] {
  return findOppositionTimes(ephemeris, 'moon', window).flatMap((syzygyMs) => {
    const isUmbral = findContacts(trackShadowOverMoon(ephemeris, 'umbra'), syzygyMs) !== null;
    const getDiscs = trackShadowOverMoon(ephemeris, isUmbral ? 'umbra' : 'penumbra');
    const eclipse = findVisibleEclipse(ephemeris, site, { bodyId: 'moon', syzygyMs, getDiscs });
    if (!eclipse) return [];

    const umbralType = eclipse.centralPhase ? 'total' : 'partial';
    const eclipseType = isUmbral ? umbralType : 'penumbral';
    return {
      ...eclipse,
      title: `${TYPE_NAMES[eclipseType]} lunar eclipse`,
      eclipsedBodyId: 'moon',
      eclipseType,
      peakMs: findClosestApproachTime(getDiscs, [eclipse.contacts]),
      centralPhase: isUmbral ? eclipse.centralPhase : null,
    };
  });
}
