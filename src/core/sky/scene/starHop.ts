import { computeDistance } from '@/core/labels/geometry';
import { RADIANS_PER_DEGREE } from '@/core/math/angles';
import { addVectors, computeSeparationDeg, normalizeVector, scaleVector } from '@/core/math/vector3';

import { isInsideViewport, projectEnuToScreen, type ScreenPoint } from '../projection';
import { getObjectDirectionEnu } from '../skyState';
import type { FrameContext } from './frameContext';
import { findSymbol, type SceneSymbols } from './symbols';
import type { StarHopPath, StarHopStrokes } from './types';

type Leg = StarHopPath['legs'][number];

/** The length in points of a dash, and of the gap after it, at the centre of the view. */
const DASH_LENGTH = 6;
const END_CLEARANCE = 7;
const ARROWHEAD = { length: 9, halfAngleRad: 0.5 };
const CULL_MARGIN = 24;

/** Returns evenly spaced points of the leg's great circle, from its end back to its start. */
function sampleLeg({ catalog, request, projection }: FrameContext, leg: Leg): ScreenPoint[] {
  const from = getObjectDirectionEnu(catalog, request.state, leg.from);
  const to = getObjectDirectionEnu(catalog, request.state, leg.to);
  const lengthRad = computeSeparationDeg(from, to) * RADIANS_PER_DEGREE;
  const stepRad = (2 * DASH_LENGTH) / projection.scale;

  const points: ScreenPoint[] = [];
  for (let angleRad = 0; angleRad < lengthRad; angleRad += stepRad) {
    const direction = addVectors(
      scaleVector(to, Math.sin(lengthRad - angleRad)),
      scaleVector(from, Math.sin(angleRad)),
    );
    points.push(projectEnuToScreen(projection, normalizeVector(direction)));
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
  const endSymbols = [leg.from, leg.to].map((object) => findSymbol(symbols, object));
  const isClearOfEnds = (point: ScreenPoint) =>
    endSymbols.every((symbol) => !symbol || computeDistance(point, symbol) > symbol.radius + END_CLEARANCE);
  const points = sampleLeg(context, leg);
  const strokePoints: ScreenPoint[] = [];
  let isLastDash = true;
  for (let index = 0; index + 1 < points.length; index += 2) {
    const dashEnd = points[index];
    const dashStart = points[index + 1];
    if (!isClearOfEnds(dashStart) || !isClearOfEnds(dashEnd)) continue;
    if (isInsideViewport(dashEnd, context.projection.viewport, CULL_MARGIN)) {
      strokePoints.push(dashStart, dashEnd, ...(isLastDash ? createArrowhead(dashStart, dashEnd) : []));
    }
    isLastDash = false;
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
