import { PixelRatio } from 'react-native';

import { RenderedImage } from '@/components/RenderedImage';
import type { Chart } from '@/core/charts/chart';
import { createCoverView } from '@/core/charts/chartView';
import { getCopyFileName, THUMBNAIL_COPY } from '@/core/charts/photoCopies';
import { createThumbnailScene } from '@/core/charts/scene/thumbnailScene';
import type { ChartScene } from '@/core/charts/scene/types';
import type { Viewport } from '@/core/sky/projection';
import { renderChartImage } from '@/drawing/chart/chartImages';
import { createPhotoImage } from '@/drawing/chart/drawPhoto';
import type { SkyResources } from '@/drawing/sky/resources';
import { useApp } from '@/hooks/useApp';
import { useNightMode } from '@/hooks/usePalette';
import { getChartStyle } from '@/theme/chartStyle';

interface Props {
  chart: Chart;
  size: Viewport;
}

/** A still picture of a chart's thumbnail, cropped to fill `size`. A solved chart shows its main figure's lines. */
export function ChartPreview({ chart: { id, outcome, photo }, size }: Props) {
  const { data, services } = useApp();
  const isNightMode = useNightMode();

  async function createScene(): Promise<ChartScene> {
    if (outcome.status === 'solved') return createThumbnailScene(await data.loadCatalog(), outcome, size);
    return { view: createCoverView(size, photo.size), figures: [], rings: [], labels: [] };
  }

  async function renderPreview(resources: SkyResources): Promise<string> {
    const [scene, jpegBytes] = await Promise.all([
      createScene(),
      services.photoFiles.readFile(getCopyFileName(id, THUMBNAIL_COPY)),
    ]);
    const pixelRatio = Math.min(
      PixelRatio.get(),
      THUMBNAIL_COPY.maxLongEdgePx / Math.max(size.width, size.height),
    );
    const image = createPhotoImage(resources.skia, jpegBytes);
    const dataUri = renderChartImage(resources, image, scene, {
      style: getChartStyle(isNightMode),
      pixelRatio,
    });
    image.dispose();
    return dataUri;
  }

  return (
    <RenderedImage
      cacheKey={JSON.stringify([id, outcome.status, size, isNightMode])}
      renderDataUri={renderPreview}
      style={size}
    />
  );
}
