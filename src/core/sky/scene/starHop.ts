import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { computeDistance } from '@/core/labels/geometry';
import { RADIANS_PER_DEGREE } from '@/core/math/angles';
import { addVectors, computeSeparationDeg, normalizeVector, scaleVector } from '@/core/math/vector3';

import { isInsideViewport, projectEnuToScreen, type ScreenPoint } from '../projection';
import { getObjectDirectionEnu } from '../skyState';
import type { FrameContext } from './frameContext';
import { findSymbol, type SceneSymbols } from './symbols';
import type { ScreenCircle, StarHopPath, StarHopStrokes } from './types';

type Leg = StarHopPath['legs'][number];

/** The length in points of a dash, and of the gap after it, at the centre of the view. */
const DASH_LENGTH = 6;
const END_CLEARANCE = 7;
const ARROWHEAD = { length: 9, halfAngleRad: 0.5 };
const CULL_MARGIN = 24;

/** Returns evenly spaced points of the leg's great circle, without those that touch the symbols at its ends. */
function sampleLeg(
  { catalog, request, projection }: FrameContext,
  symbols: SceneSymbols,
  leg: Leg,
): ScreenPoint[] {
  const getDirection = (object: SkyObjectRef) => getObjectDirectionEnu(catalog, request.state, object);
  const from = getDirection(leg.from);
  const to = getDirection(leg.to);
  const endSymbols = [leg.from, leg.to]
    .map((object) => findSymbol(symbols, object))
    .filter((symbol) => symbol !== null);
  const lengthRad = computeSeparationDeg(from, to) * RADIANS_PER_DEGREE;
  const stepRad = (2 * DASH_LENGTH) / projection.scale;

  const points: ScreenPoint[] = [];
  for (let angleRad = 0; angleRad < lengthRad; angleRad += stepRad) {
    const direction = addVectors(
      scaleVector(from, Math.sin(lengthRad - angleRad)),
      scaleVector(to, Math.sin(angleRad)),
    );
    const point = projectEnuToScreen(projection, normalizeVector(direction));
    const isClearOf = (symbol: ScreenCircle) =>
      computeDistance(point, symbol) > symbol.radius + END_CLEARANCE;
    if (endSymbols.every(isClearOf)) points.push(point);
  }
  return points;
}

function createArrowhead(previous: ScreenPoint, tip: ScreenPoint): ScreenPoint[] {
  const backwardRad = Math.atan2(previous.y - tip.y, previous.x - tip.x);
  return [backwardRad - ARROWHEAD.halfAngleRad, backwardRad + ARROWHEAD.halfAngleRad].flatMap((angleRad) => [
    tip,
    { x: tip.x + ARROWHEAD.length * Math.cos(angleRad), y: tip.y + ARROWHEAD.length * Math.sin(angleRad) },
  ]);
}

function projectLeg(context: FrameContext, symbols: SceneSymbols, leg: Leg): ScreenPoint[] {
  const points = sampleLeg(context, symbols, leg);
  const strokePoints: ScreenPoint[] = [];
  for (let index = points.length - 1; index > 0; index -= 2) {
    if (!isInsideViewport(points[index], context.projection.viewport, CULL_MARGIN)) continue;
    strokePoints.push(points[index - 1], points[index]);
    if (index === points.length - 1) strokePoints.push(...createArrowhead(points[index - 1], points[index]));
  }
  return strokePoints;
}

/** Returns the completed legs and the current leg as dashed arrows along great circles. */
export function projectStarHop(context: FrameContext, symbols: SceneSymbols): StarHopStrokes {
  const { legs, currentLegIndex } = context.request.starHopPath ?? { legs: [], currentLegIndex: 0 };
  const projectLegs = (startIndex: number, endIndex: number) =>
    legs.slice(startIndex, endIndex).flatMap((leg) => projectLeg(context, symbols, leg));
  return {
    completedPoints: projectLegs(0, currentLegIndex),
    currentPoints: projectLegs(currentLegIndex, currentLegIndex + 1),
  };
}
