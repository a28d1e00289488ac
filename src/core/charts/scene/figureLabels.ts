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
import { avoidsFigureLines } from './figures';
import type { LabelFrame } from './labelFrame';
import type { ChartSceneFigure } from './types';

/** The level of detail from which constellations of rank 1, 2 and 3 are named. */
const RANK_DETAIL_LEVELS = [-Infinity, -0.55, 0.4];
/** Its figure is exactly the Little Dipper's, which carries the better-known name. */
const URSA_MINOR_ID = 'UMi';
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

/** A Dipper shares its lines with a Bear, so neither counts as another figure. */
function listOtherFigures(sceneFigure: ChartSceneFigure, allFigures: readonly ChartSceneFigure[]) {
  if (sceneFigure.isSelected || sceneFigure.figure.constellation.isAsterism) return [];
  return allFigures.filter((other) => other !== sceneFigure && !other.figure.constellation.isAsterism);
}

function isNamed({ figure: { constellation }, isSelected }: ChartSceneFigure, detailLevel: number): boolean {
  if (isSelected) return true;
  return constellation.id !== URSA_MINOR_ID && detailLevel >= RANK_DETAIL_LEVELS[constellation.rank - 1];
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
    const { figure } = sceneFigure;
    if (!isNamed(sceneFigure, frame.detailLevel)) return;
    const retainedAnchor = retainedAnchors.get(figure);
    if (retainedAnchor && addName(frame, sceneFigure, retainedAnchor, [])) return;

    const anchors = listAnchors(sceneFigure);
    const findAnchor = (avoidedFigures: readonly ChartSceneFigure[]) =>
      anchors.find((candidate) =>
        addName(frame, sceneFigure, candidate, SIDES, (bounds) => avoidsFigureLines(bounds, avoidedFigures)),
      );
    // A name may cross its own lines, but across another figure's it would seem to belong to that figure.
    const anchor = findAnchor(allFigures) ?? findAnchor(listOtherFigures(sceneFigure, allFigures));
    retainedAnchors.set(figure, anchor);
  };
}
