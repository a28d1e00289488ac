import { convertEquatorialToVector } from '@/core/astronomy/coordinates';
import type { DeepSkyObject } from '@/core/catalog/catalog';
import { RADIANS_PER_DEGREE } from '@/core/math/angles';
import { transformVector } from '@/core/math/matrix3';
import { computeDotProduct, type Vector3 } from '@/core/math/vector3';

import { isInsideViewport } from '../projection';
import { isDarkEnoughForDeepSky } from '../skyState';
import { computeScreenAngleRad, type FrameContext, projectJ2000ToScreen } from './frameContext';
import type { DeepSkySymbol } from './types';

const MIN_GLYPH_RADIUS = 5;
const CELESTIAL_POLE_J2000 = { x: 0, y: 0, z: 1 };

function isShown({ request, pinnedObjects }: FrameContext, object: DeepSkyObject): boolean {
  return (
    (!request.isDecorative &&
      object.magnitude <= request.limitMagnitude &&
      isDarkEnoughForDeepSky(request.state, object)) ||
    pinnedObjects.some(({ kind, id }) => kind === 'deepSky' && id === object.id)
  );
}

function projectObject(
  context: FrameContext,
  object: DeepSkyObject,
  direction: Vector3,
): DeepSkySymbol | null {
  const depth = computeDotProduct(context.j2000ToCamera[2], direction);
  if (depth > 0 || !isShown(context, object)) return null;

  const { scale, viewport } = context.projection;
  const semiMajorAxis = ((object.majorAxisDeg / 2) * RADIANS_PER_DEGREE * scale) / (1 - depth);
  const radius = Math.max(semiMajorAxis, MIN_GLYPH_RADIUS * context.symbolScale);
  const point = projectJ2000ToScreen(context, direction);
  if (!isInsideViewport(point, viewport, 2 * radius)) return null;

  const { j2000ToEnu } = context.request.state;
  const northAngleRad = computeScreenAngleRad(
    context,
    transformVector(j2000ToEnu, direction),
    transformVector(j2000ToEnu, CELESTIAL_POLE_J2000),
  );
  // Seen from inside the celestial sphere, east is counterclockwise from north.
  const angleRad = northAngleRad - object.positionAngleDeg * RADIANS_PER_DEGREE;
  return { object, x: point.x, y: point.y, radius, semiMajorAxis, angleRad };
}

/** Returns a function that projects the objects that are pinned, or that the limit and the darkness rule admit. */
export function createDeepSkyProjector(
  objects: readonly DeepSkyObject[],
): (context: FrameContext) => DeepSkySymbol[] {
  const directions = objects.map(convertEquatorialToVector);
  return (context) =>
    objects
      .map((object, index) => projectObject(context, object, directions[index]))
      .filter((symbol) => symbol !== null);
}
