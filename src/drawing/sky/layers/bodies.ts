import { computeSmoothStep, interpolateLinear } from '@/core/math/scalars';

import { mixColors } from '../atmosphere';
import { drawBodyDisc, NIGHT_EARTHSHINE } from '../bodyDisc';
import type { LayerContext } from './layerContext';

const DAY_EARTHSHINE = 0.04;
const EARTHSHINE_FADE_SUN_ALTITUDES_DEG = { start: -6, end: 3 };
/** The sine of the altitude above which the sky behind the Moon has the zenith's colour. */
const ZENITH_COLOR_ALTITUDE_SINE = 0.45;

export function drawBodies({ canvas, scene, style, atmosphere, resources, pixelRatio }: LayerContext): void {
  const { sun, moon } = scene.state.bodies;
  const { start, end } = EARTHSHINE_FADE_SUN_ALTITUDES_DEG;
  const zenithWeight = computeSmoothStep(0, ZENITH_COLOR_ALTITUDE_SINE, Math.abs(moon.directionEnu.z));
  const lighting = {
    // An outlined style is ink on paper, where the unlit side is inked in.
    skyColor: style.bodyOutline
      ? resources.paints.getColor(style.bodyOutline.color)
      : mixColors(atmosphere.horizon, atmosphere.zenith, zenithWeight),
    earthshine: interpolateLinear(
      NIGHT_EARTHSHINE,
      DAY_EARTHSHINE,
      computeSmoothStep(start, end, sun.altitudeDeg),
    ),
    eclipseDarkness: atmosphere.eclipseDarkness,
    glowStrength: style.glowStrength,
    pixelRatio,
  };
  for (const disc of scene.bodies) {
    drawBodyDisc(canvas, disc, style, resources, lighting);
    if (style.bodyOutline)
      {canvas.drawCircle(disc.x, disc.y, disc.radius, resources.paints.getStrokePaint(style.bodyOutline));}
  }
}
