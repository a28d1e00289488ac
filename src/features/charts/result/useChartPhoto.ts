import type { SkImage } from '@shopify/react-native-skia';
import { useCallback, useEffect } from 'react';

import { FULL_COPY, getCopyFileName } from '@/core/charts/photoCopies';
import { createPhotoImage } from '@/drawing/chart/drawPhoto';
import { useApp } from '@/hooks/useApp';
import { type AsyncValue, useAsyncValue } from '@/hooks/useAsyncValue';

/** Loads the app's copy of a chart's photo. It fails if the file is missing or damaged. */
export function useChartPhoto(chartId: string): AsyncValue<SkImage> {
  const { drawing, services } = useApp();
  const photo = useAsyncValue(
    useCallback(async () => {
      const [{ skia }, jpegBytes] = await Promise.all([
        drawing.loadResources(),
        services.photoFiles.readFile(getCopyFileName(chartId, FULL_COPY)),
      ]);
      return createPhotoImage(skia, jpegBytes);
    }, [chartId, drawing, services]),
  );

  useEffect(() => () => photo.value?.dispose(), [photo.value]);
  return photo;
}
