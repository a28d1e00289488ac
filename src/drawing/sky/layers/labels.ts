import type { LayerContext } from './layerContext';

export function drawLabels({ canvas, scene, style, resources, pixelRatio }: LayerContext): void {
  const { paints, textCache } = resources;
  for (const { text, role, bounds, isBelowHorizon, opacity } of scene.labels) {
    const color = isBelowHorizon ? style.ground.labelColor : style.labelColors[role];
    const { blob, baseline } = textCache.getShapedText(text, style.labelFonts[role]);
    // Skia rounds each glyph to a pixel. From a whole-pixel origin, the spacing is the same in every frame.
    const x = Math.round(bounds.x * pixelRatio) / pixelRatio;
    const y = Math.round((bounds.y + baseline) * pixelRatio) / pixelRatio;
    // The outline shows through translucent glyphs, so it fades faster than they do.
    const outlineOpacity = opacity ** 3;
    canvas.drawTextBlob(blob, x, y, paints.getStrokePaint(style.labelOutline, outlineOpacity));
    canvas.drawTextBlob(blob, x, y, paints.getFillPaint(color, opacity));
  }
}
