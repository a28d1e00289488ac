import type { Chart, ChartOutcome } from '@/core/charts/chart';
import { composeChartTitle } from '@/core/charts/chartTitle';
import { detectForeground } from '@/core/charts/foreground';
import { FULL_COPY, getCopyFileName } from '@/core/charts/photoCopies';
import { computeWorkingSize, type PhotoPixels } from '@/core/photos/photoSize';
import { solvePhoto } from '@/core/solver/solvePhoto';
import type { SolveProgress, SolveResult } from '@/core/solver/solveResult';
import type { BundledData } from '@/data/bundledData';
import { memoizeLoad } from '@/data/memoizeLoad';
import { loadSolverIndex } from '@/data/solverIndex';
import { yieldToEventLoop } from '@/services/scheduling';
import type { Services } from '@/services/services';

interface SolveControl {
  readonly abortSignal: AbortSignal;
  onProgress(progress: SolveProgress): void;
}

/** Solves a chart's stored photo. Resolves with null after an abort; rejects if the photo or index is unreadable. */
export type SolveChart = (chart: Chart, control: SolveControl) => Promise<ChartOutcome | null>;

/** A yield can idle until the next frame, so shorter slices would lengthen the solve noticeably. */
const SLICE_DURATION_MS = 32;

async function readWorkingPixels({ photoDecoder, photoFiles }: Services, chart: Chart): Promise<PhotoPixels> {
  const uri = await photoFiles.findFileUri(getCopyFileName(chart.id, FULL_COPY));
  if (uri === null) throw new Error(`The photo file of chart ${chart.id} is missing`);
  const image = await photoDecoder.decodePhoto(uri, chart.photo.size);
  return image.readPixels(computeWorkingSize(image)).finally(image.releaseBitmap);
}

async function runSolverInSlices(
  { clock }: Services,
  steps: Generator<SolveProgress, SolveResult>,
  { abortSignal, onProgress }: SolveControl,
): Promise<SolveResult | null> {
  let reportedStage: SolveProgress['stage'] | null = null;
  let sliceStartMs = clock.getTimeMs();
  while (!abortSignal.aborted) {
    const step = steps.next();
    if (step.done) return step.value;
    // The wall clock can be set backwards.
    const isSliceOver = Math.abs(clock.getTimeMs() - sliceStartMs) >= SLICE_DURATION_MS;
    if (isSliceOver || step.value.stage !== reportedStage) {
      reportedStage = step.value.stage;
      onProgress(step.value);
      await yieldToEventLoop();
      sliceStartMs = clock.getTimeMs();
    }
  }
  return null;
}

export function createChartSolver(services: Services, { loadCatalog }: BundledData): SolveChart {
  const loadIndex = memoizeLoad(async () =>
    loadSolverIndex(services.readAssetBytes, (await loadCatalog()).stars),
  );

  return async (chart, control) => {
    const [pixels, catalog, index] = await Promise.all([
      readWorkingPixels(services, chart),
      loadCatalog(),
      loadIndex(),
    ]);
    const result = await runSolverInSlices(services, solvePhoto(pixels, index, chart.photo), control);
    // Detecting the foreground is a slice of its own.
    await yieldToEventLoop();
    if (result === null || control.abortSignal.aborted) return null;
    if (result.status === 'failed') return { status: 'failed', cause: result.cause };

    const { camera, coverage, matchedStars } = result.solution;
    const fit = { camera, coverage, foreground: detectForeground(pixels, matchedStars) };
    const title = composeChartTitle(catalog, fit);
    return { status: 'solved', title, matchedStarCount: matchedStars.length, ...fit };
  };
}
