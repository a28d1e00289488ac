import type { SkPicture } from '@shopify/react-native-skia';

import type { Catalog } from '@/core/catalog/catalog';
import { createSceneBuilder } from '@/core/sky/scene/sceneBuilder';
import type { SceneRequest, SkyScene } from '@/core/sky/scene/types';

import { createLabelMetrics, drawSky, type SkyDrawingOptions } from './drawSky';
import type { SkyResources } from './resources';

export interface SkyFrame {
  /** Valid until the next frame. */
  readonly scene: SkyScene;
  /** Owned by the renderer, which disposes of it several frames later. */
  readonly picture: SkPicture;
}

/** Builds and records the frames of one live view. */
export interface SkyRenderer {
  renderFrame(request: SceneRequest, options: SkyDrawingOptions): SkyFrame;
}

/** The UI thread receives a picture asynchronously, and reading a disposed one throws there. */
const RETAINED_PICTURE_COUNT = 8;

export function createSkyRenderer(resources: SkyResources, catalog: Catalog): SkyRenderer {
  const sceneBuilder = createSceneBuilder(catalog);
  const recorder = resources.skia.Skia.PictureRecorder();
  const pictures: SkPicture[] = [];

  return {
    renderFrame(request, options) {
      const scene = sceneBuilder.buildScene(request, createLabelMetrics(resources, options));
      const { width, height } = request.viewport;
      drawSky(recorder.beginRecording({ x: 0, y: 0, width, height }), scene, options, resources);
      const picture = recorder.finishRecordingAsPicture();
      pictures.push(picture);
      if (pictures.length > RETAINED_PICTURE_COUNT) pictures.shift()?.dispose();
      return { scene, picture };
    },
  };
}
