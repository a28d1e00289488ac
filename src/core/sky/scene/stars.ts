import { getStarIndex, getStarVector, type StarTable } from '@/core/catalog/catalog';
import { clampValue } from '@/core/math/scalars';

import { isInsideViewport } from '../projection';
import { createCapTest, partitionStars, type StarCells } from './culling';
import { type FrameContext, projectJ2000ToScreen } from './frameContext';
import type { ScreenCircle, StarField } from './types';

interface StarGeometry {
  /** The radii at the default zoom, by `starIndex`. */
  readonly baseRadii: readonly number[];
  readonly cells: StarCells;
}

const STAR_RADIUS = { atMagnitudeZero: 3.9, ratioPerMagnitude: 0.715, minimum: 0.6, maximum: 4.6 };
const MIN_PINNED_RADIUS = 1.5;

/** Over this many magnitudes before the limit, a star shrinks to `RADIUS_FACTOR_AT_LIMIT` of its radius. */
const FADE_MAGNITUDE_RANGE = 0.4;
const RADIUS_FACTOR_AT_LIMIT = 0.7;

/** The glow of a star this many points outside the viewport can still reach into it. */
const CULL_MARGIN = 14;

/** Returns the radius in points at the default zoom. */
export function computeStarRadius(magnitude: number): number {
  const { atMagnitudeZero, ratioPerMagnitude, minimum, maximum } = STAR_RADIUS;
  return clampValue(atMagnitudeZero * ratioPerMagnitude ** magnitude, minimum, maximum);
}

export function getStarCircle({ xs, ys, radii }: StarField, fieldIndex: number): ScreenCircle {
  return { x: xs[fieldIndex], y: ys[fieldIndex], radius: radii[fieldIndex] };
}

/** Returns the star's index in the arrays of `field`, or -1 if it is not drawn. */
export function findFieldIndex({ starIndices, count }: StarField, starIndex: number): number {
  const fieldIndex = starIndices.indexOf(starIndex);
  return fieldIndex < count ? fieldIndex : -1;
}

function countStarsWithinLimit({ magnitudes, count }: StarTable, limitMagnitude: number): number {
  const storedLimit = Math.fround(limitMagnitude);
  let low = 0;
  let high = count;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (magnitudes[middle] <= storedLimit) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** This loop runs over thousands of stars in every frame, so it inlines the projection and allocates nothing. */
function projectBrightestStars(
  context: FrameContext,
  starCount: number,
  { baseRadii, cells }: StarGeometry,
  field: StarField,
): void {
  const { unitVectors, magnitudes } = context.catalog.stars;
  const { starIndices, xs, ys, radii } = field;
  const { symbolScale, j2000ToCamera } = context;
  const { scale, viewport } = context.projection;
  const { x: rightX, y: rightY, z: rightZ } = j2000ToCamera[0];
  const { x: upX, y: upY, z: upZ } = j2000ToCamera[1];
  const { x: backX, y: backY, z: backZ } = j2000ToCamera[2];
  const centerX = viewport.width / 2;
  const centerY = viewport.height / 2;
  const maxOffsetX = centerX + CULL_MARGIN;
  const maxOffsetY = centerY + CULL_MARGIN;
  const { cellIndices } = cells;
  const isCellInView = cells.caps.map(createCapTest(context, CULL_MARGIN));
  const fadeStartMagnitude = context.request.limitMagnitude - FADE_MAGNITUDE_RANGE;
  const fadePerMagnitude = (1 - RADIUS_FACTOR_AT_LIMIT) / FADE_MAGNITUDE_RANGE;

  let count = 0;
  for (let starIndex = 0; starIndex < starCount; starIndex++) {
    if (!isCellInView[cellIndices[starIndex]]) continue;
    const offset = 3 * starIndex;
    const x = unitVectors[offset];
    const y = unitVectors[offset + 1];
    const z = unitVectors[offset + 2];
    const factor = scale / (1 - (backX * x + backY * y + backZ * z));
    const offsetX = (rightX * x + rightY * y + rightZ * z) * factor;
    if (offsetX > maxOffsetX || offsetX < -maxOffsetX) continue;
    const offsetY = (upX * x + upY * y + upZ * z) * factor;
    if (offsetY > maxOffsetY || offsetY < -maxOffsetY) continue;

    const fade = (magnitudes[starIndex] - fadeStartMagnitude) * fadePerMagnitude;
    starIndices[count] = starIndex;
    xs[count] = centerX + offsetX;
    ys[count] = centerY - offsetY;
    radii[count] = baseRadii[starIndex] * symbolScale * (fade > 0 ? 1 - fade : 1);
    count++;
  }
  field.count = count;
}

function addPinnedStar(context: FrameContext, starIndex: number, baseRadius: number, field: StarField): void {
  const point = projectJ2000ToScreen(context, getStarVector(context.catalog.stars, starIndex));
  if (!isInsideViewport(point, context.projection.viewport, CULL_MARGIN)) return;
  const existingIndex = findFieldIndex(field, starIndex);
  const fieldIndex = existingIndex >= 0 ? existingIndex : field.count++;
  field.starIndices[fieldIndex] = starIndex;
  field.xs[fieldIndex] = point.x;
  field.ys[fieldIndex] = point.y;
  field.radii[fieldIndex] = Math.max(baseRadius, MIN_PINNED_RADIUS) * context.symbolScale;
}

/** Returns a function that projects the stars of a frame. Each call overwrites the previous result. */
export function createStarProjector(stars: StarTable): (context: FrameContext) => StarField {
  const geometry = {
    baseRadii: Array.from(stars.magnitudes, computeStarRadius),
    cells: partitionStars(stars),
  };
  const field: StarField = { count: 0, starIndices: [], xs: [], ys: [], radii: [] };

  return (context) => {
    projectBrightestStars(
      context,
      countStarsWithinLimit(stars, context.request.limitMagnitude),
      geometry,
      field,
    );
    for (const object of context.pinnedObjects) {
      if (object.kind !== 'star') continue;
      const starIndex = getStarIndex(context.catalog, object.id);
      addPinnedStar(context, starIndex, geometry.baseRadii[starIndex], field);
    }
    return field;
  };
}
