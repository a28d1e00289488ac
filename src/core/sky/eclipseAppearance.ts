import { type BodyPosition, computeObserverOffsetEnu } from '@/core/astronomy/bodyPositions';
import { DEGREES_PER_RADIAN } from '@/core/math/angles';
import { computeSmoothStep } from '@/core/math/scalars';
import {
  addVectors,
  computeLength,
  computeSeparationDeg,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '@/core/math/vector3';

import type { SkyState } from './skyState';

/** The cross-section of the Earth's shadow at the Moon's distance, as the observer sees it. */
interface EarthShadow {
  readonly directionEnu: Vector3;
  readonly umbraRadiusDeg: number;
  readonly penumbraRadiusDeg: number;
}

/** The opaque part of the atmosphere enlarges the Earth's shadow by about 1%. */
const SHADOW_ENLARGEMENT = 1.01;

/** Daylight looks unchanged until this fraction of the Sun's diameter is covered. */
const NOTICEABLE_ECLIPSE_MAGNITUDE = 0.75;

export function computeEarthShadow({ site, bodies: { sun, moon } }: SkyState): EarthShadow {
  const observerOffset = computeObserverOffsetEnu(site);
  const convertToGeocentric = ({ directionEnu, distanceAu }: BodyPosition) =>
    addVectors(scaleVector(directionEnu, distanceAu), observerOffset);
  const sunDirection = normalizeVector(convertToGeocentric(sun));
  const distanceAu = computeLength(convertToGeocentric(moon));
  const earthRadiusAu = SHADOW_ENLARGEMENT * computeLength(observerOffset);
  const earthRadiusDeg = (earthRadiusAu / moon.distanceAu) * DEGREES_PER_RADIAN;
  const divergenceDeg = (sun.angularRadiusDeg * distanceAu) / moon.distanceAu;
  return {
    directionEnu: normalizeVector(subtractVectors(scaleVector(sunDirection, -distanceAu), observerOffset)),
    umbraRadiusDeg: earthRadiusDeg - divergenceDeg,
    penumbraRadiusDeg: earthRadiusDeg + divergenceDeg,
  };
}

/** Returns how far a solar eclipse has darkened the sky: 0 without one, 1 in totality. */
export function computeEclipseDarkness({ bodies: { sun, moon } }: SkyState): number {
  const separationDeg = computeSeparationDeg(sun.directionEnu, moon.directionEnu);
  const overlapDeg = sun.angularRadiusDeg + moon.angularRadiusDeg - separationDeg;
  const magnitude = Math.min(overlapDeg / 2, moon.angularRadiusDeg) / sun.angularRadiusDeg;
  // The eye adapts to the fading light, so most of the darkening comes in the last few percent.
  return computeSmoothStep(NOTICEABLE_ECLIPSE_MAGNITUDE, 1, magnitude) ** 6;
}
