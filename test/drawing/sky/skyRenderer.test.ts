import * as skiaModule from '@shopify/react-native-skia';

import { loadSkyResources } from '@/drawing/sky/resources';
import { createSkyRenderer } from '@/drawing/sky/skyRenderer';
import { readAssetFile } from '@scripts/support/assetFiles';
import { instrumentSkia, type SkiaCounts } from '@scripts/support/instrumentSkia';
import { decodeDataUri, getPixel } from '@test/support/skiaPixels';
import { loadSkyFixture, MOON, SIRIUS, type SkyView } from '@test/support/skyScenes';

const OPTIONS = { styleId: 'deepSpace', starShape: 'dot', isNightMode: false, pixelRatio: 3 } as const;

async function countSteadyFrame(view: SkyView): Promise<SkiaCounts> {
  const { skia, counts } = instrumentSkia(skiaModule);
  const { catalog, createRequest } = await loadSkyFixture();
  const renderer = createSkyRenderer(await loadSkyResources(skia, readAssetFile), catalog);
  renderer.renderFrame(createRequest(view), OPTIONS);

  const before = { ...counts };
  renderer.renderFrame(createRequest(view), OPTIONS);
  return {
    callCount: counts.callCount - before.callCount,
    createdCount: counts.createdCount - before.createdCount,
    disposedCount: counts.disposedCount - before.disposedCount,
  };
}

it('disposes of as many objects as it creates, except the picture and the recorder’s canvas', async () => {
  const { createdCount, disposedCount } = await countSteadyFrame({ center: MOON });

  expect(createdCount - disposedCount).toBe(2);
});

it('makes the same number of Skia calls for few stars and for all stars', async () => {
  const fewStars = await countSteadyFrame({ isDecorative: true, limitMagnitude: 2 });
  const allStars = await countSteadyFrame({ isDecorative: true, limitMagnitude: 6.5 });

  expect(allStars.callCount).toBe(fewStars.callCount);
});

it('keeps a picture intact after a later frame has changed the style', async () => {
  const { catalog, createRequest } = await loadSkyFixture();
  const resources = await loadSkyResources(skiaModule, readAssetFile);
  const renderer = createSkyRenderer(resources, catalog);
  const request = createRequest({ center: SIRIUS, viewport: { width: 40, height: 40 }, fovDeg: 5 });
  const { picture } = renderer.renderFrame(request, OPTIONS);

  renderer.renderFrame(request, { ...OPTIONS, isNightMode: true });

  const dataUri = resources.offscreenRenderer.renderDataUri(
    { ...request.viewport, pixelRatio: 1, format: 'png' },
    (canvas) => canvas.drawPicture(picture),
  );
  expect(getPixel(decodeDataUri(dataUri), 20, 20).blue).toBeGreaterThan(240);
});
