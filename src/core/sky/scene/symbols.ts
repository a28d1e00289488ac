import { getStarIndex } from '@/core/catalog/catalog';
import type { SkyObjectRef } from '@/core/catalog/skyObject';

import { findFieldIndex, getStarCircle } from './stars';
import type { BodyDisc, ScreenCircle, SkyScene } from './types';

export type SceneSymbols = Pick<SkyScene, 'catalog' | 'stars' | 'bodies' | 'deepSkySymbols'>;

/** The outer radius of Saturn's rings, in radii of its disc. */
export const SATURN_RING_RADII = 2.15;

const MIN_RING_RADIUS = 14;
const RING_CLEARANCE = 6;

/** Returns the circle around a body's disc and, for Saturn, its rings. */
export function getBodyCircle({ bodyId, x, y, radius }: BodyDisc): ScreenCircle {
  return { x, y, radius: bodyId === 'saturn' ? radius * SATURN_RING_RADII : radius };
}

/** Returns the circle that `object` covers, or null if it is not drawn or is a constellation. */
export function findSymbol(
  { catalog, stars, bodies, deepSkySymbols }: SceneSymbols,
  object: SkyObjectRef,
): ScreenCircle | null {
  switch (object.kind) {
    case 'body': {
      const disc = bodies.find(({ bodyId }) => bodyId === object.id);
      return disc ? getBodyCircle(disc) : null;
    }
    case 'star': {
      const fieldIndex = findFieldIndex(stars, getStarIndex(catalog, object.id));
      return fieldIndex >= 0 ? getStarCircle(stars, fieldIndex) : null;
    }
    case 'deepSky':
      return deepSkySymbols.find((symbol) => symbol.object.id === object.id) ?? null;
    case 'constellation':
      return null;
  }
}

/** Returns the ring that marks `symbol` when it is selected. */
export function computeRing({ x, y, radius }: ScreenCircle): ScreenCircle {
  return { x, y, radius: Math.max(MIN_RING_RADIUS, radius + RING_CLEARANCE) };
}
