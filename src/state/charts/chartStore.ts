import { createStore, type StoreApi } from 'zustand';

import type { Chart } from '@/core/charts/chart';
import { memoizeLoad } from '@/data/memoizeLoad';
import type { Services } from '@/services/services';

import type { Persistence } from '../persistence';
import {
  getChartRecord,
  listStoredChartIds,
  readCharts,
  sortNewestFirst,
  type StoredCharts,
} from './chartRecords';
import { deleteChartFiles, deleteOrphanedFiles } from './photoImport';
import type { UploadState } from './uploadStore';

/** The saved charts. They are empty until `loadCharts` resolves. */
export interface ChartState extends StoredCharts {
  /** Reads the charts once. Rejects if the storage keys cannot be listed; the next call then tries again. */
  loadCharts(): Promise<void>;
  /** Adds `chart`, or replaces the chart with its ID. */
  saveChart(chart: Chart): void;
  /** Cancels the chart's upload, and deletes its record and files. Never rejects. */
  deleteChart(chartId: string): Promise<void>;
}

export function createChartStore(
  persistence: Persistence,
  { logError, photoFiles, storage }: Services,
  uploadStore: StoreApi<UploadState>,
): StoreApi<ChartState> {
  const logDeletionError = (error: unknown) => logError('Deleting chart files', error);

  return createStore<ChartState>((set, get) => ({
    charts: [],
    unreadableChartIds: [],

    loadCharts: memoizeLoad(async () => {
      const chartIds = await listStoredChartIds(storage);
      set(await readCharts(persistence, chartIds));
      await deleteOrphanedFiles(photoFiles, chartIds).catch(logDeletionError);
    }),

    saveChart(chart) {
      // The user agreed to send the photo only because it could not be matched.
      if (chart.outcome.status === 'solved') uploadStore.getState().removeUpload(chart.id);
      set({ charts: sortNewestFirst([chart, ...get().charts.filter(({ id }) => id !== chart.id)]) });
      void persistence.writeRecord(getChartRecord(chart.id), chart);
    },

    async deleteChart(chartId) {
      uploadStore.getState().removeUpload(chartId);
      set({
        charts: get().charts.filter(({ id }) => id !== chartId),
        unreadableChartIds: get().unreadableChartIds.filter((id) => id !== chartId),
      });
      await Promise.all([
        persistence.removeRecord(getChartRecord(chartId).key),
        deleteChartFiles(photoFiles, chartId).catch(logDeletionError),
      ]);
    },
  }));
}
