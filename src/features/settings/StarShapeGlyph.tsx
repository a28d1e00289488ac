import { PixelRatio, StyleSheet } from 'react-native';

import { RenderedImage } from '@/components/RenderedImage';
import type { StarShape } from '@/core/sky/appearance';
import { requireSkiaObject } from '@/drawing/skiaModule';
import type { SkyResources } from '@/drawing/sky/resources';
import { usePalette } from '@/hooks/usePalette';

const GLYPH_SIZE = 16;

/** SVG paths in points. They are bolder than the map's stars, to stay legible beside text. */
const GLYPH_PATHS: Record<StarShape, string> = {
  dot: 'M5.5 8a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0Z',
  sparkle: 'M8 0Q9 7 16 8Q9 9 8 16Q7 9 0 8Q7 7 8 0Z',
  cross: 'M7.2 2H8.8V7.2H14V8.8H8.8V14H7.2V8.8H2V7.2H7.2Z',
  disc: 'M3 8a5 5 0 1 0 10 0a5 5 0 1 0-10 0Z',
};

export function StarShapeGlyph({ shape }: { shape: StarShape }) {
  const color = usePalette().highlight;

  function renderGlyph({ skia, paints, offscreenRenderer }: SkyResources): string {
    const path = requireSkiaObject(
      skia.Skia.Path.MakeFromSVGString(GLYPH_PATHS[shape]),
      `the ${shape} glyph`,
    );
    const dataUri = offscreenRenderer.renderDataUri(
      { width: GLYPH_SIZE, height: GLYPH_SIZE, pixelRatio: PixelRatio.get(), format: 'png' },
      (canvas) => canvas.drawPath(path, paints.getFillPaint(color, 1)),
    );
    path.dispose();
    return dataUri;
  }

  return (
    <RenderedImage
      cacheKey={`starShape:${shape}:${color}`}
      renderDataUri={renderGlyph}
      style={styles.glyph}
    />
  );
}

const styles = StyleSheet.create({
  glyph: { width: GLYPH_SIZE, height: GLYPH_SIZE },
});
