import { createCenteredRectangle } from '@/core/labels/geometry';
import { DEGREES_PER_RADIAN } from '@/core/math/angles';
import { computeSmoothStep, interpolateLinear } from '@/core/math/scalars';
import type { DeepSkySymbol } from '@/core/sky/scene/types';

import type { SpriteTransform } from '../../spriteTransforms';
import { CELL_SIZE_PX, GLOW_AXIS_RATIOS, GLOW_CELL_RADII } from '../spriteAtlas';
import type { LayerContext } from './layerContext';
import { drawSprites } from './sprites';

/** The eye resolves a wider cluster, such as the Hyades, into stars without a glow. */
const MAX_GLOWING_CLUSTER_DEG = 2;
const MAX_GALAXY_AXIS_RATIO = 0.7;
const DIAMOND_CORNERS = [
  { x: 0, y: -1.2 },
  { x: 1.2, y: 0 },
  { x: 0, y: 1.2 },
  { x: -1.2, y: 0 },
  { x: 0, y: -1.2 },
];
/** A large glyph would dominate the object that it marks, so it fades over this range of radii. */
const LARGE_GLYPH_FADE = { startRadius: 10, endRadius: 45, opacity: 0.4 };

function getAxisRatio({ object }: DeepSkySymbol): number {
  return object.minorAxisDeg / object.majorAxisDeg;
}

function findGlowCellIndex(symbol: DeepSkySymbol): number {
  const errors = GLOW_AXIS_RATIOS.map((ratio) => Math.abs(ratio - getAxisRatio(symbol)));
  return errors.indexOf(Math.min(...errors));
}

function createGlowTransform({ x, y, semiMajorAxis, angleRad }: DeepSkySymbol): SpriteTransform {
  const halfCellPx = CELL_SIZE_PX / 2;
  const scale = (semiMajorAxis * GLOW_CELL_RADII) / halfCellPx;
  const scos = scale * Math.cos(angleRad);
  const ssin = scale * Math.sin(angleRad);
  return { scos, ssin, tx: x - halfCellPx * (scos - ssin), ty: y - halfCellPx * (scos + ssin) };
}

function drawGlyph({ canvas, style, resources }: LayerContext, symbol: DeepSkySymbol): void {
  const { x, y, radius } = symbol;
  const { startRadius, endRadius, opacity } = LARGE_GLYPH_FADE;
  const opacityFactor = interpolateLinear(1, opacity, computeSmoothStep(startRadius, endRadius, radius));
  const { getStrokePaint, getDottedPaint } = resources.paints;
  const paint = (symbol.object.type === 'openCluster' ? getDottedPaint : getStrokePaint)(
    style.deepSkyGlyph,
    opacityFactor,
  );

  switch (symbol.object.type) {
    case 'openCluster':
      canvas.drawCircle(x, y, radius, paint);
      break;
    case 'globularCluster':
      canvas.drawCircle(x, y, radius, paint);
      canvas.drawLine(x - radius, y, x + radius, y, paint);
      canvas.drawLine(x, y - radius, x, y + radius, paint);
      break;
    case 'nebula':
      canvas.drawPoints(
        resources.skia.PointMode.Polygon,
        DIAMOND_CORNERS.map((corner) => ({ x: x + corner.x * radius, y: y + corner.y * radius })),
        paint,
      );
      break;
    case 'galaxy':
      canvas.save();
      canvas.rotate(symbol.angleRad * DEGREES_PER_RADIAN, x, y);
      canvas.drawOval(
        createCenteredRectangle(
          symbol,
          radius,
          radius * Math.min(getAxisRatio(symbol), MAX_GALAXY_AXIS_RATIO),
        ),
        paint,
      );
      canvas.restore();
      break;
  }
}

export function drawDeepSkyObjects(context: LayerContext): void {
  const symbols = context.scene.deepSkySymbols;
  const { deepSkyGlowCells } = context.styleResources.atlas;
  const glowingSymbols = symbols.filter(
    ({ object }) => object.type !== 'openCluster' || object.majorAxisDeg <= MAX_GLOWING_CLUSTER_DEG,
  );
  drawSprites(
    context,
    glowingSymbols.map((symbol) => deepSkyGlowCells[findGlowCellIndex(symbol)]),
    glowingSymbols.map(createGlowTransform),
  );
  for (const symbol of symbols) drawGlyph(context, symbol);
}
