import { RADIANS_PER_DEGREE } from '@/core/math/angles';
import { computeLength, computeSeparationDeg, subtractVectors } from '@/core/math/vector3';

import type { Observer } from './coordinates';
import { computeLongitudeDifferenceDeg } from './ecliptic';
import type { Ephemeris } from './ephemeris';

const PRINCIPAL_PHASE_NAMES = ['New Moon', 'First quarter', 'Full Moon', 'Last quarter'] as const;
const INTERMEDIATE_PHASE_NAMES = [
  'Waxing crescent',
  'Waxing gibbous',
  'Waning gibbous',
  'Waning crescent',
] as const;

type MoonPhaseName = (typeof PRINCIPAL_PHASE_NAMES | typeof INTERMEDIATE_PHASE_NAMES)[number];

/** The geocentric phase of the Moon. */
export interface MoonPhase {
  /** The lit fraction of the disc, in [0, 1]. */
  readonly illuminatedFraction: number;
  readonly isWaxing: boolean;
  readonly name: MoonPhaseName;
}

/** A quarter keeps its name for about a day; new and full Moon, whose look changes slowly, for about two. */
const PRINCIPAL_PHASE_TOLERANCES_DEG = [12, 7.5, 12, 7.5];
const MEAN_MOON_DISTANCE_AU = 0.00257;

export const FULL_MOON_MAGNITUDE = -12.73;

/** Returns the Sun-Moon-Earth angle in [0, 180]: 0 at full Moon. */
function computePhaseAngleDeg(ephemeris: Ephemeris, timeMs: number): number {
  const moon = ephemeris.getGeocentricJ2000('moon', timeMs);
  return computeSeparationDeg(moon, subtractVectors(moon, ephemeris.getGeocentricJ2000('sun', timeMs)));
}

function getPhaseName(longitudeFromSunDeg: number): MoonPhaseName {
  const nearestQuarter = Math.round(longitudeFromSunDeg / 90);
  const phaseIndex = nearestQuarter % PRINCIPAL_PHASE_NAMES.length;
  return Math.abs(longitudeFromSunDeg - nearestQuarter * 90) <= PRINCIPAL_PHASE_TOLERANCES_DEG[phaseIndex]
    ? PRINCIPAL_PHASE_NAMES[phaseIndex]
    : INTERMEDIATE_PHASE_NAMES[Math.floor(longitudeFromSunDeg / 90)];
}

export function computeMoonPhase(ephemeris: Ephemeris, timeMs: number): MoonPhase {
  const phaseAngleDeg = computePhaseAngleDeg(ephemeris, timeMs);
  const longitudeFromSunDeg = computeLongitudeDifferenceDeg(ephemeris, 'moon', 'sun', timeMs);
  return {
    illuminatedFraction: (1 + Math.cos(phaseAngleDeg * RADIANS_PER_DEGREE)) / 2,
    isWaxing: longitudeFromSunDeg < 180,
    name: getPhaseName(longitudeFromSunDeg),
  };
}

/** Returns the Moon's visual magnitude by Allen's phase law. Eclipses are ignored. */
export function computeMoonMagnitude(ephemeris: Ephemeris, timeMs: number): number {
  const phaseAngleDeg = computePhaseAngleDeg(ephemeris, timeMs);
  const distanceAu = computeLength(ephemeris.getGeocentricJ2000('moon', timeMs));
  const phaseDimming = 0.026 * phaseAngleDeg + 4e-9 * phaseAngleDeg ** 4;
  return FULL_MOON_MAGNITUDE + phaseDimming + 5 * Math.log10(distanceAu / MEAN_MOON_DISTANCE_AU);
}

/** Returns the lit side of an upright Moon glyph, which is mirrored in the southern hemisphere. */
export function getMoonLitSide(
  { isWaxing }: Pick<MoonPhase, 'isWaxing'>,
  observer: Observer,
): 'left' | 'right' {
  const isNorthernHemisphere = observer.latitudeDeg >= 0;
  return isWaxing === isNorthernHemisphere ? 'right' : 'left';
}

/** Returns what an upright picture of the Moon needs. Whole percentages keep a cached picture valid for hours. */
export function createMoonGlyph(phase: MoonPhase, observer: Observer) {
  return {
    bodyId: 'moon' as const,
    illuminatedFraction: Math.round(phase.illuminatedFraction * 100) / 100,
    litSide: getMoonLitSide(phase, observer),
  };
}
