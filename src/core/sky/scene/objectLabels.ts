import { BODY_NAMES } from '@/core/astronomy/bodies';
import { getObjectName } from '@/core/catalog/description';
import { getObjectKey, type SkyObjectRef } from '@/core/catalog/skyObject';
import {
  computeDistance,
  containsPoint,
  createCenteredRectangle,
  intersectsRectangle,
  type Rectangle,
} from '@/core/labels/geometry';
import { POINT_LABEL_SIDES } from '@/core/labels/labelLayout';

import type { FrameContext } from './frameContext';
import type { LabelCollector } from './labelCollector';
import {
  computeAimRing,
  computeSelectionRing,
  findSymbol,
  getBodyCircle,
  type SceneSymbols,
} from './symbols';
import type { SceneRequest, SceneStar, ScreenCircle } from './types';

const SYMBOL_CLEARANCE = 4;
/** A name any closer to another body would seem to be that body's. */
const OTHER_BODY_CLEARANCE = 12;

/** Stars are named down to `atDefaultZoom`, which includes Polaris, and fainter with each level of detail. */
const STAR_LABEL_MAGNITUDE = { atDefaultZoom: 2.2, perDetailLevel: 1.3 };
/** Labels avoid the stars that are up to this much fainter than the faintest named one. */
const RESERVED_MAGNITUDE_RANGE = 1;
/** A star this close to a brighter one looks like part of it and gets no name of its own. */
const COMPANION_DISTANCE = 2;

const DEEP_SKY_DETAIL_LEVELS = { nakedEye: -0.55, binoculars: 0.6 };

type BoundsTest = (bounds: Rectangle) => boolean;

export interface LabelledSymbols extends SceneSymbols {
  /** The stars that labels name or avoid, brightest first. */
  readonly brightStars: readonly SceneStar[];
}

function computeMaxNamedMagnitude({ detailLevel }: LabelCollector): number {
  return STAR_LABEL_MAGNITUDE.atDefaultZoom + STAR_LABEL_MAGNITUDE.perDetailLevel * detailLevel;
}

/** Returns the magnitude of the faintest stars that labels avoid. */
export function computeMaxReservedMagnitude(collector: LabelCollector): number {
  return computeMaxNamedMagnitude(collector) + RESERVED_MAGNITUDE_RANGE;
}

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

/** The label of a body or a pinned object covers a bright star, or adjoins another body, only if it has to. */
function createPriorityPreferences(
  { avoidsLines }: LabelCollector,
  { brightStars, bodies }: LabelledSymbols,
  object: SkyObjectRef,
): BoundsTest[] {
  const avoidsOtherBodies = (bounds: Rectangle) =>
    bodies.every((disc) => {
      const halfSize = disc.radius + OTHER_BODY_CLEARANCE;
      return (
        disc.bodyId === object.id ||
        !intersectsRectangle(bounds, createCenteredRectangle(disc, halfSize, halfSize))
      );
    });
  const avoidsSymbols = (bounds: Rectangle) =>
    avoidsOtherBodies(bounds) && !brightStars.some((star) => containsPoint(bounds, star));
  return [(bounds) => avoidsSymbols(bounds) && avoidsLines(bounds), avoidsSymbols, avoidsOtherBodies];
}

/** Returns the ring around the symbol of a pinned object, or `symbol` if it has none. */
function computeOuterCircle(
  { selectedObject, targetObject, hasAimRing }: SceneRequest,
  object: SkyObjectRef,
  symbol: ScreenCircle,
): ScreenCircle {
  const key = getObjectKey(object);
  if (selectedObject && getObjectKey(selectedObject) === key) return computeSelectionRing(symbol);
  return hasAimRing && targetObject && getObjectKey(targetObject) === key ? computeAimRing(symbol) : symbol;
}

export function addPinnedLabels(
  { pinnedObjects, request }: FrameContext,
  collector: LabelCollector,
  symbols: LabelledSymbols,
): void {
  for (const object of pinnedObjects) {
    const symbol = findSymbol(symbols, object);
    if (!symbol) continue;
    const circle = computeOuterCircle(request, object, symbol);
    addObjectLabel(
      collector,
      object,
      getObjectName(symbols.catalog, object),
      circle,
      createPriorityPreferences(collector, symbols, object),
    );
    if (object.kind !== 'deepSky') collector.reserveSymbol(circle.x, circle.y, circle.radius);
  }
}

export function reserveBodySymbols(collector: LabelCollector, { bodies }: SceneSymbols): void {
  for (const { x, y, radius } of bodies.map(getBodyCircle)) collector.reserveSymbol(x, y, radius);
}

export function addBodyLabels(collector: LabelCollector, symbols: LabelledSymbols): void {
  for (const disc of [...symbols.bodies].reverse()) {
    const object = { kind: 'body', id: disc.bodyId } as const;
    addObjectLabel(
      collector,
      object,
      BODY_NAMES[disc.bodyId],
      getBodyCircle(disc),
      createPriorityPreferences(collector, symbols, object),
    );
  }
}

export function addStarLabels(
  collector: LabelCollector,
  { catalog, brightStars, bodies }: LabelledSymbols,
): void {
  for (const { x, y, radius } of brightStars) collector.reserveSymbol(x, y, radius);

  const maxNamedMagnitude = computeMaxNamedMagnitude(collector);
  const coveringCircles: ScreenCircle[] = [...bodies];
  for (const star of brightStars) {
    if (star.magnitude > maxNamedMagnitude) break;
    const name = catalog.starNames[star.hipId];
    if (!name || coveringCircles.some((other) => computeDistance(star, other) < other.radius)) continue;
    addObjectLabel(collector, { kind: 'star', id: star.hipId }, name, star);
    coveringCircles.push({ x: star.x, y: star.y, radius: COMPANION_DISTANCE });
  }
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
