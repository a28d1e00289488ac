import fc from 'fast-check';

import {
  convertChartToScreen,
  createFitView,
  getPhotoScreenBounds,
  getVisibleScreenBounds,
  getZoom,
  MAX_ZOOM,
  panView,
  revealPoint,
  zoomView,
} from '@/core/charts/chartView';

const VIEWPORT = { width: 400, height: 500 };
const FIT_VIEW = createFitView(VIEWPORT, { widthPx: 1600, heightPx: 1200 });

it('centres the whole photo in the viewport', () => {
  expect(getPhotoScreenBounds(FIT_VIEW)).toEqual({ x: 0, y: 100, width: 400, height: 300 });
});

it('keeps the point under the fingers fixed during a zoom', () => {
  const chartPoint = { x: 500, y: 700 };
  const focus = convertChartToScreen(FIT_VIEW, chartPoint);

  expect(convertChartToScreen(zoomView(FIT_VIEW, 4, focus), chartPoint)).toEqual(focus);
});

it.each([
  [0.1, 1],
  [1000, MAX_ZOOM],
])('limits a zoom by %p to %p', (factor, expectedZoom) => {
  expect(getZoom(zoomView(FIT_VIEW, factor, { x: 0, y: 0 }))).toBe(expectedZoom);
});

it('does not move to reveal a point that is in view', () => {
  const view = zoomView(FIT_VIEW, 4, { x: 200, y: 250 });

  expect(revealPoint(view, { x: 700, y: 500 })).toBe(view);
});

it('shows as much of the photo as fits after any gestures', () => {
  const coordinate = fc.integer({ min: -2000, max: 2000 });
  const gesture = fc.record({
    factor: fc.double({ min: 0.2, max: 5, noNaN: true }),
    x: coordinate,
    y: coordinate,
  });
  fc.assert(
    fc.property(fc.array(gesture), (gestures) => {
      const view = gestures.reduce(
        (current, { factor, x, y }) => panView(zoomView(current, factor, { x, y }), y, x),
        FIT_VIEW,
      );

      const { width, height } = getPhotoScreenBounds(view);
      expect(getVisibleScreenBounds(view).width).toBeCloseTo(Math.min(width, VIEWPORT.width));
      expect(getVisibleScreenBounds(view).height).toBeCloseTo(Math.min(height, VIEWPORT.height));
    }),
  );
});
