import type { Catalog } from '@/core/catalog/catalog';
import { createSceneBuilder } from '@/core/sky/scene/sceneBuilder';
import type { SceneRequest } from '@/core/sky/scene/types';

import { createLabelMetrics, drawSky, type SkyDrawingOptions } from './drawSky';
import type { SkyResources } from './resources';

/**
 * Returns a still sky of the size of `request.viewport` as a data URI. It blocks the JS thread, so cache the result.
 * Throws a `RangeError` if an edge is under 1 or over 4096 pixels.
 */
export function renderSkyImage(
  resources: SkyResources,
  catalog: Catalog,
  request: SceneRequest,
  options: SkyDrawingOptions,
): string {
  const scene = createSceneBuilder(catalog).buildScene(request, createLabelMetrics(resources, options));
  return resources.offscreenRenderer.renderDataUri(
    { ...request.viewport, pixelRatio: options.pixelRatio, format: options.isNightMode ? 'png' : 'jpeg' },
    (canvas) => drawSky(canvas, scene, options, resources),
  );
}
