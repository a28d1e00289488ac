import type { SkPicture } from '@shopify/react-native-skia';

import type { Catalog } from '@/core/catalog/catalog';
import { createSceneBuilder } from '@/core/sky/scene/sceneBuilder';
import type { SceneRequest, SkyScene } from '@/core/sky/scene/types';

import { createFrameRecorder } from '../frameRecorder';
import { createLabelMetrics, drawSky, type SkyDrawingOptions } from './drawSky';
import type { SkyResources } from './resources';

export interface SkyFrame {
  /** Valid until the next frame. */
  readonly scene: SkyScene;
  /** The caller disposes of it. */
  readonly picture: SkPicture;
}

/** Builds and records the frames of one live view. */
export interface SkyRenderer {
  renderFrame(request: SceneRequest, options: SkyDrawingOptions): SkyFrame;
}

export function createSkyRenderer(resources: SkyResources, catalog: Catalog): SkyRenderer {
  const sceneBuilder = createSceneBuilder(catalog);
  const recordFrame = createFrameRecorder(resources.skia);

  return {
    renderFrame(request, options) {
      const scene = sceneBuilder.buildScene(request, createLabelMetrics(resources, options));
      const picture = recordFrame(request.viewport, (canvas) => drawSky(canvas, scene, options, resources));
      return { scene, picture };
    },
  };
}
