import type { SkCanvas } from '@shopify/react-native-skia';

import { isPlanet, type PlanetId } from '@/core/astronomy/bodies';
import { createCenteredRectangle } from '@/core/labels/geometry';
import { computeSmoothStep, interpolateLinear } from '@/core/math/scalars';
import { BODY_GLOW_RADII } from '@/core/sky/scene/bodies';
import type { BodyDisc, DiscShadow } from '@/core/sky/scene/types';
import { BODY_COLORS } from '@/theme/skyBodyColors';
import type { SkyStyle } from '@/theme/skyStyleTypes';

import type { SkyResources } from './resources';
import type { Uniforms } from './shaders/shaderProgram';

interface DiscLighting {
  /** The RGBA colour of the Moon's unlit side without earthshine. */
  readonly skyColor: ArrayLike<number>;
  readonly earthshine: number;
  readonly eclipseDarkness: number;
  readonly glowStrength: number;
  readonly pixelRatio: number;
}

export const NIGHT_EARTHSHINE = 0.14;

const PLANET_SURFACES: Record<PlanetId, Uniforms> = {
  mercury: { bandFrequency: 9, mottling: 1, ringOpacity: 0 },
  venus: { bandFrequency: 4, mottling: 0.5, ringOpacity: 0 },
  mars: { bandFrequency: 6, mottling: 0.8, ringOpacity: 0 },
  jupiter: { bandFrequency: 12, mottling: 0.08, ringOpacity: 0 },
  saturn: { bandFrequency: 9, mottling: 0, ringOpacity: 0.92 },
  uranus: { bandFrequency: 4, mottling: 0, ringOpacity: 0 },
  neptune: { bandFrequency: 7, mottling: 0.2, ringOpacity: 0 },
};

const DISTANT_SHADOW: DiscShadow = { x: 100, y: 0, umbraRadius: 1, penumbraRadius: 2 };
const ECLIPSED_GLOW_STRENGTH = 0.1;

function createMoonUniforms(
  { phaseAngleRad, earthShadow }: BodyDisc,
  resources: SkyResources,
  { glowStrength }: DiscLighting,
): Uniforms {
  const { x, y, umbraRadius, penumbraRadius } = earthShadow ?? DISTANT_SHADOW;
  const unshadowedFraction = computeSmoothStep(umbraRadius - 1, umbraRadius + 1, Math.hypot(x, y));
  return {
    textureSize: resources.textureSizes.moon,
    shadowCenter: [x, y],
    shadowRadii: [umbraRadius, penumbraRadius],
    glowStrength:
      glowStrength *
      Math.cos(phaseAngleRad / 2) *
      interpolateLinear(ECLIPSED_GLOW_STRENGTH, 1, unshadowedFraction),
  };
}

/** Draws the Sun, the Moon or a planet with its glow. */
export function drawBodyDisc(
  canvas: SkCanvas,
  disc: BodyDisc,
  style: SkyStyle,
  resources: SkyResources,
  lighting: DiscLighting,
): void {
  const { bodyId, x, y, radius, northAngleRad, sunAngleRad, phaseAngleRad } = disc;
  const { getColor } = resources.paints;
  const colors = BODY_COLORS[bodyId];
  const lateralLight = Math.sin(phaseAngleRad);
  const uniforms = {
    ...lighting,
    center: [x, y],
    radius,
    north: [Math.cos(northAngleRad), Math.sin(northAngleRad)],
    light: [
      lateralLight * Math.cos(sunAngleRad),
      lateralLight * Math.sin(sunAngleRad),
      Math.cos(phaseAngleRad),
    ],
    surfaceColor: getColor(colors.surface),
    detailColor: getColor(colors.detail),
    glowColor: getColor(colors.glow),
    ...(bodyId === 'moon' && createMoonUniforms(disc, resources, lighting)),
    ...(isPlanet(bodyId) && PLANET_SURFACES[bodyId]),
  };
  const extent = radius * BODY_GLOW_RADII;
  const bounds = createCenteredRectangle(disc, extent, extent);
  resources.programs[isPlanet(bodyId) ? 'planet' : bodyId].fillRect(
    canvas,
    bounds,
    uniforms,
    resources.getBodyPaint(style),
  );
}
