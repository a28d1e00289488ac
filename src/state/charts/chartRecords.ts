import { z } from 'zod';

import type { Chart } from '@/core/charts/chart';
import { getFileChartId } from '@/core/charts/photoCopies';
import { coverageGridSchema, photoCameraSchema } from '@/core/solver/solutionSchema';
import { SOLVE_FAILURE_CAUSES } from '@/core/solver/solveResult';
import { yieldToEventLoop } from '@/services/scheduling';
import type { Services } from '@/services/services';

import type { Persistence, RecordDefinition } from '../persistence';

export interface StoredCharts {
  /** Newest first. */
  readonly charts: readonly Chart[];
  /** The charts whose record is corrupt, has a newer format, or is absent although a file exists. */
  readonly unreadableChartIds: readonly string[];
}

const KEY_PREFIX = 'chart/';
const READ_BATCH_SIZE = 25;

const chartSchema: z.ZodType<Chart> = z.object({
  id: z.uuid(),
  createdAtMs: z.number(),
  photo: z.object({
    size: z.object({ widthPx: z.int().positive(), heightPx: z.int().positive() }),
    captureTime: z.object({ localTimeMs: z.number(), utcOffsetMs: z.number().nullable() }).nullable(),
    focalLength35mm: z.number().nullable(),
  }),
  outcome: z.discriminatedUnion('status', [
    z.object({ status: z.literal('pending') }),
    z.object({ status: z.literal('failed'), cause: z.enum(SOLVE_FAILURE_CAUSES) }),
    z.object({
      status: z.literal('solved'),
      title: z.string(),
      matchedStarCount: z.int().positive(),
      camera: photoCameraSchema,
      coverage: coverageGridSchema,
      foreground: z.object({
        columnCount: z.int().positive(),
        rowSpans: z.array(z.array(z.tuple([z.number(), z.number()]))).min(1),
      }),
    }),
  ]),
});

export function getChartRecord(chartId: string): RecordDefinition<Chart> {
  return { key: KEY_PREFIX + chartId, formatVersion: 1, schema: chartSchema };
}

export function sortNewestFirst(charts: readonly Chart[]): Chart[] {
  return [...charts].sort((a, b) => b.createdAtMs - a.createdAtMs);
}

/** Returns each ID that has a record or a file. A failed write or a partial restore leaves files without a record. */
export async function listStoredChartIds({ photoFiles, storage }: Services): Promise<string[]> {
  const [keys, fileNames] = await Promise.all([storage.getAllKeys(), photoFiles.listFileNames()]);
  const recordIds = keys
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
  return [...new Set([...recordIds, ...fileNames.map(getFileChartId)])];
}

export async function readCharts(
  persistence: Persistence,
  chartIds: readonly string[],
): Promise<StoredCharts> {
  const records: (Chart | null)[] = [];
  while (records.length < chartIds.length) {
    if (records.length > 0) await yieldToEventLoop();
    const batch = chartIds.slice(records.length, records.length + READ_BATCH_SIZE);
    records.push(...(await Promise.all(batch.map((id) => persistence.readRecord(getChartRecord(id))))));
  }
  return {
    charts: sortNewestFirst(records.filter((record) => record !== null)),
    unreadableChartIds: chartIds.filter((_, index) => records[index] === null),
  };
}
