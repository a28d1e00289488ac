import type { SkyObjectRef } from '@/core/catalog/skyObject';

import { computeAltitudeSine, isInsideViewport, type ScreenPoint } from './projection';
import type { SkyScene } from './scene/types';

const MAX_COUNT_PER_KIND = 5;

function isVisible({ projection }: SkyScene, point: ScreenPoint): boolean {
  return isInsideViewport(point, projection.viewport) && computeAltitudeSine(projection, point) > 0;
}

function listNamedStars(scene: SkyScene): SkyObjectRef[] {
  return scene.stars
    .filter((star) => scene.catalog.starNames[star.hipId] && isVisible(scene, star))
    .sort((a, b) => a.magnitude - b.magnitude)
    .slice(0, MAX_COUNT_PER_KIND)
    .map(({ hipId }) => ({ kind: 'star', id: hipId }));
}

/**
 * Lists, for screen readers, what is drawn in view and above the horizon: the Sun, Moon and planets, then up to
 * five each of named stars, constellations and deep-sky objects. The most prominent of each kind come first.
 */
export function listNotableObjects(scene: SkyScene): SkyObjectRef[] {
  const { bodies } = scene.state;
  const isInView = (point: ScreenPoint) => isVisible(scene, point);
  const bodyIds = scene.bodies
    .filter(isInView)
    .map(({ bodyId }) => bodyId)
    .sort((a, b) => bodies[a].magnitude - bodies[b].magnitude);
  const figures = scene.figures.filter(({ linePoints }) => linePoints.some(isInView));
  const constellationIds = Array.from(new Set(figures.map(({ constellation }) => constellation.id)));
  const deepSkyObjects = scene.deepSkySymbols
    .filter(isInView)
    .map(({ object }) => object)
    .sort((a, b) => a.magnitude - b.magnitude);

  return [
    ...bodyIds.map((id) => ({ kind: 'body', id }) as const),
    ...listNamedStars(scene),
    ...constellationIds.slice(0, MAX_COUNT_PER_KIND).map((id) => ({ kind: 'constellation', id }) as const),
    ...deepSkyObjects.slice(0, MAX_COUNT_PER_KIND).map(({ id }) => ({ kind: 'deepSky', id }) as const),
  ];
}
