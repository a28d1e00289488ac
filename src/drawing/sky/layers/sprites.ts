import type { SkRect } from '@shopify/react-native-skia';

import type { LayerContext } from './layerContext';
import { castToSkiaTransforms, type SpriteTransform } from '../../spriteTransforms';

/** Draws cells of the style's atlas in one call. `cells` and `transforms` must have the same length. */
export function drawSprites(
  { canvas, resources, styleResources }: LayerContext,
  cells: SkRect[],
  transforms: SpriteTransform[],
): void {
  if (cells.length === 0) return;
  const { FilterMode, MipmapMode } = resources.skia;
  canvas.drawAtlas(
    styleResources.atlas.image,
    cells,
    castToSkiaTransforms(transforms),
    resources.spritePaint,
    undefined,
    undefined,
    {
      filter: FilterMode.Linear,
      mipmap: MipmapMode.Linear,
    },
  );
}
