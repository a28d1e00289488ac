import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import type { LightPollutionGrid } from '@/core/places/lightPollutionGrid';

import { convertSkyBrightnessToBortle } from './skyGlow';

export interface GridAccuracy {
  readonly cellCount: number;
  readonly exactClassFraction: number;
  readonly withinOneClassFraction: number;
  /** The grid's class minus the measured class. Negative if the grid is too dark. */
  readonly meanClassError: number;
}

/** Cells with fewer meter readings are too noisy to compare with. */
const MIN_READING_COUNT = 3;

const measuredCellSchema = z.object({
  latitude_deg: z.number().min(-90).max(90),
  longitude_deg: z.number().min(-180).max(180),
  sqm_mag_arcsec2: z.number(),
  reading_count: z.number(),
});

/** Compares `grid` with the rows of `csvText` that have at least 3 readings. Throws if a row is malformed. */
export function measureGridAccuracy(grid: LightPollutionGrid, csvText: string): GridAccuracy {
  const classErrors = parse(csvText, { columns: true, cast: true, bom: true, skipEmptyLines: true })
    .map((row) => measuredCellSchema.parse(row))
    .filter((cell) => cell.reading_count >= MIN_READING_COUNT)
    .map(
      (cell) =>
        grid.getBortleClass({ latitudeDeg: cell.latitude_deg, longitudeDeg: cell.longitude_deg }) -
        convertSkyBrightnessToBortle(cell.sqm_mag_arcsec2),
    );
  const cellCount = classErrors.length;
  if (cellCount === 0) throw new Error(`csvText has no row with reading_count >= ${MIN_READING_COUNT}`);
  return {
    cellCount,
    exactClassFraction: classErrors.filter((error) => error === 0).length / cellCount,
    withinOneClassFraction: classErrors.filter((error) => Math.abs(error) <= 1).length / cellCount,
    meanClassError: classErrors.reduce((sum, error) => sum + error) / cellCount,
  };
}
