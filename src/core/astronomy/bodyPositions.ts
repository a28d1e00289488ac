import { KM_PER_AU } from 'astronomy-engine';

import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '@/core/math/angles';
import { transformVector, transposeMatrix } from '@/core/math/matrix3';
import {
  computeLength,
  computeSeparationDeg,
  normalizeVector,
  subtractVectors,
  type Vector3,
} from '@/core/math/vector3';

import { BODY_IDS, type BodyId } from './bodies';
import { convertEnuToHorizontal, type HorizontalPosition, type Observer } from './coordinates';
import { computeJ2000ToEnuRotation } from './earthOrientation';
import type { Ephemeris } from './ephemeris';
import { computeMoonMagnitude } from './moonPhase';

/** An apparent topocentric position, without refraction. */
export interface BodyPosition extends HorizontalPosition {
  readonly bodyId: BodyId;
  /** A unit vector. */
  readonly directionJ2000: Vector3;
  /** A unit vector. */
  readonly directionEnu: Vector3;
  readonly distanceAu: number;
  readonly angularRadiusDeg: number;
  readonly magnitude: number;
}

const EARTH_EQUATORIAL_RADIUS_KM = 6378.137;
const EARTH_ECCENTRICITY_SQUARED = 0.00669438;
const SUN_MAGNITUDE = -26.7;

const BODY_RADII_KM: Record<BodyId, number> = {
  sun: 695_700,
  moon: 1737.4,
  mercury: 2440,
  venus: 6052,
  mars: 3390,
  jupiter: 69_911,
  saturn: 58_232,
  uranus: 25_362,
  neptune: 24_622,
};

function computeSphereRadiusDeg(radiusKm: number, distanceAu: number): number {
  return Math.asin(radiusKm / (distanceAu * KM_PER_AU)) * DEGREES_PER_RADIAN;
}

export function computeAngularRadiusDeg(bodyId: BodyId, distanceAu: number): number {
  return computeSphereRadiusDeg(BODY_RADII_KM[bodyId], distanceAu);
}

/** Returns the equatorial horizontal parallax: the Earth's angular radius from `distanceAu`. */
export function computeParallaxDeg(distanceAu: number): number {
  return computeSphereRadiusDeg(EARTH_EQUATORIAL_RADIUS_KM, distanceAu);
}

export function computeGeocentricSeparationDeg(
  ephemeris: Ephemeris,
  firstBodyId: BodyId,
  secondBodyId: BodyId,
  timeMs: number,
): number {
  return computeSeparationDeg(
    ephemeris.getGeocentricJ2000(firstBodyId, timeMs),
    ephemeris.getGeocentricJ2000(secondBodyId, timeMs),
  );
}

/** Returns the vector in AU from the Earth's centre to `observer`, in the observer's ENU axes. */
export function computeObserverOffsetEnu({ latitudeDeg }: Observer): Vector3 {
  const sinLatitude = Math.sin(latitudeDeg * RADIANS_PER_DEGREE);
  const cosLatitude = Math.cos(latitudeDeg * RADIANS_PER_DEGREE);
  const radiusAu = EARTH_EQUATORIAL_RADIUS_KM / KM_PER_AU;
  const ellipsoidFactor = Math.sqrt(1 - EARTH_ECCENTRICITY_SQUARED * sinLatitude * sinLatitude);
  return {
    x: 0,
    y: (-radiusAu * EARTH_ECCENTRICITY_SQUARED * sinLatitude * cosLatitude) / ellipsoidFactor,
    z: radiusAu * ellipsoidFactor,
  };
}

function computeMagnitude(ephemeris: Ephemeris, bodyId: BodyId, timeMs: number): number {
  if (bodyId === 'sun') return SUN_MAGNITUDE;
  if (bodyId === 'moon') return computeMoonMagnitude(ephemeris, timeMs);
  return ephemeris.getPlanetMagnitude(bodyId, timeMs);
}

function createBodyLocator(ephemeris: Ephemeris, observer: Observer, timeMs: number) {
  const j2000ToEnu = computeJ2000ToEnuRotation(observer, timeMs);
  const enuToJ2000 = transposeMatrix(j2000ToEnu);
  const observerOffsetEnu = computeObserverOffsetEnu(observer);

  return (bodyId: BodyId): BodyPosition => {
    const geocentricEnu = transformVector(j2000ToEnu, ephemeris.getGeocentricJ2000(bodyId, timeMs));
    const topocentricEnu = subtractVectors(geocentricEnu, observerOffsetEnu);
    const distanceAu = computeLength(topocentricEnu);
    const directionEnu = normalizeVector(topocentricEnu);
    const { altitudeDeg, azimuthDeg } = convertEnuToHorizontal(directionEnu);
    return {
      bodyId,
      altitudeDeg,
      azimuthDeg,
      directionEnu,
      directionJ2000: transformVector(enuToJ2000, directionEnu),
      distanceAu,
      angularRadiusDeg: computeAngularRadiusDeg(bodyId, distanceAu),
      magnitude: computeMagnitude(ephemeris, bodyId, timeMs),
    };
  };
}

export function computeBodyPosition(
  ephemeris: Ephemeris,
  bodyId: BodyId,
  observer: Observer,
  timeMs: number,
): BodyPosition {
  return createBodyLocator(ephemeris, observer, timeMs)(bodyId);
}

/** Returns the positions of all nine bodies. */
export function computeBodyPositions(
  ephemeris: Ephemeris,
  observer: Observer,
  timeMs: number,
): Record<BodyId, BodyPosition> {
  const locateBody = createBodyLocator(ephemeris, observer, timeMs);
  const entries = BODY_IDS.map((bodyId) => [bodyId, locateBody(bodyId)]);
  return Object.fromEntries(entries);
}
