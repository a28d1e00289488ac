import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { computeDistance, computeSegmentDistance, containsPoint } from '@/core/labels/geometry';
import type { ScreenPoint } from '@/core/sky/projection';

import type { ChartObject, ChartOverlay } from '../chartOverlay';
import { MIN_VISIBLE_COVERAGE } from '../chartProjection';
import { type ChartView, convertChartToScreen } from '../chartView';
import { computeDetailLevel } from './labelFrame';
import type { ChartScene } from './types';

interface Hit {
  readonly object: SkyObjectRef;
  readonly score: number;
}

const OBJECT_TAP_RADIUS = 20;
const LINE_TAP_RADIUS = 14;
/** An object one magnitude brighter than another wins from up to this many points farther away. */
const POINTS_PER_MAGNITUDE = 3;
/** Lines, labels and ringed objects compete like stars of these magnitudes. */
const EQUIVALENT_MAGNITUDES = { line: 5.5, label: 2.5, ring: 1 };
/** Fainter stars are too dense at this level of detail for a tap to mean one of them. */
const TAP_LIMIT = { magnitude: 4.5, magnitudesPerLevel: 1.5 };

function listObjectHits(overlay: ChartOverlay, view: ChartView, point: ScreenPoint): Hit[] {
  const limitMagnitude =
    TAP_LIMIT.magnitude + TAP_LIMIT.magnitudesPerLevel * computeDetailLevel(overlay, view);
  const isTappable = ({ magnitude, coverage, object }: ChartObject) =>
    magnitude <= limitMagnitude && (coverage >= MIN_VISIBLE_COVERAGE || object.kind === 'body');

  const hits: Hit[] = [];
  for (const chartObject of overlay.bodies.concat(overlay.deepSkyObjects, overlay.stars).filter(isTappable)) {
    const distance = computeDistance(point, convertChartToScreen(view, chartObject));
    if (distance > OBJECT_TAP_RADIUS + view.scale * chartObject.radiusPx) continue;
    const magnitude = chartObject.object.kind === 'star' ? chartObject.magnitude : EQUIVALENT_MAGNITUDES.ring;
    hits.push({ object: chartObject.object, score: distance + POINTS_PER_MAGNITUDE * magnitude });
  }
  return hits;
}

function listLineHits({ figures }: ChartScene, point: ScreenPoint): Hit[] {
  return figures.flatMap(({ figure: { constellation }, segments }) => {
    const visibleSegments = segments.filter(({ source }) => source.coverage > 0);
    const distance = Math.min(
      ...visibleSegments.map(({ start, end }) => computeSegmentDistance(point, start, end)),
    );
    if (distance > LINE_TAP_RADIUS || constellation.isAsterism) return [];
    const score = distance + POINTS_PER_MAGNITUDE * EQUIVALENT_MAGNITUDES.line;
    return { object: { kind: 'constellation', id: constellation.id }, score };
  });
}

function listLabelHits({ labels }: ChartScene, point: ScreenPoint): Hit[] {
  return labels
    .filter(({ bounds }) => containsPoint(bounds, point))
    .map(({ object }) => ({ object, score: POINTS_PER_MAGNITUDE * EQUIVALENT_MAGNITUDES.label }));
}

/** Returns what a tap at `point` selects: a label's object, a nearby object (bright ones first), or a line's figure. */
export function findChartObjectAtPoint(
  overlay: ChartOverlay,
  scene: ChartScene,
  point: ScreenPoint,
): SkyObjectRef | null {
  const hits = [
    ...listObjectHits(overlay, scene.view, point),
    ...listLabelHits(scene, point),
    ...listLineHits(scene, point),
  ];
  return hits.sort((a, b) => a.score - b.score)[0]?.object ?? null;
}
