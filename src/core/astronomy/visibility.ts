import { intersectIntervals, roundStartUpToMinute, type TimeInterval } from '@/core/time/intervals';
import { findNearestInterval, findPositiveIntervals } from '@/core/time/timeSearch';

import { type BodyId, PLANET_IDS, type PlanetId } from './bodies';
import { type BodyPosition, computeBodyPositions, computeGeocentricSeparationDeg } from './bodyPositions';
import type { Observer } from './coordinates';
import type { Ephemeris } from './ephemeris';
import { computeMoonPhase } from './moonPhase';
import { CIVIL_DUSK_ALTITUDE_DEG, findNight, type Night } from './nights';
import type { ObservingSite } from './observingSite';
import {
  ALTITUDE_STEP_MS,
  createSkyTrack,
  findHighestMoment,
  findIntervalsAbove,
  findUpIntervals,
  type SkyMoment,
  type SkyTrack,
} from './skyTrack';

/** A planet or an event is visible above this altitude while the Sun is below -6°. */
export const MIN_VISIBLE_ALTITUDE_DEG = 5;

const MIN_VISIBLE_MOON_FRACTION = 0.05;
const MAX_SOLAR_GLARE_SEPARATION_DEG = 30;

/** A fainter planet is hard to find until the Sun is below -12°. */
const MAX_TWILIGHT_MAGNITUDE = 0;

export type OpticalAid = 'none' | 'binoculars' | 'telescope';

export type InvisibilityReason = 'windowEnded' | 'nearSun' | 'brightSky' | 'lowAltitude';

/** Whether a body can be seen between now and the end of tonight. */
type TonightVisibility =
  | {
      readonly isVisible: true;
      /** The period of visibility around `bestMoment`. It may have begun already. */
      readonly viewingWindow: TimeInterval;
      /** Never in the past. */
      readonly bestMoment: SkyMoment;
    }
  | { readonly isVisible: false; readonly reason: InvisibilityReason };

export interface BodyVisibility {
  readonly bodyId: 'moon' | PlanetId;
  readonly position: BodyPosition;
  readonly isVisibleNow: boolean;
  readonly tonight: TonightVisibility;
  readonly opticalAid: OpticalAid;
}

interface VisibilityContext {
  readonly ephemeris: Ephemeris;
  readonly observer: Observer;
  readonly night: Night;
  readonly nowMs: number;
  readonly positions: Record<BodyId, BodyPosition>;
}

export function getOpticalAid(bodyId: BodyId): OpticalAid {
  if (bodyId === 'neptune') return 'telescope';
  return bodyId === 'uranus' ? 'binoculars' : 'none';
}

/** Selects the highest moment of `intervals` from `nowMs` on, within the first of `preferredIntervals` that they overlap. */
function planViewing(
  track: SkyTrack,
  intervals: readonly TimeInterval[],
  preferredIntervals: readonly (TimeInterval | null)[],
  nowMs: number,
): TonightVisibility {
  const remainingIntervals = intersectIntervals(intervals, [{ startMs: nowMs, endMs: Infinity }]);
  if (remainingIntervals.length === 0) return { isVisible: false, reason: 'windowEnded' };

  const bestIntervals = preferredIntervals
    .map((preferredInterval) =>
      intersectIntervals(remainingIntervals, preferredInterval ? [preferredInterval] : []),
    )
    .find((overlaps) => overlaps.length > 0);
  const bestMoment = findHighestMoment(track, bestIntervals ?? remainingIntervals);
  return { isVisible: true, viewingWindow: findNearestInterval(intervals, bestMoment.timeMs), bestMoment };
}

function getInvisibilityReason({ ephemeris, night }: VisibilityContext, bodyId: BodyId): InvisibilityReason {
  if (bodyId !== 'moon' && !night.civilNightInterval) return 'brightSky';
  const isNearSun = [night.window.startMs, night.window.endMs].some(
    (timeMs) =>
      computeGeocentricSeparationDeg(ephemeris, bodyId, 'sun', timeMs) < MAX_SOLAR_GLARE_SEPARATION_DEG,
  );
  return isNearSun ? 'nearSun' : 'lowAltitude';
}

/** Returns the parts of `night` that are dark enough to see a planet well, darkest first. A bright one needs none. */
function listPreferredIntervals(night: Night, { bodyId, magnitude }: BodyPosition): (TimeInterval | null)[] {
  if (getOpticalAid(bodyId) !== 'none') return [night.darkInterval, night.nauticalNightInterval];
  return magnitude > MAX_TWILIGHT_MAGNITUDE ? [night.nauticalNightInterval] : [];
}

function getMoonVisibility(context: VisibilityContext): BodyVisibility {
  const { ephemeris, observer, night, nowMs, positions } = context;
  const track = createSkyTrack(ephemeris, 'moon', observer);
  const getExcessFraction = (timeMs: number) =>
    computeMoonPhase(ephemeris, timeMs).illuminatedFraction - MIN_VISIBLE_MOON_FRACTION;
  // The Moon is visible by day too, so its viewing window can start before sunset.
  const searchWindow = {
    startMs: Math.min(nowMs, night.window.startMs),
    endMs: night.sunriseMs ?? night.window.endMs,
  };
  const upIntervals = findUpIntervals(track, [searchWindow]);
  const intervals = findPositiveIntervals(getExcessFraction, upIntervals, ALTITUDE_STEP_MS);
  return {
    bodyId: 'moon',
    position: positions.moon,
    isVisibleNow: getExcessFraction(nowMs) > 0 && track.getHorizonClearanceDeg(nowMs) > 0,
    tonight:
      intervals.length > 0
        ? planViewing(track, intervals, [night.civilNightInterval, night.sunDownInterval], nowMs)
        : { isVisible: false, reason: getInvisibilityReason(context, 'moon') },
    opticalAid: 'none',
  };
}

function getPlanetVisibility(context: VisibilityContext, planetId: PlanetId): BodyVisibility {
  const { ephemeris, observer, night, nowMs, positions } = context;
  const track = createSkyTrack(ephemeris, planetId, observer);
  const position = positions[planetId];
  const intervals = night.civilNightInterval
    ? findIntervalsAbove(track, MIN_VISIBLE_ALTITUDE_DEG, [night.civilNightInterval]).map(
        roundStartUpToMinute,
      )
    : [];
  return {
    bodyId: planetId,
    position,
    isVisibleNow:
      position.altitudeDeg > MIN_VISIBLE_ALTITUDE_DEG && positions.sun.altitudeDeg < CIVIL_DUSK_ALTITUDE_DEG,
    tonight:
      intervals.length > 0
        ? planViewing(track, intervals, listPreferredIntervals(night, position), nowMs)
        : { isVisible: false, reason: getInvisibilityReason(context, planetId) },
    opticalAid: getOpticalAid(planetId),
  };
}

/** Returns the visibility of the Moon, then of Mercury to Neptune. `tonight` is the result of `findTonight`. */
export function listBodyVisibilities(
  ephemeris: Ephemeris,
  site: ObservingSite,
  tonight: Night,
  nowMs: number,
): BodyVisibility[] {
  // Without a sunrise, tonight lasts until noon on the clock, which can be after its window has ended.
  const night = nowMs < tonight.window.endMs ? tonight : findNight(ephemeris, site, nowMs);
  const positions = computeBodyPositions(ephemeris, site, nowMs);
  const context = { ephemeris, observer: site, night, nowMs, positions };
  return [
    getMoonVisibility(context),
    ...PLANET_IDS.map((planetId) => getPlanetVisibility(context, planetId)),
  ];
}

function getViewingRank({ bodyId, isVisibleNow, tonight, opticalAid }: BodyVisibility): number {
  if (bodyId === 'moon') return 0;
  if (!isVisibleNow && !tonight.isVisible) return 4;
  if (opticalAid !== 'none') return 3;
  return isVisibleNow ? 1 : 2;
}

/**
 * Returns the Moon, the naked-eye planets that are visible now, those visible later tonight, the planets that need an
 * optical aid, and last those that are not visible. Each group has its brightest first.
 */
export function sortByViewingRank(visibilities: readonly BodyVisibility[]): BodyVisibility[] {
  return [...visibilities].sort(
    (a, b) => getViewingRank(a) - getViewingRank(b) || a.position.magnitude - b.position.magnitude,
  );
}
