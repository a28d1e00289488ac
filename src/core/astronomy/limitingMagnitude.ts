import { RADIANS_PER_DEGREE } from '@/core/math/angles';
import { clampValue, interpolateLinear } from '@/core/math/scalars';

import { FULL_MOON_MAGNITUDE } from './moonPhase';

interface SkyConditions {
  /** An integer from 1 to 9. */
  readonly bortle: number;
  readonly sunAltitudeDeg: number;
  readonly moonAltitudeDeg: number;
  readonly moonMagnitude: number;
}

/** The limiting magnitude of Bortle classes 1 to 9 on a moonless night. */
const BORTLE_LIMITS = [7.6, 7.2, 6.8, 6.3, 5.8, 5.3, 4.8, 4.3, 4];

/** The limiting magnitude that sunlight alone allows, at Sun altitudes from 3° down to -21°. */
const TWILIGHT_LIMITS = [-4, -3, -0.8, 1.8, 3.7, 5.2, 6.6, 9, 12];
const TWILIGHT_TOP_ALTITUDE_DEG = 3;
const TWILIGHT_STEP_DEG = 3;

/** The limiting magnitude that a full Moon at the zenith alone allows. */
const FULL_MOON_LIMIT = 4.5;

/** The eye's threshold flux grows with the square root of sky brightness: half of 2.5 magnitudes per decade. */
const MAGNITUDES_PER_BRIGHTNESS_DECADE = 1.25;

function convertLimitToBrightness(limitingMagnitude: number): number {
  return 10 ** (-limitingMagnitude / MAGNITUDES_PER_BRIGHTNESS_DECADE);
}

function computeTwilightBrightness(sunAltitudeDeg: number): number {
  const lastIndex = TWILIGHT_LIMITS.length - 1;
  const fractionalIndex = clampValue(
    (TWILIGHT_TOP_ALTITUDE_DEG - sunAltitudeDeg) / TWILIGHT_STEP_DEG,
    0,
    lastIndex,
  );
  const index = Math.min(Math.floor(fractionalIndex), lastIndex - 1);
  return convertLimitToBrightness(
    interpolateLinear(TWILIGHT_LIMITS[index], TWILIGHT_LIMITS[index + 1], fractionalIndex - index),
  );
}

function computeMoonlightBrightness({ moonAltitudeDeg, moonMagnitude }: SkyConditions): number {
  if (moonAltitudeDeg <= 0) return 0;
  const relativeFlux = 10 ** (-0.4 * (moonMagnitude - FULL_MOON_MAGNITUDE));
  const altitudeFactor = Math.sqrt(Math.sin(moonAltitudeDeg * RADIANS_PER_DEGREE));
  return convertLimitToBrightness(FULL_MOON_LIMIT) * relativeFlux * altitudeFactor;
}

/** Estimates the magnitude of the faintest star that the naked eye sees overhead: from -4 by day to 7.6. */
export function computeLimitingMagnitude(conditions: SkyConditions): number {
  const brightness =
    convertLimitToBrightness(BORTLE_LIMITS[conditions.bortle - 1]) +
    computeTwilightBrightness(conditions.sunAltitudeDeg) +
    computeMoonlightBrightness(conditions);
  return -MAGNITUDES_PER_BRIGHTNESS_DECADE * Math.log10(brightness);
}
