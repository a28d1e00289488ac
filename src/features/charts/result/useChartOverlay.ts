import { useCallback } from 'react';

import type { ChartPhoto } from '@/core/charts/chart';
import { type ChartContents, listChartContents } from '@/core/charts/chartContents';
import { buildChartOverlay, type ChartOverlay } from '@/core/charts/chartOverlay';
import type { ChartFit } from '@/core/charts/chartProjection';
import { getCaptureTimeMs } from '@/core/charts/chartText';
import type { SkyResources } from '@/drawing/sky/resources';
import { useApp } from '@/hooks/useApp';
import { type AsyncValue, useAsyncValue } from '@/hooks/useAsyncValue';

export interface LoadedOverlay {
  readonly overlay: ChartOverlay;
  readonly contents: ChartContents;
  readonly resources: SkyResources;
}

/** Derives a solved chart's lines, objects and contents from its stored camera. */
export function useChartOverlay(photo: ChartPhoto, fit: ChartFit): AsyncValue<LoadedOverlay> {
  const { data, drawing } = useApp();
  const captureTimeMs = getCaptureTimeMs(photo);
  return useAsyncValue(
    useCallback(async () => {
      const [resources, catalog, captureSky] = await Promise.all([
        drawing.loadResources(),
        data.loadCatalog(),
        captureTimeMs === null ? null : data.loadSkyTables(captureTimeMs),
      ]);
      const overlay = buildChartOverlay(catalog, fit, captureSky);
      return { overlay, contents: listChartContents(overlay), resources };
    }, [captureTimeMs, data, drawing, fit]),
  );
}
