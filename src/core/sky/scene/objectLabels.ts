import { BODY_NAMES } from '@/core/astronomy/bodies';
import { getObjectName } from '@/core/catalog/description';
import { getObjectKey, type SkyObjectRef } from '@/core/catalog/skyObject';
import { computeDistance, containsPoint, type Rectangle } from '@/core/labels/geometry';
import { POINT_LABEL_SIDES } from '@/core/labels/labelLayout';

import type { FrameContext } from './frameContext';
import type { LabelCollector } from './labelCollector';
import { getStarCircle } from './stars';
import { computeRing, findSymbol, getBodyCircle, type SceneSymbols } from './symbols';
import type { ScreenCircle } from './types';

const SYMBOL_CLEARANCE = 4;

/** Stars are named down to `atDefaultZoom`, which includes Polaris, and fainter with each level of detail. */
const STAR_LABEL_MAGNITUDE = { atDefaultZoom: 2.2, perDetailLevel: 1.3 };
/** Labels avoid the stars that are up to this much fainter than the faintest named one. */
const RESERVED_MAGNITUDE_RANGE = 1;
/** A star this close to a brighter one looks like part of it and gets no name of its own. */
const COMPANION_DISTANCE = 2;

const DEEP_SKY_DETAIL_LEVELS = { nakedEye: -0.55, binoculars: 0.6 };

type BoundsTest = (bounds: Rectangle) => boolean;

/** Places the label on a side that passes the first possible of `preferences`, or else on any free side. */
function addObjectLabel(
  collector: LabelCollector,
  object: SkyObjectRef,
  text: string,
  symbol: ScreenCircle,
  preferences: readonly BoundsTest[] = [collector.avoidsLines],
): void {
  const addLabel = (acceptsBounds?: BoundsTest) =>
    collector.addLabel({
      key: getObjectKey(object),
      text,
      role: object.kind === 'deepSky' ? 'deepSky' : 'object',
      object,
      anchor: symbol,
      offset: symbol.radius + SYMBOL_CLEARANCE,
      sides: POINT_LABEL_SIDES,
      acceptsBounds,
    });
  if (!preferences.some(addLabel)) addLabel();
}

/** The labels of bodies and pinned objects cover a bright star only if no other side is free. */
function createPriorityPreferences(
  { avoidsLines }: LabelCollector,
  { catalog, stars }: SceneSymbols,
): BoundsTest[] {
  const maxMagnitude = STAR_LABEL_MAGNITUDE.atDefaultZoom + RESERVED_MAGNITUDE_RANGE;

  function avoidsBrightStars(bounds: Rectangle): boolean {
    for (let index = 0; index < stars.count; index++) {
      if (catalog.stars.magnitudes[stars.starIndices[index]] > maxMagnitude) break;
      if (containsPoint(bounds, getStarCircle(stars, index))) return false;
    }
    return true;
  }

  return [(bounds) => avoidsLines(bounds) && avoidsBrightStars(bounds), avoidsBrightStars];
}

export function addPinnedLabels(
  { pinnedObjects, request }: FrameContext,
  collector: LabelCollector,
  symbols: SceneSymbols,
): void {
  const selectedKey = request.selectedObject && getObjectKey(request.selectedObject);
  for (const object of pinnedObjects) {
    const symbol = findSymbol(symbols, object);
    if (!symbol) continue;
    const circle = getObjectKey(object) === selectedKey ? computeRing(symbol) : symbol;
    addObjectLabel(
      collector,
      object,
      getObjectName(symbols.catalog, object),
      circle,
      createPriorityPreferences(collector, symbols),
    );
    if (object.kind !== 'deepSky') collector.reserveSymbol(circle.x, circle.y, circle.radius);
  }
}

export function reserveBodySymbols(collector: LabelCollector, { bodies }: SceneSymbols): void {
  for (const { x, y, radius } of bodies.map(getBodyCircle)) collector.reserveSymbol(x, y, radius);
}

export function addBodyLabels(collector: LabelCollector, symbols: SceneSymbols): void {
  for (const disc of [...symbols.bodies].reverse()) {
    addObjectLabel(
      collector,
      { kind: 'body', id: disc.bodyId },
      BODY_NAMES[disc.bodyId],
      getBodyCircle(disc),
      createPriorityPreferences(collector, symbols),
    );
  }
}

export function addStarLabels(collector: LabelCollector, { catalog, stars, bodies }: SceneSymbols): void {
  const { magnitudes, hipIds } = catalog.stars;
  const { atDefaultZoom, perDetailLevel } = STAR_LABEL_MAGNITUDE;
  const maxNamedMagnitude = atDefaultZoom + perDetailLevel * collector.detailLevel;

  const circles: ScreenCircle[] = [];
  for (let index = 0; index < stars.count; index++) {
    if (magnitudes[stars.starIndices[index]] > maxNamedMagnitude + RESERVED_MAGNITUDE_RANGE) break;
    const circle = getStarCircle(stars, index);
    collector.reserveSymbol(circle.x, circle.y, circle.radius);
    circles.push(circle);
  }

  const coveringCircles: ScreenCircle[] = [...bodies];
  circles.forEach((circle, index) => {
    const starIndex = stars.starIndices[index];
    const object = { kind: 'star', id: hipIds[starIndex] } as const;
    const name = catalog.starNames[object.id];
    if (!name || magnitudes[starIndex] > maxNamedMagnitude) return;
    if (coveringCircles.some((other) => computeDistance(circle, other) < other.radius)) return;
    addObjectLabel(collector, object, name, circle);
    coveringCircles.push({ x: circle.x, y: circle.y, radius: COMPANION_DISTANCE });
  });
}

export function addDeepSkyLabels(collector: LabelCollector, { deepSkySymbols }: SceneSymbols): void {
  for (const { x, y, radius } of deepSkySymbols) collector.reserveSymbol(x, y, radius);
  for (const symbol of deepSkySymbols) {
    const { id, name, needsBinoculars } = symbol.object;
    const object = { kind: 'deepSky', id } as const;
    const minDetailLevel = needsBinoculars
      ? DEEP_SKY_DETAIL_LEVELS.binoculars
      : DEEP_SKY_DETAIL_LEVELS.nakedEye;
    if (collector.detailLevel >= minDetailLevel) {
      addObjectLabel(collector, object, name, symbol);
    }
  }
}
