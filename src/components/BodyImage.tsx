import { PixelRatio } from 'react-native';

import { type BodyGlyph, renderBodyGlyph } from '@/drawing/sky/bodyGlyph';
import { useNightMode } from '@/hooks/usePalette';

import { RenderedImage } from './RenderedImage';

interface Props {
  glyph: BodyGlyph;
  size: number;
}

/** A picture of the Sun, a planet, or the Moon in a phase. */
export function BodyImage({ glyph, size }: Props) {
  const options = { size, pixelRatio: PixelRatio.get(), isNightMode: useNightMode() };
  return (
    <RenderedImage
      cacheKey={JSON.stringify([glyph, options])}
      renderDataUri={(resources) => renderBodyGlyph(resources, glyph, options)}
      style={{ width: size, height: size }}
    />
  );
}
