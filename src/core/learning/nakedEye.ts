import type { BodyId } from '@/core/astronomy/bodies';
import { computeLimitingMagnitude } from '@/core/astronomy/limitingMagnitude';
import { CIVIL_DUSK_ALTITUDE_DEG, NAUTICAL_DUSK_ALTITUDE_DEG } from '@/core/astronomy/nights';
import { MIN_VISIBLE_ALTITUDE_DEG } from '@/core/astronomy/visibility';
import {
  type Catalog,
  getConstellation,
  getDeepSkyObject,
  getStarIndex,
  getStarVector,
} from '@/core/catalog/catalog';
import { getFigureStarIndices, getFixedDirectionJ2000 } from '@/core/catalog/direction';
import type { FixedObjectRef, SkyObjectRef } from '@/core/catalog/skyObject';
import { RADIANS_PER_DEGREE } from '@/core/math/angles';
import { transformVector } from '@/core/math/matrix3';
import { computeDotProduct, computeSeparationDeg, type Vector3 } from '@/core/math/vector3';

import type { SkySnapshot } from './skySnapshot';

type VisibilityPredicate = (snapshot: SkySnapshot) => boolean;

export interface NakedEyeTarget {
  readonly object: SkyObjectRef;
  readonly getDirectionEnu: (snapshot: SkySnapshot) => Vector3;
  /** True if the object is high and bright enough for a beginner to find without optical aid. */
  readonly isVisible: VisibilityPredicate;
}

/** Trees and buildings usually hide lower stars. Mercury is rarely this high, so bodies have a lower limit. */
const MIN_FIXED_OBJECT_ALTITUDE_DEG = 10;
const MIN_FIXED_OBJECT_SIN_ALTITUDE = Math.sin(MIN_FIXED_OBJECT_ALTITUDE_DEG * RADIANS_PER_DEGREE);
const EXTINCTION_PER_AIR_MASS = 0.2;
/** A beginner does not find a star that is at the limiting magnitude. */
const BEGINNER_MAGNITUDE_MARGIN = 0.5;
/** The loss to extinction, twilight and moonlight that a deep-sky object tolerates at its `minDarkBortle`. */
const DEEP_SKY_MAGNITUDE_TOLERANCE = 0.25;
const MIN_DEEP_SKY_MOON_SEPARATION_DEG = 10;
/** The Moon is over 5% lit beyond this separation from the Sun. */
const MIN_MOON_ELONGATION_DEG = 27;
/** A figure is recognizable when this many of its brightest stars are visible. */
const RECOGNIZABLE_STAR_COUNT = 5;

/** Uses the plane-parallel air mass, `1 / sinAltitude`, which is within 11% above an altitude of 5°. */
function computeLocalLimitingMagnitude(snapshot: SkySnapshot, sinAltitude: number): number {
  return snapshot.limitingMagnitude - EXTINCTION_PER_AIR_MASS * (1 / sinAltitude - 1);
}

function isDirectionVisible(snapshot: SkySnapshot, directionJ2000: Vector3, requiredLimit: number): boolean {
  const zenithJ2000 = snapshot.j2000ToEnu[2];
  const sinAltitude = computeDotProduct(zenithJ2000, directionJ2000);
  return (
    sinAltitude >= MIN_FIXED_OBJECT_SIN_ALTITUDE &&
    computeLocalLimitingMagnitude(snapshot, sinAltitude) >= requiredLimit
  );
}

function isBodyVisible(snapshot: SkySnapshot, bodyId: BodyId): boolean {
  const { sun } = snapshot.bodies;
  const { altitudeDeg, directionEnu, magnitude } = snapshot.bodies[bodyId];
  if (altitudeDeg <= MIN_VISIBLE_ALTITUDE_DEG) return false;
  if (bodyId === 'moon') {
    return computeSeparationDeg(directionEnu, sun.directionEnu) > MIN_MOON_ELONGATION_DEG;
  }
  return (
    sun.altitudeDeg < CIVIL_DUSK_ALTITUDE_DEG &&
    computeLocalLimitingMagnitude(snapshot, directionEnu.z) >= magnitude + BEGINNER_MAGNITUDE_MARGIN
  );
}

function createStarsPredicate({ stars }: Catalog, starIndices: number[]): VisibilityPredicate {
  const requirements = starIndices.map((starIndex) => ({
    direction: getStarVector(stars, starIndex),
    requiredLimit: stars.magnitudes[starIndex] + BEGINNER_MAGNITUDE_MARGIN,
  }));
  return (snapshot) =>
    snapshot.bodies.sun.altitudeDeg < CIVIL_DUSK_ALTITUDE_DEG &&
    requirements.every(({ direction, requiredLimit }) =>
      isDirectionVisible(snapshot, direction, requiredLimit),
    );
}

function createDeepSkyPredicate(catalog: Catalog, id: string): VisibilityPredicate {
  const { minDarkBortle, needsBinoculars } = getDeepSkyObject(catalog, id);
  const direction = getFixedDirectionJ2000(catalog, { kind: 'deepSky', id });
  const moonlessLimit = computeLimitingMagnitude({
    bortle: minDarkBortle,
    sunAltitudeDeg: -90,
    moonAltitudeDeg: -90,
    moonMagnitude: 0,
  });
  return (snapshot) =>
    !needsBinoculars &&
    snapshot.site.bortle <= minDarkBortle &&
    snapshot.bodies.sun.altitudeDeg < NAUTICAL_DUSK_ALTITUDE_DEG &&
    isDirectionVisible(snapshot, direction, moonlessLimit - DEEP_SKY_MAGNITUDE_TOLERANCE) &&
    computeSeparationDeg(direction, snapshot.bodies.moon.directionJ2000) >= MIN_DEEP_SKY_MOON_SEPARATION_DEG;
}

export function createVisibilityPredicate(catalog: Catalog, object: FixedObjectRef): VisibilityPredicate {
  switch (object.kind) {
    case 'star':
      return createStarsPredicate(catalog, [getStarIndex(catalog, object.id)]);
    case 'deepSky':
      return createDeepSkyPredicate(catalog, object.id);
    case 'constellation': {
      const starIndices = getFigureStarIndices(getConstellation(catalog, object.id).parts[0]);
      return createStarsPredicate(catalog, starIndices.slice(0, RECOGNIZABLE_STAR_COUNT));
    }
  }
}

export function createNakedEyeTarget(catalog: Catalog, object: SkyObjectRef): NakedEyeTarget {
  if (object.kind === 'body') {
    return {
      object,
      getDirectionEnu: (snapshot) => snapshot.bodies[object.id].directionEnu,
      isVisible: (snapshot) => isBodyVisible(snapshot, object.id),
    };
  }
  const directionJ2000 = getFixedDirectionJ2000(catalog, object);
  return {
    object,
    getDirectionEnu: (snapshot) => transformVector(snapshot.j2000ToEnu, directionJ2000),
    isVisible: createVisibilityPredicate(catalog, object),
  };
}
