import { computeSmoothStep, interpolateLinear } from '@/core/math/scalars';
import { computeDotProduct } from '@/core/math/vector3';
import type { SkyState } from '@/core/sky/skyState';

import { type Atmosphere, mixColors } from '../atmosphere';
import { drawBodyDisc, NIGHT_EARTHSHINE } from '../bodyDisc';
import type { LayerContext } from './layerContext';
import { HALO_FALLOFF, HORIZON_FALLOFF } from '../shaders/background';

const DAY_EARTHSHINE = 0.04;
const EARTHSHINE_FADE_SUN_ALTITUDES_DEG = { start: -6, end: 3 };
const SILHOUETTE_BRIGHTNESS = 0.85;

/** Returns the colour of the atmosphere in front of the Moon, slightly darkened so that a new Moon can be found. */
function computeMoonSkyColor(
  { sun, moon }: SkyState['bodies'],
  { zenith, horizon, halo }: Atmosphere,
): number[] {
  const gradientColor = mixColors(
    zenith,
    horizon,
    Math.exp(-HORIZON_FALLOFF * Math.abs(moon.directionEnu.z)),
  );
  const haloWeight =
    halo[3] * Math.exp(HALO_FALLOFF * (computeDotProduct(sun.directionEnu, moon.directionEnu) - 1));
  return mixColors(gradientColor, halo, haloWeight).map((channel) => channel * SILHOUETTE_BRIGHTNESS);
}

export function drawBodies({ canvas, scene, style, atmosphere, resources, pixelRatio }: LayerContext): void {
  const { bodies } = scene.state;
  const { start, end } = EARTHSHINE_FADE_SUN_ALTITUDES_DEG;

  const lighting = {
    // An outlined style is ink on paper, where the unlit side is inked in.
    skyColor: style.bodyOutline
      ? resources.paints.getColor(style.bodyOutline.color)
      : computeMoonSkyColor(bodies, atmosphere),
    earthshine: interpolateLinear(
      NIGHT_EARTHSHINE,
      DAY_EARTHSHINE,
      computeSmoothStep(start, end, bodies.sun.altitudeDeg),
    ),
    eclipseDarkness: atmosphere.eclipseDarkness,
    glowStrength: style.glowStrength,
    pixelRatio,
  };
  for (const disc of scene.bodies) {
    drawBodyDisc(canvas, disc, style, resources, lighting);
    if (style.bodyOutline) {
      canvas.drawCircle(disc.x, disc.y, disc.radius, resources.paints.getStrokePaint(style.bodyOutline));
    }
  }
}
