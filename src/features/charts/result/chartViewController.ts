import type { SkImage, SkPicture } from '@shopify/react-native-skia';

import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { type ChartOverlay, findObjectCenter } from '@/core/charts/chartOverlay';
import {
  type ChartView,
  createFitView,
  getZoom,
  interpolateViews,
  panView,
  revealPoint,
  zoomView,
} from '@/core/charts/chartView';
import { findChartObjectAtPoint } from '@/core/charts/scene/hitTest';
import { createChartSceneBuilder } from '@/core/charts/scene/sceneBuilder';
import type { ChartScene, ChartSceneRequest } from '@/core/charts/scene/types';
import type { ScreenPoint, Viewport } from '@/core/sky/projection';
import { MS_PER_SECOND } from '@/core/time/intervals';
import { type ChartAppearance, createLabelMeasurer, drawOverlay } from '@/drawing/chart/drawOverlay';
import { drawPhoto } from '@/drawing/chart/drawPhoto';
import { createFrameRecorder } from '@/drawing/frameRecorder';
import type { SkyResources } from '@/drawing/sky/resources';

interface ChartViewOptions extends Omit<ChartSceneRequest, 'view'>, ChartAppearance {
  readonly image: SkImage | null;
  readonly reducesMotion: boolean;
}

const ANIMATION_DURATION_MS = 360;
const EASING_EXPONENT = 3;
/** With this, a fling starts at the finger's speed. */
const FLING_DURATION_S = ANIMATION_DURATION_MS / MS_PER_SECOND / EASING_EXPONENT;
const DOUBLE_TAP_ZOOM = 3;
/** A double tap zooms out from this zoom or a higher one. */
const MIN_ZOOMED_IN_ZOOM = 1.5;

/** Owns the zoom and position of a chart, and records a picture on the next frame after any change, without React. */
export function createChartViewController(
  resources: SkyResources,
  overlay: ChartOverlay,
  viewport: Viewport,
  onPicture: (picture: SkPicture) => void,
) {
  const buildScene = createChartSceneBuilder(overlay, createLabelMeasurer(resources));
  const recordFrame = createFrameRecorder(resources.skia);
  let view = createFitView(viewport, overlay.fit.camera);
  let options: ChartViewOptions | null = null;
  let animation: { start: ChartView; end: ChartView; startTimeMs?: number } | null = null;
  let lastScene: ChartScene | null = null;
  let isFrameRequested = false;

  function advanceAnimation(frameTimeMs: number): void {
    if (!animation) return;
    animation.startTimeMs ??= frameTimeMs;
    const fraction = Math.min(1, (frameTimeMs - animation.startTimeMs) / ANIMATION_DURATION_MS);
    view = interpolateViews(animation.start, animation.end, 1 - (1 - fraction) ** EASING_EXPONENT);
    if (fraction < 1) requestFrame();
    else animation = null;
  }

  function drawFrame(frameTimeMs: number): void {
    isFrameRequested = false;
    const frameOptions = options;
    if (!frameOptions) return;
    advanceAnimation(frameTimeMs);
    const scene = buildScene({ ...frameOptions, view });
    lastScene = scene;
    onPicture(
      recordFrame(viewport, (canvas) => {
        if (frameOptions.image) {
          drawPhoto(canvas, frameOptions.image, view, frameOptions.style, resources.skia);
        }
        drawOverlay(canvas, scene, frameOptions, resources);
      }),
    );
  }

  function requestFrame(): void {
    if (isFrameRequested || !options) return;
    isFrameRequested = true;
    requestAnimationFrame(drawFrame);
  }

  function setView(nextView: ChartView): void {
    animation = null;
    view = nextView;
    requestFrame();
  }

  function animateView(end: ChartView): void {
    const isStationary =
      end.scale === view.scale && end.offsetX === view.offsetX && end.offsetY === view.offsetY;
    if (isStationary || options?.reducesMotion) return setView(end);
    animation = { start: view, end };
    requestFrame();
  }

  /** A constellation's lines in view take precedence over its centre, so a tap on one does not move it away. */
  function findFocusPoint(object: SkyObjectRef): ScreenPoint | undefined {
    const segments = lastScene?.figures.find(({ figure }) => figure.constellation.id === object.id)?.segments;
    return segments?.[Math.floor(segments.length / 2)].source.start ?? findObjectCenter(overlay, object);
  }

  return {
    /** Null stops the drawing. */
    setOptions(nextOptions: ChartViewOptions | null): void {
      options = nextOptions;
      requestFrame();
    },
    panChart: (deltaX: number, deltaY: number) => setView(panView(view, deltaX, deltaY)),
    zoomChart: (factor: number, focus: ScreenPoint) => setView(zoomView(view, factor, focus)),
    /** The velocity is in points per second. */
    startFling(velocityX: number, velocityY: number): void {
      if (options?.reducesMotion) return;
      animateView(panView(view, velocityX * FLING_DURATION_S, velocityY * FLING_DURATION_S));
    },
    toggleZoom(focus: ScreenPoint): void {
      const zoom = getZoom(view);
      animateView(zoomView(view, (zoom < MIN_ZOOMED_IN_ZOOM ? DOUBLE_TAP_ZOOM : 1) / zoom, focus));
    },
    /** Moves the photo so that `object`, if any, shows above a sheet that covers `bottomInset` points. */
    revealObject(object: SkyObjectRef | null, bottomInset: number): void {
      const insetView = panView({ ...view, bottomInset }, 0, 0);
      const point = object && findFocusPoint(object);
      animateView(point ? revealPoint(insetView, point) : insetView);
    },
    findObjectAt: (point: ScreenPoint) => lastScene && findChartObjectAtPoint(overlay, lastScene, point),
  };
}

export type ChartViewController = ReturnType<typeof createChartViewController>;
