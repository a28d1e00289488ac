import type { BodyId } from '@/core/astronomy/bodies';
import { type BodyPosition, computeBodyPositions } from '@/core/astronomy/bodyPositions';
import type { Observer } from '@/core/astronomy/coordinates';
import { computeJ2000ToEnuRotation } from '@/core/astronomy/earthOrientation';
import type { Ephemeris } from '@/core/astronomy/ephemeris';
import type { Catalog, DeepSkyObject } from '@/core/catalog/catalog';
import { getFixedDirectionJ2000 } from '@/core/catalog/direction';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { type Matrix3, transformVector } from '@/core/math/matrix3';
import type { Vector3 } from '@/core/math/vector3';

/** An observer with a Bortle class from 1 to 9. Every `Place` is one. */
export interface SkySite extends Observer {
  readonly bortle: number;
}

/** Everything about the sky at one site and instant that does not depend on the camera. */
export interface SkyState {
  readonly site: SkySite;
  readonly timeMs: number;
  readonly j2000ToEnu: Matrix3;
  readonly bodies: Readonly<Record<BodyId, BodyPosition>>;
}

const DEEP_SKY_MAX_SUN_ALTITUDE_DEG = -12;

/** Fast enough to call on every frame. Throws a `RangeError` if `ephemeris` does not cover `timeMs`. */
export function computeSkyState(ephemeris: Ephemeris, site: SkySite, timeMs: number): SkyState {
  return {
    site,
    timeMs,
    j2000ToEnu: computeJ2000ToEnuRotation(site, timeMs),
    bodies: computeBodyPositions(ephemeris, site, timeMs),
  };
}

/** Returns true if the Sun is below -12° and the site's Bortle class is at most the object's limit. */
export function isDarkEnoughForDeepSky(
  { site, bodies }: SkyState,
  { minDarkBortle }: DeepSkyObject,
): boolean {
  return bodies.sun.altitudeDeg < DEEP_SKY_MAX_SUN_ALTITUDE_DEG && site.bortle <= minDarkBortle;
}

/** Returns a unit vector. A constellation's lies on its own lines. */
export function getObjectDirectionEnu(catalog: Catalog, state: SkyState, object: SkyObjectRef): Vector3 {
  return object.kind === 'body'
    ? state.bodies[object.id].directionEnu
    : transformVector(state.j2000ToEnu, getFixedDirectionJ2000(catalog, object));
}
