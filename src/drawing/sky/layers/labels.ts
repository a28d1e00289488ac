import type { LayerContext } from './layerContext';

const DIMMED_CONSTELLATION_OPACITY = 0.7;

export function drawLabels({ canvas, scene, style, resources, pixelRatio }: LayerContext): void {
  const { paints, textCache } = resources;
  for (const { text, role, bounds, opacity: labelOpacity } of scene.labels) {
    const isDimmed = role === 'constellation' && scene.hasHighlightedFigure;
    const opacity = isDimmed ? labelOpacity * DIMMED_CONSTELLATION_OPACITY : labelOpacity;
    const { blob, baseline } = textCache.getShapedText(text, style.labelFonts[role]);
    // Skia rounds each glyph to a pixel. From a whole-pixel origin, the spacing is the same in every frame.
    const x = Math.round(bounds.x * pixelRatio) / pixelRatio;
    const y = Math.round((bounds.y + baseline) * pixelRatio) / pixelRatio;
    // The outline shows through translucent glyphs, so it fades faster than they do.
    const outlineOpacity = opacity ** 3;
    canvas.drawTextBlob(blob, x, y, paints.getStrokePaint(style.labelOutline, outlineOpacity));
    canvas.drawTextBlob(blob, x, y, paints.getFillPaint(style.labelColors[role], opacity));
  }
}
