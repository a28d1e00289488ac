import { containsPoint, type Rectangle } from '@/core/labels/geometry';
import { clampValue, interpolateLinear } from '@/core/math/scalars';
import type { PhotoSize } from '@/core/photos/photoSize';
import type { ScreenPoint, Viewport } from '@/core/sky/projection';

/** Maps chart coordinates to the viewport: screen = `scale` · chart + offset. */
export interface ChartView {
  readonly viewport: Viewport;
  readonly photoSize: PhotoSize;
  readonly scale: number;
  readonly offsetX: number;
  readonly offsetY: number;
  /** The height of the viewport's lower part that a sheet covers. The photo can move out from under it. */
  readonly bottomInset: number;
}

export const MAX_ZOOM = 10;
/** In points. Leaves room for the selection's ring. */
const SHEET_CLEARANCE = 20;

function computeFitScale({ width, height }: Viewport, { widthPx, heightPx }: PhotoSize): number {
  return Math.min(width / widthPx, height / heightPx);
}

/** Centres a photo that is smaller than the viewport, and keeps a larger one covering it. */
function clampOffset(offset: number, viewportLength: number, photoLength: number): number {
  const freeLength = viewportLength - photoLength;
  return freeLength >= 0 ? freeLength / 2 : clampValue(offset, freeLength, 0);
}

export function panView(view: ChartView, deltaX: number, deltaY: number): ChartView {
  const { viewport, photoSize, scale, bottomInset } = view;
  return {
    ...view,
    offsetX: clampOffset(view.offsetX + deltaX, viewport.width, scale * photoSize.widthPx),
    offsetY: clampOffset(view.offsetY + deltaY, viewport.height - bottomInset, scale * photoSize.heightPx),
  };
}

/** Returns the view that shows the whole photo. */
export function createFitView(viewport: Viewport, photoSize: PhotoSize): ChartView {
  const scale = computeFitScale(viewport, photoSize);
  return panView({ viewport, photoSize, scale, offsetX: 0, offsetY: 0, bottomInset: 0 }, 0, 0);
}

/** Returns the centred view in which the photo just fills the viewport. */
export function createCoverView(viewport: Viewport, photoSize: PhotoSize): ChartView {
  const scale = Math.max(viewport.width / photoSize.widthPx, viewport.height / photoSize.heightPx);
  const offsetX = (viewport.width - scale * photoSize.widthPx) / 2;
  const offsetY = (viewport.height - scale * photoSize.heightPx) / 2;
  return { viewport, photoSize, scale, offsetX, offsetY, bottomInset: 0 };
}

/** Returns the magnification relative to `createFitView`, from 1 to `MAX_ZOOM`. */
export function getZoom({ viewport, photoSize, scale }: ChartView): number {
  return scale / computeFitScale(viewport, photoSize);
}

/** Multiplies the zoom by `factor`, keeping the photo fixed under `focus` as far as its edges allow. */
export function zoomView(view: ChartView, factor: number, focus: ScreenPoint): ChartView {
  const zoom = getZoom(view);
  const ratio = clampValue(zoom * factor, 1, MAX_ZOOM) / zoom;
  return panView(
    { ...view, scale: view.scale * ratio },
    (view.offsetX - focus.x) * (ratio - 1),
    (view.offsetY - focus.y) * (ratio - 1),
  );
}

export function convertChartToScreen(
  { scale, offsetX, offsetY }: ChartView,
  { x, y }: ScreenPoint,
): ScreenPoint {
  return { x: scale * x + offsetX, y: scale * y + offsetY };
}

/** Moves `chartPoint` as near to the centre of the uncovered viewport as the photo's edges allow. */
export function centerView(view: ChartView, chartPoint: ScreenPoint): ChartView {
  const { x, y } = convertChartToScreen(view, chartPoint);
  return panView(view, view.viewport.width / 2 - x, (view.viewport.height - view.bottomInset) / 2 - y);
}

/** Centres `chartPoint` if it is outside the viewport, or under or close to the sheet. */
export function revealPoint(view: ChartView, chartPoint: ScreenPoint): ChartView {
  const { width, height } = view.viewport;
  const openBounds = { x: 0, y: 0, width, height: height - view.bottomInset - SHEET_CLEARANCE };
  return containsPoint(openBounds, convertChartToScreen(view, chartPoint))
    ? view
    : centerView(view, chartPoint);
}

export function interpolateViews(start: ChartView, end: ChartView, fraction: number): ChartView {
  return {
    ...end,
    scale: interpolateLinear(start.scale, end.scale, fraction),
    offsetX: interpolateLinear(start.offsetX, end.offsetX, fraction),
    offsetY: interpolateLinear(start.offsetY, end.offsetY, fraction),
  };
}

/** Returns the part of the viewport that the photo covers. */
export function getVisibleScreenBounds({
  viewport,
  photoSize,
  scale,
  offsetX,
  offsetY,
}: ChartView): Rectangle {
  const x = Math.max(0, offsetX);
  const y = Math.max(0, offsetY);
  const right = Math.min(viewport.width, offsetX + scale * photoSize.widthPx);
  const bottom = Math.min(viewport.height, offsetY + scale * photoSize.heightPx);
  return { x, y, width: right - x, height: bottom - y };
}

/** Returns the viewport in chart coordinates. */
export function getVisibleChartBounds({ viewport, scale, offsetX, offsetY }: ChartView): Rectangle {
  return {
    x: -offsetX / scale,
    y: -offsetY / scale,
    width: viewport.width / scale,
    height: viewport.height / scale,
  };
}

/** Returns where the whole photo lies, in and beyond the viewport. */
export function getPhotoScreenBounds({ photoSize, scale, offsetX, offsetY }: ChartView): Rectangle {
  return { x: offsetX, y: offsetY, width: scale * photoSize.widthPx, height: scale * photoSize.heightPx };
}
