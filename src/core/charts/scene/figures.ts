import {
  computeBoundingBox,
  computeDistance,
  interpolatePoints,
  intersectsRectangle,
  intersectsSegment,
  type Rectangle,
} from '@/core/labels/geometry';
import type { ScreenPoint } from '@/core/sky/projection';

import type { ChartFigure, LineSegment } from '../chartFigures';
import { type ChartView, convertChartToScreen, getVisibleChartBounds } from '../chartView';
import type { ChartSceneFigure, ChartSceneRequest, SceneSegment } from './types';

/** Lines stop short of a star by this much, so that they never hide it. The star's image grows with the zoom. */
const STAR_GAP = { chartPx: 7, maxPoints: 12 };

function convertSegment(view: ChartView, source: LineSegment, starGap: number): SceneSegment | null {
  const start = convertChartToScreen(view, source.start);
  const end = convertChartToScreen(view, source.end);
  if (!source.startsAtStar && !source.endsAtStar) return { start, end, source };

  const gapFraction = starGap / computeDistance(start, end);
  const startFraction = source.startsAtStar ? gapFraction : 0;
  const endFraction = source.endsAtStar ? 1 - gapFraction : 1;
  if (startFraction >= endFraction) return null;
  return {
    start: interpolatePoints(start, end, startFraction),
    end: interpolatePoints(start, end, endFraction),
    source,
  };
}

export function listVisibleFigures(
  figures: readonly ChartFigure[],
  { view, selectedObject }: Pick<ChartSceneRequest, 'view' | 'selectedObject'>,
  starGap = Math.min(STAR_GAP.chartPx * view.scale, STAR_GAP.maxPoints),
): ChartSceneFigure[] {
  const visibleBounds = getVisibleChartBounds(view);
  const visibleFigures: ChartSceneFigure[] = [];
  for (const figure of figures) {
    const segments: SceneSegment[] = [];
    const points: ScreenPoint[] = [];
    for (const source of figure.segments) {
      const segment =
        intersectsSegment(visibleBounds, source.start, source.end) && convertSegment(view, source, starGap);
      if (!segment) continue;
      segments.push(segment);
      points.push(segment.start, segment.end);
    }
    if (segments.length === 0) continue;
    const isSelected =
      selectedObject?.kind === 'constellation' && selectedObject.id === figure.constellation.id;
    visibleFigures.push({ figure, isSelected, segments, bounds: computeBoundingBox(points) });
  }
  return visibleFigures;
}

export function avoidsFigureLines(rectangle: Rectangle, figures: readonly ChartSceneFigure[]): boolean {
  return !figures.some(
    ({ bounds, segments }) =>
      intersectsRectangle(rectangle, bounds) &&
      segments.some(({ start, end }) => intersectsSegment(rectangle, start, end)),
  );
}
