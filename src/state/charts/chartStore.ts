import { createStore, type StoreApi } from 'zustand';

import type { Chart } from '@/core/charts/chart';
import { getCopyFileName, PHOTO_COPIES } from '@/core/charts/photoCopies';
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
import type { UploadState } from './uploadStore';

/** The saved charts. They are empty until `loadCharts` resolves. */
export interface ChartState extends StoredCharts {
  /** Reads the charts once. Rejects if the keys or files cannot be listed; the next call then tries again. */
  loadCharts(): Promise<void>;
  /** Adds `chart`, or replaces the chart with its ID. */
  saveChart(chart: Chart): void;
  /** Cancels the chart's upload, and deletes its record and files. Nothing else deletes a file. Never rejects. */
  deleteChart(chartId: string): Promise<void>;
}

export function createChartStore(
  persistence: Persistence,
  services: Services,
  uploadStore: StoreApi<UploadState>,
): StoreApi<ChartState> {
  function deleteFile(fileName: string): Promise<void> {
    return services.photoFiles
      .deleteFile(fileName)
      .catch((error) => services.logError(`Deleting file "${fileName}"`, error));
  }

  return createStore<ChartState>((set, get) => ({
    charts: [],
    unreadableChartIds: [],

    loadCharts: memoizeLoad(async () =>
      set(await readCharts(persistence, await listStoredChartIds(services))),
    ),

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
        ...PHOTO_COPIES.map((copy) => deleteFile(getCopyFileName(chartId, copy))),
      ]);
    },
  }));
}
