import { getStarIndex, type StarTable } from '@/core/catalog/catalog';
import { clampValue } from '@/core/math/scalars';

import { isInsideViewport, type Viewport } from '../projection';
import { createCapTest, partitionStars } from './culling';
import { type FrameContext, projectJ2000ToScreen } from './frameContext';
import type { SceneStar } from './types';

/** A star with its J2000 unit vector. Each frame overwrites the circle, so that it allocates nothing per star. */
interface StarRecord extends SceneStar {
  readonly directionX: number;
  readonly directionY: number;
  readonly directionZ: number;
  /** At the default zoom. */
  readonly baseRadius: number;
  x: number;
  y: number;
  radius: number;
}

interface ProjectedStars {
  readonly stars: readonly SceneStar[];
  /** Those of `stars` that are among the frame's pinned objects. */
  readonly pinnedStars: readonly SceneStar[];
  /** Returns the stars within the limit down to `maxMagnitude`, brightest first, without visiting the fainter ones. */
  listBrightStars(maxMagnitude: number): SceneStar[];
}

const STAR_RADIUS = { atMagnitudeZero: 4.1, ratioPerMagnitude: 0.75, minimum: 0.6, maximum: 4.8 };
const MIN_PINNED_RADIUS = 1.5;

/** Over this many magnitudes before the limit, a star shrinks to `RADIUS_FACTOR_AT_LIMIT` of its radius. */
const FADE_MAGNITUDE_RANGE = 0.4;
const RADIUS_FACTOR_AT_LIMIT = 0.75;

/** A bright star this many points outside the viewport can still reach into it. */
const CULL_MARGIN = 6;

/** Returns the radius in points at the default zoom. */
export function computeStarRadius(magnitude: number): number {
  const { atMagnitudeZero, ratioPerMagnitude, minimum, maximum } = STAR_RADIUS;
  return clampValue(atMagnitudeZero * ratioPerMagnitude ** magnitude, minimum, maximum);
}

function createStarRecord({ hipIds, magnitudes, unitVectors }: StarTable, starIndex: number): StarRecord {
  return {
    directionX: unitVectors[3 * starIndex],
    directionY: unitVectors[3 * starIndex + 1],
    directionZ: unitVectors[3 * starIndex + 2],
    magnitude: magnitudes[starIndex],
    hipId: hipIds[starIndex],
    starIndex,
    baseRadius: computeStarRadius(magnitudes[starIndex]),
    x: 0,
    y: 0,
    radius: 0,
  };
}

/**
 * Updates the stars of `cells` down to `maxMagnitude`, and replaces `drawnStars` with those in view. It is the hottest
 * loop of a frame, so it calls no function and avoids `for…of`, whose implicit `try` disables Hermes' optimizer.
 */
function projectCells(
  context: FrameContext,
  cells: readonly StarRecord[][],
  maxMagnitude: number,
  drawnStars: SceneStar[],
): void {
  const { symbolScale, j2000ToCamera } = context;
  const { scale, viewport } = context.projection;
  const { x: rightX, y: rightY, z: rightZ } = j2000ToCamera[0];
  const { x: upX, y: upY, z: upZ } = j2000ToCamera[1];
  const { x: backX, y: backY, z: backZ } = j2000ToCamera[2];
  const centerX = viewport.width / 2;
  const centerY = viewport.height / 2;
  const minCoordinate = -CULL_MARGIN;
  const maxX = viewport.width + CULL_MARGIN;
  const maxY = viewport.height + CULL_MARGIN;
  const fadeStartMagnitude = context.request.limitMagnitude - FADE_MAGNITUDE_RANGE;
  const fadeSlope = (symbolScale * (1 - RADIUS_FACTOR_AT_LIMIT)) / FADE_MAGNITUDE_RANGE;
  const fadeIntercept = symbolScale + fadeSlope * fadeStartMagnitude;

  let drawnCount = 0;
  for (let cellIndex = 0; cellIndex < cells.length; cellIndex++) {
    const cell = cells[cellIndex];
    for (let index = 0, count = cell.length; index < count; index++) {
      const star = cell[index];
      const { directionX, directionY, directionZ, magnitude } = star;
      if (magnitude > maxMagnitude) break;
      const factor = scale / (1 - (backX * directionX + backY * directionY + backZ * directionZ));
      const x = centerX + (rightX * directionX + rightY * directionY + rightZ * directionZ) * factor;
      star.x = x;
      if (x < minCoordinate || x > maxX) continue;
      const y = centerY - (upX * directionX + upY * directionY + upZ * directionZ) * factor;
      star.y = y;
      if (y < minCoordinate || y > maxY) continue;

      star.radius =
        star.baseRadius *
        (magnitude > fadeStartMagnitude ? fadeIntercept - fadeSlope * magnitude : symbolScale);
      drawnStars[drawnCount++] = star;
    }
  }
  drawnStars.length = drawnCount;
}

/** Updates the circle of `star`, enlarged if it is faint. Returns false if it is out of view. */
function projectPinnedStar(context: FrameContext, star: StarRecord): boolean {
  const point = projectJ2000ToScreen(context, { x: star.directionX, y: star.directionY, z: star.directionZ });
  star.x = point.x;
  star.y = point.y;
  star.radius = Math.max(star.baseRadius, MIN_PINNED_RADIUS) * context.symbolScale;
  return isInsideViewport(point, context.projection.viewport, CULL_MARGIN);
}

/** Call it after `projectCells`, with a `maxMagnitude` that is no fainter. */
function selectStarsInView(
  cells: readonly StarRecord[][],
  maxMagnitude: number,
  viewport: Viewport,
): SceneStar[] {
  const stars: SceneStar[] = [];
  for (const cell of cells) {
    for (const star of cell) {
      if (star.magnitude > maxMagnitude) break;
      if (isInsideViewport(star, viewport)) stars.push(star);
    }
  }
  return stars.sort((a, b) => a.starIndex - b.starIndex);
}

/** Returns a function that projects the stars of a frame. Each call overwrites the previous result. */
export function createStarProjector(stars: StarTable): (context: FrameContext) => ProjectedStars {
  // Records are created cell by cell, so that those which a frame visits are adjacent in memory.
  const cells = partitionStars(stars).map(({ cap, starIndices }) => ({
    cap,
    records: starIndices.map((starIndex) => createStarRecord(stars, starIndex)),
  }));
  const records = new Array<StarRecord>(stars.count);
  for (const record of cells.flatMap((cell) => cell.records)) records[record.starIndex] = record;
  const drawnStars: SceneStar[] = [];

  return (context) => {
    // The catalog stores 32-bit magnitudes.
    const limitMagnitude = Math.fround(context.request.limitMagnitude);
    const isInView = createCapTest(context, CULL_MARGIN);
    const cellsInView = cells.filter((cell) => isInView(cell.cap)).map((cell) => cell.records);
    projectCells(context, cellsInView, limitMagnitude, drawnStars);
    const pinnedStars = context.pinnedObjects
      .flatMap(({ kind, id }) => (kind === 'star' ? records[getStarIndex(context.catalog, id)] : []))
      .filter((star) => projectPinnedStar(context, star));
    drawnStars.push(...pinnedStars.filter(({ magnitude }) => magnitude > limitMagnitude));

    return {
      stars: drawnStars,
      pinnedStars,
      listBrightStars: (maxMagnitude) =>
        selectStarsInView(cellsInView, Math.min(maxMagnitude, limitMagnitude), context.projection.viewport),
    };
  };
}
