import type { SkCanvas, SkColor, SkPaint, SkPoint } from '@shopify/react-native-skia';

import type { SkiaModule } from './skiaModule';

interface Stroke {
  readonly color: string;
  readonly width: number;
  readonly opacity: number;
}

/** Shared paints. Each getter reconfigures and returns the same object, so use the result before the next call. */
export interface Paints {
  /** Returns the red, green, blue and alpha of a CSS colour, from 0 to 1. Do not modify the result. */
  getColor(color: string): SkColor;
  getFillPaint(color: string, opacity: number): SkPaint;
  getStrokePaint(stroke: Stroke, opacityFactor?: number): SkPaint;
  getDottedPaint(stroke: Stroke, opacityFactor?: number): SkPaint;
  /** Draws the segments whose starts and ends alternate in `points`, which may be empty. */
  drawSegments(canvas: SkCanvas, points: SkPoint[], stroke: Stroke, opacityFactor?: number): void;
}

const DOT_INTERVALS = [1.6, 2.3];

export function createPaints({ Skia, PaintStyle, PointMode, StrokeJoin }: SkiaModule): Paints {
  const colors: Partial<Record<string, SkColor>> = {};

  function getColor(color: string): SkColor {
    colors[color] ??= Skia.Color(color);
    return colors[color];
  }

  /** Every setter crosses into native code, so only the values that changed are set. */
  function createPaintGetter(paint: SkPaint): Paints['getStrokePaint'] {
    let current: Stroke = { color: '', width: 0, opacity: 1 };
    return ({ color, width, opacity: baseOpacity }, opacityFactor = 1) => {
      const opacity = baseOpacity * opacityFactor;
      if (color !== current.color || opacity !== current.opacity) {
        const rgba = getColor(color).slice();
        rgba[3] *= opacity;
        paint.setColor(rgba);
      }
      if (width !== current.width) paint.setStrokeWidth(width);
      current = { color, width, opacity };
      return paint;
    };
  }

  // The default butt caps let the GPU draw each segment as a batched quad instead of a path.
  function createStrokePaint(): SkPaint {
    const paint = Skia.Paint();
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeJoin(StrokeJoin.Round);
    return paint;
  }

  const dottedPaint = createStrokePaint();
  dottedPaint.setPathEffect(Skia.PathEffect.MakeDash(DOT_INTERVALS, 0));
  const getSolidPaint = createPaintGetter(Skia.Paint());
  const getStrokePaint = createPaintGetter(createStrokePaint());

  return {
    getColor,
    getFillPaint: (color, opacity) => getSolidPaint({ color, width: 0, opacity }),
    getStrokePaint,
    getDottedPaint: createPaintGetter(dottedPaint),
    drawSegments(canvas, points, stroke, opacityFactor) {
      // The native `drawPoints` throws on an empty array.
      if (points.length > 0) {
        canvas.drawPoints(PointMode.Lines, points, getStrokePaint(stroke, opacityFactor));
      }
    },
  };
}
