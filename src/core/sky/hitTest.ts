import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { computeDistance, computeSegmentDistance, containsPoint } from '@/core/labels/geometry';
import { clampValue } from '@/core/math/scalars';

import { isInsideViewport, type ScreenPoint } from './projection';
import type { SceneFigure, SkyScene } from './scene/types';

interface Hit {
  readonly object: SkyObjectRef;
  readonly distance: number;
  readonly magnitude: number;
}

const TAP_RADIUS = 24;
/** An object one magnitude brighter than another wins from up to this many points farther away. */
const POINTS_PER_MAGNITUDE = 2;
/** Bodies and deep-sky objects are drawn larger than stars of their magnitude, so they compete within this range. */
const SYMBOL_MAGNITUDES = { brightest: -2, faintest: 2 };
/** A tap inside a label selects the label's object, unless it is this close to another object. */
const DIRECT_HIT_DISTANCE = 2;

function createSymbolHit(object: SkyObjectRef, distance: number, magnitude: number): Hit {
  return {
    object,
    distance,
    magnitude: clampValue(magnitude, SYMBOL_MAGNITUDES.brightest, SYMBOL_MAGNITUDES.faintest),
  };
}

function listStarHits({ stars, projection }: SkyScene, point: ScreenPoint): Hit[] {
  return stars
    .filter((star) => Math.abs(star.y - point.y) <= TAP_RADIUS && isInsideViewport(star, projection.viewport))
    .map((star) => ({
      object: { kind: 'star', id: star.hipId },
      distance: computeDistance(point, star),
      magnitude: star.magnitude,
    }));
}

function findBestHit(scene: SkyScene, point: ScreenPoint): Hit | undefined {
  const bodyHits = scene.bodies.map((disc) =>
    createSymbolHit(
      { kind: 'body', id: disc.bodyId },
      computeDistance(point, disc) - disc.radius,
      scene.state.bodies[disc.bodyId].magnitude,
    ),
  );
  const deepSkyHits = scene.deepSkySymbols.map((symbol) =>
    createSymbolHit(
      { kind: 'deepSky', id: symbol.object.id },
      computeDistance(point, symbol),
      symbol.object.magnitude,
    ),
  );
  const computeScore = ({ distance, magnitude }: Hit) => distance + POINTS_PER_MAGNITUDE * magnitude;
  return [...bodyHits, ...deepSkyHits, ...listStarHits(scene, point)]
    .filter(({ distance }) => distance <= TAP_RADIUS)
    .sort((a, b) => computeScore(a) - computeScore(b))[0];
}

function computeFigureDistance({ linePoints }: SceneFigure, point: ScreenPoint): number {
  let distance = Infinity;
  for (let index = 0; index < linePoints.length; index += 2) {
    distance = Math.min(distance, computeSegmentDistance(point, linePoints[index], linePoints[index + 1]));
  }
  return distance;
}

/** A line that a Dipper shares with its constellation selects the Dipper, and on a second tap the constellation. */
function findNearestFigure({ figures, selectedObject }: SkyScene, point: ScreenPoint): SkyObjectRef | null {
  const computeTiePenalty = ({ constellation }: SceneFigure) =>
    (constellation.isAsterism ? 0 : 0.01) + (constellation.id === selectedObject?.id ? 0.02 : 0);
  const [nearest] = figures
    .map((figure) => ({ figure, distance: computeFigureDistance(figure, point) }))
    .filter(({ distance }) => distance <= TAP_RADIUS)
    .sort((a, b) => a.distance + computeTiePenalty(a.figure) - b.distance - computeTiePenalty(b.figure));
  return nearest ? { kind: 'constellation', id: nearest.figure.constellation.id } : null;
}

/**
 * Returns what a tap at `point` selects: the disc or label under it, else the nearest drawn object within
 * 24 points, favouring bright ones, else the constellation of the nearest line within 24 points, else null.
 */
export function findObjectAtPoint(scene: SkyScene, point: ScreenPoint): SkyObjectRef | null {
  const topDisc = scene.bodies.filter((disc) => computeDistance(point, disc) <= disc.radius).pop();
  if (topDisc) return { kind: 'body', id: topDisc.bodyId };

  const hit = findBestHit(scene, point);
  if (hit && hit.distance <= DIRECT_HIT_DISTANCE) return hit.object;
  const label = scene.labels.find(({ bounds }) => containsPoint(bounds, point));
  return label?.object ?? hit?.object ?? findNearestFigure(scene, point);
}
