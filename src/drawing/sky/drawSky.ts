import type { SkCanvas } from '@shopify/react-native-skia';

import type { SkyAppearance } from '@/core/sky/appearance';
import type { LabelMetrics, SkyScene } from '@/core/sky/scene/types';
import { getSkyStyle } from '@/theme/skyStyles';

import { computeAtmosphere } from './atmosphere';
import { drawBackground } from './layers/background';
import { drawBodies } from './layers/bodies';
import { drawDeepSkyObjects } from './layers/deepSky';
import { drawFigures } from './layers/figures';
import { drawGrid } from './layers/grid';
import { drawGround } from './layers/ground';
import { drawLabels } from './layers/labels';
import { drawSelectionRing } from './layers/selection';
import { drawStarHop } from './layers/starHop';
import { drawStars } from './layers/stars';
import type { SkyResources } from './resources';

export interface SkyDrawingOptions extends SkyAppearance {
  /** Device pixels per point. */
  readonly pixelRatio: number;
}

/** Back to front. */
const LAYERS = [
  drawBackground,
  drawGrid,
  drawDeepSkyObjects,
  drawFigures,
  drawStars,
  drawBodies,
  drawGround,
  drawStarHop,
  drawSelectionRing,
  drawLabels,
];

/** Returns the metrics with which a scene must be built to be drawn with `appearance`. */
export function createLabelMetrics({ textCache }: SkyResources, appearance: SkyAppearance): LabelMetrics {
  const { labelFonts, labelDetailOffset, grid } = getSkyStyle(appearance);
  return {
    measureLabel: (text, role) => textCache.getShapedText(text, labelFonts[role]),
    detailOffset: labelDetailOffset,
    hasDegreeMarks: grid !== null,
  };
}

/** Draws `scene` over the whole of its viewport. The units of `canvas` must be points. */
export function drawSky(
  canvas: SkCanvas,
  scene: SkyScene,
  options: SkyDrawingOptions,
  resources: SkyResources,
): void {
  const style = getSkyStyle(options);
  const context = {
    canvas,
    scene,
    style,
    atmosphere: computeAtmosphere(scene.state, style, resources.paints),
    resources,
    styleResources: resources.getStyleResources(style, options.starShape),
    pixelRatio: options.pixelRatio,
  };
  for (const drawLayer of LAYERS) drawLayer(context);
}
