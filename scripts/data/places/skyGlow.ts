import type { Observer } from '@/core/astronomy/coordinates';
import { RADIANS_PER_DEGREE } from '@/core/math/angles';
import { KM_PER_DEGREE } from '@/core/places/geodesy';
import { CELLS_PER_DEGREE, GRID_COLUMN_COUNT, GRID_ROW_COUNT } from '@/core/places/lightPollutionGrid';

export interface LightSource extends Observer {
  readonly intensity: number;
  /** The square of the radius within which the glow is nearly constant. */
  readonly coreRadiusSquaredKm2: number;
}

const CUTOFF_DISTANCE_KM = 200;
const EXTINCTION_DISTANCE_KM = 50;
const CELL_HEIGHT_KM = KM_PER_DEGREE / CELLS_PER_DEGREE;

const NATURAL_SKY_BRIGHTNESS = 21.7;
const POPULATION_GLOW_WEIGHT = 0.0024;
const RASTER_GLOW_WEIGHT = 5;
/** Limits the raster term far from settlements, where its lights are wildfires and gas flares. */
const MAX_RASTER_TERM_PER_POPULATION_GLOW = 0.1;

/** The lower bounds of classes 1 to 8, in mag/arcsec². */
const BORTLE_LOWER_BOUNDS = [21.68, 21.6, 21.3, 20.4, 19.25, 18.5, 18.0, 17.5];

/** Returns (d² + c)^-1.25 · exp(-d / 50). Two square roots are several times faster than the power. */
function computeKernel(distanceSquaredKm2: number, coreRadiusSquaredKm2: number): number {
  const base = distanceSquaredKm2 + coreRadiusSquaredKm2;
  return (
    Math.exp(-Math.sqrt(distanceSquaredKm2) / EXTINCTION_DISTANCE_KM) / (base * Math.sqrt(Math.sqrt(base)))
  );
}

function addSourceGlow(glow: Float32Array, source: LightSource): void {
  // An imported constant is read through a getter, which is slow in the inner loop.
  const columnCount = GRID_COLUMN_COUNT;
  const sourceRow = (source.latitudeDeg + 90) * CELLS_PER_DEGREE - 0.5;
  const sourceColumn = (source.longitudeDeg + 180) * CELLS_PER_DEGREE - 0.5;
  const cellWidthKm = CELL_HEIGHT_KM * Math.cos(source.latitudeDeg * RADIANS_PER_DEGREE);
  const firstRow = Math.max(0, Math.ceil(sourceRow - CUTOFF_DISTANCE_KM / CELL_HEIGHT_KM));
  const lastRow = Math.min(GRID_ROW_COUNT - 1, Math.floor(sourceRow + CUTOFF_DISTANCE_KM / CELL_HEIGHT_KM));

  for (let row = firstRow; row <= lastRow; row++) {
    const northKm = (row - sourceRow) * CELL_HEIGHT_KM;
    const halfChordKm = Math.sqrt(CUTOFF_DISTANCE_KM ** 2 - northKm ** 2);
    const halfChordCells = Math.min(columnCount / 2, halfChordKm / cellWidthKm);
    for (
      let column = Math.ceil(sourceColumn - halfChordCells);
      column < sourceColumn + halfChordCells;
      column++
    ) {
      const eastKm = (column - sourceColumn) * cellWidthKm;
      const cellIndex = row * columnCount + ((column + columnCount) % columnCount);
      glow[cellIndex] +=
        source.intensity * computeKernel(northKm * northKm + eastKm * eastKm, source.coreRadiusSquaredKm2);
    }
  }
}

/** Returns the summed glow of `sources` at the centre of each grid cell, in row-major order. */
export function computeGlowGrid(sources: readonly LightSource[]): Float32Array {
  const glow = new Float32Array(GRID_ROW_COUNT * GRID_COLUMN_COUNT);
  for (const source of sources) addSourceGlow(glow, source);
  return glow;
}

/** Returns the zenith sky brightness in mag/arcsec². Higher values are darker. */
export function computeSkyBrightness(populationGlow: number, rasterGlow: number): number {
  const rasterTerm = Math.min(
    RASTER_GLOW_WEIGHT * rasterGlow,
    MAX_RASTER_TERM_PER_POPULATION_GLOW * populationGlow,
  );
  return NATURAL_SKY_BRIGHTNESS - 2.5 * Math.log10(1 + POPULATION_GLOW_WEIGHT * populationGlow + rasterTerm);
}

/** Returns the class, from 1 to 9, of a `skyBrightness` in mag/arcsec². */
export function convertSkyBrightnessToBortle(skyBrightness: number): number {
  const boundIndex = BORTLE_LOWER_BOUNDS.findIndex((lowerBound) => skyBrightness >= lowerBound);
  return (boundIndex === -1 ? BORTLE_LOWER_BOUNDS.length : boundIndex) + 1;
}
