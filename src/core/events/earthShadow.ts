import { computeAngularRadiusDeg, computeParallaxDeg } from '@/core/astronomy/bodyPositions';
import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { computeLength, computeSeparationDeg } from '@/core/math/vector3';

import type { GetDiscPair } from './discOverlap';

/** Danjon's enlargement of the Earth's radius for its atmosphere, less its oblateness. */
const SHADOW_ENLARGEMENT = 1.01;

/** Returns the Earth's umbra or penumbra as the cover of the Moon, as seen from the Earth's centre. */
export function trackShadowOverMoon(ephemeris: Ephemeris, shadow: 'umbra' | 'penumbra'): GetDiscPair {
  return (timeMs) => {
    const sun = ephemeris.getGeocentricJ2000('sun', timeMs);
    const moon = ephemeris.getGeocentricJ2000('moon', timeMs);
    const sunDistanceAu = computeLength(sun);
    const moonDistanceAu = computeLength(moon);
    const pointSourceRadiusDeg =
      SHADOW_ENLARGEMENT * computeParallaxDeg(moonDistanceAu) + computeParallaxDeg(sunDistanceAu);
    const sunRadiusDeg = computeAngularRadiusDeg('sun', sunDistanceAu);
    return {
      separationDeg: 180 - computeSeparationDeg(sun, moon),
      coverRadiusDeg: pointSourceRadiusDeg + (shadow === 'umbra' ? -sunRadiusDeg : sunRadiusDeg),
      targetRadiusDeg: computeAngularRadiusDeg('moon', moonDistanceAu),
    };
  };
}
