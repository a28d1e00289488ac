import { createStore, type StoreApi } from 'zustand';

import type { Chart, ImportFailureCause } from '@/core/charts/chart';
import type { SolveProgress } from '@/core/solver/solveResult';
import type { PickedPhoto } from '@/services/photos';
import type { Services } from '@/services/services';

import type { RecordUsage } from '../usageStatistics';
import type { SolveChart } from './chartSolver';
import type { ChartState } from './chartStore';
import { importPhoto } from './photoImport';

/** The work on one photo. At most one job exists, so a free user cannot start two solves on one free chart. */
export interface ChartJob {
  readonly chartId: string;
  /** Null while the photo is being read. */
  readonly progress: SolveProgress | null;
}

/** The caller checks access before `startNewChart` and `retryChart`. */
export interface ChartJobState {
  readonly isPicking: boolean;
  readonly job: ChartJob | null;
  /** The most recent pick that produced no chart. */
  readonly importFailure: { readonly chartId: string; readonly cause: ImportFailureCause } | null;
  /** Opens the picker. Resolves with the ID to show as soon as it closes, or null if cancelled or busy. */
  startNewChart(): Promise<string | null>;
  /** Solves an unsolved chart again, unless busy. */
  retryChart(chart: Chart): void;
  /** Ends the job at once. A new chart is deleted, and a retried one stays as it was. */
  cancelJob(): void;
  /** Saves a photo that was picked while Android had destroyed the app, as an interrupted chart. */
  recoverPendingPick(): Promise<void>;
}

interface Dependencies {
  readonly services: Services;
  readonly chartStore: StoreApi<ChartState>;
  readonly solveChart: SolveChart;
  readonly recordUsage: RecordUsage;
  recordSolvedChart(): void;
}

export function createChartJobStore(dependencies: Dependencies): StoreApi<ChartJobState> {
  const { services, chartStore, solveChart, recordUsage, recordSolvedChart } = dependencies;
  const { clock, haptics, identifiers, logError, photoPicker } = services;
  const { loadCharts, saveChart, deleteChart } = chartStore.getState();
  let abortController = new AbortController();

  const store = createStore<ChartJobState>(() => ({
    isPicking: false,
    job: null,
    importFailure: null,
    startNewChart,
    retryChart(chart) {
      if (!isBusy()) void runJob(chart.id, (abortSignal) => solveAndSaveChart(chart, abortSignal));
    },
    cancelJob() {
      if (store.getState().job) abortController.abort();
      store.setState({ job: null });
    },
    recoverPendingPick,
  }));

  function isBusy(): boolean {
    const { isPicking, job } = store.getState();
    return isPicking || job !== null;
  }

  async function runJob(
    chartId: string,
    runSteps: (abortSignal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    abortController = new AbortController();
    const { signal } = abortController;
    store.setState({ job: { chartId, progress: null } });
    await runSteps(signal).catch((error) => logError(`Solving chart ${chartId}`, error));
    if (!signal.aborted) store.setState({ job: null });
  }

  async function importChart(chartId: string, pickedPhoto: PickedPhoto, abortSignal?: AbortSignal) {
    // Loading reports a file without a record as unreadable, so it must end before the first file is written.
    await loadCharts();
    const result = await importPhoto(services, pickedPhoto, chartId);
    if (result.status === 'failed' && !abortSignal?.aborted) {
      store.setState({ importFailure: { chartId, cause: result.cause } });
    }
    if (result.status === 'failed' || abortSignal?.aborted) {
      await deleteChart(chartId);
      return null;
    }
    const outcome = { status: 'pending' } as const;
    const chart: Chart = { id: chartId, createdAtMs: clock.getTimeMs(), photo: result.photo, outcome };
    saveChart(chart);
    abortSignal?.addEventListener('abort', () => void deleteChart(chartId));
    return chart;
  }

  async function solveAndSaveChart(chart: Chart, abortSignal: AbortSignal): Promise<void> {
    const outcome = await solveChart(chart, {
      abortSignal,
      onProgress: (progress) => store.setState({ job: { chartId: chart.id, progress } }),
    });
    if (outcome === null) return;
    saveChart({ ...chart, outcome });
    recordUsage(outcome.status === 'solved' ? 'charts.solved' : 'charts.failed');
    if (outcome.status === 'solved') {
      recordSolvedChart();
      haptics.playHaptic('success');
    }
  }

  async function startNewChart(): Promise<string | null> {
    if (isBusy()) return null;
    const chartId = identifiers.createUuid();
    store.setState({ isPicking: true });
    try {
      const pickedPhoto = await photoPicker.pickPhoto();
      if (!pickedPhoto) return null;
      void runJob(chartId, async (abortSignal) => {
        const chart = await importChart(chartId, pickedPhoto, abortSignal);
        if (chart) await solveAndSaveChart(chart, abortSignal);
      });
    } catch (error) {
      logError('Picking a photo', error);
      store.setState({ importFailure: { chartId, cause: 'unavailable' } });
    } finally {
      store.setState({ isPicking: false });
    }
    return chartId;
  }

  async function recoverPendingPick(): Promise<void> {
    try {
      const pickedPhoto = await photoPicker.getPendingPhoto();
      if (pickedPhoto) await importChart(identifiers.createUuid(), pickedPhoto);
    } catch (error) {
      logError('Recovering a pending pick', error);
    }
  }

  return store;
}
