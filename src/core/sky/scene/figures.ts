import {
  type Catalog,
  type Constellation,
  type ConstellationPart,
  getStarIndex,
  getStarVector,
  type StarTable,
} from '@/core/catalog/catalog';
import { getFigureStarIndices } from '@/core/catalog/direction';
import {
  computeBoundingBox,
  computeDistance,
  interpolatePoints,
  intersectsRectangle,
  intersectsSegment,
  type Rectangle,
} from '@/core/labels/geometry';
import type { Vector3 } from '@/core/math/vector3';

import type { ScreenPoint } from '../projection';
import { computeBoundingCap, createCapTest, type SphericalCap } from './culling';
import { type FrameContext, projectJ2000ToScreen } from './frameContext';
import { computeStarRadius } from './stars';
import type { SceneFigure } from './types';

interface FigureVertex {
  readonly direction: Vector3;
  /** The distance in points, at the default zoom, by which lines stop short of the star. */
  readonly gap: number;
}

/** The camera-independent geometry of one part of a constellation, in J2000. */
export interface FigureGeometry {
  readonly constellation: Constellation;
  readonly name: string;
  readonly isDrawnByDefault: boolean;
  readonly vertices: readonly FigureVertex[];
  /** Indices into `vertices`: the start and end of each line. */
  readonly lineVertexIndices: readonly number[];
  readonly boundingCap: SphericalCap;
}

export interface LineGroup extends Pick<SceneFigure, 'linePoints'> {
  /** Contains the part of the lines that is in view. */
  readonly bounds: Rectangle;
}

export interface ProjectedFigure extends SceneFigure, LineGroup {
  readonly geometry: FigureGeometry;
}

const MIN_LINE_GAP = 4.5;
const STAR_CLEARANCE = 3;
/** Each gap takes at most this fraction of a line, so that short lines such as Orion's belt stay visible. */
const MAX_GAP_FRACTION = 0.38;

function createGeometry(
  stars: StarTable,
  constellation: Constellation,
  part: ConstellationPart,
  isDrawnByDefault: boolean,
): FigureGeometry {
  const starIndices = getFigureStarIndices(part);
  const vertices = starIndices.map((starIndex) => ({
    direction: getStarVector(stars, starIndex),
    gap: Math.max(MIN_LINE_GAP, computeStarRadius(stars.magnitudes[starIndex]) + STAR_CLEARANCE),
  }));
  return {
    constellation,
    name: part.name,
    isDrawnByDefault,
    vertices,
    lineVertexIndices: part.lines.flat().map((starIndex) => starIndices.indexOf(starIndex)),
    boundingCap: computeBoundingCap(vertices.map(({ direction }) => direction)),
  };
}

/** Returns the geometry of every constellation and asterism, in order of label priority. */
export function createFigureGeometries({ stars, constellations, extraAsterisms }: Catalog): FigureGeometry[] {
  const createAll = (source: readonly Constellation[], isDrawnByDefault: boolean) =>
    source.flatMap((constellation) =>
      constellation.parts.map((part) => createGeometry(stars, constellation, part, isDrawnByDefault)),
    );
  return [...createAll(constellations, true), ...createAll(extraAsterisms, false)].sort(
    (a, b) =>
      a.constellation.rank - b.constellation.rank || a.boundingCap.sinRadius - b.boundingCap.sinRadius,
  );
}

/** Returns the IDs of the pinned constellations and of the selected star's constellation. */
export function listHighlightedIds({ catalog, request, pinnedObjects }: FrameContext): string[] {
  const ids = pinnedObjects.flatMap((object) => (object.kind === 'constellation' ? [object.id] : []));
  if (request.selectedObject?.kind === 'star') {
    const starIndex = getStarIndex(catalog, request.selectedObject.id);
    ids.push(catalog.constellations[catalog.stars.constellationIndices[starIndex]].id);
  }
  return ids;
}

function projectLines(context: FrameContext, { vertices, lineVertexIndices }: FigureGeometry): ScreenPoint[] {
  const { width, height } = context.projection.viewport;
  const area = { x: 0, y: 0, width, height };
  const vertexPoints = vertices.map(({ direction }) => projectJ2000ToScreen(context, direction));
  const linePoints: ScreenPoint[] = [];
  for (let index = 0; index < lineVertexIndices.length; index += 2) {
    const startIndex = lineVertexIndices[index];
    const endIndex = lineVertexIndices[index + 1];
    const start = vertexPoints[startIndex];
    const end = vertexPoints[endIndex];
    if (!intersectsSegment(area, start, end)) continue;

    const fractionPerPoint = context.symbolScale / computeDistance(start, end);
    linePoints.push(
      interpolatePoints(start, end, Math.min(vertices[startIndex].gap * fractionPerPoint, MAX_GAP_FRACTION)),
      interpolatePoints(end, start, Math.min(vertices[endIndex].gap * fractionPerPoint, MAX_GAP_FRACTION)),
    );
  }
  return linePoints;
}

/** Returns the figures that have a line in view. */
export function projectFigures(
  context: FrameContext,
  geometries: readonly FigureGeometry[],
  highlightedIds: readonly string[],
): ProjectedFigure[] {
  const isInView = createCapTest(context, 0);
  const figures: ProjectedFigure[] = [];
  for (const geometry of geometries) {
    if (!isInView(geometry.boundingCap)) continue;
    const { constellation, isDrawnByDefault } = geometry;

    const isHighlighted = highlightedIds.includes(constellation.id);
    if (!isHighlighted && !(isDrawnByDefault && context.request.showLines)) continue;
    const linePoints = projectLines(context, geometry);
    if (linePoints.length > 0) {
      figures.push({
        geometry,
        constellation,
        isHighlighted,
        linePoints,
        bounds: computeBoundingBox(linePoints),
      });
    }
  }
  return figures;
}

/** Returns true if one of the lines crosses `rectangle`. */
export function intersectsLines(rectangle: Rectangle, { bounds, linePoints }: LineGroup): boolean {
  if (!intersectsRectangle(rectangle, bounds)) return false;
  for (let index = 0; index < linePoints.length; index += 2) {
    if (intersectsSegment(rectangle, linePoints[index], linePoints[index + 1])) return true;
  }
  return false;
}
