import type { SkyObjectRef } from '@/core/catalog/skyObject';

import type { BodyDisc, ScreenCircle, SkyScene } from './types';

export type SceneSymbols = Pick<SkyScene, 'catalog' | 'stars' | 'bodies' | 'deepSkySymbols'>;

/** The outer radius of Saturn's rings, in radii of its disc. */
export const SATURN_RING_RADII = 2.15;

const SELECTION_RING = { minRadius: 14, clearance: 6 };
const AIM_RING = { minRadius: 34, clearance: 14 };

/** Returns the circle around a body's disc and, for Saturn, its rings. */
export function getBodyCircle({ bodyId, x, y, radius }: BodyDisc): ScreenCircle {
  return { x, y, radius: bodyId === 'saturn' ? radius * SATURN_RING_RADII : radius };
}

/** Returns the circle that `object` covers, or null if it is not drawn or is a constellation. */
export function findSymbol(
  { stars, bodies, deepSkySymbols }: SceneSymbols,
  object: SkyObjectRef,
): ScreenCircle | null {
  switch (object.kind) {
    case 'body': {
      const disc = bodies.find(({ bodyId }) => bodyId === object.id);
      return disc ? getBodyCircle(disc) : null;
    }
    case 'star':
      return stars.find(({ hipId }) => hipId === object.id) ?? null;
    case 'deepSky':
      return deepSkySymbols.find((symbol) => symbol.object.id === object.id) ?? null;
    case 'constellation':
      return null;
  }
}

export function computeSelectionRing({ x, y, radius }: ScreenCircle): ScreenCircle {
  return { x, y, radius: Math.max(SELECTION_RING.minRadius, radius + SELECTION_RING.clearance) };
}

/** Returns the ring that marks the symbol of the Aim target while the view is on target. */
export function computeAimRing({ x, y, radius }: ScreenCircle): ScreenCircle {
  return { x, y, radius: Math.max(AIM_RING.minRadius, radius + AIM_RING.clearance) };
}
