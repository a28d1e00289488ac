import { BODY_IDS, isPlanet, type PlanetId } from '@/core/astronomy/bodies';
import type { BodyPosition } from '@/core/astronomy/bodyPositions';
import { convertEquatorialToVector } from '@/core/astronomy/coordinates';
import { J2000_OBLIQUITY_DEG } from '@/core/astronomy/ecliptic';
import { computeDistance } from '@/core/labels/geometry';
import { RADIANS_PER_DEGREE } from '@/core/math/angles';
import { transformVector } from '@/core/math/matrix3';
import { interpolateLinear } from '@/core/math/scalars';
import { computeSeparationDeg, normalizeVector, scaleVector, subtractVectors } from '@/core/math/vector3';

import { computeEarthShadow } from '../eclipseAppearance';
import { isInsideViewport, projectEnuToScreen, type ScreenPoint } from '../projection';
import { computeScreenAngleRad, type FrameContext } from './frameContext';
import type { BodyDisc, DiscShadow } from './types';

interface PlacedBody {
  readonly position: BodyPosition;
  readonly radius: number;
  readonly truePoint: ScreenPoint;
  readonly drawnPoint: ScreenPoint;
}

const PLANET_RADII: Record<PlanetId, number> = {
  mercury: 5,
  venus: 7.5,
  mars: 6.5,
  jupiter: 9.5,
  saturn: 6.5,
  uranus: 3,
  neptune: 3,
};

/** The Sun and Moon share one enlargement, to a radius of about 16, which keeps annular eclipses annular. */
const SUN_AND_MOON_POINTS_PER_DEGREE = 61;

/** Discs are displaced while they are closer than this multiple of the sum of their radii. */
const DISPLACEMENT_RANGE = 1.7;

/** The glow of a body extends to this many radii. */
export const BODY_GLOW_RADII = 5;

/** A body this many points outside the viewport neither glows into it nor displaces a body that does. */
const CULL_MARGIN = 150;

function computeDrawnRadius({ bodyId, angularRadiusDeg }: BodyPosition): number {
  return isPlanet(bodyId) ? PLANET_RADII[bodyId] : angularRadiusDeg * SUN_AND_MOON_POINTS_PER_DEGREE;
}

/**
 * Moves `body` away from `neighbor` so that their enlarged discs overlap exactly as much as the true ones.
 * Without this, most new Moons would look like eclipses, and the Moon would hide the planets that it passes.
 */
function displaceBody(body: PlacedBody, neighbor: PlacedBody): PlacedBody {
  const drawnContact = body.radius + neighbor.radius;
  const range = DISPLACEMENT_RANGE * drawnContact;
  const distance = computeDistance(body.truePoint, neighbor.truePoint);
  if (distance >= range || distance === 0) return body;

  const separationDeg = computeSeparationDeg(body.position.directionEnu, neighbor.position.directionEnu);
  const contactDeg = body.position.angularRadiusDeg + neighbor.position.angularRadiusDeg;
  const trueContact = (distance * contactDeg) / separationDeg;
  const rangeFraction = Math.max(0, (distance - trueContact) / (range - trueContact));
  const drawnDistance =
    distance < trueContact
      ? (drawnContact * distance) / trueContact
      : interpolateLinear(drawnContact, range, rangeFraction);

  const displaceAxis = (axis: 'x' | 'y') =>
    body.drawnPoint[axis] +
    (body.truePoint[axis] - neighbor.truePoint[axis]) * (drawnDistance / distance - 1);
  return { ...body, drawnPoint: { x: displaceAxis('x'), y: displaceAxis('y') } };
}

function projectEarthShadow(context: FrameContext, moon: BodyPosition): DiscShadow | null {
  const { directionEnu, umbraRadiusDeg, penumbraRadiusDeg } = computeEarthShadow(context.request.state);
  const distance = computeSeparationDeg(moon.directionEnu, directionEnu) / moon.angularRadiusDeg;
  const penumbraRadius = penumbraRadiusDeg / moon.angularRadiusDeg;
  if (distance > penumbraRadius + 1) return null;
  const angleRad = computeScreenAngleRad(context, moon.directionEnu, directionEnu);
  return {
    x: distance * Math.cos(angleRad),
    y: distance * Math.sin(angleRad),
    umbraRadius: umbraRadiusDeg / moon.angularRadiusDeg,
    penumbraRadius,
  };
}

/** Returns the angle at `body` between the Sun and the observer. */
function computePhaseAngleRad(body: BodyPosition, sun: BodyPosition): number {
  const sunToBody = subtractVectors(
    scaleVector(body.directionEnu, body.distanceAu),
    scaleVector(sun.directionEnu, sun.distanceAu),
  );
  return computeSeparationDeg(normalizeVector(sunToBody), body.directionEnu) * RADIANS_PER_DEGREE;
}

/** The Moon's axis is within 2° of the ecliptic pole, which also serves for the planets' symbols. */
const ECLIPTIC_POLE_J2000 = convertEquatorialToVector({ raDeg: 270, decDeg: 90 - J2000_OBLIQUITY_DEG });

function createDisc(context: FrameContext, { position, radius, drawnPoint }: PlacedBody): BodyDisc {
  const { bodyId, directionEnu } = position;
  const { bodies, j2000ToEnu } = context.request.state;
  return {
    bodyId,
    x: drawnPoint.x,
    y: drawnPoint.y,
    radius,
    northAngleRad: computeScreenAngleRad(
      context,
      directionEnu,
      transformVector(j2000ToEnu, ECLIPTIC_POLE_J2000),
    ),
    sunAngleRad: computeScreenAngleRad(context, directionEnu, bodies.sun.directionEnu),
    phaseAngleRad: bodyId === 'sun' ? 0 : computePhaseAngleRad(position, bodies.sun),
    earthShadow: bodyId === 'moon' ? projectEarthShadow(context, position) : null,
  };
}

/** Returns the discs whose glow reaches the viewport, farthest first. */
export function projectBodies(context: FrameContext): BodyDisc[] {
  const { projection, symbolScale } = context;
  const placedBodies: PlacedBody[] = [];
  for (const bodyId of BODY_IDS) {
    const position = context.request.state.bodies[bodyId];
    const truePoint = projectEnuToScreen(projection, position.directionEnu);
    if (!isInsideViewport(truePoint, projection.viewport, CULL_MARGIN * symbolScale)) continue;
    const body = {
      position,
      radius: computeDrawnRadius(position) * symbolScale,
      truePoint,
      drawnPoint: truePoint,
    };
    placedBodies.push(placedBodies.reduce(displaceBody, body));
  }
  return placedBodies
    .filter(({ drawnPoint, radius }) =>
      isInsideViewport(drawnPoint, projection.viewport, radius * BODY_GLOW_RADII),
    )
    .sort((a, b) => b.position.distanceAu - a.position.distanceAu)
    .map((body) => createDisc(context, body));
}
