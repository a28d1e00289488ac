import { clampValue, computePercentile } from '@/core/math/scalars';
import { limitLongEdge, type PhotoPixels, type PhotoPoint, type PhotoSize } from '@/core/photos/photoSize';

/** The cells of a grid over the photo that show ground, trees or buildings. */
export interface ForegroundMask {
  readonly columnCount: number;
  /** For each row from the top, its foreground as spans of [first column, last column]. Never empty. */
  readonly rowSpans: readonly (readonly (readonly [number, number])[])[];
}

/** For each cell in row-major order, the indices of the cells that share an edge with it. */
type Adjacency = readonly (readonly number[])[];

const CELLS_PER_LONG_EDGE = 64;
const SAMPLES_PER_CELL_EDGE = 4;
/** Added to a brightness (0 to 255) before its logarithm, so that noise near black is not a large ratio. */
const BRIGHTNESS_OFFSET = 8;
/** A cell is on a skyline above this contrast: a multiple of the median at the stars plus a margin, with a cap. */
const SKYLINE_CONTRAST = { factor: 2, margin: 0.08, maximum: 0.45 };
/** A region with fewer cells on the photo's border is a cloud, the Moon or a part of the Milky Way. */
const MIN_BORDER_CELL_COUNT = 6;
const INTERIOR_NEIGHBOR_COUNT = 4;

function findCell({ xPx, yPx }: PhotoPoint, photoSize: PhotoSize, columnCount: number, rowCount: number) {
  return {
    column: clampValue(Math.floor((xPx * columnCount) / photoSize.widthPx), 0, columnCount - 1),
    row: clampValue(Math.floor((yPx * rowCount) / photoSize.heightPx), 0, rowCount - 1),
  };
}

function buildAdjacency(columnCount: number, rowCount: number): Adjacency {
  return Array.from({ length: columnCount * rowCount }, (_, cell) => {
    const neighbors: number[] = [];
    if (cell % columnCount > 0) neighbors.push(cell - 1);
    if (cell % columnCount < columnCount - 1) neighbors.push(cell + 1);
    if (cell >= columnCount) neighbors.push(cell - columnCount);
    if (cell < columnCount * (rowCount - 1)) neighbors.push(cell + columnCount);
    return neighbors;
  });
}

/** Returns the pixel positions at which each of `cellCount` cells along one axis is sampled. */
function listSamplePositionsPx(lengthPx: number, cellCount: number): number[][] {
  return Array.from({ length: cellCount }, (_, cell) =>
    Array.from({ length: SAMPLES_PER_CELL_EDGE }, (__, sample) =>
      Math.floor(((cell + (sample + 0.5) / SAMPLES_PER_CELL_EDGE) * lengthPx) / cellCount),
    ),
  );
}

/** Returns the logarithm of a cell's brightness. Its samples are capped at their mean, which suppresses stars. */
function measureLogBrightness({ rgba, widthPx }: PhotoPixels, xsPx: number[], ysPx: number[]): number {
  const samples: number[] = [];
  let sum = 0;
  for (const yPx of ysPx) {
    for (const xPx of xsPx) {
      const offset = 4 * (yPx * widthPx + xPx);
      const sample = (rgba[offset] + rgba[offset + 1] + rgba[offset + 2]) / 3;
      samples.push(sample);
      sum += sample;
    }
  }
  const mean = sum / samples.length;
  let cappedSum = 0;
  for (const sample of samples) cappedSum += sample < mean ? sample : mean;
  return Math.log(BRIGHTNESS_OFFSET + cappedSum / samples.length);
}

/** Returns, for each cell, the range of `values` over it and its neighbours. */
function computeContrasts(values: readonly number[], adjacency: Adjacency): number[] {
  return values.map((value, cell) => {
    let minimum = value;
    let maximum = value;
    for (const neighbor of adjacency[cell]) {
      minimum = Math.min(minimum, values[neighbor]);
      maximum = Math.max(maximum, values[neighbor]);
    }
    return maximum - minimum;
  });
}

/** Flood fill: returns `seedCells` and every cell that permitted steps reach from them. */
function growRegion(
  adjacency: Adjacency,
  seedCells: readonly number[],
  canStep: (fromCell: number, toCell: number) => boolean,
): Set<number> {
  const region = new Set(seedCells);
  // `forEach` also visits the cells that are added during it.
  region.forEach((cell) => {
    for (const neighbor of adjacency[cell]) if (canStep(cell, neighbor)) region.add(neighbor);
  });
  return region;
}

function findSkyCells(adjacency: Adjacency, contrasts: number[], starCells: number[]): Set<number> {
  const { factor, margin, maximum } = SKYLINE_CONTRAST;
  const starContrasts = starCells.map((cell) => contrasts[cell]);
  const maxContrast = Math.min(factor * computePercentile(starContrasts, 50) + margin, maximum);
  const skyCells = growRegion(adjacency, starCells, (cell) => contrasts[cell] <= maxContrast);
  // A star in a gap between branches keeps its label.
  for (const cell of starCells.flatMap((starCell) => adjacency[starCell])) skyCells.add(cell);
  return skyCells;
}

function findForegroundCells(adjacency: Adjacency, skyCells: Set<number>): Set<number> {
  const borderCells = [...adjacency.keys()].filter(
    (cell) => adjacency[cell].length < INTERIOR_NEIGHBOR_COUNT,
  );
  const regions: Set<number>[] = [];
  for (const cell of borderCells) {
    if (skyCells.has(cell) || regions.some((region) => region.has(cell))) continue;
    regions.push(growRegion(adjacency, [cell], (_, neighbor) => !skyCells.has(neighbor)));
  }
  return new Set(
    regions
      .filter((region) => borderCells.filter((cell) => region.has(cell)).length >= MIN_BORDER_CELL_COUNT)
      .flatMap((region) => [...region]),
  );
}

function listRowSpans(cells: Set<number>, row: number, columnCount: number): [number, number][] {
  const spans: [number, number][] = [];
  for (let column = 0; column < columnCount; column++) {
    if (!cells.has(row * columnCount + column)) continue;
    const lastSpan = spans[spans.length - 1];
    if (lastSpan?.[1] === column - 1) lastSpan[1] = column;
    else spans.push([column, column]);
  }
  return spans;
}

/**
 * Grows the sky from `matchedStars`, which must not be empty, until it meets a sharp change in brightness.
 * The remaining regions that extend along the photo's border are the foreground.
 */
export function detectForeground(pixels: PhotoPixels, matchedStars: readonly PhotoPoint[]): ForegroundMask {
  const { widthPx: columnCount, heightPx: rowCount } = limitLongEdge(pixels, CELLS_PER_LONG_EDGE);
  const adjacency = buildAdjacency(columnCount, rowCount);
  const columnPositionsPx = listSamplePositionsPx(pixels.widthPx, columnCount);
  const logBrightnesses = listSamplePositionsPx(pixels.heightPx, rowCount).flatMap((ysPx) =>
    columnPositionsPx.map((xsPx) => measureLogBrightness(pixels, xsPx, ysPx)),
  );
  const starCells = matchedStars
    .map((star) => findCell(star, pixels, columnCount, rowCount))
    .map(({ column, row }) => row * columnCount + column);

  const skyCells = findSkyCells(adjacency, computeContrasts(logBrightnesses, adjacency), starCells);
  const foregroundCells = findForegroundCells(adjacency, skyCells);
  const rowSpans = Array.from({ length: rowCount }, (_, row) =>
    listRowSpans(foregroundCells, row, columnCount),
  );
  return { columnCount, rowSpans };
}

/** `point` is in a photo of `photoSize`. The mask's edges extend outward. */
export function isInForeground(
  { columnCount, rowSpans }: ForegroundMask,
  point: PhotoPoint,
  photoSize: PhotoSize,
): boolean {
  const { column, row } = findCell(point, photoSize, columnCount, rowSpans.length);
  return rowSpans[row].some(([firstColumn, lastColumn]) => column >= firstColumn && column <= lastColumn);
}
