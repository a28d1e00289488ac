import type { BodyId } from '@/core/astronomy/bodies';
import type { BodyDisc } from '@/core/sky/scene/types';
import { getSkyStyle } from '@/theme/skyStyles';

import { drawBodyDisc, NIGHT_EARTHSHINE } from './bodyDisc';
import type { SkyResources } from './resources';

export type BodyGlyph =
  | { readonly bodyId: Exclude<BodyId, 'moon'> }
  | {
      readonly bodyId: 'moon';
      /** In [0, 1]. */
      readonly illuminatedFraction: number;
      readonly litSide: 'left' | 'right';
    };

interface GlyphOptions {
  /** The width and height in points. */
  readonly size: number;
  readonly pixelRatio: number;
  readonly isNightMode: boolean;
}

/** The diameter of each disc as a fraction of the image. Saturn's leaves room for its rings. */
const DISC_FRACTIONS: Record<BodyId, number> = {
  sun: 0.9,
  moon: 0.96,
  mercury: 0.6,
  venus: 0.76,
  mars: 0.7,
  jupiter: 0.88,
  saturn: 0.48,
  uranus: 0.7,
  neptune: 0.7,
};

const UP_ANGLE_RAD = -Math.PI / 2;
const PLANET_TILT_RAD = -0.35;
const PLANET_PHASE_ANGLE_RAD = 0.65;
const UPPER_LEFT_ANGLE_RAD = -0.75 * Math.PI;

function computeAngles(glyph: BodyGlyph): Pick<BodyDisc, 'northAngleRad' | 'sunAngleRad' | 'phaseAngleRad'> {
  if (glyph.bodyId !== 'moon') {
    return {
      northAngleRad: UP_ANGLE_RAD + PLANET_TILT_RAD,
      sunAngleRad: UPPER_LEFT_ANGLE_RAD,
      phaseAngleRad: PLANET_PHASE_ANGLE_RAD,
    };
  }
  const { illuminatedFraction, litSide } = glyph;
  if (!(illuminatedFraction >= 0 && illuminatedFraction <= 1)) {
    throw new RangeError(`illuminatedFraction must be in [0, 1], received ${illuminatedFraction}`);
  }
  return {
    northAngleRad: UP_ANGLE_RAD,
    sunAngleRad: litSide === 'right' ? 0 : Math.PI,
    phaseAngleRad: Math.acos(2 * illuminatedFraction - 1),
  };
}

/** Returns the Sun, the Moon or a planet on a transparent square, as a PNG data URI. */
export function renderBodyGlyph(
  resources: SkyResources,
  glyph: BodyGlyph,
  { size, pixelRatio, isNightMode }: GlyphOptions,
): string {
  const { bodyId } = glyph;
  const style = getSkyStyle({ styleId: 'deepSpace', isNightMode });
  const center = size / 2;
  const disc = {
    bodyId,
    x: center,
    y: center,
    radius: center * DISC_FRACTIONS[bodyId],
    earthShadow: null,
    ...computeAngles(glyph),
  };
  const lighting = {
    skyColor: resources.paints.getColor(style.atmosphere[0].zenith),
    earthshine: NIGHT_EARTHSHINE,
    eclipseDarkness: 0,
    glowStrength: 0,
    pixelRatio,
  };
  return resources.offscreenRenderer.renderDataUri(
    { width: size, height: size, pixelRatio, format: 'png' },
    (canvas) => drawBodyDisc(canvas, disc, style, resources, lighting),
  );
}
