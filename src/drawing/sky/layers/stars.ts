import type { SkRect } from '@shopify/react-native-skia';

import type { StarTable } from '@/core/catalog/catalog';
import { clampValue } from '@/core/math/scalars';

import type { StyleResources } from '../resources';
import { CELL_SIZE_PX, STAR_CELL_RADII, STAR_TIERS } from '../spriteAtlas';
import type { LayerContext } from './layerContext';
import { drawSprites } from './sprites';

/** The B−V range that a style's star colours span, and the value for a star without one, which is white. */
const COLOR_INDEX = { minimum: -0.3, maximum: 1.7, fallback: 0.3 };

function assignStarCells(
  { count, magnitudes, colorIndices }: StarTable,
  { atlas, cellsByStarIndex }: StyleResources,
): void {
  const { minimum, maximum, fallback } = COLOR_INDEX;
  let tierIndex = 0;
  for (let starIndex = 0; starIndex < count; starIndex++) {
    while (magnitudes[starIndex] > STAR_TIERS[tierIndex].maxMagnitude) tierIndex++;
    const cells = atlas.starCells[tierIndex];
    const colorIndex = Number.isNaN(colorIndices[starIndex]) ? fallback : colorIndices[starIndex];
    const column = Math.floor(((colorIndex - minimum) / (maximum - minimum)) * cells.length);
    cellsByStarIndex.push(cells[clampValue(column, 0, cells.length - 1)]);
  }
}

export function drawStars(context: LayerContext): void {
  const { scene, resources, styleResources } = context;
  const { stars } = scene;
  const count = stars.length;
  const { cellsByStarIndex } = styleResources;
  const { starTransforms } = resources;
  if (cellsByStarIndex.length === 0) assignStarCells(scene.catalog.stars, styleResources);
  while (starTransforms.length < count) starTransforms.push({ scos: 0, ssin: 0, tx: 0, ty: 0 });

  const cells = new Array<SkRect>(count);
  for (let index = 0; index < count; index++) {
    const { x, y, radius, starIndex } = stars[index];
    const halfSize = radius * STAR_CELL_RADII;
    const transform = starTransforms[index];
    transform.scos = (2 * halfSize) / CELL_SIZE_PX;
    transform.tx = x - halfSize;
    transform.ty = y - halfSize;
    cells[index] = cellsByStarIndex[starIndex];
  }
  drawSprites(context, cells, starTransforms.slice(0, count));
}
