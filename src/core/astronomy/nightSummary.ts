import {
  getDurationMs,
  intersectIntervals,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  type TimeInterval,
} from '@/core/time/intervals';
import { addDays, convertLocalTimeToMs, type LocalDate } from '@/core/time/localDates';
import { listSampleTimes } from '@/core/time/timeSearch';

import type { Ephemeris } from './ephemeris';
import { computeMoonPhase, type MoonPhase } from './moonPhase';
import { findNight, FULL_DARKNESS_ALTITUDE_DEG, type Night } from './nights';
import type { ObservingSite } from './observingSite';
import { findNextSunCrossing } from './riseSet';
import { createSkyTrack, findUpIntervals, getSkyMoment, type SkyMoment } from './skyTrack';

/** For how much of a night's window a condition holds. */
type NightCoverage = 'none' | 'window' | 'continuous';

export interface NightSummary extends Night {
  /** The Sun is below -18°. `continuous` is dark all day. */
  readonly darkness: NightCoverage;
  /** The Sun is below the horizon. `none` is the midnight sun and `continuous` the polar night. */
  readonly sunDown: NightCoverage;
  /** The evening of the next night with full darkness. Null unless `darkness` is `none`. */
  readonly darknessReturnDate: LocalDate | null;
  /** The phase at midnight on the local clock. */
  readonly moonPhase: MoonPhase;
  /** By default from an hour before sunset to an hour after sunrise, within `window`; all of it if the Sun stays up. */
  readonly timelineInterval: TimeInterval;
  /** Evenly spaced over `timelineInterval`, both ends included. */
  readonly sunSamples: readonly SkyMoment[];
  /** Clipped to `timelineInterval`. */
  readonly moonUpIntervals: readonly TimeInterval[];
}

const TIMELINE_MARGIN_MS = MS_PER_HOUR;
const TIMELINE_STEP_MS = 20 * MS_PER_MINUTE;

function getCoverage(interval: TimeInterval | null, window: TimeInterval): NightCoverage {
  if (!interval) return 'none';
  return getDurationMs(interval) === getDurationMs(window) ? 'continuous' : 'window';
}

function getTimelineInterval({ sunDownInterval, window }: Night): TimeInterval {
  const { startMs, endMs } = sunDownInterval ?? window;
  const paddedInterval = { startMs: startMs - TIMELINE_MARGIN_MS, endMs: endMs + TIMELINE_MARGIN_MS };
  return intersectIntervals([paddedInterval], [window])[0];
}

function findDarknessReturnDate(ephemeris: Ephemeris, site: ObservingSite, night: Night): LocalDate | null {
  if (night.darkInterval) return null;
  const duskMs = findNextSunCrossing(ephemeris, site, FULL_DARKNESS_ALTITUDE_DEG, night.window.endMs);
  return duskMs === null ? null : findNight(ephemeris, site, duskMs).localDate;
}

function createSummary(
  ephemeris: Ephemeris,
  site: ObservingSite,
  night: Night,
  timelineInterval: TimeInterval,
  darknessReturnDate: LocalDate | null,
): NightSummary {
  const sunTrack = createSkyTrack(ephemeris, 'sun', site);
  const moonTrack = createSkyTrack(ephemeris, 'moon', site);
  const midnightMs = convertLocalTimeToMs(addDays(night.localDate, 1), 0, site.getUtcOffsetMs);
  return {
    ...night,
    darkness: getCoverage(night.darkInterval, night.window),
    sunDown: getCoverage(night.sunDownInterval, night.window),
    darknessReturnDate,
    moonPhase: computeMoonPhase(ephemeris, midnightMs),
    timelineInterval,
    sunSamples: listSampleTimes(timelineInterval, TIMELINE_STEP_MS).map((timeMs) =>
      getSkyMoment(sunTrack, timeMs),
    ),
    moonUpIntervals: findUpIntervals(moonTrack, [timelineInterval]),
  };
}

/** Adds darkness, moonlight and a timeline to a night from `findTonight` or `findNight`. */
export function summarizeNight(
  ephemeris: Ephemeris,
  site: ObservingSite,
  night: Night,
  timelineInterval = getTimelineInterval(night),
): NightSummary {
  return createSummary(
    ephemeris,
    site,
    night,
    timelineInterval,
    findDarknessReturnDate(ephemeris, site, night),
  );
}

/** Summarizes the night after `previous`. It reuses `darknessReturnDate`, whose search can span months. */
export function summarizeNextNight(
  ephemeris: Ephemeris,
  site: ObservingSite,
  previous: NightSummary,
): NightSummary {
  const night = findNight(ephemeris, site, previous.window.endMs);
  if (night.darkInterval || previous.darkInterval) return summarizeNight(ephemeris, site, night);
  return createSummary(ephemeris, site, night, getTimelineInterval(night), previous.darknessReturnDate);
}
