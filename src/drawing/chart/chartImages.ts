import type { SkImage } from '@shopify/react-native-skia';

import type { ChartOverlay } from '@/core/charts/chartOverlay';
import { type ChartView, createFitView } from '@/core/charts/chartView';
import { createChartSceneBuilder } from '@/core/charts/scene/sceneBuilder';
import type { ChartLayers, ChartScene } from '@/core/charts/scene/types';
import { getLongEdgePx } from '@/core/photos/photoSize';
import { getChartStyle } from '@/theme/chartStyle';

import { type ChartAppearance, createLabelMeasurer, drawOverlay } from './drawOverlay';
import { drawPhoto } from './drawPhoto';
import type { SkyResources } from '../sky/resources';

/** At this size in points, the labels are legible when a phone shows the whole image. */
const SHARED_LONG_EDGE = { points: 680, pixelRatio: 3 };

/** Returns a data URI of `image` under `scene`. It is a PNG in night mode, because JPEG adds green and blue to red. */
export function renderChartImage(
  resources: SkyResources,
  image: SkImage,
  scene: ChartScene,
  appearance: ChartAppearance,
): string {
  const { style, pixelRatio } = appearance;
  const format = style.photoColorMatrix ? 'png' : 'jpeg';
  return resources.offscreenRenderer.renderDataUri(
    { ...scene.view.viewport, pixelRatio, format },
    (canvas) => {
      drawPhoto(canvas, image, scene.view, style, resources.skia);
      drawOverlay(canvas, scene, appearance, resources);
    },
  );
}

function createSharedView({ fit: { camera } }: ChartOverlay): ChartView {
  const scale = SHARED_LONG_EDGE.points / getLongEdgePx(camera);
  return createFitView({ width: scale * camera.widthPx, height: scale * camera.heightPx }, camera);
}

/** Returns the whole labelled photo, in its natural colours, as a base64 JPEG. */
export function renderSharedChart(
  resources: SkyResources,
  image: SkImage,
  overlay: ChartOverlay,
  layers: ChartLayers,
): string {
  const buildScene = createChartSceneBuilder(overlay, createLabelMeasurer(resources));
  const scene = buildScene({ ...layers, view: createSharedView(overlay), selectedObject: null });
  const appearance = { style: getChartStyle(false), pixelRatio: SHARED_LONG_EDGE.pixelRatio };
  const dataUri = renderChartImage(resources, image, scene, appearance);
  return dataUri.slice(dataUri.indexOf(',') + 1);
}
