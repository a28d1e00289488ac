import * as skia from '@shopify/react-native-skia';
import sharp from 'sharp';

import { buildChartOverlay, findChartObject } from '@/core/charts/chartOverlay';
import { convertChartToScreen, createFitView } from '@/core/charts/chartView';
import { loadCatalog } from '@/data/catalog';
import { createPhotoImage } from '@/drawing/chart/drawPhoto';
import { loadSkyResources } from '@/drawing/sky/resources';
import { createChartViewController } from '@/features/charts/result/chartViewController';
import { getChartStyle } from '@/theme/chartStyle';
import { CHART_VIEWPORT, createChartFit } from '@scripts/bench/programs/chartFrames';
import { readAssetFile } from '@scripts/support/assetFiles';
import { computeChannelMaxima, decodeDataUri } from '@test/support/skiaPixels';
import { BETELGEUSE } from '@test/support/skyScenes';

const PHOTO_LEVEL = 40;
const VIEWPORT_CENTER = { x: CHART_VIEWPORT.width / 2, y: CHART_VIEWPORT.height / 2 };
/** Orion, with ground in the lower half. */
const FIT = createChartFit({ center: { raDeg: 84, decDeg: -5 }, fovDeg: 65, rotationDeg: 0 }, [1, 1, 0, 0]);

const pendingResources = loadSkyResources(skia, readAssetFile);

async function showChart(
  changes: { showLines?: boolean; showNames?: boolean; isNightMode?: boolean; reducesMotion?: boolean } = {},
) {
  const resources = await pendingResources;
  const overlay = buildChartOverlay(await loadCatalog(readAssetFile), FIT, null);
  const background = { r: PHOTO_LEVEL, g: PHOTO_LEVEL, b: PHOTO_LEVEL };
  const photo = await sharp({ create: { width: 30, height: 40, channels: 3, background } })
    .jpeg({ quality: 100 })
    .toBuffer();
  const onPicture = jest.fn();
  const controller = createChartViewController(resources, overlay, CHART_VIEWPORT, onPicture);

  /** Runs the pending frames and returns how many were drawn. */
  function runFrames(): number {
    const previousCount = onPicture.mock.calls.length;
    jest.advanceTimersByTime(1000);
    return onPicture.mock.calls.length - previousCount;
  }

  function readPixels() {
    const options = { ...CHART_VIEWPORT, pixelRatio: 2, format: 'png' } as const;
    return decodeDataUri(
      resources.offscreenRenderer.renderDataUri(options, (canvas) =>
        canvas.drawPicture(onPicture.mock.lastCall[0]),
      ),
    );
  }

  jest.useFakeTimers();
  controller.setOptions({
    image: createPhotoImage(skia, photo),
    style: getChartStyle(changes.isNightMode ?? false),
    pixelRatio: 2,
    reducesMotion: false,
    selectedObject: null,
    showLines: true,
    showNames: true,
    ...changes,
  });
  runFrames();
  const starPoint = convertChartToScreen(
    createFitView(CHART_VIEWPORT, FIT.camera),
    findChartObject(overlay, BETELGEUSE)!,
  );
  return { controller, runFrames, readPixels, starPoint };
}

afterEach(() => jest.useRealTimers());

describe('pixels', () => {
  it('are only the photo’s without lines and names', async () => {
    const { readPixels } = await showChart({ showLines: false, showNames: false });

    expect(computeChannelMaxima(readPixels())).toEqual({
      red: PHOTO_LEVEL,
      green: PHOTO_LEVEL,
      blue: PHOTO_LEVEL,
    });
  });

  it('have no green or blue in night mode', async () => {
    const { readPixels } = await showChart({ isNightMode: true });

    expect(computeChannelMaxima(readPixels())).toEqual({ red: 255, green: 0, blue: 0 });
  });

  it('show lines in the sky and none on the ground', async () => {
    const pixels = (await showChart({ showNames: false })).readPixels();
    const groundPixels = { ...pixels, bytes: pixels.bytes.subarray(0.75 * pixels.bytes.length) };

    expect(computeChannelMaxima(pixels).red).toBeGreaterThan(PHOTO_LEVEL + 100);
    expect(computeChannelMaxima(groundPixels).red).toBe(PHOTO_LEVEL);
  });
});

describe('gestures', () => {
  it('draw one frame however many events precede it', async () => {
    const { controller, runFrames } = await showChart();

    for (let index = 0; index < 10; index++) controller.zoomChart(1.1, VIEWPORT_CENTER);

    expect(runFrames()).toBe(1);
  });

  it('move a star with a pinch and a pan', async () => {
    const { controller, runFrames, starPoint } = await showChart();

    controller.zoomChart(4, starPoint);
    controller.panChart(60, 80);
    runFrames();

    expect(controller.findObjectAt({ x: starPoint.x + 60, y: starPoint.y + 80 })).toEqual(BETELGEUSE);
  });

  it('zoom 3× on a double tap, and out again on the next', async () => {
    const { controller, runFrames, starPoint } = await showChart();

    controller.toggleZoom({ x: starPoint.x - 30, y: starPoint.y });
    runFrames();
    expect(controller.findObjectAt({ x: starPoint.x + 60, y: starPoint.y })).toEqual(BETELGEUSE);

    controller.toggleZoom(VIEWPORT_CENTER);
    runFrames();
    expect(controller.findObjectAt(starPoint)).toEqual(BETELGEUSE);
  });

  it('lift a selected object above its sheet, and return when the sheet closes', async () => {
    const { controller, runFrames, starPoint } = await showChart();
    const uncoveredHeight = 100;

    controller.revealObject(BETELGEUSE, CHART_VIEWPORT.height - uncoveredHeight);
    runFrames();
    expect(controller.findObjectAt({ x: starPoint.x, y: uncoveredHeight / 2 })).toEqual(BETELGEUSE);

    controller.revealObject(null, 0);
    runFrames();
    expect(controller.findObjectAt(starPoint)).toEqual(BETELGEUSE);
  });

  it('centre an object that is out of view in one frame with Reduce Motion', async () => {
    const { controller, runFrames } = await showChart({ reducesMotion: true });
    controller.zoomChart(5, { x: 0, y: 0 });

    controller.revealObject(BETELGEUSE, 0);

    expect(runFrames()).toBe(1);
    expect(controller.findObjectAt(VIEWPORT_CENTER)).toEqual(BETELGEUSE);
  });
});
