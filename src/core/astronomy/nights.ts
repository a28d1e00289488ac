import { DEGREES_PER_RADIAN } from '@/core/math/angles';
import { selectMaximum } from '@/core/math/numericSearch';
import { getDurationMs, MS_PER_DAY, MS_PER_HOUR, type TimeInterval } from '@/core/time/intervals';
import { convertLocalTimeToMs, getLocalDate, getUtcDate, type LocalDate } from '@/core/time/localDates';

import { DEGREES_PER_HOUR } from './coordinates';
import type { Ephemeris } from './ephemeris';
import type { ObservingSite } from './observingSite';
import { createSkyTrack, findIntervalsBelow, SUNSET_ALTITUDE_DEG } from './skyTrack';

export const CIVIL_DUSK_ALTITUDE_DEG = -6;
export const NAUTICAL_DUSK_ALTITUDE_DEG = -12;
export const FULL_DARKNESS_ALTITUDE_DEG = -18;

/** The Sun's course from one noon to the next. An interval is clipped to `window`, and null if it is empty. */
export interface Night {
  /** The date of the evening. */
  readonly localDate: LocalDate;
  /** From solar noon to solar noon. */
  readonly window: TimeInterval;
  /** When the next night becomes "tonight": at sunrise or, without one, at 12:00 on the local clock. */
  readonly endMs: number;
  readonly sunDownInterval: TimeInterval | null;
  /** The Sun is below -6°. */
  readonly civilNightInterval: TimeInterval | null;
  /** The Sun is below -12°. */
  readonly nauticalNightInterval: TimeInterval | null;
  /** The Sun is below -18°. */
  readonly darkInterval: TimeInterval | null;
  /** This and the next three are null if the crossing does not occur in `window`. */
  readonly sunsetMs: number | null;
  readonly sunriseMs: number | null;
  /** The start of full darkness. */
  readonly duskMs: number | null;
  /** The end of full darkness. */
  readonly dawnMs: number | null;
}

const NOON_HOUR = 12;

/** This near to a pole, the Sun's altitude has almost no daily cycle, so the clock defines noon. */
const MIN_CLOCK_NOON_LATITUDE_DEG = 89.9;

function computeNoonMs(ephemeris: Ephemeris, site: ObservingSite, epochDay: number): number {
  if (Math.abs(site.latitudeDeg) >= MIN_CLOCK_NOON_LATITUDE_DEG) {
    return convertLocalTimeToMs(getUtcDate(epochDay * MS_PER_DAY), NOON_HOUR, site.getUtcOffsetMs);
  }
  const meanNoonMs = epochDay * MS_PER_DAY + (NOON_HOUR - site.longitudeDeg / DEGREES_PER_HOUR) * MS_PER_HOUR;
  const equatorialObserver = { latitudeDeg: 0, longitudeDeg: site.longitudeDeg };
  const { x: east, z: up } = createSkyTrack(ephemeris, 'sun', equatorialObserver).getPositionEnu(meanNoonMs);
  const hoursToTransit = (Math.atan2(east, up) * DEGREES_PER_RADIAN) / DEGREES_PER_HOUR;
  return Math.round(meanNoonMs + hoursToTransit * MS_PER_HOUR);
}

/** Returns the noon-to-noon window with `startMs` ≤ `timeMs` < `endMs`. */
export function findNightWindow(ephemeris: Ephemeris, site: ObservingSite, timeMs: number): TimeInterval {
  const getNoonMs = (epochDay: number) => computeNoonMs(ephemeris, site, epochDay);
  let epochDay = Math.floor(timeMs / MS_PER_DAY) + 1;
  while (getNoonMs(epochDay) > timeMs) epochDay--;
  return { startMs: getNoonMs(epochDay), endMs: getNoonMs(epochDay + 1) };
}

/** Returns the night whose noon-to-noon window contains `timeMs`. */
export function findNight(ephemeris: Ephemeris, site: ObservingSite, timeMs: number): Night {
  const { getUtcOffsetMs } = site;
  const window = findNightWindow(ephemeris, site, timeMs);
  const sunTrack = createSkyTrack(ephemeris, 'sun', site);

  function findIntervalBelow(altitudeDeg: number): TimeInterval | null {
    const intervals = findIntervalsBelow(sunTrack, altitudeDeg, [window]);
    return intervals.length > 0 ? selectMaximum(intervals, getDurationMs) : null;
  }

  function getCrossingMs(interval: TimeInterval | null, bound: keyof TimeInterval): number | null {
    return interval && interval[bound] !== window[bound] ? interval[bound] : null;
  }

  const sunDownInterval = findIntervalBelow(SUNSET_ALTITUDE_DEG);
  const darkInterval = findIntervalBelow(FULL_DARKNESS_ALTITUDE_DEG);
  const sunriseMs = getCrossingMs(sunDownInterval, 'endMs');
  return {
    localDate: getLocalDate(window.startMs, getUtcOffsetMs),
    window,
    endMs:
      sunriseMs ??
      convertLocalTimeToMs(getLocalDate(window.endMs, getUtcOffsetMs), NOON_HOUR, getUtcOffsetMs),
    sunDownInterval,
    civilNightInterval: findIntervalBelow(CIVIL_DUSK_ALTITUDE_DEG),
    nauticalNightInterval: findIntervalBelow(NAUTICAL_DUSK_ALTITUDE_DEG),
    darkInterval,
    sunsetMs: getCrossingMs(sunDownInterval, 'startMs'),
    sunriseMs,
    duskMs: getCrossingMs(darkInterval, 'startMs'),
    dawnMs: getCrossingMs(darkInterval, 'endMs'),
  };
}

/** Returns the night in progress at `nowMs` until its `endMs`, then the coming night. */
export function findTonight(ephemeris: Ephemeris, site: ObservingSite, nowMs: number): Night {
  // Noon on the clock can be up to half a day after solar noon.
  let night = findNight(ephemeris, site, nowMs - MS_PER_DAY / 2);
  while (night.endMs <= nowMs) night = findNight(ephemeris, site, night.window.endMs);
  return night;
}
