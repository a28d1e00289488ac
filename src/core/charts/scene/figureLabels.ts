import {
  computeBoundingBox,
  computeDistance,
  interpolatePoints,
  type Rectangle,
} from '@/core/labels/geometry';
import { LABEL_SIDES, type LabelSide } from '@/core/labels/labelLayout';

import type { ChartFigure, LineSegment } from '../chartFigures';
import { MIN_VISIBLE_COVERAGE } from '../chartProjection';
import { convertChartToScreen } from '../chartView';
import { intersectsFigureLines } from './figures';
import type { LabelFrame } from './labelFrame';
import type { ChartSceneFigure } from './types';

/** The level of detail from which constellations of rank 1, 2 and 3 are named. */
const RANK_DETAIL_LEVELS = [-Infinity, -0.7, 0.3];
const SIDES = [LABEL_SIDES.above, LABEL_SIDES.below, LABEL_SIDES.right, LABEL_SIDES.left];
const LINE_CLEARANCE = 8;
/** Limits the search for a position, which is repeated on every frame for a name that fits nowhere. */
const MAX_ANCHOR_COUNT = 8;
/** A figure whose visible lines span fewer points is only a stub at the edge, and is not named. */
const MIN_FIGURE_SPAN = 16;

/** Returns the segments in open sky that are nearest to the centre of them all. */
function listAnchors({ segments, isSelected }: ChartSceneFigure): LineSegment[] {
  const anchors = segments.filter(({ source }) => isSelected || source.coverage >= MIN_VISIBLE_COVERAGE);
  if (anchors.length === 0) return [];
  const { x, y, width, height } = computeBoundingBox(anchors.map(({ start }) => start));
  if (!isSelected && width + height < MIN_FIGURE_SPAN) return [];
  const center = { x: x + width / 2, y: y + height / 2 };
  return anchors
    .map(({ source, start }) => ({ source, distance: computeDistance(start, center) }))
    .sort((a, b) => a.distance - b.distance)
    .slice(0, MAX_ANCHOR_COUNT)
    .map(({ source }) => source);
}

function addName(
  frame: LabelFrame,
  { figure, isSelected }: ChartSceneFigure,
  { start, end, coverage }: LineSegment,
  sides: readonly LabelSide[],
  acceptsBounds?: (bounds: Rectangle) => boolean,
): boolean {
  return frame.addLabel({
    key: figure.part.name,
    text: figure.part.name,
    role: isSelected ? 'highlightedConstellation' : 'constellation',
    object: { kind: 'constellation', id: figure.constellation.id },
    coverage: isSelected ? 1 : coverage,
    anchor: convertChartToScreen(frame.request.view, interpolatePoints(start, end, 0.5)),
    offset: LINE_CLEARANCE,
    sides,
    acceptsBounds,
  });
}

/** Returns a function that names a figure beside its own lines, and keeps the name there for as long as it fits. */
export function createFigureLabeler() {
  const retainedAnchors = new Map<ChartFigure, LineSegment | undefined>();

  return (
    frame: LabelFrame,
    sceneFigure: ChartSceneFigure,
    allFigures: readonly ChartSceneFigure[],
  ): void => {
    const { figure, isSelected } = sceneFigure;
    if (!isSelected && frame.detailLevel < RANK_DETAIL_LEVELS[figure.constellation.rank - 1]) return;
    const retainedAnchor = retainedAnchors.get(figure);
    if (retainedAnchor && addName(frame, sceneFigure, retainedAnchor, [])) return;

    const anchors = listAnchors(sceneFigure);
    const avoidsLines = (bounds: Rectangle) =>
      !allFigures.some((other) => intersectsFigureLines(bounds, other));
    const anchor =
      anchors.find((candidate) => addName(frame, sceneFigure, candidate, SIDES, avoidsLines)) ??
      anchors.find((candidate) => addName(frame, sceneFigure, candidate, SIDES));
    retainedAnchors.set(figure, anchor);
  };
}
