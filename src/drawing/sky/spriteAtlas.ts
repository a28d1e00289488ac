import type { SkCanvas, SkImage, SkPaint, SkRect } from '@shopify/react-native-skia';

import { computeSmoothStep, interpolateLinear } from '@/core/math/scalars';
import type { StarShape } from '@/core/sky/appearance';
import type { SkyStyle, StarStyle } from '@/theme/skyStyleTypes';

import type { Paints } from '../paints';
import { requireSkiaObject, type SkiaModule } from '../skiaModule';

/** Sprites with their colours built in: per-sprite colours would add four native property reads per star. */
export interface SpriteAtlas {
  readonly image: SkImage;
  /** Indexed by the tier in `STAR_TIERS`, then by the colour in `StarStyle.colors`. */
  readonly starCells: readonly (readonly SkRect[])[];
  /** Indexed like `GLOW_AXIS_RATIOS`. The major axis is horizontal. */
  readonly deepSkyGlowCells: readonly SkRect[];
}

interface SpriteTools {
  readonly skia: SkiaModule;
  readonly paints: Paints;
  readonly canvas: SkCanvas;
  readonly fadePaint: SkPaint;
}

/** A circle around the origin that is opaque out to `coreFraction` of its radius and then decays to nothing. */
interface RadialFade {
  readonly radius: number;
  readonly coreFraction: number;
  readonly decayRate: number;
}

export const CELL_SIZE_PX = 128;
/** A star's cell extends to this many of its radii from the centre. */
export const STAR_CELL_RADII = 5.4;
/** A deep-sky glow's cell extends to this many of its semi-major axes from the centre. */
export const GLOW_CELL_RADII = 1.6;
export const GLOW_AXIS_RATIOS = [1, 0.65, 0.35];

/** Stars too faint for their shape to be legible are drawn as discs. */
export const STAR_TIERS = [
  { maxMagnitude: 2, opacity: 1, glow: 1, hasShape: true },
  { maxMagnitude: 3, opacity: 1, glow: 0.8, hasShape: true },
  { maxMagnitude: 4.2, opacity: 1, glow: 0.45, hasShape: true },
  { maxMagnitude: 5.4, opacity: 0.9, glow: 0, hasShape: false },
  { maxMagnitude: Infinity, opacity: 0.75, glow: 0, hasShape: false },
];

const STAR_GLOW: RadialFade = { radius: STAR_CELL_RADII, coreFraction: 0.08, decayRate: 4.4 };
const SOFT_DISC: RadialFade = { radius: 1.2, coreFraction: 0.7, decayRate: 0 };
const HIGHLIGHT: RadialFade = { radius: 0.95, coreFraction: 0.2, decayRate: 0 };
const DEEP_SKY_GLOW: RadialFade = { radius: GLOW_CELL_RADII, coreFraction: 0.05, decayRate: 1.7 };
const FADE_STOP_COUNT = 16;

/** Outlines in star radii. */
const SHAPE_PATHS = {
  sparkle: 'M0-3.3Q.3-.3 3.3 0Q.3.3 0 3.3Q-.3.3-3.3 0Q-.3-.3 0-3.3Z',
  cross: 'M-.3-2.3H.3V-.3H2.3V.3H.3V2.3H-.3V.3H-2.3V-.3H-.3Z',
};
const DISC_SHAPE_RADIUS = 1.45;

/** The atlas is rasterized on the CPU, where a gradient is several times faster than a runtime shader. */
function drawRadialFade(
  { skia, paints, canvas, fadePaint }: SpriteTools,
  { radius, coreFraction, decayRate }: RadialFade,
  color: string,
  opacity: number,
): void {
  const [red, green, blue, alpha] = paints.getColor(color);
  const fractions = Array.from({ length: FADE_STOP_COUNT }, (_, stopIndex) =>
    interpolateLinear(coreFraction, 1, stopIndex / (FADE_STOP_COUNT - 1)),
  );
  const colors = fractions.map((fraction) => {
    const profile =
      (1 - computeSmoothStep(coreFraction, 1, fraction)) * Math.exp(decayRate * (coreFraction - fraction));
    return Float32Array.of(red, green, blue, alpha * opacity * profile);
  });
  const shader = skia.Skia.Shader.MakeRadialGradient(
    { x: 0, y: 0 },
    radius,
    colors,
    fractions,
    skia.TileMode.Clamp,
  );
  fadePaint.setShader(shader);
  canvas.drawCircle(0, 0, radius, fadePaint);
  shader.dispose();
}

function drawStarSprite(
  tools: SpriteTools,
  { glowOpacity, highlight }: StarStyle,
  shape: StarShape,
  tier: (typeof STAR_TIERS)[number],
  color: string,
): void {
  const { skia, paints, canvas } = tools;
  const glow = glowOpacity * tier.glow;
  if (glow > 0) drawRadialFade(tools, STAR_GLOW, color, glow);

  if (shape === 'disc') {
    canvas.drawCircle(0, 0, DISC_SHAPE_RADIUS, paints.getFillPaint(color, tier.opacity));
    return;
  }
  if (shape === 'dot' || !tier.hasShape) {
    drawRadialFade(tools, SOFT_DISC, color, tier.opacity);
  } else {
    const path = requireSkiaObject(skia.Skia.Path.MakeFromSVGString(SHAPE_PATHS[shape]), `the ${shape} path`);
    canvas.drawPath(path, paints.getFillPaint(color, tier.opacity));
    path.dispose();
  }
  if (highlight) drawRadialFade(tools, HIGHLIGHT, highlight, tier.opacity);
}

/** Draws the sprites of one style and star shape into a raster image, which any thread and GPU context can use. */
export function createSpriteAtlas(
  skia: SkiaModule,
  paints: Paints,
  style: SkyStyle,
  shape: StarShape,
): SpriteAtlas {
  const { Skia } = skia;
  const columnCount = Math.max(style.stars.colors.length, GLOW_AXIS_RATIOS.length);
  const surface = requireSkiaObject(
    Skia.Surface.Make(columnCount * CELL_SIZE_PX, (STAR_TIERS.length + 1) * CELL_SIZE_PX),
    'the sprite atlas',
  );
  const canvas = surface.getCanvas();
  const tools = { skia, paints, canvas, fadePaint: Skia.Paint() };
  canvas.clear(paints.getColor('transparent'));

  function drawCell(row: number, column: number, cellRadius: number, drawSprite: () => void): SkRect {
    const scale = CELL_SIZE_PX / 2 / cellRadius;
    canvas.save();
    canvas.translate((column + 0.5) * CELL_SIZE_PX, (row + 0.5) * CELL_SIZE_PX);
    canvas.scale(scale, scale);
    drawSprite();
    canvas.restore();
    return Skia.XYWHRect(column * CELL_SIZE_PX, row * CELL_SIZE_PX, CELL_SIZE_PX, CELL_SIZE_PX);
  }

  const starCells = STAR_TIERS.map((tier, row) =>
    style.stars.colors.map((color, column) =>
      drawCell(row, column, STAR_CELL_RADII, () => drawStarSprite(tools, style.stars, shape, tier, color)),
    ),
  );
  const deepSkyGlowCells = GLOW_AXIS_RATIOS.map((axisRatio, column) =>
    drawCell(STAR_TIERS.length, column, GLOW_CELL_RADII, () => {
      canvas.scale(1, axisRatio);
      drawRadialFade(tools, DEEP_SKY_GLOW, style.deepSkyGlow, style.glowStrength);
    }),
  );
  const image = surface.makeImageSnapshot();
  tools.fadePaint.dispose();
  surface.dispose();
  return { image, starCells, deepSkyGlowCells };
}
