import {
  computeBoundingBox,
  computeDistance,
  containsPoint,
  interpolatePoints,
  type Rectangle,
} from '@/core/labels/geometry';
import type { LabelSide } from '@/core/labels/labelLayout';
import { transformVector, transposeMatrix } from '@/core/math/matrix3';
import type { Vector3 } from '@/core/math/vector3';

import {
  computeAltitudeSine,
  isInsideViewport,
  type ScreenPoint,
  unprojectScreenToCamera,
} from '../projection';
import type { FigureGeometry, ProjectedFigure } from './figures';
import { type FrameContext, projectJ2000ToScreen } from './frameContext';
import type { LabelCollector } from './labelCollector';

/** A point on a line, with the two sides of that line. */
interface LineAnchor {
  readonly point: ScreenPoint;
  readonly sides: readonly LabelSide[];
}

/** The position of a name, fixed to the stars until the name no longer fits there. */
interface RetainedAnchor {
  readonly key: string;
  readonly directionJ2000: Vector3;
}

type AddFigureLabels = (
  context: FrameContext,
  collector: LabelCollector,
  figures: readonly ProjectedFigure[],
) => void;

/** The level of detail from which constellations of rank 1, 2 and 3 are named. */
const RANK_DETAIL_LEVELS = [-2, -0.55, 0.3];
const LINE_CLEARANCE = 7;
const ANCHOR_SPACING = 60;
const ANCHOR_INSET = 12;
/** Limits the search for a position, which is repeated on every frame for a name that fits nowhere. */
const MAX_ANCHOR_COUNT = 8;

function computeLineSides(start: ScreenPoint, end: ScreenPoint, length: number): LabelSide[] {
  // A nearly horizontal line still crosses a wide label, so the label is centred only on an almost exact one.
  const normalX = (end.y - start.y) / length;
  const normalY = (start.x - end.x) / length;
  const x = Math.abs(normalX) > 0.1 ? Math.sign(normalX) : 0;
  const y = Math.round(normalY);
  return [
    { x, y },
    { x: -x, y: -y },
  ];
}

/** Returns evenly spaced points on the figure's lines that are in view and under no control. */
function sampleLines({ request }: FrameContext, { linePoints }: ProjectedFigure): LineAnchor[] {
  const anchors: LineAnchor[] = [];
  for (let index = 0; index < linePoints.length; index += 2) {
    const start = linePoints[index];
    const end = linePoints[index + 1];
    const length = computeDistance(start, end);
    const stepCount = Math.ceil(length / ANCHOR_SPACING);
    for (let step = 0; step < stepCount; step++) {
      const point = interpolatePoints(start, end, (step + 0.5) / stepCount);
      if (!isInsideViewport(point, request.viewport, -ANCHOR_INSET)) continue;
      if (request.excludedAreas?.some((area) => containsPoint(area, point))) continue;
      anchors.push({ point, sides: computeLineSides(start, end, length) });
    }
  }
  return anchors;
}

/** Returns the candidate anchors, above the horizon if there are any, those nearest to their centre first. */
function listLineAnchors(context: FrameContext, figure: ProjectedFigure): LineAnchor[] {
  const allAnchors = sampleLines(context, figure);
  if (allAnchors.length === 0) return allAnchors;
  const risenAnchors = allAnchors.filter(({ point }) => computeAltitudeSine(context.projection, point) > 0);
  const anchors = risenAnchors.length > 0 ? risenAnchors : allAnchors;
  const { x, y, width, height } = computeBoundingBox(anchors.map(({ point }) => point));
  const center = { x: x + width / 2, y: y + height / 2 };
  return anchors
    .map((anchor) => ({ anchor, distance: computeDistance(anchor.point, center) }))
    .sort((a, b) => a.distance - b.distance)
    .slice(0, MAX_ANCHOR_COUNT)
    .map(({ anchor }) => anchor);
}

/** Returns a function that names figures beside their own visible lines, and remembers the positions. */
export function createFigureLabeler(): AddFigureLabels {
  const retainedAnchors = new Map<FigureGeometry, RetainedAnchor>();
  let placementCount = 0;

  return (context, collector, figures) => {
    function addName(
      figure: ProjectedFigure,
      key: string,
      { point, sides }: LineAnchor,
      acceptsBounds?: (bounds: Rectangle) => boolean,
    ): boolean {
      return collector.addLabel({
        key,
        text: figure.geometry.name,
        role: figure.isHighlighted ? 'highlightedConstellation' : 'constellation',
        object: { kind: 'constellation', id: figure.constellation.id },
        anchor: point,
        offset: LINE_CLEARANCE,
        sides,
        acceptsBounds,
      });
    }

    function addRetainedName(figure: ProjectedFigure): boolean {
      const retained = retainedAnchors.get(figure.geometry);
      if (!retained) return false;
      const point = projectJ2000ToScreen(context, retained.directionJ2000);
      return addName(figure, retained.key, { point, sides: [] });
    }

    function addNewName(figure: ProjectedFigure): void {
      const key = `figure:${placementCount}`;
      // A name that crossed another figure's lines would seem to belong to that figure.
      const avoidsOtherFigures = (bounds: Rectangle) =>
        figure.isHighlighted || collector.avoidsLines(bounds, figure);
      const anchorsOnLines = new Set<LineAnchor>();
      const addClearName = (candidate: LineAnchor) =>
        addName(figure, key, candidate, (bounds) => {
          anchorsOnLines.add(candidate);
          return collector.avoidsLines(bounds);
        });
      const anchor =
        listLineAnchors(context, figure).find(addClearName) ??
        Array.from(anchorsOnLines).find((candidate) => addName(figure, key, candidate, avoidsOtherFigures));
      if (!anchor) return;
      const directionCamera = unprojectScreenToCamera(context.projection, anchor.point);
      const directionJ2000 = transformVector(transposeMatrix(context.j2000ToCamera), directionCamera);
      retainedAnchors.set(figure.geometry, { key, directionJ2000 });
      placementCount++;
    }

    const isNamed = ({ constellation, isHighlighted }: ProjectedFigure) =>
      isHighlighted || collector.detailLevel >= RANK_DETAIL_LEVELS[constellation.rank - 1];

    // Names that keep their position go first, so that a new name never displaces one.
    const unplacedFigures = figures.filter((figure) => isNamed(figure) && !addRetainedName(figure));
    unplacedFigures.forEach(addNewName);
  };
}
