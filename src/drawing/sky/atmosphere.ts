import { clampValue, interpolateLinear } from '@/core/math/scalars';
import { computeEclipseDarkness } from '@/core/sky/eclipseAppearance';
import type { SkyState } from '@/core/sky/skyState';
import type { SkyStyle } from '@/theme/skyStyleTypes';

import type { Paints } from '../paints';

type ColorName = 'zenith' | 'horizon' | 'halo' | 'twilight';

/** The sky's RGBA colours at one instant. */
export interface Atmosphere extends Readonly<Record<ColorName, readonly number[]>> {
  /** The Sun's altitude, or during a solar eclipse the altitude at which the sky is equally dark. */
  readonly effectiveSunAltitudeDeg: number;
  readonly eclipseDarkness: number;
}

const TOTALITY_SUN_ALTITUDE_DEG = -10;

export function mixColors(start: ArrayLike<number>, end: ArrayLike<number>, fraction: number): number[] {
  return [0, 1, 2, 3].map((channel) => interpolateLinear(start[channel], end[channel], fraction));
}

export function computeAtmosphere(
  state: SkyState,
  { atmosphere: stops }: SkyStyle,
  { getColor }: Paints,
): Atmosphere {
  const { altitudeDeg } = state.bodies.sun;
  const eclipseDarkness = computeEclipseDarkness(state);
  const clampedAltitudeDeg = clampValue(
    altitudeDeg,
    stops[0].sunAltitudeDeg,
    stops[stops.length - 1].sunAltitudeDeg,
  );
  const effectiveSunAltitudeDeg = interpolateLinear(
    clampedAltitudeDeg,
    Math.min(clampedAltitudeDeg, TOTALITY_SUN_ALTITUDE_DEG),
    eclipseDarkness,
  );

  const upperIndex = Math.max(
    1,
    stops.findIndex((stop) => stop.sunAltitudeDeg >= effectiveSunAltitudeDeg),
  );
  const lower = stops[upperIndex - 1];
  const upper = stops[upperIndex];
  const fraction =
    (effectiveSunAltitudeDeg - lower.sunAltitudeDeg) / (upper.sunAltitudeDeg - lower.sunAltitudeDeg);
  const interpolateColor = (name: ColorName) =>
    mixColors(getColor(lower[name]), getColor(upper[name]), fraction);
  return {
    effectiveSunAltitudeDeg,
    eclipseDarkness,
    zenith: interpolateColor('zenith'),
    horizon: interpolateColor('horizon'),
    halo: mixColors(interpolateColor('halo'), interpolateColor('zenith'), eclipseDarkness),
    twilight: interpolateColor('twilight'),
  };
}
